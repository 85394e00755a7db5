import { useStoredQuery, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { planAfter } from "@/domain/recording/new-run";
import type { RackPlan } from "@/domain/recording/recorder";

export type NextRack = {
  plan: RackPlan;
  /** Null returns to the last run's job and powder. */
  change(plan: RackPlan | null): void;
};

/** What the next Start at a gun or group will record: the last run's job and powder, until changed. */
export function useRackPlan(subjectId: string): NextRack {
  const { plannedRacks } = useWorkspace();
  const latest = useStoredQuery(["latestRun"], ({ runs }) => runs.latest());
  const chosen = useSignal(plannedRacks)[subjectId];
  return {
    plan: chosen ?? planAfter(latest.data),
    change: (plan) => plannedRacks.set({ ...plannedRacks.get(), [subjectId]: plan }),
  };
}
