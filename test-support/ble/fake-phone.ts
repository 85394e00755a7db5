import { EventEmitter } from "node:events";
import { vi } from "vitest";
import { takeDeviceDuties } from "@/composition/device-duties";
import { createServices } from "@/composition/services";
import { createEmitter } from "@/core/signal";
import { createVirtualClock } from "@/core/virtual-clock";
import { createBleRadio } from "@/infrastructure/ble/ble-radio";
import { createSimulatedBooth } from "@/infrastructure/simulator/booth";
import { connectDatabase } from "@/infrastructure/sqlite/migrations/migrate";
import { createRunArchive } from "@/infrastructure/sqlite/runs/run-archive";
import { installPhone } from "@/test-support/ble/fake-react-native";
import { createNativeBle } from "@/test-support/ble/native-ble";
import { createSleepyClock } from "@/test-support/ble/sleepy-clock";
import { pairedGunOf } from "@/test-support/gun-bench";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createTestDevice } from "@/test-support/test-device";

vi.mock("react-native", async () => (await import("./fake-react-native")).fakeReactNative);
vi.mock("react-native-ble-plx", async () => (await import("./fake-react-native")).fakeBlePlx);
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
  hidden: false,
  /** Links that iOS kept while the app was out of memory, by serial. */
  restored: [],
};

function createWorld(guns, autoReport) {
  const clock = createVirtualClock(Date.UTC(2027, 0, 11, 8));
  const booth = createSimulatedBooth({ clock, seed: 1, echoMs: 50 });
  for (const serial of guns) booth.addGun({ serial, autoReport });
  return { clock, booth };
}

/** The real adapter on the real library, above a fake native module. `beside` shares a booth. */
export function createPhone({ guns = [], autoReport = true, beside, ...settings } = {}) {
  const { clock, booth } = beside ?? createWorld(guns, autoReport);
  const phone = { ...USUAL_PHONE, gatt133: {}, bonds: {}, asked: [], ...settings };
  const appClock = createSleepyClock(clock, phone);
  const events = new EventEmitter().setMaxListeners(0);
  function emit(event, payload) {
    appClock.wake();
    // Events cross the bridge later, never inside the call that caused them.
    queueMicrotask(() => events.emit(event, payload));
  }
  const native = createNativeBle({ clock, appClock, booth, phone, emit });
  installPhone(phone, native.module, events);
  const listeners = (event) => events.listenerCount(event);
  const radio = createBleRadio(appClock);
  return { clock, appClock, booth, phone, native, emit, listeners, radio };
}

/** Ties the app to the phone's screen and service. The function hides and shows the app. */
function attachDevice(services, { phone, appClock }) {
  const changes = createEmitter();
  takeDeviceDuties(services, {
    foreground: { isInFront: () => !phone.hidden, onChange: changes.on },
    wakefulness: {
      keepScreenOn() {},
      keepRunning: (notice) => Object.assign(phone, { notice, service: notice !== null }),
    },
  });
  return (hidden) => {
    phone.hidden = hidden;
    appClock.wake();
    changes.emit(!hidden);
  };
}

/** The whole app on that phone and real SQLite, with `known` of its guns paired. */
export async function launchPhoneApp({ known, sql = connectNodeSqlite(), ...options } = {}) {
  const rig = createPhone(options);
  const { appClock: clock, radio, booth } = rig;
  const storage = await createTestDevice(sql).load();
  const services = await createServices({ clock, storage, radio, files: { removeAll() {} } });
  const setHidden = attachDevice(services, rig);
  const workspace = services.workspace.get();
  const know = (serial) => workspace.pairedGuns.save(pairedGunOf(booth.gun(serial)));
  await Promise.all((known ?? options.guns ?? []).map(know));
  await rig.clock.play(0);
  const linkOf = (serial) => workspace.fleet.gun(serial).state.get().link;
  // The workspace's own archive lays open runs over what is stored; this one reads the disk alone.
  const archive = createRunArchive({ database: await connectDatabase(sql), isDemo: 0 }, () => {});
  return { ...rig, ...workspace, sql, archive, know, linkOf, setHidden };
}
