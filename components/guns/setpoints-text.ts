import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import { SETPOINT_KINDS } from "@/domain/units/quantities";

/** "70 kV · 0.080 mA", with as many of the four as are given. */
export function setpointsText(setpoints: Partial<Setpoints>, { format }: Wording): string {
  const amounts = SETPOINT_FIELDS.flatMap((field) => {
    const value = setpoints[field];
    return value === undefined ? [] : [format.amount(SETPOINT_KINDS[field], value)];
  });
  return dotted(...amounts);
}
