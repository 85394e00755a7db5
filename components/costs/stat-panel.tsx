import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StatView } from "@/components/costs/cost-report-view";
import { Panel, Row, Stat } from "@/design-system";

type Props = ComponentProps<typeof Panel> & { stats: readonly StatView[] };

export function StatPanel({ stats, children, ...panel }: Props): ReactNode {
  return (
    <Panel {...panel}>
      <Row wrap gap="m" align="flex-start">
        {stats.map((stat) => (
          <View key={stat.label} style={styles.cell}>
            <Stat {...stat} />
          </View>
        ))}
      </Row>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: "45%", maxWidth: "100%" } });
