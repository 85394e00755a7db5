import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { valueTicks } from "@/components/timeline/axes-view";
import {
  type CursorReading,
  MEASURE_TONES,
  type Measure,
} from "@/components/timeline/readout-view";
import type { SessionStory } from "@/components/timeline/story";
import { AxisLabel, LABEL_HEIGHT, type PlotProps, TimePlot } from "@/components/timeline/time-plot";
import { TraceDrawing } from "@/components/timeline/trace-drawing";
import { type Band, bandsNear, xOf, yOf } from "@/components/timeline/trace-shapes";
import { useWording } from "@/components/wording";
import { RADIUS, SIZE, themedStyles, useSize } from "@/design-system";

type Props = PlotProps & {
  measure: Measure;
  bands: readonly Band[];
  story: SessionStory;
  readout: CursorReading;
};

const VALUE_AXIS_WIDTH = 34;
const LEAST_HEIGHT = 130;
const DOT = 12;

/** One measure of one gun, over a scale. */
export function TracePlot({ measure, bands, story, readout, ...plot }: Props): ReactNode {
  const styles = useTraceStyles();
  const wording = useWording();
  const [size, measureSize, measureAtOnce] = useSize();
  const { shown } = plot.position;
  // Scrubbing changes none of this, so the trace is not drawn again.
  const { grid, frame, traces, rules } = useMemo(() => {
    const near = bandsNear(bands, shown);
    const ticks = valueTicks(near, measure, wording);
    const frame = { ...size, shown, top: ticks.at(-1)?.value ?? 1 };
    return {
      grid: near.length > 0 && size.width > 0 ? ticks : [],
      frame,
      traces: [{ frame, bands: near, story }],
      rules: ticks.map(({ value }) => yOf(frame, value)),
    };
  }, [bands, story, shown, measure, size, wording]);
  const reading = readout.measures.find((one) => one.measure === measure);

  return (
    <TimePlot
      {...plot}
      name={wording.t(`timeline.measures.${measure}`)}
      reading={`${reading?.value} ${reading?.unit}`}
      cursor={readout.at}
      size={size}
      onLayout={measureSize}
      drawingRef={measureAtOnce}
      minHeight={LEAST_HEIGHT}
      left={
        <View aria-hidden style={styles.axis}>
          {grid.map(({ value, label }) => (
            <AxisLabel key={label} align="right" style={[styles.value, { top: yOf(frame, value) }]}>
              {label}
            </AxisLabel>
          ))}
        </View>
      }
    >
      <TraceDrawing size={size} traces={traces} rules={rules} tone={MEASURE_TONES[measure]} />
      {readout.sample && grid.length > 0 && (
        <View
          style={[
            styles.dot,
            { left: xOf(frame, readout.at), top: yOf(frame, readout.sample[measure]) },
          ]}
        />
      )}
    </TimePlot>
  );
}

const useTraceStyles = themedStyles((colours) => ({
  axis: { width: VALUE_AXIS_WIDTH },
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
}));
