import { createVirtualClock, type VirtualClock } from "@/core/virtual-clock";

const PUMP_MS = 20;

export type RigClock = VirtualClock & {
  /** While it is held, time passes only when a test passes it. */
  held: boolean;
  /** Runs `work` with real time kept out. */
  alone<Result>(work: () => Promise<Result>): Promise<Result>;
  stop(): void;
};

/** Browsers delay nested timeouts by 4 ms each; a message comes back at once. */
function nextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

/** A virtual clock that keeps pace with real time until it is held. */
export function createRigClock(startsAt: number, held: boolean): RigClock {
  let borrowed = false;
  const clock: RigClock = {
    ...createVirtualClock(startsAt, nextTask),
    held,
    stop: () => clearInterval(pump),
    async alone(work) {
      borrowed = true;
      try {
        return await work();
      } finally {
        borrowed = false;
      }
    },
  };

  let pumpedAt = Math.floor(performance.now());
  const pump = setInterval(() => {
    const now = Math.floor(performance.now());
    // A stalled page must not fire a reply and its timeout in one go.
    const step = Math.min(now - pumpedAt, 500);
    pumpedAt = now;
    if (!clock.held && !borrowed) clock.advance(step);
  }, PUMP_MS);

  return clock;
}
