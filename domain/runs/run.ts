import type { NamedRef } from "@/domain/catalogue/entries";
import type { Prices } from "@/domain/costs/prices";
import type { FlowFlag } from "@/domain/flow/flow-flag";
import type { Setpoints } from "@/domain/guns/gun";
import type { WeighIn } from "@/domain/runs/weigh-in";
import type { Tally } from "@/domain/samples/tally";

export const NOTE_MAX_LENGTH = 2000;

/** `notRecorded` is a gun that was to start and has no sample; it can join while the run is open. */
export type SessionState = "recording" | "interrupted" | "completed" | "notRecorded";

/** One gun's part of a run. Instants are milliseconds since 1970. */
export type SessionRecord = {
  id: number;
  gun: NamedRef;
  state: SessionState;
  /** A sample's instant is this plus its offset. */
  startedAt: number;
  endedAt: number | null;
  firstSampleAt: number | null;
  lastSampleAt: number | null;
  samples: number;
  tally: Tally;
  /** Its gun's factor at its Start. Its totals and samples are corrected by it. */
  flowFactor: number;
  /** Its first and last sample in its gun's stream, and the stream's offset at `startedAt`. */
  span: { fromAt: number; toAt: number; zeroMs: number } | null;
  /** Counted time in which its flow was flagged low. */
  lowFlowMs: number;
  /** It has a gap that nothing could measure. */
  unknownGap: boolean;
  /** Those held for 90 % of its powder, if any were; settled at Stop. */
  setpoints: Setpoints | null;
  /** The recipe or booth setup held for 90 % of its powder; settled at Stop. */
  recipe: NamedRef | "mixed" | null;
  /** It shares in the rack's weight. */
  coated: boolean;
  /** The user's word on a gun that was not recorded. */
  didNotSpray: boolean;
};

/** The sessions started together. */
export type RunRecord = {
  id: number;
  group: NamedRef | null;
  /** Its name follows the job's. A colour change is charged to it. */
  job: NamedRef | null;
  /** Its place among its job's racks, in the order of recording. Storage counts it, a moment after Start. */
  rack: number | null;
  customer: string;
  orderNumber: string;
  /** It is costed, and is in no efficiency, quote or cost per part. */
  colourChange: boolean;
  /** A colour change whose job is that of the next rack of its guns, once there is one. */
  chargedToNext: boolean;
  powder: NamedRef | null;
  lot: string;
  operator: string;
  startedAt: number;
  /** `startedAt` in stream time, which gives the order of recording whatever the clock said. */
  streamAt: number;
  /** Blank while the run is open. */
  endedAt: number | null;
  /** It ends where its guns fell silent, long before Stop; they may have sprayed on. */
  cutOff: boolean;
  /** Its span was changed after Stop. */
  mended: boolean;
  /** They follow Settings while the run is open, and freeze at Stop. */
  prices: Prices;
  weighIn: WeighIn;
  note: string;
  /** Deleted sessions, their powder that had coated the rack, and whether some went unrecorded. */
  deleted: { sessions: number; coatedKg: number; hidPowder: boolean };
  sessions: readonly SessionRecord[];
};

export type RunLabel =
  | ("job" | "customer" | "orderNumber" | "colourChange" | "chargedToNext")
  | ("powder" | "lot" | "operator");

/** What a user may change on a run, open or completed. */
export type RunEdit = Partial<Pick<RunRecord, RunLabel | "prices" | "weighIn" | "note">> & {
  /** The devices that coated the rack; the others are unticked. */
  coatedBy?: readonly string[];
  didNotSpray?: Readonly<Record<string, boolean>>;
};

/** A moment on a session's timeline. */
export type Mark = { offsetMs: number } & (
  | { kind: "setpoints"; setpoints: Setpoints; recipe: NamedRef | null }
  /** No sample came from `offsetMs` until `untilMs`, which is longer than an interval counts. */
  | { kind: "dropout"; untilMs: number }
  | { kind: "resume" }
  /** The flow flag from here on, while the trigger is pulled. */
  | { kind: "flow"; flag: FlowFlag | null }
);

export const isOpenSession = (session: { state: SessionState }): boolean =>
  session.state === "recording" || session.state === "interrupted";

const WEIGHTS = ["method", "depositedKg", "beforeKg", "afterKg", "filmUm"] as const;

export function editRun(run: RunRecord, edit: RunEdit): RunRecord {
  const { coatedBy, didNotSpray, ...fields } = edit;
  const { weighIn = run.weighIn } = fields;
  const weighedAnew = WEIGHTS.some((name) => weighIn[name] !== run.weighIn[name]);
  return {
    ...run,
    ...fields,
    // A weight that is typed after a deletion stands for the guns that are left.
    deleted: weighedAnew ? { ...run.deleted, coatedKg: 0, hidPowder: false } : run.deleted,
    sessions: run.sessions.map((session) => ({
      ...session,
      coated: coatedBy?.includes(session.gun.id) ?? session.coated,
      didNotSpray: didNotSpray?.[session.gun.id] ?? session.didNotSpray,
    })),
  };
}
