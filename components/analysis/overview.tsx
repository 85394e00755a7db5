import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { overviewView } from "@/components/analysis/overview-view";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { Column, Panel, Row, ShareBar, Stat, useWindowClass } from "@/design-system";
import type { RunPool } from "@/domain/analysis/pool";

export function Overview({ pool }: { pool: RunPool }): ReactNode {
  const phone = useWindowClass() === "phone";
  const { net, stats, shares, notes } = overviewView(pool, useWording());
  const draw = (stat: (typeof stats)[number]): ReactNode => (
    <Column key={stat.label} style={phone && styles.half}>
      <Stat {...stat} />
    </Column>
  );
  return (
    <Panel testID="efficiency-overview">
      {net.length > 0 && (
        <Row wrap gap={phone ? "m" : "xl"} align="flex-start">
          {net.map(draw)}
        </Row>
      )}
      <Row wrap align="flex-start" justify={phone ? "flex-start" : "space-between"}>
        {stats.map(draw)}
      </Row>
      {shares.length > 0 && <ShareBar parts={shares} inline={!phone} />}
      {notes.length > 0 && (
        <Column gap="xs">
          <Footnotes notes={notes} />
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ half: { minWidth: "42%", maxWidth: "100%" } });
