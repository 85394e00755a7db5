import { expect, it } from "vitest";
import { connectDatabase, createTables } from "@/infrastructure/sqlite/migrations/migrate";
import { MIGRATIONS } from "@/infrastructure/sqlite/migrations/schema";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { readShapes } from "../table-shapes";
import { RETIRED_TABLES, TABLES } from "../tables";

const tablesOf = ({ connection }) =>
  connection
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
    .pluck()
    .all();

it("declares every table in tables.ts, so that none is left out of a backup", async () => {
  const sql = connectNodeSqlite();
  await connectDatabase(sql);
  expect(Object.keys(TABLES).sort()).toEqual(tablesOf(sql).sort());
});

it.each(MIGRATIONS.map((_, index) => index + 1))(
  "can tell the real rows of every table of format %i, and has its owners first",
  async (format) => {
    const sql = connectNodeSqlite();
    await createTables(sql, format);
    expect(Object.keys({ ...TABLES, ...RETIRED_TABLES })).toEqual(
      expect.arrayContaining(tablesOf(sql)),
    );
    const earlier = new Map();
    for (const { name, part, isFlagged, owners, mentions, told } of await readShapes(sql)) {
      const needsFlag = part === "setup" || told?.count || owners.length === 0;
      if (needsFlag) expect(isFlagged, `${name} has isDemo`).toBe(true);
      for (const { table } of owners) expect([...earlier.keys()], name).toContain(table);
      if (part === "setup") {
        for (const { table } of [...owners, ...mentions]) expect(earlier.get(table)).toBe("setup");
      }
      earlier.set(name, part);
    }
  },
);
