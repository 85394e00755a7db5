import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { CostRowView } from "@/components/costs/cost-report-view";
import { AppText, Figure, Level, Row, SIZE, SPACE } from "@/design-system";

export function CostRow({ row, onPress }: { row: CostRowView; onPress?: () => void }): ReactNode {
  return (
    <Level tone="powder" ratio={row.ratio} onPress={onPress} style={styles.row}>
      <Row wrap gap="s" justify="space-between">
        <AppText variant="label" style={styles.name}>
          {row.label}
        </AppText>
        <Figure size="small" {...row.cost} />
      </Row>
      <AppText variant="mono">{row.facts}</AppText>
    </Level>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.booth, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  name: { flexShrink: 1 },
});
