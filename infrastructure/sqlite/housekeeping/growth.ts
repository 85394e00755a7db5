import { MONTH_MS } from "@/domain/backup/backups";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { queryNumber } from "@/infrastructure/sqlite/housekeeping/holdings";

/** What a row takes with its indexes and the room that it leaves unused, apart from packed readings. */
const ROW_BYTES = { session: 380, block: 300 };
/** A shorter history is not scaled up further than a week's would be. */
const LEAST_SPAN_MS = MONTH_MS / 4;

/** About how many bytes a month like the last one adds. */
export async function readGrowth(sql: SqlDriver, now: number): Promise<number> {
  const bytesAReading = await queryNumber(
    sql,
    `SELECT total(length(outline) + length(packed) + ${ROW_BYTES.block}) / total(readings)
     FROM (SELECT * FROM block ORDER BY rowid DESC LIMIT 200)`,
  );
  const [month] = await sql.rows<{ bytes: number }>(
    `SELECT total(samples * ? + ${ROW_BYTES.session}) AS bytes
     FROM run CROSS JOIN session ON runId = run.id WHERE isDemo = 0 AND run.endedAt > ?`,
    [bytesAReading ?? 0, now - MONTH_MS],
  );
  const firstAt = await queryNumber(sql, "SELECT min(startedAt) FROM run WHERE isDemo = 0");
  const spanMs = Math.min(MONTH_MS, Math.max(LEAST_SPAN_MS, now - (firstAt ?? now)));
  return ((month?.bytes ?? 0) * MONTH_MS) / spanMs;
}
