import { type ComponentProps, memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LIVE_TEXTS, levelOf } from "@/components/board/tile-figures-view";
import { useWording } from "@/components/wording";
import { useSignalPart } from "@/core/react/use-signal";
import { AppText, Figure, type FigureSize, Level } from "@/design-system";
import type { Gun } from "@/domain/guns/gun";

/** A bare string, so that a reading changes the letters and restyles no text. */
function LiveText({ gun, part }: { gun: Gun; part: keyof typeof LIVE_TEXTS }): string {
  const wording = useWording();
  return useSignalPart(gun.state, (state) => LIVE_TEXTS[part](state, wording));
}

type FiguresProps = { gun: Gun; size: FigureSize };

export const LiveFigures = memo(function LiveFigures({ gun, size }: FiguresProps): ReactNode {
  const unit = useWording().format.unit("powderFlow");
  return (
    <View>
      <View style={styles.flowLine}>
        <Figure size={size} value={<LiveText gun={gun} part="flow" />} unit={unit} />
        <AppText variant="mono" tone="muted" numberOfLines={1}>
          <LiveText gun={gun} part="aside" />
        </AppText>
      </View>
      <AppText variant="readout">
        <LiveText gun={gun} part="readings" />
      </AppText>
      <AppText variant="mono" tone="muted">
        <LiveText gun={gun} part="set" />
      </AppText>
    </View>
  );
});

type LevelProps = Omit<ComponentProps<typeof Level>, "ratio" | "tone" | "axis"> & {
  gun: Gun;
  /** The flow that fills a tile, the same for the whole board. */
  fullScaleGs: number;
  /** The levels between which nothing is written, so that the edge may cross the tile. */
  blank: { from: number; to: number };
};

/** A reading moves the fill, and leaves what is written on it alone. */
export function FlowLevel({ gun, fullScaleGs, blank, ...level }: LevelProps): ReactNode {
  const ratio = useSignalPart(gun.state, ({ reading }) => levelOf(reading, fullScaleGs));
  const wholeEdge = ratio !== null && ratio > blank.from && ratio < blank.to;
  return <Level {...level} axis="vertical" tone="powder" ratio={ratio} wholeEdge={wholeEdge} />;
}

const styles = StyleSheet.create({
  flowLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
});
