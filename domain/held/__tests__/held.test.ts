import { expect, it } from "vitest";
import { periodAt } from "@/domain/analysis/periods";
import { readUsage } from "@/domain/analysis/usage";
import { runUsage } from "@/domain/runs/figures";
import { createSteadyShop, STEADY } from "@/test-support/steady-shop";

const DAY_MS = 86_400_000;
const today = (shop) => periodAt("day", shop.clock.now());
const flow = (shop, powderGs, serials = ["A", "B"]) => {
  for (const serial of serials) shop.booth.gun(serial).set({ steady: { ...STEADY, powderGs } });
};

it("says that guns spray unrecorded, also after a restart, until Start takes it in", async () => {
  const shop = await createSteadyShop(["A", "B"]);
  flow(shop, 0, ["B"]);
  const since = shop.clock.now() + 1000;
  await shop.seconds(101);
  await shop.workspace.recorder.flush();
  await shop.restart();
  const { recorder, runs, unassigned, analysis } = shop.workspace;
  expect(recorder.sprayingUnrecorded.get()).toEqual(["A"]);
  const spell = recorder.spellOf("A").get();
  expect(spell).toMatchObject({ powderKg: 0.2, since });
  expect((await readUsage(analysis, today(shop))).total.powderKg).toBe(0);

  const runId = shop.record({ fromAt: spell.fromAt });
  await shop.seconds(50);
  expect(recorder.sprayingUnrecorded.get()).toEqual([]);
  await recorder.stop(runId);
  expect(runUsage(await runs.get(runId))).toMatchObject({ powderKg: 0.3, spanMs: 150_000 });
  expect(await unassigned.days(today(shop))).toEqual([]);
});

it("stops saying so two minutes after the last powder, even if the gun goes off", async () => {
  const shop = await createSteadyShop();
  await shop.seconds(30);
  shop.booth.gun("A").set({ powered: false });
  await shop.seconds(119);
  expect(shop.workspace.recorder.sprayingUnrecorded.get()).toEqual(["A"]);
  await shop.seconds(1);
  expect(shop.workspace.recorder.sprayingUnrecorded.get()).toEqual([]);
});

it("finds stretches by their pauses, booth by booth, and gives each day its own", async () => {
  const startsAt = periodAt("day", Date.UTC(2027, 0, 11, 8)).toMs - 301_000;
  const shop = await createSteadyShop(["A", "B", "C"], { startsAt });
  const { groups, unassigned, recorder } = shop.workspace;
  await groups.save({ name: "Booth", serials: ["A", "B"] });
  for (const [seconds, powderGs] of [
    [100, 2],
    [20, 0],
    [30, 2],
    [100, 0],
    [100, 2],
    [5, 0],
  ]) {
    flow(shop, powderGs);
    await shop.seconds(seconds);
  }
  await recorder.flush();
  const days = await unassigned.days({ fromMs: startsAt, toMs: startsAt + DAY_MS }, ["A"]);
  expect(days.map((day) => day.powderKg)).toEqual([0.1, 0.36]);
  expect(await unassigned.stretches(days[1].day)).toMatchObject([
    { group: { name: "Booth" }, serials: ["A", "B"], powderKg: 0.52, endedAt: startsAt + 151_000 },
    { group: null, serials: ["C"], powderKg: 0.6 },
    { serials: ["A", "B"], powderKg: 0.2, startedAt: startsAt + 251_000 },
  ]);
});

it("lets idle readings go after a week, and keeps those of sessions and of unassigned powder", async () => {
  const shop = await createSteadyShop();
  const readings = () =>
    shop.sql.connection.prepare("SELECT sum(readings) FROM block").pluck().get();
  await shop.seconds(299);
  flow(shop, 0, ["A"]);
  await shop.seconds(601);
  const runId = shop.record();
  await shop.seconds(300);
  await shop.workspace.recorder.stop(runId);
  shop.booth.gun("A").set({ silent: true });
  const pass = async (days) => {
    shop.clock.skip(days * DAY_MS);
    await shop.seconds(1);
  };
  await pass(6);
  expect(readings()).toBe(1200);
  await pass(2);
  expect(readings()).toBe(600);
  shop.expectSumsAgree();
});
