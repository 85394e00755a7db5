import type { BackupLabel } from "@/domain/backup/backups";
import { type Effort, paceOf } from "@/domain/backup/effort";
import { writeLabel } from "@/infrastructure/sqlite/backup/backup-label";
import { areTablesSound } from "@/infrastructure/sqlite/backup/read-back";
import { copyRows, copyTables, unsynced } from "@/infrastructure/sqlite/backup/row-copy";
import { checksumOf, whileOpen } from "@/infrastructure/sqlite/backup/seal";
import { inTransaction } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import type { LiveStorage } from "@/infrastructure/sqlite/files/live-storage";
import { withDatabase } from "@/infrastructure/sqlite/files/with-database";
import { MIGRATIONS } from "@/infrastructure/sqlite/migrations/schema";

const COPIED = 0.6;
const CHECKED = 0.8;
/** A backup is only ever gone through in order, and large pages waste less room and fewer calls. */
const PAGE_BYTES = 32_768;

/** A log lets a second connection read beside the recorder. A browser has none, so there writes wait. */
async function besideRecording(
  { folder, slots, database, noteDamage }: LiveStorage,
  work: (sql: SqlDriver) => Promise<void>,
): Promise<void> {
  const [row] = await database.read((sql) =>
    sql.rows<{ journal_mode: string }>("PRAGMA journal_mode", []),
  );
  if (row?.journal_mode !== "wal") return database.read(work);
  return noteDamage(withDatabase(folder, slots.roles().live, ({ read }) => read(work)));
}

/** Without their indexes and triggers, which a restore makes again. */
async function readTables(sql: SqlDriver): Promise<string> {
  const rows = await sql.rows<{ sql: string }>(
    "SELECT sql FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    [],
  );
  return rows.map((row) => `${row.sql};`).join("");
}

/** Writes the real records of one instant into `spare`, reads them back, and seals the file. */
export async function writeBackup(
  storage: LiveStorage,
  spare: string,
  label: BackupLabel,
  effort: Effort,
): Promise<void> {
  const { folder } = storage;
  await besideRecording(storage, (sql) =>
    copyRows(sql, {
      folder,
      into: spare,
      format: MIGRATIONS.length,
      pageBytes: PAGE_BYTES,
      layOut: async (fresh) => fresh.script(await readTables(sql)),
      pace: paceOf(effort, 0, COPIED),
      fill(shapes, onPiece) {
        const wanted = shapes.filter(({ part }) => label.kind === "full" || part === "setup");
        return inTransaction(sql, () => copyTables(sql, wanted, onPiece), "DEFERRED");
      },
    }),
  );
  await withDatabase(folder, spare, async ({ maintain, read, write }) => {
    await maintain(unsynced("main"));
    await write((sql) => writeLabel(sql, label));
    const pace = paceOf(effort, COPIED, CHECKED);
    const isSound = await read((sql) => areTablesSound(sql, "quick_check", pace));
    if (!isSound) throw new Error("The file was damaged when it was read back.");
  });
  const seal = await whileOpen(folder.read(spare), (file) =>
    checksumOf(file, paceOf(effort, CHECKED)),
  );
  await withDatabase(folder, spare, ({ maintain }) =>
    maintain(`PRAGMA journal_mode = MEMORY; PRAGMA application_id = ${seal}`),
  );
}
