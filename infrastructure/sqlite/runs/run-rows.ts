import type { NamedRef } from "@/domain/catalogue/entries";
import type { Prices } from "@/domain/costs/prices";
import type { Mark, RunRecord, SessionRecord } from "@/domain/runs/run";
import type { Tally } from "@/domain/samples/tally";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { upsert } from "@/infrastructure/sqlite/connection/upsert";
import { factColumns } from "@/infrastructure/sqlite/runs/analysis-facts";

type RunRow = Prices &
  Pick<RunRecord, "id" | "startedAt" | "endedAt" | "job" | "note"> & {
    groupId: string | null;
    groupName: string | null;
    powderId: string | null;
    powderName: string | null;
    deletedSessions: number;
    deletedCoatedKg: number;
    deletedHidPowder: number;
    weighIn: string;
  };

const RUN_COLUMNS = `id, startedAt, endedAt, groupId, groupName, job, powderId, powderName, currency,
  powderPerKg, airPerM3, energyPerKWh, deletedSessions, deletedCoatedKg, deletedHidPowder,
  weighIn, note`;

/** A session apart from its totals, which only the recorder's batches move. */
type SessionOutline = Pick<SessionRecord, "id" | "state" | "startedAt" | "endedAt"> & {
  runId: number;
  serial: string;
  gunName: string;
  recipeId: string | null;
  recipeName: string | null;
  recipeMixed: number;
  coated: number;
  didNotSpray: number;
};

type SessionRow = SessionOutline &
  Tally &
  Pick<SessionRecord, "firstSampleAt" | "lastSampleAt" | "samples">;

const refOf = (id: string | null, name: string | null): NamedRef | null =>
  id === null || name === null ? null : { id, name };

function sessionFromRow(row: SessionRow): SessionRecord {
  const { powder, air, energy, countedMs, sprayingMs } = row;
  return {
    id: row.id,
    gun: { id: row.serial, name: row.gunName },
    state: row.state,
    startedAt: row.startedAt,
    endedAt: row.endedAt,
    firstSampleAt: row.firstSampleAt,
    lastSampleAt: row.lastSampleAt,
    samples: row.samples,
    tally: { powder, air, energy, countedMs, sprayingMs },
    recipe: row.recipeMixed ? "mixed" : refOf(row.recipeId, row.recipeName),
    coated: row.coated === 1,
    didNotSpray: row.didNotSpray === 1,
  };
}

function runFromRow(row: RunRow, sessions: SessionRecord[]): RunRecord {
  const { currency, powderPerKg, airPerM3, energyPerKWh } = row;
  return {
    id: row.id,
    group: refOf(row.groupId, row.groupName),
    job: row.job,
    powder: refOf(row.powderId, row.powderName),
    startedAt: row.startedAt,
    endedAt: row.endedAt,
    prices: { currency, powderPerKg, airPerM3, energyPerKWh },
    weighIn: JSON.parse(row.weighIn),
    note: row.note,
    deleted: {
      sessions: row.deletedSessions,
      coatedKg: row.deletedCoatedKg,
      hidPowder: row.deletedHidPowder === 1,
    },
    sessions,
  };
}

function runToRow(run: RunRecord): RunRow {
  return {
    id: run.id,
    startedAt: run.startedAt,
    endedAt: run.endedAt,
    groupId: run.group?.id ?? null,
    groupName: run.group?.name ?? null,
    job: run.job,
    powderId: run.powder?.id ?? null,
    powderName: run.powder?.name ?? null,
    ...run.prices,
    deletedSessions: run.deleted.sessions,
    deletedCoatedKg: run.deleted.coatedKg,
    deletedHidPowder: Number(run.deleted.hidPowder),
    weighIn: JSON.stringify(run.weighIn),
    note: run.note,
  };
}

function sessionToRow(runId: number, session: SessionRecord): SessionOutline {
  const recipe = session.recipe === "mixed" ? null : session.recipe;
  return {
    id: session.id,
    runId,
    serial: session.gun.id,
    gunName: session.gun.name,
    state: session.state,
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    recipeId: recipe?.id ?? null,
    recipeName: recipe?.name ?? null,
    recipeMixed: Number(session.recipe === "mixed"),
    coated: Number(session.coated),
    didNotSpray: Number(session.didNotSpray),
  };
}

/** Whole runs with their sessions. `clause` follows `FROM run`. */
export async function readRuns(
  sql: SqlDriver,
  clause: string,
  params: readonly SqlValue[],
): Promise<RunRecord[]> {
  const runs = await sql.rows<RunRow>(`SELECT ${RUN_COLUMNS} FROM run ${clause}`, params);
  if (runs.length === 0) return [];
  const sessions = new Map<number, SessionRecord[]>(runs.map((run) => [run.id, []]));
  const rows = await sql.rows<SessionRow>(
    "SELECT * FROM session WHERE runId IN (SELECT value FROM json_each(?)) ORDER BY runId, id",
    [JSON.stringify([...sessions.keys()])],
  );
  for (const row of rows) sessions.get(row.runId)?.push(sessionFromRow(row));
  return runs.map((run) => runFromRow(run, sessions.get(run.id) ?? []));
}

export const readOpenRuns = (sql: SqlDriver, isDemo: number): Promise<RunRecord[]> =>
  readRuns(sql, "WHERE isDemo = ? AND endedAt IS NULL", [isDemo]);

/** Every change to a run, from the recorder or from the user, is written here. */
export async function writeRun(sql: SqlDriver, isDemo: number, run: RunRecord): Promise<void> {
  await upsert(sql, "run", [{ isDemo, ...runToRow(run), ...factColumns(run) }]);
  await upsert(
    sql,
    "session",
    run.sessions.map((session) => sessionToRow(run.id, session)),
  );
}

export async function readMarks(sql: SqlDriver, sessionId: number): Promise<Mark[]> {
  const rows = await sql.rows<{ detail: string }>(
    "SELECT detail FROM mark WHERE sessionId = ? ORDER BY rowid",
    [sessionId],
  );
  return rows.map((row) => JSON.parse(row.detail));
}
