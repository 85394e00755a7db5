import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { IconId } from "@/design-system";
import type { NearbyGun } from "@/domain/guns/fleet";

const STRONG_FROM_DBM = -65;
const FAIR_FROM_DBM = -80;

const BARS = {
  strong: "signal-cellular-alt",
  fair: "signal-cellular-alt-2-bar",
  weak: "signal-cellular-alt-1-bar",
} as const;

type NearbyGunView = { title: string; detail: string; icon: IconId };

export function nearbyGunView({ name, serial, rssi }: NearbyGun, { t }: Wording): NearbyGunView {
  const strength = rssi >= STRONG_FROM_DBM ? "strong" : rssi >= FAIR_FROM_DBM ? "fair" : "weak";
  // Guns of one model may all advertise the same name.
  const title = dotted(name, serial && !name.includes(serial) && serial);
  return {
    title: title || t("devices.scan.unnamed"),
    detail: t("devices.scan.signal", { strength: t(`devices.scan.${strength}`), rssi }),
    icon: BARS[strength],
  };
}
