import { type ReactNode, useState } from "react";
import { PlanButton } from "@/components/racks/plan-button";
import { relabelEdit } from "@/components/racks/relabel";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useWorkspace } from "@/composition/react";
import { useConfirm } from "@/design-system";
import { pricesWithPowder } from "@/domain/costs/prices";
import { planAfter } from "@/domain/recording/new-run";
import type { RackPlan } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { RackSheet } from "@/screens/racks/rack-sheet";
import { useAppNavigation } from "@/screens/routes";

/** A run's job and powder, and the sheet that changes them. */
export function RunLabelRow({ run }: { run: RunRecord }): ReactNode {
  const { t, format } = useWording();
  const { runs, powders, prices } = useWorkspace();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { attempt } = useAttempt();
  const [editing, setEditing] = useState(false);

  /** A completed run keeps its price, so a powder that costs something else needs saying. */
  async function offerRepricing(powderId: string | null): Promise<void> {
    const listed = pricesWithPowder(prices.get(), powderId ? powders.find(powderId) : undefined);
    const kept = format.pricePerUnit("powderPrice", run.prices.powderPerKg, run.prices.currency);
    const today = format.pricePerUnit("powderPrice", listed.powderPerKg, listed.currency);
    if (listed.powderPerKg === null || kept === today) return;
    const reprice = await confirm({
      title: t("runs.prices.keptTitle"),
      message: t("runs.prices.keptBody", { kept, today }),
      confirmLabel: t("runs.prices.title"),
      cancelLabel: t("runs.prices.keep"),
    });
    if (reprice) navigation.navigate("CorrectPrices", { runId: run.id });
  }

  async function save(plan: RackPlan): Promise<void> {
    const edit = relabelEdit(run, plan, powders.get());
    if (!(await attempt(() => runs.edit(run.id, edit)))) return;
    setEditing(false);
    if (edit.powder !== undefined && run.endedAt !== null) await offerRepricing(plan.powderId);
  }

  return (
    <>
      <PlanButton text={dotted(run.job, run.powder?.name)} onPress={() => setEditing(true)} />
      {editing && (
        <RackSheet
          withoutWeight
          title={t("runs.plan.title")}
          confirmLabel={t("common.done")}
          plan={planAfter(run)}
          ownPowder={run.powder}
          onConfirm={save}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
