import type { Mark, RunRecord, SessionRecord } from "@/domain/runs/run";
import type { Sample } from "@/domain/samples/sample";
import type { Tally } from "@/domain/samples/tally";

/** A session's new samples, with its totals as they stand after them. */
export type SessionProgress = {
  session: SessionRecord;
  lastWallAt: number;
  samples: readonly Sample[];
  marks: readonly Mark[];
};

/** All that happened to one run since its last batch. */
export type RunWrite = {
  runId: number;
  /** Present when more than its totals changed. */
  changedRun: RunRecord | null;
  sessions: readonly SessionProgress[];
  quarters: ReadonlyMap<number, Tally>;
};

/** What a session needs in order to go on after a restart. */
export type SessionTail = { sample: Sample; wallAt: number; marks: readonly Mark[] };

export type StoredOpenRuns = {
  runs: readonly RunRecord[];
  tails: ReadonlyMap<number, SessionTail | null>;
};

export type RecordingStore = {
  nextId(kind: "run" | "session"): number;
  /** All of it or none, in order. */
  commit(writes: readonly RunWrite[]): Promise<void>;
  loadOpenRuns(): Promise<StoredOpenRuns>;
};
