import { COST_ITEMS, costArithmetic, rowsMissTotal } from "@/components/runs/cost-view";
import type { Figure, Wording } from "@/components/wording";
import { quotient } from "@/core/numbers";
import type { Powder } from "@/domain/catalogue/entries";
import type { Costs } from "@/domain/costs/costs";
import { type Prices, pricesWithPowder } from "@/domain/costs/prices";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { type Quote, type QuoteLine, quoteFromRun } from "@/domain/quote/quote";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

/** Below this, the nearest cent misprices a large order of small parts. */
const SMALL_PART_COST = 1;
const LOT_PARTS = 1000;

export type QuoteCardView = {
  label: string;
  powder: Figure & { prefix?: string };
  cost: { value: string; prefix?: string; detail?: string };
  items: { label: string; arithmetic: string; cost: string }[];
  note: string | null;
};

export type QuoteView = {
  /** What the run took, which the quote scales. */
  basis: string;
  cards: QuoteCardView[];
  /** Why the real job may take more, a sentence each. */
  cautions: string[];
  unpriced: boolean;
  notes: string[];
};

/** Today's default prices, and the run's powder as it is listed today. */
type PriceList = { prices: Prices; powder: Powder | undefined };

type Order = { parts: number; prices: Prices; incomplete: boolean };

function costOf(costs: Costs, order: Order, { t, format }: Wording): QuoteCardView["cost"] {
  if (costs.total === null) return { value: t("format.blank"), detail: t("format.noPrice") };
  const value = format.money(costs.total, costs.currency);
  const each = costs.total / order.parts;
  const understated = order.incomplete || costs.unpriced;
  const rate = (cost: number): string =>
    format.atLeast(format.money(cost, costs.currency), understated);
  const rates = {
    cost: rate(each),
    lotCost: rate(each * LOT_PARTS),
    lot: format.amount("count", LOT_PARTS),
  };
  return {
    value,
    prefix: format.boundOf("atLeast", value, understated),
    detail: t(`efficiency.quote.${each < SMALL_PART_COST ? "perLot" : "perPart"}`, rates),
  };
}

function cardOf(label: string, line: QuoteLine, order: Order, wording: Wording): QuoteCardView {
  const { t, format } = wording;
  const { costs } = line;
  const powder = format.figure("mass", line.powderKg);
  return {
    label,
    powder: { ...powder, prefix: format.boundOf("atLeast", powder.value, order.incomplete) },
    cost: costOf(costs, order, wording),
    items: COST_ITEMS.map(({ name, kind, per, ...keys }) => {
      const [used, price] = [line[keys.used], order.prices[keys.price]];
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

/** Why the quote's powder costs other than the summary's. */
function repricedNote(run: RunRecord, list: PriceList, wording: Wording): string | null {
  const text = ({ powderPerKg, currency }: Prices): string =>
    wording.format.pricePerUnit("powderPrice", powderPerKg, currency);
  const today = pricesWithPowder(list.prices, list.powder);
  if (
    run.prices.powderPerKg === null ||
    today.powderPerKg === null ||
    text(run.prices) === text(today)
  )
    return null;
  return wording.t("efficiency.quote.repriced", { today: text(today), frozen: text(run.prices) });
}

function notesOf(run: RunRecord, quote: Quote, list: PriceList, wording: Wording): string[] {
  const { t, format } = wording;
  const { parts, rejects, reclaimedKg } = run.weighIn;
  const rejectShare = quotient(rejects, parts);
  const withoutReclaim = reclaimedKg === null ? "noReclaim" : "doubtfulReclaim";
  const notes = [
    repricedNote(run, list, wording),
    !quote.withReclaim && t(`efficiency.quote.${withoutReclaim}`),
    rejectShare &&
      t("efficiency.quote.rejects", { rate: format.amount("percent", rejectShare * 100) }),
    runEfficiency(run).estimate && t("efficiency.quote.estimate"),
    run.powder && !list.powder && t("efficiency.quote.powderGone", { name: run.powder.name }),
    t("efficiency.quote.leavesOut"),
  ];
  return notes.filter((note) => typeof note === "string");
}

/** Blank when the run has no good parts to scale from. It has no cards until `parts` is typed. */
export function quoteView(
  run: RunRecord,
  parts: number | null,
  list: PriceList,
  wording: Wording,
): QuoteView | null {
  const { t, format } = wording;
  const { goodParts, over100 } = runEfficiency(run);
  const { incomplete, powderKg } = runUsage(run);
  const order = {
    parts: parts ?? 1,
    prices: pricesWithPowder(list.prices, list.powder),
    incomplete,
  };
  const quote = quoteFromRun(run, order.parts, order.prices);
  if (!quote || goodParts === null) return null;

  const cards = [
    cardOf(t("efficiency.quote.withoutReclaim"), quote.withoutReclaim, order, wording),
  ];
  if (quote.withReclaim) {
    cards.push(cardOf(t("efficiency.withReclaim"), quote.withReclaim, order, wording));
  }
  return {
    basis: t("efficiency.quote.basis", {
      count: goodParts,
      parts: format.amount("count", goodParts),
      powder: format.atLeast(format.amount("mass", powderKg), incomplete),
    }),
    cards: parts === null ? [] : cards,
    cautions: [
      ...(incomplete ? [t("efficiency.quote.incomplete")] : []),
      ...(over100 ? [t("efficiency.quote.overweight")] : []),
    ],
    unpriced: quote.withoutReclaim.costs.unpriced,
    notes: notesOf(run, quote, list, wording),
  };
}

/** Why `quoteView` is blank. */
export function whyUnquotable({
  deleted,
  weighIn,
}: RunRecord): "deleted" | "allRejected" | "needsParts" {
  if (deleted.sessions > 0) return "deleted";
  return weighIn.parts ? "allRejected" : "needsParts";
}
