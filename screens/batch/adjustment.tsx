import { type ReactNode, useState } from "react";
import { NO_NUDGE, type Nudge, NudgePad, nudgeBy } from "@/components/batch/nudge-pad";
import { SetpointEntry } from "@/components/batch/setpoint-entry";
import { steppedValue } from "@/components/batch/stepped-value";
import { type Form, type FormField, numberField, useForm } from "@/components/forms";
import { useWording } from "@/components/wording";
import { MAX_SCALE, Row, Segments, useFontScale } from "@/design-system";
import type { BatchAction, BatchPlan } from "@/domain/batch/plan";
import { SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import { asOptional, setpointRule } from "@/domain/input/field-rules";

const MODES = ["set", "nudge"] as const;
/** A tablet's sheet holds two abreast, which leaves the preview in view. */
const ENTRY_WIDTH = 280;

type Mode = (typeof MODES)[number];
type SetField = keyof Setpoints;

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
  const [nudge, setNudge] = useState(NO_NUDGE);
  const wording = useWording();
  const form = useForm({
    kV: blankField("kV"),
    mA: blankField("mA"),
    powderFlowPct: blankField("powderFlowPct"),
    airFlowM3h: blankField("airFlowM3h"),
  });
  const typed = Object.entries(form.values).filter(([, value]) => value !== null);
  const actions: Record<Mode, BatchAction> = {
    set: { kind: "set", values: Object.fromEntries(typed) },
    nudge: { kind: "nudge", by: nudgeBy(nudge, wording) },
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
  const wording = useWording();
  const { t } = wording;
  const entry = { flexGrow: 1, flexBasis: ENTRY_WIDTH * useFontScale(MAX_SCALE.pinned) };

  function step(field: SetField, direction: -1 | 1): void {
    const held = plan.orders.flatMap(({ before }) => before?.[field] ?? []);
    form.fill(field, steppedValue(field, direction, { typed: form.values[field], held }, wording));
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
        <Row wrap align="flex-start">
          {SETPOINT_FIELDS.map((field) => (
            <SetpointEntry
              key={field}
              field={field}
              input={form.field(field)}
              onStep={(direction) => step(field, direction)}
              style={entry}
            />
          ))}
        </Row>
      )}
    </>
  );
}
