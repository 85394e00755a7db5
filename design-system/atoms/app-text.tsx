import { memo, type ReactNode, useContext } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";
import { useInkStyle } from "@/design-system/theme/backing";
import type { InkTone } from "@/design-system/theme/ink";
import { ScaleLimitContext } from "@/design-system/theme/pinned";
import { FACE, MAX_SCALE, type TextVariant, TYPE } from "@/design-system/tokens";

const VARIANTS = StyleSheet.create(TYPE);

/** In a browser, a span of another size that inherits the line height makes the line taller. */
export const INLINE_SPAN = Platform.select({ web: { lineHeight: 0 } });

type Props = TextProps & {
  variant?: TextVariant;
  tone?: InkTone;
  align?: "left" | "center" | "right";
  /** Takes the free width of its row. */
  grow?: boolean;
};

/** Most words stay the same when their screen redraws. */
export const AppText = memo(function AppText({
  variant = "body",
  tone = "ink",
  align,
  grow,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const ink = useInkStyle(tone);
  const limit = useContext(ScaleLimitContext);
  const units = "textTransform" in TYPE[variant] ? POWER_OR_CASED_UNIT : POWER;
  return (
    <Text
      maxFontSizeMultiplier={variant === "title" ? MAX_SCALE.title : limit}
      {...rest}
      style={[
        VARIANTS[variant],
        grow ? styles.grow : styles.shrink,
        ink,
        align && styles[align],
        style,
      ]}
    >
      {typeof children === "string" ? keepUnits(children, units) : children}
    </Text>
  );
});

/** Space Mono's own powers are specks, and m² must not pass for m³. */
const POWER = /[²³]/;
/** Capitals would turn milliamps and microamps alike into "MA". */
const POWER_OR_CASED_UNIT = /[²³]|\b[km][AVW]h?\b|µ[a-zA-Z]+/;

function keepUnits(text: string, pattern: RegExp): ReactNode {
  const unit = pattern.exec(text);
  if (!unit) return text;
  return (
    <>
      {text.slice(0, unit.index)}
      <Text style={POWER.test(unit[0]) ? styles.power : styles.asTyped}>{unit[0]}</Text>
      {keepUnits(text.slice(unit.index + unit[0].length), pattern)}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  power: { ...INLINE_SPAN, fontFamily: FACE.bold, fontSize: 15 },
  asTyped: { textTransform: "none" },
});
