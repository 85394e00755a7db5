import {
  isLinked,
  isRecording,
  LINK_RANK,
  type LinkSlot,
  wasRefused,
} from "@/domain/guns/links/link-slot";

/** No phone is known to hold fewer links, so below this a failure has another cause. */
const FEWEST_LINKS = 6;
// GATT error 133 is common, and usually gone on the next try.
const REFUSALS_AT_LIMIT = 2;
const BLAME_WITHIN_MS = 2000;
// One loss may be chance, which is no reason to give up on a gun that is recording.
const LOSSES_TO_STOP_ALL = 3;

/** What the app has learnt about how many links this phone holds; no API tells it. */
export class LinkBudget {
  private ceiling: number | null = null;
  private mostHeld = 0;
  private refusalsInARow = 0;
  private losses = 0;
  private costARecording = false;
  private lastDial: { bleId: string; linksBefore: number; blameUntil: number } | null = null;

  constructor(private readonly slots: () => readonly LinkSlot[]) {}

  isFull(): boolean {
    return this.links() === this.ceiling;
  }

  mayBeFull(): boolean {
    return this.links() >= FEWEST_LINKS;
  }

  /** The least needed gun that could give its link to one of this rank. */
  donorFor(rank: number): LinkSlot | undefined {
    return this.slots()
      .filter((slot) => isLinked(slot) && slot.rank > rank && !slot.gun.state.get().unconfirmed)
      .sort((a, b) => b.rank - a.rank)[0];
  }

  /** True when a dial now could push another gun off its link, as dials have done before. */
  isRisky(rank: number): boolean {
    const burnt =
      this.losses >= LOSSES_TO_STOP_ALL || (this.costARecording && rank !== LINK_RANK.recording);
    return burnt && this.isFull();
  }

  mayDial(rank: number): boolean {
    return !this.isRisky(rank) || this.donorFor(rank) !== undefined;
  }

  /** While a group is open, guns outside it are meant to go without. */
  atLimit(): boolean {
    const groupOpen = this.slots().some((slot) => slot.rank === LINK_RANK.focused);
    const leftOut = (slot: LinkSlot): boolean =>
      !isLinked(slot) &&
      slot.state.phase !== "unbonded" &&
      !(groupOpen && slot.rank === LINK_RANK.other) &&
      (wasRefused(slot) || !this.mayDial(slot.rank));
    return this.isFull() && this.slots().some(leftOut);
  }

  dialling(bleId: string, now: number): void {
    this.countHeld(now);
    this.lastDial = { bleId, linksBefore: this.links(), blameUntil: Number.POSITIVE_INFINITY };
  }

  dialEnded(opened: boolean, now: number): void {
    if (opened) this.refusalsInARow = 0;
    this.lastDial =
      opened && this.lastDial ? { ...this.lastDial, blameUntil: now + BLAME_WITHIN_MS } : null;
  }

  /** A gun in range would not connect. */
  refused(): void {
    this.refusalsInARow += 1;
    if (this.refusalsInARow >= REFUSALS_AT_LIMIT && this.mayBeFull()) this.ceiling = this.links();
  }

  /** Whether the newest connection is the likely cause of this gun's loss. */
  blameDialFor(slot: LinkSlot, now: number): boolean {
    this.countHeld(now);
    const dial = this.lastDial;
    if (!dial || dial.bleId === slot.bleId || now > dial.blameUntil) return false;
    if (dial.linksBefore < Math.max(FEWEST_LINKS, this.mostHeld)) return false;
    this.ceiling = dial.linksBefore;
    this.losses += 1;
    this.costARecording ||= isRecording(slot);
    this.lastDial = null;
    return true;
  }

  /** Without a run or without a radio there is nothing to protect, so guns may be tried afresh. */
  relax(): void {
    const runEnded = this.costARecording && !this.slots().some(isRecording);
    if (runEnded || this.slots().length === 0) this.forgive();
  }

  private links(): number {
    return this.slots().filter(isLinked).length;
  }

  private forgive(): void {
    this.losses = 0;
    this.costARecording = false;
  }

  /** Links that outlast the newest connection prove that the phone can hold that many. */
  private countHeld(now: number): void {
    if (this.lastDial && now <= this.lastDial.blameUntil) return;
    this.mostHeld = Math.max(this.mostHeld, this.links());
    if (this.ceiling === null || this.links() <= this.ceiling) return;
    this.ceiling = null;
    this.forgive();
  }
}
