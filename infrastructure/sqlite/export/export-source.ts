import type { ExportContent, ExportCount, ExportScope } from "@/domain/export/export-request";
import type { ExportSnapshot, ExportSource } from "@/domain/ports/export-source";
import { lastInstantOf } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { countRemovedRows } from "@/infrastructure/sqlite/export/removed-rows";
import { whereRuns } from "@/infrastructure/sqlite/runs/run-filter";
import { readOpenRuns, readRuns } from "@/infrastructure/sqlite/runs/run-rows";
import { readSamples } from "@/infrastructure/sqlite/samples/samples";

const PAGE_RUNS = 25;

const IN_LIST = "IN (SELECT value FROM json_each(?))";

async function readCount(
  sql: SqlDriver,
  isDemo: number,
  scope: ExportScope,
  openRuns: readonly RunRecord[],
): Promise<ExportCount> {
  const guns = scope.serials && JSON.stringify(scope.serials);
  const [completed, values] = whereRuns(isDemo, "completed", scope);
  // This visits every session in the range, where a FILTER costs less than a function would.
  const [row] = await sql.rows<Record<ExportContent | "open" | "unrecorded", number>>(
    `SELECT count(DISTINCT runId) AS runs, count(*) AS summaries,
       total(samples) + count(*) FILTER (WHERE samples = 0) AS samples,
       count(*) FILTER (WHERE isOpen) AS open,
       count(*) FILTER (WHERE state = 'notRecorded' AND NOT didNotSpray) AS unrecorded
     FROM (
       SELECT id AS taken, FALSE AS isOpen FROM run ${completed}
       UNION ALL SELECT value, TRUE FROM json_each(?)
     ) CROSS JOIN session ON runId = taken
     WHERE ? IS NULL OR serial ${IN_LIST}`,
    [...values, JSON.stringify(openRuns.map((run) => run.id)), guns, guns],
  );
  const { runs = 0, summaries = 0, samples = 0, open = 0, unrecorded = 0 } = row ?? {};
  const rows = { runs, summaries, samples: samples - (await countRemovedRows(sql, isDemo, scope)) };
  return { rows, openSessions: open, unrecordedSessions: unrecorded };
}

export function createExportSource({ database, isDemo }: WorkspaceTables): ExportSource {
  async function takeSnapshot(sql: SqlDriver, scope: ExportScope): Promise<ExportSnapshot> {
    const allOpen = await readOpenRuns(sql, isDemo);
    const openIds = JSON.stringify(allOpen.map((run) => run.id));
    const openRuns = await readRuns(sql, ...whereRuns(isDemo, "open", scope));
    const [newest] = await sql.rows<{ id: number | null }>("SELECT max(id) AS id FROM run", []);
    let after = { fromMs: scope.fromMs ?? Number.MIN_SAFE_INTEGER, id: 0 };

    return {
      count: await readCount(sql, isDemo, scope, openRuns),
      async nextRuns() {
        const [completed, values] = whereRuns(isDemo, "completed", {
          ...scope,
          fromMs: after.fromMs,
        });
        const runs = await database.read((later) =>
          readRuns(
            later,
            `${completed} AND (endedAt, id) > (?, ?)
             AND id <= ? AND id NOT ${IN_LIST} ORDER BY endedAt, id LIMIT ${PAGE_RUNS}`,
            [...values, after.fromMs, after.id, newest?.id ?? 0, openIds],
          ),
        );
        const last = runs[runs.length - 1];
        if (!last) return openRuns.splice(0);
        after = { fromMs: lastInstantOf(last), id: last.id };
        return runs;
      },
    };
  }

  return {
    isDemo: isDemo === 1,
    snapshot: (scope) => database.read((sql) => takeSnapshot(sql, scope)),
    samples: (sessionId, afterOffsetMs, limit) =>
      database.read(async (sql) => {
        const page = await readSamples(sql, sessionId, afterOffsetMs, limit);
        if (page.length > 0) return page;
        const kept = await sql.rows("SELECT 1 FROM session WHERE id = ?", [sessionId]);
        return kept.length > 0 ? page : null;
      }),
  };
}
