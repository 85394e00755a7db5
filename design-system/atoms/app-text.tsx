import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useInk } from "@/design-system/theme/backing";
import type { InkTone } from "@/design-system/theme/ink";
import { type TextVariant, TYPE } from "@/design-system/tokens";

const VARIANTS = StyleSheet.create(TYPE);

type Props = TextProps & {
  variant?: TextVariant;
  tone?: InkTone;
  align?: "left" | "center" | "right";
  /** Takes the free width of its row. */
  grow?: boolean;
};

export function AppText({
  variant = "body",
  tone = "ink",
  align,
  grow,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const color = useInk(tone);
  return (
    <Text
      maxFontSizeMultiplier={variant === "title" ? 1.4 : 2}
      {...rest}
      style={[
        VARIANTS[variant],
        grow ? styles.grow : styles.shrink,
        { color, textAlign: align },
        style,
      ]}
    >
      {"textTransform" in TYPE[variant] && typeof children === "string"
        ? keepUnits(children)
        : children}
    </Text>
  );
}

const CASED_UNIT = /\b(?:k|m)[AVW]h?\b|µ\w+/;

/** Capitals would turn milliamps and microamps alike into "MA". */
function keepUnits(text: string): ReactNode {
  const unit = CASED_UNIT.exec(text);
  if (!unit) return text;
  return (
    <>
      {text.slice(0, unit.index)}
      <Text style={styles.asTyped}>{unit[0]}</Text>
      {keepUnits(text.slice(unit.index + unit[0].length))}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  asTyped: { textTransform: "none" },
});
