import type { TimeSource } from "@/core/clock";

/** Stands in for the time that the app was closed, if the wall clock went back meanwhile. */
const UNKNOWN_DOWNTIME_MS = 30_000;
/** Below this, a tick and the clock differ by the radio's delays. */
export const IN_STEP_MS = 2000;

export type ClockMark = { at: number; wallAt: number };

/**
 * Stream time: the device's steady clock, carried on through restarts. While the app was closed or
 * the device slept, only the wall clock ran, and the user can move that. So such time is a guess,
 * which a gun's tick corrects if one is heard before anything is built on it.
 */
export class StreamClock {
  /** Where the app was closed, if the wall clock then went back and no tick has told for how long. */
  private lostTrackAt: number | null;
  private readonly clock: TimeSource;
  private readonly closedAt: ClockMark | null;
  private baseMs: number;
  /** Blank once it is no longer in doubt. */
  private downtimeMs: number | null = null;
  private settledSleepMs: number;
  /** Taken off on a tick's word. The frame may only have been late, and then later ones give it back. */
  private rewoundMs = 0;

  constructor(clock: TimeSource, last: ClockMark | null) {
    this.clock = clock;
    this.closedAt = last;
    const closedMs = last ? clock.now() - last.wallAt : 0;
    this.lostTrackAt = last && closedMs < 0 ? last.at : null;
    if (last) this.downtimeMs = closedMs < 0 ? UNKNOWN_DOWNTIME_MS : closedMs;
    this.baseMs = (last?.at ?? clock.now()) + (this.downtimeMs ?? 0) - clock.elapsed();
    this.settledSleepMs = this.sleptMs();
  }

  now(): number {
    return this.baseMs + this.clock.elapsed();
  }

  /** A guess is not stored, so that a tick can still correct it after another launch. */
  mark(): ClockMark {
    if (this.closedAt && this.downtimeMs !== null) return this.closedAt;
    return { at: this.now(), wallAt: this.clock.now() };
  }

  /** Nothing can say how much time has passed since this instant. */
  lostTrackSince(at: number): boolean {
    return this.lostTrackAt !== null && at <= this.lostTrackAt;
  }

  get inDoubt(): boolean {
    return this.downtimeMs !== null || this.sleptMs() - this.settledSleepMs > IN_STEP_MS;
  }

  /** The present, for something that will be stored. `byTick` is the present as a gun has it. */
  settle(byTick?: number): number {
    const { downtimeMs } = this;
    const sleptMs = this.sleptMs();
    const now = this.now();
    // Nothing is a guess, as at nearly every reading.
    if (downtimeMs === null && sleptMs === this.settledSleepMs && this.rewoundMs === 0) return now;
    const errorMs = (byTick ?? now) - now;
    let correctionMs = 0;
    if (errorMs < (downtimeMs === null ? -IN_STEP_MS : 0)) {
      correctionMs = Math.max(errorMs, this.settledSleepMs - sleptMs - (downtimeMs ?? 0));
    } else if (errorMs > 0) {
      correctionMs = downtimeMs === null ? Math.min(errorMs, this.rewoundMs) : errorMs;
    }
    if (downtimeMs === null) this.rewoundMs -= correctionMs;
    else if (byTick !== undefined) this.lostTrackAt = null;
    this.baseMs += correctionMs;
    this.downtimeMs = null;
    this.settledSleepMs = sleptMs;
    return now + correctionMs;
  }

  private sleptMs(): number {
    return this.clock.slept?.() ?? 0;
  }
}
