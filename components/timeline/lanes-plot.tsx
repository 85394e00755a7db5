import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { shortNames } from "@/components/guns/short-names";
import { flowAt, flowBands, type Lane } from "@/components/timeline/flow-bands";
import { CURSOR_REACH_MS } from "@/components/timeline/readout-view";
import { AxisLabel, type PlotProps, TimePlot } from "@/components/timeline/time-plot";
import { TraceDrawing } from "@/components/timeline/trace-drawing";
import { bandsNear, topOf } from "@/components/timeline/trace-shapes";
import { useWording } from "@/components/wording";
import type { Span } from "@/core/span";
import { type Size, SPACE, useSize, useWindowClass } from "@/design-system";

type Props = PlotProps & { lanes: readonly Lane[]; onOpen(serial: string): void };

const LEAST_LANE_HEIGHT = 19;
const LEAST_HEIGHT = 130;
const NAME_LENGTHS = { phone: 8, tablet: 16, wide: 20 };

type DrawingProps = { lanes: readonly Lane[]; size: Size; shown: Span };

/** Scrubbing changes none of this, so the lanes are not drawn again. */
function LanesDrawing({ lanes, size, shown }: DrawingProps): ReactNode {
  const near = lanes.map(({ story, points }) => ({
    story,
    bands: bandsNear(flowBands(points), shown),
  }));
  const height = size.height / lanes.length;
  const frame = { ...size, height, shown, top: topOf(near.flatMap((one) => one.bands)) };
  const traces = near.map((lane, index) => ({ ...lane, frame: { ...frame, y: index * height } }));
  return <TraceDrawing size={size} traces={traces} tone="powder" />;
}

/** Each gun's powder flow in a lane, all to one scale, between its name and its flow at the cursor. */
export function LanesPlot({ lanes, onOpen, ...plot }: Props): ReactNode {
  const { t, format } = useWording();
  const [size, measureSize, measureAtOnce] = useSize();
  const nameLength = NAME_LENGTHS[useWindowClass()];
  const { shown, cursor } = plot.position;
  const height = size.height / lanes.length;
  const names = shortNames(
    lanes.map(({ story }) => story.session.gun.name),
    nameLength,
  );
  const flows = lanes.map(
    ({ points }) => format.figure("powderFlow", flowAt(points, cursor, CURSOR_REACH_MS)).value,
  );
  // A shortcut only: a lane is too low for a glove, so the gun is also chosen by its field.
  const tapOnName = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ y }, completed) => {
      const serial = lanes[Math.floor(y / height)]?.story.session.gun.id;
      if (completed && serial) onOpen(serial);
    });

  return (
    <TimePlot
      {...plot}
      name={t("timeline.allFlows")}
      reading={lanes.map(({ story }, at) => `${story.session.gun.name} ${flows[at]}`).join(", ")}
      cursor={cursor}
      size={size}
      onLayout={measureSize}
      drawingRef={measureAtOnce}
      minHeight={Math.max(LEAST_HEIGHT, lanes.length * LEAST_LANE_HEIGHT)}
      left={
        <GestureDetector gesture={tapOnName} touchAction="pan-y">
          <View aria-hidden testID="lane-names" style={styles.names}>
            {lanes.map(({ story }, at) => (
              <LaneLabel key={story.session.id} text={names[at]} />
            ))}
          </View>
        </GestureDetector>
      }
      right={
        <View aria-hidden testID="lane-flows" style={styles.flows}>
          {lanes.map(({ story }, at) => (
            <LaneLabel key={story.session.id} text={flows[at]} />
          ))}
        </View>
      }
    >
      <LanesDrawing {...{ lanes, size, shown }} />
    </TimePlot>
  );
}

const LaneLabel = memo(function LaneLabel({ text }: { text?: string }): ReactNode {
  return <AxisLabel tone="ink">{text}</AxisLabel>;
});

const styles = StyleSheet.create({
  names: { justifyContent: "space-around", minWidth: 34, maxWidth: "45%", paddingRight: SPACE.s },
  flows: { justifyContent: "space-around", alignItems: "flex-end", width: 38 },
});
