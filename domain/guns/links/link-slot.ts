import type { LinkedGun } from "@/domain/guns/linked-gun";

const FIRST_BACKOFF_MS = 1000;
const LONGEST_BACKOFF_MS = 10_000;
const LONGEST_RECORDING_BACKOFF_MS = 2000;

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
  /** Dials in a row that failed although it was in range. */
  refusals: number;
  /** Links in a row that dropped as soon as they were made. */
  flaps: number;
  /** It gave up its link to make room, and waits for priorities to change. */
  parked: boolean;
};

export const isLinked = (slot: LinkSlot): boolean => slot.linkedAt !== null;

export const isRecording = (slot: LinkSlot): boolean => slot.rank === LINK_RANK.recording;

export const byUrgency = (a: LinkSlot, b: LinkSlot): number =>
  a.rank - b.rank || a.refusals - b.refusals;

export function newSlot(gun: LinkedGun, bleId: string): LinkSlot {
  const waiting = { lead: null, dueAt: 0, misses: 0, refusals: 0, flaps: 0, parked: false };
  return { id: gun.id, gun, bleId, rank: LINK_RANK.other, linkedAt: null, ...waiting };
}

export function backOff(slot: LinkSlot, now: number): void {
  const longest = isRecording(slot) ? LONGEST_RECORDING_BACKOFF_MS : LONGEST_BACKOFF_MS;
  slot.dueAt = now + Math.min(longest, FIRST_BACKOFF_MS * 2 ** slot.misses);
  slot.misses += 1;
  slot.lead = null;
  slot.gun.show({ link: "offline" });
}

export function makeDue(slot: LinkSlot): void {
  slot.dueAt = 0;
  slot.parked = false;
}
