import type { CostDimension, RunHistory } from "@/domain/ports/run-history";
import { lastInstantOf } from "@/domain/runs/figures";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { readGroupNames, readGunNames } from "@/infrastructure/sqlite/history/history-names";
import { admittedRuns, whereRuns } from "@/infrastructure/sqlite/runs/run-filter";
import { groupedBy } from "@/infrastructure/sqlite/runs/run-groups";
import { readRuns } from "@/infrastructure/sqlite/runs/run-rows";

const PAGE_RUNS = 30;

const SUBJECTS: Record<CostDimension | "order", [id: string, name: string]> = {
  job: ["jobId", "jobName"],
  customer: ["customer", "customer"],
  order: ["orderNumber", "orderNumber"],
  powder: ["powderId", "powderName"],
  booth: ["groupId", "groupName"],
};

export function createRunHistory({ database, isDemo }: WorkspaceTables): RunHistory {
  const rows = <Row>(query: string, values: SqlValue[]): Promise<Row[]> =>
    database.read((sql) => sql.rows<Row>(query, values));

  return {
    page: (filter, after) =>
      database.read(async (sql) => {
        const toMs = after ? after.endedAt + 1 : filter.toMs;
        const [runsAdmitted, values, newestFirst] = admittedRuns(isDemo, { ...filter, toMs });
        const runs = await readRuns(
          sql,
          `WHERE id IN (SELECT id ${runsAdmitted}
             ${after ? "AND (endedAt, id) < (?, ?)" : ""} ${newestFirst} LIMIT ${PAGE_RUNS}
           ) ORDER BY endedAt DESC, id DESC`,
          [...values, ...(after ? [after.endedAt, after.runId] : [])],
        );
        const open = await readRuns(sql, ...whereRuns(isDemo, "open", filter));
        const last = runs[PAGE_RUNS - 1];
        const next = last ? { endedAt: lastInstantOf(last), runId: last.id } : null;
        return { runs, openIds: open.map((run) => run.id), next };
      }),

    sums(filter, by) {
      const [runsAdmitted, admitting] = admittedRuns(isDemo, filter);
      const [id, name] = by ? SUBJECTS[by] : ["NULL", "NULL"];
      const [groups, values] = groupedBy(id, runsAdmitted, admitting);
      const [powderKg, cost] = filter.serial ? ["gunKg", "gunCost"] : ["powderKg", "cost"];
      // The labels come from the latest run, whose id SQLite gives beside a single max().
      return rows(
        `SELECT ifnull(${id}, '') AS id, ${name} AS name, currency, sums.* FROM (
           SELECT id AS latestId, max(endedAt) AS latest,
             count(*) AS runs, total(endedAt - startedAt) AS durationMs, total(${powderKg}) AS powderKg,
             sum(${cost}) FILTER (WHERE costed) AS cost, ${filter.serial ? 0 : "total(credit)"} AS credit,
             total(incomplete) AS incomplete, total(costAtLeast) AS atLeast
           ${groups}
         ) AS sums CROSS JOIN run ON run.id = latestId ORDER BY latest`,
        values,
      );
    },

    async latestEnd(filter) {
      const [runs, values, newestFirst] = admittedRuns(isDemo, filter);
      const latest = `SELECT endedAt ${runs} ${newestFirst} LIMIT 1`;
      return (await rows<{ endedAt: number }>(latest, values))[0]?.endedAt ?? null;
    },

    async count(filter, most) {
      const [runs, values] = admittedRuns(isDemo, filter);
      const counted = `SELECT count(*) AS runs FROM (SELECT 1 ${runs} LIMIT ${most})`;
      return (await rows<{ runs: number }>(counted, values))[0]?.runs ?? 0;
    },

    async orders(jobId) {
      const [racks, values] = admittedRuns(isDemo, { jobId, racksOnly: true });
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
