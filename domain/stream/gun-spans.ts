import type { GunSpan } from "@/domain/stream/stream";

/** They have an interval in common; sharing the reading between them is not enough. */
export const overlap = (a: GunSpan, b: GunSpan): boolean =>
  a.serial === b.serial && Math.max(a.fromAt, b.fromAt) < Math.min(a.toAt, b.toAt);

export const common = (a: GunSpan, b: GunSpan): GunSpan => ({
  serial: a.serial,
  fromAt: Math.max(a.fromAt, b.fromAt),
  toAt: Math.min(a.toAt, b.toAt),
});

const hasIntervals = ({ fromAt, toAt }: GunSpan): boolean => fromAt < toAt;

/** The intervals of `spans` that are in none of `others`. */
export function without(spans: readonly GunSpan[], others: readonly GunSpan[]): GunSpan[] {
  let left = spans.map((span) => common(span, span)).filter(hasIntervals);
  for (const other of others) {
    left = left.flatMap((span) =>
      overlap(span, other)
        ? [
            { ...span, toAt: other.fromAt },
            { ...span, fromAt: other.toAt },
          ].filter(hasIntervals)
        : span,
    );
  }
  return left;
}
