import { expect, it, vi } from "vitest";
import { periodAt } from "@/domain/analysis/periods";
import { NO_PRICES } from "@/domain/costs/prices";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { deviceOnDisk } from "@/test-support/backup-shop";
import { createSteadyShop } from "@/test-support/steady-shop";

const rowCounts = ({ sql: { connection } }) =>
  connection
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
    .pluck()
    .all()
    .map((table) => [table, connection.prepare(`SELECT count(*) FROM ${table}`).pluck().get()])
    .filter(([, count]) => count > 0);

async function withOneRun(guns, options) {
  const shop = await createSteadyShop(guns, options);
  await shop.workspace.prices.update({ powderPerKg: 10 });
  const runId = shop.record();
  await shop.seconds(1200);
  await shop.workspace.recorder.stop(runId);
  return { shop, run: await shop.workspace.runs.get(runId) };
}

it("refuses what would affect an open session", async () => {
  const shop = await createSteadyShop(["A", "B"]);
  const { services, workspace } = shop;
  workspace.recorder.start({ serials: ["A"] });
  for (const action of [
    () => workspace.forgetGun("A"),
    () => workspace.prices.update({ currency: "USD" }),
    () => services.setDemoMode(true),
    () => services.deleteAllData(),
  ]) {
    await expect(action()).rejects.toMatchObject({ reason: "openSession" });
  }
  await workspace.forgetGun("B");
  await services.deleteDemoData();
  expect(shop.states()).toEqual(["recording"]);
});

it("keeps a forgotten gun's history, and takes it out of its groups", async () => {
  const { shop, run } = await withOneRun(["A", "B"]);
  const { groups, runs } = shop.workspace;
  const group = await groups.save({ name: "Booth", serials: ["B", "A"] });
  await shop.workspace.forgetGun("A");
  expect(groups.find(group.id).serials).toEqual(["B"]);
  expect(await runs.get(run.id)).toEqual(run);
});

it("refuses a ninth favourite, also when all are tapped at once", async () => {
  const ids = Array.from({ length: 9 }, (_, n) => `A${n + 2}`);
  const shop = await createSteadyShop(ids);
  const results = await Promise.allSettled(ids.map((id) => shop.workspace.setFavourite(id, true)));
  expect(results.at(-1).reason).toMatchObject({ reason: "favouritesFull" });
  await shop.restart();
  const pairedGuns = shop.workspace.pairedGuns.get();
  expect(pairedGuns.map((gun) => gun.name)).toEqual(ids);
  expect(pairedGuns.filter((gun) => gun.favourite)).toHaveLength(8);
});

it("shows demo records or real ones, and deletes the demo's alone", async () => {
  const { shop, run } = await withOneRun(["A"]);
  await shop.services.setDemoMode(true);
  expect(shop.workspace.pairedGuns.get()).toHaveLength(3);
  expect(shop.workspace.prices.get().powderPerKg).toBe(9);
  expect(await shop.workspace.runs.get(run.id)).toBeNull();

  await shop.services.deleteDemoData();
  expect(shop.workspace.isDemo).toBe(false);
  expect(shop.workspace.prices.get().powderPerKg).toBe(10);
  expect(await shop.workspace.runs.get(run.id)).toEqual(run);
  expect(Object.fromEntries(rowCounts(shop))).toMatchObject({ gun: 1, run: 1, block: 4 });
});

it("clears every table, the space and old exports on Delete all data", async () => {
  const files = { bytes: () => 0, removeAll: vi.fn() };
  const { shop } = await withOneRun(["A", "B"], { files, device: deviceOnDisk() });
  const bytesBefore = (await shop.services.space.read()).bytes;
  files.removeAll.mockClear();
  await shop.services.deleteAllData();
  expect(rowCounts(shop)).toEqual([]);
  expect(shop.workspace.prices.get()).toEqual(NO_PRICES);
  expect((await shop.services.space.read()).bytes).toBeLessThan(bytesBefore);
  expect(files.removeAll).toHaveBeenCalledOnce();
});

it("deletes everything from inside the demo only while it hides no real record", async () => {
  const shop = await createSteadyShop(["A"]);
  await shop.services.setDemoMode(true);
  await expect(shop.services.deleteAllData()).rejects.toMatchObject({ reason: "hiddenRecords" });
  await shop.services.setDemoMode(false);
  await shop.workspace.forgetGun("A");
  await shop.services.setDemoMode(true);
  await shop.services.deleteAllData();
  expect(rowCounts(shop)).toEqual([]);
});

it("changes the currency and the powders' prices together, or neither", async () => {
  const shop = await createSteadyShop([]);
  const { id } = await shop.workspace.powders.save({
    name: "Black",
    pricePerKg: 9,
    densityGcm3: null,
  });
  const toDollars = () => shop.workspace.prices.update({ currency: "USD" }, { [id]: 11 });
  const shown = ({ prices, powders }) => [prices.get().currency, powders.find(id).pricePerKg];
  shop.sql.connection.exec(
    "CREATE TRIGGER full BEFORE UPDATE ON powder BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await expect(toDollars()).rejects.toThrow("disk full");
  await shop.restart();
  expect(shown(shop.workspace)).toEqual(["EUR", 9]);

  shop.sql.connection.exec("DROP TRIGGER full");
  await toDollars();
  expect(shown(shop.workspace)).toEqual(["USD", 11]);
});

it("lets no write of the old records land after Delete all data", async () => {
  const shop = await createSteadyShop(["A", "B", "C", "D", "E", "F"]);
  const before = shop.workspace;
  before.fleet.setHidden(true);
  const erasing = shop.services.deleteAllData();
  await shop.clock.play(0);
  await expect(before.setFavourite("A", true)).rejects.toThrow("closed");
  await erasing;
  expect(rowCounts(shop)).toEqual([]);
});

it("gives no run an id that was in use before Delete all data", async () => {
  const { shop, run } = await withOneRun(["A"]);
  const gun = shop.workspace.pairedGuns.find("A");
  const schema = () =>
    shop.sql.connection.prepare("SELECT sql FROM sqlite_master ORDER BY name").all();
  const whole = schema();
  await shop.services.deleteAllData();
  await shop.restart();
  await shop.workspace.pairedGuns.save(gun);
  await shop.seconds(5);
  expect(shop.record()).toBe(run.id + 1);
  expect(schema()).toEqual(whole);
});

it.each(["recipe", "setting"])(
  "stays on the real records, also at the next launch, when the demo cannot write its %s",
  async (table) => {
    const shop = await createSteadyShop(["A"]);
    shop.sql.connection.exec(
      `CREATE TRIGGER full BEFORE INSERT ON ${table} WHEN new.isDemo = ${Number(table === "recipe")}
       BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );
    await expect(shop.services.setDemoMode(true)).rejects.toThrow("disk full");
    await shop.seconds(5);
    expect(shop.workspace.fleet.gun("A").state.get().link).toBe("live");
    await shop.restart();
    expect(shop.workspace.isDemo).toBe(false);
  },
);

it("still says at most after the session with the missing data is deleted", async () => {
  const shop = await createSteadyShop(["A", "B"]);
  const { runs, recorder, analysis } = shop.workspace;
  const runId = shop.record();
  await shop.seconds(50);
  shop.booth.gun("B").set({ silent: true });
  await shop.seconds(50);
  await recorder.stop(runId);
  await runs.edit(runId, { weighIn: { ...BLANK_WEIGH_IN, depositedKg: 0.2 } });
  const whole = await runs.get(runId);
  await runs.deleteSession(runId, whole.sessions[1].id);
  const left = runEfficiency(await runs.get(runId));
  expect(left.efficiencyPct).toBeCloseTo(runEfficiency(whole).efficiencyPct, 9);
  expect(left.atMost).toBe(true);
  expect(await analysis.runs([periodAt("month", whole.endedAt)], [])).toMatchObject([
    { atMost: 1 },
  ]);
});
