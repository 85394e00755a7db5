import { fromByteArray, toByteArray } from "base64-js";
import { type BleError, BleErrorCode, type BleManager } from "react-native-ble-plx";
import type { TimeSource } from "@/core/clock";
import { type Cancel, cancelAll } from "@/core/signal";
import { CONNECT_TIMEOUT_MS, type GunLink } from "@/domain/ports/gun-link";
import { withBondFault } from "@/infrastructure/ble/bond-errors";
import { GUN_GATT } from "@/infrastructure/profile/codec";
import { createFrameListeners } from "@/infrastructure/profile/frame-listeners";

// The library's timeout covers neither the wait in Android's queue nor discovery.
const SET_UP_TIMEOUT_MS = CONNECT_TIMEOUT_MS + 4000;
const REDIAL_AFTER_MS = 100;

type Connection = { cleanUps: Cancel[] };

type BleConnections = Omit<GunLink, "scan"> & {
  /** Ends a link that the system kept from an earlier launch, unless this one has dialled since. */
  dropInherited(bleId: string): void;
};

export function createBleConnections(
  manager: () => BleManager,
  clock: TimeSource,
  pauseScan: () => Cancel,
): BleConnections {
  const connections = new Map<string, Connection>();
  const closing = new Map<string, Promise<unknown>>();
  const framesOf = createFrameListeners();

  function hangUp(bleId: string): void {
    // It rejects when the link has gone already.
    closing.set(
      bleId,
      manager()
        .cancelDeviceConnection(bleId)
        .catch(() => {}),
    );
  }

  async function disconnect(bleId: string): Promise<void> {
    const connection = connections.get(bleId);
    if (connection) {
      connections.delete(bleId);
      cancelAll(connection.cleanUps);
      hangUp(bleId);
    }
    await closing.get(bleId);
  }

  function connect(bleId: string, onLost: (cause?: unknown) => void): Promise<void> {
    const earlier = disconnect(bleId);
    const mine: Connection = { cleanUps: [] };
    connections.set(bleId, mine);
    const isCurrent = (): boolean => connections.get(bleId) === mine;
    let established = false;
    let cause: unknown;

    function lose(error?: unknown): void {
      if (!isCurrent()) return;
      cause = withBondFault(error);
      void disconnect(bleId);
      if (established) onLost(cause);
    }

    async function dial(): Promise<void> {
      if (!isCurrent()) return;
      try {
        await manager().connectToDevice(bleId, { timeout: CONNECT_TIMEOUT_MS });
        // On Android the library asks a question first, and a cancel in that gap is missed.
        if (!connections.has(bleId)) hangUp(bleId);
      } catch (error) {
        // Android still calls a link that has just ended connected, and the library fails to end it.
        if ((error as BleError).errorCode !== BleErrorCode.DeviceNotConnected) throw error;
        await new Promise<void>((resolve) => clock.after(REDIAL_AFTER_MS, resolve));
        await dial();
      }
    }

    async function setUp(): Promise<void> {
      await earlier;
      await dial();
      if (!isCurrent()) return;
      // Only now: the event also fires for a failed connect, and for the link before this one.
      const disconnection = manager().onDeviceDisconnected(bleId, lose);
      mine.cleanUps.push(() => disconnection.remove());
      await manager().discoverAllServicesAndCharacteristicsForDevice(bleId);
      if (!isCurrent()) return;
      const frames = framesOf(bleId);
      const monitor = manager().monitorCharacteristicForDevice(
        bleId,
        GUN_GATT.service,
        GUN_GATT.reports,
        (error, report) => {
          if (error) lose(error);
          else if (report?.value && isCurrent()) frames.emit(toByteArray(report.value));
        },
      );
      mine.cleanUps.push(() => monitor.remove());
      established = true;
    }

    return new Promise((resolve, reject) => {
      const resumeScan = pauseScan();
      const stopWaiting = clock.after(SET_UP_TIMEOUT_MS, lose);
      mine.cleanUps.push(resumeScan, stopWaiting, () =>
        reject(cause ?? new Error(`No connection to ${bleId}`)),
      );
      setUp().then(() => {
        resumeScan();
        stopWaiting();
        resolve();
      }, lose);
    });
  }

  return {
    connect,
    async write(bleId, frame) {
      await manager()
        .writeCharacteristicWithResponseForDevice(
          bleId,
          GUN_GATT.service,
          GUN_GATT.commands,
          fromByteArray(frame),
        )
        .catch((error: unknown) => Promise.reject(withBondFault(error)));
    },
    onNotify: (bleId, listener) => framesOf(bleId).on(listener),
    disconnect,
    dropInherited(bleId) {
      if (!connections.has(bleId)) hangUp(bleId);
    },
  };
}
