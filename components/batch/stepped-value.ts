import { stepFrom } from "@/components/guns/setpoint-steps";
import type { Wording } from "@/components/wording";
import { SETPOINT_MAXIMA, type Setpoints } from "@/domain/guns/gun";

/** With no slider beside it, current would take too many taps by the microamp. */
const CURRENT_STEPS = 5;

/** One tap on from the typed value; from a blank field, from the guns' median. */
export function steppedValue(
  field: keyof Setpoints,
  direction: -1 | 1,
  { typed, held }: { typed: number | null; held: readonly number[] },
  wording: Wording,
): number {
  const median = [...held].sort((a, b) => a - b)[Math.floor(held.length / 2)];
  const count = direction * (field === "mA" ? CURRENT_STEPS : 1);
  const next = stepFrom(field, typed ?? median ?? 0, count, wording);
  return Math.min(SETPOINT_MAXIMA[field], Math.max(0, next));
}
