import type { Figure, Wording } from "@/components/wording";
import { quotient } from "@/core/numbers";
import type { Powder } from "@/domain/catalogue/entries";
import { type Prices, pricesWithPowder } from "@/domain/costs/prices";
import { type Quote, type QuoteLine, quoteFromRun } from "@/domain/efficiency/quote";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage } from "@/domain/recording/figures";
import type { RunRecord } from "@/domain/recording/run";

const ITEMS = [
  { name: "powder", used: "powderKg", kind: "mass", price: "powderPerKg", per: "powderPrice" },
  { name: "air", used: "airM3", kind: "airVolume", price: "airPerM3", per: "airPrice" },
  { name: "energy", used: "energyKWh", kind: "energy", price: "energyPerKWh", per: "energyPrice" },
] as const;

export type QuoteCardView = {
  label: string;
  powder: Figure & { prefix?: string };
  cost: { value: string; prefix?: string; detail?: string };
  items: { label: string; arithmetic: string; cost: string }[];
};

export type QuoteView = {
  /** What the run took, which the quote scales. */
  basis: string;
  cards: QuoteCardView[];

  incomplete: boolean;
  unpriced: boolean;
  notes: string[];
};

/** Today's default prices, and the run's powder as it is listed today. */
export type PriceList = { prices: Prices; powder: Powder | undefined };

type Order = { parts: number; prices: Prices; incomplete: boolean };

function cardOf(label: string, line: QuoteLine, order: Order, wording: Wording): QuoteCardView {
  const { t, format } = wording;
  const { costs } = line;
  const money = (amount: number | null): string => format.money(amount, costs.currency);
  const powder = format.figure("mass", line.powderKg);
  return {
    label,
    powder: { ...powder, prefix: format.boundOf("atLeast", powder.value, order.incomplete) },
    cost:
      costs.total === null
        ? { value: t("format.blank"), detail: t("format.noPrice") }
        : {
            value: money(costs.total),
            prefix: format.boundOf(
              "atLeast",
              money(costs.total),
              order.incomplete || costs.unpriced,
            ),
            detail: t("efficiency.quote.perPart", {
              cost: money(quotient(costs.total, order.parts)),
            }),
          },
    items: ITEMS.map((item) => {
      const quantity = format.amount(item.kind, line[item.used]);
      const unitPrice = order.prices[item.price];
      const price = format.price(item.per, unitPrice, costs.currency);
      return {
        label: t(`efficiency.quote.items.${item.name}`),
        arithmetic:
          unitPrice === null ? quantity : t("efficiency.quote.arithmetic", { quantity, price }),
        cost: money(costs[item.name]),
      };
    }),
  };
}

function notesOf(run: RunRecord, quote: Quote, list: PriceList, { t, format }: Wording): string[] {
  const { parts, rejects, reclaimedKg } = run.weighIn;
  const rejectShare = quotient(rejects, parts);
  const withoutReclaim = reclaimedKg === null ? "noReclaim" : "doubtfulReclaim";
  const notes = [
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
  const { goodParts } = runEfficiency(run);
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
    incomplete,
    unpriced: quote.withoutReclaim.costs.unpriced,
    notes: notesOf(run, quote, list, wording),
  };
}
