import { loadDemoWorkspace } from "@/composition/demo/demo-workspace";
import { loadWorkspace, type Workspace } from "@/composition/workspace";
import type { TimeSource } from "@/core/clock";
import { createQueue } from "@/core/queue";
import { createSignal, type Signal } from "@/core/signal";
import type { Stored } from "@/domain/ports/catalogue";
import type { OutgoingFiles } from "@/domain/ports/device-features";
import type { Radio } from "@/domain/ports/gun-link";
import { FRESH_PREFERENCES, type UserPreferences } from "@/domain/preferences";
import { Refusal } from "@/domain/refusal";
import { loadStored } from "@/infrastructure/sqlite/catalogues/stored-value";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import {
  eraseDemoRecords,
  eraseEverything,
  holdsRealRecords,
  storageBytes,
} from "@/infrastructure/sqlite/housekeeping/housekeeping";
import { connectDatabase, type OnUpgrade } from "@/infrastructure/sqlite/migrations/migrate";
import { loadIdSource } from "@/infrastructure/sqlite/recording/recording-store";

type Adapters = {
  clock: TimeSource;
  sql: SqlDriver;
  radio: Radio;
  files: OutgoingFiles;
  onUpgrade?: OnUpgrade;
};

/** The three calls that replace the workspace reject with a `Refusal` while it has an open run. */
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
  storageBytes(): Promise<number>;
  close(): Promise<void>;
};

/** Wires the whole app below its screens, for the app, the scenario player and the benchmark. */
export async function createServices({
  clock,
  sql,
  radio,
  files,
  onUpgrade,
}: Adapters): Promise<Services> {
  const database = await connectDatabase(sql, onUpgrade);
  const nextId = await loadIdSource(database);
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
    refuseWhileRecording();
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
    await workspace.get().recorder.flush();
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
    deleteAllData: () =>
      inTurn(async () => {
        await checkDeleteAll();
        await replaceWorkspace(async () => {
          files.removeAll();
          await eraseEverything(database).finally(preferences.reread);
          return open();
        });
      }),
    storageBytes: () => storageBytes(database),
    close: () =>
      inTurn(async () => {
        await workspace.get().recorder.flush();
        workspace.get().close();
        await database.close();
      }),
  };
}
