import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { FigureProps } from "@/design-system";
import type { RunTotals } from "@/domain/history/run-totals";

export function costFigureOf(
  { cost, netCost, atLeast }: RunTotals,
  { t, format }: Wording,
): FigureProps {
  const value = format.moneyByCurrency(netCost ?? cost);
  const unit = netCost ? t("efficiency.netWord") : undefined;
  return { value, unit, prefix: format.boundOf("atLeast", value, atLeast) };
}

export function powderFigureOf(totals: RunTotals, { format }: Wording): FigureProps {
  const figure = format.figure("mass", totals.powderKg);
  return { ...figure, prefix: format.boundOf("atLeast", figure.value, totals.incomplete) };
}

export const powderTextOf = ({ powderKg, incomplete }: RunTotals, { format }: Wording): string =>
  format.atLeast(format.amount("mass", powderKg), incomplete);

/** "42.10 kg · €388.20" */
function usedText(totals: RunTotals, wording: Wording): string {
  const { t, format } = wording;
  const { netCost } = totals;
  const money = format.atLeast(format.moneyByCurrency(netCost ?? totals.cost), totals.atLeast);
  const cost = netCost ? t("efficiency.net", { cost: money }) : money;
  return dotted(powderTextOf(totals, wording), cost);
}

/** "January 2027 · R2’s share · 12 runs · 42.10 kg · €388.20" */
export function listedText(
  totals: RunTotals & { monthAt: number | null },
  gun: string | undefined,
  wording: Wording,
): string {
  const { t, format } = wording;
  return dotted(
    totals.monthAt !== null && format.instant("monthYear", totals.monthAt),
    gun && t("history.shareOf", { gun }),
    format.unbroken(t("analysis.runs", { count: totals.runs })),
    usedText(totals, wording),
  );
}
