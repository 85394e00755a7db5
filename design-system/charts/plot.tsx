import { type ReactNode, useId } from "react";
import Svg from "react-native-svg";
import { VictoryArea } from "victory-native/lib/components/victory-area";
import { VictoryAxis } from "victory-native/lib/components/victory-axis";
import { VictoryBar } from "victory-native/lib/components/victory-bar";
import { VictoryChart } from "victory-native/lib/components/victory-chart";
import { VictoryLine } from "victory-native/lib/components/victory-line";
import { VictoryScatter } from "victory-native/lib/components/victory-scatter";
import { StripePattern } from "@/design-system/atoms/stripes";
import type { Size } from "@/design-system/atoms/use-size";
import {
  BAR_SHARE,
  type ChartData,
  type ChartKind,
  labelledIndexes,
  placeBars,
  valueTicks,
} from "@/design-system/charts/chart-layout";
import { useColours } from "@/design-system/theme/appearance";
import { type Colours, FACE, SPACE } from "@/design-system/tokens";

const FONT_SIZE = 11;
const LETTER_WIDTH = FONT_SIZE * 0.62;
const LONGEST_LABEL = 14;
const WIDEST_BAR = 56;

type Props = ChartData & Size & { kind: ChartKind };

function textWidth(texts: readonly string[]): number {
  return Math.max(0, ...texts.map((text) => text.length)) * LETTER_WIDTH;
}

function shortened(label: string): string {
  const letters = [...label];
  return letters.length > LONGEST_LABEL
    ? `${letters.slice(0, LONGEST_LABEL - 1).join("")}…`
    : label;
}

export function Plot({ kind, width, height, ...data }: Props): ReactNode {
  const colours = useColours();
  const patternId = useId();
  const ticks = valueTicks(kind, data);
  const labels = data.categories.map(shortened);
  const labelWidth = textWidth(labels) + SPACE.s;
  const left = textWidth(ticks.map(data.formatTick)) + SPACE.m;
  const fitting = labelledIndexes(labels.length, labelWidth, width - left);
  const slanted = data.everyLabel && fitting.length < labels.length;
  const slot = (width - left - SPACE.s) / labels.length;
  const tickLabels = {
    fontFamily: FACE.mono,
    fontSize: FONT_SIZE,
    fill: colours.muted,
    padding: SPACE.s,
  };
  const unseen = { stroke: "none" };

  return (
    <Svg width={width} height={height}>
      {data.series.map(
        ({ name, tone, hatched }) =>
          hatched && (
            <StripePattern key={name} id={patternId + tone} colour={colours.fill[tone]} pitch={8} />
          ),
      )}
      <VictoryChart
        standalone={false}
        width={width}
        height={height}
        padding={{
          left,
          top: SPACE.m,
          right: SPACE.s,
          bottom: slanted ? labelWidth * 0.87 + SPACE.l : 26,
        }}
        domain={{ x: [-0.5, labels.length - 0.5], y: [Math.min(...ticks), Math.max(...ticks)] }}
      >
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          offsetX={left}
          tickValues={ticks}
          tickFormat={(tick: number) => data.formatTick(tick)}
          style={{
            axis: unseen,
            ticks: unseen,
            grid: { stroke: colours.rule, strokeWidth: 1, strokeDasharray: "none" },
            tickLabels,
          }}
        />
        <VictoryAxis
          crossAxis={false}
          tickValues={slanted ? labels.map((_, index) => index) : fitting}
          tickFormat={(index: number) => labels[index] ?? ""}
          style={{
            axis: unseen,
            ticks: unseen,
            grid: unseen,
            tickLabels: slanted
              ? { ...tickLabels, angle: -60, textAnchor: "end", verticalAnchor: "middle" }
              : tickLabels,
          }}
        />
        {kind === "bar" ? bars(data, colours, slot, patternId) : curves(kind, data, colours)}
      </VictoryChart>
    </Svg>
  );
}

// Victory reads its children's props, so these give elements and are not components.
function bars(data: ChartData, colours: Colours, slot: number, patternId: string): ReactNode {
  const placed = placeBars(data);
  if (placed.length === 0) return null;
  const beside = data.stacked ? 1 : data.series.length;
  return (
    <VictoryBar
      data={placed.map(({ tone, hatched, ...bar }) => ({
        ...bar,
        fill: hatched ? `url(#${patternId}${tone})` : colours.fill[tone],
        stroke: colours.edge[tone],
      }))}
      barWidth={Math.min((slot * BAR_SHARE) / beside, WIDEST_BAR)}
      style={{
        data: {
          fill: ({ datum }) => datum.fill,
          stroke: ({ datum }) => datum.stroke,
          strokeWidth: 1,
        },
      }}
    />
  );
}

function curves(kind: ChartKind, { series }: ChartData, colours: Colours): ReactNode {
  return series.flatMap(({ name, tone, values }) => {
    const points = values.map((y, x) => ({ x, y }));
    const known = points.filter((point) => point.y !== null);
    if (known.length === 0) return [];
    const stroke = { stroke: colours.edge[tone], strokeWidth: 2.5 };
    return [
      kind === "area" && (
        <VictoryArea
          key={`${name} area`}
          data={points}
          style={{ data: { fill: colours.fill[tone], stroke: "none" } }}
        />
      ),
      <VictoryLine key={`${name} line`} data={points} style={{ data: stroke }} />,
      <VictoryScatter
        key={`${name} dots`}
        data={known}
        size={kind === "line" ? 4 : 2.5}
        style={{ data: { fill: colours.edge[tone] } }}
      />,
    ];
  });
}
