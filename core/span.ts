/** From one instant up to, but not including, another. */
export type Span = { fromMs: number; toMs: number };

/** What a span may be limited to. A blank side sets no limit. */
export type SpanBounds = { fromMs: number | null; toMs: number | null };

export const isWithin = (span: Span, instant: number): boolean =>
  instant >= span.fromMs && instant < span.toMs;
