import type { AppAdapters } from "@/composition/app-adapters";
import { createRecovery } from "@/composition/backup/recovery";
import { type Boot, startBoot } from "@/composition/boot";
import { takeDeviceDuties } from "@/composition/device-duties";
import type { RunningApp } from "@/composition/react/services-context";
import { createStoredCache } from "@/composition/react/stored-cache";
import { createDeviceClock } from "@/core/clock";
import type { Recovery } from "@/domain/backup/backups";
import type { LiveStorage } from "@/infrastructure/sqlite/files/live-storage";

export type AppBoot = Boot<RunningApp> & {
  /** The ways out of a launch that met damage. Blank until the database's file is found. */
  recovery(): Recovery | undefined;
};

export function bootApp(
  { features, servicesOn }: AppAdapters,
  loadStorage: () => Promise<LiveStorage>,
): AppBoot {
  // Every try, and a repair between two of them, goes through the one connection.
  let storage: LiveStorage | undefined;
  const boot = startBoot(async (onUpgrade) => {
    storage ??= await loadStorage();
    await storage.upgrade((progress) => {
      // A sleeping device would halt a long upgrade. The app's duties let it sleep again.
      features.wakefulness.keepScreenOn(true);
      onUpgrade(progress);
    });
    const services = await servicesOn(storage);
    takeDeviceDuties(services, features);
    return { services, features, cache: createStoredCache(services) };
  });
  return {
    ...boot,
    recovery: () =>
      storage && createRecovery({ storage, clock: createDeviceClock(), files: features.files }),
  };
}
