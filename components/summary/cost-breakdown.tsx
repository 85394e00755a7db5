import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { CostLine, CostView } from "@/components/runs/cost-view";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { AppText, Column, Figure, Icon, Level, Row, SPACE } from "@/design-system";

/** The run's cost as its headline. */
export function CostHero({ view, aside }: { view: CostView; aside?: string }): ReactNode {
  const { t } = useWording();
  return (
    <Row wrap gap="xs" align="flex-end" justify="space-between">
      {view.total ? (
        <Figure testID="run-cost" size="hero" {...view.total} />
      ) : (
        <Figure testID="run-cost" tone="muted" value={t("format.noPrice")} />
      )}
      <AppText variant="mono" tone="muted" align="right" style={styles.aside}>
        {aside ?? t("runs.summary.applicationCost")}
      </AppText>
    </Row>
  );
}

type Props = { view: CostView; onSetPrice?: () => void };

export function CostRows({ view, onSetPrice }: Props): ReactNode {
  return (
    <>
      {view.rows.map((row) => (
        <CostLevel key={row.label} row={row} onSetPrice={row.cost ? undefined : onSetPrice} />
      ))}
      <Footnotes notes={view.notes} />
    </>
  );
}

function CostLevel({ row, onSetPrice }: { row: CostLine; onSetPrice?: () => void }): ReactNode {
  const { t } = useWording();
  const { label, quantity } = row;
  return (
    <Level
      testID={`cost-${label.toLowerCase()}`}
      tone={row.tone}
      ratio={row.ratio}
      hatched={!row.cost}
      onPress={onSetPrice}
      accessibilityLabel={onSetPrice && t("runs.summary.setPrice", { item: label, quantity })}
      style={styles.level}
    >
      <Row>
        <Icon name={row.icon} size={24} />
        <Column grow gap="none">
          <Row wrap gap="s" justify="space-between" style={{ rowGap: 0 }}>
            <Row wrap gap="s" style={styles.item}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="strong">{quantity}</AppText>
            </Row>
            {row.cost && <Figure size="small" {...row.cost} />}
          </Row>
          <AppText variant="mono">{row.arithmetic ?? t("format.noPrice")}</AppText>
        </Column>
        {onSetPrice && <Icon name="chevron-right" />}
      </Row>
    </Level>
  );
}

const styles = StyleSheet.create({
  aside: { flexGrow: 1, flexBasis: 84, paddingBottom: SPACE.xs },
  item: { flexShrink: 1, rowGap: 0 },
  level: {
    justifyContent: "center",
    minHeight: 64,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
});
