import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Column } from "@/design-system/atoms/layout";
import { useColours } from "@/design-system/theme/appearance";
import { RADIUS, SIZE, SPACE, type Tone } from "@/design-system/tokens";

export type SharePart = { label: string; tone: Tone; amount: number; value: string };

type Props = {
  parts: readonly SharePart[];
  /** A taller bar with its legend on one line, for a wide card. */
  inline?: boolean;
};

/** One whole, split into parts. The legend carries the same facts in words. */
export function ShareBar({ parts, inline }: Props): ReactNode {
  const colours = useColours();
  const drawn = parts.filter((part) => part.amount > 0);
  const largest = Math.max(...drawn.map((part) => part.amount));
  return (
    <Column>
      <View
        aria-hidden
        style={[
          styles.bar,
          { height: inline ? 40 : 26 },
          drawn.length === 0 && { backgroundColor: colours.track },
        ]}
      >
        {drawn.map(({ label, tone, amount }) => (
          <View
            key={label}
            style={{ flex: amount / largest, backgroundColor: colours.fill[tone] }}
          />
        ))}
      </View>
      <Column gap="s" style={inline && styles.inline}>
        {parts.map(({ label, tone, value }) => (
          <View key={label} style={[styles.entry, inline && styles.spaced]}>
            <Swatch tone={tone} />
            <AppText style={!inline && styles.name}>{label}</AppText>
            <AppText variant="readout">{value}</AppText>
          </View>
        ))}
      </Column>
    </Column>
  );
}

export function Swatch({ tone }: { tone: Tone }): ReactNode {
  const { fill, edge } = useColours();
  return <View style={[styles.swatch, { backgroundColor: fill[tone], borderColor: edge[tone] }]} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: SIZE.edge, borderRadius: RADIUS.inner, overflow: "hidden" },
  inline: { flexDirection: "row", flexWrap: "wrap" },
  entry: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.s,
    justifyContent: "flex-end",
  },
  name: { flexGrow: 1 },
  spaced: { marginRight: SPACE.m },
  swatch: { width: 13, height: 13, borderWidth: 1, borderRadius: RADIUS.swatch },
});
