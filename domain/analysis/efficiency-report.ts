import { sumOf } from "@/core/numbers";
import { isWithin, type Span } from "@/core/span";
import { groupBy } from "@/domain/analysis/grouping";
import { bucketsOf, type Period, piecesOf } from "@/domain/analysis/periods";
import { poolRuns, type RunPool } from "@/domain/analysis/pool";
import type { RunFacts } from "@/domain/analysis/run-facts";
import type { NamedRef } from "@/domain/catalogue/entries";
import type { AnalysisSource } from "@/domain/ports/analysis-source";

export type EfficiencyReport = {
  period: Period;
  whole: RunPool;
  trend: (Span & { pool: RunPool })[];
  needingWeight: number;
};

/** A blank subject is no job, or the default powder. Its runs are pooled once it shows. */
export type BreakdownRow = { subject: NamedRef | null; runs: readonly RunFacts[] };

export async function readEfficiencyReport(
  source: AnalysisSource,
  period: Period,
): Promise<EfficiencyReport> {
  const spans = bucketsOf(period);
  const runs = await (period.grain === "month" ? source.runs(spans, []) : source.byBucket(spans));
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
  // Month by month, each of thousands of jobs would come out of storage several times.
  const runs = await source.runs(by === "job" ? [period] : piecesOf(period), [by]);
  return groupBy(runs, (run) => run[by]?.id)
    .map((own) => ({ own, powderKg: sumOf(own, (run) => run.powderKg) }))
    .sort((a, b) => b.powderKg - a.powderKg)
    .map(({ own }) => ({ subject: own.at(-1)?.[by] ?? null, runs: own }));
}
