import type { CostLine, CostView } from "@/components/runs/cost-view";
import { costFigure } from "@/components/runs/totals-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { quotient } from "@/core/numbers";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

/** The three costs with the reclaim as a fourth row, and their net total. Without one, as they are. */
export function netCostView(
  run: RunRecord,
  gross: CostView,
  wording: Wording,
): { view: CostView; aside?: string; detail?: string } {
  const { t, format } = wording;
  const { credit, netCost, netCostPerPart, reclaimedKg, reclaimEstimated } = runEfficiency(run);
  if (!credit) return { view: gross };
  const usage = runUsage(run);
  const money = (amount: number | null): string => format.money(amount, usage.costs.currency);
  const reclaim: CostLine = {
    label: t("efficiency.reclaimed"),
    icon: "recycling",
    tone: "air",
    quantity: format.amount("mass", reclaimedKg),
    ratio: quotient(credit, usage.costs.total),
    arithmetic: t(`efficiency.credit.${reclaimEstimated ? "estimated" : "weighed"}`, {
      share: format.amount("percent", run.prices.recoveryPct),
    }),
    cost: { value: money(-credit) },
  };
  const lines = [
    netCostPerPart !== null && t("efficiency.eachGoodPart", { cost: money(netCostPerPart) }),
    t("efficiency.beforeReclaim", { cost: money(usage.costs.total) }),
  ];
  return {
    view: { ...gross, total: costFigure(netCost, usage, wording), rows: [...gross.rows, reclaim] },
    aside: t("efficiency.netCost"),
    detail: dotted(...lines.map((line) => line && format.unbroken(line))),
  };
}
