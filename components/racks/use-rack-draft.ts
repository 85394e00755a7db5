import { useState } from "react";
import { type Form, type FormField, numberField, textField, useForm } from "@/components/forms";
import { WEIGH_IN_RULES } from "@/domain/input/field-rules";
import { LABEL_RULE } from "@/domain/input/text-rule";
import type { JobList } from "@/domain/jobs/job";
import { changePlan, orderUnder, type RackPlan } from "@/domain/jobs/rack-plan";

type Choices = Partial<Pick<RackPlan, "powderId" | "colourChange" | "chargedToNext">>;

export type RackDraft = {
  job: Form<{ job: FormField<string> }>;
  form: Form<{
    orderNumber: FormField<string>;
    lot: FormField<string>;
    operator: FormField<string>;
    beforeKg: FormField<number | null>;
  }>;
  /** As it stands, with what the job has brought. */
  plan: RackPlan;
  choose(choices: Choices): void;
  dirty: boolean;
  /** The plan as typed; or null, and from then on refusals show. */
  submit(): RackPlan | null;
};

/** A rack plan while it is being typed. What is not typed or chosen follows the job. */
export function useRackDraft(start: RackPlan, jobs: Pick<JobList, "named">): RackDraft {
  const [chosen, setChosen] = useState<Choices>({});
  const job = useForm({ job: textField(LABEL_RULE, start.job) });
  const brought = changePlan(start, { ...job.values, ...chosen }, jobs);
  const form = useForm({
    orderNumber: textField(LABEL_RULE, orderUnder(start, brought.job, jobs)),
    lot: textField(LABEL_RULE, brought.lot),
    operator: textField(LABEL_RULE, start.operator),
    beforeKg: numberField(WEIGH_IN_RULES.beforeKg, start.beforeKg),
  });
  const { orderNumber, ...typed } = form.values;
  const plan = { ...brought, ...typed, ...(start.orderNumber !== undefined && { orderNumber }) };
  const choices = Object.keys(chosen) as (keyof Choices)[];
  return {
    job,
    form,
    plan,
    choose: (more) => setChosen({ ...chosen, ...more }),
    dirty: job.dirty || form.dirty || choices.some((name) => plan[name] !== start[name]),
    submit: () => ([job.submit(), form.submit()].every(Boolean) ? plan : null),
  };
}
