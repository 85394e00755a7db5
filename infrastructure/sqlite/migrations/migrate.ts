import { UnusableDatabase } from "@/domain/ports/storage-errors";
import { createDatabase, type Database } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { MIGRATIONS, type Migration } from "@/infrastructure/sqlite/migrations/schema";
import { readRuns, writeRun } from "@/infrastructure/sqlite/runs/run-rows";

/** Told between the pieces of a long step, whose `share` rises from 0 towards 1. */
export type OnUpgrade = (progress: { step: number; steps: number; share: number }) => void;

const RUNS_A_PIECE = 200;

// auto_vacuum takes effect only before the first table. A flat battery is a power cut, hence FULL.
const AT_CREATION = "PRAGMA auto_vacuum = INCREMENTAL;";
const AT_EACH_OPEN = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = OFF;`;

/** Reads only, so that a database which is refused stays as it was. */
async function usableVersion(sql: SqlDriver): Promise<number> {
  const [found] = await sql.rows<{ version: number; tables: number }>(
    `SELECT user_version AS version, (SELECT count(*) FROM sqlite_master) AS tables
     FROM pragma_user_version`,
    [],
  );
  const { version = 0, tables = 0 } = found ?? {};
  if (version > MIGRATIONS.length) throw new UnusableDatabase("newer", `format ${version}`);
  if (version < 0 || (version === 0) !== (tables === 0)) {
    throw new UnusableDatabase("damaged", `format ${version} with ${tables} tables`);
  }
  return version;
}

/** Today's formulas need today's tables, so this follows every step. A damaged run is passed over. */
async function rewriteStaleRuns(sql: SqlDriver): Promise<number> {
  const piece = `id IN (SELECT id FROM staleRun ORDER BY id LIMIT ${RUNS_A_PIECE})`;
  for (const isDemo of [0, 1]) {
    const runs = await readRuns(sql, `WHERE ${piece} AND +isDemo = ? AND json_valid(weighIn)`, [
      isDemo,
    ]);
    for (const run of runs) await writeRun(sql, isDemo, run);
  }
  await sql.script(`DELETE FROM staleRun WHERE ${piece}`);
  const [row] = await sql.rows<{ runs: number }>("SELECT count(*) AS runs FROM staleRun", []);
  return row?.runs ?? 0;
}

const takePiece = (sql: SqlDriver, step: Migration): Promise<number> =>
  typeof step === "string" ? sql.script(step).then(() => 0) : step(sql);

/** The tables of today's format or an earlier one, in a database that has none, within the caller's transaction. */
export async function createTables(sql: SqlDriver, format: number): Promise<void> {
  for (const step of MIGRATIONS.slice(0, format)) while ((await takePiece(sql, step)) > 0);
}

export async function connectDatabase(driver: SqlDriver, onUpgrade?: OnUpgrade): Promise<Database> {
  const database = createDatabase(driver);
  const version = await database.read(usableVersion);
  await database.maintain((version === 0 ? AT_CREATION : "") + AT_EACH_OPEN);
  const steps = [...MIGRATIONS.slice(version), rewriteStaleRuns];
  for (const [index, step] of steps.entries()) {
    for (let left = 1, most = 0; left > 0; ) {
      left = await database.write(async (sql) => {
        const rest = await takePiece(sql, step);
        const done = rest === 0 && step !== rewriteStaleRuns;
        if (done) await sql.script(`PRAGMA user_version = ${version + index + 1}`);
        return rest;
      });
      most = Math.max(most, left);
      if (left > 0) onUpgrade?.({ step: index + 1, steps: steps.length, share: 1 - left / most });
    }
  }
  await database.maintain("PRAGMA foreign_keys = ON");
  return database;
}
