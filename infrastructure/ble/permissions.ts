import type { BlePermissions } from "@/infrastructure/ble/ble-access";

/** iOS asks by itself when the manager is built, and reports a refusal as the radio's state. */
export const blePermissions: BlePermissions = {
  held: async () => true,
  ask: async () => "granted",
};
