import { SETPOINT_MAXIMA } from "@/domain/guns/gun";
import { denoised } from "@/domain/units/rounding";

const STEPS = { kV: 1, mA: 0.005 };

/** One step on from the typed value; from a blank field, from the guns' median. */
export function steppedValue(
  field: keyof typeof STEPS,
  direction: -1 | 1,
  typed: number | null,
  held: readonly number[],
): number {
  const median = [...held].sort((a, b) => a - b)[Math.floor(held.length / 2)];
  const next = denoised((typed ?? median ?? 0) + direction * STEPS[field]);
  return Math.min(SETPOINT_MAXIMA[field], Math.max(0, next));
}
