import type { Cancel, Signal } from "@/core/signal";
import type { NamedRef } from "@/domain/catalogue/entries";
import type { RunEdit, RunRecord } from "@/domain/runs/run";

/** What the operator may say about a rack before it starts. */
export type RackPlan = { job: string; powderId: string | null; beforeKg: number | null };

export type StartRequest = Partial<RackPlan> & { serials: readonly string[]; group?: NamedRef };

/** What differs on the next rack. What is left out carries over. */
export type RackChanges = Partial<Omit<StartRequest, "group">>;

export type JoinResult =
  | { status: "recording" }
  | { status: "notConnected" }
  /** Next rack resumes no gun by itself; this one is connected and can join. */
  | { status: "awaitsResume" }
  | { status: "storageFault" }
  | { status: "recordingElsewhere"; run: RunRecord };

/** There is no run when no gun could start. */
export type StartReport = { runId: number | null; guns: Record<string, JoinResult> };

export type OpenRun = {
  /** As of the last change of state. The totals that move are in `live`. */
  record: RunRecord;
  /** The same signal for the life of the run; it changes about once a second. */
  live: Signal<{ record: RunRecord; elapsedMs: number }>;
  /** Interrupted guns that report again, and record nothing until Resume. */
  gunsBack: readonly string[];
  /** The app closed while it was recording, and nothing has been resumed since. */
  recovered: boolean;
};

/** Why nothing can be stored. What was not written is kept for another try. */
export type StorageFault = { kind: "writeFailed"; message: string } | { kind: "backlog" };

/** Start, Resume and Next rack take effect at once; storage follows. */
export type Recorder = {
  openRuns: Signal<readonly OpenRun[]>;
  fault: Signal<StorageFault | null>;
  start(request: StartRequest): StartReport;
  /** Resumes interrupted guns and lets unrecorded ones join: all of the run's, or those named. */
  resume(runId: number, serials?: readonly string[]): Record<string, JoinResult>;
  /** Ends the run now. It resolves once the run is stored, and rejects if that failed. */
  stop(runId: number): Promise<void>;
  /** Like `stop`, but ends a wholly interrupted run at its last sample. */
  finish(runId: number): Promise<void>;
  /** Stops the run and starts the next without losing a second. */
  nextRack(runId: number, changes?: RackChanges): StartReport;
  amend(runId: number, edit: RunEdit): void;
  /** Stores all that is waiting, and rejects if that failed. */
  flush(): Promise<void>;
  /** The open run in which this gun records or is interrupted. */
  runOf(serial: string): OpenRun | undefined;
  /** Until it is cancelled, the gun joins no run, as if it were not connected. */
  keepOut(serial: string): Cancel;
  /** Stops listening, and writes nothing more. */
  close(): void;
};
