import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Rect } from "react-native-svg";
import { AppText } from "@/design-system/atoms/app-text";
import { Row } from "@/design-system/atoms/layout";
import { roundTicks } from "@/design-system/charts/chart-layout";
import { useColours } from "@/design-system/theme/appearance";
import { SIZE, type Tone } from "@/design-system/tokens";

const HEIGHT = 30;
const DOT_RADIUS = 3.5;
/** Equal values would hide each other on one line. */
const LANES = [0, -7, 7];

type Range = readonly [low: number, high: number];

type Props = {
  /** Strips with the same range line up. */
  range: Range;
  unit: string;
  dots: readonly number[];
  /** A band with a mark in it: an interval and its centre. */
  band: { span: Range; centre: number } | null;
  tone: Tone;
};

/** Single values along a line. It says nothing to assistive technology: its row must. */
export function DotStrip({ range, unit, dots, band, tone }: Props): ReactNode {
  const colours = useColours();
  const ticks = roundTicks(...range);
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const along = (value: number): number =>
    (100 * (Math.min(high, Math.max(low, value)) - low)) / (high - low);
  const upright = (value: number): Record<"x1" | "x2" | "y2", string | number> => ({
    x1: `${along(value)}%`,
    x2: `${along(value)}%`,
    y2: HEIGHT,
  });
  return (
    <View aria-hidden style={styles.strip}>
      <Svg width="100%" height={HEIGHT}>
        {ticks.map((tick) => (
          <Line key={tick} {...upright(tick)} stroke={colours.rule} />
        ))}
        {band && (
          <>
            <Rect
              x={`${along(band.span[0])}%`}
              width={`${along(band.span[1]) - along(band.span[0])}%`}
              y={2}
              height={HEIGHT - 4}
              rx={6}
              fill={colours.fill[tone]}
            />
            <Line {...upright(band.centre)} stroke={colours.edge[tone]} strokeWidth={SIZE.edge} />
          </>
        )}
        {[...dots]
          .sort((a, b) => a - b)
          .map((value, rank) => ({ rank, value }))
          .map(({ rank, value }) => (
            <Circle
              key={rank}
              cx={`${along(value)}%`}
              cy={HEIGHT / 2 + (LANES[rank % LANES.length] ?? 0)}
              r={DOT_RADIUS}
              fill={colours.edge[tone]}
              fillOpacity={0.8}
            />
          ))}
      </Svg>
      <Row gap="none" style={{ paddingHorizontal: `${50 / (ticks.length - 1)}%` }}>
        {ticks.slice(1, -1).map((tick) => (
          <AppText key={tick} variant="mono" tone="muted" align="center" style={styles.tick}>
            {tick + unit}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { pointerEvents: "none" }, tick: { flex: 1 } });
