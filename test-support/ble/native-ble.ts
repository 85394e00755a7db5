import { fromByteArray, toByteArray } from "base64-js";
import { repeatEvery } from "@/core/clock";
import { encodeAdvert, GUN_GATT } from "@/infrastructure/profile/codec";

const CODE = { cancelled: 2, off: 102, refused: 101, disconnected: 201, connected: 203 };
const NOT_CONNECTED = 205;
const NOT_DISCOVERED = 303;
const ADVERTISE_MS = 200;
const CONNECT_MS = 100;
const MONITOR_READY_MS = 30;

const errorJson = (errorCode, more = {}) => JSON.stringify({ errorCode, ...more });
const nativeError = (errorCode, more = {}) => new Error(errorJson(errorCode, more));

/**
 * The native half of react-native-ble-plx, with simulated guns in range. The library's own
 * JavaScript runs on top of it. `phone` is read live, so a test can change it at any time.
 */
export function createNativeBle({ clock, booth, phone, emit }) {
  const android = phone.os === "android";
  const links = new Map();
  const monitors = new Map();
  const scans = [];
  const log = { scanStarts: [], dials: [], dialsWhileScanning: 0, clients: 0 };
  let dials = [];
  let serving = false;

  const inRange = () => booth.guns().filter((gun) => gun.switches.get().powered);
  const monitorsOf = (id) => [...monitors].filter(([, monitor]) => monitor.id === id);

  function deliver(id, value) {
    for (const [transaction, monitor] of monitorsOf(id)) {
      if (monitor.ready) emit("ReadEvent", [null, { deviceID: id, value }, transaction]);
    }
  }

  function endMonitor(transaction, code) {
    monitors.get(transaction)?.reject(nativeError(code));
    monitors.delete(transaction);
  }

  function endLink(id) {
    links.get(id).gun.connectTo(null);
    links.delete(id);
    for (const [transaction] of monitorsOf(id)) endMonitor(transaction, CODE.disconnected);
    emit("DisconnectionEvent", [null, { id }]);
  }

  function failDial(dial, error) {
    dials = dials.filter((other) => other !== dial);
    dial.stopTimeout();
    dial.reject(error);
    emit("DisconnectionEvent", [null, { id: dial.id }]);
  }

  function tryDial(dial) {
    const gun = inRange().find((one) => one.bleId === dial.id);
    if (!gun) return;
    const full = links.size >= phone.linkLimit;
    if (full && phone.pastLimit === "hang") return;
    if ((full && phone.pastLimit === "fail") || phone.gatt133[gun.serial]-- > 0) {
      return failDial(dial, nativeError(CODE.disconnected, { androidErrorCode: 133 }));
    }
    if (full) endLink([...links.keys()][0]);
    dials = dials.filter((other) => other !== dial);
    dial.stopTimeout();
    links.set(dial.id, { gun, discovered: false });
    gun.connectTo({
      notify: (frame) => deliver(dial.id, fromByteArray(frame)),
      onDropped: () => endLink(dial.id),
    });
    dial.resolve({ id: dial.id });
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
      if (links.has(id) || (reported.has(id) && !repeats)) continue;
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
    createClient: () => void log.clients++,
    state: async () => phone.state,
    async startDeviceScan([service], options) {
      const refusal = scanRefusal();
      if (refusal) return emit("ScanEvent", [errorJson(refusal), null]);
      log.scanStarts.push(clock.elapsed());
      const reported = new Set();
      const repeats = android || options.allowDuplicates;
      const tick = () => service === GUN_GATT.service && advertise(reported, repeats);
      scans.push(repeatEvery(clock, ADVERTISE_MS, tick));
    },
    // Only the newest scan can be stopped: an older one leaks.
    stopDeviceScan: async () => scans.pop()?.(),
    isDeviceConnected: async (id) => links.has(id),
    connectToDevice: (id, { timeout }) =>
      new Promise((resolve, reject) => {
        log.dials.push(id);
        if (scans.length > 0) log.dialsWhileScanning += 1;
        if (phone.state !== "PoweredOn") return reject(nativeError(CODE.off));
        if (links.has(id)) return reject(nativeError(CODE.connected));
        const giveUp = () => failDial(dial, nativeError(CODE.cancelled));
        const stopTimeout = timeout ? clock.after(timeout, giveUp) : () => {};
        const dial = { id, resolve, reject, stopTimeout };
        dials.push(dial);
        if (!serving) clock.after(CONNECT_MS, serveDials);
        serving = true;
      }),
    async cancelDeviceConnection(id) {
      const dial = dials.find((one) => one.id === id);
      if (dial) failDial(dial, nativeError(CODE.cancelled));
      else if (links.has(id)) endLink(id);
      else throw nativeError(NOT_CONNECTED);
      return { id };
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
    cancelTransaction: async (transaction) => endMonitor(transaction, CODE.cancelled),
    async writeCharacteristicForDevice(id, service, characteristic, value) {
      const { gun } = readyLink(id, service);
      const frame = toByteArray(value);
      if (characteristic === GUN_GATT.commands) gun.receive(frame.subarray(0, 20));
      return { deviceID: id, value };
    },
  };

  return {
    module,
    log,
    scans: () => scans.length,
    links: () => links.size,
    transactionsOf: (id) => monitorsOf(id).map(([transaction]) => transaction),
    /** Sends any value, as base64 or null, to this gun's monitors. */
    deliver,
    setState(state) {
      phone.state = state;
      if (state !== "PoweredOn") {
        for (const dial of dials) failDial(dial, nativeError(CODE.off));
        for (const id of [...links.keys()]) endLink(id);
      }
      emit("StateChangeEvent", state);
    },
  };
}
