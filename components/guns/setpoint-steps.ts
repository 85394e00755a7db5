import type { Wording } from "@/components/wording";
import { SETPOINT_DECIMALS, type Setpoints } from "@/domain/guns/gun";
import { SETPOINT_KINDS, scaleOf } from "@/domain/units/quantities";
import { denoised, roundHalfUp } from "@/domain/units/rounding";

type Field = keyof Setpoints;

const STEPS = { kV: 1, mA: 0.001, powderFlowPct: 1 };
const AIR_STEP_AS_SHOWN = 0.1;

/** One tap of − or +, in the stored unit. */
export const stepOf = (field: Field, { format }: Wording): number =>
  field === "airFlowM3h" ? format.toStored("airFlowSetpoint", AIR_STEP_AS_SHOWN) : STEPS[field];

/** So many whole steps on from the value as it is shown: 70.5 kV goes up to 71 and down to 70. */
export function stepFrom(field: Field, value: number, count: number, wording: Wording): number {
  const { perStored, finest } = scaleOf(SETPOINT_KINDS[field], wording.format);
  const step = stepOf(field, wording);
  const steps = denoised(roundHalfUp(value * perStored, finest) / (step * perStored));
  const next = (count > 0 ? Math.floor(steps) : Math.ceil(steps)) + count;
  return roundHalfUp(next * step, SETPOINT_DECIMALS[field]);
}
