import { factsOf, gunFactsOf, type RunLabels, STORED_SUMS } from "@/domain/analysis/run-facts";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { type SqlRow, upsert } from "@/infrastructure/sqlite/connection/upsert";
import { fields } from "@/infrastructure/sqlite/runs/columns";
import { chargeColourChanges, noteJob } from "@/infrastructure/sqlite/runs/jobs";
import {
  LABEL_COLUMNS,
  RUN_COLUMNS,
  SESSION_COLUMNS,
} from "@/infrastructure/sqlite/runs/run-columns";
import { searchTextOf } from "@/infrastructure/sqlite/runs/search-text";

/** Whole runs with their sessions. `clause` follows `FROM run`. */
export async function readRuns(
  sql: SqlDriver,
  clause: string,
  params: readonly SqlValue[],
): Promise<RunRecord[]> {
  const runs = await sql.rows<SqlRow>(`SELECT * FROM run ${clause}`, params);
  if (runs.length === 0) return [];
  const sessions = new Map<unknown, SessionRecord[]>(runs.map((run) => [run.id, []]));
  const rows = await sql.rows<SqlRow>(
    "SELECT * FROM session WHERE runId IN (SELECT value FROM json_each(?)) ORDER BY runId, id",
    [JSON.stringify([...sessions.keys()])],
  );
  for (const row of rows) sessions.get(row.runId)?.push(SESSION_COLUMNS.get(row));
  return runs.map((run) => ({ ...RUN_COLUMNS.get(run), sessions: sessions.get(run.id) ?? [] }));
}

export const readOpenRuns = (sql: SqlDriver, isDemo: number): Promise<RunRecord[]> =>
  readRuns(sql, "WHERE isDemo = ? AND endedAt IS NULL", [isDemo]);

/** Every change to a run is written here, and with it all the figures that follow from the run. */
export async function writeRun(sql: SqlDriver, isDemo: number, run: RunRecord): Promise<void> {
  const { id: runId, endedAt } = run;
  const facts = factsOf(run);
  const row: SqlRow = { isDemo, incomplete: Number(runUsage(run).incomplete) };
  for (const name of STORED_SUMS) row[name] = facts[name];
  fields<RunLabels>(LABEL_COLUMNS).put(row, facts);
  row.searchText = searchTextOf(RUN_COLUMNS.put(row, run));
  await upsert(sql, "run", [row]);
  const sessions = run.sessions.map((session) => SESSION_COLUMNS.put({ runId }, session));
  await upsert(sql, "session", sessions);
  await noteJob(sql, isDemo, run);
  await chargeColourChanges(sql, isDemo, run);
  await sql.run("DELETE FROM gunFigures WHERE runId = ?", [runId]);
  if (endedAt === null) return;
  const key = { isDemo, endedAt, runId };
  const guns = gunFactsOf(run).map(({ gun, ...sums }) => ({ ...key, serial: gun.id, ...sums }));
  await upsert(sql, "gunFigures", guns);
}
