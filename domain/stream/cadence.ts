import type { Reading } from "@/domain/guns/gun";
import type { Place } from "@/domain/stream/stream";
import { IN_STEP_MS, type StreamClock } from "@/domain/stream/stream-clock";

/** No frame is later than this, so a tick that is further ahead of the clock has jumped. */
const LONGEST_DELAY_MS = 120_000;
const USUAL_DELAY_MS = 250;
/** A slow tick is brought back to stream time by this share of each interval. */
const SLEW = 1 / 50;

const { abs, floor, max, min } = Math;

function slewOf(tickedMs: number, lateMs: number): number {
  const mostMs = floor(tickedMs * SLEW);
  return lateMs - mostMs <= IN_STEP_MS ? mostMs : 0;
}

export type Tick = Pick<Reading, "boot" | "tickMs">;

/** Decides which of a gun's readings become samples, and where in its stream they lie. */
export class Cadence {
  /** Of the last sample. */
  tick: Tick | null;
  /** Nothing could measure the gap before the last sample. */
  gapUnknown = false;
  /** When a reading last arrived, kept or not. */
  heardAt = Number.NEGATIVE_INFINITY;
  private readonly time: StreamClock;
  /** How long after its place the last sample arrived; blank for one from before the launch. */
  private lateMs: number | null = null;

  constructor(time: StreamClock, tick: Tick | null) {
    this.time = time;
    this.tick = tick;
  }

  /** Blank for a second reading within one second. */
  place(reading: Tick, last: Place | null): Place | null {
    const { tick, time } = this;
    const { boot, tickMs } = reading;
    const tickedMs = tick?.boot === boot ? tickMs - tick.tickMs : 0;
    if (tickedMs > 0 && tickedMs <= tickMs % 1000) {
      this.heardAt = time.now();
      return null;
    }
    const now = time.settle(last && tickedMs > 0 ? last.at + tickedMs : undefined);
    const place = last ? this.after(last, tickedMs, now) : { at: now, offsetMs: now };
    this.heardAt = now;
    this.tick = reading;
    this.lateMs = now - place.at;
    return place;
  }

  private after({ at, offsetMs }: Place, tickedMs: number, now: number): Place {
    const wasLateMs = this.lateMs;
    const sinceMs = max(1, now - at);
    const lateMs = sinceMs - tickedMs;
    if (wasLateMs === null) {
      this.gapUnknown = tickedMs <= 0 && this.time.lostTrackSince(at);
      return { at: at + sinceMs, offsetMs: offsetMs + (tickedMs > 0 ? tickedMs : sinceMs) };
    }
    const jumped = lateMs < -LONGEST_DELAY_MS;
    this.gapUnknown = jumped;
    // Late frames catch up. Those of a tick that stood still stay as late as they are.
    const stoodStill = wasLateMs > IN_STEP_MS && abs(lateMs - wasLateMs) <= tickedMs / 4;
    if (tickedMs <= 0 || stoodStill || jumped) {
      return { at: at + sinceMs, offsetMs: offsetMs + sinceMs };
    }
    const slewMs = lateMs > USUAL_DELAY_MS ? slewOf(tickedMs, lateMs) : 0;
    return { at: at + min(sinceMs, tickedMs + slewMs), offsetMs: offsetMs + tickedMs };
  }
}
