import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { memo, type ReactNode } from "react";
import { Text } from "react-native";
import { useInkStyle } from "@/design-system/theme/backing";
import type { InkTone } from "@/design-system/theme/ink";
import { stylesBy } from "@/design-system/theme/styles-by";
import { SIZE } from "@/design-system/tokens";

export type IconId = keyof typeof MaterialIcons.glyphMap;

type Props = { name: IconId; size?: number; tone?: InkTone };

const sized = stylesBy((fontSize: number) => ({
  fontSize,
  fontFamily: MaterialIcons.getFontFamily(),
  userSelect: "none" as const,
}));

/**
 * Hidden from assistive technology: the word beside it says what it means.
 * One text, since the library's component is three, and looks for the font that the root has loaded.
 */
export const Icon = memo(function Icon({ name, size = SIZE.icon, tone = "ink" }: Props): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} style={[sized(size), useInkStyle(tone)]}>
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
});
