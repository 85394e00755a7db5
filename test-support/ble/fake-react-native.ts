import { EventEmitter } from "node:events";
import { createRequire } from "node:module";

const EVENTS = ["ScanEvent", "ReadEvent", "StateChangeEvent", "DisconnectionEvent"];
const PERMISSIONS = ["ACCESS_FINE_LOCATION", "BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"];
const byName = (names) => Object.fromEntries(names.map((name) => [name, name]));

export const nativeEvents = new EventEmitter().setMaxListeners(0);

/** The parts of React Native that the adapter and the library touch; each phone fills them in. */
export const fakeReactNative = {
  Platform: { OS: "android", Version: 34 },
  NativeModules: { BlePlx: byName(EVENTS) },
  PermissionsAndroid: { PERMISSIONS: byName(PERMISSIONS) },
  NativeEventEmitter: class {
    addListener(event, listener) {
      nativeEvents.on(event, listener);
      return { remove: () => nativeEvents.off(event, listener) };
    }
  },
};

// The library's CommonJS build asks Node for React Native, past Vitest's mocks.
const load = createRequire(import.meta.url);
load.cache[load.resolve("react-native")] = { loaded: true, exports: fakeReactNative };

export const realBlePlx = load("react-native-ble-plx/lib/commonjs");
