import type { ReactNode } from "react";
import { Text, type TextStyle } from "react-native";
import { INLINE_SPAN } from "@/design-system/atoms/app-text";
import { useInkStyle } from "@/design-system/theme/backing";
import type { InkTone } from "@/design-system/theme/ink";
import { stylesBy } from "@/design-system/theme/styles-by";
import { FACE, FIGURE, type FigureSize, MAX_SCALE } from "@/design-system/tokens";

/** More characters than this do not fit across a small phone at the hero's size. */
const HERO_LENGTH = 9;

const figureStyle = stylesBy((size: FigureSize): TextStyle => {
  const fontSize = FIGURE[size].value;
  return {
    fontFamily: FACE.heavy,
    fontSize,
    lineHeight: Math.round(fontSize * 1.12),
    letterSpacing: fontSize * -0.03,
    fontVariant: ["tabular-nums"],
    flexShrink: 1,
  };
});

const unitStyle = stylesBy((size: FigureSize) => ({
  ...INLINE_SPAN,
  fontSize: FIGURE[size].unit,
  letterSpacing: 0,
}));

export type FigureProps = {
  value: string;
  unit?: string;
  /** A small word before the value, such as "at least". */
  prefix?: string;
  size?: FigureSize;
  tone?: InkTone;
  testID?: string;
};

export function Figure({
  value,
  unit,
  prefix,
  size: wanted = "medium",
  tone = "ink",
  testID,
}: Omit<FigureProps, "value"> & { value: ReactNode }): ReactNode {
  const ink = useInkStyle(tone);
  const size =
    wanted === "hero" && (typeof value === "string" ? value.length : 0) > HERO_LENGTH
      ? "large"
      : wanted;
  const small = unitStyle(size);
  return (
    <Text
      testID={testID}
      maxFontSizeMultiplier={size === "hero" ? 1 : MAX_SCALE.figure}
      style={[figureStyle(size), ink]}
    >
      {prefix ? <Text style={small}>{`${prefix} `}</Text> : null}
      {value}
      {unit ? <Text style={small}>{`\u00a0${unit}`}</Text> : null}
    </Text>
  );
}
