import { FINE_STEPS, type Sample } from "@/domain/samples/sample";

type Stretch = { fromAt: number; toAt: number };

const correctedPowder = (powder: number, factor: number): number =>
  Math.round(powder * factor * FINE_STEPS) / FINE_STEPS;

export const withFactor = <Kept extends Sample>(sample: Kept, factor: number): Kept =>
  factor === 1 ? sample : { ...sample, powder: correctedPowder(sample.powder, factor) };

/** The interval that begins at this stream time belongs to a bag test. */
export const isBagged = (at: number, bagged: readonly Stretch[]): boolean =>
  bagged.some(({ fromAt, toAt }) => at >= fromAt && at < toAt);

/** What a gun used in a bag test is the test's, so everywhere else it reads as nothing. */
export const withoutBagged = <Kept extends Sample & { at: number }>(
  sample: Kept,
  bagged: readonly Stretch[],
): Kept => (isBagged(sample.at, bagged) ? { ...sample, powder: 0, air: 0, power: 0 } : sample);
