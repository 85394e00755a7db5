import type { RecoveryParts } from "@/composition/backup/recovery";
import { backupFileName } from "@/domain/backup/file-name";
import type { Space } from "@/domain/backup/space";
import { readGrowth } from "@/infrastructure/sqlite/housekeeping/growth";

export function createSpace({ storage, clock, files }: RecoveryParts): Space {
  const { folder, slots, database } = storage;
  return {
    read: () =>
      // In turn with the writes, since a browser cannot measure a file that is being written.
      database.read(async () => {
        const { live, damaged } = slots.roles();
        return {
          bytes: await folder.bytesOf(live),
          damagedBytes: damaged ? await folder.bytesOf(damaged) : 0,
          sharedBytes: files.bytes(),
        };
      }),
    bytesAMonth: () => database.read((sql) => readGrowth(sql, clock.now())),
    async shareDamagedFile(anchor) {
      const { damaged } = slots.roles();
      const fileName = backupFileName("damaged", clock.now());
      if (damaged) await folder.share(damaged, { fileName, anchor, keep: true });
    },
    // Lending the spare ends with a sweep.
    deleteDamagedFile: () =>
      storage.withSpare(() => slots.assign({ ...slots.roles(), damaged: null })),
  };
}
