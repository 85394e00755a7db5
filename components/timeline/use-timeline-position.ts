import { useMemo, useState } from "react";
import {
  holds,
  instantAt,
  lengthOf,
  NARROWEST_MS,
  shownSpan,
  WHOLE,
  type Zoom,
  zoomAround,
} from "@/components/timeline/viewport";
import { clamp } from "@/core/numbers";
import type { Span } from "@/core/span";

/** From eight hours to single samples in six taps. */
const ZOOM_STEP = 4;
const PAN_STEP = 0.75;

/** The shown part and the cursor, in instants, so that both stay put from gun to gun. */
export type TimelinePosition = {
  whole: Span;
  shown: Span;
  cursor: number;
  can: Record<"zoomIn" | "zoomOut" | "earlier" | "later", boolean>;
  /** Moves the cursor, and the shown part with it if it would leave. */
  point(at: number): void;
  /** Shows `spanMs` with `at` this share of the way across, the middle by default. */
  frame(spanMs: number, at: number, share?: number): void;
  zoomIn(): void;
  zoomOut(): void;
  earlier(): void;
  later(): void;
  showWhole(): void;
};

/** The cursor rests at `restsAt` until it is placed. */
export function useTimelinePosition(whole: Span, restsAt: number): TimelinePosition {
  const [zoom, setZoom] = useState<Zoom>(WHOLE);
  const [pointed, setPointed] = useState<number | null>(null);
  // By itself the compiler makes this anew with each cursor, and every trace would be drawn again.
  const shown = useMemo(() => shownSpan(whole, zoom), [whole, zoom]);
  const spanMs = lengthOf(shown);
  const wanted = pointed ?? restsAt;
  const cursor = clamp(wanted, shown.fromMs, shown.toMs);
  const middle = instantAt(shown, 0.5);
  const frame = (span: number, at: number, share?: number): void =>
    setZoom(zoomAround(whole, span, at, share));
  // It stays the same while the cursor moves, so the list of events is not drawn again.
  const point = (at: number) => {
    const inside = clamp(Math.round(at), whole.fromMs, whole.toMs);
    setPointed(inside);
    if (!holds(shown, inside)) setZoom(zoomAround(whole, lengthOf(shown), inside));
  };
  return {
    whole,
    shown,
    cursor,
    can: {
      zoomIn: spanMs > NARROWEST_MS,
      zoomOut: spanMs < lengthOf(whole),
      earlier: shown.fromMs > whole.fromMs,
      later: shown.toMs < whole.toMs,
    },
    point,
    frame,
    zoomIn: () => frame(spanMs / ZOOM_STEP, holds(shown, wanted) ? cursor : middle),
    zoomOut: () => frame(spanMs * ZOOM_STEP, middle),
    earlier: () => frame(spanMs, middle - spanMs * PAN_STEP),
    later: () => frame(spanMs, middle + spanMs * PAN_STEP),
    showWhole: () => setZoom(WHOLE),
  };
}
