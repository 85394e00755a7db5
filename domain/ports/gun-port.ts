import type { Cancel } from "@/core/signal";
import type { NearbyGun } from "@/domain/guns/fleet";
import type { GunIdentity, Reading, Setpoints } from "@/domain/guns/gun";

/** Sequence numbers count up to this and start again from 0. */
export const SEQUENCE_SPAN = 0x10000;

export type Command = { sequence: number; change: Partial<Setpoints> };

/** A gun's answer to a command, with all that it now holds. */
export type Echo = { sequence: number; accepted: boolean; setpoints: Setpoints };

export type ChannelListener = {
  onReading(reading: Reading): void;
  onSetpoints(setpoints: Setpoints): void;
  onEcho(echo: Echo): void;
  onLost(): void;
};

/** One connection to a gun that has said who it is and what it holds. */
export type GunChannel = {
  identity: GunIdentity;
  /** Tells the listener at once what the gun holds, and whether the link has gone already. */
  listen(listener: ChannelListener): void;
  /** Only an echo shows that it arrived. */
  command(command: Command): void;
  /** Asks the gun to report its setpoints. */
  readBack(): void;
  close(): Promise<void>;
};

/** `opened` gives null when the gun could not be reached or the dial was abandoned. */
export type Dial = { opened: Promise<GunChannel | null>; abandon(): void };

/** Guns as readings and commands, whatever their bytes are. */
export type GunPort = {
  scan(onFound: (gun: NearbyGun) => void, onFailure: () => void): Cancel;
  dial(bleId: string): Dial;
};
