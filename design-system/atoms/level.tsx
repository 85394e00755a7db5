import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { percentLength } from "@/design-system/atoms/ratio";
import { Stripes } from "@/design-system/atoms/stripes";
import { MaybeTouch, type PressProps } from "@/design-system/atoms/touch";
import { useColours } from "@/design-system/theme/appearance";
import { BackingContext, useSurface } from "@/design-system/theme/backing";
import { RADIUS, SIZE, type Tone } from "@/design-system/tokens";

export type LevelProps = PressProps & {
  /** From 0 to 1; null draws no fill. */
  ratio: number | null;
  tone: Tone;
  axis?: "horizontal" | "vertical";
  /** Stripes in place of the fill, for what has no data. */
  hatched?: boolean;
  outline?: Tone | "ink";
};

/** A card that a quantity fills. It has no padding, and no animation, so that many can redraw at once. */
export function Level({
  ratio,
  tone,
  axis = "horizontal",
  hatched,
  outline,
  style,
  children,
  ...press
}: LevelProps & { children?: ReactNode }): ReactNode {
  const colours = useColours();
  const surface = useSurface();
  const filled = !hatched && ratio !== null && ratio > 0;
  return (
    <MaybeTouch {...press} style={[styles.card, { backgroundColor: surface.colour }, style]}>
      {hatched && <Stripes />}
      {filled && (
        <View
          style={[
            styles[axis],
            { backgroundColor: colours.fill[tone], borderColor: colours.edge[tone] },
            { [axis === "vertical" ? "height" : "width"]: percentLength(ratio) },
          ]}
        />
      )}
      <BackingContext value={filled ? "fill" : surface.backing}>{children}</BackingContext>
      {outline && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { borderColor: outline === "ink" ? colours.ink : colours.edge[outline] },
          ]}
        />
      )}
    </MaybeTouch>
  );
}

const FROM_CORNER = { position: "absolute", left: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
  // The least width keeps the edge of a tiny share clear of the rounded corner.
  horizontal: { ...FROM_CORNER, top: 0, minWidth: 6, borderRightWidth: SIZE.edge },
  vertical: { ...FROM_CORNER, right: 0, borderTopWidth: SIZE.edge },
  outline: { borderWidth: SIZE.edge, borderRadius: RADIUS.card, pointerEvents: "none" },
});
