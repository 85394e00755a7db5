import type { AppAdapters } from "@/composition/app-adapters";
import { createServices, type Services } from "@/composition/services";
import type { DeviceFeatures } from "@/domain/ports/device-features";
import type { Database } from "@/infrastructure/sqlite/connection/database";
import type { LiveStorage } from "@/infrastructure/sqlite/files/live-storage";
import { fastForward, recordRun } from "@/rig/pass-time";
import { createRigBooth, type World } from "@/rig/rig-booth";
import type { Rig, RigSetup } from "@/rig/rig-types";
import { named, seed } from "@/rig/seed";

/** Long enough for every seeded gun to connect and send its first reading. */
const WARM_UP_MS = 3000;

type Host = {
  setup: RigSetup;
  device: Pick<DeviceFeatures, "files" | "sharePdf" | "foreground">;
  /** What the launch before this one left. */
  world?: World;
  onReady(rig: Rig): void;
};

/** One launch of the app on simulated guns. `end` stops its time, and gives the next one's world. */
export function createRig({ setup, device, world, onReady }: Host): AppAdapters & { end(): World } {
  const { clock, booth, setRadio, save } = createRigBooth(setup, world);
  const deviceCalls: string[] = [];
  let writesFail = false;
  let stalls = false;
  let sharingStalls = false;

  const note = (call: string): void => void deviceCalls.push(call);

  const features: DeviceFeatures = {
    ...device,
    haptics: {
      confirm: () => note("haptics.confirm"),
      fail: () => note("haptics.fail"),
      alert: () => note("haptics.alert"),
    },
    wakefulness: {
      keepScreenOn: (on) => note(`keepScreenOn.${on}`),
      keepRunning: (notice) => note(`keepRunning.${notice !== null}`),
    },
    openSystemSettings: (settingsPage) => note(`openSystemSettings.${settingsPage}`),
  };

  function failable(storage: LiveStorage): LiveStorage {
    const write: Database["write"] = (work) =>
      writesFail
        ? Promise.reject(new Error("database or disk is full"))
        : storage.database.write(work);
    const share: typeof storage.folder.share = (...what) =>
      sharingStalls ? new Promise(() => {}) : storage.folder.share(...what);
    return {
      ...storage,
      database: { ...storage.database, write },
      folder: { ...storage.folder, share },
    };
  }

  function rigOver(services: Services, storage: LiveStorage): Rig {
    const workspace = services.workspace.get;
    return {
      services: () => services,
      workspace,
      gun: (name) => named(booth.guns(), name),
      setPermission: (permission) => setRadio({ permission }),
      setRadioStatus: (radioStatus) => setRadio({ radioStatus }),
      now: clock.now,
      holdClock(held = true) {
        clock.held = held;
      },
      play: (ms) => clock.alone(() => clock.play(ms)),
      fastForward: (ms) => clock.alone(() => fastForward(clock, workspace(), ms)),
      recordRun: (run) => clock.alone(() => recordRun(clock, workspace(), run)),
      failWrites(failing) {
        writesFail = failing;
      },
      stallNextLaunch() {
        stalls = true;
      },
      stallBackupSharing() {
        sharingStalls = true;
      },
      sql: storage.database.maintain,
      deviceCalls: () => deviceCalls,
    };
  }

  return {
    features,
    async servicesOn(storage) {
      if (world?.stalls) await new Promise(() => {});
      const { radio } = booth;
      const services = await createServices({
        clock,
        storage: failable(storage),
        radio,
        files: features.files,
      });
      if (!world) await seed(services, booth, setup);
      await clock.alone(() => clock.play(WARM_UP_MS));
      onReady(rigOver(services, storage));
      return services;
    },
    end() {
      clock.stop();
      return { ...save(), stalls };
    },
  };
}
