import type { Pace } from "@/domain/backup/effort";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import type { DatabaseFolder } from "@/infrastructure/sqlite/files/database-folder";
import { withDatabase } from "@/infrastructure/sqlite/files/with-database";
import { queryNumber } from "@/infrastructure/sqlite/housekeeping/holdings";
import { readShapes, type TableShape } from "@/infrastructure/sqlite/housekeeping/table-shapes";

/** A few megabytes at most, so that Cancel is heard soon. */
export const ROWS_A_PIECE = 4096;

export type Key = SqlValue[];

/** The rows between two keys, without either. A blank key is the table's end. */
export type KeyRange = { after: Key | null; before: Key | null; backwards?: boolean };

export const quoted = (columns: readonly string[]): string =>
  columns.map((column) => `"${column}"`).join();

function clausesOf({ key }: TableShape, range: KeyRange): [clauses: string, params: Key] {
  const { after, before, backwards } = range;
  const beyond = (bound: Key | null, sign: string): string =>
    bound ? `(${quoted(key.slice(0, bound.length))}) ${sign} (${bound.map(() => "?")})` : "TRUE";
  const order = key.map((column) => `"${column}" ${backwards ? "DESC" : "ASC"}`);
  return [
    `${beyond(after, ">")} AND ${beyond(before, "<")} ORDER BY ${order}`,
    [...(after ?? []), ...(before ?? [])],
  ];
}

export async function readFirstKey(
  sql: SqlDriver,
  schema: "main" | "copy",
  shape: TableShape,
  range: KeyRange,
): Promise<Key | null> {
  const [clauses, params] = clausesOf(shape, range);
  const [row] = await sql.rows<Record<string, SqlValue>>(
    `SELECT ${quoted(shape.key)} FROM ${schema}.${shape.name} NOT INDEXED WHERE ${clauses} LIMIT 1`,
    params,
  );
  return row ? Object.values(row) : null;
}

/** Conditions on `source`. Owners are looked for in the copy, which has the real ones alone. */
export const realRows = ({ isFlagged, owners }: TableShape): string[] => [
  // Each + keeps SQLite to the table itself, and off its indexes.
  ...(isFlagged ? ["+isDemo = 0"] : []),
  ...owners.map(
    ({ column, table, to }) => `(source."${column}" IS NULL OR
      EXISTS (SELECT 1 FROM copy.${table} AS owner WHERE owner."${to}" = +source."${column}"))`,
  ),
];

/** Copies the first real rows of a range, and gives what is left of it. Blank if there were none. */
export async function copyPiece(
  sql: SqlDriver,
  shape: TableShape,
  range: KeyRange,
  { rows = ROWS_A_PIECE, only = [] as string[] } = {},
): Promise<KeyRange | null> {
  const [clauses, params] = clausesOf(shape, range);
  const columns = quoted(shape.columns);
  const conditions = [...realRows(shape), ...only, clauses];
  await sql.run(
    `INSERT INTO copy.${shape.name} (${columns}) SELECT ${columns}
     FROM main.${shape.name} AS source NOT INDEXED WHERE ${conditions.join(" AND ")} LIMIT ${rows}`,
    params,
  );
  const { backwards } = range;
  const reached = await readFirstKey(sql, "copy", shape, { ...range, backwards: !backwards });
  return reached && { ...range, [backwards ? "before" : "after"]: reached };
}

/** Copies the tables' real rows, and the counters of their ids. `reached` is a piece's last key. */
export async function copyTables(
  sql: SqlDriver,
  shapes: readonly TableShape[],
  afterPiece: (shape: TableShape, reached: Key) => Promise<void>,
): Promise<void> {
  for (const shape of shapes) {
    let rest = await copyPiece(sql, shape, { after: null, before: null });
    for (; rest?.after; rest = await copyPiece(sql, shape, rest)) {
      await afterPiece(shape, rest.after);
    }
  }
  await sql.script(`DELETE FROM copy.sqlite_sequence;
    INSERT INTO copy.sqlite_sequence SELECT * FROM main.sqlite_sequence;`);
}

/** Gives `work` another file of the folder under the name `copy`, with foreign keys off. */
export async function withAttached<T>(
  sql: SqlDriver,
  path: string,
  work: () => Promise<T>,
): Promise<T> {
  await sql.run("ATTACH ? AS copy", [path]);
  try {
    await sql.script("PRAGMA foreign_keys = OFF");
    return await work();
  } finally {
    await sql.script("DETACH copy").finally(() => sql.script("PRAGMA foreign_keys = ON"));
  }
}

/** An unfinished copy is thrown away. The first ordinary write after it makes the whole file safe. */
export const unsynced = (schema: string): string =>
  `PRAGMA ${schema}.journal_mode = MEMORY; PRAGMA ${schema}.synchronous = OFF;`;

/** Gives the script that makes them again. */
export async function dropTriggers(sql: SqlDriver): Promise<string> {
  const triggers = await sql.rows<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_master WHERE type = 'trigger'",
    [],
  );
  for (const { name } of triggers) await sql.script(`DROP TRIGGER ${name}`);
  return triggers.map((trigger) => `${trigger.sql};`).join("");
}

async function bytesOf(sql: SqlDriver, schema: "main" | "copy"): Promise<number> {
  const pages = await queryNumber(sql, `PRAGMA ${schema}.page_count`);
  return (pages ?? 0) * ((await queryNumber(sql, `PRAGMA ${schema}.page_size`)) ?? 0);
}

type Copying<T> = {
  folder: DatabaseFolder;
  into: string;
  format: number;
  /** SQLite's usual size, unless given. */
  pageBytes?: number;
  /** Gives the empty file that format's tables. */
  layOut(fresh: SqlDriver): Promise<void>;
  pace: Pace;
  /** Calls `onPiece` after each piece. */
  fill(shapes: TableShape[], onPiece: () => Promise<void>): Promise<T>;
};

/**
 * Makes a new file from the rows that `sql` sees. Going by rows, and not by pages, leaves behind
 * the demo and all that was ever deleted.
 */
export async function copyRows<T>(sql: SqlDriver, copying: Copying<T>): Promise<T> {
  const { folder, into, format, pageBytes, layOut, pace, fill } = copying;
  const { shapes, triggers } = await withDatabase(folder, into, async (database) => {
    if (pageBytes) await database.maintain(`PRAGMA page_size = ${pageBytes}`);
    await database.maintain(`${unsynced("main")} PRAGMA auto_vacuum = INCREMENTAL;
      PRAGMA foreign_keys = OFF;`);
    return database.write(async (fresh) => {
      await layOut(fresh);
      await fresh.script(`PRAGMA user_version = ${format}`);
      // What triggers would derive is copied too.
      return { triggers: await dropTriggers(fresh), shapes: await readShapes(fresh) };
    });
  });

  const result = await withAttached(sql, folder.pathOf(into), async () => {
    await sql.script(unsynced("copy"));
    const bytes = await bytesOf(sql, "main").catch(() => null);
    return fill(shapes, async () => pace((await bytesOf(sql, "copy")) / (bytes || 1)));
  });

  await withDatabase(folder, into, async ({ maintain, write }) => {
    await maintain(unsynced("main"));
    await write((copy) => copy.script(triggers));
  });
  return result;
}
