import type { ReactNode } from "react";
import type { RunRecord } from "@/domain/runs/run";
import type { OpenTimeline } from "@/screens/routes";
import { MendButtons } from "@/screens/timeline/mend-buttons";
import { useRunTrace } from "@/screens/timeline/use-traces";

/** From a completed run's summary to Split and Join, while it has all of its samples. */
export function MendLinks({ run, onOpen }: { run: RunRecord; onOpen: OpenTimeline }): ReactNode {
  const { stories, kept } = useRunTrace(run);
  if (kept !== "all" || !stories.some((story) => story.sampled)) return null;
  return <MendButtons onPress={(mend) => onOpen({ mend })} />;
}
