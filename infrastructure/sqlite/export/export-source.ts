import { sumOf } from "@/core/numbers";
import { type ExportScope, takesGun } from "@/domain/export/export-request";
import type { ExportSnapshot, ExportSource } from "@/domain/ports/export-source";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { countRows } from "@/infrastructure/sqlite/export/export-count";
import { admittedRuns, whereRuns } from "@/infrastructure/sqlite/runs/run-filter";
import { readRuns } from "@/infrastructure/sqlite/runs/run-rows";
import { readSamples } from "@/infrastructure/sqlite/samples/samples";

const PAGE_RUNS = 25;
/** Without a first day, the sheet counts no more runs than this, however long the history. */
const COUNTED_AT_ONCE = 2000;
const NO_LIMIT = Number.MAX_SAFE_INTEGER;

const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** The latest completed runs of a scope, the newest first. */
async function readRunIds(
  sql: SqlDriver,
  isDemo: number,
  { serials, ...filter }: ExportScope,
  most: number,
): Promise<number[]> {
  const serial = serials?.length === 1 ? serials[0] : null;
  const [runs, values, newestFirst] = admittedRuns(isDemo, { ...filter, serial });
  const guns = serials && JSON.stringify(serials);
  const ofGuns = `? IS NULL OR EXISTS (SELECT 1 FROM session WHERE runId = run.id AND +serial ${IN_LIST})`;
  const rows = await sql.rows<{ id: number }>(
    `SELECT id ${runs} AND (${ofGuns}) ${newestFirst} LIMIT ${most}`,
    [...values, guns, guns],
  );
  return rows.map(({ id }) => id);
}

export function createExportSource(tables: WorkspaceTables): ExportSource {
  const { database, isDemo } = tables;

  async function snapshotOfLatest(scope: ExportScope, most: number): Promise<ExportSnapshot> {
    const { ids, openRuns } = await database.read(async (sql) => ({
      ids: await readRunIds(sql, isDemo, scope, most),
      openRuns: await readRuns(sql, ...whereRuns(isDemo, "open", scope)),
    }));
    const openSessions = sumOf(
      openRuns,
      ({ sessions }) => sessions.filter(({ gun }) => takesGun(scope, gun.id)).length,
    );
    const counted = await countRows(tables, [...ids, ...openRuns.map(({ id }) => id)], scope);
    return {
      count: { ...counted, openSessions, atLeast: ids.length === most },
      async nextRuns() {
        // All the runs of a page may have been deleted since.
        while (ids.length > 0) {
          const page = JSON.stringify(ids.splice(-PAGE_RUNS));
          const inOrder = `WHERE id ${IN_LIST} ORDER BY endedAt, id`;
          const runs = await database.read((sql) => readRuns(sql, inOrder, [page]));
          if (runs.length > 0) return runs;
        }
        return openRuns.splice(0);
      },
    };
  }

  return {
    isDemo: isDemo === 1,
    count: async (scope) =>
      (await snapshotOfLatest(scope, scope.fromMs === null ? COUNTED_AT_ONCE : NO_LIMIT)).count,
    snapshot: (scope) => snapshotOfLatest(scope, NO_LIMIT),
    samples: (sessionId, afterOffsetMs, limit) =>
      database.read(async (sql) => {
        const page = await readSamples(sql, sessionId, afterOffsetMs, limit);
        if (page.length > 0) return page;
        const kept = await sql.rows("SELECT 1 FROM session WHERE id = ?", [sessionId]);
        return kept.length > 0 ? page : null;
      }),
  };
}
