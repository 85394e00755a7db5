import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createSignal } from "@/core/signal";

const NOTICE = { title: "Recording", text: "2 guns" };
const NOTIFY = "android.permission.POST_NOTIFICATIONS";

/** The library's own JavaScript, over a stand-in for its Java and for Android's rules on services. */
async function android({ level = 34 } = {}) {
  const tasks = new Map();
  const phone = { service: "none", starts: 0, crashes: [], shown: null, refusal: null };
  const request = vi.fn(async () => "denied");
  const native = {
    async start(options) {
      if (phone.refusal === "at once") throw new Error("ForegroundServiceStartNotAllowedException");
      phone.starts++;
      phone.service = "starting";
      setTimeout(() => {
        if (phone.refusal === "silently") {
          phone.service = "none";
          return;
        }
        phone.service = "running";
        phone.shown = options;
        tasks.get(options.taskName)()();
      }, 100);
    },
    async stop() {
      if (phone.service === "starting") phone.crashes.push("DidNotStartInTime");
      phone.service = "none";
    },
    async updateNotification(options) {
      phone.shown = options;
    },
  };
  vi.resetModules();
  vi.doMock("react-native", () => ({
    Platform: { OS: "android", Version: level },
    PermissionsAndroid: { request },
    AppRegistry: { registerHeadlessTask: (name, provider) => tasks.set(name, provider) },
    NativeModules: { RNBackgroundActions: native },
    NativeEventEmitter: class {
      addListener() {}
    },
  }));
  const { createRecordingService } = await import("../recording-service.android");
  const inFront = createSignal(true);
  return Object.assign(phone, {
    request,
    keepRunning: createRecordingService({ isInFront: inFront.get, onChange: inFront.watch }),
    show: inFront.set,
  });
}

const settle = () => vi.runAllTimersAsync();

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it("runs one connected-device service for a recording, and rewords its notice in place", async () => {
  const phone = await android();
  phone.keepRunning(NOTICE);
  phone.keepRunning({ ...NOTICE });
  await settle();
  expect(phone.shown).toMatchObject({
    taskDesc: "2 guns",
    foregroundServiceType: ["connectedDevice"],
    taskIcon: { name: "recording_notice", type: "drawable" },
  });
  phone.keepRunning({ ...NOTICE, text: "3 guns" });
  await settle();
  expect(phone).toMatchObject({ service: "running", starts: 1, shown: { taskDesc: "3 guns" } });
});

it("stops from the background", async () => {
  const phone = await android();
  phone.keepRunning(NOTICE);
  await settle();
  phone.show(false);
  phone.keepRunning(null);
  await settle();
  expect(phone.service).toBe("none");
});

it.each([
  [[NOTICE, null], "none"],
  [[NOTICE, null, NOTICE], "running"],
  [[NOTICE, null, NOTICE, null], "none"],
])("follows the last of the hurried calls %j without a crash", async (calls, service) => {
  for (const pause of [0, 30, 60, 150]) {
    const phone = await android();
    for (const notice of calls) {
      phone.keepRunning(notice);
      await vi.advanceTimersByTimeAsync(pause);
    }
    await settle();
    expect(phone).toMatchObject({ service, crashes: [] });
  }
});

it("waits until the app is visible before it starts", async () => {
  const phone = await android();
  phone.show(false);
  phone.keepRunning(NOTICE);
  await settle();
  expect(phone.starts).toBe(0);
  phone.show(true);
  await settle();
  expect(phone.service).toBe("running");
});

it("needs no runtime permission on Android 11", async () => {
  const phone = await android({ level: 30 });
  phone.keepRunning(NOTICE);
  await settle();
  expect(phone.service).toBe("running");
  expect(phone.request).not.toHaveBeenCalled();
});

it.each(["at once", "silently"])("tries again on return when refused %s", async (refusal) => {
  const phone = await android();
  phone.refusal = refusal;
  phone.keepRunning(NOTICE);
  await settle();
  expect(phone.service).toBe("none");
  phone.refusal = null;
  phone.show(false);
  phone.show(true);
  await settle();
  expect(phone.service).toBe("running");
});

it("asks once to show notices, and records whatever the answer", async () => {
  const phone = await android();
  for (const notice of [NOTICE, null, NOTICE]) {
    phone.keepRunning(notice);
    await settle();
  }
  expect(phone.request.mock.calls).toEqual([[NOTIFY]]);
  expect(phone.service).toBe("running");
});
