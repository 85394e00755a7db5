import { clamp } from "@/core/numbers";
import type { Span } from "@/core/span";

/** The part that is shown. Without `to` it keeps to the end, which moves while a run is open. */
export type Zoom = { spanMs: number; to: number | null };

/** Ten samples, far enough apart to tell each from the next. */
export const NARROWEST_MS = 10_000;

export const WHOLE: Zoom = { spanMs: Number.POSITIVE_INFINITY, to: null };

export const lengthOf = ({ fromMs, toMs }: Span): number => toMs - fromMs;

/** With both its ends, since the cursor may rest on either. */
export const holds = ({ fromMs, toMs }: Span, at: number): boolean => at >= fromMs && at <= toMs;

export const meets = (a: Span, b: Span): boolean => a.toMs >= b.fromMs && a.fromMs <= b.toMs;

export const shareAt = (span: Span, at: number): number => (at - span.fromMs) / lengthOf(span);

export const instantAt = (span: Span, share: number): number =>
  span.fromMs + clamp(share, 0, 1) * lengthOf(span);

export function shownSpan(whole: Span, zoom: Zoom): Span {
  const spanMs = Math.min(zoom.spanMs, lengthOf(whole));
  const to = clamp(zoom.to ?? whole.toMs, whole.fromMs + spanMs, whole.toMs);
  return { fromMs: to - spanMs, toMs: to };
}

/** Shows `spanMs`, with the instant `at` this share of the way across, as far as the ends allow. */
export function zoomAround(whole: Span, spanMs: number, at: number, share = 0.5): Zoom {
  const span = Math.max(NARROWEST_MS, Math.round(spanMs));
  if (span >= lengthOf(whole)) return WHOLE;
  const to = Math.round(at + span * (1 - share));
  return { spanMs: span, to: to >= whole.toMs ? null : to };
}

const SLOTS_SHOWN = 512;
const SLOTS_A_BLOCK = 64;
const FINEST_SLOT_MS = 128;

/**
 * The offsets to read for the shown part. Slots are a power of two wide and come in whole blocks, with
 * one to spare on each side, so a drag reads seldom and the trace does not shimmer as it moves.
 */
export function readingPlan(
  shown: Span,
  startedAt: number,
): Span & { slotMs: number; points: number } {
  const slotMs = Math.max(FINEST_SLOT_MS, 2 ** Math.ceil(Math.log2(lengthOf(shown) / SLOTS_SHOWN)));
  const blockMs = slotMs * SLOTS_A_BLOCK;
  const first = Math.max(0, Math.floor((shown.fromMs - startedAt) / blockMs) - 1);
  const last = Math.max(first + 1, Math.ceil((shown.toMs - startedAt) / blockMs) + 1);
  return {
    fromMs: first * blockMs,
    toMs: last * blockMs - 1,
    slotMs,
    points: (last - first) * SLOTS_A_BLOCK,
  };
}
