import { EventEmitter } from "node:events";
import { createRequire } from "node:module";

const EVENTS = [
  "ScanEvent",
  "ReadEvent",
  "StateChangeEvent",
  "DisconnectionEvent",
  "RestoreStateEvent",
];
const PERMISSIONS = ["ACCESS_FINE_LOCATION", "BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"];
const byName = (names) => Object.fromEntries(names.map((name) => [name, name]));

/** The parts of React Native that the adapter touches; the newest phone fills them in. */
export const fakeReactNative = {
  Platform: { OS: "android", Version: 34 },
  PermissionsAndroid: { PERMISSIONS: byName(PERMISSIONS) },
};

const load = createRequire(import.meta.url);

/** A copy of the library's JavaScript for each phone, since it keeps one manager per process. */
function loadBlePlx(os, module, events) {
  class NativeEventEmitter {
    addListener(event, listener) {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    }
  }
  const NativeModules = { BlePlx: { ...byName(EVENTS), ...module } };
  // The library's CommonJS build asks Node for React Native, past Vitest's mocks.
  const exports = { Platform: { OS: os }, NativeModules, NativeEventEmitter };
  load.cache[load.resolve("react-native")] = { loaded: true, exports };
  for (const file of Object.keys(load.cache)) {
    if (file.includes("react-native-ble-plx")) delete load.cache[file];
  }
  return load("react-native-ble-plx/lib/commonjs");
}

let newest = loadBlePlx("android", {}, new EventEmitter());

/** A manager belongs to the phone that was made last before it. */
export const fakeBlePlx = {
  BleErrorCode: newest.BleErrorCode,
  ScanMode: newest.ScanMode,
  BleManager: new Proxy(class {}, { construct: (_, args) => new newest.BleManager(...args) }),
};

export function installPhone(phone, module, events) {
  newest = loadBlePlx(phone.os, module, events);
  Object.assign(fakeReactNative.Platform, { OS: phone.os, Version: phone.apiLevel });
  Object.assign(fakeReactNative.PermissionsAndroid, {
    check: async () => phone.granted,
    async requestMultiple(permissions) {
      phone.asked.push(permissions);
      phone.granted = phone.answer === "granted";
      return Object.fromEntries(permissions.map((permission) => [permission, phone.answer]));
    },
  });
}
