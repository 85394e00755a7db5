import type { NamedRef } from "@/domain/catalogue/entries";
import type { Currency } from "@/domain/costs/prices";
import type { RunFilter } from "@/domain/history/history-filter";
import type { RunRecord } from "@/domain/runs/run";

/** A place in the list, which stays valid while runs are added and deleted. */
export type HistoryKey = { endedAt: number; runId: number };

/** `openIds` are the open runs that the filter admits. */
export type HistoryPage = { runs: RunRecord[]; openIds: number[]; next: HistoryKey | null };

/** Every gun and group that has a run, under the name of its latest one. */
export type RecordedNames = { guns: NamedRef[]; groups: NamedRef[] };

export const COST_DIMENSIONS = ["job", "customer", "powder", "booth"] as const;
export type CostDimension = (typeof COST_DIMENSIONS)[number];

/** The runs of one subject, whose id is empty for none, in one currency. */
export type SumRow = NamedRef &
  Record<"runs" | "durationMs" | "powderKg" | "incomplete" | "atLeast", number> & {
    currency: Currency;
    /** Blank when no run has a price. */
    cost: number | null;
    /** What their reclaim is worth. A gun's share of a run has none. */
    credit: number;
  };

/** Lists of completed runs, the last to end first. */
export type RunHistory = {
  page(filter: RunFilter, after: HistoryKey | null): Promise<HistoryPage>;
  /** Oldest first. With a gun in the filter, powder and cost are that gun's own. */
  sums(filter: RunFilter, by?: CostDimension | "order"): Promise<SumRow[]>;
  latestEnd(filter: RunFilter): Promise<number | null>;
  /** Counting stops at `most`. */
  count(filter: RunFilter, most: number): Promise<number>;
  /** The order numbers of a job's racks, the latest first. */
  orders(jobId: string): Promise<string[]>;
  names(): Promise<RecordedNames>;
};
