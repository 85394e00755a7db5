import type { RecordingStore, RunWrite, SessionTail } from "@/domain/ports/recording-store";
import type { Database, WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { readMarks, readOpenRuns, writeRun } from "@/infrastructure/sqlite/runs/run-rows";
import { addQuarterUsage } from "@/infrastructure/sqlite/samples/quarter-usage";
import { readSampleAt } from "@/infrastructure/sqlite/samples/samples";

export type IdSource = RecordingStore["nextId"];

/** Ids are handed out in memory so that Start need not wait for the disk; one source per database. */
export async function loadIdSource(database: Database): Promise<IdSource> {
  const rows = await database.read((sql) =>
    sql.rows<{ name: "run" | "session"; seq: number }>("SELECT name, seq FROM sqlite_sequence", []),
  );
  const last = { run: 0, session: 0 };
  for (const row of rows) last[row.name] = row.seq;
  return (kind) => ++last[kind];
}

// Rows travel as one JSON parameter: each bound value and each statement is a call into native code.
const INSERT_SAMPLES = `
  INSERT INTO sample
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
  FROM json_each(?)`;
const INSERT_MARKS = "INSERT INTO mark SELECT value ->> 0, value -> 1 FROM json_each(?)";
const UPDATE_TOTALS = `
  UPDATE session SET
    firstSampleAt = value ->> 1, lastSampleAt = value ->> 2, lastWallAt = value ->> 3,
    samples = value ->> 4, powder = value ->> 5, air = value ->> 6, energy = value ->> 7,
    countedMs = value ->> 8, sprayingMs = value ->> 9
  FROM json_each(?) WHERE session.id = value ->> 0`;

async function storeWrite(sql: SqlDriver, isDemo: number, write: RunWrite): Promise<void> {
  const samples: number[][] = [];
  const marks: unknown[][] = [];
  const totals: unknown[][] = [];
  for (const progress of write.sessions) {
    const { id, firstSampleAt, lastSampleAt, tally } = progress.session;
    for (const { offsetMs, voltage, current, powder, air, power } of progress.samples) {
      samples.push([id, offsetMs, voltage, current, powder, air, power]);
    }
    for (const mark of progress.marks) marks.push([id, mark]);
    totals.push([
      id,
      firstSampleAt,
      lastSampleAt,
      progress.lastWallAt,
      progress.session.samples,
      tally.powder,
      tally.air,
      tally.energy,
      tally.countedMs,
      tally.sprayingMs,
    ]);
  }
  if (write.changedRun) await writeRun(sql, isDemo, write.changedRun);
  if (samples.length === 0) return;
  await sql.run(INSERT_SAMPLES, [JSON.stringify(samples)]);
  await sql.run(UPDATE_TOTALS, [JSON.stringify(totals)]);
  if (marks.length > 0) await sql.run(INSERT_MARKS, [JSON.stringify(marks)]);
  await addQuarterUsage(sql, isDemo, write.runId, write.quarters);
}

async function readTail(sql: SqlDriver, sessionId: number): Promise<SessionTail | null> {
  const sample = await readSampleAt(sql, sessionId, Number.MAX_SAFE_INTEGER);
  const [row] = await sql.rows<{ wallAt: number }>(
    "SELECT lastWallAt AS wallAt FROM session WHERE id = ?",
    [sessionId],
  );
  if (!sample || !row) return null;
  return { sample, wallAt: row.wallAt, marks: await readMarks(sql, sessionId) };
}

export function createRecordingStore(
  { database, isDemo }: WorkspaceTables,
  nextId: IdSource,
): RecordingStore {
  return {
    nextId,
    commit: (writes) =>
      database.write(async (sql) => {
        for (const write of writes) await storeWrite(sql, isDemo, write);
      }),
    loadOpenRuns: () =>
      database.read(async (sql) => {
        const runs = await readOpenRuns(sql, isDemo);
        const tails = new Map<number, SessionTail | null>();
        for (const { id } of runs.flatMap((run) => run.sessions)) {
          tails.set(id, await readTail(sql, id));
        }
        return { runs, tails };
      }),
  };
}
