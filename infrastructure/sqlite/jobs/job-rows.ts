import type { Job } from "@/domain/jobs/job";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { upsert } from "@/infrastructure/sqlite/connection/upsert";
import { fields, plain } from "@/infrastructure/sqlite/runs/columns";
import { nextTurn } from "@/infrastructure/sqlite/runs/jobs";
import { renameRuns } from "@/infrastructure/sqlite/runs/search-text";

export const JOB_COLUMNS = fields<Job>({
  id: plain(),
  name: plain(),
  customer: plain(),
  orderNumber: plain(),
  powderId: plain(),
  areaM2: plain(),
  targetFilmUm: plain(),
  areaM2From: plain(),
  targetFilmUmFrom: plain(),
  powderIdFrom: plain(),
});

/** Its runs take its name and customer. */
export async function writeJob(sql: SqlDriver, isDemo: number, job: Job): Promise<void> {
  await upsert(sql, "job", [JOB_COLUMNS.put({ isDemo }, job)]);
  const touch = `UPDATE job SET turn = ${nextTurn(isDemo)} WHERE isDemo = ? AND id = ?`;
  await sql.run(touch, [isDemo, job.id]);
  await renameRuns(
    sql,
    `UPDATE run SET jobName = ?, customer = ?
           WHERE isDemo = ? AND jobId = ? AND (jobName, customer) <> (?, ?)`,
    [job.name, job.customer, isDemo, job.id, job.name, job.customer],
  );
}
