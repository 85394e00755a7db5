import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Lane } from "@/components/timeline/flow-bands";
import { OverviewStrip } from "@/components/timeline/overview-strip";
import { CursorStepper, ZoomButtons } from "@/components/timeline/timeline-controls";
import type { TimelinePosition } from "@/components/timeline/use-timeline-position";
import { lengthOf } from "@/components/timeline/viewport";
import { useWording } from "@/components/wording";
import { AppText, Panel, SPACE } from "@/design-system";

type Props = {
  position: TimelinePosition;
  /** Over the whole run, for the strip. */
  lanes: readonly Lane[];
  cursor: number;
  unit: string;
  caption: string;
  children: ReactNode;
};

/** A plot, with all that moves it and its cursor. */
export function PlotCard({ position, lanes, cursor, unit, caption, children }: Props): ReactNode {
  const { t, format } = useWording();
  return (
    <>
      <Panel grow gap="xs" style={styles.card}>
        <AppText variant="mono" tone="muted">
          {t("timeline.showing", { unit, span: format.duration(lengthOf(position.shown)) })}
        </AppText>
        {children}
        <OverviewStrip position={position} lanes={lanes} />
      </Panel>
      <View style={styles.controls}>
        <View style={styles.control}>
          <ZoomButtons position={position} />
        </View>
        <View style={styles.control}>
          <CursorStepper position={position} at={cursor} />
        </View>
      </View>
      <AppText
        variant="caption"
        tone="muted"
        align="center"
        numberOfLines={2}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.m },
  controls: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.s, columnGap: SPACE.xxl },
  control: { flexGrow: 1, flexBasis: 312 },
  // Two lines' room, so that the plot keeps its height while the cursor moves.
  caption: { minHeight: 38 },
});
