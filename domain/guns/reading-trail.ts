import type { TimeSource } from "@/core/clock";
import type { Reading } from "@/domain/guns/gun";

const TRAIL_MS = 60_000;

type ReadingTrail = {
  /** Keeps the reading unless it is doubled or stale. `starved`: none has been kept for a while. */
  admit(reading: Reading, elapsed: number, starved: boolean): boolean;
  lastMinute(): { at: number; reading: Reading }[];
};

/** A gun's last minute of readings, which only ever moves forwards. */
export function createReadingTrail(clock: TimeSource): ReadingTrail {
  const readings: Reading[] = [];
  const arrivals: number[] = [];
  let trimmedAt = 0;
  let newestBoot: number | null = null;
  let newestTickMs = 0;
  let earlierBoot: number | null = null;
  let doubted: Reading | null = null;

  function trim(now: number): void {
    const first = arrivals.findIndex((elapsed) => elapsed >= now - TRAIL_MS);
    for (const list of [readings, arrivals]) list.splice(0, first < 0 ? list.length : first);
    trimmedAt = now;
  }

  return {
    admit(reading, elapsed, starved) {
      const { boot, tickMs } = reading;
      if (boot === newestBoot ? tickMs <= newestTickMs : boot === earlierBoot) {
        // When nothing but "stale" readings come, and they rise, the odd one was the one kept.
        const rises = boot === doubted?.boot && tickMs > doubted.tickMs;
        doubted = starved ? reading : null;
        if (!starved || !rises) return false;
      }
      if (boot !== newestBoot) earlierBoot = newestBoot;
      newestBoot = boot;
      newestTickMs = tickMs;
      doubted = null;
      readings.push(reading);
      arrivals.push(elapsed);
      if (elapsed - trimmedAt > TRAIL_MS) trim(elapsed);
      return true;
    },
    lastMinute() {
      const elapsed = clock.elapsed();
      const wallAtZero = clock.now() - elapsed;
      trim(elapsed);
      return readings.map((reading, index) => ({
        at: wallAtZero + (arrivals[index] ?? 0),
        reading,
      }));
    },
  };
}
