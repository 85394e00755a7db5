import { type ReactNode, useState } from "react";
import { type Nudge, NudgePad } from "@/components/batch/nudge-pad";
import { SetpointEntry } from "@/components/batch/setpoint-entry";
import { steppedValue } from "@/components/batch/stepped-value";
import { type Form, type FormField, numberField, useForm } from "@/components/forms";
import { useWording } from "@/components/wording";
import { Segments } from "@/design-system";
import type { BatchAction, BatchPlan } from "@/domain/batch/plan";
import { asOptional, setpointRule } from "@/domain/input/field-rules";
import { NO_CHANGE } from "@/screens/batch/use-preview";

const MODES = ["set", "nudge"] as const;
const SET_FIELDS = ["kV", "mA"] as const;

type Mode = (typeof MODES)[number];
type SetField = (typeof SET_FIELDS)[number];

type Adjustment = {
  action: BatchAction;
  /** A typed value cannot be sent. */
  refused: boolean;
  /** False where the fields now say what is wrong. */
  submit(): boolean;
  form: Form<Record<SetField, FormField<number | null>>>;
  mode: Mode;
  setMode(mode: Mode): void;
  nudge: Nudge;
  setNudge(nudge: Nudge): void;
};

const blankField = (field: SetField): FormField<number | null> =>
  numberField(asOptional(setpointRule(field)), null);

/** One value for every gun, or one step from each gun's own. */
export function useAdjustment(): Adjustment {
  const [mode, setMode] = useState<Mode>("set");
  const [nudge, setNudge] = useState<Nudge>({ field: "kV", by: 0 });
  const form = useForm({ kV: blankField("kV"), mA: blankField("mA") });
  const { kV, mA } = form.values;
  const actions: Record<Mode, BatchAction> = {
    set: { kind: "set", values: { kV: kV ?? undefined, mA: mA ?? undefined } },
    nudge: nudge.by === 0 ? NO_CHANGE : { kind: "nudge", ...nudge },
  };
  return {
    action: actions[mode],
    refused: mode === "set" && form.refused.length > 0,
    submit: () => mode === "nudge" || form.submit() !== null,
    form,
    mode,
    setMode,
    nudge,
    setNudge,
  };
}

type Props = { adjustment: Adjustment; plan: BatchPlan };

export function AdjustFields({ adjustment, plan }: Props): ReactNode {
  const { form, mode, setMode, nudge, setNudge } = adjustment;
  const { t } = useWording();

  function step(field: SetField, direction: -1 | 1): void {
    const held = plan.orders.flatMap(({ before }) => before?.[field] ?? []);
    form.fill(field, steppedValue(field, direction, form.values[field], held));
  }

  return (
    <>
      <Segments
        label={t("batch.adjust.mode")}
        options={MODES.map((value) => ({ value, label: t(`batch.adjust.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === "nudge" ? (
        <NudgePad nudge={nudge} onChange={setNudge} />
      ) : (
        SET_FIELDS.map((field) => (
          <SetpointEntry
            key={field}
            field={field}
            input={form.field(field)}
            onStep={(direction) => step(field, direction)}
          />
        ))
      )}
    </>
  );
}
