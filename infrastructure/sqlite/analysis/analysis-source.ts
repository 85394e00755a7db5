import { GUN_SUMS, type GunFacts, RUN_SUMS, type RunFacts } from "@/domain/analysis/run-facts";
import type { Prices } from "@/domain/costs/prices";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import { QUARTER_MS, quantitiesOf, type Tally } from "@/domain/samples/tally";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlRow } from "@/infrastructure/sqlite/connection/upsert";
import { readGunNames } from "@/infrastructure/sqlite/history/history-names";
import { LABEL_COLUMNS } from "@/infrastructure/sqlite/runs/run-columns";
import { whereRuns } from "@/infrastructure/sqlite/runs/run-filter";

type UsageRow = Prices &
  Pick<Tally, "powder" | "air" | "energy"> & { bucket: number; incomplete: number; open: number };

// CROSS JOIN fixes the order: a range of the roll-up's key for each bucket, then each row's run.
const USAGE = `
  SELECT bucket.key AS bucket, currency, powderPerKg, airPerM3, energyPerKWh,
    total(used.powder) AS powder, total(used.air) AS air, total(used.energy) AS energy,
    max(incomplete) AS incomplete, max(endedAt IS NULL) AS open
  FROM json_each(?) AS bucket
  CROSS JOIN quarterUsage AS used
    ON used.isDemo = ? AND quarter >= bucket.value ->> 0 AND quarter < bucket.value ->> 1
  CROSS JOIN run ON run.id = used.runId
  GROUP BY bucket.key, currency, powderPerKg, airPerM3, energyPerKWh`;

const totals = (names: readonly string[]): string =>
  names.map((name) => `total(${name}) AS ${name}`).join();

// One range of the key, where grouping by gun or by currency would sort a year's rows.
const GUN = `SELECT ${totals(GUN_SUMS)} FROM gunFigures
  WHERE isDemo = ? AND serial = ? AND endedAt >= ? AND endedAt < ? AND currency = ?`;

/** A year is read a span or a gun at a time, so that it does not hold up the recorder's writes. */
export function createAnalysisSource({ database, isDemo }: WorkspaceTables): AnalysisSource {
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
      const labels = [...by, "currency" as const];
      const columns = labels.flatMap((label) =>
        (LABEL_COLUMNS[label].endings ?? [""]).map((ending) => label + ending),
      );
      const found: Record<string, unknown>[] = [];
      for (const span of spans) {
        const [completed, values] = whereRuns(isDemo, "completed", span);
        const query = `SELECT ${columns}, ${totals(RUN_SUMS)}, max(endedAt) AS endedAt, json_group_array(id) AS ids
          FROM run ${completed} GROUP BY ${columns} ORDER BY max(endedAt)`;
        for (const row of await database.read((sql) => sql.rows<SqlRow>(query, values))) {
          const facts: Record<string, unknown> = row;
          for (const label of labels) facts[label] = LABEL_COLUMNS[label].get(row, label);
          facts.runIds = JSON.parse(String(row.ids));
          found.push(facts);
        }
      }
      return found as RunFacts<(typeof by)[number]>[];
    },

    async guns({ fromMs, toMs }, currencies) {
      const found: GunFacts[] = [];
      for (const gun of await database.read((sql) => readGunNames(sql, isDemo, toMs))) {
        for (const currency of currencies) {
          const values = [isDemo, gun.id, fromMs, toMs, currency];
          const [sums] = await database.read((sql) => sql.rows<GunFacts>(GUN, values));
          if (sums) found.push({ ...sums, gun, currency });
        }
      }
      return found;
    },
  };
}
