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
  let kept: { elapsed: number; reading: Reading }[] = [];
  let trimmedAt = 0;
  let newest: Reading | null = null;
  let earlierBoot: number | null = null;
  let doubted: Reading | null = null;

  const recent = (now: number): typeof kept =>
    kept.filter(({ elapsed }) => elapsed >= now - TRAIL_MS);

  return {
    admit(reading, elapsed, starved) {
      const stale =
        reading.boot === newest?.boot
          ? reading.tickMs <= newest.tickMs
          : reading.boot === earlierBoot;
      if (stale) {
        // When nothing but "stale" readings come, and they rise, the odd one was the one kept.
        const rises = reading.boot === doubted?.boot && reading.tickMs > doubted.tickMs;
        doubted = starved ? reading : null;
        if (!starved || !rises) return false;
      }
      if (newest && newest.boot !== reading.boot) earlierBoot = newest.boot;
      newest = reading;
      doubted = null;
      kept.push({ elapsed, reading });
      if (elapsed - trimmedAt > TRAIL_MS) {
        kept = recent(elapsed);
        trimmedAt = elapsed;
      }
      return true;
    },
    lastMinute() {
      const elapsed = clock.elapsed();
      const wallAtZero = clock.now() - elapsed;
      return recent(elapsed).map((entry) => ({
        at: wallAtZero + entry.elapsed,
        reading: entry.reading,
      }));
    },
  };
}
