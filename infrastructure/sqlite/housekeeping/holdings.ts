import type { Holdings } from "@/domain/backup/backups";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { TABLES } from "@/infrastructure/sqlite/housekeeping/tables";

/** The first column of the first row. */
export async function queryNumber(sql: SqlDriver, query: string): Promise<number | null> {
  const [row] = await sql.rows<Record<string, number | null>>(query, []);
  return Object.values(row ?? {})[0] ?? null;
}

export const countReal = async (sql: SqlDriver, table: string): Promise<number> =>
  (await queryNumber(sql, `SELECT count(*) FROM ${table} WHERE isDemo = 0`)) ?? 0;

export async function readHoldings(sql: SqlDriver): Promise<Holdings> {
  const counts: Holdings["counts"] = {};
  for (const [table, { told }] of Object.entries(TABLES)) {
    if (told?.count) counts[told.count] = await countReal(sql, table);
  }
  const lastRunAt = await queryNumber(sql, "SELECT max(startedAt) FROM run WHERE isDemo = 0");
  return { counts, lastRunAt };
}
