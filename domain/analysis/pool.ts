import { cappedPct, sumOf } from "@/core/numbers";
import { type Rate, ratesOf } from "@/domain/analysis/rates";
import type { RunFacts, RunSums } from "@/domain/analysis/run-facts";
import type { MoneyByCurrency } from "@/domain/costs/costs";

export const CAUTIONS = [
  ...["estimate", "reclaimEstimated", "atMost", "doubtful", "noReclaim", "unpriced"],
] as const;

type Masses = Pick<RunSums, "powderKg" | "weighedKg" | "onPartsKg" | "lostKg" | "oversprayKg">;

/** Many runs as one. On parts, reclaimed, lost and overspray add up to `weighedKg`. */
export type RunPool = Masses & {
  runs: number;
  cost: MoneyByCurrency;
  /** The cost less what was reclaimed; blank where nothing was. */
  netCost: MoneyByCurrency | null;
  /** Data or a price is missing behind both. */
  costAtLeast: boolean;
  /** Weighted by mass, never a mean of percentages. */
  efficiencyPct: number | null;
  /** The same without the weights that cannot be true, for setting pools side by side. */
  plausiblePct: number | null;
  /** The shares of the powder whose deposit came from a scale, and from film thickness. */
  weighedPct: number | null;
  estimatedPct: number | null;
  /** These two, and the loss, are of the runs whose reclaim is known. Blank when none is. */
  reclaimedKg: number | null;
  utilisationPct: number | null;
  lostCost: MoneyByCurrency;
  oversprayCost: MoneyByCurrency;
  costPerM2: Rate[];
  /** These two are net of the reclaim that is known. */
  netCostPerM2: Rate[];
  netCostPerPart: Rate[];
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
  const sum = (name: keyof RunSums | "runs"): number => sumOf(runs, (run) => run[name]);
  const [powderKg, weighedKg, onPartsKg] = [sum("powderKg"), sum("weighedKg"), sum("onPartsKg")];
  const [lostKg, oversprayKg] = [sum("lostKg"), sum("oversprayKg")];
  const reclaimKnown = sum("noReclaim") < sum("weighed");
  const knownOnPartsKg = onPartsKg - (sum("noReclaimKg") - oversprayKg);
  const rackKg = powderKg - sum("colourChangeKg");
  const costed = runs.filter((run) => run.costed > 0);
  const perM2 = (cost: (run: RunFacts) => number): Rate[] =>
    ratesOf(runs, { cost, amount: (run) => run.areaM2, atLeast: (run) => run.areaAtLeast });
  return {
    runs: sum("runs"),
    powderKg,
    weighedKg,
    onPartsKg,
    lostKg,
    oversprayKg,
    cost: moneyOf(costed, (run) => run.cost),
    netCost: sum("credit") > 0 ? moneyOf(costed, (run) => run.cost - run.credit) : null,
    costAtLeast: sum("costAtLeast") > 0,
    efficiencyPct: cappedPct(onPartsKg, weighedKg),
    plausiblePct:
      sum("doubtful") < sum("weighed")
        ? cappedPct(onPartsKg - sum("doubtfulOnPartsKg"), weighedKg - sum("doubtfulKg"))
        : null,
    weighedPct: cappedPct(weighedKg - sum("estimateKg"), rackKg),
    estimatedPct: cappedPct(sum("estimateKg"), rackKg),
    reclaimedKg: reclaimKnown ? sum("reclaimedKg") : null,
    utilisationPct: reclaimKnown ? cappedPct(knownOnPartsKg, knownOnPartsKg + lostKg) : null,
    lostCost: powderWorth(runs, (run) => run.lostCost),
    oversprayCost: powderWorth(runs, (run) => run.oversprayCost),
    costPerM2: perM2((run) => run.areaCost),
    netCostPerM2: perM2((run) => run.areaCost - run.areaCredit),
    netCostPerPart: ratesOf(runs, {
      cost: (run) => run.partsCost - run.partsCredit,
      amount: (run) => run.costedParts,
      atLeast: (run) => run.partsAtLeast,
    }),
    counts: {
      weighed: sum("weighed"),
      estimate: sum("estimate"),
      reclaimEstimated: sum("reclaimEstimated"),
      atMost: sum("atMost"),
      doubtful: sum("doubtful"),
      noReclaim: reclaimKnown ? sum("noReclaim") : 0,
      unpriced: sum("unpriced"),
    },
  };
}
