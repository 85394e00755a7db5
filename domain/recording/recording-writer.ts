import type { TimeSource } from "@/core/clock";
import { causeOf } from "@/core/errors";
import { sumOf } from "@/core/numbers";
import { createQueue } from "@/core/queue";
import { type Cancel, createSignal, type Signal } from "@/core/signal";
import type { RecordingStore, RunWrite } from "@/domain/ports/recording-store";
import type { StorageFault } from "@/domain/recording/recorder";

/** With the second between two samples and the write itself, this stays within 5 s. */
const WRITE_AFTER_MS = 3000;
const RETRY_AFTER_MS = 5000;
/** Ten minutes of sixteen guns. */
export const BACKLOG_MAX_SAMPLES = 9600;

export type StoredChange = "samples" | "runs";

export type RecordingWriter = {
  fault: Signal<StorageFault | null>;
  /** One more sample waits in a run. */
  noteSample(): void;
  /** Keeps the last batch of a run that is no longer open. */
  add(write: RunWrite | null): void;
  flush(): Promise<void>;
  /** A failure shows in `fault`. */
  flushInBackground(): void;
  close(): void;
};

type Needs = {
  clock: TimeSource;
  store: RecordingStore;
  takeWrites(): RunWrite[];
  onStored(change: StoredChange): void;
};

const samplesIn = (write: RunWrite): number =>
  sumOf(write.sessions, (session) => session.samples.length);

/** Writes all guns' samples together, one transaction at a time, and drops nothing on failure. */
export function createRecordingWriter({
  clock,
  store,
  takeWrites,
  onStored,
}: Needs): RecordingWriter {
  const fault = createSignal<StorageFault | null>(null);
  const inTurn = createQueue();
  const waiting: RunWrite[] = [];
  let unwrittenSamples = 0;
  let cancelTimer: Cancel | null = null;
  let closed = false;

  async function writeWaiting(): Promise<void> {
    if (closed) return;
    waiting.push(...takeWrites());
    const writes = [...waiting];
    if (writes.length === 0) return;
    try {
      await store.commit(writes);
    } catch (error) {
      fault.set({ kind: "writeFailed", message: causeOf(error) });
      flushAfter(RETRY_AFTER_MS);
      throw error;
    }
    waiting.splice(0, writes.length);
    unwrittenSamples -= sumOf(writes, samplesIn);
    if (unwrittenSamples < BACKLOG_MAX_SAMPLES / 2) fault.set(null);
    onStored(writes.some((write) => write.changedRun) ? "runs" : "samples");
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
    add(write) {
      if (write) waiting.push(write);
    },
    flush,
    flushInBackground,
    close() {
      closed = true;
      cancelTimer?.();
    },
  };
}
