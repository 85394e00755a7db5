import type { Paper, PaperSection } from "@/components/paper/paper-html";
import type { QuoteCardView } from "@/components/quote/quote-view";
import type { Wording } from "@/components/wording";
import type { FigureProps } from "@/design-system";

export type QuoteSheet = {
  title: string;
  /** What was asked for. */
  facts: NonNullable<PaperSection["facts"]>;
  cards: readonly QuoteCardView[];
  notes: readonly string[];
};

const figureText = ({ prefix, value, unit }: FigureProps): string =>
  [prefix, value, unit].filter(Boolean).join(" ");

/** The quote as its screen shows it. */
export function quotePaper(
  { title, facts, cards, notes }: QuoteSheet,
  madeAt: number,
  { t, format }: Wording,
): Omit<Paper, "stamp"> {
  const section = ({ label, powder, cost, items, note }: QuoteCardView): PaperSection => ({
    heading: label,
    facts: [
      [t("quote.powderToBuy"), figureText(powder)],
      [t("quote.cost"), figureText(cost)],
    ],
    table: {
      head: ["", t("quote.amount"), t("quote.cost")],
      rows: items.map((item) => ({ cells: [[item.label], [item.arithmetic], [item.cost]] })),
    },
    notes: [...(cost.detail?.split("\n") ?? []), ...(note ? [note] : [])],
  });
  return {
    kind: t("quote.title"),
    title,
    sections: [
      { facts: [...facts, [t("record.made"), format.instant("date", madeAt)]], notes },
      ...cards.map(section),
    ],
  };
}
