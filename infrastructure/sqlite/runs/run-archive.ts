import { withoutSession } from "@/domain/efficiency/run-efficiency";
import type { RunArchive } from "@/domain/ports/run-archive";
import { spansOf } from "@/domain/recording/run-spans";
import { Refusal } from "@/domain/refusal";
import { editRun, type RunRecord } from "@/domain/runs/run";
import { measuresOf } from "@/domain/samples/sample";
import type { GunSpan } from "@/domain/stream/stream";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { removeOrphans, removeSamples } from "@/infrastructure/sqlite/housekeeping/remove-samples";
import { chargeColourChanges, noteRetyped } from "@/infrastructure/sqlite/runs/jobs";
import { readRuns, writeRun } from "@/infrastructure/sqlite/runs/run-rows";
import { readFlows } from "@/infrastructure/sqlite/samples/flows";
import { subtractSessionUsage } from "@/infrastructure/sqlite/samples/quarter-usage";
import { readMarks, readSampleAt, readTrace } from "@/infrastructure/sqlite/samples/samples";

export function createRunArchive(
  tables: WorkspaceTables,
  onChange: () => Promise<void>,
): RunArchive {
  const { database, isDemo } = tables;
  const readRun = async (sql: SqlDriver, id: number): Promise<RunRecord | null> =>
    (await readRuns(sql, "WHERE id = ? AND isDemo = ?", [id, isDemo]))[0] ?? null;

  async function changeCompleted(
    runId: number,
    change: (sql: SqlDriver, run: RunRecord) => Promise<void>,
  ): Promise<void> {
    await database.write(async (sql) => {
      const run = await readRun(sql, runId);
      if (!run) throw new Refusal("runDeleted");
      if (run.endedAt === null) throw new Refusal("openSession");
      await change(sql, run);
    });
    await onChange();
  }

  async function dropRun(sql: SqlDriver, run: RunRecord): Promise<GunSpan[]> {
    await sql.run("DELETE FROM run WHERE id = ?", [run.id]);
    await chargeColourChanges(sql, isDemo, run);
    return spansOf(run);
  }

  /** `drop` gives the spans whose readings nobody needs any more. These go afterwards, in pieces. */
  async function deleteFrom(runId: number, drop: typeof dropRun): Promise<void> {
    let spans: GunSpan[] = [];
    await changeCompleted(runId, async (sql, run) => {
      spans = await drop(sql, run);
    });
    // The deletion stands if this fails, and Free space takes what it leaves.
    await removeOrphans(tables, spans).then(onChange, () => undefined);
  }

  return {
    get: (runId) => database.read((sql) => readRun(sql, runId)),

    latest: () =>
      database.read(async (sql) => {
        const newestFirst = "WHERE isDemo = ? ORDER BY startedAt DESC, id DESC LIMIT 1";
        return (await readRuns(sql, newestFirst, [isDemo]))[0] ?? null;
      }),

    edit: (runId, edit) =>
      changeCompleted(runId, async (sql, run) => {
        const edited = editRun(run, edit);
        await noteRetyped(sql, isDemo, run, edited);
        await writeRun(sql, isDemo, edited);
      }),

    deleteRun: (runId) => deleteFrom(runId, dropRun),

    deleteSession: (runId, sessionId) =>
      deleteFrom(runId, async (sql, run) => {
        const session = run.sessions.find((one) => one.id === sessionId);
        if (!session) return [];
        if (run.sessions.length === 1) return dropRun(sql, run);
        await subtractSessionUsage(sql, isDemo, run, session);
        await sql.run("DELETE FROM session WHERE id = ?", [sessionId]);
        await writeRun(sql, isDemo, withoutSession(run, session));
        return spansOf({ ...run, sessions: [session] });
      }),

    removeSamples: (before, effort) => removeSamples(tables, before, effort).finally(onChange),

    marks: (sessionId) => database.read(async (sql) => (await readMarks(sql, [sessionId])).flat()),

    marksOfEach: (sessionIds) => database.read((sql) => readMarks(sql, sessionIds)),

    trace: (request) => database.read((sql) => readTrace(sql, request)),

    flows: (request) => database.read((sql) => readFlows(sql, isDemo, request)),

    async sampleAt(sessionId, offsetMs) {
      const sample = await database.read((sql) => readSampleAt(sql, sessionId, offsetMs));
      return sample && { offsetMs: sample.offsetMs, ...measuresOf(sample) };
    },
  };
}
