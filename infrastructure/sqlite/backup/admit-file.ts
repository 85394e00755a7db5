import { type RestorePreview, UnusableBackup } from "@/domain/backup/backups";
import { type Effort, paceOf } from "@/domain/backup/effort";
import { readLabel } from "@/infrastructure/sqlite/backup/backup-label";
import { areTablesSound } from "@/infrastructure/sqlite/backup/read-back";
import { checksumOf, readSeal, whileOpen } from "@/infrastructure/sqlite/backup/seal";
import { isDamage } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import type { DatabaseFolder, PickedFile } from "@/infrastructure/sqlite/files/database-folder";
import { withDatabase, withUpgraded } from "@/infrastructure/sqlite/files/with-database";
import { queryNumber, readHoldings } from "@/infrastructure/sqlite/housekeeping/holdings";
import { MIGRATIONS } from "@/infrastructure/sqlite/migrations/schema";

const SUMMED = 0.4;
const CHECKED = 0.8;

/** Every format has these tables. */
const OWN_TABLES = ["setting", "gunGroup", "boothSetup"];

async function requireOwnFormat(sql: SqlDriver): Promise<void> {
  const found = await sql.rows<{ name: string }>("SELECT name FROM sqlite_master", []);
  if (!OWN_TABLES.every((table) => found.some(({ name }) => name === table))) {
    throw new UnusableBackup("foreign");
  }
  const format = (await queryNumber(sql, "PRAGMA user_version")) ?? 0;
  if (format > MIGRATIONS.length) throw new UnusableBackup("newer");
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
  await picked.placeAs(spare);
  await withDatabase(folder, spare, ({ read }) =>
    read(async (sql) => {
      await requireOwnFormat(sql);
      const check = isSealed ? "quick_check" : "integrity_check";
      if (isBroken || !(await areTablesSound(sql, check, paceOf(effort, SUMMED, CHECKED)))) {
        throw new UnusableBackup("damaged");
      }
      await sql.script("PRAGMA application_id = 0");
    }),
  );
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
