import { LABEL_SETTING } from "@/infrastructure/sqlite/backup/backup-label";
import { quoted, withAttached } from "@/infrastructure/sqlite/backup/row-copy";
import { reunitePowders } from "@/infrastructure/sqlite/catalogues/former-powders";
import { inTransaction } from "@/infrastructure/sqlite/connection/database";
import type { LiveStorage } from "@/infrastructure/sqlite/files/live-storage";
import { readShapes } from "@/infrastructure/sqlite/housekeeping/table-shapes";

/** Replaces the real set-up with the one in `spare`, and leaves the history as it is. */
export function takeSetup({ database, folder }: LiveStorage, spare: string): Promise<void> {
  return database.read(async (sql) => {
    const shapes = (await readShapes(sql)).filter(({ part }) => part === "setup");
    const script = shapes.map(({ name, columns }) => {
      const rows = name === "setting" ? `isDemo = 0 AND name <> '${LABEL_SETTING}'` : "isDemo = 0";
      const listed = quoted(columns.filter((column) => column !== "rowid"));
      return `DELETE FROM main.${name} WHERE ${rows};
        INSERT INTO main.${name} (${listed}) SELECT ${listed} FROM copy.${name} WHERE ${rows};`;
    });
    await withAttached(sql, folder.pathOf(spare), () =>
      inTransaction(
        sql,
        () => sql.script(script.join("")).then(() => reunitePowders(sql, 0)),
        "DEFERRED",
      ),
    );
  });
}
