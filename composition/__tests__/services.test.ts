import { expect, it, vi } from "vitest";
import { NO_PRICES } from "@/domain/costs/prices";
import { openSteadyShop } from "@/test-support/steady-shop";

const rowCounts = ({ sql: { connection } }) =>
  connection
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
    .pluck()
    .all()
    .map((table) => [table, connection.prepare(`SELECT count(*) FROM ${table}`).pluck().get()])
    .filter(([, count]) => count > 0);

async function withOneRun(guns, options) {
  const shop = await openSteadyShop(guns, options);
  await shop.workspace.prices.update({ powderPerKg: 10 });
  const runId = shop.record();
  await shop.seconds(1200);
  await shop.workspace.recorder.stop(runId);
  return { shop, run: await shop.workspace.runs.get(runId) };
}

it("refuses what would affect an open session", async () => {
  const shop = await openSteadyShop(["A", "B"]);
  const { services, workspace } = shop;
  workspace.recorder.start({ deviceIds: ["A"] });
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
  const group = await groups.save({ name: "Booth", deviceIds: ["B", "A"] });
  await shop.workspace.forgetGun("A");
  expect(groups.find(group.id).deviceIds).toEqual(["B"]);
  expect(await runs.get(run.id)).toEqual(run);
});

it("refuses a ninth favourite, also when all are tapped at once", async () => {
  const ids = Array.from({ length: 9 }, (_, n) => `A${n + 2}`);
  const shop = await openSteadyShop(ids);
  const results = await Promise.allSettled(ids.map((id) => shop.workspace.setFavourite(id, true)));
  expect(results.at(-1).reason).toMatchObject({ reason: "favouritesFull" });
  await shop.restart();
  const devices = shop.workspace.devices.get();
  expect(devices.map((device) => device.name)).toEqual(ids);
  expect(devices.filter((device) => device.favourite)).toHaveLength(8);
});

it("shows demo records or real ones, and deletes the demo's alone", async () => {
  const { shop, run } = await withOneRun(["A"]);
  await shop.services.setDemoMode(true);
  expect(shop.workspace.devices.get()).toHaveLength(3);
  expect(shop.workspace.prices.get().powderPerKg).toBe(9);
  expect(await shop.workspace.runs.get(run.id)).toBeNull();

  await shop.services.deleteDemoData();
  expect(shop.workspace.isDemo).toBe(false);
  expect(shop.workspace.prices.get().powderPerKg).toBe(10);
  expect(await shop.workspace.runs.get(run.id)).toEqual(run);
  expect(Object.fromEntries(rowCounts(shop))).toMatchObject({ device: 1, run: 1, sample: 1200 });
});

it("clears every table, the space and old exports on Delete all data", async () => {
  const files = { removeAll: vi.fn() };
  const { shop } = await withOneRun(["A", "B"], { files });
  const bytesBefore = await shop.services.storageBytes();
  files.removeAll.mockClear();
  await shop.services.deleteAllData();
  expect(rowCounts(shop)).toEqual([["setting", 1]]);
  expect(shop.workspace.prices.get()).toEqual(NO_PRICES);
  expect(await shop.services.storageBytes()).toBeLessThan(bytesBefore - 2400 * 20);
  expect(files.removeAll).toHaveBeenCalledOnce();
});

it("deletes everything from inside the demo only while it hides no real record", async () => {
  const shop = await openSteadyShop(["A"]);
  await shop.services.setDemoMode(true);
  await expect(shop.services.deleteAllData()).rejects.toMatchObject({ reason: "hiddenRecords" });
  await shop.services.setDemoMode(false);
  await shop.workspace.forgetGun("A");
  await shop.services.setDemoMode(true);
  await shop.services.deleteAllData();
  expect(rowCounts(shop)).toEqual([["setting", 1]]);
});

it("changes the currency and the powders' prices together, or neither", async () => {
  const shop = await openSteadyShop([]);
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
