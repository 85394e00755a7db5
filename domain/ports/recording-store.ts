import type { BagTest } from "@/domain/bag-test/bag-test";
import type { Prices } from "@/domain/costs/prices";
import type { HeldPiece, StreamReader } from "@/domain/ports/stream-reader";
import type { RunRecord } from "@/domain/runs/run";
import type { Tally } from "@/domain/samples/tally";
import type { StreamTail } from "@/domain/stream/gun-stream";
import type { Block, GunEvent, GunSpan } from "@/domain/stream/stream";
import type { ClockMark } from "@/domain/stream/stream-clock";

export type RunWrite = {
  run: RunRecord;
  /** Its sessions have only grown: none has begun, and nothing else has changed. */
  totalsOnly: boolean;
  /** Each replaces the run's stored roll-up for that quarter-hour. */
  quarters: ReadonlyMap<number, Tally>;
};

/** The pieces that overlap `remove` go, and then `add` is stored. */
export type HeldChange = { remove: readonly GunSpan[]; add: readonly HeldPiece[] };

/** What an open run needs at Stop, beyond its record. */
export type RunNotes = {
  /** Stop has been tapped, and what the guns reported meanwhile is still being taken in. */
  stoppedAt: number | null;
  formerPrices: readonly { untilAt: number; prices: Prices }[];
};

/** Where recording had got to. */
export type StreamHead = {
  clock: ClockMark;
  tails: Record<string, StreamTail>;
  runs: Record<number, RunNotes>;
};

/** All that happened since the last write. A block that has grown replaces its former self. */
export type RecordingWrite = {
  blocks: readonly Block[];
  events: readonly { serial: string; event: GunEvent }[];
  held: readonly HeldChange[];
  runs: readonly RunWrite[];
  head: StreamHead | null;
};

export type MendWrite = {
  before: readonly RunRecord[];
  after: readonly RunWrite[];
  held: HeldChange;
  bagTest?: { test: BagTest; span: GunSpan };
};

/** What the last launch left. */
export type LeftOver = {
  head: StreamHead | null;
  openRuns: readonly RunRecord[];
  recentlyHeld: readonly HeldPiece[];
};

export type RecordingStore = {
  nextId(kind: "run" | "session"): number;
  reader: StreamReader;
  /** All of it or none. */
  commit(write: RecordingWrite): Promise<void>;
  /** All of it or none. Refused unless the runs are still stored as `before`; gives them as they are now. */
  mend(write: MendWrite): Promise<RunRecord[]>;
  /** A run with all of its roll-ups. */
  loadRun(runId: number): Promise<RunWrite | null>;
  /** Drops the blocks that touch the spans and hold nothing of a session or of unassigned powder. */
  sweep(spans: readonly GunSpan[]): Promise<void>;
};
