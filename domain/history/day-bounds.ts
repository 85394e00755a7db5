import type { SpanBounds } from "@/core/span";
import { periodAt } from "@/domain/analysis/periods";

/** The start of the last local day that the range takes in. */
export const lastDayOf = ({ toMs }: SpanBounds): number | null =>
  toMs === null ? null : periodAt("day", toMs - 1).fromMs;

/** A first day after the last one takes the last one along, so that no range runs backwards. */
export const withFirstDay = ({ toMs }: SpanBounds, day: number): SpanBounds => ({
  fromMs: day,
  toMs: toMs === null ? null : Math.max(toMs, periodAt("day", day).toMs),
});

export const withLastDay = ({ fromMs }: SpanBounds, day: number): SpanBounds => ({
  fromMs: fromMs === null ? null : Math.min(fromMs, day),
  toMs: periodAt("day", day).toMs,
});
