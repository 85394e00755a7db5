import type { RunRecord } from "@/domain/runs/run";
import type { Played } from "@/scenarios/played";
import { totalAndCharts } from "@/scenarios/reports/analysis";
import { runFigures, sessionFigures } from "@/scenarios/reports/figures";
import { sessionFlags } from "@/scenarios/reports/flow";
import { commandsAndSetpoints } from "@/scenarios/reports/guns";
import { jobFigures } from "@/scenarios/reports/jobs";
import type { Report, ReportPart } from "@/scenarios/reports/part";
import { savings } from "@/scenarios/reports/savings";
import { unassignedPowder } from "@/scenarios/reports/unassigned";

const PARTS: readonly ReportPart[] = [
  sessionFigures,
  sessionFlags,
  runFigures,
  unassignedPowder,
  commandsAndSetpoints,
  totalAndCharts,
  savings,
  jobFigures,
];

const isGroup = (value: Report[string] | undefined): value is Report =>
  typeof value === "object" && value !== null;

function addTo(report: Report, part: Report): void {
  for (const [key, value] of Object.entries(part)) {
    const earlier = report[key];
    if (isGroup(earlier) && isGroup(value)) addTo(earlier, value);
    else report[key] = value;
  }
}

export async function reportOn(played: Played): Promise<Report> {
  const runs = new Map<string, RunRecord>();
  for (const [name, runId] of played.runIds) {
    const run = runId === null ? null : await played.shop.workspace.runs.get(runId);
    if (run) runs.set(name, run);
  }
  const report: Report = {};
  for (const part of PARTS) addTo(report, await part(played, runs));
  return report;
}
