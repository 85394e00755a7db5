import { sumOf } from "@/core/numbers";
import type { RunFacts } from "@/domain/analysis/run-facts";
import { type Purse, priced } from "@/domain/costs/costs";
import { CURRENCIES, type Currency } from "@/domain/costs/prices";
import {
  cappedPct,
  type PooledEfficiency,
  poolEfficiency,
} from "@/domain/efficiency/pooled-efficiency";

/** Many runs as one. On parts, reclaimed and lost add up to `weighedKg`. */
export type RunPool = PooledEfficiency & {
  runIds: number[];
  /** Of all the runs, weighed or not. */
  powderKg: number;
  weighedPct: number | null;
  /** Blank when no weighed run has a reclaim. */
  reclaimedKg: number | null;
  utilisationPct: number | null;
  lostKg: number;
  lostCost: Purse;
  costPerM2: Purse;
  costPerM2AtLeast: boolean;
  /** How many runs are weighed, and how many of those are of each kind. */
  counts: Record<"weighed" | Caution, number>;
};

export const CAUTIONS = ["estimate", "atMost", "doubtful", "noReclaim", "unpriced"] as const;
export type Caution = (typeof CAUTIONS)[number];

export const isWeighed = (run: RunFacts): boolean => run.depositedKg !== null && run.sprayedKg > 0;

/** The worth of some of each run's powder, at that run's own price. */
export function powderWorth(
  runs: readonly RunFacts[],
  kg: (run: RunFacts) => number | null,
): Purse {
  const worth: Purse = {};
  for (const run of runs) {
    const cost = priced(kg(run), run.powderPerKg);
    if (cost !== null) worth[run.currency] = (worth[run.currency] ?? 0) + cost;
  }
  return worth;
}

/** Σ cost ÷ Σ amount, for each currency by itself. What has no cost is left out of both sums. */
export function costPer<Item extends { currency: Currency; cost: number | null }>(
  items: readonly Item[],
  amount: (item: Item) => number,
): Purse {
  const rates: Purse = {};
  for (const currency of CURRENCIES) {
    const costed = items.filter((item) => item.currency === currency && item.cost !== null);
    const whole = sumOf(costed, amount);
    if (whole > 0) rates[currency] = sumOf(costed, (item) => item.cost ?? 0) / whole;
  }
  return rates;
}

export function poolRuns(runs: readonly RunFacts[]): RunPool {
  const weighed = runs.filter(isWeighed);
  const measured = runs.filter((run) => run.areaM2 !== null);
  const count = (holds: (run: RunFacts) => boolean): number => weighed.filter(holds).length;
  const pooled = poolEfficiency(weighed);
  const powderKg = sumOf(runs, (run) => run.powderKg);
  const lostKg = sumOf(weighed, (run) => run.lostKg ?? 0);
  const noReclaim = count((run) => run.reclaimedKg === null);
  // A reclaim that is too large counts only up to its run's overspray.
  const reclaimedKg =
    noReclaim === weighed.length
      ? null
      : sumOf(weighed, ({ reclaimedKg, sprayedKg, depositedKg }) =>
          Math.min(reclaimedKg ?? 0, Math.max(0, sprayedKg - (depositedKg ?? 0))),
        );
  return {
    ...pooled,
    runIds: runs.map((run) => run.id),
    powderKg,
    weighedPct: cappedPct(pooled.weighedKg, powderKg),
    reclaimedKg,
    utilisationPct:
      reclaimedKg === null ? null : cappedPct(pooled.onPartsKg, pooled.weighedKg - reclaimedKg),
    lostKg,
    lostCost: powderWorth(weighed, (run) => run.lostKg),
    costPerM2: costPer(measured, (run) => run.areaM2 ?? 0),
    costPerM2AtLeast: measured.some((run) => run.incomplete || run.unpriced),
    counts: {
      weighed: weighed.length,
      estimate: count((run) => run.estimate),
      atMost: count((run) => run.atMost),
      doubtful: count((run) => !run.plausible),
      noReclaim: reclaimedKg === null ? 0 : noReclaim,
      unpriced: count((run) => run.powderPerKg === null),
    },
  };
}
