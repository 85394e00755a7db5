import { withoutSession } from "@/domain/efficiency/run-efficiency";
import { nameKey } from "@/domain/input/text-rule";
import type { RunArchive } from "@/domain/ports/run-archive";
import { editRun, type RunRecord } from "@/domain/recording/run";
import { measuresOf } from "@/domain/recording/sample";
import { Refusal } from "@/domain/refusal";
import type { Realm } from "@/infrastructure/sqlite/database";
import type { SqlDriver } from "@/infrastructure/sqlite/driver";
import { releaseFreePages } from "@/infrastructure/sqlite/housekeeping";
import { subtractSessionUsage } from "@/infrastructure/sqlite/quarter-usage";
import { readMarks, readRuns, writeRun } from "@/infrastructure/sqlite/run-rows";
import { readSampleAt, readTrace } from "@/infrastructure/sqlite/samples";

/** Job names are looked for among this many of the latest runs, however long the history is. */
const RECENT_RUNS = 500;

type JobDefaults = { areaM2: number | null; targetFilmUm: number | null };

async function readRecentJobs(sql: SqlDriver, isDemo: number, limit: number): Promise<string[]> {
  const rows = await sql.rows<{ job: string }>(
    `SELECT job FROM (SELECT job, startedAt FROM run WHERE isDemo = ? ORDER BY startedAt DESC LIMIT ?)
     WHERE job <> '' GROUP BY job ORDER BY max(startedAt) DESC LIMIT ?`,
    [isDemo, RECENT_RUNS, limit],
  );
  return rows.map((row) => row.job);
}

const lastGiven = (field: keyof JobDefaults): string =>
  `(SELECT weighIn ->> '${field}' AS given FROM run
    WHERE isDemo = ? AND job = ? AND job <> '' AND given IS NOT NULL ORDER BY id DESC) AS ${field}`;

/** A job that is typed in other capitals is the same job. */
async function readJobDefaults(sql: SqlDriver, isDemo: number, job: string): Promise<JobDefaults> {
  const recent = await readRecentJobs(sql, isDemo, RECENT_RUNS);
  const known: JobDefaults = { areaM2: null, targetFilmUm: null };
  for (const name of new Set([...recent.filter((one) => nameKey(one) === nameKey(job)), job])) {
    const [row] = await sql.rows<JobDefaults>(
      `SELECT ${lastGiven("areaM2")}, ${lastGiven("targetFilmUm")}`,
      [isDemo, name, isDemo, name],
    );
    known.areaM2 ??= row?.areaM2 ?? null;
    known.targetFilmUm ??= row?.targetFilmUm ?? null;
  }
  return known;
}

export function createRunArchive({ database, isDemo }: Realm, onChange: () => void): RunArchive {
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
    onChange();
  }

  async function dropRun(sql: SqlDriver, run: RunRecord): Promise<void> {
    await sql.run("DELETE FROM run WHERE id = ?", [run.id]);
    await releaseFreePages(sql);
  }

  return {
    get: (runId) => database.read((sql) => readRun(sql, runId)),

    latest: (job) =>
      database.read(async (sql) => {
        const [clause, params] =
          job === undefined ? ["ORDER BY startedAt DESC,", []] : ["AND job = ? ORDER BY", [job]];
        const runs = await readRuns(sql, `WHERE isDemo = ? ${clause} id DESC LIMIT 1`, [
          isDemo,
          ...params,
        ]);
        return runs[0] ?? null;
      }),

    jobDefaults: (job) => database.read((sql) => readJobDefaults(sql, isDemo, job)),

    recentJobs: (limit) => database.read((sql) => readRecentJobs(sql, isDemo, limit)),

    edit: (runId, edit) =>
      changeCompleted(runId, (sql, run) => writeRun(sql, isDemo, editRun(run, edit))),

    deleteRun: (runId) => changeCompleted(runId, dropRun),

    deleteSession: (runId, sessionId) =>
      changeCompleted(runId, async (sql, run) => {
        const session = run.sessions.find((one) => one.id === sessionId);
        if (!session) return;
        if (run.sessions.length === 1) return dropRun(sql, run);
        await subtractSessionUsage(sql, isDemo, runId, session);
        await sql.run("DELETE FROM session WHERE id = ?", [sessionId]);
        await writeRun(sql, isDemo, withoutSession(run, session));
        await releaseFreePages(sql);
      }),

    marks: (sessionId) => database.read((sql) => readMarks(sql, sessionId)),

    trace: (request) => database.read((sql) => readTrace(sql, request)),

    async sampleAt(sessionId, offsetMs) {
      const sample = await database.read((sql) => readSampleAt(sql, sessionId, offsetMs));
      return sample && { offsetMs: sample.offsetMs, ...measuresOf(sample) };
    },
  };
}
