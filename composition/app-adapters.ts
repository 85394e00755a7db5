import { createServices, type Services } from "@/composition/services";
import { createDeviceClock } from "@/core/clock";
import type { DeviceFeatures } from "@/domain/ports/device-features";
import { createBleRadio } from "@/infrastructure/ble/ble-radio";
import { deviceFeatures } from "@/infrastructure/device/device-features";
import type { LiveStorage } from "@/infrastructure/sqlite/files/live-storage";

/** What the app runs on. The test rig takes this module's place at build time. */
export type AppAdapters = {
  features: DeviceFeatures;
  servicesOn(storage: LiveStorage): Promise<Services>;
};

const clock = createDeviceClock(deviceFeatures.foreground);
const radio = createBleRadio(clock);

export const appAdapters: AppAdapters = {
  features: deviceFeatures,
  servicesOn: (storage) => createServices({ clock, storage, radio, files: deviceFeatures.files }),
};
