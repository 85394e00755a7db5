import type { Cancel, Signal } from "@/core/signal";
import type { BondFault, NearbyGun, RadioStatus } from "@/domain/guns/fleet";

/** `connect` rejects when a gun has not answered for this long. */
export const CONNECT_TIMEOUT_MS = 8000;

/** What a link fails with when the gun will not trust this device. */
export class BondFailure extends Error {
  constructor(readonly fault: BondFault) {
    super(fault);
  }
}

/** Location is needed to scan, and not to connect. */
export const canConnect = (status: RadioStatus): boolean =>
  status === "ready" || status === "locationOff";

/** Carries bytes to and from guns, and knows nothing of what they mean. */
export type GunLink = {
  scan(onFound: (gun: NearbyGun) => void, onFailure: () => void): Cancel;
  /** Resolves once frames can flow. `onLost` is called at most once, and never after `disconnect`. */
  connect(bleId: string, onLost: (cause?: unknown) => void): Promise<void>;
  /** The first one to a gun that wants a bond waits until the user has answered the prompt. */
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
  /** Ends what the radio keeps going for nobody, since the timer that would end it may stop. */
  rest?(): void;
};

export type Radio = { link: GunLink; access: RadioAccess };
