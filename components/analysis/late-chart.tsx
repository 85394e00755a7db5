import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import type { ChartView } from "@/components/analysis/chart-view";
import { useAfterFrame } from "@/components/analysis/use-after-frame";
import { useWording } from "@/components/wording";
import { BarChart, LineChart } from "@/design-system/charts";

const CHARTS = { bar: BarChart, line: LineChart };
/** What a chart takes above and below its drawing, which is kept free until it comes. */
const TRIM = 25;

type Props = { chart: ChartView; height: number };

/** A chart takes long to draw, so the figures around it are shown first. */
export function LateChart({ chart, height }: Props): ReactNode {
  const { format } = useWording();
  const late = useAfterFrame(chart);
  const drawing = useMemo(() => {
    if (!late) return null;
    const { kind, title, ...data } = late;
    const Chart = CHARTS[kind];
    return <Chart {...data} height={height} formatTick={(tick) => format.number(tick, 6)} />;
  }, [late, height, format]);
  return <View style={[styles.room, { minHeight: height + TRIM }]}>{drawing}</View>;
}

const styles = StyleSheet.create({ room: { flexGrow: 1 } });
