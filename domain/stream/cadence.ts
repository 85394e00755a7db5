import type { Reading } from "@/domain/guns/gun";
import type { Place } from "@/domain/stream/stream";
import { IN_STEP_MS, type StreamClock } from "@/domain/stream/stream-clock";

/** No frame is later than this, so a tick that is further ahead of the clock has jumped. */
const LONGEST_DELAY_MS = 120_000;
const USUAL_DELAY_MS = 250;
/** A slow tick is brought back to stream time by this share of each interval. */
const SLEW = 1 / 50;

const secondOf = (tickMs: number): number => Math.floor(tickMs / 1000);

export type Tick = Pick<Reading, "boot" | "tickMs">;

/** Decides which of a gun's readings become samples, and where in its stream they lie. */
export class Cadence {
  /** Of the last sample. */
  tick: Tick | null;
  /** Nothing could measure the gap before the last sample. */
  gapUnknown = false;
  private readonly time: StreamClock;
  /** How long after its place the last sample arrived; blank for one from before the launch. */
  private lateMs: number | null = null;

  constructor(time: StreamClock, tick: Tick | null) {
    this.time = time;
    this.tick = tick;
  }

  /** Blank for a second reading within one second. */
  place(reading: Tick, last: Place | null): Place | null {
    const { tick } = this;
    const tickedMs = tick?.boot === reading.boot ? reading.tickMs - tick.tickMs : 0;
    if (tick && tickedMs > 0 && secondOf(reading.tickMs) === secondOf(tick.tickMs)) return null;
    const now = this.time.settle(last && tickedMs > 0 ? last.at + tickedMs : undefined);
    this.gapUnknown = false;
    const place = last ? this.after(last, tickedMs, now) : { at: now, offsetMs: now };
    this.tick = { boot: reading.boot, tickMs: reading.tickMs };
    this.lateMs = now - place.at;
    return place;
  }

  private after({ at, offsetMs }: Place, tickedMs: number, now: number): Place {
    const sinceMs = Math.max(1, now - at);
    const lateMs = sinceMs - tickedMs;
    if (this.lateMs === null) {
      this.gapUnknown = tickedMs <= 0 && this.time.lostTrackSince(at);
      return { at: at + sinceMs, offsetMs: offsetMs + (tickedMs > 0 ? tickedMs : sinceMs) };
    }
    this.gapUnknown = lateMs < -LONGEST_DELAY_MS;
    // Late frames catch up. Those of a tick that stood still stay as late as they are.
    const stoodStill = this.lateMs > IN_STEP_MS && Math.abs(lateMs - this.lateMs) <= tickedMs / 4;
    if (tickedMs <= 0 || stoodStill || this.gapUnknown) {
      return { at: at + sinceMs, offsetMs: offsetMs + sinceMs };
    }
    const mostMs = Math.floor(tickedMs * SLEW);
    const slewMs = lateMs > USUAL_DELAY_MS && lateMs - mostMs <= IN_STEP_MS ? mostMs : 0;
    return { at: at + Math.min(sinceMs, tickedMs + slewMs), offsetMs: offsetMs + tickedMs };
  }
}
