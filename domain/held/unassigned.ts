import { sumOf } from "@/core/numbers";
import type { Signal } from "@/core/signal";
import type { Span } from "@/core/span";
import { periodAt } from "@/domain/analysis/periods";
import type { GunGroup, NamedRef } from "@/domain/catalogue/entries";
import { burstsOf, kgOf } from "@/domain/held/pieces";
import type { HeldSource } from "@/domain/ports/held-source";
import type { HeldPiece } from "@/domain/ports/stream-reader";

/** Unassigned spraying between two pauses, of one group's guns or of a gun that is in none. */
export type Stretch = {
  group: NamedRef | null;
  /** Those that sprayed. */
  serials: readonly string[];
  /** In stream time. */
  fromAt: number;
  toAt: number;
  /** By the wall clock. */
  startedAt: number;
  endedAt: number;
  powderKg: number;
};

export type UnassignedDay = { day: Span; powderKg: number };

/** Held powder, which is in no cost or chart. */
export type Unassigned = {
  powderKg(span: Span): Promise<number>;
  /** The local days that have any, newest first and `limit` at most; of these guns, or of all. */
  days(span: Span, serials?: readonly string[], limit?: number): Promise<UnassignedDay[]>;
  /** In the order in which they were sprayed; of these guns, or of all. */
  stretches(span: Span, serials?: readonly string[]): Promise<Stretch[]>;
};

function stretchesOf(pieces: readonly HeldPiece[], groups: readonly GunGroup[]): Stretch[] {
  const booths = new Map<GunGroup | string, HeldPiece[]>();
  for (const piece of pieces) {
    const booth = groups.find((group) => group.serials.includes(piece.serial)) ?? piece.serial;
    if (!booths.get(booth)?.push(piece)) booths.set(booth, [piece]);
  }
  const stretches = [...booths].flatMap(([booth, own]) =>
    burstsOf(own).map(({ fromAt, toAt, wallAt, pieces: inBurst }) => ({
      group: typeof booth === "string" ? null : { id: booth.id, name: booth.name },
      serials: (typeof booth === "string" ? [booth] : booth.serials).filter((serial) =>
        inBurst.some((piece) => piece.serial === serial),
      ),
      fromAt,
      toAt,
      startedAt: wallAt,
      endedAt: wallAt + toAt - fromAt,
      powderKg: kgOf(sumOf(inBurst, (piece) => piece.powder)),
    })),
  );
  return stretches.sort((a, b) => a.fromAt - b.fromAt);
}

export function createUnassigned(
  source: HeldSource,
  groups: Signal<readonly GunGroup[]>,
): Unassigned {
  return {
    powderKg: async (span) => kgOf(await source.powder(span)),
    async days({ fromMs, toMs }, serials, limit = Infinity) {
      const days: UnassignedDay[] = [];
      // Hops from day to day, so that years of history cost no more than the days that are shown.
      for (let until = toMs; days.length < limit; ) {
        const lastAt = await source.lastAt({ fromMs, toMs: until }, serials);
        if (lastAt === null) break;
        const day = periodAt("day", lastAt);
        const part = { fromMs: Math.max(fromMs, day.fromMs), toMs: Math.min(until, day.toMs) };
        days.push({ day, powderKg: kgOf(await source.powder(part, serials)) });
        until = day.fromMs;
      }
      return days;
    },
    async stretches(span, serials) {
      const pieces = await source.pieces(span);
      return stretchesOf(
        pieces.filter(({ serial }) => serials?.includes(serial) ?? true),
        groups.get(),
      );
    },
  };
}
