import type { NamedRef } from "@/domain/catalogue/entries";
import type { FlowFlag } from "@/domain/flow/flow-flag";
import type { Measures, Setpoints } from "@/domain/guns/gun";
import { SAMPLE_CHANNELS, type Sample } from "@/domain/samples/sample";

// A gun's stream is all that it has reported, recorded or not. A place in it is given twice:
// `at` is stream time, which all guns share and which never goes back; `offsetMs` is by the gun's tick.

export type GunNews =
  | { kind: "setpoints"; setpoints: Setpoints; recipe: NamedRef | null }
  | { kind: "flow"; flag: FlowFlag | null }
  | { kind: "resume" }
  /** Neither the tick nor a clock could say how long the gap before this place was. */
  | { kind: "unknownGap" };

export type Place = { at: number; offsetMs: number };

export type GunEvent = GunNews & Place;

/** The latest event of each kind. */
export type Condition = { readonly [Kind in GunEvent["kind"]]?: GunEvent & { kind: Kind } };

export const NO_CONDITION: Condition = {};

export type StreamSample = Sample & {
  at: number;
  /** Added to `at`, it gives what the wall clock showed. */
  wallShiftMs: number;
  condition: Condition;
};

const {
  kV: { scale: perKV },
  mA: { scale: perMA },
  powderGs: { scale: perGs },
  airM3h: { scale: perM3h },
  powerW: { scale: perW },
} = SAMPLE_CHANNELS;
const { round } = Math;

export const toSample = (
  measures: Measures,
  place: Place,
  wallShiftMs: number,
  condition: Condition,
): StreamSample => ({
  offsetMs: place.offsetMs,
  voltage: round(measures.kV * perKV),
  current: round(measures.mA * perMA),
  powder: round(measures.powderGs * perGs),
  air: round(measures.airM3h * perM3h),
  power: round(measures.powerW * perW),
  at: place.at,
  wallShiftMs,
  condition,
});

/** As readings, it includes both ends. As intervals, it has those that begin before `toAt`. */
export type GunSpan = { serial: string; fromAt: number; toAt: number };

export const END_OF_STREAM = Number.MAX_SAFE_INTEGER;

/** Readings of one gun with no gap between them. `fromMs` and `toMs` are their offsets. */
export type BlockHead = GunSpan & {
  fromMs: number;
  toMs: number;
  wallShiftMs: number;
  readings: number;
  sprays: boolean;
};

export type Block = BlockHead & { outline: string; packed: string };

/** Gives the condition at each reading in turn. */
export class ConditionTrack {
  private condition = NO_CONDITION;
  private readonly ahead: GunEvent[];

  constructor(events: readonly GunEvent[] = []) {
    this.ahead = [...events];
  }

  add(event: GunEvent): void {
    this.ahead.push(event);
    this.ahead.sort((a, b) => a.at - b.at);
  }

  advanceTo(at: number): Condition {
    if (this.ahead.length === 0) return this.condition;
    for (let next = this.ahead[0]; next && next.at <= at; next = this.ahead[0]) {
      this.condition = { ...this.condition, [next.kind]: next };
      this.ahead.shift();
    }
    return this.condition;
  }
}
