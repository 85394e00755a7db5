import {
  GUN_SUMS,
  type GunFacts,
  RACK_FACTS,
  RUN_SUMS,
  type RunFacts,
  type RunLabels,
  TRIAL_SUMS,
  type TrialFacts,
} from "@/domain/analysis/run-facts";
import type { Prices } from "@/domain/costs/prices";
import type { RunFilter } from "@/domain/history/history-filter";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import { QUARTER_MS, quantitiesOf, type Tally } from "@/domain/samples/tally";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlValue } from "@/infrastructure/sqlite/connection/driver";
import type { SqlRow } from "@/infrastructure/sqlite/connection/upsert";
import { readGunNames } from "@/infrastructure/sqlite/history/history-names";
import { LABEL_COLUMNS } from "@/infrastructure/sqlite/runs/run-columns";
import { whereRuns } from "@/infrastructure/sqlite/runs/run-filter";
import { groupedBy } from "@/infrastructure/sqlite/runs/run-groups";

type GunRow = GunFacts & { serial: string };
type UsageRow = Prices &
  Pick<Tally, "powder" | "air" | "energy"> & { bucket: number; incomplete: number; open: number };

// CROSS JOIN fixes the order: a range of the roll-up's key for each bucket, then each row's run.
const USAGE = `
  SELECT bucket.key AS bucket, currency, powderPerKg, airPerM3, energyPerKWh, NULL AS recoveryPct,
    total(used.powder) AS powder, total(used.air) AS air, total(used.energy) AS energy,
    max(incomplete) AS incomplete, max(endedAt IS NULL) AS open
  FROM json_each(?) AS bucket
  CROSS JOIN quarterUsage AS used
    ON used.isDemo = ? AND quarter >= bucket.value ->> 0 AND quarter < bucket.value ->> 1
  CROSS JOIN run ON run.id = used.runId
  GROUP BY bucket.key, currency, powderPerKg, airPerM3, energyPerKWh`;

const totals = (names: readonly string[]): string =>
  names.map((name) => `total(${name}) AS ${name}`).join();

const sumsOf = (names: readonly string[]): string =>
  `${totals(names)}, count(*) AS runs, max(endedAt) AS endedAt`;

const OLDEST_FIRST = "ORDER BY max(endedAt)";

const BY_BUCKET = `SELECT currency, ${sumsOf(RUN_SUMS)} FROM json_each(?) AS bucket CROSS JOIN run
  ON isDemo = ? AND endedAt >= bucket.value ->> 'fromMs' AND endedAt < bucket.value ->> 'toMs'
  GROUP BY bucket.key, currency`;

// In the order of the key, where grouping by currency too would sort the rows.
const GUNS = `SELECT serial, currency, ${totals(GUN_SUMS)} FROM gunFigures
  WHERE isDemo = ? AND serial IN (SELECT value FROM json_each(?))
    AND endedAt >= ? AND endedAt < ? AND currency = ?
  GROUP BY serial`;

const GUNS_OF_JOB = `SELECT serial, currency, ${totals(GUN_SUMS)} FROM gunFigures
  WHERE runId IN (SELECT id FROM run WHERE isDemo = ? AND jobId = ? AND endedAt >= ? AND endedAt < ?)
  GROUP BY serial, currency`;

const columnsOf = (labels: readonly (keyof RunLabels)[]): string[] =>
  labels.flatMap((label) => (LABEL_COLUMNS[label].endings ?? [""]).map((ending) => label + ending));

export function createAnalysisSource({ database, isDemo }: WorkspaceTables): AnalysisSource {
  function select<Row = SqlRow>(columns: string, filter: RunFilter, rest = ""): Promise<Row[]> {
    const [completed, values] = whereRuns(isDemo, "completed", filter);
    const query = `SELECT ${columns} FROM run ${completed} ${rest}`;
    return database.read((sql) => sql.rows<Row>(query, values));
  }

  function selectByJob(columns: string, filter: RunFilter): Promise<SqlRow[]> {
    const [completed, admitting] = whereRuns(isDemo, "completed", filter);
    const [jobs, values] = groupedBy("jobId", `FROM run ${completed}`, admitting);
    return database.read((sql) => sql.rows(`SELECT ${columns} ${jobs} ${OLDEST_FIRST}`, values));
  }

  async function summed(
    filter: RunFilter,
    labels: readonly (keyof RunLabels)[],
    sums: readonly string[],
  ): Promise<Record<string, unknown>[]> {
    const columns = columnsOf(labels);
    const selected = `${columns}, ${sumsOf(sums)}`;
    if (labels.join() === "currency") {
      // Grouping sorts every row, and most spans have one currency.
      const rows = await select(`${selected}, min(currency) <> max(currency) AS several`, filter);
      if (!rows[0]?.several) return rows.filter((row) => row.runs);
    }
    const rows = await (labels.join() === "job,currency"
      ? selectByJob(selected, filter)
      : select(selected, filter, `GROUP BY ${columns} ${OLDEST_FIRST}`));
    for (const row of rows) {
      const facts: Record<string, unknown> = row;
      for (const label of labels) facts[label] = LABEL_COLUMNS[label].get(row, label);
    }
    return rows;
  }

  return {
    async usage(buckets) {
      const quarters = buckets.map(({ fromMs, toMs }) => [fromMs / QUARTER_MS, toMs / QUARTER_MS]);
      const rows = await database.read((sql) =>
        sql.rows<UsageRow>(USAGE, [JSON.stringify(quarters), isDemo]),
      );
      return rows.map(({ bucket, powder, air, energy, incomplete, open, ...prices }) => ({
        bucket,
        used: quantitiesOf({ powder, air, energy }),
        prices,
        incomplete: incomplete === 1,
        open: open === 1,
      }));
    },

    async runs(spans, by) {
      const found = [];
      for (const span of spans) found.push(await summed(span, [...by, "currency"], RUN_SUMS));
      return found.flat() as RunFacts<(typeof by)[number]>[];
    },

    trials: (filter) =>
      summed({ ...filter, sound: true }, ["job", "settings"], TRIAL_SUMS) as Promise<TrialFacts[]>,

    byBucket: (buckets) =>
      database.read((sql) => sql.rows(BY_BUCKET, [JSON.stringify(buckets), isDemo])),

    racks: (filter, limit) =>
      select(`${RACK_FACTS}, settings, lot`, filter, `ORDER BY endedAt DESC LIMIT ${limit}`),

    async guns(spans, currencies) {
      const guns = await database.read((sql) => readGunNames(sql, isDemo, spans.at(-1)?.toMs));
      const serials = JSON.stringify(guns.map(({ id }) => id));
      const rows: GunRow[] = [];
      const read = async (query: string, ...values: SqlValue[]): Promise<number> =>
        rows.push(...(await database.read((sql) => sql.rows<GunRow>(query, [isDemo, ...values]))));
      for (const { fromMs, toMs, jobId } of spans) {
        if (jobId !== undefined) await read(GUNS_OF_JOB, jobId, fromMs, toMs);
        else for (const currency of currencies) await read(GUNS, serials, fromMs, toMs, currency);
      }
      return guns.flatMap((gun) =>
        rows.filter((row) => row.serial === gun.id).map((sums) => ({ ...sums, gun })),
      );
    },
  };
}
