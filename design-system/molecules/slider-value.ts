export type SliderRange = { min: number; max: number; step: number };

/** The nearest step within the range, without the noise of binary fractions. */
export function nearestStep(value: number, { min, max, step }: SliderRange): number {
  const stepped = Number((min + Math.round((value - min) / step) * step).toFixed(9));
  return Math.min(max, Math.max(min, stepped));
}
