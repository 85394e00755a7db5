import { beforeAll, expect, it } from "vitest";
import { TABLES } from "@/infrastructure/sqlite/housekeeping/tables";
import { backUp, deviceOnDisk, restore, rowsOf } from "@/test-support/backup-shop";
import { breaking } from "@/test-support/broken-table";
import { createFullShop } from "@/test-support/full-shop";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createSteadyShop } from "@/test-support/steady-shop";

const SETUP = ["setting", "gun", "gunGroup", "recipe", "boothSetup", "powder", "bagTest", "job"];
/** It has rows only during an upgrade. */
const LASTING = Object.keys(TABLES).filter((table) => table !== "staleRun");
const full = {};

beforeAll(async () => {
  const shop = await createFullShop();
  await shop.workspace.recorder.stop(shop.workspace.recorder.runOf("A").record.id);
  await shop.services.close();
  Object.assign(full, { path: shop.device.path, startsAt: shop.clock.now() + 60_000 });
});

const launch = (device) => createSteadyShop([], { device, startsAt: full.startsAt });
const fullShop = () => launch(deviceOnDisk(full.path));
const filled = ({ sql }) =>
  Object.entries(rowsOf(sql)).flatMap(([table, rows]) => (rows.length > 0 ? table : []));

it("has rows in every table, so that these tests cover a new one", async () => {
  expect(filled(await fullShop())).toEqual(LASTING);
});

it("restores every real row, also from behind the demo", async () => {
  const [shop, next] = [await fullShop(), await launch()];
  const rows = rowsOf(shop.sql);
  await shop.services.setDemoMode(true);
  await shop.seconds(5);
  await restore(next, await backUp(shop));
  expect(rowsOf(next.sql)).toEqual(rows);

  await shop.services.deleteDemoData();
  expect(rowsOf(shop.sql)).toEqual(rows);
});

it("restores the whole set-up, and no history, from a set-up backup", async () => {
  const [shop, next] = [await fullShop(), await launch()];
  const path = await backUp(shop, "setup");
  expect(filled({ sql: connectNodeSqlite(path) })).toEqual(SETUP);
  await restore(next, path);
  const typed = ({ turn, powderIdFrom, areaM2From, targetFilmUmFrom, ...row }) => row;
  const setupOf = ({ sql }) => SETUP.map((table) => new Set(rowsOf(sql)[table].map(typed)));
  expect(setupOf(next)).toEqual(setupOf(shop));
});

it("frees space from the samples alone", async () => {
  const shop = await fullShop();
  const rows = rowsOf(shop.sql);
  await shop.workspace.runs.removeSamples(shop.clock.now(), {});
  expect(rowsOf(shop.sql)).toEqual({ ...rows, block: [] });
});

it("deletes all data from every table", async () => {
  const shop = await fullShop();
  await shop.services.deleteAllData();
  expect(filled(shop)).toEqual([]);
});

it.each(LASTING)("repairs a lost table %s, or says that it is lost", async (table) => {
  const shop = await fullShop();
  const before = rowsOf(shop.sql)[table];
  await shop.sql.script(breaking(table));
  const { lost } = await shop.services.backups.repair();
  const isWhole = rowsOf(shop.sql)[table].length === before.length;
  expect(isWhole || Object.keys(lost).length > 0).toBe(true);
  expect(shop.sql.connection.pragma("integrity_check", { simple: true })).toBe("ok");
});

it("makes lost jobs again from their runs", async () => {
  const shop = await fullShop();
  await shop.sql.script(breaking("job"));
  const { saved, lost } = await shop.services.backups.repair();
  expect(saved.counts.jobs).toBe(2);
  expect(lost).toEqual({ jobDetails: null });
  expect(shop.workspace.jobs.named("Gates")).toMatchObject({
    customer: "Müller Zäune",
    powderId: "black",
    areaM2: 0.5,
  });
});
