import { spanOf } from "@/domain/analysis/periods";
import type { DateRange } from "@/domain/history/history-filter";

/** The start of the last local day that the range takes in. */
export const lastDayOf = ({ toMs }: DateRange): number | null =>
  toMs === null ? null : spanOf("day", toMs - 1).fromMs;

/** A first day after the last one takes the last one along, so that no range runs backwards. */
export const withFirstDay = ({ toMs }: DateRange, day: number): DateRange => ({
  fromMs: day,
  toMs: toMs === null ? null : Math.max(toMs, spanOf("day", day).toMs),
});

export const withLastDay = ({ fromMs }: DateRange, day: number): DateRange => ({
  fromMs: fromMs === null ? null : Math.min(fromMs, day),
  toMs: spanOf("day", day).toMs,
});
