import { type StoredPages, useStoredPages, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { isFiltered, type RunFilter } from "@/domain/history/history-filter";
import type { HistoryKey, HistoryPage } from "@/domain/ports/run-history";
import type { OpenRun } from "@/domain/recording/recorder";

/** The stored and the open runs that a filter admits. */
export function useRunPages(filter: RunFilter): {
  query: StoredPages<HistoryPage>;
  openRuns: OpenRun[];
} {
  const query = useStoredPages(
    ["history", filter],
    ({ history }, after: HistoryKey | null) => history.page(filter, after),
    (page) => page.next,
  );
  // Without a filter, an open run shows even while the disk will not take it.
  const openRuns = useSignal(useWorkspace().recorder.openRuns)
    .filter(
      ({ record }) => !isFiltered(filter) || query.data?.pages[0]?.openIds.includes(record.id),
    )
    .sort((a, b) => b.record.id - a.record.id);
  return { query, openRuns };
}
