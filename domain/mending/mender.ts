import type { Stretch } from "@/domain/held/unassigned";
import type { RackPlan } from "@/domain/jobs/rack-plan";
import type { StartRequest } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";

// Instants in a run are on its own timeline: `startedAt` plus an offset.

/** A mend's result, worked out and not yet stored. */
export type Mend = {
  /** The stored runs that it replaces. */
  before: readonly RunRecord[];
  /** The runs that timely taps would have given, in order. The first keeps the first one's id. */
  after: readonly RunRecord[];
  /**
   * Stores all of it or none, and gives the mend that undoes it.
   * Refused with `changedMeanwhile` if its runs or their readings have changed since.
   */
  apply(): Promise<Mend>;
};

/** Next rack at this instant, with what differs on the later rack. */
export type Cut = Partial<RackPlan> & { at: number };

/** Whether a part is a colour change, where that differs from the whole. */
export type PartKind = Partial<Pick<RackPlan, "colourChange" | "chargedToNext">>;

/** Start and Stop at these stream times. A `Stretch` is one. */
export type Claim = Omit<StartRequest, "group"> & {
  group?: Stretch["group"];
  fromAt: number;
  toAt: number;
};

/** No gun of the run sprayed from `fromAt` until `toAt`. `splitAt` is the split that it proposes. */
export type Pause = { fromAt: number; toAt: number; splitAt: number };

/** The nearest completed runs that nothing lies between. */
export type Neighbours = { earlier: RunRecord | null; later: RunRecord | null };

/** What can be done with a completed run. Its neighbours have the same guns. */
export type Offers = Neighbours & {
  /** It was stopped a short while ago, and `recorder.reopen` can go on with it. */
  canContinue: boolean;
  /** All its guns were silent at Stop. */
  canSayEnded: boolean;
  /** The end of its spraying, if a long idle tail follows: for `endAt`. */
  idleSince: number | null;
};

type StretchOffers = Neighbours & {
  /** It is only what the last reading before a silence counts for, which no run can end with. */
  isLastReading: boolean;
};

/**
 * Each mend gives its result first, and reads in pages while recording goes on. It is refused with
 * `runDeleted`, `openSession`, `samplesGone`, `takenMeanwhile` or `nothingToMend`.
 */
export type Mender = {
  /** Into one part more than there are cuts. The part with the index `weighed` keeps the weigh-in. */
  split(runId: number, cuts: readonly Cut[], weighed?: number, first?: PartKind): Promise<Mend>;
  /** The earlier one's prices and job hold, and its weigh-in unless only the later has a weight. */
  join(runId: number, otherId: number, weighInOf?: "earlier" | "later"): Promise<Mend>;
  /** Stop at this earlier instant. What follows becomes unassigned. */
  endAt(runId: number, instant: number): Promise<Mend>;
  sprayingHadEnded(runId: number): Promise<Mend>;
  /** Makes a run of held readings, at today's prices. */
  claim(claim: Claim): Promise<Mend>;
  /** Starts the run earlier or stops it later, so that it has the stretch and its guns. */
  extend(runId: number, stretch: Stretch): Promise<Mend>;
  /** The powder is no longer unassigned, and is booked nowhere. */
  discard(stretches: readonly Stretch[]): Promise<Mend>;
  /** Between its first and its last spraying. */
  pauses(runId: number): Promise<Pause[]>;
  offers(runId: number): Promise<Offers>;
  offersFor(stretch: Stretch): Promise<StretchOffers>;
};
