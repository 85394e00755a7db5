import type { ReactNode } from "react";
import { G, Path, Text } from "react-native-svg";
import { type ChartFrame, LABEL_SIZE } from "@/design-system/charts/chart-frame";
import { useColours } from "@/design-system/theme/appearance";
import { FACE, SPACE } from "@/design-system/tokens";

/** From a line of text's middle down to its baseline. */
const TO_BASELINE = LABEL_SIZE * 0.35;

// Victory's axes measure each label and wrap it in five components, which took most of a chart's time.
export function Axes({ frame }: { frame: ChartFrame }): ReactNode {
  const colours = useColours();
  const { width, height, padding, ticks, labels, sideways } = frame;
  const floor = height - padding.bottom;
  const grid = ticks.map(({ at }) =>
    sideways ? `M${at} ${padding.top}V${floor}` : `M${padding.left} ${at}H${width - padding.right}`,
  );
  const [beside, below] = sideways ? [labels, ticks] : [ticks, labels];
  return (
    <G fontFamily={FACE.mono} fontSize={LABEL_SIZE} fill={colours.muted}>
      <Path d={grid.join("")} stroke={colours.rule} fill="none" />
      {beside.map(({ at, text }) => (
        <Text key={at} x={padding.left - SPACE.s} y={at + TO_BASELINE} textAnchor="end">
          {text}
        </Text>
      ))}
      {below.map(({ at, text }) => (
        <Text key={at} x={at} y={floor + SPACE.s + LABEL_SIZE} textAnchor="middle">
          {text}
        </Text>
      ))}
    </G>
  );
}
