import type { TimeSource } from "@/core/clock";
import type { Cancel } from "@/core/signal";
import type { Errand, Errands } from "@/domain/guns/links/errands";
import { isInRange } from "@/domain/guns/links/link-machine";
import { isConnected, LINK_RANK, type LinkSlot } from "@/domain/guns/links/link-slot";
import type { LinkTable } from "@/domain/guns/links/link-table";
import { CONNECT_TIMEOUT_MS } from "@/domain/ports/gun-link";
import type { DialOutcome, GunChannel, GunPort } from "@/domain/ports/gun-port";

/** Dials a gun that has no slot yet, for as long as `isNeeded` holds. */
export type Reach = (bleId: string, isNeeded: () => boolean) => Promise<DialOutcome>;

type Dialler = { connect(slot: LinkSlot): Promise<void>; reach: Reach };

type DiallerParts = {
  port: GunPort;
  clock: TimeSource;
  table: LinkTable;
  errands: Errands;
  listen(): Cancel;
  adopt(slot: LinkSlot, channel: GunChannel): void;
  displace(slot: LinkSlot): Promise<void>;
};

type Dialled = { result: DialOutcome; abandoned: boolean; prompted: boolean };

const UNREACHABLE: DialOutcome = { status: "unreachable" };

/** Makes one connection, and room for it on a phone that is full. */
export function createDialler(parts: DiallerParts): Dialler {
  const { port, clock, table, errands } = parts;
  const { budget } = table;

  async function dial(bleId: string, errand: Omit<Errand, "abandon">): Promise<Dialled> {
    let prompted = false;
    budget.dialling(bleId, clock.elapsed());
    const { outcome, abandon } = port.dial(bleId, () => {
      prompted = true;
      freeRadio(true);
      if (errand.slot) table.apply(errand.slot, { type: "prompted" });
      errands.stepAside();
    });
    const stopListening = parts.listen();
    function freeRadio(connected: boolean): void {
      stopListening();
      budget.dialEnded(connected, clock.elapsed());
    }
    const { result, abandoned } = await errands.run({ ...errand, abandon }, outcome);
    if (!prompted) freeRadio(result.status === "open");
    return { result, abandoned: abandoned && result.status !== "open", prompted };
  }

  async function connect(slot: LinkSlot): Promise<void> {
    const { misses, wastedRoom } = slot.state.setbacks;
    const inRange = isInRange(slot.state);
    const isNeeded = (): boolean => table.slots.includes(slot);
    table.apply(slot, { type: "dial" });
    // Its Bluetooth id may have passed to another gun, whose link a dial would end.
    const taken = table.slots.some((other) => isConnected(other) && other.bleId === slot.bleId);
    const deservesRoom = !taken && (inRange || misses === 0) && !wastedRoom && budget.isFull();
    const donor = deservesRoom ? budget.donorFor(slot.rank) : undefined;
    if (donor) await parts.displace(donor);
    if (taken || !isNeeded() || budget.isRisky(slot.rank)) {
      return void table.apply(slot, { type: "failed" });
    }

    const { result, abandoned, prompted } = await dial(slot.bleId, { slot, isNeeded });
    if (result.status === "open") {
      const isOurs = isNeeded() && result.channel.identity.serial === slot.id;
      if (isOurs) return parts.adopt(slot, result.channel);
      await result.channel.close();
    }
    if (donor) table.apply(donor, { type: "hurry" });
    if (abandoned) return void table.apply(slot, { type: "abandoned" });
    if (inRange && !prompted && result.status === "unreachable") budget.refused();
    table.apply(slot, {
      type: "failed",
      hadDonor: donor !== undefined,
      roomToMake: budget.isFull() && budget.donorFor(slot.rank) !== undefined,
      bond: result.status === "open" || result.status === "unreachable" ? undefined : result.status,
    });
  }

  async function reach(
    bleId: string,
    isNeeded: () => boolean,
    retry = false,
  ): Promise<DialOutcome> {
    const rank = LINK_RANK.focused;
    if (!isNeeded() || !budget.mayDial(rank)) return UNREACHABLE;
    const crowded = budget.isFull() || (retry && budget.mayBeFull());
    const donor = crowded ? budget.donorFor(rank) : undefined;
    if (donor) await parts.displace(donor);
    const since = clock.elapsed();
    const { result, prompted } = await dial(bleId, { firm: true, isNeeded });
    if (result.status === "open") return result;
    if (donor) table.apply(donor, { type: "hurry" });
    if (result.status !== "unreachable") return result;
    if (prompted) return { status: "bondRefused" };
    // A quick failure is usually gone on the next try. A slow one is an absent gun or a full phone.
    const mayDiffer = clock.elapsed() - since < CONNECT_TIMEOUT_MS || budget.mayBeFull();
    return mayDiffer && !retry ? reach(bleId, isNeeded, true) : result;
  }

  return { connect, reach };
}
