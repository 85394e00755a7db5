import type { ReactNode } from "react";
import { AnalysisChart } from "@/components/analysis/analysis-chart";
import { gunRows } from "@/components/analysis/breakdown-view";
import { NoPrices, NothingWeighed } from "@/components/analysis/chart-stand-ins";
import { compareView, type GunChart } from "@/components/analysis/compare-view";
import { PoolRows } from "@/components/analysis/pool-rows";
import type { OpensRuns } from "@/components/analysis/runs-link";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { CardGrid, Panel } from "@/design-system";
import type { GunReport } from "@/domain/analysis/gun-report";

const CHART_HEIGHT = 210;

type Props = OpensRuns & { report: GunReport; onSetPrices(): void };

function ComparisonCard({ chart, notes, onOpenRuns }: OpensRuns & GunChart): ReactNode {
  return (
    <Panel grow gap="s" label={chart.title}>
      <AnalysisChart chart={chart} height={CHART_HEIGHT} onOpenRuns={onOpenRuns} />
      <Footnotes notes={notes} />
    </Panel>
  );
}

export function GunComparison({ report, onOpenRuns, onSetPrices }: Props): ReactNode {
  const wording = useWording();
  const view = compareView(report, wording);
  const card = (one: GunChart): ReactNode => (
    <ComparisonCard key={one.chart.title} {...one} onOpenRuns={onOpenRuns} />
  );
  return (
    <>
      <CardGrid large>
        {view.efficiency ? card(view.efficiency) : <NothingWeighed />}
        {view.costs.map(card)}
        {view.costs.length === 0 && (
          <NoPrices label={wording.t("analysis.guns.costPerHour")} onSetPrices={onSetPrices} />
        )}
        {view.flow.map(card)}
      </CardGrid>
      <PoolRows items={gunRows(report, wording)} viewOf={(row) => row} onOpenRuns={onOpenRuns} />
    </>
  );
}
