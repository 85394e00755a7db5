import { type ReactNode, useState } from "react";
import { PlanButton } from "@/components/racks/plan-button";
import { planText } from "@/components/racks/rack-plan-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useWorkspace } from "@/composition/react";
import { useConfirm } from "@/design-system";
import { type Prices, pricesWithPowder } from "@/domain/costs/prices";
import { planOf, type RackPlan } from "@/domain/jobs/rack-plan";
import { relabel } from "@/domain/jobs/relabel";
import type { RunRecord } from "@/domain/runs/run";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { RackSheet } from "@/screens/racks/rack-sheet";
import { useAppNavigation } from "@/screens/routes";

/** A run's job and powder, and the sheet that changes them. */
export function RunLabelRow({ run }: { run: RunRecord }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { runs, groups, jobs, powders, prices } = useWorkspace();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { attempt } = useAttempt();
  const [editing, setEditing] = useState(false);

  /** A completed run keeps its price and its recovery share, so a powder with others needs saying. */
  async function offerRepricing(powderId: string | null): Promise<void> {
    const group = groups.find(run.group?.id ?? "");
    const listed = pricesWithPowder(prices.get(), powders.find(powderId ?? ""), group);
    const worded = ({ powderPerKg, currency, recoveryPct }: Prices): string =>
      dotted(
        format.pricePerUnit("powderPrice", powderPerKg, currency),
        recoveryPct !== null &&
          t("efficiency.recovered", { share: format.amount("percent", recoveryPct) }),
      );
    const [kept, today] = [worded(run.prices), worded(listed)];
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
    const edit = relabel(run, plan, { jobs, powders });
    if (!(await attempt(() => runs.edit(run.id, edit)))) return;
    setEditing(false);
    const powderChanged = edit.powder?.id !== run.powder?.id;
    if (powderChanged && run.endedAt !== null) await offerRepricing(plan.powderId);
  }

  return (
    <>
      <PlanButton
        text={planText(planOf(run), run.powder?.name, wording)}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <RackSheet
          run={run}
          title={t("runs.plan.title")}
          confirmLabel={t("common.done")}
          plan={{ ...planOf(run), orderNumber: run.orderNumber }}
          onConfirm={save}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
