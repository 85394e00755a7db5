import { LABEL_SETTING } from "@/infrastructure/sqlite/backup/backup-label";
import { quoted, withAttached } from "@/infrastructure/sqlite/backup/row-copy";
import { takeJobs } from "@/infrastructure/sqlite/backup/take-jobs";
import { reunitePowders } from "@/infrastructure/sqlite/catalogues/former-powders";
import { RELEASED_SETTING } from "@/infrastructure/sqlite/catalogues/stored-value";
import { inTransaction } from "@/infrastructure/sqlite/connection/database";
import type { LiveStorage } from "@/infrastructure/sqlite/files/live-storage";
import { readShapes } from "@/infrastructure/sqlite/housekeeping/table-shapes";

/** A gun that one device has let go is just the one that the other should take. */
const SHOP_SETTINGS = `isDemo = 0 AND name NOT IN ('${LABEL_SETTING}', '${RELEASED_SETTING}')`;

/** Replaces the real set-up with the one in `spare`, and leaves the history as it is. */
export function takeSetup({ database, folder }: LiveStorage, spare: string): Promise<void> {
  return database.read(async (sql) => {
    const shapes = (await readShapes(sql)).filter(
      ({ part, name }) => part === "setup" && name !== "job",
    );
    const script = shapes.map(({ name, columns }) => {
      const rows = name === "setting" ? SHOP_SETTINGS : "isDemo = 0";
      const listed = quoted(columns.filter((column) => column !== "rowid"));
      return `DELETE FROM main.${name} WHERE ${rows};
        INSERT INTO main.${name} (${listed}) SELECT ${listed} FROM copy.${name} WHERE ${rows};`;
    });
    await withAttached(sql, folder.pathOf(spare), () =>
      inTransaction(
        sql,
        async () => {
          await sql.script(script.join(""));
          await takeJobs(sql);
          await reunitePowders(sql, 0);
        },
        "DEFERRED",
      ),
    );
  });
}
