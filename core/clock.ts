import type { Cancel } from "@/core/signal";

export type TimeSource = {
  /** Wall-clock milliseconds since 1970. The user can move it. */
  now(): number;
  /** Whole milliseconds that only ever rise, also while the device sleeps. */
  elapsed(): number;
  /** How much of `elapsed` is sleep, which only the wall clock could measure. */
  slept?(): number;
  after(delayMs: number, run: () => void): Cancel;
  /** Phones stop timers in the background while frames go on, so each frame calls this. */
  runOverdue(): void;
};

type Deadline = { dueAt: number; fire(): void };

type Visibility = { onChange(listener: (inFront: boolean) => void): Cancel };

/** Below this, the two clocks differ by rounding and not by sleep. */
const SHORTEST_SLEEP_MS = 50;

/** `performance.now()` stops while a phone sleeps, so out of sight the wall clock's lead is added. */
function countThroughSleep(visibility?: Visibility): Pick<TimeSource, "elapsed" | "slept"> {
  let inFront = true;
  let sleptMs = 0;
  let lastLead = Date.now() - performance.now();
  function elapsed(): number {
    const awakeMs = performance.now();
    const lead = Date.now() - awakeMs;
    if (!inFront && lead - lastLead >= SHORTEST_SLEEP_MS) sleptMs += lead - lastLead;
    lastLead = lead;
    return Math.floor(awakeMs + sleptMs);
  }
  visibility?.onChange((next) => {
    elapsed();
    inFront = next;
  });
  return {
    elapsed,
    slept() {
      elapsed();
      return Math.floor(sleptMs);
    },
  };
}

/** `visibility` is left out only where nothing sleeps, such as a script. */
export function createDeviceClock(visibility?: Visibility): TimeSource {
  const deadlines = new Set<Deadline>();
  const { elapsed, slept } = countThroughSleep(visibility);
  /** No deadline is earlier, so most frames need not look at any. */
  let clearUntil = Infinity;
  return {
    now: () => Date.now(),
    elapsed,
    slept,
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
      clearUntil = Math.min(clearUntil, deadline.dueAt);
      return cancel;
    },
    runOverdue() {
      const now = elapsed();
      if (now < clearUntil) return;
      const overdue = [...deadlines].filter((deadline) => deadline.dueAt <= now);
      for (const deadline of overdue.sort((a, b) => a.dueAt - b.dueAt)) {
        if (deadlines.has(deadline)) deadline.fire();
      }
      clearUntil = Math.min(...[...deadlines].map((deadline) => deadline.dueAt));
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
