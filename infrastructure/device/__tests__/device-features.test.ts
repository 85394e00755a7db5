import { expect, it, vi } from "vitest";

const settle = () => new Promise((resolve) => setImmediate(resolve));

async function phoneWith({ os = "android", vibrator = true, settingsPages = true } = {}) {
  const phone = { felt: [], opened: [], screenOn: false, hasActivity: true };
  const tags = new Set();
  const needActivity = () => {
    if (!phone.hasActivity) throw new Error("The current activity is no longer available");
  };
  vi.resetModules();
  vi.doMock("react-native", () => ({
    AppState: {
      currentState: "active",
      addEventListener(_event, listener) {
        phone.become = listener;
      },
    },
  }));
  vi.doMock("expo-haptics", () => ({
    NotificationFeedbackType: { Success: "success", Warning: "warning", Error: "error" },
    async notificationAsync(type) {
      if (!vibrator) throw new Error("Haptics is not available");
      phone.felt.push(type);
    },
  }));
  vi.doMock("expo-linking", () => ({
    openSettings: async () => phone.opened.push("app"),
    async sendIntent(action) {
      if (os !== "android" || !settingsPages) throw new Error(`Could not launch ${action}`);
      phone.opened.push(action);
    },
  }));
  // As in ExpoKeepAwakeManager.kt: the window's flag changes only with the first and the last tag.
  vi.doMock("expo-keep-awake", () => ({
    async activateKeepAwakeAsync(tag) {
      needActivity();
      if (tags.size === 0) phone.screenOn = true;
      tags.add(tag);
    },
    async deactivateKeepAwake(tag) {
      needActivity();
      if (tags.delete(tag) && tags.size === 0) phone.screenOn = false;
    },
  }));
  vi.doMock("../outgoing-files", () => ({ outgoingFiles: {} }));
  vi.doMock("../share-pdf", () => ({ sharePdf() {} }));
  const { deviceFeatures } = await import("../device-features");
  return Object.assign(phone, deviceFeatures);
}

it("gives confirmation, failure and alert each their own feel", async () => {
  const phone = await phoneWith();
  phone.haptics.confirm();
  phone.haptics.fail();
  phone.haptics.alert();
  expect(phone.felt).toEqual(["success", "error", "warning"]);
});

it("carries on where the device cannot vibrate", async () => {
  const phone = await phoneWith({ vibrator: false });
  await expect(phone.haptics.fail()).resolves.toBeUndefined();
});

it.each([
  [{}, "app", "app"],
  [{}, "bluetooth", "android.settings.BLUETOOTH_SETTINGS"],
  [{}, "location", "android.settings.LOCATION_SOURCE_SETTINGS"],
  [{ settingsPages: false }, "location", "app"],
  [{ os: "ios" }, "bluetooth", "app"],
])("on a phone with %j, the link to %s opens %s", async (kind, page, opened) => {
  const phone = await phoneWith(kind);
  phone.openSystemSettings(page);
  await settle();
  expect(phone.opened).toEqual([opened]);
});

it("reports leaving once, at iOS's first sign of it, and not after a cancel", async () => {
  const phone = await phoneWith({ os: "ios" });
  const seen = [];
  const cancel = phone.foreground.onChange((inFront) => seen.push(inFront));
  phone.become("inactive");
  expect(seen).toEqual([false]);
  phone.become("background");
  phone.become("active");
  cancel();
  phone.become("background");
  expect(seen).toEqual([false, true]);
});

it.each([
  [[true, true], true],
  [[true, true, false], false],
  [[true, false, true], true],
])("after the calls %j the screen is held: %s", async (calls, held) => {
  const phone = await phoneWith();
  for (const on of calls) phone.wakefulness.keepScreenOn(on);
  await settle();
  expect(phone.screenOn).toBe(held);
});

it("holds the screen again when Android has replaced the activity", async () => {
  const phone = await phoneWith();
  phone.wakefulness.keepScreenOn(true);
  await settle();
  phone.become("background");
  phone.screenOn = false;
  phone.become("active");
  await settle();
  expect(phone.screenOn).toBe(true);
});

it("lets the screen go on return, if that was refused while away", async () => {
  const phone = await phoneWith();
  phone.wakefulness.keepScreenOn(true);
  await settle();
  phone.become("background");
  phone.hasActivity = false;
  phone.wakefulness.keepScreenOn(false);
  await settle();
  phone.hasActivity = true;
  phone.become("active");
  await settle();
  expect(phone.screenOn).toBe(false);
});
