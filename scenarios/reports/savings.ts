import { readComparison } from "@/domain/analysis/comparison";
import type { Report, ReportPart } from "@/scenarios/reports/part";

const EVER = { fromMs: 0, toMs: Number.MAX_SAFE_INTEGER };

export const savings: ReportPart = async ({ shop }, runs) => {
  const jobs = new Map([...runs.values()].flatMap(({ job }) => (job ? [[job.id, job]] : [])));
  const report: Report = {};
  for (const job of jobs.values()) {
    const { saving } = await readComparison(shop.workspace, EVER, job);
    const kg = saving?.verdict === "found" ? saving.kg : null;
    report[job.name] = { verdict: saving?.verdict ?? null, kg };
  }
  return { savings: report };
};
