import type { Cancel, Signal } from "@/core/signal";
import type { Gun } from "@/domain/guns/gun";
import type { PairedGun } from "@/domain/guns/paired-gun";

/** `unknown` until the radio is first needed; `blocked` is denied for good. */
export type RadioStatus =
  "unknown" | "ready" | "off" | "denied" | "blocked" | "locationOff" | "unsupported";

/** `serial` is what the gun advertises; only a connection proves it. */
export type NearbyGun = { bleId: string; name: string; rssi: number; serial?: string };

export type ScanState = { scanning: boolean; failed: boolean; nearby: readonly NearbyGun[] };

export type PairOutcome =
  | { status: "paired"; gun: PairedGun }
  /** Its serial is in the list already, under this device's name. */
  | { status: "known"; gun: PairedGun }
  | { status: "unreachable" };

/** Holds a link to every known gun, and follows the device catalogue as it changes. */
export type Fleet = {
  /** The same object for the same id, known or not. */
  gun(id: string): Gun;
  radioStatus: Signal<RadioStatus>;
  scanState: Signal<ScanState>;
  /** Asks for permission if needed, then scans until cancelled or for a limited time. */
  scan(): Cancel;
  /** Rejects only when the device could not be saved. */
  pair(bleId: string, name: string): Promise<PairOutcome>;
  /** These guns reconnect first and are never dropped to make room. */
  setRecording(ids: readonly string[]): void;
  /** The guns of the open group or screen: others give up their links first. */
  focus(ids: readonly string[]): Cancel;
  /** Guns in range will not connect while six or more are up. */
  atLinkLimit: Signal<boolean>;
  /** Call on return to the foreground. */
  recheck(): void;
  /** Call on leaving the foreground, where the app may be ended with its links still up. */
  storeLastSeen(): void;
  close(): void;
};
