import type { RunFilter } from "@/domain/history/history-filter";
import type { HistoryKey, RunHistory } from "@/domain/ports/run-history";
import type { RunRecord } from "@/domain/runs/run";

/** The latest completed runs, newest first. A page at a time, so that recording goes on between. */
export async function readLatestRuns(
  history: RunHistory,
  filter: RunFilter,
  most = Infinity,
): Promise<RunRecord[]> {
  const runs: RunRecord[] = [];
  let after: HistoryKey | null = null;
  do {
    const page = await history.page(filter, after);
    runs.push(...page.runs);
    after = page.next;
  } while (after && runs.length < most);
  return runs.slice(0, most);
}
