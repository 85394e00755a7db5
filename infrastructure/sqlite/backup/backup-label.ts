import { type BackupLabel, type BackupStatus, MONTH_MS } from "@/domain/backup/backups";
import { writeStored } from "@/infrastructure/sqlite/catalogues/stored-value";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { queryNumber } from "@/infrastructure/sqlite/housekeeping/holdings";

/** In a backup this setting describes the file, and on a device its last backup. */
export const LABEL_SETTING = "backup";

export const writeLabel = (sql: SqlDriver, label: BackupLabel): Promise<void> =>
  writeStored(sql, 0, LABEL_SETTING, label);

export async function readLabel(sql: SqlDriver): Promise<BackupLabel | null> {
  const [row] = await sql.rows<{ value: string }>(
    "SELECT value FROM setting WHERE isDemo = 0 AND name = ?",
    [LABEL_SETTING],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function readBackupStatus(sql: SqlDriver, now: number): Promise<BackupStatus> {
  const label = await readLabel(sql);
  const madeAt = label?.kind === "full" ? label.madeAt : null;
  const unsavedSince = await queryNumber(
    sql,
    `SELECT min(endedAt) FROM run WHERE isDemo = 0 AND endedAt > ${Number(madeAt)}`,
  );
  return { madeAt, unsavedSince, isDue: now - (unsavedSince ?? now) >= MONTH_MS };
}
