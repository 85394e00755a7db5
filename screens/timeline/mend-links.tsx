import type { ReactNode } from "react";
import type { RunRecord } from "@/domain/runs/run";
import { useAppNavigation } from "@/screens/routes";
import { MendButtons } from "@/screens/timeline/mend-buttons";
import { useRunTrace } from "@/screens/timeline/use-traces";

/** From a completed run's summary to Split and Join, while it has all of its samples. */
export function MendLinks({ run }: { run: RunRecord }): ReactNode {
  const navigation = useAppNavigation();
  const { stories, kept } = useRunTrace(run);
  if (kept !== "all" || !stories.some((story) => story.sampled)) return null;
  return (
    <MendButtons onPress={(mend) => navigation.navigate("Timeline", { runId: run.id, mend })} />
  );
}
