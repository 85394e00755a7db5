import type { TimeSource } from "@/core/clock";
import { type Cancel, cancelAll } from "@/core/signal";
import { createEnrolment } from "@/domain/guns/enrolment";
import type { Fleet, ReleasedGuns } from "@/domain/guns/fleet";
import { createLinkedGun, type LinkedGun } from "@/domain/guns/linked-gun";
import { createLinkKeeper } from "@/domain/guns/links/link-keeper";
import { isLinked, LINK_RANK, type LinkSlot } from "@/domain/guns/links/link-slot";
import { createNearbyScan } from "@/domain/guns/nearby-scan";
import type { PairedGun } from "@/domain/guns/paired-gun";
import type { Catalogue, Stored } from "@/domain/ports/catalogue";
import { canConnect, type RadioAccess } from "@/domain/ports/gun-link";
import type { GunPort } from "@/domain/ports/gun-port";
import { Refusal } from "@/domain/refusal";

/** Outlasts a command and a glance at another app, and ends before iOS suspends this one. */
const LET_GO_AFTER_MS = 5000;

type FleetParts = {
  port: GunPort;
  access: RadioAccess;
  pairedGuns: Catalogue<PairedGun>;
  released: Stored<ReleasedGuns>;
  clock: TimeSource;
};

export function createLinkedFleet(parts: FleetParts): Fleet {
  const { port, access, pairedGuns, released, clock } = parts;
  const guns = new Map<string, LinkedGun>();
  const focuses = new Set<readonly string[]>();
  let recording: readonly string[] = [];
  let sight: "shown" | "justHidden" | "hidden" = "shown";
  let stopCounting: Cancel = () => {};
  let radioChecked = false;
  let closed = false;

  const keeper = createLinkKeeper({ port, clock, onLinkChange: remember });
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

  function deservesLink(id: string): boolean {
    if (recording.includes(id)) return true;
    if (released.get().serials.includes(id)) return false;
    // The system's pairing prompt itself hides the app.
    const isConfirming = (slot: LinkSlot): boolean =>
      slot.id === id && slot.state.phase === "confirming";
    return sight !== "hidden" || keeper.slots().some(isConfirming);
  }

  /** Brings the links in line with the catalogue, the radio and the priorities. */
  function reconcile(): void {
    const known = closed ? [] : pairedGuns.get();
    for (const { id, lastSeenAt } of known) {
      if (gun(id).state.get().lastSeenAt === null) gun(id).show({ lastSeenAt });
    }
    const wanted = canConnect(access.status.get())
      ? known.filter(({ id }) => deservesLink(id))
      : [];
    keeper.wish(
      wanted.map(({ id, bleId }) => {
        const sought = sight === "shown" || recording.includes(id);
        return { gun: gun(id), bleId, rank: rankOf(id), sought };
      }),
    );
    if (sight !== "shown" && recording.length === 0) access.rest?.();
    if (known.length > 0 && !radioChecked) {
      radioChecked = true;
      void access.check();
    }
  }

  function recheck(): void {
    clock.runOverdue();
    if (radioChecked || access.status.get() !== "unknown") void access.check();
    keeper.tellAll("hurry");
  }

  function see(next: typeof sight): void {
    stopCounting();
    sight = next;
    if (next === "justHidden") stopCounting = clock.after(LET_GO_AFTER_MS, () => see("hidden"));
    reconcile();
  }

  const releasedBut = (serials: readonly string[]): string[] =>
    released.get().serials.filter((serial) => !serials.includes(serial));

  async function takeBack(serials: readonly string[]): Promise<void> {
    const rest = releasedBut(serials);
    if (rest.length < released.get().serials.length) await released.update({ serials: rest });
  }

  const subscriptions = [pairedGuns, access.status, released].map((one) => one.watch(reconcile));
  reconcile();

  return {
    gun,
    radioStatus: access.status,
    scanState: nearby.state,
    scan: nearby.start,
    pair: createEnrolment({
      ...parts,
      keeper,
      isClosed: () => closed,
      onReached: (serial) => takeBack([serial]),
      onPaired: nearby.unlist,
    }),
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
    released,
    async release(serials) {
      if (serials.some((serial) => recording.includes(serial))) throw new Refusal("openSession");
      await released.update({ serials: [...releasedBut(serials), ...serials] });
    },
    takeBack,
    unbonded: keeper.unbonded,
    retryBonds: () => keeper.tellAll("userRetry"),
    recheck,
    setHidden(hidden) {
      if (hidden) {
        nearby.stop();
        // The app may be ended out of sight, with its links still up.
        keeper.slots().filter(isLinked).forEach(remember);
      }
      see(hidden ? "justHidden" : "shown");
      if (!hidden) recheck();
    },
    close() {
      closed = true;
      cancelAll([...subscriptions, stopCounting]);
      nearby.stop();
      reconcile();
    },
  };
}
