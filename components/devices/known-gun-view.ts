import { setpointsText } from "@/components/guns/setpoints-text";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { GunState } from "@/domain/guns/gun";
import type { PairedGun } from "@/domain/guns/paired-gun";

type GunValues = { reading: string | null; setTo: string | null };

/** What has never been reported is left out, so that it cannot read as 0. */
export function gunValuesView({ link, reading, setpoints }: GunState, wording: Wording): GunValues {
  const { t, format } = wording;
  const values =
    reading &&
    dotted(format.amount("voltage", reading.kV, 0), format.amount("current", reading.mA));
  const held = setpoints && setpointsText({ kV: setpoints.kV, mA: setpoints.mA }, wording);
  return {
    reading: values && link !== "live" ? t("devices.row.last", { values }) : values,
    setTo: held && t("devices.row.set", { values: held }),
  };
}

type GunSection = { key: "favourites" | "known"; pairedGuns: PairedGun[] };

export function gunSections(pairedGuns: readonly PairedGun[]): GunSection[] {
  const sections: GunSection[] = [
    { key: "favourites", pairedGuns: pairedGuns.filter((gun) => gun.favourite) },
    { key: "known", pairedGuns: pairedGuns.filter((gun) => !gun.favourite) },
  ];
  return sections.filter((section) => section.pairedGuns.length > 0);
}
