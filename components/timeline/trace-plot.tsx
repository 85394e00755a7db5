import { type ReactNode, useMemo, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { timeTicks, valueTicks } from "@/components/timeline/axes-view";
import { pointingGesture } from "@/components/timeline/plot-gestures";
import {
  type CursorReading,
  MEASURE_TONES,
  type Measure,
} from "@/components/timeline/readout-view";
import type { SessionStory } from "@/components/timeline/story";
import { TraceDrawing } from "@/components/timeline/trace-drawing";
import { type Band, bandsNear, xOf, yOf } from "@/components/timeline/trace-shapes";
import type { TimelinePosition } from "@/components/timeline/use-timeline-position";
import { instantAt, lengthOf } from "@/components/timeline/viewport";
import { useWording } from "@/components/wording";
import { AppText, Guarded, RADIUS, SIZE, themedStyles, useSize } from "@/design-system";

type Props = {
  measure: Measure;
  bands: readonly Band[];
  story: SessionStory;
  position: TimelinePosition;
  readout: CursorReading;
};

const VALUE_AXIS_WIDTH = 34;
const TIME_LABEL_WIDTH = 84;
const LABEL_HEIGHT = 17;
const DOT = 12;
const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];

/** One finger moves the cursor; two zoom and move the trace. */
export function TracePlot({ measure, bands, story, position, readout }: Props): ReactNode {
  const styles = usePlotStyles();
  const wording = useWording();
  const { t, format } = wording;
  const [size, measureSize] = useSize();
  const { from, to } = position.shown;
  // Scrubbing changes none of this, so the trace is not drawn again.
  const { near, grid, frame, times } = useMemo(() => {
    const shown = { from, to };
    const near = bandsNear(bands, shown);
    const grid = valueTicks(near, measure, wording);
    const frame = { ...size, shown, top: grid.at(-1)?.value ?? 1 };
    return { near, grid, frame, times: timeTicks(shown, size.width, wording) };
  }, [bands, from, to, measure, size, wording]);

  const instantUnder = (x: number): number => instantAt(position.shown, x / size.width);
  const pinched = useRef({ spanMs: 0, at: 0 });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, scale }) => {
      pinched.current = { spanMs: lengthOf(position.shown) * scale, at: instantUnder(focalX) };
    })
    .onUpdate(({ focalX, scale, numberOfPointers }) => {
      // As one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      position.frame(pinched.current.spanMs / scale, pinched.current.at, focalX / size.width);
    });
  const pointing = pointingGesture((x) => position.point(instantUnder(x)));
  const cursorX = xOf(frame, readout.at);
  const reading = readout.measures.find((one) => one.measure === measure);

  return (
    <Guarded style={styles.plot}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pointing)} touchAction="pan-y">
        <View
          accessible
          testID="trace-plot"
          role="slider"
          aria-label={t("timeline.plot", {
            measure: t(`timeline.measures.${measure}`),
            from: format.instant("timeWithSeconds", from),
            to: format.instant("timeWithSeconds", to),
          })}
          aria-valuetext={`${readout.time} ${reading?.value} ${reading?.unit}`}
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={({ nativeEvent }) =>
            position.point(readout.at + (nativeEvent.actionName === "increment" ? 1000 : -1000))
          }
          onLayout={measureSize}
          style={styles.canvas}
        >
          {size.width > 0 && (
            <View style={styles.drawing}>
              <TraceDrawing
                frame={frame}
                bands={near}
                story={story}
                tone={MEASURE_TONES[measure]}
                grid={grid}
              />
              <View style={[styles.cursor, { left: cursorX }]} />
              {readout.sample && near.length > 0 && (
                <View
                  style={[styles.dot, { left: cursorX, top: yOf(frame, readout.sample[measure]) }]}
                />
              )}
            </View>
          )}
        </View>
      </GestureDetector>
      {size.width > 0 && (
        <View aria-hidden style={styles.drawing}>
          {near.length > 0 &&
            grid.map(({ value, label }) => (
              <AxisLabel
                key={label}
                align="right"
                style={[styles.value, { top: yOf(frame, value) }]}
              >
                {label}
              </AxisLabel>
            ))}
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
      )}
    </Guarded>
  );
}

function AxisLabel(props: Parameters<typeof AppText>[0]): ReactNode {
  return (
    <AppText variant="mono" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.1} {...props} />
  );
}

const usePlotStyles = themedStyles((colours) => ({
  plot: {
    flexGrow: 1,
    minHeight: 150,
    paddingLeft: VALUE_AXIS_WIDTH,
    paddingBottom: LABEL_HEIGHT + 2,
  },
  canvas: { flexGrow: 1 },
  drawing: { position: "absolute", inset: 0, pointerEvents: "none" },
  cursor: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: SIZE.edge,
    marginLeft: -SIZE.edge / 2,
    backgroundColor: colours.ink,
  },
  dot: {
    position: "absolute",
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.edge,
    borderColor: colours.card,
    backgroundColor: colours.ink,
  },
  value: {
    position: "absolute",
    left: -8,
    width: VALUE_AXIS_WIDTH + 2,
    marginTop: -LABEL_HEIGHT / 2,
  },
  time: {
    position: "absolute",
    bottom: 0,
    width: TIME_LABEL_WIDTH,
    marginLeft: VALUE_AXIS_WIDTH - TIME_LABEL_WIDTH / 2,
  },
}));
