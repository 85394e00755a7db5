import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { joinFigure } from "@/components/wording/number-format";
import { withNoBreakSpaces } from "@/components/wording/unbroken";
import type { BatchAction, NudgeField } from "@/domain/batch/plan";
import { SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import { SETPOINT_KINDS } from "@/domain/units/quantities";

/** Current is in µA here, as on the tiles, so that a setpoint and its reading compare at a glance. */
export const BOARD_KINDS = { ...SETPOINT_KINDS, mA: "microamps" } as const;

/** "70 kV · 80 µA" */
export function valuesText(values: Partial<Setpoints>, { format }: Wording): string {
  return dotted(
    ...SETPOINT_FIELDS.map((field) => {
      const value = values[field];
      return value !== undefined && format.amount(BOARD_KINDS[field], value);
    }),
  );
}

/** "70 → 90 kV · 80 → 15 µA", of the fields that differ. */
export function changeText(
  before: Setpoints | null,
  change: Partial<Setpoints>,
  { t, format }: Wording,
): string {
  const steps = SETPOINT_FIELDS.map((field) => {
    const value = change[field];
    if (value === undefined || value === before?.[field]) return null;
    const kind = BOARD_KINDS[field];
    const from = before ? format.figure(kind, before[field]).value : t("batch.preview.unknown");
    return withNoBreakSpaces(`${from} → ${format.amount(kind, value)}`);
  });
  return dotted(...steps) || t("batch.preview.same");
}

/** "+5 kV" or "−1%". */
export function nudgeText(field: NudgeField, by: number, { format }: Wording): string {
  const sign = by < 0 ? "−" : "+";
  return sign + joinFigure(format.figure(BOARD_KINDS[field], Math.abs(by)));
}

export function actionText(action: BatchAction, wording: Wording): string {
  const { t } = wording;
  switch (action.kind) {
    case "recipe":
      return t("batch.action.recipe", { name: action.recipe.name });
    case "setup":
      return t("batch.action.setup", { name: action.setup.name });
    case "set":
      return t("batch.action.set", { values: valuesText(action.values, wording) });
    case "nudge":
      return t("batch.action.nudge", { values: nudgeText(action.field, action.by, wording) });
  }
}
