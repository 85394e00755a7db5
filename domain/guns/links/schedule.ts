import { isInRange } from "@/domain/guns/links/link-machine";
import { dueAt, isFresh, type LinkSlot, wasRefused } from "@/domain/guns/links/link-slot";

const OVERDUE_MS = 8000;

type NextErrand = { dial: LinkSlot } | { search: LinkSlot[] };

const isQueued = (slot: LinkSlot): boolean => slot.state.phase === "queued";

const isJustLost = (slot: LinkSlot): boolean => !isQueued(slot) && isFresh(slot);

const isLikelyThere = (slot: LinkSlot): boolean =>
  isQueued(slot) && (isInRange(slot.state) || isFresh(slot));

/** Whether a search for the `unheard` guns is more urgent than a dial at the `likely` one. */
function searchComesFirst(likely: LinkSlot, unheard: readonly LinkSlot[], now: number): boolean {
  const justLost = unheard.find(isJustLost);
  if (justLost && (justLost.rank < likely.rank || wasRefused(likely))) return true;
  const isStarved = (slot: LinkSlot): boolean =>
    !isFresh(slot) && slot.rank <= likely.rank && dueAt(slot) < now - OVERDUE_MS;
  return isInRange(likely.state) && unheard.some(isStarved);
}

/** In order: a dial that is likely to work, a search for a gun just lost, a long shot, a due search. */
export function nextErrand(waiting: readonly LinkSlot[], now: number): NextErrand | null {
  const queue = [...waiting].sort(
    (a, b) => a.rank - b.rank || a.state.setbacks.refusals - b.state.setbacks.refusals,
  );
  const unheard = queue.filter((slot) => !isInRange(slot.state));
  // Scans are rationed, so guns share a search: absent ones any, refused ones each other's.
  const refusedDue = unheard.some((slot) => wasRefused(slot) && dueAt(slot) <= now);
  const search = unheard.filter((slot) => refusedDue || !wasRefused(slot));

  const likely = queue.find(isLikelyThere);
  if (likely) return searchComesFirst(likely, unheard, now) ? { search } : { dial: likely };
  const longShot = unheard.find(isQueued);
  if (longShot && !unheard.some(isJustLost)) return { dial: longShot };
  return unheard.some((slot) => dueAt(slot) <= now) ? { search } : null;
}
