import type { TimeSource } from "@/core/clock";
import { type Cancel, createSignal, type Signal } from "@/core/signal";
import { createLinkBudget } from "@/domain/guns/links/link-budget";
import {
  backOff,
  byUrgency,
  isLinked,
  isRecording,
  LINK_RANK,
  type LinkSlot,
  makeDue,
} from "@/domain/guns/links/link-slot";
import { searchFor } from "@/domain/guns/links/search";
import type { GunChannel, GunPort } from "@/domain/ports/gun-port";

const FLAP_MS = 2000;
const FLAPS_BEFORE_BACKOFF = 3;

export type LinkKeeper = {
  atLimit: Signal<boolean>;
  /** Looks again at who needs a link; call it when slots or ranks have changed. */
  review(): void;
  /** Runs a job ahead of the queue; `reach` dials a gun that has no slot yet. */
  takeTurn<T>(
    job: (reach: (bleId: string) => Promise<GunChannel | null>) => Promise<T>,
  ): Promise<T>;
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

type Errand = { slot?: LinkSlot; abandon(): void; abandoned?: boolean };

/** Makes and remakes links, one search or dial at a time, since Android queues them anyway. */
export function createLinkKeeper({ port, clock, slots, onLinkChange }: KeeperParts): LinkKeeper {
  const budget = createLinkBudget(slots);
  const atLimit = createSignal(false);
  const strangers: (() => Promise<void>)[] = [];
  let errand: Errand | null = null;
  let working = false;
  let turn = 0;
  let stopWaiting: Cancel = () => {};

  const waiting = (): LinkSlot[] =>
    slots()
      .filter((slot) => !isLinked(slot) && !slot.parked && budget.mayDial(slot.rank))
      .sort(byUrgency);

  function interrupt(): void {
    if (!errand) return;
    errand.abandoned = true;
    errand.abandon();
  }

  async function release(slot: LinkSlot): Promise<void> {
    const wasLinked = isLinked(slot);
    if (errand?.slot === slot) interrupt();
    Object.assign(slot, { linkedAt: null, lead: null, misses: 0, refusals: 0 });
    if (wasLinked) onLinkChange(slot);
    await slot.gun.release();
  }

  function onLost(slot: LinkSlot): void {
    const now = clock.elapsed();
    const squeezedOut = budget.blameDialFor(slot, now);
    slot.flaps = now - (slot.linkedAt ?? now) < FLAP_MS ? slot.flaps + 1 : 0;
    slot.linkedAt = null;
    onLinkChange(slot);
    if (!squeezedOut) slots().forEach(makeDue);
    if (squeezedOut && !isRecording(slot)) slot.parked = true;
    else if (slot.flaps > FLAPS_BEFORE_BACKOFF) {
      slot.misses = slot.flaps - FLAPS_BEFORE_BACKOFF - 1;
      backOff(slot, now);
    } else {
      // Of several guns lost together any may be gone, so they are searched for instead.
      const others = waiting().filter((other) => other !== slot && other.misses === 0);
      for (const other of others) if (other.lead === "blind") other.lead = null;
      slot.lead = others.length === 0 ? "blind" : null;
      slot.gun.show({ link: "connecting" });
      const current = errand?.slot;
      if (current?.lead !== "seen" || current.rank > slot.rank) interrupt();
    }
    review();
  }

  function adopt(slot: LinkSlot, channel: GunChannel): void {
    Object.assign(slot, { linkedAt: clock.elapsed(), lead: null, misses: 0, refusals: 0 });
    makeDue(slot);
    budget.linked();
    slot.gun.attach(channel, () => onLost(slot));
    onLinkChange(slot);
  }

  async function makeRoom(rank: number): Promise<LinkSlot | undefined> {
    const donor = budget.donorFor(rank);
    if (!donor) return undefined;
    donor.parked = true;
    await release(donor);
    return donor;
  }

  async function connect(slot: LinkSlot): Promise<void> {
    const inRange = slot.lead === "seen";
    const donor = budget.isFull() ? await makeRoom(slot.rank) : undefined;
    if (!slots().includes(slot)) return;
    if (inRange) budget.dialling(slot.bleId);
    const dial = port.dial(slot.bleId);
    const mine: Errand = { slot, abandon: dial.abandon };
    errand = mine;
    if (inRange && slot.refusals === 0) slot.gun.show({ link: "connecting" });
    const channel = await dial.opened;
    errand = null;
    budget.dialEnded(channel !== null, clock.elapsed());
    if (channel?.identity.serial === slot.id && slots().includes(slot)) return adopt(slot, channel);

    await channel?.close();
    if (donor) makeDue(donor);
    if (mine.abandoned) {
      if (!inRange) slot.lead = null;
      return;
    }
    if (inRange && !channel) {
      slot.refusals += 1;
      if (donor) budget.roomDidNotHelp();
      else budget.refused(slot);
    }
    backOff(slot, clock.elapsed());
  }

  async function search(sought: LinkSlot[]): Promise<void> {
    const { done, abandon } = searchFor(sought, port, clock);
    const mine: Errand = { abandon };
    errand = mine;
    for (const slot of sought) if (slot.misses === 0) slot.gun.show({ link: "connecting" });
    const seen = await done;
    errand = null;
    const unseen: LinkSlot[] = [];
    for (const slot of sought.filter((one) => slots().includes(one))) {
      const bleId = seen?.get(slot.id);
      if (bleId) Object.assign(slot, { bleId, lead: "seen" });
      else if (!seen) slot.lead = "blind";
      else if (!mine.abandoned) unseen.push(slot);
    }
    for (const slot of unseen) {
      slot.refusals = 0;
      backOff(slot, clock.elapsed());
    }
    // A scan can be held back or deaf, so recording guns take turns at a direct try as well.
    const recording = unseen.filter(isRecording);
    turn += 1;
    const chosen = recording[turn % recording.length];
    if (chosen) chosen.lead = "blind";
  }

  function nextJob(): Promise<void> | null {
    const stranger = strangers.shift();
    if (stranger) return stranger();
    const now = clock.elapsed();
    const queue = waiting();
    const promising = queue.find((slot) => slot.lead === "seen" || (slot.lead && !slot.misses));
    const justLost = queue.find((slot) => !slot.lead && slot.misses === 0);
    const outranked = promising && justLost && justLost.rank < promising.rank;
    const next = promising ?? (justLost ? undefined : queue.find((slot) => slot.lead));
    if (next && !outranked) return connect(next);
    if (!queue.some((slot) => slot.dueAt <= now)) return null;
    // Looking for one more absent gun costs nothing, and keeps their searches in step.
    return search(queue.filter((slot) => slot.dueAt <= now || slot.refusals === 0));
  }

  async function work(): Promise<void> {
    working = true;
    // Guns that drop together are then seen together.
    await Promise.resolve();
    for (let job = nextJob(); job; job = nextJob()) {
      await job;
      atLimit.set(budget.atLimit());
    }
    working = false;
    const dueAt = Math.min(...waiting().map((slot) => slot.dueAt));
    if (Number.isFinite(dueAt)) stopWaiting = clock.after(dueAt - clock.elapsed(), review);
  }

  function review(): void {
    if (!slots().some(isRecording)) budget.runEnded();
    if (slots().length === 0) interrupt();
    atLimit.set(budget.atLimit());
    stopWaiting();
    if (!working) void work();
  }

  async function reachStranger(bleId: string): Promise<GunChannel | null> {
    for (let tries = 0; tries < 2 && budget.mayDial(LINK_RANK.focused); tries += 1) {
      if (budget.isFull() || (tries > 0 && budget.mayBeFull())) await makeRoom(LINK_RANK.focused);
      budget.dialling(bleId);
      const channel = await port.dial(bleId).opened;
      budget.dialEnded(channel !== null, clock.elapsed());
      if (channel) return channel;
    }
    return null;
  }

  return {
    atLimit,
    review,
    adopt,
    release,
    takeTurn: (job) =>
      new Promise((resolve, reject) => {
        strangers.push(() => job(reachStranger).then(resolve, reject));
        if (errand?.slot?.lead !== "seen") interrupt();
        review();
      }),
  };
}
