import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { tracePath } from "@/design-system/atoms/trace-path";
import { useSize } from "@/design-system/atoms/use-size";
import { useColours } from "@/design-system/theme/appearance";
import type { Tone } from "@/design-system/tokens";

const STROKE = 2;

type Props = {
  label: string;
  /** Evenly spaced; null is a gap. */
  values: readonly (number | null)[];
  tone: Tone;
  height?: number;
  min?: number;
  /** The highest value by default. */
  max?: number;
};

export function Sparkline({ label, values, tone, height = 56, min = 0, max }: Props): ReactNode {
  const { edge } = useColours();
  const [{ width }, measure] = useSize();
  const top = max ?? values.reduce<number>((most, value) => Math.max(most, value ?? min), min);
  const box = { width: width - 2 * STROKE, height: height - 2 * STROKE, min, max: top };
  return (
    <View accessible role="img" aria-label={label} onLayout={measure} style={{ height }}>
      {width > 0 && (
        <Svg width="100%" height={height} viewBox={`${-STROKE} ${-STROKE} ${width} ${height}`}>
          <Path
            d={tracePath(values, box)}
            fill="none"
            stroke={edge[tone]}
            strokeWidth={STROKE}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
