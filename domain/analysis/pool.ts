import { cappedPct, sumOf } from "@/core/numbers";
import { type Rate, ratesOf } from "@/domain/analysis/rates";
import type { RunFacts, RunSums } from "@/domain/analysis/run-facts";
import type { MoneyByCurrency } from "@/domain/costs/costs";

export const CAUTIONS = ["estimate", "atMost", "doubtful", "noReclaim", "unpriced"] as const;

/** Many runs as one. On parts, reclaimed and lost add up to `weighedKg`. */
export type RunPool = Pick<RunSums, "powderKg" | "weighedKg" | "onPartsKg" | "lostKg"> & {
  runIds: number[];
  cost: MoneyByCurrency;
  /** Weighted by mass, never a mean of percentages. */
  efficiencyPct: number | null;
  weighedPct: number | null;
  /** Blank when no weighed run has a reclaim. */
  reclaimedKg: number | null;
  utilisationPct: number | null;
  lostCost: MoneyByCurrency;
  costPerM2: Rate[];
  /** How many runs are weighed, and how many of those are of each kind. */
  counts: Pick<RunSums, "weighed" | (typeof CAUTIONS)[number]>;
};

export function moneyOf(
  runs: readonly RunFacts[],
  amount: (run: RunFacts) => number,
): MoneyByCurrency {
  const money: MoneyByCurrency = {};
  for (const run of runs) money[run.currency] = (money[run.currency] ?? 0) + amount(run);
  return money;
}

/** The worth of some of the weighed powder. A currency in which none has a price is left out. */
export const powderWorth: typeof moneyOf = (runs, amount) =>
  moneyOf(
    runs.filter((run) => run.weighed > run.unpriced),
    amount,
  );

export function poolRuns(runs: readonly RunFacts[]): RunPool {
  const runIds: number[] = [];
  for (const run of runs) for (const id of run.runIds) runIds.push(id);
  const sum = (name: keyof RunSums): number => sumOf(runs, (run) => run[name]);
  const [powderKg, weighedKg, onPartsKg] = [sum("powderKg"), sum("weighedKg"), sum("onPartsKg")];
  const reclaimedKg = sum("noReclaim") < sum("weighed") ? sum("reclaimedKg") : null;
  return {
    runIds,
    powderKg,
    weighedKg,
    onPartsKg,
    cost: moneyOf(
      runs.filter((run) => run.costed > 0),
      (run) => run.cost,
    ),
    efficiencyPct: cappedPct(onPartsKg, weighedKg),
    weighedPct: cappedPct(weighedKg, powderKg - sum("colourChangeKg")),
    reclaimedKg,
    utilisationPct: reclaimedKg === null ? null : cappedPct(onPartsKg, weighedKg - reclaimedKg),
    lostKg: sum("lostKg"),
    lostCost: powderWorth(runs, (run) => run.lostCost),
    costPerM2: ratesOf(runs, {
      cost: (run) => run.areaCost,
      amount: (run) => run.areaM2,
      atLeast: (run) => run.areaAtLeast,
    }),
    counts: {
      weighed: sum("weighed"),
      estimate: sum("estimate"),
      atMost: sum("atMost"),
      doubtful: sum("doubtful"),
      noReclaim: reclaimedKg === null ? 0 : sum("noReclaim"),
      unpriced: sum("unpriced"),
    },
  };
}
