import type { TimeSource } from "@/core/clock";
import { causeOf } from "@/core/errors";
import { sumOf } from "@/core/numbers";
import { createQueue } from "@/core/queue";
import { type Cancel, createSignal, type Signal } from "@/core/signal";
import type { RecordingBatch, RecordingStore } from "@/domain/ports/recording-store";
import type { StorageFault } from "@/domain/recording/recorder";

/** With the second between two samples and the write itself, this stays within 5 s. */
const WRITE_AFTER_MS = 3000;
const RETRY_AFTER_MS = 5000;
/** Ten minutes of sixteen guns. */
export const BACKLOG_MAX_SAMPLES = 9600;

export type StoredChange = "samples" | "runs";

export type BatchWriter = {
  fault: Signal<StorageFault | null>;
  /** One more sample waits in a run. */
  noteSample(): void;
  /** Keeps the last batch of a run that is no longer open. */
  add(batch: RecordingBatch | null): void;
  flush(): Promise<void>;
  /** A failure shows in `fault`. */
  flushInBackground(): void;
  close(): void;
};

type Needs = {
  clock: TimeSource;
  store: RecordingStore;
  takeBatches(): RecordingBatch[];
  onStored(change: StoredChange): void;
};

const samplesIn = (batch: RecordingBatch): number =>
  sumOf(batch.sessions, (session) => session.samples.length);

/** Writes all guns' samples together, one transaction at a time, and drops nothing on failure. */
export function createBatchWriter({ clock, store, takeBatches, onStored }: Needs): BatchWriter {
  const fault = createSignal<StorageFault | null>(null);
  const inTurn = createQueue();
  const waiting: RecordingBatch[] = [];
  let unwrittenSamples = 0;
  let cancelTimer: Cancel | null = null;
  let closed = false;

  async function writeWaiting(): Promise<void> {
    if (closed) return;
    waiting.push(...takeBatches());
    const batches = [...waiting];
    if (batches.length === 0) return;
    try {
      await store.commit(batches);
    } catch (error) {
      fault.set({ kind: "writeFailed", message: causeOf(error) });
      flushAfter(RETRY_AFTER_MS);
      throw error;
    }
    waiting.splice(0, batches.length);
    unwrittenSamples -= sumOf(batches, samplesIn);
    if (unwrittenSamples < BACKLOG_MAX_SAMPLES / 2) fault.set(null);
    onStored(batches.some((batch) => batch.changedRun) ? "runs" : "samples");
  }

  function flush(): Promise<void> {
    cancelTimer?.();
    cancelTimer = null;
    return inTurn(writeWaiting);
  }

  const flushInBackground = (): void => void flush().catch(() => undefined);

  function flushAfter(delayMs: number): void {
    if (!closed) cancelTimer ??= clock.after(delayMs, flushInBackground);
  }

  return {
    fault,
    noteSample() {
      unwrittenSamples += 1;
      flushAfter(WRITE_AFTER_MS);
      if (unwrittenSamples >= BACKLOG_MAX_SAMPLES && !fault.get()) fault.set({ kind: "backlog" });
    },
    add(batch) {
      if (batch) waiting.push(batch);
    },
    flush,
    flushInBackground,
    close() {
      closed = true;
      cancelTimer?.();
    },
  };
}
