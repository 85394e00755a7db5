import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { connectDatabase } from "@/infrastructure/sqlite/migrations/migrate";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createSteadyShop } from "@/test-support/steady-shop";
import { createVirtualShop } from "@/test-support/virtual-shop";

let folder = "";
let path = "";
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), "database-"));
  path = join(folder, "shop.db");
  const shop = await createSteadyShop(["A"], { sql: connectNodeSqlite(path) });
  shop.record();
  await shop.seconds(20);
  await shop.services.close();
});
afterEach(() => rmSync(folder, { recursive: true }));

const alter = (script) => connectNodeSqlite(path).connection.exec(script).close();

describe("a database that must not be touched", () => {
  it.each([
    ["from a newer release", "newer", () => alter("PRAGMA user_version = 999")],
    ["of another program", "damaged", () => alter("PRAGMA user_version = 0")],
    ["without one of its tables", "damaged", () => alter("DROP TABLE recipe")],
    ["that is not one", "damaged", () => writeFileSync(path, "not SQLite ".repeat(500))],
    ["cut short", "damaged", () => truncateSync(path, 8192)],
    [
      "with its pages overwritten",
      "damaged",
      () => writeFileSync(path, readFileSync(path).fill(0xff, 12_288)),
    ],
  ])("%s is refused as %s, and left as it was", async (_, reason, harm) => {
    harm();
    const before = readFileSync(path);
    const sql = connectNodeSqlite(path);
    await expect(createVirtualShop({ sql })).rejects.toMatchObject({ reason });
    await sql.close();
    expect(readFileSync(path).equals(before)).toBe(true);
  });
});

it("is set up to survive a power cut and to give space back", async () => {
  const sql = connectNodeSqlite(path);
  await connectDatabase(sql);
  const settings = ["journal_mode", "synchronous", "foreign_keys", "auto_vacuum"];
  expect(settings.map((name) => sql.connection.pragma(name, { simple: true }))).toEqual([
    "wal",
    2,
    1,
    2,
  ]);
});

it("keeps overlapping transactions apart, and rolls back only the one that failed", async () => {
  const database = await connectDatabase(connectNodeSqlite());
  const put = (name, fail) =>
    database.write(async (sql) => {
      await sql.run("INSERT INTO setting VALUES (0, ?, '{}')", [name]);
      if (fail) throw new Error("halfway");
    });
  const results = await Promise.allSettled([put("a"), put("b", true), put("c")]);
  expect(results.map((result) => result.status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  const rows = await database.read((sql) => sql.rows("SELECT name FROM setting", []));
  expect(rows).toEqual([{ name: "a" }, { name: "c" }]);
});

describe("damage that only a later read or write meets", () => {
  function overwriteSessions() {
    const { connection } = connectNodeSqlite(path);
    const page = connection.prepare("SELECT rootpage FROM sqlite_master WHERE name = 'session'");
    const size = connection.pragma("page_size", { simple: true });
    const from = (page.pluck().get() - 1) * size;
    connection.close();
    writeFileSync(path, readFileSync(path).fill(0xff, from, from + size));
  }

  it.each([
    ["an old page", overwriteSessions],
    ["a row's text", () => alter("UPDATE run SET weighIn = '{\"meth'")],
  ])("in %s is named, and the deletion that met it changes nothing", async (_, harm) => {
    alter("UPDATE run SET endedAt = startedAt + 20000");
    harm();
    const before = readFileSync(path);
    const { workspace, services } = await createVirtualShop({ sql: connectNodeSqlite(path) });
    await expect(workspace.runs.deleteRun(1)).rejects.toThrow("database on this device is damaged");
    await services.close();
    expect(readFileSync(path).equals(before)).toBe(true);
  });
});
