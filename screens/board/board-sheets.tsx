import { type ReactNode, useSyncExternalStore } from "react";
import { useWording } from "@/components/wording";
import { useDeviceFeatures, useWorkspace } from "@/composition/react";
import type { WritableSignal } from "@/core/signal";
import { useToaster } from "@/design-system";
import type { GroupRuns } from "@/domain/batch/group-runs";
import type { BatchPlan } from "@/domain/batch/plan";
import type { GunGroup } from "@/domain/catalogue/entries";
import type { RackPlan } from "@/domain/jobs/rack-plan";
import type { StartReport, StartRequest } from "@/domain/recording/recorder";
import { BagTestsSheet } from "@/screens/bag-test/bag-tests-sheet";
import { ChangeSheet, type ChangeStep } from "@/screens/batch/change-sheet";
import { SetupsSheet } from "@/screens/batch/setups-sheet";
import { NextRackSheet } from "@/screens/board/next-rack-sheet";
import { StartedSheet } from "@/screens/board/started-sheet";
import type { GunSelection } from "@/screens/board/use-selection";
import { RackPlanSheet } from "@/screens/racks/rack-plan-row";
import type { RackWork } from "@/screens/racks/use-rack-work";

export type BoardSheet =
  | ChangeStep
  | { name: "setups" }
  | { name: "bagTests" }
  | { name: "plan" }
  | { name: "nextRack" }
  | { name: "started"; report: StartReport; next?: ChangeStep };

/** A signal and not the board's state, so that a sheet opens and closes without redrawing the board. */
type OpenSheet = WritableSignal<BoardSheet | null>;

/** A toast when every gun records, and otherwise a sheet of those that do not, before `next`. */
export function useStartReport(sheet: OpenSheet): (report: StartReport, next?: ChangeStep) => void {
  const { t } = useWording();
  const toast = useToaster();
  return (report, next) => {
    const results = Object.values(report.guns);
    const total = results.length;
    const all = results.every(({ status }) => status === "recording");
    if (all) toast(t("groups.started.title", { count: total, total }));
    sheet.set(all ? (next ?? null) : { name: "started", report, next });
  };
}

type Props = {
  sheet: OpenSheet;
  group: GunGroup;
  runs: GroupRuns;
  selection: GunSelection;
  racks: RackWork;
};

export function BoardSheets({ sheet, group, runs, selection, racks }: Props): ReactNode {
  const { batches, recorder } = useWorkspace();
  const { haptics } = useDeviceFeatures();
  const tell = useStartReport(sheet);
  // Not held back under another screen, since a sheet that leads there must still close.
  const open = useSyncExternalStore(sheet.watch, sheet.get);
  const run = runs.own;
  const serials = selection.ids?.length ? selection.ids : group.serials;
  const close = (): void => sheet.set(null);

  function send(plan: BatchPlan): void {
    batches.of(group.id).send(plan);
    // A selection that lingered would quietly leave guns out of the next change.
    if (selection.ids) selection.set(null);
  }

  function nextRack(runId: number, request: RackPlan & StartRequest, plan: BatchPlan | null): void {
    tell(recorder.nextRack(runId, request), plan ? { name: "results" } : undefined);
    racks.change(null);
    if (plan) send(plan);
    else {
      haptics.confirm();
      racks.offerSetpoints(request);
    }
  }

  if (!open) return null;
  switch (open.name) {
    case "setups":
      return (
        <SetupsSheet
          group={group}
          onPick={(action) => sheet.set({ name: "preview", action, from: "setups" })}
          onClose={close}
        />
      );
    case "bagTests":
      return (
        <BagTestsSheet
          serials={serials}
          onPropose={(action) => sheet.set({ name: "preview", action })}
          onClose={close}
        />
      );
    case "plan":
      return <RackPlanSheet rack={racks} onClose={close} />;
    case "nextRack":
      return (
        run && (
          <NextRackSheet
            run={run.record}
            memberIds={group.serials}
            heldIds={runs.others.flatMap((other) => other.serials)}
            plan={racks.plan}
            onColourChange={(next, serials) => tell(racks.startColourChange(next, serials))}
            onConfirm={(request, plan) => nextRack(run.record.id, request, plan)}
            onClose={close}
          />
        )
      );
    case "started":
      return (
        <StartedSheet report={open.report} run={run} onClose={() => sheet.set(open.next ?? null)} />
      );
    default:
      return (
        <ChangeSheet step={open} group={group} serials={serials} onStep={sheet.set} onSend={send} />
      );
  }
}
