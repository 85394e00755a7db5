import type { Cancel } from "@/core/signal";
import type { BondFault, NearbyGun } from "@/domain/guns/fleet";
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

/** An abandoned dial ends as `unreachable`. */
export type DialOutcome =
  { status: "open"; channel: GunChannel } | { status: "unreachable" | BondFault };

export type Dial = { outcome: Promise<DialOutcome>; abandon(): void };

/** Guns as readings and commands, whatever their bytes are. */
export type GunPort = {
  scan(onFound: (gun: NearbyGun) => void, onFailure: () => void): Cancel;
  /** `onPrompt` says that the gun is connected, and seems to wait for the user to confirm a bond. */
  dial(bleId: string, onPrompt: () => void): Dial;
};
