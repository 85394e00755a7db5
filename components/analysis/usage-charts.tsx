import type { ReactNode } from "react";
import { AnalysisChart } from "@/components/analysis/analysis-chart";
import { NoPrices } from "@/components/analysis/chart-stand-ins";
import type { OpensRuns } from "@/components/analysis/runs-link";
import { usageView } from "@/components/analysis/usage-view";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { CardGrid, Panel, Stat } from "@/design-system";
import type { PeriodUsage } from "@/domain/analysis/usage";

type Props = OpensRuns & { usage: PeriodUsage; onSetPrices(): void };

export function UsageCharts({ usage, onSetPrices, onOpenRuns }: Props): ReactNode {
  const wording = useWording();
  const view = usageView(usage, wording);
  return (
    <>
      <CardGrid large>
        {view.cards.map(({ label, total, detail, chart }) => (
          <Panel key={label} grow gap="s">
            <Stat label={label} detail={detail} {...total} />
            <AnalysisChart chart={chart} height={140} onOpenRuns={onOpenRuns} />
          </Panel>
        ))}
        {view.noPrice && (
          <NoPrices label={wording.t("analysis.usage.cost")} onSetPrices={onSetPrices} />
        )}
      </CardGrid>
      <Footnotes notes={view.notes} />
    </>
  );
}
