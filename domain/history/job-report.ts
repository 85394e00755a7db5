import { type RunTotals, readTotals } from "@/domain/history/run-totals";
import { type JobTotals, readJobTotals } from "@/domain/jobs/job-totals";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import type { RunHistory } from "@/domain/ports/run-history";

/** All of a job's completed runs: what they used, the colour changes among them, and what they made. */
export type JobReport = { whole: RunTotals; colourChanges: RunTotals; made: JobTotals };

export async function readJobReport(
  { history, analysis }: { history: RunHistory; analysis: AnalysisSource },
  jobId: string,
): Promise<JobReport> {
  return {
    whole: await readTotals(history, { jobId }),
    colourChanges: await readTotals(history, { jobId, colourChange: true }),
    made: await readJobTotals(analysis, jobId),
  };
}
