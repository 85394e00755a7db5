import type { RepairReport } from "@/domain/backup/backups";
import { type Effort, paceOf } from "@/domain/backup/effort";
import { copyRows } from "@/infrastructure/sqlite/backup/row-copy";
import { salvageTable, unlessDamaged } from "@/infrastructure/sqlite/backup/salvage-table";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import type { DatabaseFolder } from "@/infrastructure/sqlite/files/database-folder";
import { withUpgraded } from "@/infrastructure/sqlite/files/with-database";
import { countReal, queryNumber } from "@/infrastructure/sqlite/housekeeping/holdings";
import type { TableShape } from "@/infrastructure/sqlite/housekeeping/table-shapes";
import { TABLES } from "@/infrastructure/sqlite/housekeeping/tables";
import { createTables } from "@/infrastructure/sqlite/migrations/migrate";
import { MIGRATIONS } from "@/infrastructure/sqlite/migrations/schema";
import { INDEX_AGAIN } from "@/infrastructure/sqlite/runs/search-text";

type Lost = RepairReport["lost"];

const COPIED = 0.8;

const ALL_LOST: Lost = Object.fromEntries(
  Object.values(TABLES).flatMap(({ told }) =>
    Object.values(told ?? {}).map((what) => [what, null]),
  ),
);

/** A run that lacks one of its guns would give wrong figures, so it is kept whole or not at all. */
async function dropBrokenRuns(sql: SqlDriver): Promise<void> {
  // The index still knows which run each lost session was in.
  await unlessDamaged(
    sql.script(`DELETE FROM copy.run WHERE id IN (
      SELECT runId FROM main.session WHERE runId > 0 AND +id NOT IN (SELECT id FROM copy.session))`),
  );
  await sql.script(`DELETE FROM copy.run WHERE id NOT IN (SELECT runId FROM copy.session);
    DELETE FROM copy.session WHERE runId NOT IN (SELECT id FROM copy.run);`);
}

/** An index counts the rows of a damaged table, and the table those of a damaged index. */
async function countLost(sql: SqlDriver, table: string): Promise<number | null> {
  for (const source of [`main.${table}`, `main.${table} NOT INDEXED`]) {
    const held = await unlessDamaged(countReal(sql, source));
    if (held !== "damaged") return held - (await countReal(sql, `copy.${table}`));
  }
  return null;
}

async function salvageTables(
  sql: SqlDriver,
  shapes: TableShape[],
  onPiece: () => Promise<void>,
): Promise<Lost> {
  const lost: Lost = {};
  const rebuilds = new Set<string>();
  for (const shape of shapes) {
    if (await salvageTable(sql, shape, onPiece)) continue;
    if (shape.name === "session") await dropBrokenRuns(sql);
    if (shape.rebuild) rebuilds.add(shape.rebuild);
    if (shape.told?.some) lost[shape.told.some] = null;
  }
  for (const script of rebuilds) await sql.script(script);
  for (const { name, told, mentions } of shapes) {
    for (const { column, table, to } of mentions) {
      await sql.script(`UPDATE OR IGNORE copy.${name} SET "${column}" = NULL
        WHERE "${column}" NOT IN (SELECT "${to}" FROM copy.${table})`);
    }
    if (!told?.count) continue;
    const count = await countLost(sql, name);
    if (count !== 0) lost[told.count] = count;
  }
  return lost;
}

/** Fills `spare` with all that can be read of the damaged database, and gives what could not. */
export async function salvage(
  damaged: SqlDriver,
  folder: DatabaseFolder,
  spare: string,
  effort: Effort,
): Promise<Lost> {
  async function copyWhatIsLeft(): Promise<Lost> {
    // Damage in the list of tables then costs only those after it, and a garbled page is not trusted.
    await damaged.script("PRAGMA writable_schema = ON; PRAGMA cell_size_check = ON;");
    const format = await unlessDamaged(queryNumber(damaged, "PRAGMA user_version"));
    if (typeof format !== "number" || format < 1 || format > MIGRATIONS.length) return ALL_LOST;
    return copyRows(damaged, {
      folder,
      into: spare,
      format,
      layOut: (fresh) => createTables(fresh, format),
      pace: paceOf(effort, 0, COPIED),
      fill: (shapes, onPiece) => salvageTables(damaged, shapes, onPiece),
    });
  }
  const lost = await copyWhatIsLeft().finally(() =>
    damaged.script("PRAGMA writable_schema = RESET"),
  );
  await withUpgraded(folder, spare, paceOf(effort, COPIED), ({ write }) =>
    write((sql) => sql.script(INDEX_AGAIN)),
  );
  return lost;
}
