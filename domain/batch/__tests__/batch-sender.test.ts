import { describe, expect, it } from "vitest";
import { countResults, missedChange } from "@/domain/batch/batch";
import { planBatch } from "@/domain/batch/plan";
import { presetHeld } from "@/domain/catalogue/presets";
import { createBatchBooth, nudgeKV, RECOAT, setTo } from "@/test-support/batch-booth";

describe("planning", () => {
  it("keeps each gun's offset in a nudge, as absolute values without float noise", async () => {
    const { plan } = await createBatchBooth();
    expect(plan(nudgeKV(5)).orders.map((one) => one.change)).toEqual([{ kV: 65 }, { kV: 77 }]);
    expect(plan({ kind: "nudge", by: { mA: 0.011 } }).orders[0].change).toEqual({ mA: 0.071 });
  });

  it("nudges several setpoints at once, and leaves the others out", async () => {
    const { plan } = await createBatchBooth();
    const { orders } = plan({ kind: "nudge", by: { kV: 5, mA: 0, airFlowM3h: -0.1 } });
    expect(orders[1].change).toEqual({ kV: 77, airFlowM3h: 3.9 });
  });

  it("sends each gun its own values, and passes over a gun that has none", async () => {
    const { send, held, answers } = await createBatchBooth(
      ["A", "B", "C"].map((serial) => ({ serial })),
    );
    const setpoints = { A: { powderFlowPct: 41 }, C: { powderFlowPct: 52 } };
    await send({ kind: "each", label: "Equal flow", setpoints });
    expect(held("powderFlowPct")).toEqual([41, 45, 52]);
    expect(answers()).toEqual(["applied", "applied"]);
  });

  it("foresees each refusal, clamps nothing and sends nothing", async () => {
    const { plan, booth } = await createBatchBooth([{ serial: "A", maxKV: 80 }, { serial: "B" }]);
    booth.gun("B").set({ powered: false });
    expect(plan({ kind: "recipe", recipe: RECOAT }).orders).toMatchObject([
      { change: { kV: 90 }, refusal: { reason: "aboveMaximum", maximum: 80 }, spraying: true },
      { refusal: { reason: "notConnected" }, spraying: null },
    ]);
    expect(plan(nudgeKV(-61)).orders[0].refusal).toEqual({ reason: "belowZero", field: "kV" });
    expect(booth.gun("A").commands()).toEqual([]);
  });

  it("nudges a slow gun from the value on its way", async () => {
    const { booth, send, held } = await createBatchBooth();
    booth.gun("B").set({ echoMs: 1500 });
    await send(nudgeKV(5), 500);
    await send(nudgeKV(5));
    expect(held()).toEqual([70, 82]);
  });

  it("omits a gun that a setup lacks, and a nudge of a gun that never reported", async () => {
    const { workspace, send, answers } = await createBatchBooth();
    const setup = { id: "s", name: "Gates", groupId: "booth", setpoints: { A: RECOAT } };
    await send({ kind: "setup", setup });
    expect(answers()).toEqual(["applied", "notInSetup"]);
    const [order] = planBatch(nudgeKV(5), [workspace.fleet.gun("unseen")]).orders;
    expect(order).toMatchObject({ omission: "valuesUnknown", change: {} });
  });
});

describe("sending", () => {
  it("sends the previewed values although a gun was turned meanwhile, and restores to the turn", async () => {
    const { plan, sender, booth, clock, held } = await createBatchBooth();
    const previewed = plan(nudgeKV(5));
    booth.gun("A").changeAtGun({ kV: 30 });
    sender.send(previewed);
    await clock.play(500);
    expect(held()).toEqual([65, 77]);
    sender.restorePrevious();
    await clock.play(500);
    expect(held()).toEqual([30, 72]);
  });

  async function msToApply(count, dead = 0) {
    const guns = Array.from({ length: count }, (_, index) => ({ serial: `G${index}` }));
    const { sender, booth, clock, send } = await createBatchBooth(guns);
    for (const gun of booth.guns().slice(0, dead)) gun.set({ echo: "never" });
    const from = clock.elapsed();
    let tookMs: number | undefined;
    sender.watch((batch) => {
      if (countResults(batch).applied === count - dead) tookMs ??= clock.elapsed() - from;
    });
    await send({ kind: "recipe", recipe: RECOAT });
    return tookMs;
  }

  it("takes at most 1.2 times as long for sixteen guns as for one", async () => {
    const one = await msToApply(1);
    expect(one).toBe(120);
    expect((await msToApply(16)) / one).toBeLessThanOrEqual(1.2);
  });

  it("lets a dead gun delay no other gun's result", async () => {
    expect(await msToApply(16, 1)).toBe(await msToApply(1));
  });

  it("settles once, and keeps the results until they are dismissed", async () => {
    const { booth, send, settled, answers, clock, sender } = await createBatchBooth();
    booth.gun("A").set({ echo: "never" });
    await send(nudgeKV(5), 500);
    expect([answers(), settled]).toEqual([[undefined, "applied"], []]);
    await clock.play(600_000);
    expect([answers(), settled]).toEqual([["noEcho", "applied"], [false]]);
    sender.dismiss();
    expect(sender.get()).toBeNull();
  });

  it("names the preset that was sent among equals, and the earlier one after a restore", async () => {
    const { workspace, send, sender, clock } = await createBatchBooth();
    const badge = () =>
      presetHeld(workspace.presets.get(), "A", workspace.fleet.gun("A").state.get().setpoints).name;
    await workspace.recipes.save(RECOAT);
    const twin = await workspace.recipes.save({ ...RECOAT, id: "twin", name: "Twin" });
    await send({ kind: "recipe", recipe: twin });
    expect(badge()).toBe("Twin");
    await send({ kind: "recipe", recipe: { ...RECOAT, id: "other", kV: 20 } });
    sender.restorePrevious();
    await clock.play(500);
    expect(badge()).toBe("Twin");
  });
});

describe("Retry failed", () => {
  it("never nudges twice, and leaves the applied guns alone", async () => {
    const { booth, send, sender, clock, held, answers, settled } = await createBatchBooth();
    booth.gun("A").set({ echo: "lost" });
    await send(nudgeKV(5));
    booth.gun("A").set({ echo: "always" });
    sender.retryFailed();
    sender.retryFailed();
    await clock.play(500);
    expect([held(), answers(), settled]).toEqual([
      [65, 77],
      ["applied", "applied"],
      [false, true],
    ]);
    expect(booth.gun("B").commands()).toHaveLength(1);
    sender.restorePrevious();
    await clock.play(500);
    expect(held()).toEqual([60, 72]);
  });

  it("replays nothing on a reconnection, and sends when asked", async () => {
    const { booth, send, sender, clock, held } = await createBatchBooth();
    booth.gun("A").set({ powered: false });
    await send(nudgeKV(5));
    booth.gun("A").set({ powered: true });
    await clock.play(60_000);
    expect(held()).toEqual([60, 77]);
    sender.retryFailed();
    await clock.play(500);
    expect(held()).toEqual([65, 77]);
  });

  it.each([
    ["does not undo a newer value", { kV: 40 }, 40],
    ["goes ahead after a change to another field", { mA: 0.02 }, 80],
  ])("%s from Live Control", async (_, newer, kV) => {
    const { booth, send, sender, clock, held, workspace } = await createBatchBooth();
    booth.gun("A").set({ echo: "never" });
    await send(setTo({ kV: 80 }));
    booth.gun("A").set({ echo: "always" });
    void workspace.fleet.gun("A").send(newer);
    await clock.play(500);
    sender.retryFailed();
    await clock.play(500);
    expect(held()[0]).toBe(kV);
  });
});

describe("a gun that missed a change", () => {
  async function missOnB(action) {
    const shop = await createBatchBooth();
    shop.booth.gun("B").set({ echo: "never" });
    await shop.send(action);
    shop.booth.gun("B").set({ echo: "always" });
    return shop;
  }

  it.each([
    ["is not nudged from a value that it no longer holds", nudgeKV(5), [65, 40]],
    ["still takes a set value", setTo({ kV: 65 }), [65, 65]],
  ])("and was then turned by hand %s", async (_, action, expected) => {
    const { booth, clock, sender, held } = await missOnB(action);
    booth.gun("B").changeAtGun({ kV: 40 });
    await clock.play(1000);
    sender.retryFailed();
    await clock.play(1000);
    expect(held()).toEqual(expected);
  });

  it("counts as missed only until it holds the values", async () => {
    const { booth, sender } = await missOnB(setTo({ kV: 65 }));
    const missed = () =>
      ["A", "B"].map((id) => missedChange(sender.get(), id, booth.gun(id).setpoints()));
    expect(missed()).toEqual([false, true]);
    booth.gun("B").changeAtGun({ kV: 65 });
    expect(missed()).toEqual([false, false]);
  });
});
