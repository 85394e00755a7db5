import { isRecording, type LinkSlot } from "@/domain/guns/links/link-slot";
import type { Sightings } from "@/domain/guns/links/search";

const FIRST_BACKOFF_MS = 1000;
const LONGEST_ABSENT_MS = { recording: 2000, other: 10_000 };
// Each try at a gun that will not connect can hold the radio for seconds, so these are rarer.
const LONGEST_REFUSED_MS = { recording: 8000, other: 30_000 };
const OVERDUE_MS = 8000;
const FLAP_MS = 2000;
const FLAPS_BEFORE_BACKOFF = 3;

type LinkErrand = { dial: LinkSlot } | { search: LinkSlot[] };

const isJustLost = (slot: LinkSlot): boolean => slot.lead === null && slot.misses === 0;

const isLikelyThere = (slot: LinkSlot): boolean =>
  slot.lead === "seen" || (slot.lead === "blind" && slot.misses === 0);

function wait(slot: LinkSlot, dueAt: number): void {
  slot.dueAt = dueAt;
  slot.misses += 1;
  slot.lead = null;
  slot.gun.show({ link: "offline" });
}

export function backOff(slot: LinkSlot, now: number): void {
  const longest = slot.refusals > 0 ? LONGEST_REFUSED_MS : LONGEST_ABSENT_MS;
  const delayMs = FIRST_BACKOFF_MS * 2 ** Math.max(slot.misses, slot.refusals);
  wait(slot, now + Math.min(delayMs, isRecording(slot) ? longest.recording : longest.other));
}

/** For a gun whose link went to another. */
export function standAside(slot: LinkSlot, now: number): void {
  slot.refusals += 1;
  wait(slot, now + LONGEST_REFUSED_MS.other);
}

/** Plans the next try for a gun whose link lasted `heldMs`. True when that try is at once. */
export function planReturn(
  slot: LinkSlot,
  waiting: readonly LinkSlot[],
  heldMs: number,
  now: number,
): boolean {
  slot.flaps = heldMs < FLAP_MS ? slot.flaps + 1 : 0;
  if (slot.flaps > FLAPS_BEFORE_BACKOFF) {
    slot.misses = slot.flaps - FLAPS_BEFORE_BACKOFF - 1;
    backOff(slot, now);
    return false;
  }
  // Of several guns lost together any may be gone, so they are searched for instead of dialled.
  const others = waiting.filter((other) => other !== slot && other.misses === 0);
  for (const other of others) if (other.lead === "blind") other.lead = null;
  slot.lead = others.length === 0 ? "blind" : null;
  slot.gun.show({ link: "connecting" });
  return true;
}

/** `round` counts the searches made so far. */
export function planAfterSearch(
  sought: readonly LinkSlot[],
  seen: Sightings,
  round: number,
  now: number,
): void {
  for (const slot of sought) {
    const bleId = seen?.get(slot.id);
    if (bleId) Object.assign(slot, { bleId, lead: "seen" });
    else if (!seen) Object.assign(slot, { dueAt: now, lead: "blind" });
    else {
      // One search may have been held back by the phone, so it takes two to call a gun absent.
      slot.refusals = slot.refusals > 1 ? 1 : 0;
      backOff(slot, now);
    }
  }
  // A scan can be held back or deaf, so recording guns take turns at a direct try as well.
  const missing = sought.filter((slot) => isRecording(slot) && !slot.lead);
  const chosen = missing[round % missing.length];
  if (chosen) chosen.lead = "blind";
}

/** Whether a search for the `unseen` guns is more urgent than a dial at the `likely` one. */
function searchComesFirst(likely: LinkSlot, unseen: readonly LinkSlot[], now: number): boolean {
  const justLost = unseen.find(isJustLost);
  if (justLost && (justLost.rank < likely.rank || likely.refusals > 0)) return true;
  const isStarved = (slot: LinkSlot): boolean =>
    slot.misses > 0 && slot.rank <= likely.rank && slot.dueAt < now - OVERDUE_MS;
  return likely.lead === "seen" && unseen.some(isStarved);
}

/** In order: a dial that is likely to work, a search for a gun just lost, a long shot, a due search. */
export function nextErrand(waiting: readonly LinkSlot[], now: number): LinkErrand | null {
  const queue = [...waiting].sort((a, b) => a.rank - b.rank || a.refusals - b.refusals);
  const unseen = queue.filter((slot) => slot.lead !== "seen");
  // Scans are rationed, so guns share a search: absent ones any, refused ones each other's.
  const refusedDue = unseen.some((slot) => slot.refusals > 0 && slot.dueAt <= now);
  const search = unseen.filter((slot) => refusedDue || slot.refusals === 0);

  const likely = queue.find(isLikelyThere);
  if (likely) return searchComesFirst(likely, unseen, now) ? { search } : { dial: likely };
  const longShot = unseen.find((slot) => slot.lead === "blind");
  if (longShot && !unseen.some(isJustLost)) return { dial: longShot };
  return unseen.some((slot) => slot.dueAt <= now) ? { search } : null;
}
