import type { TimeSource } from "@/core/clock";
import type { Fleet } from "@/domain/guns/fleet";
import { createLinkedFleet } from "@/domain/guns/linked-fleet";
import type { PairedGun } from "@/domain/guns/paired-gun";
import type { Catalogue } from "@/domain/ports/catalogue";
import type { Radio } from "@/domain/ports/gun-link";
import { createProfilePort } from "@/infrastructure/profile/profile-port";

type FleetParts = { radio: Radio; pairedGuns: Catalogue<PairedGun>; clock: TimeSource };

export function createFleet({ radio, pairedGuns, clock }: FleetParts): Fleet {
  const port = createProfilePort(radio.link, clock);
  return createLinkedFleet({ port, access: radio.access, pairedGuns, clock });
}
