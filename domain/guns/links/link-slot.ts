import type { LinkedGun } from "@/domain/guns/linked-gun";
import type { LinkStage } from "@/domain/guns/links/link-machine";

/** Lower goes first. */
export const LINK_RANK = { recording: 0, focused: 1, other: 2 };

/** A known gun's place in the queue for a link. Only the link table changes it. */
export type LinkSlot = {
  readonly id: string;
  readonly gun: LinkedGun;
  readonly bleId: string;
  readonly rank: number;
  /** False while it may keep a link that it has, and is given no new one. */
  readonly sought: boolean;
  readonly state: LinkStage;
};

export const isLinked = (slot: LinkSlot): boolean => slot.state.phase === "linked";

/** Its Bluetooth id is in use, so that a dial at it would end a connection. */
export const isConnected = (slot: LinkSlot): boolean =>
  isLinked(slot) || slot.state.phase === "confirming";

export const isRecording = (slot: LinkSlot): boolean => slot.rank === LINK_RANK.recording;

/** It needs a link, and nothing has failed since it last had one. */
export const isFresh = ({ state }: LinkSlot): boolean =>
  state.phase !== "linked" && state.phase !== "unbonded" && state.setbacks.misses === 0;

export const wasRefused = (slot: LinkSlot): boolean => slot.state.setbacks.refusals > 0;

/** When it is next to be searched for. */
export const dueAt = ({ state }: LinkSlot): number =>
  state.phase === "waiting" ? state.dueAt : Number.POSITIVE_INFINITY;
