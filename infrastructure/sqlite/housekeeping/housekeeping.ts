import type { Database } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { giveBackRoom } from "@/infrastructure/sqlite/housekeeping/room";
import { readShapes } from "@/infrastructure/sqlite/housekeeping/table-shapes";

const readFlaggedTables = async (sql: SqlDriver): Promise<string[]> =>
  (await readShapes(sql)).filter(({ isFlagged }) => isFlagged).map(({ name }) => name);

export async function eraseDemoRecords(database: Database): Promise<void> {
  await database.write(async (sql) => {
    // Last first, so that no row is left referring to one that has gone.
    for (const table of (await readFlaggedTables(sql)).reverse()) {
      await sql.script(`DELETE FROM ${table} WHERE isDemo`);
    }
  });
  await giveBackRoom(database);
}

/** Settings are left out: the demo switch itself is one. */
export function holdsRealRecords(database: Database): Promise<boolean> {
  return database.read(async (sql) => {
    const anyReal = (await readFlaggedTables(sql))
      .filter((table) => table !== "setting")
      .map((table) => `SELECT 1 FROM ${table} WHERE isDemo = 0`)
      .join(" UNION ALL ");
    return (await sql.rows(`${anyReal} LIMIT 1`, [])).length > 0;
  });
}
