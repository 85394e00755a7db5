import { sumOf } from "@/core/numbers";
import type { Report, ReportPart } from "@/scenarios/reports/part";

const ALL_TIME = { fromMs: 0, toMs: Number.MAX_SAFE_INTEGER };

export const unassignedPowder: ReportPart = async ({ shop, serials }) => {
  const unassignedKg: Report = {};
  for (const [name, serial] of serials) {
    const days = await shop.workspace.unassigned.days(ALL_TIME, [serial]);
    unassignedKg[name] = sumOf(days, (day) => day.powderKg);
  }
  return { unassignedKg };
};
