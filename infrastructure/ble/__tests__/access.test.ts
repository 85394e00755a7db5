import { describe, expect, it } from "vitest";
import { createBleRadio as createWebRadio } from "@/infrastructure/ble/ble-radio.web";
import { createPhone, launchPhoneApp, PLATFORMS } from "@/test-support/ble/fake-phone";

async function scanOn(settings) {
  const app = await launchPhoneApp({ guns: ["A"], known: [], ...settings });
  app.fleet.scan();
  await app.clock.play(1000);
  return app;
}

describe("the first scan", () => {
  it.each(PLATFORMS)("is the first use of Bluetooth on %s", async (os) => {
    const { clock, fleet, native, phone } = await launchPhoneApp({ os, granted: false });
    fleet.recheck();
    await clock.play(60_000);
    expect([native.log.clients, phone.asked]).toEqual([0, []]);
  });

  it.each([
    [30, ["ACCESS_FINE_LOCATION"]],
    [31, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]],
  ])("on Android API %i asks for %j", async (apiLevel, permissions) => {
    const { phone, fleet } = await scanOn({ apiLevel, granted: false });
    expect(phone.asked).toEqual([permissions]);
    expect(fleet.scanState.get().nearby).toMatchObject([{ serial: "A" }]);
  });

  it.each([
    ["denied", { granted: false, answer: "denied" }],
    ["blocked", { granted: false, answer: "never_ask_again" }],
    ["blocked", { os: "ios", state: "Unauthorized" }],
    ["off", { state: "PoweredOff" }],
    ["off", { os: "ios", state: "PoweredOff" }],
    ["locationOff", { apiLevel: 30, locationOn: false }],
    ["unsupported", { state: "Unsupported", granted: false, answer: "denied" }],
    ["unsupported", { os: "ios", state: "Unsupported" }],
  ])("ends as %s on %j", async (status, settings) => {
    const { fleet } = await scanOn(settings);
    expect(fleet.radioStatus.get()).toBe(status);
    expect(fleet.scanState.get()).toEqual({ scanning: false, failed: false, nearby: [] });
  });

  it("waits on iOS until the user has answered the prompt", async () => {
    const { clock, fleet, native } = await scanOn({ os: "ios", state: "Unknown" });
    expect(native.log.scanStarts).toEqual([]);
    native.setState("PoweredOn");
    await clock.play(1000);
    expect(fleet.scanState.get().nearby).toHaveLength(1);
  });

  it("is not set back on iOS by a late answer from before the radio had started", async () => {
    const { clock, radio, emit } = createPhone({ os: "ios" });
    await radio.access.check();
    emit("StateChangeEvent", "Unknown");
    await clock.play(0);
    expect(radio.access.status.get()).toBe("ready");
  });

  it.each(PLATFORMS)("ends on %s when Bluetooth goes off", async (os) => {
    const { clock, fleet, native } = await scanOn({ os });
    native.setState("PoweredOff");
    await clock.play(0);
    expect([fleet.radioStatus.get(), fleet.scanState.get().scanning]).toEqual(["off", false]);
  });

  it("fails openly when Android refuses it for no reason that a banner names", async () => {
    const { clock, fleet, native } = await launchPhoneApp();
    native.log.scanStarts.push(0, 0, 0, 0, 0);
    fleet.scan();
    await clock.play(0);
    expect(fleet.scanState.get()).toEqual({ scanning: false, failed: true, nearby: [] });
  });
});

describe("known guns", () => {
  it("raise no dialog at launch, and connect once permission is given in Settings", async () => {
    const { clock, fleet, phone, linkOf } = await launchPhoneApp({ guns: ["A"], granted: false });
    await clock.play(5000);
    expect([fleet.radioStatus.get(), phone.asked, linkOf("A")]).toEqual(["denied", [], "offline"]);
    phone.granted = true;
    fleet.recheck();
    await clock.play(2000);
    expect([fleet.radioStatus.get(), linkOf("A")]).toEqual(["ready", "live"]);
  });

  it("connect with location off, which only a scan needs", async () => {
    const settings = { guns: ["A", "B"], apiLevel: 30, locationOn: false };
    const { clock, fleet, linkOf } = await launchPhoneApp(settings);
    await clock.play(3000);
    expect([fleet.radioStatus.get(), linkOf("A"), linkOf("B")]).toEqual([
      "locationOff",
      "live",
      "live",
    ]);
  });
});

it("a browser has no Bluetooth", async () => {
  expect(await createWebRadio(createPhone().clock).access.request()).toBe("unsupported");
});
