import { sumOf } from "@/core/numbers";
import { isWithin, type Span } from "@/core/span";
import { groupBy } from "@/domain/analysis/grouping";
import { bucketsOf, type Period } from "@/domain/analysis/periods";
import { poolRuns, type RunPool } from "@/domain/analysis/pool";
import type { NamedRef } from "@/domain/catalogue/entries";
import type { AnalysisSource } from "@/domain/ports/analysis-source";

export type EfficiencyReport = {
  period: Period;
  whole: RunPool;
  trend: (Span & { pool: RunPool })[];
  needingWeight: number;
};

/** A blank subject is no job, or the default powder. */
export type BreakdownRow = { subject: NamedRef | null; pool: RunPool };

export async function readEfficiencyReport(
  source: AnalysisSource,
  period: Period,
): Promise<EfficiencyReport> {
  const spans = bucketsOf(period);
  const runs = await source.runs(spans, []);
  return {
    period,
    whole: poolRuns(runs),
    trend: spans.map((span) => ({
      ...span,
      pool: poolRuns(runs.filter((run) => isWithin(span, run.endedAt))),
    })),
    needingWeight: sumOf(runs, (run) => run.needsWeight),
  };
}

/** Jobs and powders differ in their parts, so they are no ranking: the largest come first. */
export async function readBreakdown(
  source: AnalysisSource,
  period: Period,
  by: "job" | "powder",
): Promise<BreakdownRow[]> {
  const runs = await source.runs(bucketsOf(period), [by]);
  return groupBy(runs, (run) => run[by]?.id)
    .map((own) => ({ subject: own.at(-1)?.[by] ?? null, pool: poolRuns(own) }))
    .sort((a, b) => b.pool.powderKg - a.pool.powderKg);
}
