import { vi } from "vitest";
import { createServices } from "@/composition/services";
import { createVirtualClock } from "@/core/virtual-clock";
import { createBleRadio } from "@/infrastructure/ble/ble-radio";
import { createSimulatedBooth } from "@/infrastructure/simulator/booth";
import { connectDatabase } from "@/infrastructure/sqlite/migrations/migrate";
import { createRunArchive } from "@/infrastructure/sqlite/runs/run-archive";
import { fakeReactNative, nativeEvents, realBlePlx } from "@/test-support/ble/fake-react-native";
import { createNativeBle } from "@/test-support/ble/native-ble";
import { pairedGunOf } from "@/test-support/gun-bench";
import { connectNodeSqlite } from "@/test-support/node-sqlite";

vi.mock("react-native", async () => (await import("./fake-react-native")).fakeReactNative);
vi.mock("react-native-ble-plx", async () => {
  const { BleErrorCode, BleManager, ScanMode } = (await import("./fake-react-native")).realBlePlx;
  return { BleErrorCode, BleManager, ScanMode };
});
// Metro picks the twin by platform; here the phone under test does.
vi.mock("@/infrastructure/ble/permissions", async (importOriginal) => {
  const { Platform } = (await import("./fake-react-native")).fakeReactNative;
  const ios = await importOriginal();
  const android = await import("@/infrastructure/ble/permissions.android");
  return {
    get blePermissions() {
      return (Platform.OS === "android" ? android : ios).blePermissions;
    },
  };
});

export const PLATFORMS = ["android", "ios"];

const USUAL_PHONE = {
  os: "android",
  apiLevel: 34,
  state: "PoweredOn",
  granted: true,
  /** What the user says to Android's permission dialog. */
  answer: "granted",
  locationOn: true,
  linkLimit: 16,
  /** `hang`, `fail`, or `dropOldest`. */
  pastLimit: "hang",
  deaf: false,
  discoveryHangs: false,
};

/** The real adapter on the real library, above a fake native module. */
export function createPhone({ guns = [], autoReport = true, ...settings } = {}) {
  const clock = createVirtualClock(Date.UTC(2027, 0, 11, 8));
  const booth = createSimulatedBooth({ clock, seed: 1, echoMs: 50 });
  for (const serial of guns) booth.addGun({ serial, autoReport });
  const phone = { ...USUAL_PHONE, gatt133: {}, asked: [], ...settings };

  nativeEvents.removeAllListeners();
  // Events cross the bridge later, never inside the call that caused them.
  const emit = (event, payload) => queueMicrotask(() => nativeEvents.emit(event, payload));
  const native = createNativeBle({ clock, booth, phone, emit });
  realBlePlx.BleManager.sharedInstance = null;
  Object.assign(fakeReactNative.NativeModules.BlePlx, native.module);
  Object.assign(fakeReactNative.Platform, { OS: phone.os, Version: phone.apiLevel });
  Object.assign(fakeReactNative.PermissionsAndroid, {
    check: async () => phone.granted,
    async requestMultiple(permissions) {
      phone.asked.push(permissions);
      phone.granted = phone.answer === "granted";
      return Object.fromEntries(permissions.map((permission) => [permission, phone.answer]));
    },
  });

  const listeners = (event) => nativeEvents.listenerCount(event);
  return { clock, booth, phone, native, emit, listeners, radio: createBleRadio(clock) };
}

/** The whole app on that phone and real SQLite, with `known` of its guns paired. */
export async function launchPhoneApp({ known, ...options } = {}) {
  const rig = createPhone(options);
  const { clock, radio, booth } = rig;
  const sql = connectNodeSqlite();
  const services = await createServices({ clock, sql, radio, files: { removeAll() {} } });
  const workspace = services.workspace.get();
  const know = (serial) => workspace.pairedGuns.save(pairedGunOf(booth.gun(serial)));
  await Promise.all((known ?? options.guns ?? []).map(know));
  const linkOf = (serial) => workspace.fleet.gun(serial).state.get().link;
  // The workspace's own archive lays open runs over what is stored; this one reads the disk alone.
  const archive = createRunArchive({ database: await connectDatabase(sql), isDemo: 0 }, () => {});
  return { ...rig, ...workspace, archive, know, linkOf };
}
