import {
  amountsMissTotal,
  COST_ITEMS,
  costArithmetic,
  rowsMissTotal,
} from "@/components/runs/cost-view";
import type { Wording } from "@/components/wording";
import type { FigureProps } from "@/design-system";
import type { Costs } from "@/domain/costs/costs";
import type { Order, Quote, QuoteLine } from "@/domain/quote/quote";

/** Below this, the nearest cent misprices a large order of small parts. */
const SMALL_PART_COST = 1;
const LOT_PARTS = 1000;

export type QuoteCardView = {
  label: string;
  powder: FigureProps;
  cost: FigureProps & { detail?: string };
  items: { label: string; arithmetic: string; cost: string }[];
  note: string | null;
};

/** `understated`: something that the order uses is in no cost. */
type Terms = Order & { understated: boolean };

function perPart(costs: Costs, terms: Terms, { t, format }: Wording): string {
  const each = (costs.total ?? 0) / terms.parts;
  const rate = (cost: number): string =>
    format.atLeast(format.money(cost, costs.currency), terms.understated);
  return t(`quote.${each < SMALL_PART_COST ? "perLot" : "perPart"}`, {
    cost: rate(each),
    lotCost: rate(each * LOT_PARTS),
    lot: format.amount("count", LOT_PARTS),
  });
}

function headOf(
  { powderKg, costs }: QuoteLine,
  detail: string | undefined,
  terms: Terms,
  { t, format }: Wording,
): Pick<QuoteCardView, "powder" | "cost"> {
  const value = format.money(costs.total, costs.currency);
  return {
    powder: format.figure("mass", powderKg),
    cost:
      costs.total === null
        ? { value: t("format.blank"), detail: value }
        : { value, prefix: format.boundOf("atLeast", value, terms.understated), detail },
  };
}

function partsCard(label: string, line: QuoteLine, terms: Terms, wording: Wording): QuoteCardView {
  const { t, format } = wording;
  const { costs } = line;
  return {
    label,
    ...headOf(line, perPart(costs, terms, wording), terms, wording),
    items: COST_ITEMS.filter(({ used }) => line[used] > 0).map(({ name, kind, per, ...keys }) => {
      const [used, price] = [line[keys.used], terms.prices[keys.price]];
      return {
        label: t(`runs.totals.${name}`),
        arithmetic:
          price === null
            ? format.amount(kind, used)
            : costArithmetic({ kind, per, used, price }, costs.currency, wording),
        cost: format.money(costs[name], costs.currency),
      };
    }),
    note: rowsMissTotal(costs) ? t("runs.summary.roundedOnce") : null,
  };
}

/** The parts without and with reclaim; then the colour changes, and each total with them. */
export function quoteCards(quote: Quote, order: Order, wording: Wording): QuoteCardView[] {
  const { t, format } = wording;
  const { costs, airM3 } = quote.withoutReclaim;
  const terms = { ...order, understated: costs.unpriced || airM3 === 0 };
  const lines = (["withoutReclaim", "withReclaim"] as const).flatMap((name) => {
    const line = quote[name];
    return line ? { name, line } : [];
  });
  const cards = lines.map(({ name, line }) => partsCard(t(`quote.${name}`), line, terms, wording));
  const changes = quote.colourChanges;
  if (!changes) return cards;
  const withChanges = ({ costs: { total } }: QuoteLine): number | null =>
    total === null ? null : total + (changes.costs.total ?? 0);
  const items = lines.map(({ name, line }) => ({
    label: t(`quote.total.${name}`),
    arithmetic: format.amount("mass", line.powderKg + changes.powderKg),
    cost: format.atLeast(format.money(withChanges(line), costs.currency), terms.understated),
  }));
  const missesTotal = lines.some(({ line }) =>
    amountsMissTotal([line.costs.total, changes.costs.total], withChanges(line)),
  );
  const note = missesTotal ? t("runs.summary.roundedOnce") : null;
  const label = t("jobPage.colourChanges", { count: order.colourChanges });
  return [...cards, { label, ...headOf(changes, undefined, terms, wording), items, note }];
}
