import { sumOf } from "@/core/numbers";
import { moneyOf, poolRuns, type RunPool } from "@/domain/analysis/pool";
import { type Rate, ratesOf } from "@/domain/analysis/rates";
import type { RunFacts } from "@/domain/analysis/run-facts";
import type { MoneyByCurrency } from "@/domain/costs/costs";
import type { AnalysisSource } from "@/domain/ports/analysis-source";

/** Its powder and cost include the colour changes. */
export type JobTotals = RunPool & {
  racks: number;
  goodParts: number;
  /** Of the racks that have a part count. */
  costPerPart: Rate[];
  colourChanges: { count: number; durationMs: number; powderKg: number; cost: MoneyByCurrency };
};

function jobTotals(runs: readonly RunFacts[]): JobTotals {
  return {
    ...poolRuns(runs),
    racks: sumOf(runs, (run) => run.runs - run.colourChange),
    goodParts: sumOf(runs, (run) => run.goodParts),
    costPerPart: ratesOf(runs, {
      cost: (run) => run.partsCost,
      amount: (run) => run.costedParts,
      atLeast: (run) => run.partsAtLeast,
    }),
    colourChanges: {
      count: sumOf(runs, (run) => run.colourChange),
      durationMs: sumOf(runs, (run) => run.colourChangeMs),
      powderKg: sumOf(runs, (run) => run.colourChangeKg),
      cost: moneyOf(
        runs.filter((run) => run.costed > 0),
        (run) => run.colourChangeCost,
      ),
    },
  };
}

/** Of its completed runs. */
export const readJobTotals = async (source: AnalysisSource, jobId: string): Promise<JobTotals> =>
  jobTotals(await source.runs([{ jobId }], []));
