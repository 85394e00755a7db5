import type { Cancel } from "@/core/signal";

export type TimeSource = {
  /** Wall-clock milliseconds since 1970. The user can move it. */
  now(): number;
  /** Whole milliseconds that only ever rise. */
  elapsed(): number;
  after(delayMs: number, run: () => void): Cancel;
  /** Phones stop timers in the background while frames go on, so each frame calls this. */
  runOverdue(): void;
};

type Deadline = { dueAt: number; fire(): void };

export function createDeviceClock(): TimeSource {
  const deadlines = new Set<Deadline>();
  const elapsed = (): number => Math.floor(performance.now());
  return {
    now: () => Date.now(),
    elapsed,
    after(delayMs, run) {
      const cancel = (): void => {
        clearTimeout(timer);
        deadlines.delete(deadline);
      };
      const deadline: Deadline = {
        dueAt: elapsed() + delayMs,
        fire() {
          cancel();
          run();
        },
      };
      const timer = setTimeout(deadline.fire, delayMs);
      deadlines.add(deadline);
      return cancel;
    },
    runOverdue() {
      const now = elapsed();
      const overdue = [...deadlines].filter((deadline) => deadline.dueAt <= now);
      for (const deadline of overdue.sort((a, b) => a.dueAt - b.dueAt)) {
        if (deadlines.has(deadline)) deadline.fire();
      }
    },
  };
}

export function repeatEvery(clock: TimeSource, periodMs: number, run: () => void): Cancel {
  const again = (): void => {
    cancel = clock.after(periodMs, again);
    run();
  };
  let cancel = clock.after(periodMs, again);
  return () => cancel();
}
