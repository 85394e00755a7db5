import type { TimeSource } from "@/core/clock";
import { type Cancel, cancelAll, createSignal, type Signal } from "@/core/signal";
import type { UnbondedGun } from "@/domain/guns/fleet";
import { createDialler, type Reach } from "@/domain/guns/links/dialler";
import { Errands } from "@/domain/guns/links/errands";
import { isInRange } from "@/domain/guns/links/link-machine";
import {
  dueAt,
  isFresh,
  isLinked,
  isRecording,
  LINK_RANK,
  type LinkSlot,
  wasRefused,
} from "@/domain/guns/links/link-slot";
import { LinkTable, type LinkWish } from "@/domain/guns/links/link-table";
import { nextErrand } from "@/domain/guns/links/schedule";
import { searchFor, slotOf } from "@/domain/guns/links/search";
import type { GunChannel, GunPort } from "@/domain/ports/gun-port";

export type LinkKeeper = {
  atLimit: Signal<boolean>;
  unbonded: Signal<readonly UnbondedGun[]>;
  slots(): readonly LinkSlot[];
  /** Names the guns that should have a link now. All others lose theirs. */
  wish(wishes: readonly LinkWish[]): void;
  tellAll(type: "hurry" | "userRetry"): void;
  /** Looks again at what the radio should be doing. */
  review(): void;
  /** Runs a task ahead of the queue. */
  takeTurn<T>(task: (reach: Reach) => Promise<T>): Promise<T>;
  adopt(slot: LinkSlot, channel: GunChannel, bleId?: string): void;
};

type KeeperParts = { port: GunPort; clock: TimeSource; onLinkChange(slot: LinkSlot): void };

const ignore = (): void => {};

/** Turns what happens on the radio into each link's inputs, and the links' states into errands. */
export function createLinkKeeper({ port, clock, onLinkChange }: KeeperParts): LinkKeeper {
  const table = new LinkTable(clock);
  const { budget } = table;
  const atLimit = createSignal(false);
  const unbonded = createSignal<readonly UnbondedGun[]>([]);
  const errands = new Errands({ next, onPause });
  const dialler = createDialler({ port, clock, table, errands, listen, adopt, displace });
  const idleWaits: Cancel[] = [];
  const stopIdling = (): void => cancelAll(idleWaits.splice(0));
  let searches = 0;

  /** Only a first dial at a gun in range is worth waiting for, and only if it ranks as high. */
  function giveWayTo(rank: number): void {
    const { slot, firm } = errands.underway ?? {};
    const worthWaitingFor = slot && isInRange(slot.state) && !wasRefused(slot) && slot.rank <= rank;
    if (!firm && !worthWaitingFor) errands.abandon();
  }

  function adopt(slot: LinkSlot, channel: GunChannel, bleId?: string): void {
    table.apply(slot, { type: "opened" }, bleId);
    slot.gun.attach(channel, () => onLost(slot));
    onLinkChange(slot);
  }

  function displace(slot: LinkSlot): Promise<void> {
    onLinkChange(slot);
    table.apply(slot, { type: "displaced" });
    return slot.gun.release();
  }

  function onLost(slot: LinkSlot): void {
    const squeezedOut = budget.blameDialFor(slot, clock.elapsed());
    // It may take a link back from a lower gun: one that has a link, or the one being dialled.
    const dialledRank = errands.underway?.slot?.rank ?? LINK_RANK.recording;
    const hasClaim = isRecording(slot) || budget.donorFor(slot.rank) || dialledRank > slot.rank;
    onLinkChange(slot);
    // A link has come free, so the guns that found no room need not sit out their backoff.
    const offered = squeezedOut ? [] : table.waiting().filter(wasRefused);
    for (const other of offered) table.apply(other, { type: "hurry" });
    if (squeezedOut && !hasClaim) table.apply(slot, { type: "displaced" });
    else planReturn(slot);
    review();
  }

  function planReturn(slot: LinkSlot): void {
    const others = table.slots.filter((other) => other.sought && isFresh(other));
    table.apply(slot, { type: "lost", alone: others.length === 0 });
    if (!slot.sought || !isFresh(slot)) return;
    for (const other of others) table.apply(other, { type: "otherLost" });
    giveWayTo(slot.rank);
  }

  /** A suspended iPhone wakes only for what its radio hears, so it listens for recording guns. */
  function listen(): Cancel {
    const missing = (): LinkSlot[] => table.waiting().filter(isRecording);
    if (missing().length === 0) return ignore;
    return port.scan((nearby) => {
      const slot = slotOf(missing(), nearby);
      if (!slot || !table.apply(slot, { type: "overheard" })) return;
      giveWayTo(slot.rank);
      review();
    }, ignore);
  }

  async function search(slots: LinkSlot[]): Promise<void> {
    const { done, abandon } = searchFor(slots, port, clock);
    const isNeeded = (): boolean => table.waiting().some((slot) => slots.includes(slot));
    const { result: heard, abandoned } = await errands.run({ isNeeded, abandon }, done);
    for (const slot of slots) {
      const bleId = heard?.get(slot.id);
      if (bleId) table.apply(slot, { type: "heard" }, bleId);
      else if (!abandoned) table.apply(slot, { type: heard ? "unheard" : "tryBlind" });
    }
    // A scan can be held back or deaf, so recording guns take turns at a direct try as well.
    const missing = slots.filter((slot) => isRecording(slot) && slot.state.phase === "waiting");
    const chosen = missing[++searches % missing.length];
    if (chosen && !abandoned) table.apply(chosen, { type: "tryBlind" });
  }

  function next(): Promise<void> | null {
    stopIdling();
    const errand = nextErrand(table.waiting(), clock.elapsed());
    return errand && ("dial" in errand ? dialler.connect(errand.dial) : search(errand.search));
  }

  function onPause(idle: boolean): void {
    publish();
    const nextAt = Math.min(...table.waiting().map(dueAt));
    if (!idle || !Number.isFinite(nextAt)) return;
    idleWaits.push(clock.after(nextAt - clock.elapsed(), review), listen());
  }

  function publish(): void {
    atLimit.set(budget.atLimit());
    for (const slot of table.slots) table.show(slot);
    const faults = table.slots.flatMap(({ id, state }) =>
      state.phase === "unbonded" ? [{ serial: id, fault: state.fault }] : [],
    );
    if (JSON.stringify(faults) !== JSON.stringify(unbonded.get())) unbonded.set(faults);
  }

  function review(): void {
    budget.relax();
    publish();
    stopIdling();
    errands.wake();
  }

  function tellAll(type: "hurry" | "userRetry"): void {
    for (const slot of table.slots) table.apply(slot, { type });
    review();
  }

  return {
    atLimit,
    unbonded,
    slots: () => table.slots,
    wish(wishes) {
      const { gone, reordered } = table.wish(wishes);
      for (const slot of gone) {
        if (isLinked(slot)) onLinkChange(slot);
        void slot.gun.release();
      }
      if (!reordered) return review();
      // A dial past the limit would hang for seconds, while room can now be made for another.
      if (budget.isFull() && errands.underway?.slot) errands.abandon();
      tellAll("hurry");
    },
    tellAll,
    review,
    adopt,
    takeTurn(task) {
      const outcome = errands.takeTurn(() => task(dialler.reach));
      giveWayTo(LINK_RANK.other);
      review();
      return outcome;
    },
  };
}
