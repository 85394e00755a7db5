import type { ReactNode } from "react";
import { Footnotes } from "@/components/efficiency/footnotes";
import type { QuoteCardView } from "@/components/efficiency/quote-view";
import { useWording } from "@/components/wording";
import { AppText, Column, Panel, Row, Stat } from "@/design-system";

export function QuoteCard({ card }: { card: QuoteCardView }): ReactNode {
  const { t } = useWording();
  return (
    <Panel label={card.label} testID="quote-card">
      <Row wrap align="flex-start" justify="space-between">
        <Stat label={t("efficiency.quote.powderToBuy")} {...card.powder} />
        <Stat label={t("efficiency.quote.cost")} {...card.cost} />
      </Row>
      <Column gap="s">
        {card.items.map(({ label, arithmetic, cost }) => (
          <Row key={label} gap="s">
            <AppText variant="caption">{label}</AppText>
            <AppText grow variant="mono" tone="muted">
              {arithmetic}
            </AppText>
            <AppText variant="readout">{cost}</AppText>
          </Row>
        ))}
      </Column>
      <Footnotes notes={card.note ? [card.note] : []} />
    </Panel>
  );
}
