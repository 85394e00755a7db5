import { memo, type ReactNode, useId } from "react";
import Svg, { Path } from "react-native-svg";
import type { SessionStory } from "@/components/timeline/story";
import {
  type Band,
  columnsPath,
  envelopePath,
  markersPath,
  type PlotFrame,
  sampleDotsPath,
} from "@/components/timeline/trace-shapes";
import { type Size, StripePattern, type Tone, useColours } from "@/design-system";

type Trace = { frame: PlotFrame; bands: readonly Band[]; story?: SessionStory };

type Props = {
  size: Size;
  traces: readonly Trace[];
  tone: Tone;
  /** The heights of level lines behind them. */
  rules?: readonly number[];
};

const DENSE_FROM_BANDS_A_PIXEL = 0.5;

/** A handful of paths, however long the run is and however many guns it has. */
export const TraceDrawing = memo(function TraceDrawing(props: Props): ReactNode {
  const { size, traces, tone, rules = [] } = props;
  const { fill, edge, rule, muted } = useColours();
  const hatch = useId();
  const marked = (path: (story: SessionStory, frame: PlotFrame) => string): string =>
    traces.map(({ story, frame }) => (story ? path(story, frame) : "")).join("");
  const gaps = marked((story, frame) => columnsPath(story.gaps, frame));
  const changes = marked(({ settings }, frame) =>
    markersPath(settings.map(({ at }) => at).slice(1), "flag", frame),
  );
  const only = traces.length === 1 ? traces[0] : undefined;
  const dense = !only || only.bands.length > size.width * DENSE_FROM_BANDS_A_PIXEL;
  const round = { strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <Svg aria-hidden {...size}>
      <Path d={rules.map((y) => `M0 ${y}H${size.width}`).join("")} stroke={rule} />
      <Path
        testID="trace-line"
        d={traces.map(({ bands, frame }) => envelopePath(bands, frame)).join("")}
        fill={fill[tone]}
        stroke={edge[tone]}
        strokeWidth={dense ? 1 : 2}
        {...round}
      />
      <Path
        testID="trace-dots"
        d={only ? sampleDotsPath(only.bands, only.frame) : ""}
        stroke={edge[tone]}
        strokeWidth={7}
        {...round}
      />
      <Path
        testID="trace-flagged"
        d={marked((story, frame) => columnsPath(story.flagged, frame))}
        fill={edge.powder}
        fillOpacity={only ? 0.16 : 0.35}
      />
      <StripePattern id={hatch} colour={edge.loss} pitch={10} />
      <Path testID="trace-gaps" d={gaps} fill={edge.loss} fillOpacity={only ? 0.2 : 0.4} />
      <Path d={gaps} fill={`url(#${hatch})`} fillOpacity={0.2} />
      <Path d={changes} fill={muted} stroke={muted} />
      <Path
        d={marked((story, frame) => markersPath(story.resumes, "play", frame))}
        fill={edge.efficiency}
        stroke={edge.efficiency}
      />
    </Svg>
  );
});
