import { useDeviceFeatures, useWorkspace } from "@/composition/react";
import type { BatchAction } from "@/domain/batch/plan";
import { colourChangeBetween, planAfter, type RackPlan } from "@/domain/jobs/rack-plan";
import type { Place } from "@/domain/ports/rack-source";
import type { OpenRun, StartReport, StartRequest } from "@/domain/recording/recorder";
import { useRunAgainOffer } from "@/screens/racks/run-again";
import { type NextRack, useRackPlan } from "@/screens/racks/use-rack-plan";
import { useRunControls } from "@/screens/recording/use-run-controls";
import { useAppNavigation } from "@/screens/routes";

/** The racks of a board or a lone gun. A plan that names another job offers that job's setpoints. */
export type RackWork = NextRack & {
  /** The job of the open run, or else of the next. */
  job: string;
  offerSetpoints(next: RackPlan): void;
  /** Ends the open run, if there is one. `next` is kept for the rack that follows. */
  startColourChange(next: RackPlan, serials?: readonly string[]): StartReport;
};

export function useRackWork(
  place: Place,
  guns: Pick<StartRequest, "serials" | "group">,
  run: OpenRun | null,
  onOffer: (action: BatchAction) => void,
): RackWork {
  const { jobs, recorder } = useWorkspace();
  const { haptics } = useDeviceFeatures();
  const navigation = useAppNavigation();
  const controls = useRunControls();
  const rack = useRackPlan(place, run?.record);
  const offerFor = useRunAgainOffer(guns.serials);
  const job = run ? (run.record.job?.name ?? "") : rack.plan.job;

  function offerSetpoints(next: RackPlan): void {
    if (jobs.named(next.job) === jobs.named(job) && !run?.record.colourChange) return;
    // A covered screen's sheet would lie over the one in view, and would not be redrawn.
    void offerFor(next.job).then((action) => action && navigation.isFocused() && onOffer(action));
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
        : controls.start({ ...plan, ...guns, serials: serials ?? guns.serials });
      if (run) haptics.confirm();
      const carriedOver = JSON.stringify(next) === JSON.stringify(planAfter(rack.last, jobs));
      if (report.runId !== null) rack.change(carriedOver ? null : next);
      return report;
    },
  };
}
