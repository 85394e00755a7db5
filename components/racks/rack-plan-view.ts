import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { Choice } from "@/design-system";
import type { NamedRef, Powder } from "@/domain/catalogue/entries";
import { nameKey } from "@/domain/input/text-rule";
import type { RackPlan } from "@/domain/recording/recorder";

/** Stands for "no powder" in a picker, whose values are strings. */
export const NO_POWDER = "none";

const SUGGESTED_JOBS = 4;

/** "Garden gates · RAL 9005 matte · 148.20 kg before"; empty for an empty plan. */
export function planText(plan: RackPlan, powders: readonly Powder[], wording: Wording): string {
  const { t, format } = wording;
  return dotted(
    plan.job,
    powders.find((powder) => powder.id === plan.powderId)?.name,
    plan.beforeKg !== null &&
      t("runs.plan.beforeShort", { weight: format.amount("mass", plan.beforeKg) }),
  );
}

export function powderChoices(powders: readonly NamedRef[], { t }: Wording): Choice<string>[] {
  return [
    { value: NO_POWDER, label: t("runs.plan.defaultPowder") },
    ...powders.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

/** Recent jobs other than the typed one, those that match it first. */
export function suggestedJobs(recent: readonly string[], typed: string): string[] {
  const key = nameKey(typed);
  const others = recent.filter((job) => job !== typed);
  const matching = others.filter((job) => nameKey(job).includes(key));
  return [...new Set([...matching, ...others])].slice(0, SUGGESTED_JOBS);
}
