import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { memo, type ReactNode } from "react";
import { useInk } from "@/design-system/theme/backing";
import type { InkTone } from "@/design-system/theme/ink";
import { SIZE } from "@/design-system/tokens";

export type IconId = keyof typeof MaterialIcons.glyphMap;

type Props = { name: IconId; size?: number; tone?: InkTone };

/** Hidden from assistive technology: the word beside it says what it means. */
export const Icon = memo(function Icon({ name, size = SIZE.icon, tone = "ink" }: Props): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={useInk(tone)} />;
});
