import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";

export type SqlRow = Record<string, SqlValue>;

/** Writes rows of one shape in a single statement. Names come from the code, values are bound. */
export async function upsert(sql: SqlDriver, table: string, rows: SqlRow[]): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first);
  const tuple = `(${columns.map(() => "?").join()})`;
  await sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => tuple).join()}
     ON CONFLICT DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    rows.flatMap((row) => Object.values(row)),
  );
}
