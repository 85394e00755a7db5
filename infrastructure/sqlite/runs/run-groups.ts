import type { SqlValue } from "@/infrastructure/sqlite/connection/driver";

/**
 * Groups the runs of a FROM and a WHERE clause by their currency and one more column. Sorting would
 * take most of the time, so it gets a single key, and jobs come one by one from an index on theirs.
 */
export function groupedBy(
  column: string,
  runs: string,
  values: readonly SqlValue[],
): [clauses: string, values: SqlValue[]] {
  const key = `currency || ifnull(${column}, '')`;
  if (column !== "jobId") return [`${runs} GROUP BY ${key}`, [...values]];
  const jobs = `SELECT ${key} ${runs} AND currency > ''`;
  return [`${runs} AND ${key} IN (${jobs}) GROUP BY ${key}`, [...values, ...values]];
}
