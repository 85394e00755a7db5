import { expect, it } from "vitest";
import { createPeerFlow } from "@/domain/batch/peer-flow";
import { createVirtualShop } from "@/test-support/virtual-shop";

const IDLE = null;

async function watchFlows(ids, autoReport = false) {
  const { booth, clock, workspace } = await createVirtualShop({ guns: ids, autoReport });
  const { flags, start } = createPeerFlow(ids.map(workspace.fleet.gun), clock);
  start();
  async function spray(seconds, ...flows) {
    for (let second = 0; second < seconds; second++) {
      await clock.play(1000);
      for (const [index, powderGs] of flows.entries()) {
        const on = powderGs === IDLE ? 0 : 1;
        const rest = { kV: 70 * on, mA: 0.05 * on, airM3h: 4 * on, powerW: 20 };
        booth.gun(ids[index]).report({ ...rest, powderGs: powderGs ?? 0 });
      }
    }
    return flags.get();
  }
  return { booth, clock, flags, spray };
}

it("flags a gun after ten seconds away from its peers, and not them", async () => {
  const { spray } = await watchFlows(["A", "B", "C"]);
  await spray(3, 2, 2, 2);
  expect(await spray(10, 2, 2, 1.1)).toEqual({});
  expect(await spray(1, 2, 2, 1.1)).toEqual({ C: "low" });
});

it.each([
  [[2, 2, 1.72], {}],
  [[2, 2, 1.68], { C: "low" }],
  [[2, 2, 2.32], { C: "high" }],
  [[2, 2, 0], { C: "low" }],
  [[1.2, 2, IDLE], { A: "low" }],
  [[1.2, IDLE, IDLE], {}],
  [[2, 2, 1, 1], { C: "low", D: "low" }],
])("reads flows of %j as %j", async (flows, flags) => {
  const { spray } = await watchFlows(["A", "B", "C", "D"]);
  expect(await spray(20, ...flows)).toEqual(flags);
});

it("compares only guns at the same powder setpoint, and starts afresh at a new one", async () => {
  const { spray, booth } = await watchFlows(["A", "B", "C"]);
  expect(await spray(20, 2, 2, 1)).toEqual({ C: "low" });
  booth.gun("C").changeAtGun({ powderFlowPct: 20 });
  expect(await spray(1, 2, 2, 1)).toEqual({});
  expect(await spray(20, 2, 2, 1)).toEqual({});
});

it("adds up short bursts of two guns that take turns, and rests with the trigger", async () => {
  const { spray } = await watchFlows(["A", "B"]);
  for (let turn = 0; turn < 3; turn++) {
    await spray(5, 2, IDLE);
    await spray(5, IDLE, 1);
  }
  expect(await spray(1, IDLE, 1)).toEqual({ B: "low" });
  expect(await spray(1, IDLE, IDLE)).toEqual({});
  expect(await spray(1, IDLE, 1)).toEqual({ B: "low" });
});

it("ignores dips that do not last, and clears once the flow has recovered", async () => {
  const { spray } = await watchFlows(["A", "B"]);
  for (let dip = 0; dip < 3; dip++) {
    expect(await spray(8, 2, 1)).toEqual({});
    await spray(1, 2, 2);
  }
  await spray(12, 2, 1);
  expect(await spray(1, 2, 2)).toEqual({ B: "low" });
  expect(await spray(3, 2, 2)).toEqual({});
});

it("flags only the clogged one of sixteen simulated guns in ten minutes", async () => {
  const ids = Array.from({ length: 16 }, (_, index) => `G${index}`);
  const { booth, clock, flags } = await watchFlows(ids, true);
  const flagged = new Set();
  flags.watch((now) => Object.keys(now).map((id) => flagged.add(id)));
  booth.gun("G7").set({ clogged: true });
  await clock.play(600_000);
  expect([...flagged]).toEqual(["G7"]);
});
