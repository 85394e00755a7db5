import { type RunTotals, readTotals, totalsOf } from "@/domain/history/run-totals";
import { type JobTotals, readJobTotals } from "@/domain/jobs/job-totals";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import type { RunHistory } from "@/domain/ports/run-history";

/** All of a job's completed runs: what they used, the colour changes among them, and what they made. */
export type JobReport = {
  whole: RunTotals;
  colourChanges: RunTotals;
  made: JobTotals;
  /** The latest first. */
  orders: (RunTotals & { orderNumber: string })[];
};

export async function readJobReport(
  { history, analysis }: { history: RunHistory; analysis: AnalysisSource },
  jobId: string,
): Promise<JobReport> {
  const sums = await history.sums({ jobId }, "order");
  const orderNumbers = new Set(sums.map(({ id }) => id).reverse());
  return {
    whole: totalsOf(sums),
    orders: [...orderNumbers].map((orderNumber) => ({
      orderNumber,
      ...totalsOf(sums.filter(({ id }) => id === orderNumber)),
    })),
    colourChanges: await readTotals(history, { jobId, colourChange: true }),
    made: await readJobTotals(analysis, jobId),
  };
}
