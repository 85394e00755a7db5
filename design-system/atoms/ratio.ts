/** A share as a CSS length, held between empty and full. */
export function percentLength(ratio: number): `${number}%` {
  return `${wholePercent(ratio)}%`;
}

export function wholePercent(ratio: number): number {
  return ratio > 0 ? Math.round(Math.min(ratio, 1) * 100) : 0;
}
