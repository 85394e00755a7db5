import { type ExportScope, takesGun } from "@/domain/export/export-request";
import { countReadings } from "@/domain/stream/replay";
import { END_OF_STREAM, type GunSpan } from "@/domain/stream/stream";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { readGunNames } from "@/infrastructure/sqlite/history/history-names";
import { whereRuns } from "@/infrastructure/sqlite/runs/run-filter";
import { createStreamReader } from "@/infrastructure/sqlite/stream/stream-reader";

/** The rows of samples that Free space has taken from a scope. A session with none left keeps one row. */
export async function countRemovedRows(
  sql: SqlDriver,
  isDemo: number,
  scope: ExportScope,
): Promise<number> {
  const [completed, values] = whereRuns(isDemo, "completed", scope);
  const reader = createStreamReader((work) => work(sql), isDemo);
  let removed = 0;
  for (const { id: serial } of await readGunNames(sql, isDemo)) {
    if (!takesGun(scope, serial)) continue;
    // The sessions that began before the gun's first reading, with the span of the last of them.
    const [early] = await sql.rows<GunSpan & { rows: number }>(
      `SELECT serial, max(fromAt) AS fromAt, toAt, total(samples - 1) AS rows FROM session
       WHERE serial = ? AND fromAt < ifnull(
           (SELECT min(fromAt) FROM block WHERE isDemo = ? AND serial = ?), ${END_OF_STREAM})
         AND +runId IN (SELECT id FROM run ${completed})
       GROUP BY serial`,
      [serial, isDemo, serial, ...values],
    );
    if (early) removed += early.rows - Math.max(0, (await countReadings(reader, early)) - 1);
  }
  return removed;
}
