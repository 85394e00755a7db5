import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { RackPlan } from "@/domain/jobs/rack-plan";

/** "Garden gates · RAL 9005 matte · lot 2291 · Ana · 148.20 kg before"; empty for an empty plan. */
export function planText(
  plan: RackPlan,
  powderName: string | undefined,
  { t, format }: Wording,
): string {
  return dotted(
    plan.colourChange && t("jobs.colourChange.title"),
    plan.job,
    powderName,
    plan.lot && t("jobs.field.lotShort", { lot: plan.lot }),
    plan.operator,
    plan.beforeKg !== null &&
      t("runs.plan.beforeShort", { weight: format.amount("mass", plan.beforeKg) }),
  );
}
