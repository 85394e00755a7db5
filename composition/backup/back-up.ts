import type { RecoveryParts } from "@/composition/backup/recovery";
import type { Backups } from "@/domain/backup/backups";
import { backupFileName } from "@/domain/backup/file-name";
import { writeLabel } from "@/infrastructure/sqlite/backup/backup-label";
import { writeBackup } from "@/infrastructure/sqlite/backup/write-backup";

export function createBackUp(
  { storage, clock, files }: RecoveryParts,
  flush: () => Promise<void>,
): Backups["backUp"] {
  return (kind, effort = {}) =>
    storage.withSpare(async (spare) => {
      // The last backup's copy would take the room that this one needs.
      files.removeAll();
      // When storage fails, what it holds can still be saved.
      await flush().catch(() => undefined);
      const label = { kind, madeAt: clock.now() };
      await writeBackup(storage, spare, label, effort);
      const fileName = backupFileName(kind, label.madeAt);
      await storage.folder.share(spare, { fileName, anchor: effort.anchor });
      if (kind === "setup") return;
      // The backup is made, even if its date cannot be stored.
      await storage.database.write((sql) => writeLabel(sql, label)).catch(() => undefined);
    });
}
