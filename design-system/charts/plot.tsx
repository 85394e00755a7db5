import { type ReactNode, useId } from "react";
import Svg, { G } from "react-native-svg";
import { VictoryBar } from "victory-native/lib/components/victory-bar";
import { VictoryLine } from "victory-native/lib/components/victory-line";
import { VictoryScatter } from "victory-native/lib/components/victory-scatter";
import { StripePattern } from "@/design-system/atoms/stripes";
import type { Size } from "@/design-system/atoms/use-size";
import { Axes } from "@/design-system/charts/axes";
import { type ChartFrame, frameOf } from "@/design-system/charts/chart-frame";
import {
  BAR_SHARE,
  type ChartData,
  type ChartKind,
  placeBars,
} from "@/design-system/charts/chart-layout";
import { useColours } from "@/design-system/theme/appearance";

const WIDEST_BAR = 56;

type MarksProps = Pick<ChartData, "series"> & { frame: ChartFrame };
type Placing = Pick<ChartFrame, "width" | "height" | "padding" | "domain"> & { standalone: false };

function placing({ width, height, padding, domain }: ChartFrame): Placing {
  return { width, height, padding, domain, standalone: false };
}

function Bars({ series, frame }: MarksProps): ReactNode {
  const colours = useColours();
  const patternId = useId();
  const bars = placeBars({ series }).map(({ x, y, tone, hatched }) => ({
    // Victory counts rows from the bottom.
    x: frame.sideways ? frame.middles.length - 1 - x : x,
    y,
    fill: hatched ? `url(#${patternId}${tone})` : colours.fill[tone],
    stroke: colours.edge[tone],
  }));
  if (bars.length === 0) return null;
  const widest = frame.sideways ? WIDEST_BAR / 2 : WIDEST_BAR;
  return (
    <>
      {series.map(
        ({ name, tone, hatched }) =>
          hatched && (
            <StripePattern key={name} id={patternId + tone} colour={colours.fill[tone]} pitch={8} />
          ),
      )}
      <VictoryBar
        {...placing(frame)}
        horizontal={frame.sideways}
        data={bars}
        barWidth={Math.min((frame.slot * BAR_SHARE) / series.length, widest)}
        style={{
          data: {
            fill: ({ datum }) => datum.fill,
            stroke: ({ datum }) => datum.stroke,
            strokeWidth: 1,
          },
        }}
      />
    </>
  );
}

function Lines({ series, frame }: MarksProps): ReactNode {
  const colours = useColours();
  return series.map(({ name, tone, values }) => {
    const points = values.map((y, x) => ({ x, y }));
    const known = points.filter((point) => point.y !== null);
    if (known.length === 0) return null;
    return (
      <G key={name}>
        <VictoryLine
          {...placing(frame)}
          data={points}
          style={{ data: { stroke: colours.edge[tone], strokeWidth: 2.5 } }}
        />
        <VictoryScatter
          {...placing(frame)}
          data={known}
          size={4}
          style={{ data: { fill: colours.edge[tone] } }}
        />
      </G>
    );
  });
}

type Props = ChartData & Size & { kind: ChartKind };

export function Plot({ kind, width, height, ...data }: Props): ReactNode {
  const frame = frameOf(kind, data, { width, height });
  const Marks = kind === "bar" ? Bars : Lines;
  return (
    <Svg width={width} height={height}>
      <Axes frame={frame} />
      <Marks series={data.series} frame={frame} />
    </Svg>
  );
}
