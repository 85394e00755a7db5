import type { Span } from "@/core/span";
import type { RunFacts } from "@/domain/analysis/run-facts";
import type { Prices } from "@/domain/costs/prices";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import { QUARTER_MS, quantitiesOf, type Tally } from "@/domain/samples/tally";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import { type Packed, unpackGun, unpackRun } from "@/infrastructure/sqlite/runs/analysis-facts";

/** A year is read in pieces, so that it holds up neither the recorder's writes nor the screen. */
const PIECE_MS = 4 * 86_400_000;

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

export function createAnalysisSource({ database, isDemo }: WorkspaceTables): AnalysisSource {
  /** `json` is an SQL expression. The rows come as one text: each row would be a native object. */
  async function eachEnded<Stored>(
    span: Span,
    json: string,
    take: (stored: Stored) => void,
  ): Promise<void> {
    for (let fromMs = span.fromMs; fromMs < span.toMs; fromMs += PIECE_MS) {
      const piece = await database.read(async (sql): Promise<Stored[]> => {
        const [row] = await sql.rows<{ list: string | null }>(
          `SELECT group_concat(item) AS list FROM (
             SELECT ${json} AS item FROM run
             WHERE isDemo = ? AND endedAt >= ? AND endedAt < ? ORDER BY endedAt)`,
          [isDemo, fromMs, Math.min(span.toMs, fromMs + PIECE_MS)],
        );
        return JSON.parse(`[${row?.list ?? ""}]`);
      });
      for (const stored of piece) take(stored);
    }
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

    async runs(span) {
      const runs: RunFacts[] = [];
      await eachEnded(span, "facts", (packed: Packed) => runs.push(unpackRun(packed)));
      return runs;
    },
    eachRunWithGuns: (span, take) =>
      eachEnded(span, "'[' || facts || ',' || gunFacts || ']'", ([run, guns]: [Packed, Packed[]]) =>
        take({ run: unpackRun(run), guns: guns.map(unpackGun) }),
      ),
  };
}
