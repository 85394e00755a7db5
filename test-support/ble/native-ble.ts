import { fromByteArray, toByteArray } from "base64-js";
import { repeatEvery } from "@/core/clock";
import { encodeAdvert, GUN_GATT } from "@/infrastructure/profile/codec";
import { createNativeBonds } from "@/test-support/ble/native-bonds";

const CODE = { cancelled: 2, off: 102, refused: 101, disconnected: 201, connected: 203 };
const NOT_CONNECTED = 205;
const WRITE_FAILED = 401;
const NOT_DISCOVERED = 303;
const UNKNOWN_DEVICE = 204;
const ADVERTISE_MS = 200;
const CONNECT_MS = 100;
const MONITOR_READY_MS = 30;
const HANG_UP_MS = 40;

const errorJson = (errorCode, more = {}) => JSON.stringify({ errorCode, ...more });
const nativeError = (errorCode, more = {}) => new Error(errorJson(errorCode, more));

/**
 * The native half of react-native-ble-plx, with simulated guns in range. The library's own
 * JavaScript runs on top of it. `phone` is read live, so a test can change it at any time.
 */
export function createNativeBle({ clock, appClock, booth, phone, emit }) {
  const android = phone.os === "android";
  const links = new Map();
  const monitors = new Map();
  const hangingUp = new Set();
  const scans = [];
  const log = { scanStarts: [], dials: [], dialsWhileScanning: 0, clients: 0, prompts: 0 };
  const bonds = createNativeBonds({ clock, phone, log });
  let dials = [];
  let serving = false;

  // A gun that is connected, here or to another phone, does not advertise.
  const inRange = () =>
    booth.guns().filter((gun) => gun.switches.get().powered && !gun.isConnected());
  const monitorsOf = (id) => [...monitors].filter(([, monitor]) => monitor.id === id);

  function deliver(id, value) {
    for (const [transaction, monitor] of monitorsOf(id)) {
      if (monitor.ready) emit("ReadEvent", [null, { deviceID: id, value }, transaction]);
    }
  }

  function endMonitor(transaction, code) {
    const monitor = monitors.get(transaction);
    if (!monitors.delete(transaction)) return;
    // iOS sends a monitor's error as an event, and then rejects it as cancelled as well.
    if (!android && code !== CODE.cancelled)
      emit("ReadEvent", [errorJson(code), null, transaction]);
    monitor.reject(nativeError(android ? code : CODE.cancelled));
  }

  function endLink(id) {
    links.get(id).gun.connectTo(null);
    links.delete(id);
    for (const [transaction] of monitorsOf(id)) endMonitor(transaction, CODE.disconnected);
    emit("DisconnectionEvent", [null, { id }]);
  }

  function dropDial(dial, error) {
    dials = dials.filter((other) => other !== dial);
    dial.stopTimeout();
    dial.reject(error);
  }

  function failDial(dial, error) {
    dropDial(dial, error);
    emit("DisconnectionEvent", [null, { id: dial.id }]);
  }

  /** Android answers at once, and still calls the device connected until its queue gets to it. */
  async function cancelOnAndroid(id, dial) {
    if (dial) failDial(dial, nativeError(CODE.cancelled));
    else if (links.has(id)) {
      endLink(id);
      hangingUp.add(id);
      clock.after(HANG_UP_MS, () => hangingUp.delete(id));
    } else throw nativeError(NOT_CONNECTED);
    return { id };
  }

  /** iOS answers once the link is down. It rejects for a dial, which it drops without an event. */
  async function cancelOnIos(id, dial) {
    const link = links.get(id);
    if (!link) {
      if (dial) dropDial(dial, nativeError(CODE.cancelled));
      throw nativeError(CODE.cancelled);
    }
    await new Promise((resolve) => clock.after(HANG_UP_MS, resolve));
    if (links.get(id) === link) endLink(id);
    return { id };
  }

  /** Android's scan and transaction calls give a promise, and those of iOS nothing. */
  const done = () => (android ? Promise.resolve(null) : undefined);

  function startScan(service, options) {
    // A second scan replaces the first on iOS, and leaks it on Android.
    if (!android) scans.pop()?.();
    const refusal = scanRefusal();
    if (refusal) return emit("ScanEvent", [errorJson(refusal), null]);
    log.scanStarts.push(clock.elapsed());
    const reported = new Set();
    // iOS ignores `allowDuplicates` for an app that is out of sight.
    const repeats = () => android || (options.allowDuplicates && !phone.hidden);
    const tick = () => service === GUN_GATT.service && advertise(reported, repeats());
    scans.push(repeatEvery(clock, ADVERTISE_MS, tick));
  }

  function tryDial(dial) {
    const gun = inRange().find((one) => one.bleId === dial.id);
    if (!gun) return;
    const bondFault = bonds.connectFault(gun.serial);
    if (bondFault) return failDial(dial, nativeError(CODE.disconnected, bondFault));
    const full = links.size >= phone.linkLimit;
    if (full && phone.pastLimit === "hang") return;
    if ((full && phone.pastLimit === "fail") || phone.gatt133[gun.serial]-- > 0) {
      return failDial(dial, nativeError(CODE.disconnected, { androidErrorCode: 133 }));
    }
    if (full) endLink([...links.keys()][0]);
    dials = dials.filter((other) => other !== dial);
    dial.stopTimeout();
    link(gun);
    appClock.wake();
    dial.resolve({ id: dial.id });
  }

  function link(gun) {
    links.set(gun.bleId, { gun, discovered: false });
    gun.connectTo({
      notify: (frame) => deliver(gun.bleId, fromByteArray(frame)),
      onDropped: () => endLink(gun.bleId),
    });
  }

  // Android's connects share one queue, so only the oldest gets anywhere.
  function serveDials() {
    for (const dial of android ? dials.slice(0, 1) : dials) tryDial(dial);
    if (dials.length > 0) clock.after(CONNECT_MS, serveDials);
    else serving = false;
  }

  function scanRefusal() {
    if (phone.state !== "PoweredOn") return CODE.off;
    if (android && !phone.granted) return CODE.refused;
    if (android && phone.apiLevel <= 30 && !phone.locationOn) return 601;
    const recent = log.scanStarts.filter((at) => at > clock.elapsed() - 30_000);
    return android && recent.length >= 5 ? 600 : null;
  }

  function advertise(reported, repeats) {
    for (const { bleId: id, name, serial } of phone.deaf ? [] : inRange()) {
      if (reported.has(id) && !repeats) continue;
      reported.add(id);
      const manufacturerData = fromByteArray(encodeAdvert(serial));
      emit("ScanEvent", [null, { id, localName: name, rssi: -60, manufacturerData }]);
    }
  }

  function readyLink(id, service) {
    const link = links.get(id);
    if (!link) throw nativeError(NOT_CONNECTED);
    if (!link.discovered || service !== GUN_GATT.service) throw nativeError(NOT_DISCOVERED);
    return link;
  }

  const module = {
    createClient(restoreIdentifier) {
      log.clients += 1;
      const kept = restoreIdentifier ? phone.restored.map(booth.gun) : [];
      kept.forEach(link);
      const connectedPeripherals = kept.map(({ bleId }) => ({ id: bleId }));
      emit("RestoreStateEvent", kept.length > 0 ? { connectedPeripherals } : null);
    },
    state: async () => phone.state,
    startDeviceScan([service], options) {
      startScan(service, options);
      return done();
    },
    stopDeviceScan() {
      scans.pop()?.();
      return done();
    },
    isDeviceConnected: async (id) => links.has(id) || hangingUp.has(id),
    connectToDevice: (id, { timeout }) =>
      new Promise((resolve, reject) => {
        log.dials.push(id);
        if (scans.length > 0) log.dialsWhileScanning += 1;
        if (phone.state !== "PoweredOn") return reject(nativeError(CODE.off));
        if (links.has(id)) return android ? reject(nativeError(CODE.connected)) : resolve({ id });
        // iOS dials only ids that it has handed out itself.
        if (!android && !booth.guns().some((gun) => gun.bleId === id)) {
          return reject(nativeError(UNKNOWN_DEVICE));
        }
        const giveUp = () => failDial(dial, nativeError(CODE.cancelled));
        // The timeout is the library's own, so on iOS it sleeps with the app.
        const stopTimeout = timeout
          ? (android ? clock : appClock).after(timeout, giveUp)
          : () => {};
        const dial = { id, resolve, reject, stopTimeout };
        dials.push(dial);
        if (!serving) clock.after(CONNECT_MS, serveDials);
        serving = true;
      }),
    cancelDeviceConnection(id) {
      const dial = dials.find((one) => one.id === id);
      return android ? cancelOnAndroid(id, dial) : cancelOnIos(id, dial);
    },
    async discoverAllServicesAndCharacteristicsForDevice(id) {
      if (!links.has(id)) throw nativeError(NOT_CONNECTED);
      if (phone.discoveryHangs) await new Promise(() => {});
      links.get(id).discovered = true;
      return { id };
    },
    servicesForDevice: async () => [{ uuid: GUN_GATT.service }],
    monitorCharacteristicForDevice: (id, service, characteristic, transaction) =>
      new Promise((_, reject) => {
        readyLink(id, service);
        const monitor = { id, reject, ready: false };
        monitors.set(transaction, monitor);
        clock.after(MONITOR_READY_MS, () => {
          monitor.ready = characteristic === GUN_GATT.reports;
        });
      }),
    cancelTransaction(transaction) {
      endMonitor(transaction, CODE.cancelled);
      return done();
    },
    async writeCharacteristicForDevice(id, service, characteristic, value) {
      const { gun } = readyLink(id, service);
      const fault = await bonds.secure(gun.serial);
      if (fault) throw nativeError(WRITE_FAILED, fault);
      readyLink(id, service);
      const frame = toByteArray(value);
      if (characteristic === GUN_GATT.commands) gun.receive(frame.subarray(0, 20));
      return { deviceID: id, value };
    },
  };

  return {
    module,
    log,
    answerPrompt: bonds.answer,
    scans: () => scans.length,
    dials: () => dials.length,
    links: () => links.size,
    transactionsOf: (id) => monitorsOf(id).map(([transaction]) => transaction),
    /** Sends any value, as base64 or null, to this gun's monitors. */
    deliver,
    setState(state) {
      phone.state = state;
      emit("StateChangeEvent", state);
      if (state === "PoweredOn") return;
      for (const dial of dials) failDial(dial, nativeError(CODE.off));
      for (const id of [...links.keys()]) endLink(id);
      for (const stop of scans.splice(0)) {
        stop();
        emit("ScanEvent", [errorJson(CODE.off), null]);
      }
    },
  };
}
