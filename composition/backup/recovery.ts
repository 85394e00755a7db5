import { withIdleWorkspace } from "@/composition/backup/idle-workspace";
import type { TimeSource } from "@/core/clock";
import type { Recovery, RepairReport, RestoreControls } from "@/domain/backup/backups";
import { Cancelled } from "@/domain/backup/effort";
import type { OutgoingFiles } from "@/domain/ports/device-features";
import { admitFile } from "@/infrastructure/sqlite/backup/admit-file";
import { salvage } from "@/infrastructure/sqlite/backup/salvage";
import { takeSetup } from "@/infrastructure/sqlite/backup/take-setup";
import type { PickedFile } from "@/infrastructure/sqlite/files/database-folder";
import type { LiveStorage } from "@/infrastructure/sqlite/files/live-storage";
import { readHoldings } from "@/infrastructure/sqlite/housekeeping/holdings";

export type RecoveryParts = { storage: LiveStorage; clock: TimeSource; files: OutgoingFiles };

/** How the running app lets its records change. */
type RunningApp = {
  /** Throws a `Refusal` while a restore would cut into a run. */
  checkRestore(): void;
  aroundRestore(change: () => Promise<void>): Promise<void>;
  afterRepair(): Promise<void>;
};

/** Without `app`, it serves a launch that failed on a damaged database. */
export function createRecovery({ storage, ...parts }: RecoveryParts, app?: RunningApp): Recovery {
  const { folder, database } = storage;

  async function restoreFrom(
    picked: PickedFile,
    spare: string,
    controls: RestoreControls,
  ): Promise<void> {
    controls.onProgress?.(0);
    const admitted = await admitFile(folder, picked, spare, controls);
    await withIdleWorkspace({ ...parts, folder, name: spare }, async () => {});
    controls.onProgress?.(1);
    const replaced = app ? await database.read(readHoldings).catch(() => null) : null;
    if (!(await controls.confirm({ ...admitted, replaced }))) throw new Cancelled();
    const change = (): Promise<void> =>
      replaced && admitted.label?.kind === "setup"
        ? takeSetup(storage, spare)
        : storage.replaceWith(spare, {
            keep: !replaced || storage.damaged.get() ? "former" : "same",
          });
    await (app ? app.aroundRestore(change) : change());
  }

  return {
    async restore(controls) {
      app?.checkRestore();
      const picked = await folder.pick();
      if (!picked) throw new Cancelled();
      await storage
        .withSpare((spare) => restoreFrom(picked, spare, controls))
        .finally(picked.release);
    },
    repair: (effort = {}) =>
      storage.withSpare(async (spare) => {
        let lost: RepairReport["lost"] = {};
        await storage.replaceWith(spare, {
          async fill(damaged) {
            lost = await salvage(damaged, folder, spare, effort);
          },
          keep: "former",
        });
        effort.onProgress?.(1);
        await app?.afterRepair();
        return { saved: await database.read(readHoldings), lost };
      }),
  };
}
