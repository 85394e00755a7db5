import { type Database, releaseFreePages } from "@/infrastructure/sqlite/connection/database";
import { type SqlRow, upsert } from "@/infrastructure/sqlite/connection/upsert";
import { createTables } from "@/infrastructure/sqlite/migrations/migrate";
import { FLAGGED_TABLES } from "@/infrastructure/sqlite/migrations/schema";

export function eraseDemoRecords(database: Database): Promise<void> {
  return database.write(async (sql) => {
    await sql.script(FLAGGED_TABLES.map((table) => `DELETE FROM ${table} WHERE isDemo;`).join(""));
    await releaseFreePages(sql);
  });
}

/** Settings are left out: the demo switch itself is one. */
export async function holdsRealRecords(database: Database): Promise<boolean> {
  const anyReal = FLAGGED_TABLES.filter((table) => table !== "setting")
    .map((table) => `SELECT 1 FROM ${table} WHERE isDemo = 0`)
    .join(" UNION ALL ");
  return (await database.read((sql) => sql.rows(`${anyReal} LIMIT 1`, []))).length > 0;
}

export async function eraseEverything(database: Database): Promise<void> {
  await database.write(async (sql) => {
    // Deleting would go row by row, for the triggers and foreign keys. So would dropping a parent first.
    const tables = await sql.rows<{ name: string }>(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'
       ORDER BY name = 'run', name = 'session'`,
      [],
    );
    // Ids go on counting, so that no later export repeats one from an earlier export.
    const counters = await sql.rows<SqlRow>("SELECT name, seq FROM sqlite_sequence", []);
    await sql.script(tables.map(({ name }) => `DROP TABLE ${name};`).join(""));
    await createTables(sql);
    await upsert(sql, "sqlite_sequence", counters);
  });
  // Rewriting the file also wipes what deleted rows leave behind in half-used pages and in the log.
  await database.maintain("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);");
}

export async function storageBytes(database: Database): Promise<number> {
  const [row] = await database.read((sql) =>
    sql.rows<{ bytes: number }>(
      "SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size",
      [],
    ),
  );
  return row?.bytes ?? 0;
}
