import type { NodeSqlite } from "@/test-support/node-sqlite";

const SUMS = "sum(powder) AS powder, sum(air) AS air, sum(energy) AS energy, sum(countedMs) AS ms";

// Written apart from the app's integrator, so that the two check each other.
const INTERVALS = `
  SELECT runId, (startedAt + offsetMs) / 900000 AS quarter, ms AS countedMs,
         s.powder * ms AS powder, s.air * ms AS air, s.power * ms AS energy
  FROM (SELECT *, min(5000, lead(offsetMs) OVER (PARTITION BY sessionId ORDER BY offsetMs) - offsetMs) AS ms
        FROM sample) AS s
  JOIN session ON session.id = sessionId WHERE ms IS NOT NULL`;

/** Each stored total beside a fresh sum of the stored samples. The two halves must be equal. */
export function storedSums({ connection }: NodeSqlite): { kept: unknown; fresh: unknown } {
  const sums = (source: string, by: string): unknown[] =>
    connection
      .prepare(`SELECT ${by}, ${SUMS} FROM ${source} GROUP BY ${by} HAVING ms > 0 ORDER BY ${by}`)
      .all();
  const value = (query: string): unknown => connection.prepare(query).pluck().get();
  return {
    kept: {
      runs: sums("session", "runId"),
      quarters: sums("quarterUsage", "runId, quarter"),
      samples: value("SELECT coalesce(sum(samples), 0) FROM session"),
    },
    fresh: {
      runs: sums(`(${INTERVALS})`, "runId"),
      quarters: sums(`(${INTERVALS})`, "runId, quarter"),
      samples: value("SELECT count(*) FROM sample"),
    },
  };
}
