import type { Span } from "@/core/span";
import { byJob, byPowder, byRecipe, type RunGroup, type Subject } from "@/domain/analysis/grouping";
import { bucketsOf, type Period } from "@/domain/analysis/periods";
import { poolRuns, type RunPool } from "@/domain/analysis/pool";
import { lacksWeight, type RunFacts } from "@/domain/analysis/run-facts";
import { type Saving, savingWithin } from "@/domain/analysis/savings";
import { poolEfficiency } from "@/domain/efficiency/pooled-efficiency";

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

const recipesOf = (runs: readonly RunFacts[]): RecipeBreakdown => ({
  rows: byRecipe(runs).map(rowOf).sort(bestFirst),
  leftOut: runs.filter((run) => run.recipe === "differs").map((run) => run.id),
});

function trendOf(period: Period, runs: readonly RunFacts[]): EfficiencyReport["trend"] {
  let next = 0;
  return bucketsOf(period).map((span) => {
    const first = next;
    while ((runs[next]?.endedAt ?? span.toMs) < span.toMs) next += 1;
    return { ...span, efficiencyPct: poolEfficiency(runs.slice(first, next)).efficiencyPct };
  });
}

/** `runs` are those that ended in the period, oldest first. */
export function efficiencyReport(period: Period, runs: readonly RunFacts[]): EfficiencyReport {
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
    needingWeight: runs.filter(lacksWeight).length,
  };
}
