import type { TimeSource } from "@/core/clock";
import type { Reading } from "@/domain/guns/gun";

/** A gun lost for longer than this interrupts its session. */
const LOST_AFTER_MS = 30_000;
/** A tick this far back is no late frame: the gun restarted and drew the same boot number. */
const LONGEST_DELAY_MS = 120_000;

const secondOf = (tickMs: number): number => Math.floor(tickMs / 1000);

/** Decides which of a gun's readings become samples, and how far apart they are. */
export class Cadence {
  private readonly clock: TimeSource;
  /** The last sample. After a restart only its wall-clock arrival is known. */
  private kept: Reading | null = null;
  private keptWallAt: number;
  private keptElapsed: number | null = null;
  /** The last sign of life: a fresh reading, or else Start or Resume. */
  private heardTickMs: number | null = null;
  private heardElapsed: number;

  constructor(clock: TimeSource, lastSampleWallAt = clock.now()) {
    this.clock = clock;
    this.keptWallAt = lastSampleWallAt;
    this.heardElapsed = clock.elapsed();
  }

  get lastWallAt(): number {
    return this.keptWallAt;
  }

  /** Gives the gun its full time again before it counts as lost. */
  expectFromNow(): void {
    this.heardTickMs = null;
    this.heardElapsed = this.clock.elapsed();
  }

  /** How much more silence makes the gun lost. */
  graceLeftMs(): number {
    return this.heardElapsed + LOST_AFTER_MS + 1 - this.clock.elapsed();
  }

  isLost(): boolean {
    return this.graceLeftMs() <= 0;
  }

  sinceLastSampleMs(): number {
    return this.keptElapsed === null
      ? Math.max(0, this.clock.now() - this.keptWallAt)
      : this.clock.elapsed() - this.keptElapsed;
  }

  /** The milliseconds since the last sample, if this reading is the next one. */
  admit(reading: Reading): number | "skip" | "lost" {
    const { kept, heardTickMs } = this;
    const { tickMs } = reading;
    const sameTick =
      kept !== null && kept.boot === reading.boot && tickMs > kept.tickMs - LONGEST_DELAY_MS;
    if (sameTick && tickMs <= (heardTickMs ?? kept.tickMs)) return "skip";
    const lost =
      sameTick && heardTickMs !== null ? tickMs - heardTickMs > LOST_AFTER_MS : this.isLost();
    if (lost) return "lost";

    this.heardTickMs = tickMs;
    this.heardElapsed = this.clock.elapsed();
    if (sameTick && secondOf(tickMs) === secondOf(kept.tickMs)) return "skip";
    const gapMs = sameTick ? tickMs - kept.tickMs : Math.max(1, this.sinceLastSampleMs());
    this.kept = reading;
    this.keptWallAt = this.clock.now();
    this.keptElapsed = this.heardElapsed;
    return gapMs;
  }
}
