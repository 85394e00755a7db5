import type { TimeSource } from "@/core/clock";
import { type Cancel, cancelAll } from "@/core/signal";
import type { NearbyGun } from "@/domain/guns/fleet";
import type { LinkSlot } from "@/domain/guns/links/link-slot";
import type { GunPort } from "@/domain/ports/gun-port";

const SEARCH_MS = 3000;
// After the first gun, the others that are in range advertise within this long.
const GATHER_MS = 500;

/** Bluetooth ids by serial; null when the radio cannot scan. */
type Sightings = ReadonlyMap<string, string> | null;

type Search = { done: Promise<Sightings>; abandon(): void };

export const slotOf = (
  slots: readonly LinkSlot[],
  { bleId, serial }: NearbyGun,
): LinkSlot | undefined =>
  slots.find((slot) => (serial ? slot.id === serial : slot.bleId === bleId));

/** Listens for known guns, so that no time goes into dialling one that is not there. */
export function searchFor(sought: readonly LinkSlot[], port: GunPort, clock: TimeSource): Search {
  const seen = new Map<string, string>();
  const cancels: Cancel[] = [];
  let finish: (sightings: Sightings) => void;
  const done = new Promise<Sightings>((resolve) => {
    finish = (sightings) => {
      cancelAll(cancels.splice(0));
      resolve(sightings);
    };
  });
  const abandon = (): void => finish(seen);

  cancels.push(
    clock.after(SEARCH_MS, abandon),
    port.scan(
      (nearby) => {
        const gun = slotOf(sought, nearby);
        if (!gun) return;
        if (seen.size === 0) cancels.push(clock.after(GATHER_MS, abandon));
        seen.set(gun.id, nearby.bleId);
        if (seen.size === sought.length) abandon();
      },
      () => finish(null),
    ),
  );
  return { done, abandon };
}
