import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { type Gap, SPACE } from "@/design-system/tokens";

type Props = ViewProps & {
  gap?: Gap;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space of its parent. */
  grow?: boolean;
};

export function Column({ gap = "m", align, justify, grow, style, ...rest }: Props): ReactNode {
  const layout = { gap: SPACE[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && GROW, style]} />;
}

export function Row({
  wrap,
  align = "center",
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  return <Column {...rest} align={align} style={[ACROSS, wrap && WRAP, style]} />;
}

const GROW: ViewStyle = { flex: 1 };
const ACROSS: ViewStyle = { flexDirection: "row" };
const WRAP: ViewStyle = { flexWrap: "wrap" };
