import { type ReactNode, useSyncExternalStore } from "react";
import { useStoredQuery } from "@/composition/react";
import { useGated } from "@/core/react/redraw-gate";
import type { Cancel } from "@/core/signal";
import type { RunRecord } from "@/domain/runs/run";
import { useOpenRun } from "@/screens/recording/use-open-run";
import { NoRunPage } from "@/screens/runs/no-run-page";

type Props = { runId: number; title: string; children: (run: RunRecord) => ReactNode };

const watchNothing = (): Cancel => () => {};

/** Draws its page with the run, live while that is open, and until then a page that says why not. */
export function WithRun({ runId, title, children }: Props): ReactNode {
  const live = useOpenRun(({ record }) => record.id === runId)?.live;
  const watch = useGated(live?.watch ?? watchNothing);
  const open = useSyncExternalStore(watch, () => live?.get().record);
  const query = useStoredQuery(["run", runId], ({ runs }) => runs.get(runId));
  const run = open ?? query.data;
  return run ? children(run) : <NoRunPage title={title} query={query} />;
}
