import { FINE_STEPS, SAMPLE_CHANNELS, type Sample } from "@/domain/samples/sample";

/** An interval counts for at most this long; the rest of it is missing time. */
export const INTERVAL_CAP_MS = 5000;
/** Every time zone's hours and days begin on a UTC quarter-hour. */
export const QUARTER_MS = 900_000;

/** Sample units × milliseconds. Whole numbers, so sums agree exactly in any order. */
export type Tally = {
  powder: number;
  air: number;
  energy: number;
  countedMs: number;
  sprayingMs: number;
};

export type Quantities = { powderKg: number; airM3: number; energyKWh: number };

export const emptyTally = (): Tally => ({
  powder: 0,
  air: 0,
  energy: 0,
  countedMs: 0,
  sprayingMs: 0,
});

export const quarterOf = (instant: number): number => Math.floor(instant / QUARTER_MS);

const { min, round } = Math;

export const countedMsOf = (earlier: Sample, laterOffsetMs: number): number =>
  min(laterOffsetMs - earlier.offsetMs, INTERVAL_CAP_MS);

/** The one integrator: an interval counts the earlier sample's rates. */
export function countInterval(tally: Tally, earlier: Sample, laterOffsetMs: number): void {
  const ms = countedMsOf(earlier, laterOffsetMs);
  const { powder } = earlier;
  tally.air += earlier.air * ms;
  tally.energy += earlier.power * ms;
  tally.countedMs += ms;
  if (powder === 0) return;
  // A corrected flow has decimals. Rounding at both ends keeps the errors of a steady one from adding up.
  const from = earlier.offsetMs % FINE_STEPS;
  tally.powder += round(powder * (from + ms)) - round(powder * from);
  tally.sprayingMs += ms;
}

export function sumTallies(tallies: Iterable<Tally>): Tally {
  const sum = emptyTally();
  for (const tally of tallies) {
    sum.powder += tally.powder;
    sum.air += tally.air;
    sum.energy += tally.energy;
    sum.countedMs += tally.countedMs;
    sum.sprayingMs += tally.sprayingMs;
  }
  return sum;
}

export function addGrowth(sum: Tally, before: Tally, now: Tally): void {
  sum.powder += now.powder - before.powder;
  sum.air += now.air - before.air;
  sum.energy += now.energy - before.energy;
  sum.countedMs += now.countedMs - before.countedMs;
  sum.sprayingMs += now.sprayingMs - before.sprayingMs;
}

export function quantitiesOf(tally: Pick<Tally, "powder" | "air" | "energy">): Quantities {
  return {
    powderKg: tally.powder / (SAMPLE_CHANNELS.powderGs.scale * 1e6),
    airM3: tally.air / (SAMPLE_CHANNELS.airM3h.scale * 3.6e6),
    energyKWh: tally.energy / (SAMPLE_CHANNELS.powerW.scale * 3.6e9),
  };
}
