import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { AnalysisChart } from "@/components/analysis/analysis-chart";
import { overviewView, trendView } from "@/components/analysis/overview-view";
import { Footnotes } from "@/components/efficiency/footnotes";
import { useWording } from "@/components/wording";
import { AppText, Column, Panel, Row, ShareBar, Stat, useWindowClass } from "@/design-system";
import type { EfficiencyReport } from "@/domain/analysis/efficiency-report";
import type { RunPool } from "@/domain/analysis/pool";

export function Overview({ pool }: { pool: RunPool }): ReactNode {
  const phone = useWindowClass() === "phone";
  const { stats, shares, notes } = overviewView(pool, useWording());
  return (
    <Panel testID="efficiency-overview">
      <Row wrap align="flex-start" justify={phone ? "flex-start" : "space-between"}>
        {stats.map(({ label, prefix, ...figure }) => (
          <Column key={label} style={phone && styles.half}>
            <Stat label={label} detail={prefix} {...figure} />
          </Column>
        ))}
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

/** Stands where a chart of efficiency would be. */
export function NothingWeighed(): ReactNode {
  const { t } = useWording();
  return (
    <Panel grow hatched label={t("efficiency.firstPass")}>
      <AppText variant="heading">{t("analysis.efficiency.noTrend")}</AppText>
      <AppText>{t("analysis.efficiency.noTrendBody")}</AppText>
    </Panel>
  );
}

export function Trend({ report }: { report: EfficiencyReport }): ReactNode {
  const wording = useWording();
  const chart = useMemo(() => trendView(report, wording), [report, wording]);
  if (!chart) return <NothingWeighed />;
  return (
    <Panel grow gap="s" label={chart.title}>
      <AnalysisChart chart={chart} height={180} />
    </Panel>
  );
}

const styles = StyleSheet.create({ half: { minWidth: "42%", maxWidth: "100%" } });
