import { useState } from "react";
import { planAfter } from "@/components/runs/rack-plan-view";
import { useStoredQuery } from "@/composition/react";
import type { RackPlan } from "@/domain/recording/recorder";

export type NextRack = {
  plan: RackPlan;
  /** Null returns to the last run's job and powder. */
  change(plan: RackPlan | null): void;
};

/** What the next Start will record: the last run's job and powder until the operator changes them. */
export function useRackPlan(): NextRack {
  const latest = useStoredQuery(["latestRun"], ({ runs }) => runs.latest());
  const [chosen, change] = useState<RackPlan | null>(null);
  return { plan: chosen ?? planAfter(latest.data), change };
}
