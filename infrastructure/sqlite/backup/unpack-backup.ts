import type { Pace } from "@/domain/backup/effort";
import {
  copyRows,
  copyTables,
  dropTriggers,
  quoted,
  unsynced,
} from "@/infrastructure/sqlite/backup/row-copy";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import type { DatabaseFolder } from "@/infrastructure/sqlite/files/database-folder";
import { createTables } from "@/infrastructure/sqlite/migrations/migrate";

type Unpacking = { folder: DatabaseFolder; into: string; format: number; pace: Pace };

/**
 * Moves a backup's rows into a database of its format, with the indexes and triggers.
 * The backup shrinks as the database grows, so the two take little more room than one.
 */
export async function unpackBackup(backup: SqlDriver, unpacking: Unpacking): Promise<void> {
  await backup.script(unsynced("main"));
  // A trigger in the file would change rows that are still to be moved.
  await dropTriggers(backup);
  await copyRows(backup, {
    ...unpacking,
    layOut: (fresh) => createTables(fresh, unpacking.format),
    fill: (shapes, onPiece) =>
      copyTables(backup, shapes, async ({ name, key }, reached) => {
        const copied = `(${quoted(key)}) <= (${reached.map(() => "?")})`;
        await backup.run(`DELETE FROM main.${name} WHERE ${copied}`, reached);
        await backup.script("PRAGMA main.incremental_vacuum");
        await onPiece();
      }),
  });
}
