import { holds, lengthOf, type Stretch, shareAt } from "@/components/timeline/viewport";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";

/** The lowest and highest value of the samples in a stretch; one sample where it has no length. */
export type Band = Stretch & { min: number; max: number };

/** A plot's pixels, and the instants and values that they span. Values start at 0. */
export type PlotFrame = { width: number; height: number; shown: Stretch; top: number };

/** Room above the highest value for the markers' heads, and under 0 for the stroke. */
const HEADROOM = 14;
const FOOTROOM = 3;
const THINNEST_COLUMN = 2;
const DOTS_FROM_PX_A_SECOND = 7;

export const xOf = ({ shown, width }: PlotFrame, at: number): number => shareAt(shown, at) * width;

export const yOf = ({ height, top }: PlotFrame, value: number): number =>
  height - FOOTROOM - (value / top) * (height - HEADROOM - FOOTROOM);

const px = (value: number): string => value.toFixed(1);

/** The bands that can be seen, and each neighbour from which a line runs in at the side. */
export function bandsNear(bands: readonly Band[], shown: Stretch): Band[] {
  const joined = (earlier?: Band, later?: Band): boolean =>
    earlier !== undefined && later !== undefined && later.from - earlier.to <= INTERVAL_CAP_MS;
  return bands.filter((band, index) => {
    const [before, after] = [bands[index - 1], bands[index + 1]];
    const from = before && joined(before, band) ? before.to : band.from;
    const to = after && joined(band, after) ? after.from : band.to;
    return to >= shown.from && from <= shown.to;
  });
}

function unbrokenRuns(bands: readonly Band[]): Band[][] {
  const runs: Band[][] = [];
  let lastAt = Number.NEGATIVE_INFINITY;
  for (const band of bands) {
    if (band.from - lastAt > INTERVAL_CAP_MS) runs.push([]);
    runs.at(-1)?.push(band);
    lastAt = band.to;
  }
  return runs;
}

/** Out along the maxima and back along the minima, so no spike is lost. The pen lifts over a gap. */
export function envelopePath(bands: readonly Band[], frame: PlotFrame): string {
  const corner = (band: Band, value: number): string =>
    `${px(xOf(frame, (band.from + band.to) / 2))} ${px(yOf(frame, value))}`;
  return unbrokenRuns(bands)
    .map((run) => {
      const out = run.map((band) => corner(band, band.max));
      const back = run.map((band) => corner(band, band.min)).reverse();
      return `M${[...out, ...back].join("L")}Z`;
    })
    .join("");
}

/** A dot on each sample, once they stand far enough apart. */
export function sampleDotsPath(bands: readonly Band[], frame: PlotFrame): string {
  if ((frame.width * 1000) / lengthOf(frame.shown) < DOTS_FROM_PX_A_SECOND) return "";
  return bands
    .filter((band) => band.from === band.to)
    .map((band) => `M${px(xOf(frame, band.from))} ${px(yOf(frame, band.max))}h0.1`)
    .join("");
}

/** Each stretch as a column, wide enough to be seen in a whole shift. */
export function columnsPath(stretches: readonly Stretch[], frame: PlotFrame): string {
  const { shown, height } = frame;
  return stretches
    .filter(({ from, to }) => to > shown.from && from < shown.to)
    .map(({ from, to }) => {
      const left = xOf(frame, Math.max(from, shown.from));
      const width = Math.max(THINNEST_COLUMN, xOf(frame, Math.min(to, shown.to)) - left);
      return `M${px(left)} 0h${px(width)}V${height}H${px(left)}Z`;
    })
    .join("");
}

const HEADS = { flag: "l9 4l-9 4Z", play: "m-5 0h10l-5 9Z" };

export function markersPath(
  instants: readonly number[],
  head: keyof typeof HEADS,
  frame: PlotFrame,
): string {
  const columns = instants
    .filter((at) => holds(frame.shown, at))
    .map((at) => Math.round(xOf(frame, at)));
  return [...new Set(columns)].map((x) => `M${x} ${frame.height}V1M${x} 1${HEADS[head]}`).join("");
}
