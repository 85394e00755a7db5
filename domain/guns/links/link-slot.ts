import type { LinkedGun } from "@/domain/guns/linked-gun";

/** Lower goes first. */
export const LINK_RANK = { recording: 0, focused: 1, other: 2 };

/** A known gun's place in the queue for a link. */
export type LinkSlot = {
  id: string;
  gun: LinkedGun;
  bleId: string;
  rank: number;
  linkedAt: number | null;
  /** How to reach it now: `seen` advertising, `blind` by its last id, or by a search first. */
  lead: "seen" | "blind" | null;
  dueAt: number;
  /** Searches and dials that failed since its last link. */
  misses: number;
  /** Times in a row that it went without a link although it was in range. */
  refusals: number;
  /** Links in a row that dropped as soon as they were made. */
  flaps: number;
  /** Another gun gave up its link for this one, in vain. */
  wastedRoom: boolean;
};

const CLEAN_RECORD = { lead: null, dueAt: 0, misses: 0, refusals: 0, wastedRoom: false };

export const isLinked = (slot: LinkSlot): boolean => slot.linkedAt !== null;

export const isRecording = (slot: LinkSlot): boolean => slot.rank === LINK_RANK.recording;

export function newSlot(gun: LinkedGun, bleId: string): LinkSlot {
  const rank = LINK_RANK.other;
  return { id: gun.id, gun, bleId, rank, linkedAt: null, flaps: 0, ...CLEAN_RECORD };
}

export function noteLinked(slot: LinkSlot, now: number): void {
  Object.assign(slot, CLEAN_RECORD, { linkedAt: now });
}

export function makeDue(slot: LinkSlot): void {
  slot.dueAt = Number.NEGATIVE_INFINITY;
}
