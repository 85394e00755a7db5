import { QUARTER_MS } from "@/domain/recording/tally";

export const GRAINS = ["hour", "day", "month"] as const;
export type Grain = (typeof GRAINS)[number];

/** From one instant up to, but not including, another. */
export type Span = { fromMs: number; toMs: number };

/** The local day, month or year that is shown by the hour, day or month. */
export type Period = Span & { grain: Grain };

// Each start is built from the calendar: adding to a day that began at 01:00 would keep that hour.
function startNear(grain: Grain, instant: number, steps: number): number {
  const at = new Date(instant);
  const [year, month, day] = [at.getFullYear(), at.getMonth(), at.getDate()];
  if (grain === "hour") return new Date(year, month, day + steps).getTime();
  if (grain === "day") return new Date(year, month + steps, 1).getTime();
  return new Date(year + steps, 0, 1).getTime();
}

/** The period that holds this instant, or the one so many steps from it. */
export function periodAt(grain: Grain, instant: number, steps = 0): Period {
  return {
    grain,
    fromMs: startNear(grain, instant, steps),
    toMs: startNear(grain, instant, steps + 1),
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
  day: (fromMs) => startNear("hour", fromMs, 1),
  month: (fromMs) => startNear("day", fromMs, 1),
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

export const isWithin = (span: Span, instant: number): boolean =>
  instant >= span.fromMs && instant < span.toMs;
