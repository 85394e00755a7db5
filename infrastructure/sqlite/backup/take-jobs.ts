import { nameKey } from "@/domain/input/text-rule";
import { type Job, jobCalled, LEARNT } from "@/domain/jobs/job";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import type { SqlRow } from "@/infrastructure/sqlite/connection/upsert";
import { JOB_COLUMNS, writeJob } from "@/infrastructure/sqlite/jobs/job-rows";

async function readJobs(sql: SqlDriver, schema: "main" | "copy"): Promise<Job[]> {
  const query = `SELECT * FROM ${schema}.job WHERE isDemo = 0 ORDER BY turn`;
  return (await sql.rows<SqlRow>(query, [])).map(JOB_COLUMNS.get);
}

/** What is given counts as typed, since the racks that it came from are another device's. */
function withDetailsOf(given: Job, own: Job): Job {
  const job = {
    ...own,
    customer: given.customer || own.customer,
    orderNumber: given.orderNumber || own.orderNumber,
  };
  for (const name of LEARNT) {
    if (given[name] !== null) Object.assign(job, { [name]: given[name], [`${name}From`]: null });
  }
  return job;
}

/** Adds the jobs of `copy`, matched by name. This device's own stay, since its runs name them. */
export async function takeJobs(sql: SqlDriver): Promise<void> {
  const own = await readJobs(sql, "main");
  const byId = new Map(own.map((job) => [job.id, job]));
  const byName = new Map(own.map((job) => [nameKey(job.name), job]));
  const jobs = {
    find: (id: string) => byId.get(id),
    named: (name: string) => byName.get(nameKey(name)),
  };
  for (const given of await readJobs(sql, "copy")) {
    const job = jobCalled(jobs, given.name);
    if (!job) continue;
    byId.set(job.id, job);
    await writeJob(sql, 0, withDetailsOf(given, job));
  }
}
