import { readFileSync } from "node:fs";
import { beforeAll, expect, it } from "vitest";
import { createRecovery } from "@/composition/backup/recovery";
import { createRandom } from "@/core/random";
import { createVirtualClock } from "@/core/virtual-clock";
import { runUsage } from "@/domain/runs/figures";
import { TABLES } from "@/infrastructure/sqlite/housekeeping/tables";
import {
  altered,
  createStockedShop,
  deviceOnDisk,
  PAGE_BYTES,
  rowsOf,
  withZeroedPage,
} from "@/test-support/backup-shop";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createSteadyShop } from "@/test-support/steady-shop";
import { NO_FILES } from "@/test-support/virtual-shop";

const sound = {};

beforeAll(async () => {
  const shop = await createStockedShop({ racks: 40, seconds: 8 });
  Object.assign(sound, {
    path: shop.device.path,
    rows: rowsOf(shop.sql),
    endedAt: shop.clock.now(),
  });
  await shop.services.close();
});

function pagesOf(name, type, path = sound.path) {
  const { connection } = connectNodeSqlite(altered(path, (bytes) => bytes));
  const query = "SELECT pageno FROM dbstat WHERE name = ? AND pagetype = ? ORDER BY path";
  return connection.prepare(query).pluck().all(name, type);
}

const launch = (device, guns = []) =>
  createSteadyShop(guns, { device, startsAt: sound.endedAt + 60_000 });

/** As the screen of a failed launch does. */
async function repairBeforeLaunch(device) {
  const storage = await device.load();
  const clock = createVirtualClock(0);
  const report = await createRecovery({ storage, clock, files: NO_FILES }).repair();
  await storage.database.close();
  return report;
}

async function expectToRecord(device) {
  const shop = await launch(device, ["A", "B"]);
  await shop.seconds(10);
  const runId = shop.record();
  await shop.seconds(10);
  await shop.workspace.recorder.stop(runId);
  expect((await shop.workspace.runs.get(runId)).sessions[1].samples).toBeGreaterThanOrEqual(10);
  expect(shop.sql.connection.pragma("integrity_check", { simple: true })).toBe("ok");
  expect(shop.sql.connection.pragma("foreign_key_check")).toEqual([]);
  await shop.services.close();
}

it("ends in a recording app and an honest report, whichever page is zeroed", async () => {
  const losses = new Set();
  for (let page = 1; page <= readFileSync(sound.path).length / PAGE_BYTES; page += 1) {
    const harmed = withZeroedPage(sound.path, page);
    const device = deviceOnDisk(harmed);
    const { lost, saved } = await repairBeforeLaunch(device);
    const repaired = await launch(device);
    const rows = rowsOf(repaired.sql);
    await repaired.services.close();

    const keptRuns = new Set(rows.run.map(({ id }) => id));
    expect(rows.session).toEqual(sound.rows.session.filter(({ runId }) => keptRuns.has(runId)));
    for (const [table, { told }] of Object.entries(TABLES)) {
      const missing = sound.rows[table].length - rows[table].length;
      const what = `page ${page}, ${table}`;
      if (told?.count) {
        expect(saved.counts[told.count], what).toBe(rows[table].length);
        // A number is unknown only where not one row of the table could be read.
        if (lost[told.count] === null) expect(rows[table], what).toEqual([]);
        else expect(lost[told.count] ?? 0, what).toBe(missing);
      } else if (!("runs" in lost) && missing > 0) {
        expect(lost, what).toHaveProperty(told?.some ?? "an unreported loss");
      }
    }
    if (Object.keys(lost).length === 0) expect(rows, `page ${page}`).toEqual(sound.rows);
    for (const name of Object.keys(lost)) losses.add(name);
    expect(readFileSync(device.path).equals(readFileSync(harmed))).toBe(true);
    await expectToRecord(device);
  }
  expect([...losses]).toEqual(expect.arrayContaining(["runs", "guns", "samples", "settings"]));
});

it("lets an open run be stopped, whichever page of its readings is lost", async () => {
  const recording = await launch(deviceOnDisk(sound.path), ["A", "B"]);
  await recording.seconds(5);
  const runId = recording.record();
  await recording.seconds(20);
  await recording.services.close();
  const { path } = recording.device;
  for (const table of ["block", "streamHead", "gunEvent", "heldPowder", "quarterUsage"]) {
    const device = deviceOnDisk(withZeroedPage(path, pagesOf(table, "leaf", path).at(-1)));
    expect((await repairBeforeLaunch(device)).lost, table).not.toEqual({});
    const shop = await createSteadyShop(["A", "B"], {
      device,
      startsAt: recording.clock.now() + 9000,
    });
    await shop.seconds(5);
    await shop.workspace.recorder.stop(runId);
    // An open run is counted again from its readings, so one that has lost some must say so.
    const run = await shop.workspace.runs.get(runId);
    expect(run.sessions[0].samples >= 20 || runUsage(run).incomplete, table).toBe(true);
    await shop.services.close();
  }
});

it("comes to an end on pages of noise too", async () => {
  const random = createRandom(1, "noise");
  const pages = readFileSync(sound.path).length / PAGE_BYTES;
  for (let round = 0; round < 12; round += 1) {
    const from = random.integer(1, pages - 1) * PAGE_BYTES + random.integer(0, 1) * 8;
    const noisy = altered(sound.path, (bytes) => {
      for (let at = from; at < from + 200; at += 1) bytes[at] = random.integer(0, 255);
      return bytes;
    });
    const device = deviceOnDisk(noisy);
    let steps = 0;
    device.beforeStep = () => expect(++steps).toBeLessThan(20_000);
    await repairBeforeLaunch(device);
    await expectToRecord(device);
  }
});

it("loses only the rows of the bad pages, and saves those between and after them", async () => {
  const many = altered(
    sound.path,
    `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 2000)
     INSERT INTO powder (isDemo, id, name) SELECT 0, i, 'Powder ' || i FROM n`,
  );
  const leaves = pagesOf("powder", "leaf", many);
  const bad = [leaves[0], leaves[4], leaves.at(-2)];
  const cells = bad.map((page) => readFileSync(many).readUInt16BE((page - 1) * PAGE_BYTES + 3));
  const { lost } = await repairBeforeLaunch(deviceOnDisk(bad.reduce(withZeroedPage, many)));
  expect(lost).toEqual({ powders: cells[0] + cells[1] + cells[2] });
});

it("names damage that a write meets, and after a repair stores the run that was waiting", async () => {
  const [index] = pagesOf("runByStart", "leaf");
  const shop = await launch(deviceOnDisk(withZeroedPage(sound.path, index)), ["A", "B"]);
  await shop.seconds(5);
  const runId = shop.record();
  await shop.seconds(10);
  expect(shop.services.damaged.get()).toBe(true);

  const report = await shop.services.backups.repair();
  expect(report).toMatchObject({ saved: { counts: { runs: 41 } } });
  expect(report.lost).toEqual({});
  expect(shop.services.damaged.get()).toBe(false);
  await shop.seconds(5);
  await shop.workspace.recorder.resume(runId);
  await shop.seconds(10);
  expect(shop.states()).toEqual(["recording", "recording"]);
  await shop.workspace.recorder.stop(runId);
  shop.expectSumsAgree();

  const { space } = shop.services;
  await space.shareDamagedFile();
  expect((await space.read()).damagedBytes).toBe(readFileSync(shop.device.folder.shared[0]).length);
  await space.deleteDamagedFile();
  expect(() => readFileSync(shop.device.path)).toThrow("ENOENT");
});

it("repairs an earlier release's file that cannot be upgraded", async () => {
  const released = "infrastructure/sqlite/__tests__/released/format-3.db";
  const whole = await launch(deviceOnDisk(released));
  const device = deviceOnDisk(withZeroedPage(released, pagesOf("runByEnd", "leaf", released)[0]));
  expect((await repairBeforeLaunch(device)).lost).toEqual({});
  const real = ({ sql }) => rowsOf(sql).run.filter(({ isDemo }) => !isDemo);
  expect(real(await launch(device))).toEqual(real(whole));
});

it("takes a full disk for a failure, and not for a loss", async () => {
  const device = deviceOnDisk(withZeroedPage(sound.path, pagesOf("runByJob", "leaf")[0]));
  device.beforeStep = (step) => {
    if (step.includes("INSERT INTO copy.session")) throw new Error("database or disk is full");
  };
  await expect(repairBeforeLaunch(device)).rejects.toThrow("full");
  device.kill();
  device.beforeStep = () => {};
  expect((await repairBeforeLaunch(device)).lost).toEqual({});
});

it.each(["run", "session"])("deletes all data, with a bad page in %s", async (table) => {
  const device = deviceOnDisk(withZeroedPage(sound.path, pagesOf(table, "leaf")[0]));
  const shop = await launch(device);
  await shop.services.deleteAllData();
  expect(Object.values(rowsOf(shop.sql)).flat()).toEqual([]);
  expect(() => readFileSync(device.path)).toThrow("ENOENT");
});
