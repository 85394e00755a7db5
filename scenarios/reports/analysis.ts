import { format } from "date-fns/format";
import { sumOf } from "@/core/numbers";
import { type Period, periodAt } from "@/domain/analysis/periods";
import { poolRuns } from "@/domain/analysis/pool";
import { type PeriodUsage, readUsage } from "@/domain/analysis/usage";
import { lastInstantOf } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import type { Report, ReportPart } from "@/scenarios/reports/part";

/** Every day, month or year that the runs or their samples touch, in order. */
function periodsOf(runs: Iterable<RunRecord>, unit: "day" | "month" | "year"): Period[] {
  const starts = new Set<number>();
  for (const run of runs) {
    const sampled = run.sessions.flatMap((one) => [
      one.firstSampleAt ?? [],
      one.lastSampleAt ?? [],
    ]);
    const instants = [lastInstantOf(run), ...sampled.flat()];
    for (
      let at = Math.min(...instants);
      at <= Math.max(...instants);
      at = periodAt(unit, at).toMs
    ) {
      starts.add(periodAt(unit, at).fromMs);
    }
  }
  return [...starts].sort((a, b) => a - b).map((start) => periodAt(unit, start));
}

const bucketsWithPowder = (charts: PeriodUsage[], keyPattern: string): Report =>
  Object.fromEntries(
    charts
      .flatMap((chart) => chart.buckets)
      .filter(({ powderKg }) => powderKg > 0)
      .map(({ fromMs, powderKg }) => [format(fromMs, keyPattern), powderKg]),
  );

export const totalAndCharts: ReportPart = async ({ shop }, runs) => {
  const { analysis } = shop.workspace;
  const charts = (unit: "day" | "month"): Promise<PeriodUsage[]> =>
    Promise.all(periodsOf(runs.values(), unit).map((period) => readUsage(analysis, period)));
  const months = await charts("month");
  const years = periodsOf(runs.values(), "year");
  const { efficiencyPct, cost } = poolRuns(await analysis.runs(years, []));
  return {
    total: { powderKg: sumOf(months, (month) => month.total.powderKg), efficiencyPct, cost },
    powderKgByHour: bucketsWithPowder(await charts("day"), "yyyy-MM-dd'T'HH':00'xxx"),
    powderKgByDay: bucketsWithPowder(months, "yyyy-MM-dd"),
  };
};
