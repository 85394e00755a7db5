import { BleManager, type BleRestoredState } from "react-native-ble-plx";
import type { TimeSource } from "@/core/clock";
import type { Radio } from "@/domain/ports/gun-link";
import { createBleAccess } from "@/infrastructure/ble/ble-access";
import { createBleConnections } from "@/infrastructure/ble/ble-connections";
import { createBleScanner } from "@/infrastructure/ble/ble-scanner";
import { blePermissions } from "@/infrastructure/ble/permissions";

export function createBleRadio(clock: TimeSource): Radio {
  // Built on first use, because building it raises the iOS prompt. The library keeps one per process.
  let built: BleManager | undefined;
  const manager = (): BleManager => {
    // With an identifier, iOS starts the app again for a gun after removing it from memory.
    built ??= new BleManager({ restoreStateIdentifier: "guns", restoreStateFunction: onRestored });
    return built;
  };
  const access = createBleAccess(manager, blePermissions);
  const scanner = createBleScanner(manager, clock, access.explain);
  const { dropInherited, ...connections } = createBleConnections(manager, clock, scanner.pause);

  // A connected gun does not advertise, so no search here or on another device would find it.
  async function onRestored(restored: BleRestoredState | null): Promise<void> {
    if (!restored) return;
    await access.check();
    for (const { id } of restored.connectedPeripherals) dropInherited(id);
  }

  return {
    link: { scan: scanner.scan, ...connections },
    access: { ...access, rest: scanner.rest },
  };
}
