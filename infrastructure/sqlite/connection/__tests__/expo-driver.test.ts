import Sqlite from "better-sqlite3";
import { beforeEach, expect, it, vi } from "vitest";
import { connectExpoDriver } from "../expo-driver";

const native = vi.hoisted(() => ({ prepared: 0, open: new Set() }));

// expo-sqlite's statements on real SQLite: one that is finalized cannot run again.
vi.mock("expo-sqlite", () => ({
  async openDatabaseAsync() {
    const connection = new Sqlite(":memory:");
    return {
      execAsync: async (sql) => connection.exec(sql),
      closeAsync: async () => connection.close(),
      async prepareAsync(sql) {
        const statement = connection.prepare(sql);
        native.prepared += 1;
        native.open.add(statement);
        return {
          finalizeAsync: async () => native.open.delete(statement),
          async executeAsync(params) {
            if (!native.open.has(statement)) throw new Error("Access to closed resource");
            if (!statement.reader) statement.run(params);
            return { getAllAsync: async () => (statement.reader ? statement.all(params) : []) };
          },
        };
      },
    };
  },
}));

const ADD = "INSERT INTO rack VALUES (?)";
let sql = null;
const total = async () => (await sql.rows("SELECT sum(id) AS total FROM rack", []))[0].total;

beforeEach(async () => {
  native.prepared = 0;
  native.open.clear();
  sql = await connectExpoDriver("shop.db");
  await sql.script("CREATE TABLE rack (id INTEGER PRIMARY KEY)");
});

it("prepares a repeated write or read once", async () => {
  const totals = [];
  for (const id of [1, 2, 4]) {
    await sql.run(ADD, [id]);
    totals.push(await total());
  }
  expect(totals).toEqual([1, 3, 7]);
  expect(native.prepared).toBe(2);
});

it("gives up a statement that failed, and writes again", async () => {
  await sql.run(ADD, [1]);
  await expect(sql.run(ADD, [1])).rejects.toThrow("UNIQUE");
  expect(native.open.size).toBe(0);
  await sql.run(ADD, [2]);
  expect(await total()).toBe(3);
});

it("keeps only the latest statements, and none once it is closed", async () => {
  for (let id = 1; id <= 100; id += 1) {
    await sql.run(`INSERT INTO rack VALUES (${-id})`, []);
    await sql.run(ADD, [id]);
  }
  expect([native.prepared, native.open.size]).toEqual([101, 64]);
  await Promise.all([sql.run(ADD, [200]), sql.run(ADD, [300])]);
  expect(await total()).toBe(500);
  await sql.close();
  expect(native.open.size).toBe(0);
});
