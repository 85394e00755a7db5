import { createQueue } from "@/core/queue";
import { createSignal } from "@/core/signal";
import type { RunFilter } from "@/domain/history/history-filter";
import { nameKey } from "@/domain/input/text-rule";
import { type Job, LEARNT, NO_SOURCES } from "@/domain/jobs/job";
import type { JobStore } from "@/domain/recording/open-run-jobs";
import { Refusal } from "@/domain/refusal";
import { editRun, type RunEdit, type RunRecord } from "@/domain/runs/run";
import { reunitePowders } from "@/infrastructure/sqlite/catalogues/former-powders";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlRow } from "@/infrastructure/sqlite/connection/upsert";
import { JOB_COLUMNS, writeJob } from "@/infrastructure/sqlite/jobs/job-rows";
import { whereRuns } from "@/infrastructure/sqlite/runs/run-filter";
import { readRuns, writeRun } from "@/infrastructure/sqlite/runs/run-rows";

/** So many runs are corrected in one transaction, between the recorder's writes. */
const RUNS_A_PIECE = 50;

/** Each change gives a job's row the next `turn`, so that only changed rows are read again. */
export async function loadJobStore(
  { database, isDemo }: WorkspaceTables,
  onRunsChanged: () => void,
): Promise<JobStore> {
  const list = createSignal<readonly Job[]>([]);
  const byId = new Map<string, Job>();
  const byName = new Map<string, Job>();
  const inTurn = createQueue();
  let turn = 0;

  function forget(id: string): void {
    const job = byId.get(id);
    if (job) byName.delete(nameKey(job.name));
    byId.delete(id);
  }

  const publish = (): void => list.set([...byId.values()].reverse());

  const catchUp = (): Promise<void> =>
    inTurn(async () => {
      const changed = "SELECT * FROM job WHERE isDemo = ? AND turn > ? ORDER BY turn";
      const rows = await database.read((sql) => sql.rows<SqlRow>(changed, [isDemo, turn]));
      for (const row of rows) {
        const job = JOB_COLUMNS.get(row);
        forget(job.id);
        byId.set(job.id, job);
        byName.set(nameKey(job.name), job);
        turn = Number(row.turn);
      }
      if (rows.length > 0) publish();
    });

  async function correctRuns(
    filter: RunFilter,
    correct: (run: RunRecord) => RunEdit,
  ): Promise<void> {
    const [completed, values] = whereRuns(isDemo, "completed", filter);
    const rows = await database.read((sql) =>
      sql.rows<{ id: number }>(`SELECT id FROM run ${completed}`, values),
    );
    while (rows.length > 0) {
      const ids = JSON.stringify(rows.splice(0, RUNS_A_PIECE).map(({ id }) => id));
      await database.write(async (sql) => {
        const runs = await readRuns(sql, "WHERE id IN (SELECT value FROM json_each(?))", [ids]);
        for (const run of runs) await writeRun(sql, isDemo, editRun(run, correct(run)));
      });
    }
  }

  await catchUp();
  return {
    get: list.get,
    watch: list.watch,
    find: (id) => byId.get(id),
    named: (name) => byName.get(nameKey(name)),
    catchUp,

    async followPowders() {
      await database.write((sql) => reunitePowders(sql, isDemo));
      await inTurn(async () => {
        turn = 0;
      });
      await catchUp();
      onRunsChanged();
    },

    async store(details, correct, fromMs) {
      const before = byId.get(details.id);
      const job: Job = { ...details, ...NO_SOURCES };
      for (const one of LEARNT) {
        job[`${one}From`] = before?.[one] === job[one] ? before[`${one}From`] : null;
      }
      // The runs go first: if this is cut short, the job still tells which values they took from it.
      if (correct) await correctRuns({ jobId: job.id, fromMs }, correct);
      await database.write((sql) => writeJob(sql, isDemo, job));
      await catchUp();
      onRunsChanged();
    },

    async remove(id) {
      await database.write(async (sql) => {
        const used = "SELECT 1 FROM run WHERE isDemo = ? AND jobId = ? LIMIT 1";
        if ((await sql.rows(used, [isDemo, id])).length > 0) throw new Refusal("jobHasRuns");
        await sql.run("DELETE FROM job WHERE isDemo = ? AND id = ?", [isDemo, id]);
      });
      await inTurn(async () => {
        forget(id);
        // Its turn may have been the last, which is then given again.
        turn = 0;
        publish();
      });
    },
  };
}
