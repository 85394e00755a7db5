import type { TimeSource } from "@/core/clock";
import { type Cancel, createSignal, type Signal } from "@/core/signal";
import { LinkBudget } from "@/domain/guns/links/link-budget";
import {
  isLinked,
  isRecording,
  LINK_RANK,
  type LinkSlot,
  makeDue,
  noteLinked,
} from "@/domain/guns/links/link-slot";
import {
  backOff,
  nextErrand,
  planAfterSearch,
  planReturn,
  standAside,
} from "@/domain/guns/links/schedule";
import { searchFor, waitForNextTry } from "@/domain/guns/links/search";
import type { GunChannel, GunPort } from "@/domain/ports/gun-port";

type Reach = (bleId: string) => Promise<GunChannel | null>;

type LinkKeeper = {
  atLimit: Signal<boolean>;
  /** Looks again at who needs a link. */
  review(): void;
  /** Like `review` after ranks have changed: nobody's backoff holds any longer. */
  reprioritise(): void;
  /** Runs a job ahead of the queue; `reach` dials a gun that has no slot yet. */
  takeTurn<T>(task: (reach: Reach) => Promise<T>): Promise<T>;
  adopt(slot: LinkSlot, channel: GunChannel): void;
  release(slot: LinkSlot): Promise<void>;
};

type KeeperParts = {
  port: GunPort;
  clock: TimeSource;
  /** The guns that should have a link now. */
  slots(): readonly LinkSlot[];
  onLinkChange(slot: LinkSlot): void;
};

type Dialled = { channel: GunChannel | null; abandoned: boolean };

type Underway = { slot?: LinkSlot; abandon(): void; abandoned?: boolean };

/** Makes and remakes links, one search or dial at a time, since Android queues them anyway. */
export function createLinkKeeper({ port, clock, slots, onLinkChange }: KeeperParts): LinkKeeper {
  const budget = new LinkBudget(slots);
  const atLimit = createSignal(false);
  const turns: (() => Promise<void>)[] = [];
  let underway: Underway | null = null;
  let working = false;
  let searches = 0;
  let stopWaiting: Cancel = () => {};

  const waiting = (): LinkSlot[] =>
    slots().filter((slot) => !isLinked(slot) && budget.mayDial(slot.rank));

  /** Only a first dial at a gun in range is worth waiting for, and only if it ranks as high. */
  function giveWayTo(rank: number): void {
    const slot = underway?.slot;
    const worthWaitingFor = slot?.lead === "seen" && slot.refusals === 0 && slot.rank <= rank;
    if (!worthWaitingFor) abandonUnderway();
  }

  function abandonUnderway(): void {
    if (!underway) return;
    underway.abandoned = true;
    underway.abandon();
  }

  function adopt(slot: LinkSlot, channel: GunChannel): void {
    noteLinked(slot, clock.elapsed());
    slot.gun.attach(channel, () => onLost(slot));
    onLinkChange(slot);
  }

  async function release(slot: LinkSlot): Promise<void> {
    if (underway?.slot === slot || slots().length === 0) abandonUnderway();
    if (isLinked(slot)) onLinkChange(slot);
    slot.linkedAt = null;
    await slot.gun.release();
  }

  /** A link has come free, so the guns that found no room need not sit out their backoff. */
  function offerFreedLink(): void {
    for (const slot of waiting()) if (slot.refusals > 0) makeDue(slot);
  }

  /** It may take a link back from a lower gun: one that has a link, or the one being dialled. */
  function hasClaimToLink(slot: LinkSlot): boolean {
    const dialledRank = underway?.slot?.rank ?? LINK_RANK.recording;
    return isRecording(slot) || budget.donorFor(slot.rank) !== undefined || dialledRank > slot.rank;
  }

  function onLost(slot: LinkSlot): void {
    const now = clock.elapsed();
    const squeezedOut = budget.blameDialFor(slot, now);
    const heldMs = now - (slot.linkedAt ?? now);
    slot.linkedAt = null;
    onLinkChange(slot);
    if (!squeezedOut) offerFreedLink();
    if (squeezedOut && !hasClaimToLink(slot)) standAside(slot, now);
    else if (planReturn(slot, waiting(), heldMs, now)) giveWayTo(slot.rank);
    review();
  }

  async function makeRoom(rank: number): Promise<LinkSlot | undefined> {
    const donor = budget.donorFor(rank);
    if (!donor) return undefined;
    await release(donor);
    standAside(donor, clock.elapsed());
    return donor;
  }

  async function dial(bleId: string, slot?: LinkSlot): Promise<Dialled> {
    budget.dialling(bleId, clock.elapsed());
    const { opened, abandon } = port.dial(bleId);
    const mine: Underway = { slot, abandon };
    // Pairing has no slot, and the user is waiting for it: nothing cuts it short.
    if (slot) underway = mine;
    const channel = await opened;
    underway = null;
    budget.dialEnded(channel !== null, clock.elapsed());
    return { channel, abandoned: mine.abandoned === true && !channel };
  }

  /** A gun in range would not connect. It is dialled again at once the first time, or to make room. */
  function planAfterRefusal(slot: LinkSlot, hadDonor: boolean): void {
    slot.refusals += 1;
    slot.wastedRoom ||= hadDonor;
    budget.refused();
    const roomToMake = !slot.wastedRoom && budget.isFull() && budget.donorFor(slot.rank);
    if (slot.refusals > 1 && !roomToMake) backOff(slot, clock.elapsed());
  }

  async function connect(slot: LinkSlot): Promise<void> {
    // Its Bluetooth id may have passed to another gun, whose link a dial would end.
    const taken = slots().some((other) => isLinked(other) && other.bleId === slot.bleId);
    if (taken) return backOff(slot, clock.elapsed());
    const inRange = slot.lead === "seen";
    const deservesRoom = (inRange || slot.misses === 0) && !slot.wastedRoom;
    const donor = deservesRoom && budget.isFull() ? await makeRoom(slot.rank) : undefined;
    if (!slots().includes(slot)) return;
    if (budget.isRisky(slot.rank)) return backOff(slot, clock.elapsed());

    if (inRange && slot.refusals === 0) slot.gun.show({ link: "connecting" });
    const { channel, abandoned } = await dial(slot.bleId, slot);
    const wanted = slots().includes(slot);
    if (abandoned) {
      if (donor) makeDue(donor);
      if (!inRange) slot.lead = null;
      return;
    }
    if (wanted && channel?.identity.serial === slot.id) return adopt(slot, channel);

    await channel?.close();
    if (donor) makeDue(donor);
    if (!wanted) return;
    if (inRange && !channel) planAfterRefusal(slot, donor !== undefined);
    else backOff(slot, clock.elapsed());
  }

  async function search(sought: LinkSlot[]): Promise<void> {
    const { done, abandon } = searchFor(sought, port, clock);
    const mine: Underway = { abandon };
    underway = mine;
    for (const slot of sought) if (slot.misses === 0) slot.gun.show({ link: "connecting" });
    const seen = await done;
    underway = null;
    searches += 1;
    const judged = sought.filter(
      (slot) => slots().includes(slot) && (!mine.abandoned || seen?.has(slot.id)),
    );
    planAfterSearch(judged, seen, searches, clock.elapsed());
  }

  function nextTask(): Promise<void> | null {
    const turn = turns.shift();
    if (turn) return turn();
    const errand = nextErrand(waiting(), clock.elapsed());
    return errand && ("dial" in errand ? connect(errand.dial) : search(errand.search));
  }

  async function work(): Promise<void> {
    working = true;
    // Guns that drop together are then planned for together.
    await Promise.resolve();
    for (let task = nextTask(); task; task = nextTask()) {
      await task;
      atLimit.set(budget.atLimit());
    }
    working = false;
    stopWaiting = waitForNextTry(waiting(), port, clock, review);
  }

  function review(): void {
    budget.relax();
    atLimit.set(budget.atLimit());
    stopWaiting();
    if (!working) void work();
  }

  async function reach(bleId: string): Promise<GunChannel | null> {
    const rank = LINK_RANK.focused;
    for (let tries = 0; tries < 2 && budget.mayDial(rank); tries += 1) {
      const crowded = budget.isFull() || (tries > 0 && budget.mayBeFull());
      const donor = crowded ? await makeRoom(rank) : undefined;
      const { channel } = await dial(bleId);
      if (channel) return channel;
      if (donor) makeDue(donor);
    }
    return null;
  }

  return {
    atLimit,
    review,
    reprioritise() {
      slots().forEach(makeDue);
      // A dial past the limit would hang for seconds, while room can now be made for another.
      if (budget.isFull() && underway?.slot) abandonUnderway();
      review();
    },
    adopt,
    release,
    takeTurn: (task) =>
      new Promise((resolve, reject) => {
        turns.push(() => task(reach).then(resolve, reject));
        giveWayTo(LINK_RANK.other);
        review();
      }),
  };
}
