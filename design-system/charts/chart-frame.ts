import type { Size } from "@/design-system/atoms/use-size";
import {
  type ChartData,
  type ChartKind,
  labelledIndexes,
  valueTicks,
} from "@/design-system/charts/chart-layout";
import { SPACE } from "@/design-system/tokens";

export const LABEL_SIZE = 11;
export const SLANT_DEGREES = 70;
const LETTER_WIDTH = LABEL_SIZE * 0.62;

/** A text on an axis, and how far along the drawing it stands. */
type AxisText = { at: number; text: string };

/** Where the marks and the axes go, in a drawing of this size. */
export type ChartFrame = Size & {
  padding: Record<"left" | "top" | "right" | "bottom", number>;
  domain: { x: [number, number]; y: [number, number] };
  /** The width of one category. */
  slot: number;
  ticks: AxisText[];
  labels: AxisText[];
  slanted: boolean;
};

const textWidth = (texts: readonly string[]): number =>
  Math.max(0, ...texts.map((text) => text.length)) * LETTER_WIDTH;

export function frameOf(kind: ChartKind, data: ChartData, { width, height }: Size): ChartFrame {
  const { categories, formatTick } = data;
  const values = valueTicks(kind, data);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const [left, top, right] = [textWidth(values.map(formatTick)) + SPACE.m, SPACE.m, SPACE.s];
  const labelWidth = textWidth(categories) + SPACE.s;
  const fitting = labelledIndexes(categories.length, labelWidth, width - left);
  const slanted = data.everyLabel === true && fitting.length < categories.length;
  const bottom = slanted ? labelWidth * Math.sin((SLANT_DEGREES * Math.PI) / 180) + SPACE.l : 26;
  const slot = (width - left - right) / categories.length;
  return {
    width,
    height,
    padding: { left, top, right, bottom },
    domain: { x: [-0.5, categories.length - 0.5], y: [low, high] },
    slot,
    ticks: values.map((value) => ({
      at: top + ((high - value) / (high - low)) * (height - top - bottom),
      text: formatTick(value),
    })),
    labels: categories
      .map((text, index) => ({ at: left + (index + 0.5) * slot, text }))
      .filter(
        ({ at, text }, index) =>
          slanted || (fitting.includes(index) && at + textWidth([text]) / 2 <= width),
      ),
    slanted,
  };
}
