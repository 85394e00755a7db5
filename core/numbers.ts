export function sumOf<T>(items: Iterable<T>, amount: (item: T) => number): number {
  let sum = 0;
  for (const item of items) sum += amount(item);
  return sum;
}

/** Blank when either side is blank, or the divisor is 0 or less. */
export function quotient(dividend: number | null, divisor: number | null): number | null {
  return dividend === null || divisor === null || divisor <= 0 ? null : dividend / divisor;
}

export function cappedPct(part: number | null, whole: number | null): number | null {
  const share = quotient(part, whole);
  return share === null ? null : Math.min(100, share * 100);
}

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Blank for no values; of an even number, halfway between the two in the middle. */
export function median(values: readonly number[]): number | null {
  const sorted = new Float64Array(values).sort();
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
