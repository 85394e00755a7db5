import type { TimeSource } from "@/core/clock";

export type VirtualClock = TimeSource & {
  /** Fires every timer on the way, in order, without letting promises run in between. */
  advance(ms: number): void;
  /** Like `advance`, but lets promises settle at each instant where a timer fired. */
  play(ms: number): Promise<void>;
  /** Passes time with the timers stopped, as in a phone's background. */
  skip(ms: number): void;
  /** Moves the wall clock alone. */
  shiftWall(ms: number): void;
};

type Timer = { dueAt: number; run(): void };

const nextTurn = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

export function createVirtualClock(
  startsAt: number,
  settle: () => Promise<void> = nextTurn,
): VirtualClock {
  // Latest first, so that the next timer pops off the end.
  const timers: Timer[] = [];
  let elapsed = 0;
  let wallAtZero = startsAt;

  const nextDueAt = (): number => timers[timers.length - 1]?.dueAt ?? Number.POSITIVE_INFINITY;

  function fireUpTo(instant: number): void {
    while (nextDueAt() <= instant) {
      elapsed = Math.max(elapsed, nextDueAt());
      timers.pop()?.run();
    }
    elapsed = Math.max(elapsed, instant);
  }

  return {
    now: () => wallAtZero + elapsed,
    elapsed: () => elapsed,
    after(delayMs, run) {
      const timer = { dueAt: elapsed + Math.max(0, Math.ceil(delayMs)), run };
      let slot = 0;
      while ((timers[slot]?.dueAt ?? -1) > timer.dueAt) slot += 1;
      timers.splice(slot, 0, timer);
      return () => {
        const index = timers.indexOf(timer);
        if (index >= 0) timers.splice(index, 1);
      };
    },
    runOverdue() {
      // Timers due at this very instant keep their order: only those left behind by `skip` fire.
      while (nextDueAt() < elapsed) timers.pop()?.run();
    },
    advance: (ms) => fireUpTo(elapsed + ms),
    async play(ms) {
      const end = elapsed + ms;
      await settle();
      while (nextDueAt() <= end) {
        fireUpTo(nextDueAt());
        await settle();
      }
      elapsed = Math.max(elapsed, end);
    },
    skip(ms) {
      elapsed += ms;
    },
    shiftWall(ms) {
      wallAtZero += ms;
    },
  };
}
