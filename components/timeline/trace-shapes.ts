import { holds, lengthOf, shareAt } from "@/components/timeline/viewport";
import type { Span } from "@/core/span";
import type { Size } from "@/design-system";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";

/** The lowest and highest value of the samples in a span; one sample where it has no length. */
export type Band = Span & { min: number; max: number };

/** A plot's pixels, and the instants and values that they span. Values start at 0. */
export type PlotFrame = Size & { shown: Span; top: number /** Where a lane begins. */; y?: number };

/** Room above the highest value for the markers' heads, and under 0 for the stroke. */
const HEADROOM = 14;
const FOOTROOM = 3;
const THINNEST_COLUMN = 2;
const DOTS_FROM_PX_A_SECOND = 7;

export const xOf = ({ shown, width }: Pick<PlotFrame, "shown" | "width">, at: number): number =>
  shareAt(shown, at) * width;

export function yOf({ y = 0, height, top }: PlotFrame, value: number): number {
  const headroom = Math.min(HEADROOM, height / 8);
  return y + height - FOOTROOM - (value / top) * (height - headroom - FOOTROOM);
}

const px = (value: number): number => Math.round(value * 10) / 10;

export const topOf = (bands: readonly Band[]): number =>
  bands.reduce((top, { max }) => Math.max(top, max), 0) || 1;

/** The bands that can be seen, and each neighbour from which a line runs in at the side. */
export function bandsNear(bands: readonly Band[], shown: Span): Band[] {
  const joined = (earlier?: Band, later?: Band): boolean =>
    earlier !== undefined && later !== undefined && later.fromMs - earlier.toMs <= INTERVAL_CAP_MS;
  return bands.filter((band, index) => {
    const [before, after] = [bands[index - 1], bands[index + 1]];
    const from = before && joined(before, band) ? before.toMs : band.fromMs;
    const to = after && joined(band, after) ? after.fromMs : band.toMs;
    return to >= shown.fromMs && from <= shown.toMs;
  });
}

function unbrokenRuns(bands: readonly Band[]): Band[][] {
  const runs: Band[][] = [];
  let lastAt = Number.NEGATIVE_INFINITY;
  for (const band of bands) {
    if (band.fromMs - lastAt > INTERVAL_CAP_MS) runs.push([]);
    runs.at(-1)?.push(band);
    lastAt = band.toMs;
  }
  return runs;
}

/** A corner in the middle of each band, except where the line only runs on level. */
function corners(run: readonly Band[], edge: "min" | "max", frame: PlotFrame): string[] {
  return run
    .filter((band, at) => band[edge] !== run[at - 1]?.[edge] || band[edge] !== run[at + 1]?.[edge])
    .map(
      (band) => `${px(xOf(frame, (band.fromMs + band.toMs) / 2))} ${px(yOf(frame, band[edge]))}`,
    );
}

/** Out along the maxima and back along the minima, so no spike is lost. The pen lifts over a gap. */
export function envelopePath(bands: readonly Band[], frame: PlotFrame): string {
  return unbrokenRuns(bands)
    .map((run) => {
      const [out, back] = [corners(run, "max", frame), corners(run, "min", frame).reverse()];
      return `M${[...out, ...back].join("L")}Z`;
    })
    .join("");
}

/** A dot on each sample, once they stand far enough apart. */
export function sampleDotsPath(bands: readonly Band[], frame: PlotFrame): string {
  if ((frame.width * 1000) / lengthOf(frame.shown) < DOTS_FROM_PX_A_SECOND) return "";
  return bands
    .filter((band) => band.fromMs === band.toMs)
    .map((band) => `M${px(xOf(frame, band.fromMs))} ${px(yOf(frame, band.max))}h0.1`)
    .join("");
}

/** Each span as a column, wide enough to be seen in a whole shift. */
export function columnsPath(spans: readonly Span[], frame: PlotFrame): string {
  const { shown, y = 0, height } = frame;
  return spans
    .filter(({ fromMs, toMs }) => toMs > shown.fromMs && fromMs < shown.toMs)
    .map(({ fromMs, toMs }) => {
      const left = xOf(frame, Math.max(fromMs, shown.fromMs));
      const width = Math.max(THINNEST_COLUMN, xOf(frame, Math.min(toMs, shown.toMs)) - left);
      return `M${px(left)} ${px(y)}h${px(width)}v${px(height)}H${px(left)}Z`;
    })
    .join("");
}

const HEADS = { flag: "l9 4l-9 4Z", play: "m-5 0h10l-5 9Z" };

export function markersPath(
  instants: readonly number[],
  head: keyof typeof HEADS,
  frame: PlotFrame,
): string {
  const { y = 0, height } = frame;
  const columns = instants
    .filter((at) => holds(frame.shown, at))
    .map((at) => Math.round(xOf(frame, at)));
  return [...new Set(columns)]
    .map((x) => `M${x} ${px(y + height)}V${px(y + 1)}M${x} ${px(y + 1)}${HEADS[head]}`)
    .join("");
}
