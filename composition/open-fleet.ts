import type { TimeSource } from "@/core/clock";
import type { Device } from "@/domain/catalogue/entries";
import type { Fleet } from "@/domain/guns/fleet";
import { createLinkedFleet } from "@/domain/guns/linked-fleet";
import type { Catalogue } from "@/domain/ports/catalogue";
import type { Radio } from "@/domain/ports/gun-link";
import { createProfilePort } from "@/infrastructure/profile/profile-port";

type FleetParts = { radio: Radio; devices: Catalogue<Device>; clock: TimeSource };

export function openFleet({ radio, devices, clock }: FleetParts): Fleet {
  const port = createProfilePort(radio.link, clock);
  return createLinkedFleet({ port, access: radio.access, devices, clock });
}
