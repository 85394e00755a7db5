import type { NamedRef } from "@/domain/catalogue/entries";
import type { HistoryFilter } from "@/domain/history/history-filter";
import type { RunRecord } from "@/domain/runs/run";

/** A place in the list, which stays valid while runs are added and deleted. */
export type HistoryKey = { endedAt: number; runId: number };

export type HistoryPage = { runs: RunRecord[]; next: HistoryKey | null };

/** Every gun and group that has a run, under the name of its latest one. */
export type RecordedNames = { guns: NamedRef[]; groups: NamedRef[] };

/** Lists of completed runs, the last to end first. */
export type RunHistory = {
  page(filter: HistoryFilter, after: HistoryKey | null): Promise<HistoryPage>;
  /** Those of these runs that still exist. */
  pageAmong(runIds: readonly number[], after: HistoryKey | null): Promise<HistoryPage>;
  names(): Promise<RecordedNames>;
};
