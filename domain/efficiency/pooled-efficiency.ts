import { quotient } from "@/core/numbers";

/** A run or a session, with its deposit if it has one. */
export type Weighed = { depositedKg: number | null; sprayedKg: number };

export type PooledEfficiency = {
  efficiencyPct: number | null;
  /** The powder sprayed by those that have an efficiency. */
  weighedKg: number;
  /** Their deposits, each capped at its own powder. */
  onPartsKg: number;
};

export function cappedPct(partKg: number | null, wholeKg: number | null): number | null {
  const share = quotient(partKg, wholeKg);
  return share === null ? null : Math.min(100, share * 100);
}

/** Weighted by mass, never a mean of percentages. */
export function poolEfficiency(items: readonly Weighed[]): PooledEfficiency {
  let [weighedKg, onPartsKg] = [0, 0];
  for (const { depositedKg, sprayedKg } of items) {
    if (depositedKg === null) continue;
    weighedKg += sprayedKg;
    onPartsKg += Math.min(depositedKg, sprayedKg);
  }
  return { efficiencyPct: cappedPct(onPartsKg, weighedKg), weighedKg, onPartsKg };
}
