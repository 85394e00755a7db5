import { memo, type ReactNode, useId } from "react";
import Svg, { Path } from "react-native-svg";
import type { Tick } from "@/components/timeline/axes-view";
import type { SessionStory } from "@/components/timeline/story";
import {
  type Band,
  columnsPath,
  envelopePath,
  markersPath,
  type PlotFrame,
  sampleDotsPath,
  yOf,
} from "@/components/timeline/trace-shapes";
import { StripePattern, type Tone, useColours } from "@/design-system";

type Props = {
  frame: PlotFrame;
  bands: readonly Band[];
  story: SessionStory;
  tone: Tone;
  grid?: readonly Tick[];
};

const DENSE_FROM_BANDS_A_PIXEL = 0.5;

/** A handful of paths, however long the session is. */
export const TraceDrawing = memo(function TraceDrawing({
  frame,
  bands,
  story,
  tone,
  grid = [],
}: Props): ReactNode {
  const { fill, edge, rule, muted } = useColours();
  const hatch = useId();
  const { width, height } = frame;
  const gaps = columnsPath(story.gaps, frame);
  const flagged = story.flagged.map(({ fromMs, toMs }) => ({ from: fromMs, to: toMs }));
  const changes = story.settings.slice(1).map((setting) => setting.at);
  const dense = bands.length > width * DENSE_FROM_BANDS_A_PIXEL;
  const round = { strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={grid.map(({ value }) => `M0 ${yOf(frame, value)}H${width}`).join("")}
        stroke={rule}
      />
      <Path
        testID="trace-line"
        d={envelopePath(bands, frame)}
        fill={fill[tone]}
        stroke={edge[tone]}
        strokeWidth={dense ? 1.25 : 2}
        {...round}
      />
      <Path
        testID="trace-dots"
        d={sampleDotsPath(bands, frame)}
        stroke={edge[tone]}
        strokeWidth={7}
        {...round}
      />
      <Path
        testID="trace-flagged"
        d={columnsPath(flagged, frame)}
        fill={edge.powder}
        fillOpacity={0.16}
      />
      <StripePattern id={hatch} colour={edge.loss} pitch={10} />
      <Path testID="trace-gaps" d={gaps} fill={edge.loss} fillOpacity={0.2} />
      <Path d={gaps} fill={`url(#${hatch})`} fillOpacity={0.2} />
      <Path d={markersPath(changes, "flag", frame)} fill={muted} stroke={muted} />
      <Path
        d={markersPath(story.resumes, "play", frame)}
        fill={edge.efficiency}
        stroke={edge.efficiency}
      />
    </Svg>
  );
});
