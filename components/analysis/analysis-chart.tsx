import { memo, type ReactNode } from "react";
import type { ChartView } from "@/components/analysis/chart-view";
import { useWording } from "@/components/wording";
import { BarChart, LineChart } from "@/design-system/charts";

const CHARTS = { bar: BarChart, line: LineChart };

type Props = { chart: ChartView; height: number };

export const AnalysisChart = memo(function AnalysisChart({ chart, height }: Props): ReactNode {
  const { format } = useWording();
  const { kind, title, ...data } = chart;
  const Chart = CHARTS[kind];
  return <Chart {...data} height={height} formatTick={(tick) => format.number(tick, 6)} />;
});
