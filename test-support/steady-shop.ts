import { expect } from "vitest";
import { storedSums } from "@/test-support/stored-sums";
import { openVirtualShop } from "@/test-support/virtual-shop";

export const STEADY = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 4.5, powerW: 40 };

/** A shop whose guns spray 2 g/s, with `record` to start them all and get the run's id. */
export async function openSteadyShop(guns = ["A"], options = {}) {
  const shop = await openVirtualShop({ guns, ...options });
  for (const gun of shop.booth.guns()) gun.set({ steady: STEADY });
  return Object.assign(shop, {
    record: (plan = {}) => shop.workspace.recorder.start({ deviceIds: guns, ...plan }).runId,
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
