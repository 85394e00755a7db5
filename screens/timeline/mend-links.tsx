import type { ReactNode } from "react";
import type { RunRecord } from "@/domain/runs/run";
import { useAppNavigation } from "@/screens/routes";
import { MendButtons, type MendName } from "@/screens/timeline/mend-buttons";
import { useRunTrace } from "@/screens/timeline/use-traces";

type Props = {
  run: RunRecord;
  /** A mend starts from the stored run. It resolves to whether the typing was saved. */
  saveFirst(): Promise<boolean>;
};

/** From a completed run's summary to Split and Join, while it has all of its samples. */
export function MendLinks({ run, saveFirst }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { stories, kept } = useRunTrace(run);
  if (kept !== "all" || !stories.some((story) => story.sampled)) return null;

  async function open(mend: MendName): Promise<void> {
    if (await saveFirst()) navigation.navigate("Timeline", { runId: run.id, mend });
  }

  return <MendButtons onPress={open} />;
}
