import { plainKey } from "@/domain/input/search";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import type { SqlRow } from "@/infrastructure/sqlite/connection/upsert";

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

/** The longest word first, since that one is looked up. */
export const searchWords = (typed: string): string[] =>
  plainKey(typed)
    .split(" ")
    .sort((a, b) => b.length - a.length);

/** A condition with one `?`, for the words as JSON. */
export const holdsWords = (isDemo: number): string => `searchText IN (
  SELECT text FROM (SELECT ? AS words)
  CROSS JOIN textTail ON textTail.isDemo = ${isDemo}
    AND tail BETWEEN substr(words ->> 0, 1, 8) AND substr(words ->> 0, 1, 8) || char(1114111)
  CROSS JOIN runText ON runText.id = textId
  WHERE NOT EXISTS (SELECT 1 FROM json_each(words) WHERE NOT instr(text, value)))`;

/** A repair may have lost runs, or parts of the index. */
export const INDEX_AGAIN = `DELETE FROM textTail; DELETE FROM runText;
  INSERT INTO runText (isDemo, text) SELECT DISTINCT isDemo, searchText FROM run;`;
