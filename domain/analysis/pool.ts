import { type Rate, RateSum } from "@/domain/analysis/rates";
import type { RunFacts } from "@/domain/analysis/run-facts";
import type { MoneyByCurrency } from "@/domain/costs/costs";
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
  lostCost: MoneyByCurrency;
  costPerM2: Rate[];
  /** How many runs are weighed, and how many of those are of each kind. */
  counts: Record<"weighed" | Caution, number>;
};

export const CAUTIONS = ["estimate", "atMost", "doubtful", "noReclaim", "unpriced"] as const;
type Caution = (typeof CAUTIONS)[number];

export const isWeighed = (run: RunFacts): boolean => run.depositedKg !== null && run.sprayedKg > 0;

/** The worth of some of each run's powder, at that run's own price. */
export function powderWorth(
  runs: readonly RunFacts[],
  kg: (run: RunFacts) => number,
): MoneyByCurrency {
  const worth: MoneyByCurrency = {};
  for (const run of runs) {
    if (run.powderPerKg === null) continue;
    worth[run.currency] = (worth[run.currency] ?? 0) + kg(run) * run.powderPerKg;
  }
  return worth;
}

/** A reclaim that is too large counts only up to its run's overspray. */
const countedReclaimKg = ({ reclaimedKg, sprayedKg, depositedKg }: RunFacts): number =>
  Math.min(reclaimedKg ?? 0, Math.max(0, sprayedKg - (depositedKg ?? 0)));

// A year's report pools each of its thousands of runs five times, so this is one loop.
export function poolRuns(runs: readonly RunFacts[]): RunPool {
  const weighed: RunFacts[] = [];
  const perM2 = new RateSum();
  const counts = { estimate: 0, atMost: 0, doubtful: 0, noReclaim: 0, unpriced: 0 };
  let [powderKg, reclaimedKg, lostKg] = [0, 0, 0];
  for (const run of runs) {
    powderKg += run.powderKg;
    if (run.cost !== null && run.areaM2 !== null) {
      perM2.add(run.currency, run.cost, run.areaM2, run.incomplete || run.unpriced);
    }
    if (!isWeighed(run)) continue;
    weighed.push(run);
    reclaimedKg += countedReclaimKg(run);
    lostKg += run.lostKg ?? 0;
    if (run.estimate) counts.estimate += 1;
    if (run.atMost) counts.atMost += 1;
    if (!run.plausible) counts.doubtful += 1;
    if (run.reclaimedKg === null) counts.noReclaim += 1;
    if (run.powderPerKg === null) counts.unpriced += 1;
  }

  const pooled = poolEfficiency(weighed);
  const reclaims = counts.noReclaim < weighed.length;
  return {
    ...pooled,
    runIds: runs.map((run) => run.id),
    powderKg,
    weighedPct: cappedPct(pooled.weighedKg, powderKg),
    reclaimedKg: reclaims ? reclaimedKg : null,
    utilisationPct: reclaims ? cappedPct(pooled.onPartsKg, pooled.weighedKg - reclaimedKg) : null,
    lostKg,
    lostCost: powderWorth(weighed, (run) => run.lostKg ?? 0),
    costPerM2: perM2.rates(),
    counts: { ...counts, weighed: weighed.length, noReclaim: reclaims ? counts.noReclaim : 0 },
  };
}
