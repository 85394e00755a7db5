import { type ReactNode, useMemo } from "react";
import { AnalysisChart } from "@/components/analysis/analysis-chart";
import { gunRows } from "@/components/analysis/breakdown-view";
import { NoPrices, NothingWeighed } from "@/components/analysis/chart-stand-ins";
import { type Comparison, compareView } from "@/components/analysis/compare-view";
import { type OpensRuns, PoolRows } from "@/components/analysis/pool-rows";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { CardGrid, Panel } from "@/design-system";
import type { GunReport } from "@/domain/analysis/gun-report";

const CHART_HEIGHT = 210;

type Props = OpensRuns & { report: GunReport; onSetPrices(): void };

function ComparisonCard({ chart, notes }: Comparison): ReactNode {
  return (
    <Panel grow gap="s" label={chart.title}>
      <AnalysisChart chart={chart} height={CHART_HEIGHT} />
      <Footnotes notes={notes} />
    </Panel>
  );
}

export function GunComparison({ report, onOpenRuns, onSetPrices }: Props): ReactNode {
  const wording = useWording();
  const view = useMemo(() => compareView(report, wording), [report, wording]);
  return (
    <>
      <CardGrid large>
        {view.efficiency ? <ComparisonCard {...view.efficiency} /> : <NothingWeighed />}
        {view.costs.map((cost) => (
          <ComparisonCard key={cost.chart.title} {...cost} />
        ))}
        {view.costs.length === 0 && (
          <NoPrices label={wording.t("analysis.guns.costPerHour")} onSetPrices={onSetPrices} />
        )}
      </CardGrid>
      <PoolRows rows={gunRows(report, wording)} onOpenRuns={onOpenRuns} />
    </>
  );
}
