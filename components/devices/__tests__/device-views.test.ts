import { expect, it } from "vitest";
import { gunValuesView } from "@/components/devices/known-gun-view";
import { nearbyGunView } from "@/components/devices/nearby-view";
import { createWording } from "@/components/wording";

const wording = createWording({ locale: "de-DE", unitSystem: "metric" });

it("shows a gun's reading beside its setpoints, and nothing before it has reported", () => {
  const state = { link: "live", reading: { kV: 67.6, mA: 0.061 }, setpoints: { kV: 70, mA: 0.08 } };
  expect(gunValuesView(state, wording)).toEqual({
    reading: "68 kV · 0,061 mA",
    setTo: "set 70 kV · 0,080 mA",
  });
  expect(gunValuesView({ link: "offline", reading: null, setpoints: null }, wording)).toEqual({
    reading: null,
    setTo: null,
  });
});

it.each([
  [{ name: "PG", serial: "2041", rssi: -50 }, "PG · 2041", "Strong · -50\u00a0dBm"],
  [{ name: "PG 2041", serial: "2041", rssi: -72 }, "PG 2041", "Fair · -72\u00a0dBm"],
  [{ name: "", rssi: -91 }, "Unnamed gun", "Weak · -91\u00a0dBm"],
])("tells the scanned gun %o from others", (gun, title, detail) => {
  expect(nearbyGunView({ bleId: "x", ...gun }, wording)).toMatchObject({ title, detail });
});
