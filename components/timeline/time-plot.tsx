import { type ComponentProps, type ReactNode, type Ref, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { timeTicks } from "@/components/timeline/axes-view";
import { pointingGesture } from "@/components/timeline/plot-gestures";
import { markersPath, xOf } from "@/components/timeline/trace-shapes";
import type { TimelinePosition } from "@/components/timeline/use-timeline-position";
import { instantAt, lengthOf } from "@/components/timeline/viewport";
import { useWording } from "@/components/wording";
import { createSignal } from "@/core/signal";
import { AppText, Guarded, SIZE, type Size, themedStyles, useColours } from "@/design-system";

/** What both kinds of plot are given. `cuts` are the instants of a split that is being chosen. */
export type PlotProps = { position: TimelinePosition; cuts?: readonly number[] };

type Props = PlotProps & {
  /** What is drawn, and its value under the cursor, for a screen reader. */
  name: string;
  reading?: string;
  cursor: number;
  size: Size;
  onLayout(event: LayoutChangeEvent): void;
  drawingRef: Ref<View>;
  minHeight: number;
  /** As high as the drawing, on either side of it. */
  left: ReactNode;
  right?: ReactNode;
  children: ReactNode;
};

const TIME_LABEL_WIDTH = 84;
export const LABEL_HEIGHT = 17;
const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];

/** A drawing over a time axis. One finger moves the cursor; two zoom and move the drawing. */
export function TimePlot({
  position,
  cuts = [],
  cursor,
  size,
  drawingRef,
  ...plot
}: Props): ReactNode {
  const styles = usePlotStyles();
  const { edge } = useColours();
  const wording = useWording();
  const { t, format } = wording;
  const { shown } = position;
  const times = timeTicks(shown, size.width, wording);
  const frame = { ...size, shown, top: 1 };

  const instantUnder = (x: number): number => instantAt(shown, x / size.width);
  // Not a ref: the compiler takes a gesture's handlers to run while drawing.
  const [pinched] = useState(() => createSignal({ spanMs: 0, at: 0 }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, scale }) => {
      pinched.set({ spanMs: lengthOf(shown) * scale, at: instantUnder(focalX) });
    })
    .onUpdate(({ focalX, scale, numberOfPointers }) => {
      // As one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      const { spanMs, at } = pinched.get();
      position.frame(spanMs / scale, at, focalX / size.width);
    });
  const pointing = pointingGesture((x) => position.point(instantUnder(x)));

  return (
    <Guarded style={[styles.plot, { minHeight: plot.minHeight + LABEL_HEIGHT + 2 }]}>
      {plot.left}
      <View style={styles.middle}>
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pointing)} touchAction="pan-y">
          <View
            accessible
            testID="trace-plot"
            role="slider"
            aria-label={t("timeline.plot", {
              measure: plot.name,
              from: format.instant("timeWithSeconds", shown.fromMs),
              to: format.instant("timeWithSeconds", shown.toMs),
            })}
            aria-valuetext={`${format.instant("timeWithSeconds", cursor)} ${plot.reading ?? ""}`}
            accessibilityActions={ADJUSTMENTS}
            onAccessibilityAction={({ nativeEvent }) =>
              position.point(cursor + (nativeEvent.actionName === "increment" ? 1000 : -1000))
            }
            ref={drawingRef}
            onLayout={plot.onLayout}
            style={styles.middle}
          >
            {size.width > 0 && (
              <View style={styles.drawing}>
                {plot.children}
                {cuts.length > 0 && (
                  <Svg aria-hidden {...size} style={styles.drawing}>
                    <Path
                      testID="trace-cuts"
                      d={markersPath(cuts, "play", frame)}
                      fill={edge.air}
                      stroke={edge.air}
                      strokeWidth={SIZE.edge}
                    />
                  </Svg>
                )}
                <View style={[styles.cursor, { left: xOf(frame, cursor) }]} />
              </View>
            )}
          </View>
        </GestureDetector>
        <View aria-hidden style={styles.drawing}>
          {times
            .filter(({ value }) => xOf(frame, value) < size.width - TIME_LABEL_WIDTH / 4)
            .map(({ value, label }) => (
              <AxisLabel
                key={value}
                align="center"
                style={[styles.time, { left: xOf(frame, value) }]}
              >
                {label}
              </AxisLabel>
            ))}
        </View>
      </View>
      {plot.right}
    </Guarded>
  );
}

export function AxisLabel(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText variant="mono" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.1} {...props} />
  );
}

const usePlotStyles = themedStyles((colours) => ({
  plot: { flexGrow: 1, flexDirection: "row", paddingBottom: LABEL_HEIGHT + 2 },
  middle: { flexGrow: 1 },
  drawing: { position: "absolute", inset: 0, pointerEvents: "none" },
  cursor: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: SIZE.edge,
    marginLeft: -SIZE.edge / 2,
    backgroundColor: colours.ink,
  },
  time: {
    position: "absolute",
    top: "100%",
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
  },
}));
