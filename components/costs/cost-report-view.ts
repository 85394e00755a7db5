import { costFigureOf, powderFigureOf, powderTextOf } from "@/components/history/totals-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { quotient } from "@/core/numbers";
import type { FigureProps } from "@/design-system";
import type { NamedRef } from "@/domain/catalogue/entries";
import { type CostReport, type CostRow, sizeOf } from "@/domain/history/cost-report";
import type { RunTotals } from "@/domain/history/run-totals";

export type StatView = FigureProps & { label: string; detail?: string };

export type CostRowView = Pick<CostRow, "id" | "filter"> & {
  label: string;
  facts: string;
  cost: FigureProps;
  ratio: number | null;
};

export function usedStats(totals: RunTotals, wording: Wording): StatView[] {
  const cost = wording.format.moneyByCurrency(totals.cost);
  const detail = totals.netCost ? wording.t("efficiency.beforeReclaim", { cost }) : undefined;
  return [
    { label: wording.t("jobPage.cost"), ...costFigureOf(totals, wording), detail },
    { label: wording.t("jobPage.powder"), ...powderFigureOf(totals, wording) },
  ];
}

export function colourChangeStats(changes: RunTotals, wording: Wording): StatView[] {
  const { t, format } = wording;
  return [
    { label: t("jobPage.count"), value: format.amount("count", changes.runs) },
    { label: t("jobPage.time"), value: format.duration(changes.durationMs) },
    ...usedStats(changes, wording).reverse(),
  ];
}

/** It is filled to its share of the cost, or without one of the powder. */
export function costRowView(row: CostRow, whole: RunTotals, wording: Wording): CostRowView {
  return {
    id: row.id,
    filter: row.filter,
    label: row.name,
    facts: dotted(wording.t("analysis.runs", { count: row.runs }), powderTextOf(row, wording)),
    cost: costFigureOf(row, wording),
    ratio: quotient(sizeOf(row), sizeOf(whole)) ?? quotient(row.powderKg, whole.powderKg),
  };
}

/** `listed` gives today's names. */
export function reportRowView(
  row: CostRow,
  { by, whole }: CostReport,
  listed: readonly NamedRef[],
  wording: Wording,
): CostRowView {
  const { t } = wording;
  const nameOf = ({ id, name }: CostRow): string =>
    id === null
      ? t(`jobPage.costs.none.${by}`)
      : (listed.find((one) => one.id === id)?.name ?? name);
  return costRowView({ ...row, name: nameOf(row) }, whole, wording);
}
