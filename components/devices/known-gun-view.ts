import { setpointsText } from "@/components/guns/setpoints-text";
import type { Wording } from "@/components/wording";
import type { Device } from "@/domain/catalogue/entries";
import type { GunState } from "@/domain/guns/gun";

type DeviceValues = { reading: string | null; setTo: string | null };

/** What has never been reported is left out, so that it cannot read as 0. */
export function deviceValuesView(
  { link, reading, setpoints }: GunState,
  wording: Wording,
): DeviceValues {
  const { t, format } = wording;
  const values =
    reading &&
    `${format.amount("voltage", reading.kV, 0)} · ${format.amount("milliamps", reading.mA)}`;
  const held = setpoints && setpointsText({ kV: setpoints.kV, mA: setpoints.mA }, wording);
  return {
    reading: values && link !== "live" ? t("devices.row.last", { values }) : values,
    setTo: held && t("devices.row.set", { values: held }),
  };
}

type DeviceSection = { key: "favourites" | "known"; devices: Device[] };

export function deviceSections(devices: readonly Device[]): DeviceSection[] {
  const sections: DeviceSection[] = [
    { key: "favourites", devices: devices.filter((device) => device.favourite) },
    { key: "known", devices: devices.filter((device) => !device.favourite) },
  ];
  return sections.filter((section) => section.devices.length > 0);
}
