import { useState } from "react";
import { type Form, type FormField, numberField, useForm } from "@/components/forms";
import { methodInUse, type WeighInField } from "@/components/weigh-in/weigh-in-view";
import { WEIGH_IN_RULES } from "@/domain/input/field-rules";
import { editRun, type RunEdit, type RunRecord } from "@/domain/runs/run";
import type { DepositMethod } from "@/domain/runs/weigh-in";

type WeighInFields = Record<WeighInField, FormField<number | null>>;

export type WeighInDraft = {
  form: Form<WeighInFields>;
  /** The run as it would be if saved now. */
  run: RunRecord;
  edit: RunEdit;
  /** The method whose fields show. Another one counts while this one gives no deposit. */
  shown: DepositMethod;
  dirty: boolean;
  chooseMethod(method: DepositMethod): void;
  setCoated(serial: string, coated: boolean): void;
};

const FIELD_NAMES = Object.keys(WEIGH_IN_RULES) as WeighInField[];

export function useWeighInDraft(stored: RunRecord): WeighInDraft {
  const [chosen, chooseMethod] = useState<DepositMethod | null>(null);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const form = useForm(
    Object.fromEntries(
      FIELD_NAMES.map((name) => [name, numberField(WEIGH_IN_RULES[name], stored.weighIn[name])]),
    ) as WeighInFields,
  );

  const shown = chosen ?? stored.weighIn.method;
  const method = chosen
    ? methodInUse({ ...form.values, method: chosen }, stored.weighIn.method)
    : shown;
  const coatedBy = stored.sessions
    .filter(({ gun, coated }) => ticks[gun.id] ?? coated)
    .map(({ gun }) => gun.id);
  const edit = { weighIn: { ...form.values, method }, coatedBy };
  const reticked = stored.sessions.some(({ gun, coated }) => coatedBy.includes(gun.id) !== coated);

  return {
    form,
    run: editRun(stored, edit),
    edit,
    shown,
    dirty: form.dirty || reticked || method !== stored.weighIn.method,
    chooseMethod,
    setCoated: (serial, coated) => setTicks((all) => ({ ...all, [serial]: coated })),
  };
}
