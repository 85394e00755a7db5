import type { RunFilter } from "@/domain/history/history-filter";
import type { CostDimension, RunHistory } from "@/domain/ports/run-history";
import { lastInstantOf } from "@/domain/runs/figures";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { readGroupNames, readGunNames } from "@/infrastructure/sqlite/history/history-names";
import { isNarrow, whereRuns } from "@/infrastructure/sqlite/runs/run-filter";
import { readRuns } from "@/infrastructure/sqlite/runs/run-rows";

const PAGE_RUNS = 30;

// A gun is no column of `run`, so its own rows are the index that leads to its runs.
const OF_GUN = `(SELECT isDemo, endedAt, runId AS id, powderKg AS gunKg, cost AS gunCost
  FROM gunFigures WHERE serial = ?)`;

const SUBJECTS: Record<CostDimension, [id: string, name: string]> = {
  job: ["jobId", "jobName"],
  customer: ["customer", "customer"],
  powder: ["powderId", "powderName"],
  booth: ["groupId", "groupName"],
};

const UNPRICED =
  "(powderPerKg IS NULL AND powderKg > 0) OR airPerM3 IS NULL OR energyPerKWh IS NULL";

export function createRunHistory({ database, isDemo }: WorkspaceTables): RunHistory {
  /** The FROM and WHERE clauses of the completed runs that a filter admits, and their values. */
  function admitted({ serial, ...filter }: RunFilter): [clauses: string, values: SqlValue[]] {
    const [where, values] = whereRuns(isDemo, "completed", filter);
    // To spare itself a sort, SQLite would walk the whole history by date for a rare word.
    const run = filter.search && !filter.jobId ? "run INDEXED BY runBySearchText" : "run";
    if (!serial) return [`FROM ${run} ${where}`, values];
    const tables = isNarrow(filter) ? `${run} CROSS JOIN ${OF_GUN}` : `${OF_GUN} CROSS JOIN run`;
    return [`FROM ${tables} USING (isDemo, endedAt, id) ${where}`, [serial, ...values]];
  }

  const rows = <Row>(query: string, values: SqlValue[]): Promise<Row[]> =>
    database.read((sql) => sql.rows<Row>(query, values));

  return {
    page: (filter, after) =>
      database.read(async (sql) => {
        const [runsAdmitted, values] = admitted(filter);
        const runs = await readRuns(
          sql,
          `WHERE id IN (SELECT id ${runsAdmitted}
             ${after ? "AND (endedAt, id) < (?, ?)" : ""} ORDER BY endedAt DESC, id DESC LIMIT ${PAGE_RUNS}
           ) ORDER BY endedAt DESC, id DESC`,
          [...values, ...(after ? [after.endedAt, after.runId] : [])],
        );
        const open = await readRuns(sql, ...whereRuns(isDemo, "open", filter));
        const last = runs[PAGE_RUNS - 1];
        const next = last ? { endedAt: lastInstantOf(last), runId: last.id } : null;
        return { runs, openIds: open.map((run) => run.id), next };
      }),

    sums(filter, by) {
      const [runsAdmitted, values] = admitted(filter);
      const [id, name] = by ? SUBJECTS[by] : ["NULL", "NULL"];
      const [powderKg, cost] = filter.serial ? ["gunKg", "gunCost"] : ["powderKg", "cost"];
      // Beside a single max(), SQLite takes the name from that row: the latest.
      return rows(
        `SELECT ifnull(${id}, '') AS id, ${name} AS name, currency, max(endedAt) AS latest,
           count(*) AS runs, total(endedAt - startedAt) AS durationMs, total(${powderKg}) AS powderKg,
           sum(${cost}) FILTER (WHERE costed) AS cost, ${filter.serial ? 0 : "total(credit)"} AS credit,
           total(incomplete) AS incomplete, total(${UNPRICED}) AS unpriced
         ${runsAdmitted} GROUP BY 1, currency ORDER BY latest`,
        values,
      );
    },

    async latestOfMany(filter, count) {
      const [runsAdmitted, values] = admitted(filter);
      const beyond = await rows(`SELECT 1 ${runsAdmitted} LIMIT 1 OFFSET ${count}`, values);
      if (beyond.length === 0) return null;
      const latest = `SELECT endedAt ${runsAdmitted} ORDER BY endedAt DESC LIMIT 1`;
      return (await rows<{ endedAt: number }>(latest, values))[0]?.endedAt ?? null;
    },

    async orders(jobId) {
      const [racks, values] = admitted({ jobId, racksOnly: true });
      const query = `SELECT orderNumber ${racks} GROUP BY 1 ORDER BY max(streamAt) DESC`;
      return (await rows<{ orderNumber: string }>(query, values)).map((row) => row.orderNumber);
    },

    names: () =>
      database.read(async (sql) => ({
        guns: await readGunNames(sql, isDemo),
        groups: await readGroupNames(sql, isDemo),
      })),
  };
}
