import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { stylesBy } from "@/design-system/theme/styles-by";
import { type Gap, SPACE } from "@/design-system/tokens";

type Props = ViewProps & {
  gap?: Gap;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space of its parent. */
  grow?: boolean;
};

const spaced = stylesBy((gap: Gap) => ({ gap: SPACE[gap] }));
const aligned = stylesBy((alignItems: Props["align"]) => ({ alignItems }));
const justified = stylesBy((justifyContent: Props["justify"]) => ({ justifyContent }));

function stack(
  { gap = "m", align, justify, grow, style, ...rest }: Props,
  flow?: ViewStyle,
): ReactNode {
  const layout = [spaced(gap), align && aligned(align), justify && justified(justify)];
  return <View {...rest} style={[layout, grow && styles.grow, flow, style]} />;
}

export function Column(props: Props): ReactNode {
  return stack(props);
}

export function Row({ wrap, align = "center", ...rest }: Props & { wrap?: boolean }): ReactNode {
  return stack({ align, ...rest }, wrap ? styles.wrapped : styles.across);
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  across: { flexDirection: "row" },
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
});
