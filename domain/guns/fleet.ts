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
  | { status: PairFailure };

/** `bondRefused`: pairing was not confirmed. `bondLost`: the gun has forgotten this device. */
export type BondFault = "bondRefused" | "bondLost";

export type PairFailure = "unreachable" | "noRadio" | BondFault;

export type UnbondedGun = { serial: string; fault: BondFault };

/** The guns that the user has left to another device. */
export type ReleasedGuns = { serials: readonly string[] };

/** Holds a link to every known gun that is not released, and follows the catalogue as it changes. */
export type Fleet = {
  /** The same object for the same id, known or not. */
  gun(id: string): Gun;
  radioStatus: Signal<RadioStatus>;
  scanState: Signal<ScanState>;
  /** Asks for permission if needed, then scans until cancelled or for a limited time. */
  scan(): Cancel;
  /** Rejects only when the gun could not be saved. `signal` calls it off. */
  pair(bleId: string, name: string, signal?: AbortSignal): Promise<PairOutcome>;
  /** The guns in open runs: they reconnect first, and keep their links whatever else is asked. */
  setRecording(ids: readonly string[]): void;
  /** The guns of the open group or screen: others give up their links first. */
  focus(ids: readonly string[]): Cancel;
  /** Guns in range will not connect while six or more are up. */
  atLinkLimit: Signal<boolean>;
  released: Signal<ReleasedGuns>;
  /** Lets go of these guns until they are taken back. A `Refusal` if one is in an open run. */
  release(serials: readonly string[]): Promise<void>;
  takeBack(serials: readonly string[]): Promise<void>;
  /** Guns that are not dialled until `retryBonds`. */
  unbonded: Signal<readonly UnbondedGun[]>;
  retryBonds(): void;
  /** Looks at the radio again, and ends every backoff. */
  recheck(): void;
  /** Out of sight it seeks only the guns in open runs, and soon lets go of the others. */
  setHidden(hidden: boolean): void;
  close(): void;
};
