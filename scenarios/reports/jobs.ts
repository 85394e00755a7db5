import type { MoneyByCurrency } from "@/domain/costs/costs";
import { readJobTotals } from "@/domain/jobs/job-totals";
import type { Report, ReportPart } from "@/scenarios/reports/part";

/** One number, unless the job was paid for in two currencies. */
function amountOf(money: MoneyByCurrency): Report[string] {
  const amounts = Object.values(money);
  return amounts.length > 1 ? money : (amounts[0] ?? null);
}

export const jobFigures: ReportPart = async ({ shop }) => {
  const jobs: Report = {};
  for (const { id, name } of [...shop.workspace.jobs.get()].reverse()) {
    const totals = await readJobTotals(shop.workspace.analysis, id);
    const perPart = totals.costPerPart.map(({ currency, cost }) => [currency, cost]);
    jobs[name] = {
      racks: totals.racks,
      powderKg: totals.powderKg,
      cost: amountOf(totals.cost),
      colourChangeCost: amountOf(totals.colourChanges.cost),
      goodParts: totals.goodParts,
      costPerPart: amountOf(Object.fromEntries(perPart)),
      efficiencyPct: totals.efficiencyPct,
    };
  }
  return { jobs };
};
