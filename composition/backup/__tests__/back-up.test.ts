import { readdirSync, readFileSync } from "node:fs";
import { dirname } from "node:path";
import { expect, it } from "vitest";
import { Cancelled } from "@/domain/backup/effort";
import {
  backUp,
  createStockedShop,
  deviceOnDisk,
  restore,
  rowsOf,
  schemaOf,
} from "@/test-support/backup-shop";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createSteadyShop } from "@/test-support/steady-shop";
import { createTestDevice } from "@/test-support/test-device";

const DAY_MS = 86_400_000;

it.each([
  ["with a log, as on a phone", deviceOnDisk],
  ["without one, as in a browser", () => createTestDevice()],
])("carries every row to a fresh install, from a database %s", async (_, device) => {
  const shop = await createStockedShop({ device: device() });
  const path = await backUp(shop);
  const next = await createSteadyShop([]);
  const asked = await restore(next, path);

  expect(rowsOf(next.sql)).toEqual(rowsOf(shop.sql));
  expect(schemaOf(next.sql)).toEqual(schemaOf(shop.sql));
  expect(next.workspace.prices.get().powderPerKg).toBe(10);
  expect(asked).toMatchObject({
    label: { kind: "full", madeAt: shop.clock.now() },
    incoming: { counts: { runs: 2, guns: 2, groups: 1, recipes: 1, setups: 0, powders: 1 } },
    replaced: { counts: { runs: 0, guns: 0 }, lastRunAt: null },
  });
  expect(shop.sql.connection.pragma("foreign_keys", { simple: true })).toBe(1);
});

it("takes one instant of a recording that goes on, with totals equal to its samples", async () => {
  const shop = await createStockedShop();
  const runId = shop.record();
  await shop.seconds(20);
  const stored = async () => (await shop.workspace.runs.get(runId)).sessions[0].samples;
  // The guns report and the recorder writes between any two of the backup's statements.
  const { connect } = shop.device.folder;
  shop.device.folder.connect = async (name) => {
    const sql = await connect(name);
    return { ...sql, run: (...args) => sql.run(...args).then(() => shop.seconds(4)) };
  };
  const path = await backUp(shop);
  expect(shop.states()).toEqual(["recording", "recording"]);

  const next = await createSteadyShop([]);
  await restore(next, path);
  next.expectSumsAgree();
  expect(next.states()).toEqual(["interrupted", "interrupted"]);
  const { samples } = (await next.workspace.runs.get(runId)).sessions[0];
  expect(samples).toBeGreaterThanOrEqual(20);
  expect(await stored()).toBeGreaterThan(samples + 20);
});

it("brings no more into memory at once for ten times the history", async () => {
  async function largestResult(racks) {
    const shop = await createStockedShop({ racks, seconds: 5 });
    // Any launch reads the latest unassigned powder, however long the history before it.
    shop.clock.shiftWall(30 * DAY_MS);
    await shop.seconds(5);
    const { folder } = shop.device;
    const { connect } = folder;
    let largest = 0;
    folder.connect = async (name) => {
      const sql = await connect(name);
      async function rows(...args) {
        const found = await sql.rows(...args);
        largest = Math.max(largest, JSON.stringify(found).length);
        return found;
      }
      return { ...sql, rows };
    };
    await restore(shop, await backUp(shop));
    return largest;
  }
  expect(await largestResult(50)).toBeLessThan(1.2 * (await largestResult(5)));
});

it("holds no byte of the demo, and restores with the demo off", async () => {
  const shop = await createStockedShop();
  const plain = await backUp(shop);
  await shop.services.setDemoMode(true);
  const { pairedGuns, recipes, groups } = shop.workspace;
  const traces = [...pairedGuns.get(), ...recipes.get(), ...groups.get()].map(({ name }) => name);
  const path = await backUp(shop);

  const found = (file) => traces.filter((trace) => readFileSync(file).includes(trace));
  shop.sql.connection.pragma("wal_checkpoint");
  expect(found(shop.device.path)).toEqual(traces);
  expect(found(path)).toEqual([]);
  expect(readFileSync(path)).toHaveLength(readFileSync(plain).length);
  expect(rowsOf(connectNodeSqlite(path))).toEqual(rowsOf(connectNodeSqlite(plain)));
  await restore(shop, path);
  expect(shop.workspace.isDemo).toBe(false);
});

it("gives a second tablet the set-up alone, and leaves that tablet's history", async () => {
  const first = await createStockedShop();
  await first.workspace.prices.update({ powderPerKg: 12 });
  const path = await backUp(first, "setup");
  expect(await first.services.backups.status()).toMatchObject({ madeAt: null });

  const second = await createStockedShop({ racks: 3 });
  await backUp(second);
  const before = { rows: rowsOf(second.sql), status: await second.services.backups.status() };
  const asked = await restore(second, path);
  expect(asked).toMatchObject({ label: { kind: "setup" }, incoming: { counts: { runs: 0 } } });
  expect(second.workspace.prices.get().powderPerKg).toBe(12);
  expect(second.workspace.recipes.get()).toEqual(first.workspace.recipes.get());
  expect(rowsOf(second.sql)).toMatchObject({ run: before.rows.run, session: before.rows.session });
  expect(await second.services.backups.status()).toEqual(before.status);
});

it("adds a set-up's jobs by name, and keeps the second tablet's own jobs and its choice of guns", async () => {
  const blank = { customer: "", orderNumber: "", powderId: null, areaM2: null, targetFilmUm: null };
  const first = await createStockedShop({ racks: 0 });
  await first.workspace.jobs.save({ ...blank, id: "rims", name: "GATES", customer: "Acme" });
  await first.workspace.jobs.save({ ...blank, id: "gates", name: "Posts", areaM2: 2 });
  await first.workspace.fleet.release(["B"]);

  const second = await createStockedShop({ racks: 0 });
  await second.workspace.jobs.save({ ...blank, id: "gates", name: "Gates", areaM2: 0.5 });
  await second.workspace.jobs.save({ ...blank, id: "rims", name: "Rims" });
  const runId = second.record({ job: "Gates" });
  await second.workspace.recorder.stop(runId);
  await restore(second, await backUp(first, "setup"));

  expect(second.workspace.jobs.get()).toMatchObject([
    { name: "Posts", areaM2: 2 },
    { id: "gates", name: "Gates", customer: "Acme", areaM2: 0.5 },
    { id: "rims", name: "Rims" },
  ]);
  expect(await second.workspace.runs.get(runId)).toMatchObject({ customer: "Acme", rack: 1 });
  await second.seconds(5);
  second.record();
  await second.seconds(5);
  expect(second.states()).toEqual(["recording", "recording"]);
});

it("does not call a shared backup a failure when its date cannot be stored", async () => {
  const shop = await createStockedShop({ racks: 0 });
  shop.device.beforeStep = () => {
    if (shop.device.folder.shared.length > 0) throw new Error("database or disk is full");
  };
  await expect(shop.services.backups.backUp("full")).resolves.toBeUndefined();
});

it("leaves no file and no date when it is cancelled at any stage", async () => {
  const shop = await createStockedShop();
  for (const stopAt of [0, 0.3, 0.7, 0.8]) {
    const signal = { aborted: false };
    const onProgress = (share) => Object.assign(signal, { aborted: share >= stopAt });
    await expect(backUp(shop, "full", { signal, onProgress })).rejects.toThrow(Cancelled);
    expect(readdirSync(dirname(shop.device.folder.pathOf("any")))).toEqual(["coating-slots.db"]);
  }
  expect(await shop.services.backups.status()).toMatchObject({ madeAt: null });
});

it("shares nothing that does not read back", async () => {
  const shop = await createStockedShop();
  const { folder } = shop.device;
  shop.device.beforeStep = (step) => {
    if (!step.startsWith("DETACH")) return;
    const path = folder.pathOf("coating-2.db");
    const { connection } = connectNodeSqlite(path);
    connection.exec(`PRAGMA writable_schema = ON;
      UPDATE sqlite_master SET rootpage = rootpage + 1 WHERE name = 'session'`);
    connection.close();
  };
  await expect(backUp(shop)).rejects.toThrow("damaged");
  expect(folder.shared).toEqual([]);
  expect(shop.services.damaged.get()).toBe(false);
});

it("is due once a run has been in no backup for a month", async () => {
  const shop = await createStockedShop();
  async function dueIn(days) {
    shop.clock.shiftWall(days * DAY_MS);
    return (await shop.services.backups.status()).isDue;
  }
  expect([await dueIn(29), await dueIn(2)]).toEqual([false, true]);
  await backUp(shop);
  expect(await dueIn(400)).toBe(false);
});
