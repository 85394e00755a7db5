import { toByteArray } from "base64-js";
import { Platform } from "react-native";
import { type BleError, type BleManager, type Device, ScanMode } from "react-native-ble-plx";
import type { TimeSource } from "@/core/clock";
import type { Cancel } from "@/core/signal";
import type { NearbyGun } from "@/domain/guns/fleet";
import type { GunLink } from "@/domain/ports/gun-link";
import { decodeAdvert, GUN_GATT } from "@/infrastructure/profile/codec";

// Android refuses a sixth start within 30 s.
const STARTS_ALLOWED = 5;
const START_WINDOW_MS = 31_000;
// A scan that runs on for its share of the window serves repeated taps without a new start.
const SHORTEST_SCAN_MS = START_WINDOW_MS / STARTS_ALLOWED;
// Long enough for a gun to introduce itself, after which the next dial may follow.
const RESUME_AFTER_MS = 1000;
const WEAKEST_RSSI = -100;

type Watcher = { onFound(gun: NearbyGun): void; onFailure(): void };

type BleScanner = {
  scan: GunLink["scan"];
  /** Keeps Android from scanning until cancelled, since it connects badly meanwhile. */
  pause(): Cancel;
  /** Stops a scan that runs on without a watcher. */
  rest(): void;
};

function nearbyGunOf(device: Device): NearbyGun {
  const advert = device.manufacturerData;
  const serial = advert ? decodeAdvert(toByteArray(advert)) : null;
  const name = device.localName ?? device.name ?? serial ?? "";
  const gun = { bleId: device.id, name, rssi: device.rssi ?? WEAKEST_RSSI };
  return serial ? { ...gun, serial } : gun;
}

/** Shares the library's one scan among all who want it. */
export function createBleScanner(
  manager: () => BleManager,
  clock: TimeSource,
  explain: (error: BleError) => void,
): BleScanner {
  const android = Platform.OS === "android";
  const watchers = new Set<Watcher>();
  const pauses = new Set<object>();
  let starts: number[] = [];
  let running: { since: number } | null = null;
  let stopWaiting: Cancel = () => {};

  function stop(): void {
    if (!running) return;
    running = null;
    manager()
      .stopDeviceScan()
      .catch(() => {});
  }

  function start(): void {
    const mine = { since: clock.elapsed() };
    running = mine;
    starts.push(mine.since);
    const fail = (error: BleError): void => {
      if (running !== mine) return;
      stop();
      const failed = [...watchers];
      watchers.clear();
      explain(error);
      for (const watcher of failed) watcher.onFailure();
    };
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    manager()
      .startDeviceScan([GUN_GATT.service], options, (error, device) => {
        if (error) fail(error);
        else if (device && running === mine) {
          const gun = nearbyGunOf(device);
          for (const watcher of watchers) watcher.onFound(gun);
          clock.runOverdue();
        }
      })
      .catch(fail);
  }

  function adjustIn(delayMs: number): void {
    stopWaiting();
    stopWaiting = clock.after(delayMs, adjust);
  }

  function adjust(): void {
    stopWaiting();
    const now = clock.elapsed();
    starts = starts.filter((at) => at > now - START_WINDOW_MS);
    if (pauses.size > 0) stop();
    else if (running && watchers.size === 0) {
      const leftMs = running.since + SHORTEST_SCAN_MS - now;
      // Out of sight, iOS reports a gun once in each scan, so the next watcher needs a new one.
      if (android && leftMs > 0) adjustIn(leftMs);
      else stop();
    } else if (!running && watchers.size > 0) {
      if (!android || starts.length < STARTS_ALLOWED) start();
      else adjustIn(Math.min(...starts) + START_WINDOW_MS - now);
    }
  }

  return {
    scan(onFound, onFailure) {
      const watcher = { onFound, onFailure };
      watchers.add(watcher);
      adjust();
      return () => {
        if (watchers.delete(watcher)) adjust();
      };
    },
    rest() {
      if (watchers.size === 0) stop();
    },
    pause() {
      if (!android) return () => {};
      const mine = {};
      pauses.add(mine);
      adjust();
      return () => {
        // Connections come in rows, and a start between each two would use up the allowance.
        if (pauses.delete(mine) && watchers.size > 0) adjustIn(RESUME_AFTER_MS);
      };
    },
  };
}
