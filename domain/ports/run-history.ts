import type { NamedRef } from "@/domain/catalogue/entries";
import type { RunFilter } from "@/domain/history/history-filter";
import type { RunRecord } from "@/domain/runs/run";

/** A place in the list, which stays valid while runs are added and deleted. */
export type HistoryKey = { endedAt: number; runId: number };

/** `openIds` are the open runs that the filter admits. */
export type HistoryPage = { runs: RunRecord[]; openIds: number[]; next: HistoryKey | null };

/** Every gun and group that has a run, under the name of its latest one. */
export type RecordedNames = { guns: NamedRef[]; groups: NamedRef[] };

/** Lists of completed runs, the last to end first. */
export type RunHistory = {
  page(filter: RunFilter, after: HistoryKey | null): Promise<HistoryPage>;
  names(): Promise<RecordedNames>;
};
