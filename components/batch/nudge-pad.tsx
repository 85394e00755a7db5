import type { ReactNode } from "react";
import { ButtonRow } from "@/components/batch/button-row";
import { nudgeText } from "@/components/batch/change-text";
import { stepOf } from "@/components/guns/setpoint-steps";
import { useWording, type Wording } from "@/components/wording";
import { AppText, Segments } from "@/design-system";
import { SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";

const COUNTS = [-5, -1, 1, 5];

/** The field that the buttons move, and the whole steps that each field has been given. */
export type Nudge = { field: keyof Setpoints; steps: Partial<Setpoints> };

export const NO_NUDGE: Nudge = { field: "kV", steps: {} };

export const nudgeBy = ({ steps }: Nudge, wording: Wording): Partial<Setpoints> =>
  Object.fromEntries(
    SETPOINT_FIELDS.map((field) => [field, (steps[field] ?? 0) * stepOf(field, wording)]),
  );

type Props = { nudge: Nudge; onChange(nudge: Nudge): void };

export function NudgePad({ nudge, onChange }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { field, steps } = nudge;
  const total = nudgeText(nudgeBy(nudge, wording), wording);
  return (
    <>
      <Segments
        label={t("batch.adjust.field")}
        options={SETPOINT_FIELDS.map((value) => ({
          value,
          label: t(`batch.adjust.short.${value}`),
        }))}
        value={field}
        onChange={(next) => onChange({ field: next, steps })}
      />
      <ButtonRow
        buttons={COUNTS.map((count) => ({
          variant: "outline",
          repeats: true,
          // The unit may go on a line of its own.
          label: nudgeText({ [field]: count * stepOf(field, wording) }, wording).replace(/\s/, " "),
          onPress: () =>
            onChange({ field, steps: { ...steps, [field]: (steps[field] ?? 0) + count } }),
        }))}
      />
      <AppText role="status" variant="heading" tone={total ? "ink" : "muted"} align="center">
        {total || t("batch.preview.same")}
      </AppText>
    </>
  );
}
