import type { Cancel, Signal } from "@/core/signal";
import type { NearbyGun, RadioStatus } from "@/domain/guns/fleet";

/** `connect` rejects when a gun has not answered for this long. */
export const CONNECT_TIMEOUT_MS = 8000;

/** Carries bytes to and from guns, and knows nothing of what they mean. */
export type GunLink = {
  scan(onFound: (gun: NearbyGun) => void, onFailure: () => void): Cancel;
  /** Resolves once frames can flow. `onLost` is called at most once, and never after `disconnect`. */
  connect(bleId: string, onLost: () => void): Promise<void>;
  write(bleId: string, frame: Uint8Array): Promise<void>;
  onNotify(bleId: string, listener: (frame: Uint8Array) => void): Cancel;
  /** Also gives up a pending `connect`. It never rejects. */
  disconnect(bleId: string): Promise<void>;
};

export type RadioAccess = {
  status: Signal<RadioStatus>;
  /** Looks without asking the user. */
  check(): Promise<RadioStatus>;
  /** Asks for permission if it is not granted yet. */
  request(): Promise<RadioStatus>;
};

export type Radio = { link: GunLink; access: RadioAccess };
