import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { heirOf, useMendLog } from "@/screens/mending/mend-log";
import { useOpenRun } from "@/screens/recording/use-open-run";
import type { ScreenProps } from "@/screens/routes";
import { NoRunPage } from "@/screens/runs/no-run-page";
import { OpenRunPage } from "@/screens/summary/open-run-page";
import { SummaryPage } from "@/screens/summary/summary-page";
import { useTraceAhead } from "@/screens/timeline/use-traces";

/** A run: live while it is open, and its summary from the moment that its end is stored. */
export function RunScreen({ route }: ScreenProps<"Run">): ReactNode {
  const { stopped = false } = route.params;
  const runId = heirOf(route.params.runId, useSignal(useMendLog().heirs));
  const { t } = useWording();
  const open = useOpenRun(({ record }) => record.id === runId);
  const readTrace = useTraceAhead();
  const stored = useStoredQuery(
    ["run", runId],
    async ({ runs, recorder }) => {
      // A read ahead of Stop's write would only hold it up. Stop itself tells of a failure.
      if (stopped) await recorder.flush().catch(() => undefined);
      const run = await runs.get(runId);
      if (run?.endedAt) await readTrace(run);
      return run;
    },
    { enabled: !open },
  );
  if (open) return <OpenRunPage run={open} />;
  if (stored.data && stored.data.endedAt !== null) {
    return <SummaryPage key={runId} stored={stored.data} stopped={stopped} />;
  }
  return <NoRunPage title={t("runs.summary.title")} query={stored} />;
}
