import { lazy, type ReactNode, Suspense, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Column, Row } from "@/design-system/atoms/layout";
import { useSize } from "@/design-system/atoms/use-size";
import type { ChartData, ChartKind } from "@/design-system/charts/chart-layout";
import { Swatch } from "@/design-system/molecules/share-bar";

// Victory is large, so it loads with the first chart and not at launch.
const Plot = lazy(async () => ({ default: (await import("@/design-system/charts/plot")).Plot }));

type Props = ChartData & {
  /** What the chart shows, in a sentence, for assistive technology. */
  summary: string;
  /** Written above the value axis. */
  unit?: string;
  /** The least height; the chart also takes its parent's free height. */
  height?: number;
};

function Chart({ summary, unit, height = 200, ...plot }: Props & { kind: ChartKind }): ReactNode {
  const [size, measure] = useSize();
  const legend = plot.series.length > 1 ? plot.series : [];
  // Deferred, so that the figures around it show first and a tap can interrupt the drawing.
  const drawing = useDeferredValue(
    size.width > 0 && plot.categories.length > 0 && <Plot {...plot} {...size} />,
  );
  return (
    <Column gap="xs" style={styles.grow}>
      {unit ? (
        <AppText variant="mono" tone="muted">
          {unit}
        </AppText>
      ) : null}
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={measure}
        style={[styles.grow, { minHeight: height }]}
      >
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
          <Suspense>{drawing}</Suspense>
        </View>
      </View>
      <Row wrap>
        {legend.map(({ name, tone }) => (
          <Row key={name} gap="xs">
            <Swatch tone={tone} />
            <AppText variant="caption">{name}</AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

export function BarChart(props: Props): ReactNode {
  return <Chart {...props} kind="bar" />;
}

export function LineChart(props: Props): ReactNode {
  return <Chart {...props} kind="line" />;
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, drawing: { pointerEvents: "none" } });
