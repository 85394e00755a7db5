import { expect } from "vitest";
import { storedSums } from "@/test-support/stored-sums";
import { createVirtualShop } from "@/test-support/virtual-shop";

export const STEADY = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 4.5, powerW: 40 };

/** A shop whose guns spray 2 g/s, with `record` to start them all and get the run's id. */
export async function createSteadyShop(guns = ["A"], options = {}) {
  const shop = await createVirtualShop({ guns, ...options });
  for (const gun of shop.booth.guns()) gun.set({ steady: STEADY });
  return Object.assign(shop, {
    record: (plan = {}) => shop.workspace.recorder.start({ serials: guns, ...plan }).runId,
    seconds: (count) => shop.clock.play(count * 1000),
    states: () =>
      shop.workspace.recorder.openRuns
        .get()
        .flatMap((run) => run.record.sessions.map((s) => s.state)),
    expectSumsAgree() {
      const { kept, fresh } = storedSums(shop.sql);
      expect(kept).toEqual(fresh);
    },
  });
}
