import { boundsOf, type HistoryFilter } from "@/domain/history/history-filter";
import type { HistoryKey, RunHistory } from "@/domain/ports/run-history";
import { lastInstantOf } from "@/domain/recording/figures";
import type { RunRecord } from "@/domain/recording/run";
import type { Realm } from "@/infrastructure/sqlite/database";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/driver";
import { readRecordedNames } from "@/infrastructure/sqlite/history-names";
import { readRuns } from "@/infrastructure/sqlite/run-rows";

export const HISTORY_PAGE_RUNS = 30;
/** No index holds a gun together with its run's group or weight, so a page looks only this far. */
export const HISTORY_PAGE_REACH = 1000;

/** An index to walk from new to old, and what a run found there must also meet. */
type Walk = {
  table: string;
  joined: string;
  key: [endedAt: string, runId: string];
  along: [string, ...SqlValue[]];
  check: [string, ...SqlValue[]];
};

function walkOfRuns(isDemo: number, { deviceId, groupId, needsWeight }: HistoryFilter): Walk {
  const weight = needsWeight ? " AND needsWeight" : "";
  const hasGun =
    "EXISTS (SELECT 1 FROM session INDEXED BY sessionByRun WHERE runId = run.id AND deviceId = ?)";
  return {
    // Without statistics, SQLite takes the index of all groups where there is one for this group.
    table: `run INDEXED BY ${needsWeight ? "runUnweighed" : "run"}By${groupId === null ? "End" : "Group"}`,
    joined: "",
    key: ["endedAt", "id"],
    along:
      groupId === null
        ? [`isDemo = ?${weight}`, isDemo]
        : [`isDemo = ? AND groupId = ?${weight}`, isDemo, groupId],
    check: deviceId === null ? ["TRUE"] : [hasGun, deviceId],
  };
}

/** A session can end a moment before its run, so this walk cannot stop at a first day. */
function walkOfGun(isDemo: number, deviceId: string, toMs: number): Walk {
  return {
    table: "session INDEXED BY sessionByDevice",
    joined: "CROSS JOIN run ON run.id = runId",
    key: ["session.endedAt", "runId"],
    along: ["deviceId = ?", deviceId],
    check: ["isDemo = ? AND run.endedAt < ?", isDemo, toMs],
  };
}

async function readKeys(
  sql: SqlDriver,
  isDemo: number,
  filter: HistoryFilter,
  after: HistoryKey | null,
): Promise<{ keys: HistoryKey[]; next: HistoryKey | null }> {
  const [fromMs, toMs] = boundsOf(filter);
  const { deviceId } = filter;
  const byGun =
    deviceId !== null && filter.groupId === null && !filter.needsWeight && filter.fromMs === null;
  const walk = byGun ? walkOfGun(isDemo, deviceId, toMs) : walkOfRuns(isDemo, filter);
  const [endedAt, runId] = walk.key;
  const [along, ...alongValues] = walk.along;
  const [check, ...checkValues] = walk.check;
  const select = `SELECT ${endedAt} AS endedAt, ${runId} AS runId FROM ${walk.table}`;
  const between = `WHERE ${along} AND (${walk.key}) < (?, ?) AND (${walk.key}) >= (?, ?)`;
  const order = `ORDER BY ${endedAt} DESC, ${runId} DESC`;
  const start = [...alongValues, after?.endedAt ?? toMs, after?.runId ?? 0];

  const [edge = null] =
    deviceId === null
      ? []
      : await sql.rows<HistoryKey>(
          `${select} ${between} ${order} LIMIT 1 OFFSET ${HISTORY_PAGE_REACH}`,
          [...start, fromMs, 0],
        );
  const keys = await sql.rows<HistoryKey>(
    `${select} ${walk.joined} ${between} AND ${check} ${order} LIMIT ${HISTORY_PAGE_RUNS}`,
    [...start, edge?.endedAt ?? fromMs, edge?.runId ?? 0, ...checkValues],
  );
  return { keys, next: keys[HISTORY_PAGE_RUNS - 1] ?? edge };
}

export function createRunHistory({ database, isDemo }: Realm): RunHistory {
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
        const { keys, next } = await readKeys(sql, isDemo, filter, after);
        const runIds = keys.map((key) => key.runId);
        return { runs: await readAmong(sql, runIds, null), next };
      }),
    async pageAmong(runIds, after) {
      const runs = await database.read((sql) => readAmong(sql, runIds, after));
      const last = runs[HISTORY_PAGE_RUNS - 1];
      return { runs, next: last ? { endedAt: lastInstantOf(last), runId: last.id } : null };
    },
    names: () => database.read((sql) => readRecordedNames(sql, isDemo)),
  };
}
