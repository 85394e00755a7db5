import type { ReactNode } from "react";
import type { QuoteCardView } from "@/components/quote/quote-view";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { AppText, Column, Panel, Row, Stat } from "@/design-system";

export function QuoteCard({ card }: { card: QuoteCardView }): ReactNode {
  const { t } = useWording();
  return (
    <Panel label={card.label} testID="quote-card">
      <Row wrap align="flex-start" justify="space-between">
        <Stat label={t("quote.powderToBuy")} {...card.powder} />
        <Stat label={t("quote.cost")} {...card.cost} />
      </Row>
      <Column gap="s">
        {card.items.map(({ label, arithmetic, cost }) => (
          <Column key={label} gap="none">
            <Row wrap gap="s" justify="space-between">
              <AppText variant="caption">{label}</AppText>
              <AppText variant="readout">{cost}</AppText>
            </Row>
            <AppText variant="mono" tone="muted">
              {arithmetic}
            </AppText>
          </Column>
        ))}
      </Column>
      <Footnotes notes={card.note ? [card.note] : []} />
    </Panel>
  );
}
