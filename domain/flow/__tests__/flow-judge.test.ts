import { describe, expect, it } from "vitest";
import { createVirtualShop } from "@/test-support/virtual-shop";

const IDLE = null;
const SILENT = undefined;

/** Guns at 45 %, in one group unless told otherwise. `spray` takes each one's g/s. */
async function booth(serials, { grouped = true, autoReport = false } = {}) {
  const shop = await createVirtualShop({ guns: serials, autoReport });
  if (grouped) await shop.workspace.groups.save({ name: "Booth", serials });
  const everFlagged = new Set();
  const watch = () =>
    shop.workspace.flow.flags.watch((flags) => {
      for (const [serial, flag] of Object.entries(flags)) everFlagged.add(`${serial} ${flag}`);
    });
  watch();
  async function spray(seconds, ...flows) {
    for (let second = 0; second < seconds; second++) {
      await shop.clock.play(1000);
      for (const [index, flow] of flows.entries()) {
        if (flow === SILENT) continue;
        const on = flow === IDLE ? 0 : 1;
        const powderGs = typeof flow === "function" ? flow(second) : (flow ?? 0);
        const rest = { kV: 70 * on, mA: 0.05 * on, airM3h: 4 * on, powerW: 20 };
        shop.booth.gun(serials[index]).report({ ...rest, powderGs });
      }
    }
    return shop.workspace.flow.warnings.get();
  }
  return {
    shop,
    spray,
    ever: () => [...everFlagged].sort(),
    setPct: (serial, powderFlowPct) => shop.booth.gun(serial).changeAtGun({ powderFlowPct }),
    restart: () => shop.restart().then(watch),
  };
}

describe("against its own usual", () => {
  it("flags a lone gun in the tenth second, and clears it with the first healthy one", async () => {
    const { spray } = await booth(["A"]);
    await spray(15, 2);
    expect(await spray(9, 1.1)).toEqual({});
    expect(await spray(1, 1.1)).toEqual({ A: "low" });
    expect(await spray(1, 2)).toEqual({});
  });

  it.each([
    [[2, 2, 1.71], []],
    [[2, 2, 1.7], ["C low"]],
    [[2, 2, 0], ["C low"]],
    [[2, 2, 2.4], ["C high"]],
    [
      [1.1, 1.1, 2],
      ["A low", "B low"],
    ],
    [
      [1.1, 1.1, 1.1],
      ["A low", "B low", "C low"],
    ],
  ])("reads %j after 2 g/s each as %j", async (flows, flagged) => {
    const { spray, ever } = await booth(["A", "B", "C"]);
    await spray(60, 2, 2, 2);
    await spray(60, ...flows);
    expect(ever()).toEqual(flagged);
  });

  it("follows the setpoint, with a lag, and a nudge clears no flag", async () => {
    const { spray, setPct, ever } = await booth(["A"]);
    await spray(60, 2.25);
    setPct("A", 90);
    await spray(60, (second) => Math.min(4.5, 2.25 + second * 0.2));
    setPct("A", 20);
    await spray(60, (second) => Math.max(1, 4.5 - second * 0.3));
    expect(ever()).toEqual([]);
    await spray(10, 0.6);
    setPct("A", 25);
    for (const seconds of [1, 5, 120]) expect(await spray(seconds, 0.75)).toEqual({ A: "low" });
  });

  it("does not follow a slow clog down", async () => {
    const { spray } = await booth(["A"]);
    expect(await spray(1400, (second) => 2 - second * 0.0002)).toEqual({});
    expect(await spray(200, (second) => 1.72 - second * 0.0002)).toEqual({ A: "low" });
  });

  it("keeps the usual, and not the fault, across a restart", async () => {
    const { spray, restart } = await booth(["A"]);
    await spray(40, 2);
    await spray(900, 1.2);
    await restart();
    expect(await spray(11, 1.2)).toEqual({ A: "low" });
  });

  it("is not raised by a surge", async () => {
    const { spray, ever } = await booth(["A"]);
    await spray(300, 2);
    await spray(120, 2.8);
    await spray(60, 2);
    expect(ever()).toEqual([]);
  });

  it("unlearns the flow of a lone gun that was choked from its first second", async () => {
    const { spray, ever } = await booth(["A"]);
    await spray(100, 1.2);
    await spray(200, 2);
    expect(ever()).toEqual([]);
    expect(await spray(10, 1.2)).toEqual({ A: "low" });
  });

  it("does not flicker on the line, and clears once it stays above it", async () => {
    const { spray } = await booth(["A"]);
    await spray(40, 2);
    await spray(10, 1.68);
    expect(await spray(9, 1.74)).toEqual({ A: "low" });
    expect(await spray(1, 1.74)).toEqual({});
  });
});

describe("before it has a usual", () => {
  it.each([
    [[2, 2, 1.1], ["C low"]],
    [
      [1.1, 1.1, 2],
      ["A low", "B low"],
    ],
    [[1.1, 2, IDLE], ["A low"]],
    [[2, 2, 2.5], []],
    [
      [0, 0, 0],
      ["A low", "B low", "C low"],
    ],
  ])("reads %j from the first second as %j, for good", async (flows, flagged) => {
    const { spray, ever } = await booth(["A", "B", "C"]);
    const warnings = await spray(300, ...flows);
    expect(ever()).toEqual(flagged);
    expect(Object.keys(warnings)).toHaveLength(flagged.length);
  });

  it("needs hardly longer than ten seconds", async () => {
    const { spray } = await booth(["A", "B"]);
    expect(await spray(12, 1.1, 2)).toEqual({ A: "low" });
  });

  it("compares guns at different setpoints for each percent", async () => {
    const { spray, setPct, ever } = await booth(["A", "B", "C"]);
    setPct("B", 90);
    setPct("C", 20);
    await spray(60, 2.25, 2.5, 1);
    expect(ever()).toEqual(["B low"]);
  });

  it("has the guns of its run as peers, and stays flagged without them", async () => {
    const { shop, spray } = await booth(["A", "B", "C"], { grouped: false });
    const { runId } = shop.workspace.recorder.start({ serials: ["A", "B"] });
    expect(await spray(20, 2, 1.1, 1.1)).toEqual({ B: "low" });
    await shop.workspace.recorder.stop(runId);
    expect(await spray(120, IDLE, 1.1, 1.1)).toEqual({ B: "low" });
  });

  it("leaves a gun with a longer hose alone once it has a usual of its own", async () => {
    const { spray, ever } = await booth(["A", "B"]);
    await spray(40, 1.5, IDLE);
    await spray(900, 1.5, 2);
    expect(ever()).toEqual([]);
  });
});

describe("time", () => {
  it("ignores dips that do not last, idling, silence and a setpoint of 0", async () => {
    const { spray, setPct, ever } = await booth(["A"]);
    await spray(40, 2);
    for (const pause of [IDLE, SILENT]) {
      await spray(8, 1);
      await spray(100, pause);
      await spray(1, 0.5);
      await spray(1, 2);
    }
    setPct("A", 0);
    await spray(30, 0);
    expect(ever()).toEqual([]);
  });

  it("adds up short pulls, and warns through a pause but not through a break", async () => {
    const { shop, spray } = await booth(["A"]);
    await spray(40, 2);
    for (let pull = 0; pull < 3; pull++) {
      await spray(5, IDLE);
      await spray(5, 1);
    }
    expect(await spray(30, IDLE)).toEqual({ A: "low" });
    expect(shop.workspace.flow.flags.get()).toEqual({});
    expect(await spray(31, SILENT)).toEqual({});
    expect(await spray(10, 1)).toEqual({});
    expect(await spray(1, 1)).toEqual({ A: "low" });
  });

  it("adds up no dips that a break lies between", async () => {
    const { spray, ever } = await booth(["A"]);
    await spray(40, 2);
    await spray(7, 1);
    await spray(120, IDLE);
    await spray(7, 1);
    expect(ever()).toEqual([]);
  });

  it.each([
    ["starts slowly after a break", 600, 45, (second) => (second < 4 ? 1 : 2)],
    ["was turned down in the pause", 20, 30, 1.33],
  ])("holds nothing against a cleaned gun that %s", async (_, pauseS, pct, flow) => {
    const { shop, spray, setPct } = await booth(["A"]);
    await spray(40, 2);
    await spray(20, 1);
    await spray(pauseS, IDLE);
    setPct("A", pct);
    const { runId } = shop.workspace.recorder.start({ serials: ["A"] });
    await spray(30, flow);
    await shop.workspace.recorder.stop(runId);
    expect((await shop.workspace.runs.get(runId)).sessions[0].lowFlowMs).toBe(0);
  });
});

it("keeps a usual for each powder, which stays in the gun between racks", async () => {
  const { shop, spray, ever, restart } = await booth(["A"]);
  const powder = (name) => shop.workspace.powders.save({ name, pricePerKg: 9, densityGcm3: 1 });
  const [fine, coarse] = [await powder("Fine"), await powder("Coarse")];
  async function rack({ id }, flow) {
    const { runId } = shop.workspace.recorder.start({ serials: ["A"], powderId: id });
    const warnings = await spray(40, flow);
    await shop.workspace.recorder.stop(runId);
    return warnings;
  }
  await rack(fine, 2);
  await rack(coarse, 1.4);
  await restart();
  await spray(30, 1.4);
  expect(ever()).toEqual([]);
  expect(await rack(fine, 1.4)).toEqual({ A: "low" });
});

it("takes a flagged flow as usual on the user's word, but never no powder at all", async () => {
  const { shop, spray } = await booth(["A", "B", "C"]);
  await spray(40, 2, 2, 2);
  await spray(10, 2, 1.5, 0);
  expect(["B", "C"].map(shop.workspace.flow.takeAsUsual)).toEqual([true, false]);
  expect(await spray(60, 2, 1.5, 0)).toEqual({ C: "low" });
  expect(await spray(10, 2, 1.2, 2)).toEqual({ B: "low" });
});

describe("sixteen simulated guns", () => {
  const serials = Array.from({ length: 16 }, (_, index) => `G${index}`);

  it.each([1, 10, 45, 100])("raise no flag in a healthy hour at %i percent", async (pct) => {
    const { shop, setPct, ever } = await booth(serials, { autoReport: true });
    for (const serial of serials) setPct(serial, pct);
    shop.clock.advance(3_600_000);
    // The usual that they learned here holds at any other setpoint.
    for (const serial of serials) setPct(serial, pct === 100 ? 1 : 100);
    shop.clock.advance(120_000);
    expect(ever()).toEqual([]);
    for (const serial of serials) setPct(serial, 45);
    shop.booth.gun("G7").set({ clogged: true });
    shop.clock.advance(60_000);
    expect(ever()).toEqual(["G7 low"]);
  });
});

it("gives a session its time of low flow, also after a late Start, a split and a join", async () => {
  const { shop, spray } = await booth(["A", "B"]);
  const { recorder, mender, runs } = shop.workspace;
  const lowSeconds = async ({ id }) =>
    (await runs.get(id)).sessions.map((session) => session.lowFlowMs / 1000);
  await spray(40, 2, 2);
  await spray(29, 2, 1);
  const { fromAt } = recorder.spellOf("A").get();
  const { runId } = recorder.start({ serials: ["A", "B"], fromAt });
  await spray(40, 2, 1);
  await spray(20, IDLE, IDLE);
  await spray(20, 2, 2);
  await recorder.stop(runId);
  const run = await runs.get(runId);
  expect(await lowSeconds(run)).toEqual([0, 60]);

  const split = await mender.split(runId, [{ at: run.startedAt + 74_000 }]);
  await split.apply();
  const [earlier, later] = split.after;
  expect([await lowSeconds(earlier), await lowSeconds(later)]).toEqual([
    [0, 25],
    [0, 35],
  ]);
  await (await mender.join(earlier.id, later.id)).apply();
  expect(await lowSeconds(earlier)).toEqual([0, 60]);
});
