import { sumOf } from "@/core/numbers";
import type { Span } from "@/core/span";
import {
  byJob,
  byPowder,
  byRecipe,
  COMPARED_BY,
  type ComparedRuns,
  type RunGroup,
  type Subject,
} from "@/domain/analysis/grouping";
import { bucketsOf, type Period } from "@/domain/analysis/periods";
import { poolRuns, type RunPool } from "@/domain/analysis/pool";
import { type Saving, savingWithin } from "@/domain/analysis/savings";
import type { AnalysisSource } from "@/domain/ports/analysis-source";

export type BreakdownRow = { subject: Subject; pool: RunPool };

export type RecipeBreakdown = {
  rows: BreakdownRow[];
  /** The runs whose guns held different recipes. */
  leftOut: number[];
};

export type JobReport = BreakdownRow & {
  recipes: RecipeBreakdown;
  /** Blank for the runs without a job name, which need not be the same parts. */
  saving: Saving | null;
};

export type EfficiencyReport = {
  period: Period;
  whole: RunPool;
  trend: (Span & { efficiencyPct: number | null })[];
  recipes: RecipeBreakdown;
  jobs: JobReport[];
  powders: BreakdownRow[];
  needingWeight: number;
};

const bestFirst = ({ pool: a }: BreakdownRow, { pool: b }: BreakdownRow): number =>
  (b.efficiencyPct ?? -1) - (a.efficiencyPct ?? -1) || b.powderKg - a.powderKg;

const rowOf = ({ subject, runs }: RunGroup): BreakdownRow => ({ subject, pool: poolRuns(runs) });

const recipesOf = (runs: readonly ComparedRuns[]): RecipeBreakdown => ({
  rows: byRecipe(runs).map(rowOf).sort(bestFirst),
  leftOut: runs.filter((run) => run.recipe === "differs").flatMap((run) => run.runIds),
});

function trendOf(period: Period, runs: readonly ComparedRuns[]): EfficiencyReport["trend"] {
  let next = 0;
  return bucketsOf(period).map((span) => {
    const first = next;
    while ((runs[next]?.endedAt ?? span.toMs) < span.toMs) next += 1;
    return { ...span, efficiencyPct: poolRuns(runs.slice(first, next)).efficiencyPct };
  });
}

/** `runs` ended in the period, and come oldest first. None is a sum across two buckets. */
export function efficiencyReport(period: Period, runs: readonly ComparedRuns[]): EfficiencyReport {
  const jobOf = (job: RunGroup): JobReport => ({
    ...rowOf(job),
    recipes: recipesOf(job.runs),
    saving: job.subject.kind === "named" ? savingWithin(job.runs) : null,
  });
  return {
    period,
    whole: poolRuns(runs),
    trend: trendOf(period, runs),
    recipes: recipesOf(runs),
    // Jobs differ in their parts, so they are no ranking, and of hundreds the largest matter most.
    jobs: byJob(runs)
      .map(jobOf)
      .sort((a, b) => b.pool.powderKg - a.pool.powderKg),
    powders: byPowder(runs).map(rowOf).sort(bestFirst),
    needingWeight: sumOf(runs, (run) => run.needsWeight),
  };
}

export async function readEfficiencyReport(
  source: AnalysisSource,
  period: Period,
): Promise<EfficiencyReport> {
  return efficiencyReport(period, await source.runs(bucketsOf(period), COMPARED_BY));
}
