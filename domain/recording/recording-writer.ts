import type { TimeSource } from "@/core/clock";
import { causeOf } from "@/core/errors";
import { createQueue } from "@/core/queue";
import { type Cancel, createSignal, type Signal } from "@/core/signal";
import type { RecordingStore, RecordingWrite, RunWrite } from "@/domain/ports/recording-store";
import type { StorageFault } from "@/domain/recording/recorder";

/** With the second until a frame fires an overdue timer, and the write itself, this stays within 5 s. */
const WRITE_AFTER_MS = 3500;
const RETRY_AFTER_MS = 5000;
/** Ten minutes of sixteen guns. */
export const BACKLOG_MAX_SAMPLES = 9600;

export type StoredChange = "samples" | "runs";

export type RecordingWriter = {
  fault: Signal<StorageFault | null>;
  /** One more reading waits; only those of sessions can fill the backlog. */
  noteReading(recorded: boolean): void;
  flush(): Promise<void>;
  /** A failure shows in `fault`. */
  flushInBackground(): void;
  close(): void;
};

type Needs = {
  clock: TimeSource;
  store: Pick<RecordingStore, "commit">;
  takeWrite(): RecordingWrite;
  onStored(change: StoredChange): void;
};

const lastOfEach = <Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** Two writes as one, which holds each block and each run once. */
export function mergeWrites(first: RecordingWrite, later: RecordingWrite): RecordingWrite {
  const runs = new Map<number, RunWrite>();
  for (const { run, totalsOnly, quarters } of [...first.runs, ...later.runs]) {
    const before = runs.get(run.id);
    runs.set(run.id, {
      run,
      totalsOnly: totalsOnly && (before?.totalsOnly ?? true),
      quarters: new Map([...(before?.quarters ?? []), ...quarters]),
    });
  }
  return {
    blocks: lastOfEach([...first.blocks, ...later.blocks], (one) => `${one.fromAt} ${one.serial}`),
    events: [...first.events, ...later.events],
    held: [...first.held, ...later.held],
    runs: [...runs.values()],
    head: later.head,
  };
}

const isEmpty = ({ blocks, events, held, runs }: RecordingWrite): boolean =>
  blocks.length + events.length + held.length + runs.length === 0;

/** Writes all guns' readings together, one transaction at a time, and drops nothing on failure. */
export function createRecordingWriter(needs: Needs): RecordingWriter {
  const { clock, store, takeWrite, onStored } = needs;
  const fault = createSignal<StorageFault | null>(null);
  const inTurn = createQueue();
  let failed: RecordingWrite | null = null;
  let unwrittenSamples = 0;
  let cancelTimer: Cancel | null = null;
  let closed = false;

  async function writeWaiting(): Promise<void> {
    if (closed) return;
    const write = failed ? mergeWrites(failed, takeWrite()) : takeWrite();
    if (isEmpty(write)) return;
    const samples = unwrittenSamples;
    try {
      await store.commit(write);
    } catch (error) {
      failed = write;
      fault.set({ kind: "writeFailed", message: causeOf(error) });
      flushAfter(RETRY_AFTER_MS);
      throw error;
    }
    failed = null;
    unwrittenSamples -= samples;
    if (unwrittenSamples < BACKLOG_MAX_SAMPLES / 2) fault.set(null);
    if (write.runs.some((run) => !run.totalsOnly)) onStored("runs");
    else if (write.runs.length + write.held.length > 0) onStored("samples");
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
    noteReading(recorded) {
      if (!cancelTimer) flushAfter(WRITE_AFTER_MS);
      if (recorded) unwrittenSamples += 1;
      if (unwrittenSamples >= BACKLOG_MAX_SAMPLES && !fault.get()) fault.set({ kind: "backlog" });
    },
    flush,
    flushInBackground,
    close() {
      closed = true;
      cancelTimer?.();
    },
  };
}
