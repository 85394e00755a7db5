import { plainKey } from "@/domain/input/search";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import type { SqlRow } from "@/infrastructure/sqlite/connection/upsert";

/** The characters in each row of `textTail`. */
const TAIL = 8;
/** Counting stops here. */
const COMMON = 300;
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

/** A word's end is looked up too, since order numbers all begin alike. */
export function searchWords(typed: string): { words: string[]; ends: string[] } {
  const words = plainKey(typed).split(" ");
  const ends = words.flatMap((word) => [[...word].slice(0, TAIL), [...word].slice(-TAIL)]);
  return { words, ends: [...new Set(ends.map((letters) => letters.join("")))] };
}

const holdsAll = (text: string, asked: string): string =>
  `NOT EXISTS (SELECT 1 FROM json_each(${asked}, '$.words') WHERE NOT instr(${text}, value))`;

/** A condition with one `?`, for `searchWords`. Only the texts that hold the rarest end are read. */
export function holdsWords(isDemo: number, indexed: boolean): string {
  if (!indexed) return holdsAll("searchText", "?");
  const tailsFrom = (start: string): string =>
    `FROM textTail WHERE isDemo = ${isDemo} AND tail BETWEEN ${start} AND ${start} || char(1114111)`;
  return `searchText IN (
    WITH search (asked) AS (SELECT ?), rarest (start) AS MATERIALIZED (
      SELECT start FROM (
        SELECT value AS start, (SELECT count(*) FROM (SELECT 1 ${tailsFrom("value")} LIMIT ${COMMON})) AS found
        FROM search, json_each(asked, '$.ends')
      ) ORDER BY found LIMIT 1)
    SELECT text FROM search CROSS JOIN runText
    WHERE id IN (SELECT textId ${tailsFrom("(SELECT start FROM rarest)")}) AND ${holdsAll("text", "asked")})`;
}

/** A repair may have lost runs, or parts of the index. */
export const INDEX_AGAIN = `DELETE FROM textTail; DELETE FROM runText;
  INSERT INTO runText (isDemo, text) SELECT DISTINCT isDemo, searchText FROM run;`;
