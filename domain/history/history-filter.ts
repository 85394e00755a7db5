import type { SpanBounds } from "@/core/span";

/** A run belongs to the period in which it ended; an open one, to where it has got. */
export type HistoryFilter = SpanBounds & {
  serial: string | null;
  groupId: string | null;
  needsWeight: boolean;
};

/** Any of History's filters, or the runs behind a figure. A blank or false one admits all. */
export type RunFilter = Partial<
  HistoryFilter & { runIds: readonly number[]; recordedBy: string; jobId: string }
>;

export const ALL_DATES: SpanBounds = { fromMs: null, toMs: null };

export const NO_FILTER: HistoryFilter = {
  ...ALL_DATES,
  serial: null,
  groupId: null,
  needsWeight: false,
};

export const isFiltered = (filter: HistoryFilter): boolean =>
  Object.values(filter).some((value) => value !== null && value !== false);
