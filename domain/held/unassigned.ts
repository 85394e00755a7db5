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

/** Held powder, which is in no cost or chart. */
export type Unassigned = {
  /** The local days that have any, newest first; of these guns, or of all. */
  days(span: Span, serials?: readonly string[]): Promise<{ day: Span; powderKg: number }[]>;
  /** In the order in which they were sprayed. */
  stretches(span: Span): Promise<Stretch[]>;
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
    async days(span, serials) {
      const days: { day: Span; powder: number }[] = [];
      for (const { wallAt, powder } of await source.quarters(span, serials)) {
        const last = days[days.length - 1];
        if (last && wallAt < last.day.toMs) last.powder += powder;
        else days.push({ day: periodAt("day", wallAt), powder });
      }
      return days.reverse().map(({ day, powder }) => ({ day, powderKg: kgOf(powder) }));
    },
    stretches: async (span) => stretchesOf(await source.pieces(span), groups.get()),
  };
}
