import type { Span } from "@/core/span";
import { QUARTER_MS } from "@/domain/samples/tally";

export const GRAINS = ["hour", "day", "month"] as const;
export type Grain = (typeof GRAINS)[number];

/** The local day, month or year that is shown by the hour, day or month. */
export type Period = Span & { grain: Grain };

type CalendarUnit = "day" | "month" | "year";

/** Hours are shown a day at a time, days a month at a time, and months a year. */
export const PERIOD_UNITS = { hour: "day", day: "month", month: "year" } as const;
const GRAIN_WITHIN: Record<CalendarUnit, Grain> = { day: "hour", month: "day", year: "month" };

// Each start is built from the calendar: adding to a day that began at 01:00 would keep that hour.
function startOf(unit: CalendarUnit, instant: number, steps: number): number {
  const at = new Date(instant);
  const [year, month, day] = [at.getFullYear(), at.getMonth(), at.getDate()];
  if (unit === "day") return new Date(year, month, day + steps).getTime();
  if (unit === "month") return new Date(year, month + steps, 1).getTime();
  return new Date(year + steps, 0, 1).getTime();
}

/** The local day, month or year that holds this instant, or the one so many steps from it. */
export function periodAt(unit: CalendarUnit, instant: number, steps = 0): Period {
  return {
    grain: GRAIN_WITHIN[unit],
    fromMs: startOf(unit, instant, steps),
    toMs: startOf(unit, instant, steps + 1),
  };
}

function hourIdentity(instant: number): string {
  const at = new Date(instant);
  return `${at.getHours()} ${at.getTimezoneOffset()}`;
}

// By instant, since a clock change can repeat an hour, skip one, or cut one short.
function nextHour(fromMs: number): number {
  let next = fromMs + QUARTER_MS;
  while (hourIdentity(next) === hourIdentity(fromMs)) next += QUARTER_MS;
  return next;
}

const NEXT_BUCKET: Record<Grain, (fromMs: number) => number> = {
  hour: nextHour,
  day: (fromMs) => startOf("day", fromMs, 1),
  month: (fromMs) => startOf("month", fromMs, 1),
};

/** The period's hours, days or months, which cover it without a gap. */
export function bucketsOf(period: Period): Span[] {
  const buckets: Span[] = [];
  for (let fromMs = period.fromMs; fromMs < period.toMs; ) {
    const toMs = NEXT_BUCKET[period.grain](fromMs);
    buckets.push({ fromMs, toMs });
    fromMs = toMs;
  }
  return buckets;
}

/** A year by its months, so that reading it does not hold up the recorder's writes; less, whole. */
export const piecesOf = (period: Period): Span[] =>
  period.grain === "month" ? bucketsOf(period) : [period];
