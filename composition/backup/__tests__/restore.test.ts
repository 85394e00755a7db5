import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { beforeAll, describe, expect, it } from "vitest";
import { sumOf } from "@/core/numbers";
import { Cancelled } from "@/domain/backup/effort";
import {
  altered,
  backUp,
  createStockedShop,
  deviceOnDisk,
  PAGE_BYTES,
  restore,
  rowsOf,
  scratchPath,
  withZeroedPage,
} from "@/test-support/backup-shop";
import { createSteadyShop } from "@/test-support/steady-shop";
import { createVirtualShop } from "@/test-support/virtual-shop";

const RELEASED = "infrastructure/sqlite/__tests__/released";
const files = {};

beforeAll(async () => {
  const source = await createStockedShop({ racks: 3 });
  files.full = await backUp(source);
  files.setup = await backUp(source, "setup");
  const former = await createStockedShop({ racks: 1 });
  await former.services.close();
  files.former = former.device.path;
});

const formerShop = () => createVirtualShop({ device: deviceOnDisk(files.former) });

function otherDatabase() {
  const path = scratchPath();
  new Sqlite(path)
    .exec("CREATE TABLE run (id); PRAGMA user_version = 900; PRAGMA application_id = 7")
    .close();
  return path;
}

function textFile() {
  const path = scratchPath();
  writeFileSync(path, "session_id,device_name\n");
  return path;
}

const cut = (length) => () => altered(files.full, (bytes) => bytes.subarray(0, length));

it.each([
  ["nothing", "cutShort", cut(0)],
  ["half a header", "cutShort", cut(50)],
  ["whole pages missing", "cutShort", cut(10 * PAGE_BYTES)],
  ["one byte missing", "cutShort", cut(-1)],
  ["a zeroed page", "damaged", () => withZeroedPage(files.full, 17)],
  ["one changed figure", "damaged", () => altered(files.full, "UPDATE recipe SET kV = 71")],
  ["a zeroed page and no seal", "damaged", () => withZeroedPage(files.former, 12)],
  ["its seal taken off", "damaged", () => altered(files.full, "PRAGMA application_id = 0")],
  ["unreadable prices", "damaged", () => altered(files.former, "UPDATE setting SET value = '{'")],
  ["an export", "foreign", textFile],
  ["another app's tables", "foreign", otherDatabase],
  ["a later format", "newer", () => altered(files.full, "PRAGMA user_version = 900")],
])("refuses a file with %s as %s, and changes nothing", async (_, fault, make) => {
  const shop = await formerShop();
  const [rows, { workspace }] = [rowsOf(shop.sql), shop];
  await expect(restore(shop, make())).rejects.toMatchObject({ fault });
  expect(shop.workspace).toBe(workspace);
  expect(shop.services.damaged.get()).toBe(false);
  await shop.restart();
  expect(rowsOf(shop.sql)).toEqual(rows);
});

it("finds a flipped bit on any page", async () => {
  const shop = await formerShop();
  for (let at = 2000; at < readFileSync(files.full).length; at += PAGE_BYTES + 1) {
    const flipped = altered(files.full, (bytes) => bytes.fill(bytes[at] ^ 1, at, at + 1));
    await expect(restore(shop, flipped)).rejects.toMatchObject({ fault: "damaged" });
  }
});

it("takes room for one copy of the records and a piece, not for two", async () => {
  const large = await formerShop();
  await large.sql.script(`WITH RECURSIVE n (at) AS (SELECT 1 UNION ALL SELECT at + 1 FROM n LIMIT 20000)
    INSERT INTO block SELECT 0, 'C', at, at, at, at, 0, 1, 0, x'', zeroblob(1000) FROM n`);
  const shop = await createSteadyShop([]);
  const { pathOf } = shop.device.folder;
  const taken = () => sumOf(readdirSync(pathOf("")), (name) => statSync(pathOf(name)).size);
  let most = 0;
  shop.device.beforeStep = () => {
    most = Math.max(most, taken());
  };
  await restore(shop, await backUp(large));
  expect(taken()).toBeGreaterThan(20e6);
  expect(most).toBeLessThan(1.3 * taken());
});

it("leaves no file when it is cancelled at any stage", async () => {
  const shop = await formerShop();
  for (const stopAt of [0.1, 0.25]) {
    const signal = { aborted: false };
    const onProgress = (share) => Object.assign(signal, { aborted: share >= stopAt });
    await expect(restore(shop, files.full, { signal, onProgress })).rejects.toThrow(Cancelled);
    expect(readdirSync(shop.device.folder.pathOf(""))).toEqual(["coating-slots.db"]);
  }
});

it.each(["format-1.db", "format-3.db"])("restores %s as a launch would open it", async (name) => {
  const path = altered(`${RELEASED}/${name}`, (bytes) => bytes);
  const launched = await createVirtualShop({ device: deviceOnDisk(path) });
  await launched.services.setDemoMode(false);
  await launched.workspace.recorder.flush();
  const shop = await formerShop();
  expect(await restore(shop, path)).toMatchObject({ label: null });
  expect(rowsOf(shop.sql).run.length).toBeGreaterThan(1);
  expect(rowsOf(shop.sql)).toEqual(rowsOf(launched.sql));
  expect(readFileSync(path).equals(readFileSync(`${RELEASED}/${name}`))).toBe(true);
});

it("changes nothing if the user says no, or while a run is open", async () => {
  const shop = await createStockedShop({ racks: 1 });
  await expect(restore(shop, files.full, { confirm: async () => false })).rejects.toThrow(
    Cancelled,
  );
  shop.record();
  await expect(restore(shop, files.full)).rejects.toMatchObject({ reason: "openSession" });
  expect(rowsOf(shop.sql).run).toHaveLength(2);
});

it("finds the guns by their serials, and uses no run's id twice", async () => {
  const shop = await createStockedShop({ racks: 1 });
  await shop.sql.script("UPDATE gun SET bleId = 'as another phone saw ' || id");
  const path = await backUp(shop);
  const later = shop.record();
  await shop.seconds(5);
  await shop.workspace.recorder.stop(later);
  await restore(shop, path);
  await shop.seconds(60);
  expect(shop.record()).toBe(later + 1);
  await shop.seconds(5);
  expect(shop.states()).toEqual(["recording", "recording"]);
});

describe.each(["full", "setup"])("at any step of restoring a %s backup", (kind) => {
  /** Runs a restore in which `harm` comes before one step, for every step that can change a file. */
  async function eachStep(harm, check) {
    const clean = await formerShop();
    const before = rowsOf(clean.sql);
    let steps = 0;
    const changesFiles = (step) => /^(connect|remove|BEGIN|COMMIT|PRAGMA|DELETE)/.test(step.trim());
    clean.device.beforeStep = (step) => (steps += Number(changesFiles(step)));
    await restore(clean, files[kind]);
    const after = rowsOf(clean.sql);
    const outcomes = new Set();
    for (let failing = 1; failing <= steps; failing += 1) {
      const shop = await formerShop();
      let count = 0;
      const harmed = new Promise((resolve) => {
        shop.device.beforeStep = (step) => {
          if (changesFiles(step)) count += 1;
          if (count >= failing) harm(shop, step, resolve);
        };
      });
      const ended = restore(shop, files[kind]).then(
        () => "new",
        () => "old",
      );
      const told = await Promise.race([ended, harmed]);
      shop.device.beforeStep = () => {};
      await check?.(shop, told === "new" ? after : before);
      await shop.restart();
      const rows = rowsOf(shop.sql);
      const outcome = rows.recipe[0]?.id === before.recipe[0].id ? "old" : "new";
      expect(rows, `step ${failing}`).toEqual(outcome === "old" ? before : after);
      expect(outcome).toBe(told ?? outcome);
      expect(shop.sql.connection.pragma("integrity_check", { simple: true })).toBe("ok");
      outcomes.add(outcome);
      await shop.services.close();
    }
    expect([...outcomes]).toEqual(["old", "new"]);
  }

  it("a kill leaves the old records or the new, whole", () =>
    eachStep((shop, _, done) => {
      shop.device.kill();
      done();
    }));

  it("a full disk leaves the app running on the records that it says", () =>
    eachStep(
      (_, step) => {
        if (/^(COMMIT|DELETE|INSERT|UPDATE|PRAGMA (application_id|wal))/.test(step.trim())) {
          throw new Error("database or disk is full");
        }
      },
      async (shop, rows) => {
        expect(shop.workspace.recipes.get()[0].id).toBe(rows.recipe[0].id);
        await shop.workspace.prices.update({});
      },
    ));
});

it("finds the records again when the note of which file is live is destroyed", async () => {
  const shop = await createSteadyShop([], { device: deviceOnDisk() });
  await restore(shop, files.full);
  writeFileSync(shop.device.folder.pathOf("coating-slots.db"), new Uint8Array(2 * PAGE_BYTES));
  await shop.restart();
  expect(rowsOf(shop.sql).run).toHaveLength(3);
});
