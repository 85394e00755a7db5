import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Figure, type FigureProps } from "@/design-system/atoms/figure";
import { Column } from "@/design-system/atoms/layout";
import { Panel } from "@/design-system/molecules/panel";
import { useFontScale } from "@/design-system/theme/use-font-scale";
import { MAX_SCALE, SPACE } from "@/design-system/tokens";

const TILE_WIDTH = 96;
const CHARACTER_WIDTH = 12;

type Props = FigureProps & { label: string; detail?: string };

/** A labelled figure with no surface of its own, for a row of totals in a card. */
export const Stat = memo(function Stat({ label, detail, ...figure }: Props): ReactNode {
  return (
    <Column
      accessible
      role="group"
      aria-label={spoken({ label, detail, ...figure })}
      gap="none"
      style={styles.stat}
    >
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <Figure {...figure} />
      {detail ? (
        <AppText variant="mono" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </Column>
  );
});

/** A small card with one figure. Tiles share the width of their row. */
export function FigureTile({
  label,
  detail,
  hatched,
  ...figure
}: Props & { hatched?: boolean }): ReactNode {
  const text = `${figure.prefix ?? ""}${figure.value}${figure.unit ?? ""}`;
  const written = text.length * CHARACTER_WIDTH + 2 * SPACE.s;
  const flexBasis = Math.max(TILE_WIDTH, written) * useFontScale(MAX_SCALE.text);
  return (
    <Panel
      gap="xs"
      hatched={hatched}
      accessibilityLabel={spoken({ label, detail, ...figure })}
      style={[styles.tile, { flexBasis }]}
    >
      <AppText variant="monoLabel" tone="muted" align="center">
        {label}
      </AppText>
      <Figure size="small" {...figure} />
      {detail ? (
        <AppText variant="mono" tone="muted" align="center">
          {detail}
        </AppText>
      ) : null}
    </Panel>
  );
}

function spoken({ label, prefix, value, unit, detail }: Props): string {
  return [label, prefix, value, unit, detail].filter(Boolean).join(" ");
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: "stretch",
    alignItems: "center",
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.m,
  },
});
