import { pooledFigure } from "@/components/analysis/overview-view";
import {
  type CostRowView,
  costRowView,
  type StatView,
  usedStats,
} from "@/components/costs/cost-report-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { FigureProps } from "@/design-system";
import type { Rate } from "@/domain/analysis/rates";
import type { JobReport } from "@/domain/history/job-report";
import type { JobDetails } from "@/domain/jobs/job";

/** "Acme · order 4711" */
export const jobCaption = (
  { customer, orderNumber }: Pick<JobDetails, "customer" | "orderNumber">,
  { t }: Wording,
): string => dotted(customer, orderNumber && t("jobPage.order", { order: orderNumber }));

/** Rates in two currencies are of different racks, so they are not a sum. */
function rateFigure(rates: readonly Rate[], perShown: number, { t, format }: Wording): FigureProps {
  const value = rates
    .map(({ cost, currency }) => format.money(cost * perShown, currency))
    .join(" / ");
  if (value === "") return { value: t("format.blank") };
  return {
    value,
    prefix: format.boundOf(
      "atLeast",
      value,
      rates.some((rate) => rate.atLeast),
    ),
  };
}

export function jobPageView(
  { whole, made }: JobReport,
  wording: Wording,
): { used: StatView[]; made: StatView[] } {
  const { t, format } = wording;
  const { racks, counts } = made;
  const perArea = t("jobPage.perArea", { unit: format.unit("area") });
  return {
    used: [
      ...usedStats(whole, wording),
      { label: t("jobPage.racksTitle"), value: format.amount("count", racks) },
    ],
    made: [
      ...(made.netCost
        ? [{ label: t("efficiency.netPerPart"), ...rateFigure(made.netCostPerPart, 1, wording) }]
        : []),
      { label: t("jobPage.goodParts"), value: format.amount("count", made.goodParts || null) },
      { label: t("jobPage.perPart"), ...rateFigure(made.costPerPart, 1, wording) },
      { label: perArea, ...rateFigure(made.costPerM2, format.toShown("areaPrice", 1), wording) },
      {
        label: t("efficiency.firstPass"),
        ...pooledFigure(made, made.efficiencyPct, wording),
        detail:
          counts.weighed < racks
            ? t("jobPage.weighed", { count: counts.weighed, racks })
            : undefined,
      },
    ],
  };
}

/** What each order of a repeated job cost. A single order's cost is the job's. */
export function orderRows(
  jobId: string,
  { orders, whole }: JobReport,
  wording: Wording,
): CostRowView[] {
  const { t } = wording;
  if (orders.length < 2) return [];
  return orders.map(({ orderNumber, ...totals }) => {
    const name = orderNumber
      ? t("jobPage.orderTitle", { order: orderNumber })
      : t("record.noOrder");
    const row = { ...totals, id: orderNumber, name, filter: { jobId, orderNumber } };
    return costRowView(row, whole, wording);
  });
}
