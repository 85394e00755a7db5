import { BleManager } from "react-native-ble-plx";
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
    built ??= new BleManager();
    return built;
  };
  const access = createBleAccess(manager, blePermissions);
  const scanner = createBleScanner(manager, clock, access.explain);
  const connections = createBleConnections(manager, clock, scanner.pause);
  return { link: { scan: scanner.scan, ...connections }, access };
}
