import type { Size } from "@/design-system/atoms/use-size";
import {
  type ChartData,
  type ChartKind,
  labelledIndexes,
  valueTicks,
} from "@/design-system/charts/chart-layout";
import { SPACE } from "@/design-system/tokens";

export const LABEL_SIZE = 11;
const LETTER_WIDTH = LABEL_SIZE * 0.62;
const MARGIN = { top: SPACE.m, right: SPACE.s, bottom: 26 };
const ROW_HEIGHT = 24;

/** A text on an axis, and how far along the drawing it stands. */
type AxisText = { at: number; text: string };

/** Where the marks and the axes go, in a drawing of this size. */
export type ChartFrame = Size & {
  padding: Record<"left" | "top" | "right" | "bottom", number>;
  domain: { x: [number, number]; y: [number, number] };
  /** The room of one category, and where the middle of each lies. */
  slot: number;
  middles: number[];
  ticks: AxisText[];
  labels: AxisText[];
  /** The bars lie in rows, which need this much height. */
  sideways: boolean;
  leastHeight: number;
};

const textWidth = (texts: readonly string[]): number =>
  Math.max(0, ...texts.map((text) => text.length)) * LETTER_WIDTH;

type Layout = Omit<ChartFrame, keyof Size | "domain">;

/** A tick's text, and its share of the way up the value axis. */
type Tick = { text: string; share: number };

const textsOf = (ticks: readonly Tick[]): string[] => ticks.map(({ text }) => text);

function slots(count: number, from: number, to: number): Pick<Layout, "slot" | "middles"> {
  const slot = (to - from) / count;
  return { slot, middles: Array.from({ length: count }, (_, at) => from + (at + 0.5) * slot) };
}

const labelsAt = (middles: readonly number[], categories: readonly string[]): AxisText[] =>
  middles.map((at, index) => ({ at, text: categories[index] ?? "" }));

function upright(categories: readonly string[], ticks: Tick[], { width, height }: Size): Layout {
  const { top, right, bottom } = MARGIN;
  const left = textWidth(textsOf(ticks)) + SPACE.m;
  const fitting = labelledIndexes(categories.length, textWidth(categories) + SPACE.s, width - left);
  const placed = slots(categories.length, left, width - right);
  return {
    ...placed,
    padding: { ...MARGIN, left },
    ticks: ticks.map(({ text, share }) => ({
      text,
      at: top + (1 - share) * (height - top - bottom),
    })),
    labels: labelsAt(placed.middles, categories).filter(
      ({ at, text }, index) => fitting.includes(index) && at + textWidth([text]) / 2 <= width,
    ),
    sideways: false,
    leastHeight: 0,
  };
}

function sideways(categories: readonly string[], ticks: Tick[], { width, height }: Size): Layout {
  const { bottom } = MARGIN;
  const left = textWidth(categories) + SPACE.m;
  const right = Math.max(MARGIN.right, textWidth(textsOf(ticks)) / 2);
  const length = width - left - right;
  const crowded = length / (ticks.length - 1) < textWidth(textsOf(ticks)) + SPACE.xs;
  const placed = slots(categories.length, 0, height - bottom);
  return {
    ...placed,
    padding: { left, top: 0, right, bottom },
    ticks: ticks
      .filter((_, index) => !crowded || index % 2 === 0)
      .map(({ text, share }) => ({ text, at: left + share * length })),
    labels: labelsAt(placed.middles, categories),
    sideways: true,
    leastHeight: categories.length * ROW_HEIGHT + bottom,
  };
}

export function frameOf(kind: ChartKind, data: ChartData, size: Size): ChartFrame {
  const { categories, formatTick, everyLabel } = data;
  const values = valueTicks(kind, data);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const ticks = values.map((one) => ({ text: formatTick(one), share: (one - low) / (high - low) }));
  const standing = upright(categories, ticks, size);
  const turned = everyLabel && size.width > 0 && standing.labels.length < categories.length;
  return {
    ...size,
    domain: { x: [-0.5, categories.length - 0.5], y: [low, high] },
    ...(turned ? sideways(categories, ticks, size) : standing),
  };
}
