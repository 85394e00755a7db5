import { useDeviceFeatures, useWorkspace } from "@/composition/react";
import type { GunGroup } from "@/domain/catalogue/entries";
import { colourChangeBetween, planAfter, type RackPlan } from "@/domain/jobs/rack-plan";
import type { OpenRun, StartReport } from "@/domain/recording/recorder";
import type { ChangeStep } from "@/screens/batch/change-sheet";
import { useRunAgainPreview } from "@/screens/board/run-again";
import { type NextRack, useRackPlan } from "@/screens/racks/use-rack-plan";
import { useRunControls } from "@/screens/recording/use-run-controls";

/** A plan that names another job offers that job's setpoints. */
export type BoardRacks = NextRack & {
  /** The job of the open run, or else of the next. */
  job: string;
  offerSetpoints(next: RackPlan): void;
  /** Ends the open run, if there is one. `next` is kept for the rack that follows. */
  startColourChange(next: RackPlan, serials?: readonly string[]): StartReport;
};

export function useBoardRacks(
  group: GunGroup,
  run: OpenRun | null,
  onOffer: (preview: ChangeStep) => void,
): BoardRacks {
  const { jobs, recorder } = useWorkspace();
  const { haptics } = useDeviceFeatures();
  const controls = useRunControls();
  const rack = useRackPlan({ groupId: group.id }, run?.record);
  const previewOf = useRunAgainPreview(group.serials);
  const job = run ? (run.record.job?.name ?? "") : rack.plan.job;

  function offerSetpoints(next: RackPlan): void {
    if (jobs.named(next.job) === jobs.named(job) && !run?.record.colourChange) return;
    void previewOf(next.job).then((preview) => preview && onOffer(preview));
  }

  return {
    ...rack,
    job,
    offerSetpoints,
    change(plan) {
      rack.change(plan);
      if (plan) offerSetpoints(plan);
    },
    startColourChange(next, serials) {
      const plan = colourChangeBetween(rack.last, next, jobs);
      const report = run
        ? recorder.nextRack(run.record.id, { ...plan, serials })
        : controls.start({ ...plan, serials: serials ?? group.serials, group });
      if (run) haptics.confirm();
      const carriedOver = JSON.stringify(next) === JSON.stringify(planAfter(rack.last, jobs));
      if (report.runId !== null) rack.change(carriedOver ? null : next);
      return report;
    },
  };
}
