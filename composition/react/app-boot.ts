import { appAdapters } from "@/composition/app-adapters";
import { type Boot, startBoot } from "@/composition/boot";
import { takeDeviceDuties } from "@/composition/device-duties";
import type { RunningApp } from "@/composition/react/services-context";
import { createStoredCache } from "@/composition/react/stored-cache";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { connectExpoDriver } from "@/infrastructure/sqlite/connection/expo-driver";

async function runOn(sql: SqlDriver): Promise<RunningApp> {
  const { features } = appAdapters;
  const services = await appAdapters.servicesOn(sql);
  takeDeviceDuties(services, features);
  return { services, features, cache: createStoredCache(services) };
}

export const appBoot: Boot<RunningApp> = startBoot(async () => {
  const sql = await connectExpoDriver();
  try {
    return await runOn(sql);
  } catch (error) {
    // The next try opens its own connection. The cause to show is the first error.
    await sql.close().catch(() => {});
    throw error;
  }
});
