import type { Measure } from "@/components/timeline/readout-view";
import type { Band } from "@/components/timeline/trace-shapes";
import { lengthOf } from "@/components/timeline/viewport";
import type { Wording } from "@/components/wording";
import type { Span } from "@/core/span";
import { MEASURE_KINDS } from "@/domain/units/quantities";

export type Tick = { value: number; label: string };

const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;
const TIME_STEPS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((seconds) => seconds * 1000),
  ...[1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720].map((minutes) => minutes * MINUTE_MS),
];
/** Room for "08:27:50 AM". */
const LABEL_WIDTH = 88;
const VALUE_STEPS_MAX = 4;

/** Round times of the device's own day, as many as fit. */
export function timeTicks(shown: Span, width: number, { format }: Wording): Tick[] {
  const leastMs = (lengthOf(shown) * LABEL_WIDTH) / Math.max(width, LABEL_WIDTH);
  const stepMs = TIME_STEPS_MS.find((ms) => ms >= leastMs) ?? Math.ceil(leastMs / DAY_MS) * DAY_MS;
  const style = stepMs < MINUTE_MS ? "timeWithSeconds" : stepMs < DAY_MS ? "time" : "day";
  const zoneMs = new Date(shown.fromMs).getTimezoneOffset() * MINUTE_MS;
  const ticks: Tick[] = [];
  const first = Math.ceil((shown.fromMs - zoneMs) / stepMs) * stepMs + zoneMs;
  for (let at = first; at <= shown.toMs; at += stepMs) {
    ticks.push({ value: at, label: format.instant(style, at) });
  }
  return ticks;
}

/** From 0 to above the highest value, round in the displayed unit. Values stay as stored. */
export function valueTicks(bands: readonly Band[], measure: Measure, { format }: Wording): Tick[] {
  const kind = MEASURE_KINDS[measure];
  const highest = format.toShown(kind, Math.max(0, ...bands.map((band) => band.max))) || 1;
  const decade = 10 ** Math.floor(Math.log10(highest / VALUE_STEPS_MAX));
  const step = decade * ([1, 2, 5].find((one) => one * decade * VALUE_STEPS_MAX >= highest) ?? 10);
  return Array.from({ length: Math.ceil(highest / step) + 1 }, (_, index) => ({
    value: format.toStored(kind, index * step),
    label: format.number(index * step),
  }));
}
