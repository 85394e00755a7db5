import type { Cancel, Signal } from "@/core/signal";
import type { NamedRef } from "@/domain/catalogue/entries";
import type { Spell } from "@/domain/held/held-ledger";
import type { RackPlan } from "@/domain/jobs/rack-plan";
import type { RunEdit, RunRecord } from "@/domain/runs/run";

export type StartRequest = Partial<RackPlan> & {
  serials: readonly string[];
  group?: NamedRef;
  /** Back-dates the Start to this stream time, such as a spell's `fromAt`. */
  fromAt?: number;
};

/** What differs on the next rack. What is left out carries over. */
export type RackChanges = Partial<Omit<StartRequest, "group" | "fromAt">>;

export type JoinResult =
  | { status: "recording" }
  | { status: "notConnected" }
  /** It is in the run and not reporting. It records if it reports within 30 s. */
  | { status: "waiting" }
  | { status: "storageFault" }
  | { status: "recordingElsewhere"; run: RunRecord };

/** There is no run when no gun could start. */
export type StartReport = { runId: number | null; guns: Record<string, JoinResult> };

export type RunNow = {
  record: RunRecord;
  /** Its guns that are not reporting. Their sessions stay "recording" for 30 s, and record nothing. */
  silent: readonly string[];
};

/** The guns from which samples are arriving. */
export const recordingNow = ({ record, silent }: RunNow): string[] =>
  record.sessions
    .filter(({ state, gun }) => state === "recording" && !silent.includes(gun.id))
    .map(({ gun }) => gun.id);

export type LiveRun = RunNow & { elapsedMs: number };

/** As of the last change of state. The totals that move are in `live`. */
export type OpenRun = RunNow & {
  /** The same signal for the life of the run; it changes about once a second. */
  live: Signal<LiveRun>;
  /** Interrupted guns that report again, and whose readings are held until Resume. */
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
  /** The guns that are spraying outside any session. It changes only as one begins or ends. */
  sprayingUnrecorded: Signal<readonly string[]>;
  /** The same signal for the same gun; it changes with each reading that has powder. */
  spellOf(serial: string): Signal<Spell | null>;
  /** The present in stream time. */
  streamNow(): number;
  start(request: StartRequest): StartReport;
  /**
   * Resumes all of the run's guns that are not recording, or those named, with what they reported
   * meanwhile. A named gun that was left out joins the run.
   */
  resume(runId: number, serials?: readonly string[]): Record<string, JoinResult>;
  /** Ends the run now, or cuts it off at a long silence. It resolves once the run is stored. */
  stop(runId: number): Promise<void>;
  /** Opens a stopped run again, as if Stop had not been tapped. */
  reopen(runId: number): Promise<void>;
  /** Stops the run and starts the next without losing a second. */
  nextRack(runId: number, changes?: RackChanges): StartReport;
  amend(runId: number, edit: RunEdit): void;
  /** Shows the rack number that storage has given the run. Nothing is written. */
  number(runId: number, rack: number | null): void;
  /** Stores all that is waiting, and rejects if that failed. */
  flush(): Promise<void>;
  /** The open run in which this gun records or is interrupted. */
  runOf(serial: string): OpenRun | undefined;
  /** Until it is cancelled, the gun joins no run, as if it were not connected. */
  keepOut(serial: string): Cancel;
  /** Stops listening, and writes nothing more. */
  close(): void;
};
