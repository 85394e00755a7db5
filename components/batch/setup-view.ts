import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { BoothSetup } from "@/domain/catalogue/entries";
import { SETPOINT_KINDS } from "@/domain/units/quantities";

const SUMMED_UP = ["kV", "mA", "powderFlowPct"] as const;

/** "12 guns · 65–75 kV · 0.080 mA · 40–52%", of the guns that are still members. */
export function setupText(
  setup: BoothSetup,
  memberIds: readonly string[],
  { t, format }: Wording,
): string {
  const saved = memberIds.flatMap((id) => setup.setpoints[id] ?? []);
  const ranges = SUMMED_UP.map((field) => {
    if (saved.length === 0) return null;
    const values = saved.map((one) => one[field]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const top = format.amount(SETPOINT_KINDS[field], most);
    return least === most ? top : `${format.figure(SETPOINT_KINDS[field], least).value}–${top}`;
  });
  return dotted(t("runs.guns", { count: saved.length }), ...ranges);
}
