import type { SpanBounds } from "@/core/span";

/** A run belongs to the period in which it ended; an open one, to where it has got. */
export type HistoryFilter = SpanBounds & {
  /** Words that must all be in its job, customer, order, lot or note. */
  search: string | null;
  jobId: string | null;
  serial: string | null;
  groupId: string | null;
  needsWeight: boolean;
};

/** Any of History's filters, or the runs behind a figure. A blank or false one admits all. */
export type RunFilter = Partial<
  HistoryFilter & {
    runIds: readonly number[];
    recordedBy: string;
    runId: number;
    powderId: string;
    sound: boolean;
    customers: readonly string[];
    orderNumber: string;
    colourChange: boolean;
    racksOnly: boolean;
  }
>;

export const ALL_DATES: SpanBounds = { fromMs: null, toMs: null };

export const NO_FILTER: HistoryFilter = {
  ...ALL_DATES,
  search: null,
  jobId: null,
  serial: null,
  groupId: null,
  needsWeight: false,
};

export const isFiltered = (filter: RunFilter): boolean =>
  Object.values(filter).some((value) => value !== null && value !== false);
