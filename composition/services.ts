import { createBackUp } from "@/composition/backup/back-up";
import { createRecovery } from "@/composition/backup/recovery";
import { createSpace } from "@/composition/backup/space";
import { loadDemoWorkspace } from "@/composition/demo/demo-workspace";
import { loadWorkspace, type Workspace } from "@/composition/workspace";
import type { TimeSource } from "@/core/clock";
import { createQueue } from "@/core/queue";
import { createSignal, type Signal } from "@/core/signal";
import type { Backups } from "@/domain/backup/backups";
import type { Space } from "@/domain/backup/space";
import type { Stored } from "@/domain/ports/catalogue";
import type { OutgoingFiles } from "@/domain/ports/device-features";
import type { Radio } from "@/domain/ports/gun-link";
import { FRESH_PREFERENCES, type UserPreferences } from "@/domain/preferences";
import { Refusal } from "@/domain/refusal";
import { readBackupStatus } from "@/infrastructure/sqlite/backup/backup-label";
import { loadStored } from "@/infrastructure/sqlite/catalogues/stored-value";
import type { LiveStorage } from "@/infrastructure/sqlite/files/live-storage";
import {
  eraseDemoRecords,
  holdsRealRecords,
} from "@/infrastructure/sqlite/housekeeping/housekeeping";
import { giveBackRoom } from "@/infrastructure/sqlite/housekeeping/room";
import { loadIdSource } from "@/infrastructure/sqlite/recording/recording-store";

type Adapters = {
  clock: TimeSource;
  storage: LiveStorage;
  radio: Radio;
  files: OutgoingFiles;
};

/** The calls that replace the workspace reject with a `Refusal` while it has an open run. */
export type Services = {
  clock: TimeSource;
  preferences: Stored<UserPreferences>;
  /** The real records or the demo ones, never both. */
  workspace: Signal<Workspace>;
  setDemoMode(on: boolean): Promise<void>;
  /** Also switches the demo off. */
  deleteDemoData(): Promise<void>;
  /** Rejects as `deleteAllData` would, so that a refusal can come before the question. */
  checkDeleteAll(): Promise<void>;
  /** Refused in the demo while it hides real records. */
  deleteAllData(): Promise<void>;
  backups: Backups;
  /** Whether a read or a write has met damage, which `backups.repair` leaves behind. */
  damaged: Signal<boolean>;
  space: Space;
  close(): Promise<void>;
};

/** Wires the whole app below its screens, for the app, the scenario player and the benchmark. */
export async function createServices({
  clock,
  storage,
  radio,
  files,
}: Adapters): Promise<Services> {
  const { database } = storage;
  await storage.upgrade();
  let nextId = await loadIdSource(database);
  const preferences = await loadStored({ database, isDemo: 0 }, "preferences", FRESH_PREFERENCES);
  const inTurn = createQueue();
  let opened = 0;

  function open(demo = preferences.get().demoMode): Promise<Workspace> {
    const parts = { key: `workspace-${++opened}`, clock, nextId, files };
    return demo
      ? loadDemoWorkspace({ ...parts, tables: { database, isDemo: 1 } })
      : loadWorkspace({ ...parts, tables: { database, isDemo: 0 }, radio });
  }

  const workspace = createSignal(await open());
  // A kill may have come between a deletion and the shrinking of the file.
  giveBackRoom(database).catch(() => undefined);
  // A cache that cannot be listed is no reason to fail the launch.
  Promise.resolve()
    .then(files.expireLeftovers)
    .catch(() => undefined);

  const flush = (): Promise<void> => workspace.get().recorder.flush();

  function refuseWhileRecording(): void {
    if (workspace.get().recorder.openRuns.get().length > 0) throw new Refusal("openSession");
  }

  async function checkDeleteAll(): Promise<void> {
    if (workspace.get().isDemo && (await holdsRealRecords(database))) {
      throw new Refusal("hiddenRecords");
    }
    refuseWhileRecording();
  }

  /** If the next one does not open, the one that the stored preference names is opened again. */
  async function replaceWorkspace(openNext: () => Promise<Workspace>): Promise<void> {
    workspace.get().close();
    try {
      workspace.set(await openNext());
    } catch (error) {
      workspace.set(await open());
      throw error;
    }
  }

  async function switchDemo(demoMode: boolean): Promise<void> {
    if (demoMode === workspace.get().isDemo) return;
    await flush();
    refuseWhileRecording();
    await replaceWorkspace(async () => {
      // The choice is stored last: a demo that cannot open must not be what the next launch tries.
      const next = await open(demoMode);
      await preferences.update({ demoMode }).catch((error: unknown) => {
        next.close();
        throw error;
      });
      return next;
    });
  }

  /** Opens afresh on whatever `change` leaves in the database. */
  const reopenAfter = (change?: () => Promise<void>): Promise<void> =>
    replaceWorkspace(async () => {
      await change?.();
      nextId = await loadIdSource(database);
      await preferences.reread();
      return open();
    });

  /** On a damaged database no run can be stopped, and a restore is a way out. */
  function checkRestore(): void {
    if (!storage.damaged.get()) refuseWhileRecording();
  }

  const recovery = createRecovery(
    { storage, clock, files },
    {
      checkRestore,
      aroundRestore: (change) =>
        inTurn(async () => {
          checkRestore();
          await flush().catch(() => undefined);
          await reopenAfter(change);
        }),
      afterRepair: () =>
        inTurn(async () => {
          // What the damaged file refused still waits in memory. The demo is made anew.
          if (!workspace.get().isDemo) await flush().catch(() => undefined);
          await reopenAfter();
        }),
    },
  );

  /** A fresh file needs no page of the old one to be sound, and keeps no trace of it. */
  async function deleteAllData(spare: string): Promise<void> {
    await checkDeleteAll();
    files.removeAll();
    await reopenAfter(() => storage.replaceWith(spare, { keep: "none" }));
  }

  return {
    clock,
    preferences,
    workspace,
    setDemoMode: (on) => inTurn(() => switchDemo(on)),
    deleteDemoData: () =>
      inTurn(async () => {
        await switchDemo(false);
        await eraseDemoRecords(database);
      }),
    checkDeleteAll,
    deleteAllData: () => storage.withSpare((spare) => inTurn(() => deleteAllData(spare))),
    backups: {
      ...recovery,
      backUp: createBackUp({ storage, clock, files }, flush),
      status: () => database.read((sql) => readBackupStatus(sql, clock.now())),
    },
    damaged: storage.damaged,
    space: createSpace({ storage, clock, files }),
    close: () =>
      inTurn(async () => {
        await flush();
        workspace.get().close();
        await database.close();
      }),
  };
}
