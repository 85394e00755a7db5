import type { Tone } from "@/design-system/tokens";

export type ChartSeries = {
  name: string;
  tone: Tone;
  /** One for each category; null is a gap. */
  values: readonly (number | null)[];
  /** Bars only: which values are drawn hatched, to set them apart. */
  hatched?: readonly boolean[];
};

export type ChartData = {
  /** The labels along the bottom. Some are skipped where they would collide. */
  categories: readonly string[];
  series: readonly ChartSeries[];
  /** Words a value on the axis. */
  formatTick: (value: number) => string;
  /** For names: where any would be skipped, the bars lie in rows instead. */
  everyLabel?: boolean;
  /** Fixes the value axis. By default it fits the values, from 0 for bars. */
  range?: readonly [number, number];
};

export type ChartKind = "bar" | "line";

type PlacedBar = { x: number; y: number; tone: Tone; hatched: boolean };

/** The part of a category's width that its bars take. */
export const BAR_SHARE = 0.72;

/** Category `n` is centred on x = n. */
export function placeBars({ series }: Pick<ChartData, "series">): PlacedBar[] {
  return series.flatMap(({ values, tone, hatched }, place) => {
    const shift = ((place + 0.5) / series.length - 0.5) * BAR_SHARE;
    return values.flatMap((y, index) =>
      y !== null && y > 0 ? { x: index + shift, y, tone, hatched: hatched?.[index] ?? false } : [],
    );
  });
}

/** Round values that span `low` to `high` in about four steps. */
export function roundTicks(low: number, high: number): number[] {
  const rough = (high - low || Math.abs(high) || 4) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.max(Math.ceil(high / step) - first, 1) + 1;
  return Array.from({ length: count }, (_, index) =>
    Number(((first + index) * step).toPrecision(12)),
  );
}

export function valueTicks(kind: ChartKind, data: ChartData): number[] {
  if (data.range) return roundTicks(...data.range);
  const values = data.series.flatMap((series) => series.values.filter((value) => value !== null));
  if (kind === "bar" || values.length === 0) values.push(0);
  return roundTicks(Math.min(...values), Math.max(...values));
}

/** The indexes of the labels that fit, evenly thinned. */
export function labelledIndexes(count: number, labelWidth: number, width: number): number[] {
  const stride = Math.max(1, Math.ceil((count * labelWidth) / Math.max(width, 1)));
  return Array.from({ length: Math.ceil(count / stride) }, (_, index) => index * stride);
}
