import type { ReactNode } from "react";
import type { ChartView } from "@/components/analysis/chart-view";
import type { OpensRuns } from "@/components/analysis/runs-link";
import { useWording } from "@/components/wording";
import { BarChart, LineChart } from "@/design-system/charts";

const CHARTS = { bar: BarChart, line: LineChart };

type Props = OpensRuns & { chart: ChartView; height: number };

export function AnalysisChart({ chart, height, onOpenRuns }: Props): ReactNode {
  const { t, format } = useWording();
  const { kind, title, points, ...data } = chart;
  const Chart = CHARTS[kind];
  const labels = {
    show: t("analysis.chart.show", { title }),
    previous: t("analysis.chart.previous"),
    next: t("analysis.chart.next"),
    open: t("analysis.chart.open"),
  };
  function onOpen(index: number): void {
    const point = points[index];
    if (point) onOpenRuns({ ...point.runs, title: point.name });
  }
  return (
    <Chart
      {...data}
      height={height}
      formatTick={(tick) => format.number(tick, 6)}
      readout={{ points, labels, onOpen }}
    />
  );
}
