import type { RunHistory } from "@/domain/ports/run-history";
import { lastInstantOf } from "@/domain/runs/figures";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import { readGroupNames, readGunNames } from "@/infrastructure/sqlite/history/history-names";
import { whereRuns } from "@/infrastructure/sqlite/runs/run-filter";
import { readRuns } from "@/infrastructure/sqlite/runs/run-rows";

const PAGE_RUNS = 30;

// A gun is no column of `run`, so its own rows are the index that leads to its runs.
const RUNS_OF_GUN = `(SELECT isDemo, endedAt, runId AS id FROM gunFigures WHERE serial = ?)
  CROSS JOIN run USING (isDemo, endedAt, id)`;

export function createRunHistory({ database, isDemo }: WorkspaceTables): RunHistory {
  return {
    page: (filter, after) =>
      database.read(async (sql) => {
        const [completed, values] = whereRuns(isDemo, "completed", filter);
        const runs = await readRuns(
          sql,
          `WHERE id IN (SELECT id FROM ${filter.serial ? RUNS_OF_GUN : "run"} ${completed}
             ${after ? "AND (endedAt, id) < (?, ?)" : ""} ORDER BY endedAt DESC, id DESC LIMIT ${PAGE_RUNS}
           ) ORDER BY endedAt DESC, id DESC`,
          [
            ...(filter.serial ? [filter.serial] : []),
            ...values,
            ...(after ? [after.endedAt, after.runId] : []),
          ],
        );
        const open = await readRuns(sql, ...whereRuns(isDemo, "open", filter));
        const last = runs[PAGE_RUNS - 1];
        const next = last ? { endedAt: lastInstantOf(last), runId: last.id } : null;
        return { runs, openIds: open.map((run) => run.id), next };
      }),
    names: () =>
      database.read(async (sql) => ({
        guns: await readGunNames(sql, isDemo),
        groups: await readGroupNames(sql, isDemo),
      })),
  };
}
