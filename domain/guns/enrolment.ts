import type { TimeSource } from "@/core/clock";
import type { Fleet, PairOutcome } from "@/domain/guns/fleet";
import type { LinkKeeper } from "@/domain/guns/links/link-keeper";
import { isConnected } from "@/domain/guns/links/link-slot";
import type { PairedGun } from "@/domain/guns/paired-gun";
import type { Catalogue } from "@/domain/ports/catalogue";
import { canConnect, type RadioAccess } from "@/domain/ports/gun-link";
import type { GunChannel } from "@/domain/ports/gun-port";

type EnrolmentParts = {
  keeper: LinkKeeper;
  access: RadioAccess;
  pairedGuns: Catalogue<PairedGun>;
  clock: TimeSource;
  isClosed(): boolean;
  /** Runs before the gun is saved. */
  onReached(serial: string): Promise<void>;
  onPaired(bleId: string): void;
};

/** Connects to a scanned gun, saves it, and hands its link to the keeper. */
export function createEnrolment(parts: EnrolmentParts): Fleet["pair"] {
  const { keeper, access, pairedGuns, clock } = parts;

  async function enrol(channel: GunChannel, bleId: string, name: string): Promise<PairOutcome> {
    const { serial: id, firmware } = channel.identity;
    try {
      await parts.onReached(id);
      const known = pairedGuns.find(id);
      const fresh = { id, bleId, name, firmware, favourite: false, lastSeenAt: clock.now() };
      const pairedGun = known ?? (await pairedGuns.save(fresh));
      const slot = keeper.slots().find((one) => one.id === id && !isConnected(one));
      if (slot) keeper.adopt(slot, channel, bleId);
      else await channel.close();
      parts.onPaired(bleId);
      return { status: known ? "known" : "paired", gun: pairedGun };
    } catch (failure) {
      await channel.close();
      throw failure;
    }
  }

  return async (bleId, name, signal) => {
    if (access.status.get() !== "ready") await access.request();
    const hasRadio = (): boolean => canConnect(access.status.get());
    const isNeeded = (): boolean => hasRadio() && !parts.isClosed() && !signal?.aborted;
    signal?.addEventListener("abort", keeper.review);
    return keeper.takeTurn(async (reach): Promise<PairOutcome> => {
      const holder = keeper.slots().find((slot) => slot.bleId === bleId && isConnected(slot));
      const pairedGun = holder && pairedGuns.find(holder.id);
      if (pairedGun) return { status: "known", gun: pairedGun };
      const outcome = await reach(bleId, isNeeded);
      if (outcome.status === "open") return enrol(outcome.channel, bleId, name);
      return hasRadio() ? outcome : { status: "noRadio" };
    });
  };
}
