import type { Pace } from "@/domain/backup/effort";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

/** Walks every page of every table and index. `integrity_check` also holds each index to its table. */
export async function areTablesSound(
  sql: SqlDriver,
  check: "quick_check" | "integrity_check",
  pace: Pace,
): Promise<boolean> {
  const tables = await sql.rows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  for (const [index, { name }] of tables.entries()) {
    pace(index / tables.length);
    const [row] = await sql.rows<{ verdict: string }>(
      `SELECT ${check} AS verdict FROM pragma_${check}(?) LIMIT 1`,
      [name],
    );
    if (row?.verdict !== "ok") return false;
  }
  return true;
}
