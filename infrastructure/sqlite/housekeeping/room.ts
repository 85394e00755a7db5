import type { Pace } from "@/domain/backup/effort";
import type { Database } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { queryNumber } from "@/infrastructure/sqlite/housekeeping/holdings";

const PAGES_A_PIECE = 128;

/** Every page that a write changes goes to the log first, so a large one is done in small pieces. */
export async function writePiece(
  database: Database,
  work: (sql: SqlDriver) => Promise<void>,
): Promise<void> {
  await database.write(work);
  // After this, the next piece uses the same room in the log again.
  await database.maintain("PRAGMA wal_checkpoint(PASSIVE)");
}

/** On a full disk the log stays for now, which does no harm. */
export const emptyLog = (database: Database): Promise<void> =>
  database.maintain("PRAGMA wal_checkpoint(TRUNCATE)").catch(() => undefined);

const countFreePages = async (database: Database): Promise<number> =>
  (await database.read((sql) => queryNumber(sql, "PRAGMA freelist_count"))) ?? 0;

/** Shrinks the file by its free pages. What a kill or a failure leaves, the next call takes. */
export async function giveBackRoom(database: Database, pace?: Pace): Promise<void> {
  const free = await countFreePages(database);
  for (let left = free; left > 0; left -= PAGES_A_PIECE) {
    pace?.(1 - left / free);
    await writePiece(database, (sql) => sql.script(`PRAGMA incremental_vacuum(${PAGES_A_PIECE})`));
  }
  await emptyLog(database);
}
