import type { TimeSource } from "@/core/clock";
import { sumOf } from "@/core/numbers";
import { type Cancel, createSignal, type Signal, type WritableSignal } from "@/core/signal";
import { kgOf, PieceCutter } from "@/domain/held/pieces";
import type { HeldChange } from "@/domain/ports/recording-store";
import type { HeldPiece } from "@/domain/ports/stream-reader";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";
import { overlap } from "@/domain/stream/gun-spans";
import type { StreamSample } from "@/domain/stream/stream";
import type { StreamClock } from "@/domain/stream/stream-clock";

/** A spell is over after this long without powder. Parts are turned and hung in less. */
const SPELL_PAUSE_MS = 120_000;

/** What a gun has been spraying outside any session, up to now. */
export type Spell = {
  powderKg: number;
  /** By the wall clock. */
  since: number;
  /** The same in stream time, for a Start that is to include it. */
  fromAt: number;
};

type GunLedger = {
  cutter: PieceCutter;
  /** The pieces of its present spell. */
  pieces: HeldPiece[];
  spell: WritableSignal<Spell | null>;
  stopExpiry: Cancel | null;
};

/** Books the intervals that no session counts, and tells the booth that it is spraying unrecorded. */
export class HeldLedger {
  /** The guns that are in a spell. */
  readonly spraying = createSignal<readonly string[]>([]);
  private readonly clock: TimeSource;
  private readonly time: StreamClock;
  private readonly guns = new Map<string, GunLedger>();
  private readonly grown = new Set<HeldPiece>();
  private changes: HeldChange[] = [];

  constructor(clock: TimeSource, time: StreamClock, recent: readonly HeldPiece[]) {
    this.clock = clock;
    this.time = time;
    this.follow({ remove: [], add: recent });
  }

  spellOf(serial: string): Signal<Spell | null> {
    return this.of(serial).spell;
  }

  /** What the wall clock added to stream time, in the guns' first spraying from `at` on. */
  wallShiftAt(serials: readonly string[], at: number): number | null {
    const pieces = serials.flatMap((serial) => this.of(serial).pieces);
    const [first] = pieces.filter(({ toAt }) => toAt > at).sort((a, b) => a.fromAt - b.fromAt);
    return first ? first.wallAt - first.fromAt : null;
  }

  hold(serial: string, earlier: StreamSample, later: StreamSample): void {
    const gun = this.of(serial);
    const piece = gun.cutter.add(earlier, later);
    if (!piece) return;
    this.grown.add(piece);
    const goesOn = gun.pieces[gun.pieces.length - 1] === piece;
    this.show(serial, goesOn ? gun.pieces : [...gun.pieces, piece]);
  }

  /** A session has counted the gun's latest interval. */
  endSpell(serial: string): void {
    const gun = this.guns.get(serial);
    gun?.cutter.seal();
    if (gun?.pieces.length) this.show(serial, []);
  }

  /** What has been held so far will not grow, so it can be changed once it is stored. */
  seal(serial?: string): void {
    for (const gun of serial ? [this.of(serial)] : this.guns.values()) gun.cutter.seal();
  }

  /** Stores the change with the next write, after all that has been held so far. */
  change(change: HeldChange): void {
    this.changes = [...this.takeChanges(), change];
    this.follow(change);
  }

  /** Brings the spells in line with a change. */
  follow({ remove, add }: HeldChange): void {
    for (const serial of new Set([...remove, ...add].map((span) => span.serial))) {
      const kept = this.of(serial).pieces.filter((one) => !remove.some((cut) => overlap(one, cut)));
      const added = add.filter((piece) => piece.serial === serial);
      this.show(
        serial,
        [...kept, ...added].sort((a, b) => a.fromAt - b.fromAt),
      );
    }
  }

  takeChanges(): HeldChange[] {
    const { changes, grown } = this;
    if (grown.size > 0) changes.push({ remove: [], add: [...grown].map((one) => ({ ...one })) });
    grown.clear();
    this.changes = [];
    return changes;
  }

  close(): void {
    for (const gun of this.guns.values()) gun.stopExpiry?.();
  }

  private of(serial: string): GunLedger {
    let gun = this.guns.get(serial);
    if (!gun) {
      const spell = createSignal<Spell | null>(null);
      gun = { cutter: new PieceCutter(serial), pieces: [], spell, stopExpiry: null };
      this.guns.set(serial, gun);
    }
    return gun;
  }

  private show(serial: string, pieces: HeldPiece[]): void {
    const gun = this.of(serial);
    const now = this.time.now();
    let start = pieces.length;
    while ((pieces[start]?.fromAt ?? now) - (pieces[start - 1]?.toAt ?? -Infinity) < SPELL_PAUSE_MS)
      start -= 1;
    gun.pieces = pieces.slice(start);
    const [first, last] = [pieces[start], pieces[pieces.length - 1]];
    // The one interval that falls between a tap and the next reading is no spell.
    const lasts = first && last && last.toAt - first.fromAt > INTERVAL_CAP_MS;
    const powderKg = kgOf(sumOf(gun.pieces, (piece) => piece.powder));
    gun.spell.set(lasts ? { powderKg, since: first.wallAt, fromAt: first.fromAt } : null);
    if (Boolean(lasts) !== this.spraying.get().includes(serial)) {
      this.spraying.set([...this.guns].filter(([, one]) => one.spell.get()).map(([id]) => id));
    }
    if (!lasts || gun.stopExpiry) return;
    gun.stopExpiry = this.clock.after(last.toAt + SPELL_PAUSE_MS - now, () => {
      gun.stopExpiry = null;
      this.show(serial, gun.pieces);
    });
  }
}
