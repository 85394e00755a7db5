import { nameKey } from "@/domain/input/text-rule";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

/** Job names are looked for among this many of the latest runs, however long the history is. */
const RECENT_RUNS = 500;

type JobDefaults = { areaM2: number | null; targetFilmUm: number | null };

export async function readRecentJobs(
  sql: SqlDriver,
  isDemo: number,
  limit: number,
): Promise<string[]> {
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
export async function readJobDefaults(
  sql: SqlDriver,
  isDemo: number,
  job: string,
): Promise<JobDefaults> {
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
