import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { comparisonView } from "@/components/analysis/comparison-view";
import type { OpensRuns } from "@/components/analysis/runs-link";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { AppText, Column, Figure, Panel, Row, SPACE } from "@/design-system";
import { DotStrip } from "@/design-system/charts";
import type { Comparison } from "@/domain/analysis/comparison";

type Props = OpensRuns & { comparison: Comparison };

/** Each row's racks as dots on one scale, so that the eye can set the gap against the scatter. */
export function SettingsRows({ comparison, onOpenRuns }: Props): ReactNode {
  const wording = useWording();
  const { format } = wording;
  const { rows, range, notes } = comparisonView(comparison, wording);
  return (
    <Column gap="s" testID="settings-rows">
      {rows.map(({ key, label, differs, facts, figure, dots, band, link }) => (
        <Panel key={key} gap="xs" onPress={() => onOpenRuns(link)} style={styles.row}>
          <Row gap="s">
            <AppText grow variant="strong">
              {label}
            </AppText>
            <Figure size="small" {...figure} />
          </Row>
          {differs && <AppText variant="caption">{differs}</AppText>}
          <AppText variant="mono" tone="muted">
            {dotted(...facts.map(format.unbroken))}
          </AppText>
          {dots.length > 0 && (
            <DotStrip
              range={range}
              unit={format.unit("percent")}
              dots={dots}
              band={band}
              tone={band ? "efficiency" : "neutral"}
            />
          )}
        </Panel>
      ))}
      <Footnotes notes={notes} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.m },
});
