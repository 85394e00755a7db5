import { type RestorePreview, UnusableBackup } from "@/domain/backup/backups";
import { type Effort, type Pace, paceOf } from "@/domain/backup/effort";
import { readLabel } from "@/infrastructure/sqlite/backup/backup-label";
import { areTablesSound } from "@/infrastructure/sqlite/backup/read-back";
import { checksumOf, readSeal, whileOpen } from "@/infrastructure/sqlite/backup/seal";
import { unpackBackup } from "@/infrastructure/sqlite/backup/unpack-backup";
import { isDamage } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import type { DatabaseFolder, PickedFile } from "@/infrastructure/sqlite/files/database-folder";
import { INCOMING } from "@/infrastructure/sqlite/files/slots";
import { withDatabase, withUpgraded } from "@/infrastructure/sqlite/files/with-database";
import { queryNumber, readHoldings } from "@/infrastructure/sqlite/housekeeping/holdings";
import { MIGRATIONS } from "@/infrastructure/sqlite/migrations/schema";

const SUMMED = 0.2;
const CHECKED = 0.8;

/** Every format has these tables. */
const OWN_TABLES = ["setting", "gunGroup", "boothSetup"];

async function requireOwnFormat(sql: SqlDriver): Promise<number> {
  const found = await sql.rows<{ name: string }>("SELECT name FROM sqlite_master", []);
  if (!OWN_TABLES.every((table) => found.some(({ name }) => name === table))) {
    throw new UnusableBackup("foreign");
  }
  const format = (await queryNumber(sql, "PRAGMA user_version")) ?? 0;
  if (format > MIGRATIONS.length) throw new UnusableBackup("newer");
  return format;
}

/** For a database file, which has no seal. One without indexes is a backup that has lost its own. */
async function requireSound(sql: SqlDriver, pace: Pace): Promise<void> {
  const indexes = "SELECT count(sql) FROM sqlite_master WHERE type = 'index'";
  if (!(await queryNumber(sql, indexes)) || !(await areTablesSound(sql, "integrity_check", pace))) {
    throw new UnusableBackup("damaged");
  }
}

/** What SQLite finds wrong here is wrong with the file, and not with this device's records. */
export function blameFile(error: unknown): never {
  throw isDamage(error) ? new UnusableBackup("damaged") : error;
}

export type Admitted = Omit<RestorePreview, "replaced">;

async function admit(
  folder: DatabaseFolder,
  picked: PickedFile,
  spare: string,
  effort: Effort,
): Promise<Admitted> {
  const { isSealed, isBroken } = await whileOpen(picked.read(), async (file) => {
    const seal = await readSeal(file);
    const isSealed = seal !== 0;
    const sum = isSealed ? await checksumOf(file, paceOf(effort, 0, SUMMED)) : 0;
    return { isSealed, isBroken: sum !== seal };
  });
  const placed = isSealed ? INCOMING : spare;
  await picked.placeAs(placed);
  await withDatabase(folder, placed, ({ read }) =>
    read(async (sql) => {
      const format = await requireOwnFormat(sql);
      if (isBroken) throw new UnusableBackup("damaged");
      const pace = paceOf(effort, SUMMED, CHECKED);
      if (isSealed) await unpackBackup(sql, { folder, into: spare, format, pace });
      else await requireSound(sql, pace);
    }),
  );
  // A browser has room for six files, journals included.
  await folder.remove(INCOMING);
  const pace = paceOf(effort, CHECKED);
  return withUpgraded(folder, spare, pace, ({ write }) =>
    write(async (sql) => {
      // What was restored is what the user wants to see.
      await sql.script(`UPDATE setting SET value = json_set(value, '$.demoMode', json('false'))
        WHERE name = 'preferences'`);
      return { label: isSealed ? await readLabel(sql) : null, incoming: await readHoldings(sql) };
    }),
  );
}

/** Checks a backup or a database file of any format, and makes it `spare`, in today's format. */
export const admitFile: typeof admit = (folder, picked, spare, effort) =>
  admit(folder, picked, spare, effort).catch(blameFile);
