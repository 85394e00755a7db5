import { lazy, type ReactNode, Suspense, useDeferredValue, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Column, Row } from "@/design-system/atoms/layout";
import { Touch } from "@/design-system/atoms/touch";
import { useSize } from "@/design-system/atoms/use-size";
import { type ChartFrame, frameOf } from "@/design-system/charts/chart-frame";
import type { ChartData, ChartKind } from "@/design-system/charts/chart-layout";
import { type ChartReadout, indexesOf, Readout } from "@/design-system/charts/readout";
import { Swatch } from "@/design-system/molecules/share-bar";
import { useColours } from "@/design-system/theme/appearance";
import { RADIUS, SPACE } from "@/design-system/tokens";

// Victory is large, so the launch does not wait for it.
export const loadPlot = () => import("@/design-system/charts/plot");
const Plot = lazy(async () => ({ default: (await loadPlot()).Plot }));

const WIDEST_BAND = 80;

type Props = ChartData & {
  /** What the chart shows, in a sentence, for assistive technology. */
  summary: string;
  /** Written above the value axis. */
  unit: string;
  /** The least height; the chart also takes its parent's free height. */
  height?: number;
  readout: ChartReadout;
};

/** A phone's touch has a location, and a browser's click an offset. */
function placeOf(tap: GestureResponderEvent | undefined, axis: "X" | "Y"): number {
  const click = tap?.nativeEvent as { offsetX?: number; offsetY?: number } | undefined;
  return tap?.nativeEvent[`location${axis}`] ?? click?.[`offset${axis}`] ?? 0;
}

/** The ground behind the chosen category. */
function bandOf({ padding, slot, middles, sideways }: ChartFrame, index: number): ViewStyle {
  const across = Math.min(slot, WIDEST_BAND);
  const from = (middles[index] ?? 0) - across / 2;
  return sideways
    ? { left: 0, right: 0, top: from, height: across }
    : { top: padding.top, bottom: padding.bottom, left: from, width: across };
}

function Chart(props: Props & { kind: ChartKind }): ReactNode {
  const { summary, unit, height = 200, readout, ...plot } = props;
  const [size, measure, measureAtOnce] = useSize();
  const { track } = useColours();
  // By name, so that a choice does not pass to another period's bar in the same place.
  const [chosenName, setChosenName] = useState<string>();
  const chosen = readout.points.findIndex((point) => point !== null && point.name === chosenName);
  const choose = (index: number): void => setChosenName(readout.points[index]?.name);
  const frame = frameOf(plot.kind, plot, size);
  const legend = plot.series.length > 1 ? plot.series : [];
  // Deferred, so that the figures around it show first and a tap can interrupt the drawing.
  const drawing = useDeferredValue(
    size.width > 0 && plot.categories.length > 0 && <Plot {...plot} {...size} />,
  );

  function chooseNearest(tap: GestureResponderEvent): void {
    const place = placeOf(tap, frame.sideways ? "Y" : "X");
    const away = (index: number): number => Math.abs((frame.middles[index] ?? 0) - place);
    choose(indexesOf(readout).sort((a, b) => away(a) - away(b))[0] ?? -1);
  }

  const band = bandOf(frame, chosen);
  const minHeight = Math.max(height, frame.leastHeight);
  return (
    <Column gap="xs" style={styles.grow}>
      {/* The value takes the unit's line, so that it is in view and moves nothing. */}
      <AppText
        testID={chosen >= 0 ? "chart-value" : undefined}
        aria-live="polite"
        variant={chosen >= 0 ? "readout" : "mono"}
        tone={chosen >= 0 ? undefined : "muted"}
        style={styles.unit}
      >
        {readout.points[chosen]?.value ?? unit}
      </AppText>
      <View ref={measureAtOnce} onLayout={measure} style={[styles.grow, { minHeight }]}>
        {chosen >= 0 && <View style={[styles.band, band, { backgroundColor: track }]} />}
        <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
            <Suspense>{drawing}</Suspense>
          </View>
        </View>
        {chosen >= 0 && frame.sideways && (
          // Many rows scroll the line above out of view.
          <View aria-hidden style={[styles.band, styles.rowValue, band]}>
            <AppText variant="mono" style={[styles.tag, { backgroundColor: track }]}>
              {readout.points[chosen]?.value}
            </AppText>
          </View>
        )}
        <Touch
          repeats
          aria-label={readout.labels.show}
          onPress={chooseNearest}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {chosen >= 0 && <Readout {...readout} index={chosen} onChoose={choose} />}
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

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  unit: { minHeight: 22 },
  drawing: { pointerEvents: "none" },
  rowValue: { alignItems: "flex-end", justifyContent: "center" },
  tag: { paddingHorizontal: SPACE.xs },
  band: { position: "absolute", borderRadius: RADIUS.swatch },
});
