import type { TimeSource } from "@/core/clock";
import { createSignal } from "@/core/signal";
import type { Fleet, ReleasedGuns } from "@/domain/guns/fleet";
import { createLinkedFleet } from "@/domain/guns/linked-fleet";
import type { PairedGun } from "@/domain/guns/paired-gun";
import type { Catalogue, Stored } from "@/domain/ports/catalogue";
import type { Radio } from "@/domain/ports/gun-link";
import { createProfilePort } from "@/infrastructure/profile/profile-port";

type FleetParts = {
  radio: Radio;
  pairedGuns: Catalogue<PairedGun>;
  /** Left out for a fleet that nobody can release a gun from. */
  released?: Stored<ReleasedGuns>;
  clock: TimeSource;
};

export const NONE_RELEASED: ReleasedGuns = { serials: [] };

export function createFleet({ radio, pairedGuns, released, clock }: FleetParts): Fleet {
  return createLinkedFleet({
    port: createProfilePort(radio.link, clock),
    access: radio.access,
    pairedGuns,
    released: released ?? { ...createSignal(NONE_RELEASED), update: () => Promise.resolve() },
    clock,
  });
}
