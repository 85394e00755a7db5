import { boundsOf, type HistoryFilter } from "@/domain/history/history-filter";
import type { HistoryKey, RunHistory } from "@/domain/ports/run-history";
import { lastInstantOf } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { readRecordedNames } from "@/infrastructure/sqlite/history/history-names";
import { readRuns } from "@/infrastructure/sqlite/runs/run-rows";

const HISTORY_PAGE_RUNS = 30;

/** Where each table keeps what a list is filtered and ordered by. */
const COLUMNS = {
  run: { end: "endedAt", id: "id", group: "groupId", unweighed: "needsWeight" },
  session: { end: "runEndedAt", id: "runId", group: "runGroupId", unweighed: "runNeedsWeight" },
};

/** Every mix of filters has an index of its own, so a page reads no entry that it does not list. */
function readKeys(
  sql: SqlDriver,
  isDemo: number,
  filter: HistoryFilter,
  after: HistoryKey | null,
): Promise<HistoryKey[]> {
  const { serial, groupId, needsWeight } = filter;
  const [fromMs, toMs] = boundsOf(filter);
  const table = serial === null ? "run" : "session";
  const { end, id, group, unweighed } = COLUMNS[table];
  // Without statistics, SQLite takes the index of all groups where there is one for this group.
  const index = `${table}${needsWeight ? "Unweighed" : ""}By${groupId === null ? "End" : "Group"}`;
  const terms: [string, ...SqlValue[]][] = [
    serial === null ? ["isDemo = ?", isDemo] : ["serial = ?", serial],
    [`(${end}, ${id}) < (?, ?)`, after?.endedAt ?? toMs, after?.runId ?? 0],
    [`${end} >= ?`, fromMs],
  ];
  if (groupId !== null) terms.push([`${group} = ?`, groupId]);
  if (needsWeight) terms.push([unweighed]);
  return sql.rows<HistoryKey>(
    `SELECT ${end} AS endedAt, ${id} AS runId FROM ${table} INDEXED BY ${index}
     WHERE ${terms.map(([term]) => term).join(" AND ")}
     ORDER BY ${end} DESC, ${id} DESC LIMIT ${HISTORY_PAGE_RUNS}`,
    terms.flatMap(([, ...values]) => values),
  );
}

export function createRunHistory({ database, isDemo }: WorkspaceTables): RunHistory {
  // Each unary plus keeps SQLite from walking an index of all runs for the sake of the order.
  const readAmong = (
    sql: SqlDriver,
    runIds: readonly number[],
    before: HistoryKey | null,
  ): Promise<RunRecord[]> =>
    readRuns(
      sql,
      `WHERE id IN (SELECT value FROM json_each(?)) AND +isDemo = ? AND (+endedAt, +id) < (?, ?)
       ORDER BY endedAt DESC, id DESC LIMIT ${HISTORY_PAGE_RUNS}`,
      [
        JSON.stringify(runIds),
        isDemo,
        before?.endedAt ?? Number.MAX_SAFE_INTEGER,
        before?.runId ?? 0,
      ],
    );

  return {
    page: (filter, after) =>
      database.read(async (sql) => {
        const keys = await readKeys(sql, isDemo, filter, after);
        const runIds = keys.map((key) => key.runId);
        return {
          runs: await readAmong(sql, runIds, null),
          next: keys[HISTORY_PAGE_RUNS - 1] ?? null,
        };
      }),
    async pageAmong(runIds, after) {
      const runs = await database.read((sql) => readAmong(sql, runIds, after));
      const last = runs[HISTORY_PAGE_RUNS - 1];
      return { runs, next: last ? { endedAt: lastInstantOf(last), runId: last.id } : null };
    },
    names: () => database.read((sql) => readRecordedNames(sql, isDemo)),
  };
}
