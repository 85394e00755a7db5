import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { percentLength } from "@/design-system/atoms/ratio";
import { Stripes } from "@/design-system/atoms/stripes";
import { MaybeTouch, type PressProps } from "@/design-system/atoms/touch";
import { useColours } from "@/design-system/theme/appearance";
import { BackingContext, useSurface } from "@/design-system/theme/backing";
import { stylesBy } from "@/design-system/theme/styles-by";
import { RADIUS, SIZE, type Tone } from "@/design-system/tokens";

/** A level this low stays within the card's padding. */
const MARGIN_SHARE = 0.015;
/** The edge shows as a mark at each end, within the padding, so that it never strikes out a word. */
const MARK = 9;

const filled = stylesBy((backgroundColor: string) => ({ backgroundColor }));
const edged = stylesBy((borderColor: string) => ({ borderColor }));

export type LevelProps = PressProps & {
  /** From 0 to 1; null draws no fill. */
  ratio: number | null;
  tone: Tone;
  axis?: "horizontal" | "vertical";
  /** Stripes in place of the fill, for what has no data. */
  hatched?: boolean;
  outline?: Tone | "ink";
  /** Nothing is written at the level, so its edge may cross the whole card. */
  wholeEdge?: boolean;
};

/** A card that a quantity fills. It has no padding, and no animation, so that many can redraw at once. */
export function Level({
  ratio,
  tone,
  axis = "horizontal",
  hatched,
  outline,
  wholeEdge,
  style,
  children,
  ...press
}: LevelProps & { children?: ReactNode }): ReactNode {
  const colours = useColours();
  const surface = useSurface();
  // An empty level keeps the colours of a filled one, or its words would blink with a trigger.
  const measured = !hatched && ratio !== null;
  return (
    <MaybeTouch {...press} style={[styles.card, filled(surface.colour), style]}>
      {hatched && <Stripes />}
      {measured && ratio > 0 && (
        <View
          style={[
            styles[axis],
            filled(colours.fill[tone]),
            axis === "vertical"
              ? { height: percentLength(ratio) }
              : { width: percentLength(ratio) },
          ]}
        >
          <View
            style={[
              edges[axis],
              edged(colours.edge[tone]),
              (wholeEdge || ratio < MARGIN_SHARE) && filled(colours.edge[tone]),
            ]}
          />
        </View>
      )}
      <BackingContext value={measured ? "fill" : surface.backing}>{children}</BackingContext>
      {outline && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            edged(outline === "ink" ? colours.ink : colours.edge[outline]),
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
  horizontal: { ...FROM_CORNER, top: 0, minWidth: 6, alignItems: "flex-end" },
  vertical: { ...FROM_CORNER, right: 0 },
  outline: { borderWidth: SIZE.edge, borderRadius: RADIUS.card, pointerEvents: "none" },
});

const edges = StyleSheet.create({
  horizontal: { flex: 1, width: SIZE.edge, borderTopWidth: MARK, borderBottomWidth: MARK },
  vertical: { height: SIZE.edge, borderLeftWidth: MARK, borderRightWidth: MARK },
});
