import { setpointsText } from "@/components/guns/setpoints-text";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { joinFigure } from "@/components/wording/number-format";
import { withNoBreakSpaces } from "@/components/wording/unbroken";
import type { BatchAction, NudgeField } from "@/domain/batch/plan";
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
    return withNoBreakSpaces(`${from} → ${format.amount(kind, value)}`);
  });
  return dotted(...steps) || t("batch.preview.same");
}

/** "+5 kV" or "−1%". */
export function nudgeText(field: NudgeField, by: number, { format }: Wording): string {
  const sign = by < 0 ? "−" : "+";
  return sign + joinFigure(format.figure(SETPOINT_KINDS[field], Math.abs(by)));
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
      return t("batch.action.nudge", { values: nudgeText(action.field, action.by, wording) });
  }
}
