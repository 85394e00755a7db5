export const SIGNIFICANT_DIGITS = 13;

/** Drops binary noise, so that 0.35 × 8.5 is 2.975 again and not 2.97499…. */
export const denoised = (value: number): number => Number(value.toPrecision(SIGNIFICANT_DIGITS));

/** Halves go away from zero, as on an invoice. */
export function roundHalfUp(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const rounded = Math.round(denoised(Math.abs(value) * scale)) / scale;
  return value < 0 && rounded > 0 ? -rounded : rounded;
}
