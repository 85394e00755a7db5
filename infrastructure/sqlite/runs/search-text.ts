import type { SpanBounds } from "@/core/span";
import { plainKey } from "@/domain/input/search";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import type { SqlRow } from "@/infrastructure/sqlite/connection/upsert";

/** The characters in each row of `textTail`. */
const TAIL = 8;
const SEARCHED = ["jobName", "customer", "orderNumber", "lot", "note"];

/** Folded here, since SQLite knows the capitals of ASCII alone. */
export const searchTextOf = (run: SqlRow): string =>
  plainKey(SEARCHED.map((column) => run[column] ?? "").join(" "));

/** Runs an UPDATE of runs' names, and keeps the runs findable by them. */
export async function renameRuns(
  sql: SqlDriver,
  update: string,
  values: readonly SqlValue[],
): Promise<void> {
  const runs = await sql.rows<SqlRow>(`${update} RETURNING id, ${SEARCHED}`, values);
  if (runs.length === 0) return;
  await sql.run(
    "UPDATE run SET searchText = text.value ->> 1 FROM json_each(?) AS text WHERE run.id = text.value ->> 0",
    [JSON.stringify(runs.map((run) => [run.id, searchTextOf(run)]))],
  );
}

export const searchWords = (typed: string): string[] => plainKey(typed).split(" ");

/** A condition with one `?`, for `searchWords`. It uses no index. */
export const HOLDS_WORDS =
  "NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(searchText, value))";

/**
 * In place of the table `run`: its completed rows that hold every word, each with its `slice`. They
 * come a slice at a time, and a slice that lacks a word costs one look-up.
 */
export function searchedRuns(
  isDemo: number,
  typed: string,
  { fromMs, toMs }: Partial<SpanBounds>,
): [tables: string, values: SqlValue[]] {
  const words = searchWords(typed).sort((a, b) => b.length - a.length);
  // A word is looked up by its end, since order numbers all begin alike.
  const ends = words.map((word) => [...word].slice(-TAIL).join(""));
  const ranges = ends.flatMap((end) => [end, `${end}\u{10ffff}`]);
  const tails = `SELECT textId FROM textTail
    WHERE isDemo = ${isDemo} AND slice = searched.slice AND tail BETWEEN ? AND ?`;
  // SQLite would make a join of EXISTS, and try it only after the runs were read.
  const tables = `
    (SELECT slice FROM textSlice AS searched
      WHERE isDemo = ${isDemo} AND slice BETWEEN ? >> 31 AND ? >> 31
      ${` AND (${tails}) NOT NULL`.repeat(words.length)}) AS searched
    CROSS JOIN (SELECT id AS found, text FROM runText)
      ON found IN (${tails}) ${" AND instr(text, ?)".repeat(words.length)}
    CROSS JOIN run INDEXED BY runBySearchText ON run.endedAt >> 31 = +searched.slice AND searchText = +text`;
  const span = [fromMs ?? Number.MIN_SAFE_INTEGER, toMs ?? Number.MAX_SAFE_INTEGER];
  return [tables, [...span, ...ranges, ...ranges.slice(0, 2), ...words]];
}

/** A repair may have lost runs, or parts of the index. */
export const INDEX_AGAIN = `DELETE FROM textTail; DELETE FROM runText; DELETE FROM textSlice;
  INSERT INTO runText (isDemo, slice, text)
  SELECT DISTINCT isDemo, endedAt >> 31, searchText FROM run WHERE endedAt NOT NULL;`;
