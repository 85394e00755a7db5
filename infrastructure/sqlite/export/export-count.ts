import {
  EXPORT_CONTENTS,
  type ExportCount,
  type ExportScope,
} from "@/domain/export/export-request";
import { countReadings } from "@/domain/stream/replay";
import { END_OF_STREAM, type GunSpan } from "@/domain/stream/stream";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import { createStreamReader } from "@/infrastructure/sqlite/stream/stream-reader";

/** So many runs are counted in one read, between the recorder's writes. */
const RUNS_A_PIECE = 1000;

const SESSIONS = `FROM json_each(?) AS taken CROSS JOIN session ON runId = taken.value
  WHERE (? IS NULL OR +serial IN (SELECT value FROM json_each(?)))`;

// This visits every session, where a FILTER costs less than a function would.
const STORED = `SELECT count(DISTINCT runId) AS runs, count(*) AS summaries,
  total(samples) + count(*) FILTER (WHERE samples = 0) AS samples,
  count(*) FILTER (WHERE state = 'notRecorded' AND NOT didNotSpray) AS unrecorded ${SESSIONS}`;

// Each gun's sessions that began before its first reading, with the span of the last of them.
const EARLY = `SELECT serial, max(fromAt) AS fromAt, toAt, total(samples - 1) AS rows ${SESSIONS}
  AND fromAt < ifnull(
    (SELECT min(fromAt) FROM block WHERE isDemo = ? AND serial = session.serial), ${END_OF_STREAM})
  GROUP BY +serial`;

/** The rows that these runs give. A session whose samples Free space has taken keeps one row. */
export async function countRows(
  { database, isDemo }: WorkspaceTables,
  runIds: readonly number[],
  { serials }: ExportScope,
): Promise<Pick<ExportCount, "rows" | "unrecordedSessions">> {
  const guns = serials && JSON.stringify(serials);
  const reader = createStreamReader(database.read, isDemo);
  const sums = { runs: 0, summaries: 0, samples: 0, unrecorded: 0 };
  for (let at = 0; at < runIds.length; at += RUNS_A_PIECE) {
    const values = [JSON.stringify(runIds.slice(at, at + RUNS_A_PIECE)), guns, guns];
    const [stored] = await database.read((sql) => sql.rows<typeof sums>(STORED, values));
    for (const name of [...EXPORT_CONTENTS, "unrecorded"] as const)
      sums[name] += stored?.[name] ?? 0;
    const early = await database.read((sql) =>
      sql.rows<GunSpan & { rows: number }>(EARLY, [...values, isDemo]),
    );
    for (const last of early) {
      sums.samples -= last.rows - Math.max(0, (await countReadings(reader, last)) - 1);
    }
  }
  const { unrecorded, ...rows } = sums;
  return { rows, unrecordedSessions: unrecorded };
}
