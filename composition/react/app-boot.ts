import type { AppAdapters } from "@/composition/app-adapters";
import { type Boot, startBoot } from "@/composition/boot";
import { takeDeviceDuties } from "@/composition/device-duties";
import type { RunningApp } from "@/composition/react/services-context";
import { createStoredCache } from "@/composition/react/stored-cache";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

export function bootApp(
  { features, servicesOn }: AppAdapters,
  connect: () => Promise<SqlDriver>,
): Boot<RunningApp> {
  return startBoot(async () => {
    const sql = await connect();
    try {
      const services = await servicesOn(sql);
      takeDeviceDuties(services, features);
      return { services, features, cache: createStoredCache(services) };
    } catch (error) {
      // The next try opens its own connection. The cause to show is the first error.
      await sql.close().catch(() => {});
      throw error;
    }
  });
}
