import { setpointsText } from "@/components/guns/setpoints-text";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { BatchAction } from "@/domain/batch/plan";
import { SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import { SETPOINT_KINDS } from "@/domain/units/quantities";

/** "70 → 90 kV · 0.080 → 0.015 mA", of the fields that differ. */
export function changeText(
  before: Setpoints | null,
  change: Partial<Setpoints>,
  { t, format }: Wording,
): string {
  const steps = SETPOINT_FIELDS.map((field) => {
    const value = change[field];
    if (value === undefined || value === before?.[field]) return null;
    const kind = SETPOINT_KINDS[field];
    const from = before ? format.figure(kind, before[field]).value : t("batch.preview.unknown");
    return format.unbroken(`${from} → ${format.amount(kind, value)}`);
  });
  return dotted(...steps) || t("batch.preview.same");
}

/** "+5 kV · −1%", of the fields that move. */
export function nudgeText(by: Partial<Setpoints>, { format }: Wording): string {
  return dotted(
    ...SETPOINT_FIELDS.map((field) => {
      const step = by[field];
      if (!step) return null;
      return (step < 0 ? "−" : "+") + format.amount(SETPOINT_KINDS[field], Math.abs(step));
    }),
  );
}

export function actionText(action: BatchAction, wording: Wording): string {
  const { t } = wording;
  switch (action.kind) {
    case "recipe":
      return t("batch.action.recipe", { name: action.recipe.name });
    case "setup":
      return t("batch.action.setup", { name: action.setup.name });
    case "set":
      return t("batch.action.set", { values: setpointsText(action.values, wording) });
    case "nudge":
      return t("batch.action.nudge", { values: nudgeText(action.by, wording) });
    case "each":
      return action.label;
  }
}
