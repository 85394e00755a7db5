import { clamp } from "@/core/numbers";

/** Between two instants. */
export type Stretch = { from: number; to: number };

/** The part that is shown. Without `to` it keeps to the end, which moves while a run is open. */
export type Zoom = { spanMs: number; to: number | null };

/** Ten samples, far enough apart to tell each from the next. */
export const NARROWEST_MS = 10_000;

export const WHOLE: Zoom = { spanMs: Number.POSITIVE_INFINITY, to: null };

export const lengthOf = ({ from, to }: Stretch): number => to - from;

export const holds = ({ from, to }: Stretch, at: number): boolean => at >= from && at <= to;

export const shareAt = (stretch: Stretch, at: number): number =>
  (at - stretch.from) / lengthOf(stretch);

export const instantAt = (stretch: Stretch, share: number): number =>
  stretch.from + clamp(share, 0, 1) * lengthOf(stretch);

export function shownStretch(whole: Stretch, zoom: Zoom): Stretch {
  const spanMs = Math.min(zoom.spanMs, lengthOf(whole));
  const to = clamp(zoom.to ?? whole.to, whole.from + spanMs, whole.to);
  return { from: to - spanMs, to };
}

/** Shows `spanMs`, with the instant `at` this share of the way across, as far as the ends allow. */
export function zoomAround(whole: Stretch, spanMs: number, at: number, share = 0.5): Zoom {
  const span = Math.max(NARROWEST_MS, Math.round(spanMs));
  if (span >= lengthOf(whole)) return WHOLE;
  const to = Math.round(at + span * (1 - share));
  return { spanMs: span, to: to >= whole.to ? null : to };
}

const SLOTS_SHOWN = 512;
const SLOTS_A_BLOCK = 64;
const FINEST_SLOT_MS = 128;

/**
 * The offsets to read for a stretch. Slots are a power of two wide and come in whole blocks, with
 * one to spare on each side, so a drag reads seldom and the trace does not shimmer as it moves.
 */
export function readingPlan(
  shown: Stretch,
  startedAt: number,
): { fromMs: number; toMs: number; points: number } {
  const slotMs = Math.max(FINEST_SLOT_MS, 2 ** Math.ceil(Math.log2(lengthOf(shown) / SLOTS_SHOWN)));
  const blockMs = slotMs * SLOTS_A_BLOCK;
  const first = Math.max(0, Math.floor((shown.from - startedAt) / blockMs) - 1);
  const last = Math.max(first + 1, Math.ceil((shown.to - startedAt) / blockMs) + 1);
  return {
    fromMs: first * blockMs,
    toMs: last * blockMs - 1,
    points: (last - first) * SLOTS_A_BLOCK,
  };
}
