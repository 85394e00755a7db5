import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AnalysisChart } from "@/components/analysis/analysis-chart";
import { NothingWeighed } from "@/components/analysis/chart-stand-ins";
import { trendView } from "@/components/analysis/overview-view";
import type { OpensRuns } from "@/components/analysis/runs-link";
import { useWording } from "@/components/wording";
import { Panel } from "@/design-system";
import type { EfficiencyReport } from "@/domain/analysis/efficiency-report";

export function Trend({ report, onOpenRuns }: OpensRuns & { report: EfficiencyReport }): ReactNode {
  const wording = useWording();
  const chart = trendView(report, wording);
  if (!chart) return <NothingWeighed />;
  return (
    <Panel grow gap="s" label={chart.title} style={styles.card}>
      <AnalysisChart chart={chart} height={180} onOpenRuns={onOpenRuns} />
    </Panel>
  );
}

// Beside a long breakdown it would grow taller than the window.
const styles = StyleSheet.create({ card: { maxHeight: 480 } });
