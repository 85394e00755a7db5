import { useState } from "react";
import type { SessionStory } from "@/components/timeline/story";
import {
  holds,
  instantAt,
  lengthOf,
  NARROWEST_MS,
  type Stretch,
  shownStretch,
  WHOLE,
  type Zoom,
  zoomAround,
} from "@/components/timeline/viewport";
import { clamp } from "@/core/numbers";

/** From eight hours to single samples in six taps. */
const ZOOM_STEP = 4;
const PAN_STEP = 0.75;

/** The shown part and the cursor, in instants, so that both stay put from gun to gun. */
export type TimelinePosition = {
  shown: Stretch;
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

export function useTimelinePosition({ whole, sampled }: SessionStory): TimelinePosition {
  const [zoom, setZoom] = useState<Zoom>(WHOLE);
  const [pointed, setPointed] = useState<number | null>(null);
  const shown = shownStretch(whole, zoom);
  const spanMs = lengthOf(shown);
  // Until it is placed, the cursor rests on the newest sample. It never leaves the shown part.
  const wanted = pointed ?? sampled?.to ?? whole.to;
  const cursor = clamp(wanted, shown.from, shown.to);
  const middle = instantAt(shown, 0.5);
  const frame = (span: number, at: number, share?: number): void =>
    setZoom(zoomAround(whole, span, at, share));
  return {
    shown,
    cursor,
    can: {
      zoomIn: spanMs > NARROWEST_MS,
      zoomOut: spanMs < lengthOf(whole),
      earlier: shown.from > whole.from,
      later: shown.to < whole.to,
    },
    point(at) {
      const inside = clamp(Math.round(at), whole.from, whole.to);
      setPointed(inside);
      if (!holds(shown, inside)) frame(spanMs, inside);
    },
    frame,
    zoomIn: () => frame(spanMs / ZOOM_STEP, holds(shown, wanted) ? cursor : middle),
    zoomOut: () => frame(spanMs * ZOOM_STEP, middle),
    earlier: () => frame(spanMs, middle - spanMs * PAN_STEP),
    later: () => frame(spanMs, middle + spanMs * PAN_STEP),
    showWhole: () => setZoom(WHOLE),
  };
}
