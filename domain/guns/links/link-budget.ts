import { isLinked, isRecording, LINK_RANK, type LinkSlot } from "@/domain/guns/links/link-slot";

/** No phone is known to hold fewer links, so below this a failure has another cause. */
const FEWEST_LINKS = 6;
// GATT error 133 is common, and usually gone on the next try.
const REFUSALS_AT_LIMIT = 2;
const BLAME_WITHIN_MS = 2000;
// One loss may be chance, which is no reason to give up on a gun that is recording.
const LOSSES_TO_STOP_RECORDING_GUNS = 3;

/** What the app has learnt about how many links this phone holds; no API tells it. */
export type LinkBudget = ReturnType<typeof createLinkBudget>;

export function createLinkBudget(slots: () => readonly LinkSlot[]) {
  let ceiling = Number.POSITIVE_INFINITY;
  let recordingLosses = 0;
  let lastDial: { bleId: string; linksBefore: number; blameUntil: number } | null = null;

  const links = (): number => slots().filter(isLinked).length;
  const isFull = (): boolean => links() >= ceiling;
  const isCrowdedOut = (slot: LinkSlot): boolean =>
    slot.refusals >= REFUSALS_AT_LIMIT && links() >= FEWEST_LINKS;

  /** The least needed gun that could give its link to one of this rank. */
  function donorFor(rank: number): LinkSlot | undefined {
    return slots()
      .filter((slot) => isLinked(slot) && slot.rank > rank && !slot.gun.state.get().unconfirmed)
      .sort((a, b) => b.rank - a.rank)[0];
  }

  function mayDial(rank: number): boolean {
    const tolerated = rank === LINK_RANK.recording ? LOSSES_TO_STOP_RECORDING_GUNS : 1;
    return recordingLosses < tolerated || !isFull() || donorFor(rank) !== undefined;
  }

  return {
    isFull,
    mayBeFull: (): boolean => links() >= FEWEST_LINKS,
    donorFor,
    mayDial,
    atLimit: (): boolean =>
      slots().some((slot) => !isLinked(slot) && (isCrowdedOut(slot) || !mayDial(slot.rank))),
    dialling(bleId: string): void {
      lastDial = { bleId, linksBefore: links(), blameUntil: Number.POSITIVE_INFINITY };
    },
    dialEnded(opened: boolean, now: number): void {
      lastDial = opened && lastDial ? { ...lastDial, blameUntil: now + BLAME_WITHIN_MS } : null;
    },
    linked(): void {
      if (links() > ceiling && recordingLosses === 0) ceiling = Number.POSITIVE_INFINITY;
    },
    refused(slot: LinkSlot): void {
      if (isCrowdedOut(slot) && recordingLosses === 0) ceiling = links();
    },
    /** Room was made and the dial failed all the same, so the limit was not the cause. */
    roomDidNotHelp(): void {
      if (recordingLosses === 0) ceiling = Number.POSITIVE_INFINITY;
    },
    /** Whether the newest connection is the likely cause of this gun's loss. */
    blameDialFor(slot: LinkSlot, now: number): boolean {
      if (!lastDial || lastDial.bleId === slot.bleId || now > lastDial.blameUntil) return false;
      if (lastDial.linksBefore < FEWEST_LINKS) return false;
      ceiling = lastDial.linksBefore;
      if (isRecording(slot)) recordingLosses += 1;
      lastDial = null;
      return true;
    },
    runEnded(): void {
      recordingLosses = 0;
    },
  };
}
