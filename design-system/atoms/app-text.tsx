import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useInk } from "@/design-system/theme/backing";
import type { InkTone } from "@/design-system/theme/ink";
import { type TextVariant, TYPE } from "@/design-system/tokens";

const VARIANTS = StyleSheet.create(TYPE);

type Props = TextProps & {
  /** "label" sets capitals, so keep units such as µA out of it. */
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
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, shrink: { flexShrink: 1 } });
