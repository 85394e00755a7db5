import type { TimeSource } from "@/core/clock";
import { cancelAll } from "@/core/signal";
import type { Fleet, PairOutcome } from "@/domain/guns/fleet";
import { createLinkedGun, type LinkedGun } from "@/domain/guns/linked-gun";
import { createLinkKeeper } from "@/domain/guns/links/link-keeper";
import {
  isLinked,
  LINK_RANK,
  type LinkSlot,
  makeDue,
  newSlot,
} from "@/domain/guns/links/link-slot";
import { createNearbyScan } from "@/domain/guns/nearby-scan";
import type { PairedGun } from "@/domain/guns/paired-gun";
import type { Catalogue } from "@/domain/ports/catalogue";
import type { RadioAccess } from "@/domain/ports/gun-link";
import type { GunChannel, GunPort } from "@/domain/ports/gun-port";

type FleetParts = {
  port: GunPort;
  access: RadioAccess;
  pairedGuns: Catalogue<PairedGun>;
  clock: TimeSource;
};

export function createLinkedFleet({ port, access, pairedGuns, clock }: FleetParts): Fleet {
  const guns = new Map<string, LinkedGun>();
  const focuses = new Set<readonly string[]>();
  let recording: readonly string[] = [];
  let slots: readonly LinkSlot[] = [];
  let radioChecked = false;
  let closed = false;

  const keeper = createLinkKeeper({ port, clock, slots: () => slots, onLinkChange: remember });
  const nearby = createNearbyScan({
    port,
    access,
    clock,
    isKnown: ({ serial }) => serial !== undefined && pairedGuns.find(serial) !== undefined,
  });

  function gun(id: string): LinkedGun {
    const found = guns.get(id) ?? createLinkedGun(id, clock);
    guns.set(id, found);
    return found;
  }

  function remember({ id, bleId, gun: { state } }: LinkSlot): void {
    const { identity, lastSeenAt } = state.get();
    if (closed || !identity) return;
    // These are hints that the next connection writes again, so a failed write costs nothing.
    pairedGuns.update(id, { bleId, firmware: identity.firmware, lastSeenAt }).catch(() => {});
  }

  function rankOf(id: string): number {
    if (recording.includes(id)) return LINK_RANK.recording;
    return [...focuses].some((ids) => ids.includes(id)) ? LINK_RANK.focused : LINK_RANK.other;
  }

  /** Brings the slots in line with the catalogue, the radio and the priorities. */
  function reconcile(): void {
    const known = closed ? [] : pairedGuns.get();
    for (const { id, lastSeenAt } of known) {
      if (gun(id).state.get().lastSeenAt === null) gun(id).show({ lastSeenAt });
    }
    // Location is needed to scan, and not to connect.
    const usable = ["ready", "locationOff"].includes(access.status.get());
    const before = slots;
    slots = (usable ? known : []).map(
      ({ id, bleId }) => before.find((slot) => slot.id === id) ?? newSlot(gun(id), bleId),
    );
    const gone = before.filter((slot) => !slots.includes(slot));
    for (const slot of gone) void keeper.release(slot);
    const moved = slots.filter((slot) => slot.rank !== rankOf(slot.id));
    for (const slot of moved) slot.rank = rankOf(slot.id);
    if (moved.length + gone.length > 0) keeper.reprioritise();
    else keeper.review();
    if (known.length > 0 && !radioChecked) {
      radioChecked = true;
      void access.check();
    }
  }

  async function enrol(channel: GunChannel, bleId: string, name: string): Promise<PairOutcome> {
    const { serial: id, firmware } = channel.identity;
    try {
      const known = pairedGuns.find(id);
      const fresh = { id, bleId, name, firmware, favourite: false, lastSeenAt: clock.now() };
      const pairedGun = known ?? (await pairedGuns.save(fresh));
      const slot = slots.find((one) => one.id === id && !isLinked(one));
      if (slot) keeper.adopt(Object.assign(slot, { bleId }), channel);
      else await channel.close();
      nearby.unlist(bleId);
      return { status: known ? "known" : "paired", gun: pairedGun };
    } catch (failure) {
      await channel.close();
      throw failure;
    }
  }

  async function pair(bleId: string, name: string): Promise<PairOutcome> {
    if (access.status.get() !== "ready") await access.request();
    return keeper.takeTurn(async (reach) => {
      const holder = slots.find((slot) => slot.bleId === bleId && isLinked(slot));
      const pairedGun = holder && pairedGuns.find(holder.id);
      if (pairedGun) return { status: "known", gun: pairedGun };
      const channel = closed ? null : await reach(bleId);
      return channel ? enrol(channel, bleId, name) : { status: "unreachable" };
    });
  }

  const subscriptions = [pairedGuns.watch(reconcile), access.status.watch(reconcile)];
  reconcile();

  return {
    gun,
    radioStatus: access.status,
    scanState: nearby.state,
    scan: nearby.start,
    pair,
    setRecording(ids) {
      recording = ids;
      reconcile();
    },
    focus(ids) {
      const mine = [...ids];
      focuses.add(mine);
      reconcile();
      return () => {
        focuses.delete(mine);
        reconcile();
      };
    },
    atLinkLimit: keeper.atLimit,
    recheck() {
      clock.runOverdue();
      if (radioChecked || access.status.get() !== "unknown") void access.check();
      slots.forEach(makeDue);
      keeper.review();
    },
    storeLastSeen: () => slots.filter(isLinked).forEach(remember),
    close() {
      closed = true;
      cancelAll(subscriptions);
      nearby.stop();
      reconcile();
    },
  };
}
