import type { Span } from "@/core/span";
import type { Effort } from "@/domain/backup/effort";
import type { Measures } from "@/domain/guns/gun";
import type { Mark, RunEdit, RunRecord } from "@/domain/runs/run";

import type { FlowPoint } from "@/domain/samples/flow-slots";

/** The lowest and highest value between two samples' offsets; one sample when those are equal. */
export type TracePoint = { fromMs: number; toMs: number; min: number; max: number };

export type TraceRequest = {
  sessionId: number;
  measure: keyof Measures;
  fromMs: number;
  toMs: number;
  /** At most this many points come back. */
  points: number;
};

/** In instants. */
export type FlowRequest = Span & { runId: number; slotMs: number };

/** Each gun's powder flow: its samples where `meanOverMs` is 0, or else means over about that long. */
export type RunFlows = { meanOverMs: number; bySession: Record<number, FlowPoint[]> };

/** Stored runs, one at a time. */
export type RunArchive = {
  get(runId: number): Promise<RunRecord | null>;
  /** The run started last. */
  latest(): Promise<RunRecord | null>;
  edit(runId: number, edit: RunEdit): Promise<void>;
  /** Only completed runs can be deleted; deleting a run's last session deletes the run. */
  deleteRun(runId: number): Promise<void>;
  deleteSession(runId: number, sessionId: number): Promise<void>;
  /** Of the runs that ended before this instant. Their totals and usage stay. */
  removeSamples(before: number, effort: Effort): Promise<void>;
  marks(sessionId: number): Promise<Mark[]>;
  /** Those of several sessions in one read, in the order asked. */
  marksOfEach(sessionIds: readonly number[]): Promise<Mark[][]>;
  trace(request: TraceRequest): Promise<TracePoint[]>;
  flows(request: FlowRequest): Promise<RunFlows>;
  /** The sample at or shortly before this offset. */
  sampleAt(sessionId: number, offsetMs: number): Promise<(Measures & { offsetMs: number }) | null>;
};
