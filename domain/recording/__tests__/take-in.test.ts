import { expect, it } from "vitest";
import { runUsage } from "@/domain/runs/figures";
import { createSteadyShop, STEADY } from "@/test-support/steady-shop";

const HOUR_MS = 3_600_000;

/** A run of A and B, of which B has been out for 40 s and is back for 20. */
async function withGunBack() {
  const shop = await createSteadyShop(["A", "B"]);
  const runId = shop.record();
  await shop.seconds(10);
  shop.booth.gun("B").set({ silent: true });
  await shop.seconds(40);
  shop.booth.gun("B").set({ silent: false });
  await shop.seconds(20);
  return { shop, runId };
}

const countedS = async (shop, runId) =>
  (await shop.workspace.runs.get(runId)).sessions.map((one) => one.tally.countedMs / 1000);
const heldRows = (shop) => shop.sql.connection.prepare("SELECT * FROM heldPowder").all();

it("counts each interval once when readings and taps come while the disk is being read", async () => {
  const { shop, runId } = await withGunBack();
  const { recorder } = shop.workspace;
  const { rows } = shop.sql;
  shop.sql.rows = (...call) =>
    new Promise((resolve) => shop.clock.after(700, () => resolve(rows(...call))));
  recorder.resume(runId);
  await shop.seconds(2);
  const next = recorder.nextRack(runId);
  await shop.seconds(28);
  shop.sql.rows = rows;
  await recorder.stop(next.runId);
  expect([await countedS(shop, runId), await countedS(shop, next.runId)]).toEqual([
    [71, 35],
    [28, 28],
  ]);
  expect(heldRows(shop)).toEqual([]);
  shop.expectSumsAgree();
});

it("completes a Next rack at the next launch, if a kill came before its intake", async () => {
  const { shop, runId } = await withGunBack();
  const { rows } = shop.sql;
  shop.sql.rows = (query, params) =>
    query.includes("FROM block") ? new Promise(() => {}) : rows(query, params);
  const next = shop.workspace.recorder.nextRack(runId);
  await shop.clock.play(0);
  shop.sql.rows = rows;
  await shop.restart();
  await shop.seconds(10);
  expect(shop.workspace.recorder.openRuns.get().map((run) => run.record.id)).toEqual([next.runId]);
  expect(await shop.workspace.runs.get(runId)).toMatchObject({
    endedAt: shop.clock.now() - 10_000,
  });
  await shop.workspace.recorder.stop(next.runId);
  expect([await countedS(shop, runId), await countedS(shop, next.runId)]).toEqual([
    [69, 33],
    [10, 10],
  ]);
  expect(heldRows(shop)).toEqual([]);
});

it("gives a change made during an interruption its own second", async () => {
  const { shop, runId } = await withGunBack();
  shop.booth.gun("B").changeAtGun({ kV: 33 });
  await shop.seconds(30);
  await shop.workspace.recorder.stop(runId);
  const { runs } = shop.workspace;
  const marks = await runs.marks((await runs.get(runId)).sessions[1].id);
  expect(marks.find((mark) => mark.setpoints?.kV === 33).offsetMs).toBe(71_000);
});

it("does not call a gun that is off recording after Resume, and gives it 30 s to report", async () => {
  const shop = await createSteadyShop();
  const runId = shop.record();
  await shop.seconds(10);
  shop.booth.gun("A").set({ silent: true });
  await shop.seconds(40);
  for (const [offS, state] of [
    [35, "interrupted"],
    [15, "recording"],
  ]) {
    shop.booth.gun("A").set({ silent: true });
    await shop.seconds(5);
    expect(shop.workspace.recorder.resume(runId)).toEqual({ A: { status: "waiting" } });
    await shop.seconds(offS);
    expect(shop.states()).toEqual(["interrupted"]);
    shop.booth.gun("A").set({ silent: false });
    await shop.seconds(2);
    expect(shop.states()).toEqual([state]);
  }
});

it("cuts yesterday's rack off at Next rack, at yesterday's prices, and records the next", async () => {
  const shop = await createSteadyShop();
  await shop.workspace.prices.update({ powderPerKg: 10 });
  const runId = shop.record();
  await shop.seconds(240);
  await shop.workspace.recorder.flush();
  shop.booth.gun("A").set({ silent: true });
  shop.clock.skip(16 * HOUR_MS);
  await shop.workspace.prices.update({ powderPerKg: 20 });
  await shop.workspace.recorder.flush();
  await shop.restart();
  shop.booth.gun("A").set({ silent: false });
  const { recorder, runs, mender } = shop.workspace;
  const next = recorder.nextRack(runId);
  expect(next.guns).toEqual({ A: { status: "waiting" } });
  await shop.seconds(5);
  expect(shop.states()).toEqual(["recording"]);
  const run = await runs.get(runId);
  expect(run).toMatchObject({ cutOff: true, prices: { powderPerKg: 10 } });
  expect(runUsage(run)).toMatchObject({ spanMs: 240_000, incomplete: true });
  const [ended] = (await mender.sprayingHadEnded(runId)).after;
  expect(runUsage(ended)).toMatchObject({ spanMs: 240_000, incomplete: false });
});

it("leaves a dead gun out of later racks, which are then exact", async () => {
  const shop = await createSteadyShop(["A", "B"]);
  const { recorder, runs } = shop.workspace;
  const first = shop.record();
  shop.booth.gun("B").set({ powered: false });
  await shop.seconds(60);
  const second = recorder.nextRack(first, { serials: ["A"] }).runId;
  await shop.seconds(60);
  const third = recorder.nextRack(second).runId;
  await shop.seconds(60);
  await recorder.stop(third);
  expect(runUsage(await runs.get(third))).toMatchObject({ powderKg: 0.12, incomplete: false });
});

it("gives both racks the reading of a gun that first reports just before Next rack", async () => {
  const shop = await createSteadyShop();
  const { recorder, runs } = shop.workspace;
  shop.booth.gun("A").set({ silent: true });
  const runId = shop.record();
  await shop.seconds(40);
  shop.booth.gun("A").set({ silent: false });
  await shop.seconds(1);
  const next = recorder.nextRack(runId);
  await recorder.stop(next.runId);
  for (const id of [runId, next.runId]) expect((await runs.get(id)).sessions[0].samples).toBe(1);
});

it("keeps the low flow of the sample that Next rack carries over a restart", async () => {
  const shop = await createSteadyShop();
  shop.booth.gun("A").set({ steady: { ...STEADY, powderGs: 0 } });
  const runId = shop.record();
  await shop.seconds(20);
  await shop.workspace.recorder.flush();
  await shop.restart();
  const { recorder, runs } = shop.workspace;
  const next = recorder.nextRack(runId);
  await shop.seconds(1);
  await recorder.stop(next.runId);
  expect((await runs.get(next.runId)).sessions[0].lowFlowMs).toBe(1000);
});
