import type { ReactNode } from "react";
import { numberField, useForm } from "@/components/forms";
import { QuoteCard } from "@/components/quote/quote-card";
import { type QuoteSheet, quotePaper } from "@/components/quote/quote-paper";
import { quoteCards } from "@/components/quote/quote-view";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import {
  ActionButton,
  Banner,
  EmptyState,
  Page,
  Panel,
  TextField,
  TwoPane,
  useWindowClass,
} from "@/design-system";
import type { Prices } from "@/domain/costs/prices";
import { QUOTE_RULES } from "@/domain/input/field-rules";
import { type PartNeeds, quoteFor } from "@/domain/quote/quote";
import type { QuoteBasis } from "@/domain/quote/quote-basis";
import { useSharePaper } from "@/screens/hooks/use-share-paper";
import { useAppNavigation } from "@/screens/routes";

type Props = Omit<QuoteSheet, "cards"> & {
  basis: QuoteBasis;
  /** Blank until the part is described. */
  needs: PartNeeds | null;
  prices: Prices;
  firstParts: number;
  /** The fields that describe the part. */
  children?: ReactNode;
};

export function QuotePage(props: Props): ReactNode {
  const { title, notes, basis, needs, prices, firstParts, children } = props;
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useAppNavigation();
  const onPhone = useWindowClass() === "phone";
  const { busy, share } = useSharePaper("quote");
  const knowsChanges = basis.changes.runs > 0;
  const form = useForm({
    parts: numberField(QUOTE_RULES.parts, firstParts),
    colourChanges: numberField(QUOTE_RULES.colourChanges, knowsChanges ? 1 : 0),
  });
  const { parts, colourChanges } = form.values;
  const order = { parts: parts ?? 0, colourChanges: colourChanges ?? 0, prices };
  const quote = needs && form.refused.length === 0 ? quoteFor(order, needs, basis.changes) : null;
  const cards = quote ? quoteCards(quote, order, wording) : [];
  const facts = [...props.facts, [t("quote.parts"), format.amount("count", parts)] as const];
  const field = (name: "parts" | "colourChanges"): ReactNode => (
    <TextField label={t(`quote.${name}`)} hint={form.advice(name)} {...form.field(name)} />
  );
  const setPrices = { label: t("quote.setPrices"), onPress: () => navigation.navigate("Prices") };

  return (
    <Page
      title={t("quote.title")}
      subtitle={title}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      actions={
        <ActionButton
          compact
          variant="outline"
          icon="ios-share"
          label={t("quote.share")}
          busy={busy}
          disabled={!quote}
          onPress={() =>
            share((madeAt) => quotePaper({ title, facts, cards, notes }, madeAt, wording))
          }
        />
      }
    >
      <TwoPane
        splitOnTablet
        share={0.4}
        first={
          <>
            <Panel gap="s">
              {children}
              {field("parts")}
              {knowsChanges && field("colourChanges")}
            </Panel>
            {quote?.withoutReclaim.costs.unpriced && (
              <Banner hatched icon="sell" title={t("quote.unpriced")} actions={[setPrices]} />
            )}
            {!onPhone && <Footnotes notes={notes} />}
          </>
        }
        second={
          <>
            {!quote && <EmptyState icon="request-quote" title={t("quote.fillIn")} />}
            {cards.map((card) => (
              <QuoteCard key={card.label} card={card} />
            ))}
            {onPhone && <Footnotes notes={notes} />}
          </>
        }
      />
    </Page>
  );
}
