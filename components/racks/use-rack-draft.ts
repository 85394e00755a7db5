import { useState } from "react";
import { type Form, numberField, textField, useForm } from "@/components/forms";
import type { FormField } from "@/components/forms/fields";
import { WEIGH_IN_RULES } from "@/domain/input/field-rules";
import { JOB_RULE } from "@/domain/input/text-rule";
import type { RackPlan } from "@/domain/recording/recorder";

export type RackDraft = {
  form: Form<{ job: FormField<string>; beforeKg: FormField<number | null> }>;
  powderId: string | null;
  choosePowder(powderId: string | null): void;
  dirty: boolean;
  /** The plan as typed; or null, and from then on refusals show. */
  submit(): RackPlan | null;
};

/** A rack plan while it is being typed. */
export function useRackDraft(plan: RackPlan): RackDraft {
  const [chosen, choosePowder] = useState<string | null>();
  const form = useForm({
    job: textField(JOB_RULE, plan.job),
    beforeKg: numberField(WEIGH_IN_RULES.beforeKg, plan.beforeKg),
  });
  const powderId = chosen === undefined ? plan.powderId : chosen;
  return {
    form,
    powderId,
    choosePowder,
    dirty: form.dirty || powderId !== plan.powderId,
    submit() {
      const values = form.submit();
      return values && { ...values, powderId };
    },
  };
}
