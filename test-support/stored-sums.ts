import { unpack } from "@/domain/stream/block";
import type { NodeSqlite } from "@/test-support/node-sqlite";

/** Unpacks every block into the temporary table `reading`, and gives the view `sample` of sessions. */
export function unpackStored({ connection }: NodeSqlite): void {
  connection.exec(`
    DROP TABLE IF EXISTS temp.reading;
    CREATE TEMP TABLE reading (
      serial TEXT, at INT, offsetMs INT, voltage INT, current INT, powder INT, air INT, power INT,
      PRIMARY KEY (serial, at)
    ) WITHOUT ROWID;
    CREATE TEMP VIEW IF NOT EXISTS sample AS
    SELECT session.id AS sessionId, offsetMs - zeroMs AS offsetMs,
      voltage, current, round(reading.powder * flowFactor, 4) * own AS powder,
      reading.air * own AS air, power * own AS power
    FROM session CROSS JOIN (
      SELECT *, NOT EXISTS (
        SELECT 1 FROM bagSpan WHERE bagSpan.serial = one.serial AND at >= fromAt AND at < toAt) AS own
      FROM reading AS one
    ) AS reading ON reading.serial = session.serial AND at BETWEEN fromAt AND toAt`);
  const insert = connection.prepare("INSERT INTO reading VALUES (?, ?, ?, ?, ?, ?, ?, ?)");
  const blocks = connection.prepare("SELECT *, hex(packed) AS packed FROM block").all();
  connection.transaction(() => {
    for (const block of blocks as Parameters<typeof unpack>[0][]) {
      for (const { at, offsetMs, voltage, current, powder, air, power } of unpack(block)) {
        insert.run(block.serial, at, offsetMs, voltage, current, powder, air, power);
      }
    }
  })();
}

/** How many of its sessions' samples the database holds, counted in their blocks. */
export function storedSamples(sql: NodeSqlite): number {
  unpackStored(sql);
  return Number(sql.connection.prepare("SELECT count(*) FROM sample").pluck().get());
}

const SUMS = "sum(powder) AS powder, sum(air) AS air, sum(energy) AS energy, sum(countedMs) AS ms";

// Written apart from the app's integrator, so that the two check each other.
const INTERVALS = `
  SELECT runId, (startedAt + offsetMs) / 900000 AS quarter, ms AS countedMs,
         CAST(round(s.powder * ((offsetMs + zeroMs) % 10000 + ms))
           - round(s.powder * ((offsetMs + zeroMs) % 10000)) AS INT) AS powder,
         s.air * ms AS air, s.power * ms AS energy
  FROM (SELECT *, min(5000, lead(offsetMs) OVER (PARTITION BY sessionId ORDER BY offsetMs) - offsetMs) AS ms
        FROM sample) AS s
  JOIN session ON session.id = sessionId WHERE ms IS NOT NULL`;

/** Each stored total beside a fresh sum of the stored samples. The two halves must be equal. */
export function storedSums(sql: NodeSqlite): { kept: unknown; fresh: unknown } {
  const { connection } = sql;
  const samples = storedSamples(sql);
  const sums = (source: string, by: string): unknown[] =>
    connection
      .prepare(`SELECT ${by}, ${SUMS} FROM ${source} GROUP BY ${by} HAVING ms > 0 ORDER BY ${by}`)
      .all();
  return {
    kept: {
      runs: sums("session", "runId"),
      quarters: sums("quarterUsage", "runId, quarter"),
      samples: connection.prepare("SELECT coalesce(sum(samples), 0) FROM session").pluck().get(),
    },
    fresh: {
      runs: sums(`(${INTERVALS})`, "runId"),
      quarters: sums(`(${INTERVALS})`, "runId, quarter"),
      samples,
    },
  };
}
