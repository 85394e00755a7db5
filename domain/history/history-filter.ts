import type { Span, SpanBounds } from "@/core/span";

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
    recordedBy: string;
    runId: number;
    customers: readonly string[];
    orderNumber: string;
    colourChange: boolean;
    racksOnly: boolean;
    noJob: boolean;
    /** Empty for the default powder. */
    powderId: string;
    settings: string;
    /** Complete and plausibly weighed. */
    sound: boolean;
    /** A rack with powder and no missing data. */
    whole: boolean;
    /** One of these guns shared its weight with others. */
    sharedBy: readonly string[];
    /** This gun has its weight to itself. */
    weighedAlone: string;
    /** Some of its samples fall in this span, which begins and ends on quarter-hours. */
    usedIn: Span;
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
