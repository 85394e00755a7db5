import { memo, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Pattern, Rect } from "react-native-svg";
import { useColours } from "@/design-system/theme/appearance";

type PatternProps = { id: string; colour: string; pitch: number };

export function StripePattern({ id, colour, pitch }: PatternProps): ReactNode {
  return (
    <Defs>
      <Pattern
        id={id}
        width={pitch}
        height={pitch}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(45)"
      >
        <Rect width={pitch / 2} height={pitch} fill={colour} />
      </Pattern>
    </Defs>
  );
}

/** The hatch for what has no data. It covers its parent, which clips it. */
export const Stripes = memo(function Stripes(): ReactNode {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <Svg width="100%" height="100%">
        <StripePattern id={id} colour={useColours().stripe} pitch={14} />
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
