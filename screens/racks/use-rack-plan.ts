import { useStoredQuery, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { planAfter, type RackPlan } from "@/domain/jobs/rack-plan";
import type { Place } from "@/domain/ports/rack-source";
import type { RunRecord } from "@/domain/runs/run";
import { useJobs } from "@/screens/jobs/use-jobs";

export type NextRack = {
  plan: RackPlan;
  /** The run that it follows. */
  last: RunRecord | null;
  /** Null returns to what the last run hands on. */
  change(plan: RackPlan | null): void;
};

/** What the next rack at a gun or group will record: what its last run hands on, until changed. */
export function useRackPlan(place: Place, open?: RunRecord): NextRack {
  const { plannedRacks } = useWorkspace();
  const key = "groupId" in place ? place.groupId : place.serial;
  const planned = useSignal(plannedRacks)[key];
  const jobs = useJobs();
  const stored = useStoredQuery(["lastRun", place], ({ racks }) => racks.lastOf(place));
  const last = open ?? stored.data ?? null;
  return {
    plan: planned ?? planAfter(last, jobs),
    last,
    change: (plan) => plannedRacks.set({ ...plannedRacks.get(), [key]: plan }),
  };
}
