import tCdf from "@stdlib/stats-base-dists-t-cdf";
import tQuantile from "@stdlib/stats-base-dists-t-quantile";

/** The chance of a false claim that is allowed for a whole comparison. */
export const ALPHA = 0.05;
/** A trial of the advised length tells in this share of cases. */
const POWER = 0.8;
/** Means this close differ by rounding alone. */
const NOISE = 1e-9;

/** Two or more measurements, as far as the test needs them. */
export type Scatter = { count: number; mean: number; variance: number };

export function scatterOf(count: number, sum: number, sumOfSquares: number): Scatter {
  const mean = sum / count;
  return { count, mean, variance: Math.max(0, (sumOfSquares - sum * mean) / (count - 1)) };
}

/** The standard error of the difference, and Welch–Satterthwaite's degrees of freedom. */
function errorBetween(a: Scatter, b: Scatter): { error: number; freedom: number } {
  const ofMean = ({ variance, count }: Scatter): number => Math.max(variance / count, NOISE ** 2);
  const [ofA, ofB] = [ofMean(a), ofMean(b)];
  return {
    error: Math.sqrt(ofA + ofB),
    freedom: (ofA + ofB) ** 2 / (ofA ** 2 / (a.count - 1) + ofB ** 2 / (b.count - 1)),
  };
}

/** Two-sided. */
export function welchP(a: Scatter, b: Scatter): number {
  const { error, freedom } = errorBetween(a, b);
  return 2 * tCdf(-Math.abs(a.mean - b.mean) / error, freedom);
}

/** The tests that hold under Holm's correction. */
export function passingHolm<Test extends { p: number }>(tests: readonly Test[]): Test[] {
  const surestFirst = [...tests].sort((a, b) => a.p - b.p);
  const failed = surestFirst.findIndex(({ p }, rank) => p >= ALPHA / (tests.length - rank));
  return failed < 0 ? surestFirst : surestFirst.slice(0, failed);
}

/** Where the true mean lies, at 95 %. */
export function intervalOf({ count, mean, variance }: Scatter): [low: number, high: number] {
  const reach = tQuantile(1 - ALPHA / 2, count - 1) * Math.sqrt(variance / count);
  return [mean - reach, mean + reach];
}

/** The far end of the 95 % interval of the difference. */
export function widestGap(a: Scatter, b: Scatter): number {
  const { error, freedom } = errorBetween(a, b);
  return Math.abs(a.mean - b.mean) + tQuantile(1 - ALPHA / 2, freedom) * error;
}

/** How many each side needs for a true `gap` to show; blank if that takes over `most` more. */
export function countToTell(
  [a, b]: readonly [Scatter, Scatter],
  { gap, alpha, most }: Record<"gap" | "alpha" | "most", number>,
): number | null {
  const fewer = Math.min(a.count, b.count);
  for (let count = fewer + 1; count <= fewer + most; count += 1) {
    const grown = (one: Scatter): Scatter => ({ ...one, count: Math.max(one.count, count) });
    const { error, freedom } = errorBetween(grown(a), grown(b));
    const needed = tQuantile(1 - alpha / 2, freedom) + tQuantile(POWER, freedom);
    if (gap >= needed * error) return count;
  }
  return null;
}
