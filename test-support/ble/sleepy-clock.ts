/** How long iOS lets a hidden app run after it was hidden or woken. */
const AWAKE_MS = 10_000;

/**
 * The app's own clock. Hidden, Android stops its timers unless a service runs, and iOS suspends
 * it whole until the radio has something to tell.
 */
export function createSleepyClock(clock, phone) {
  const overdue = new Set();
  let awakeUntil = 0;

  const timersRun = () =>
    !phone.hidden || (phone.os === "android" ? phone.service : clock.elapsed() < awakeUntil);

  function runOverdue() {
    clock.runOverdue();
    for (const run of overdue) if (overdue.delete(run)) run();
  }

  return {
    now: clock.now,
    elapsed: clock.elapsed,
    runOverdue,
    after(delayMs, task) {
      const run = () => task();
      const cancel = clock.after(delayMs, () => (timersRun() ? run() : overdue.add(run)));
      return () => {
        cancel();
        overdue.delete(run);
      };
    },
    isSuspended: () => phone.os === "ios" && !timersRun(),
    wake() {
      awakeUntil = clock.elapsed() + AWAKE_MS;
      if (overdue.size > 0 && timersRun()) clock.after(0, runOverdue);
    },
  };
}
