import type { ReactNode } from "react";
import { G, Path, Text } from "react-native-svg";
import { type ChartFrame, LABEL_SIZE, SLANT_DEGREES } from "@/design-system/charts/chart-frame";
import { useColours } from "@/design-system/theme/appearance";
import { FACE, SPACE } from "@/design-system/tokens";

/** From a line of text's middle down to its baseline. */
const TO_BASELINE = LABEL_SIZE * 0.35;

// Victory's axes measure each label and wrap it in five components, which took most of a chart's time.
export function Axes({ frame }: { frame: ChartFrame }): ReactNode {
  const colours = useColours();
  const { width, height, padding, ticks, labels, slanted } = frame;
  const baseline = height - padding.bottom + SPACE.s + (slanted ? 0 : LABEL_SIZE);
  const grid = ticks.map(({ at }) => `M${padding.left} ${at}H${width - padding.right}`);
  return (
    <G fontFamily={FACE.mono} fontSize={LABEL_SIZE} fill={colours.muted}>
      <Path d={grid.join("")} stroke={colours.rule} fill="none" />
      {ticks.map(({ at, text }) => (
        <Text key={at} x={padding.left - SPACE.s} y={at + TO_BASELINE} textAnchor="end">
          {text}
        </Text>
      ))}
      {labels.map(({ at, text }) => (
        <Text
          key={at}
          transform={`translate(${slanted ? at + TO_BASELINE : at} ${baseline}) rotate(${slanted ? -SLANT_DEGREES : 0})`}
          textAnchor={slanted ? "end" : "middle"}
        >
          {text}
        </Text>
      ))}
    </G>
  );
}
