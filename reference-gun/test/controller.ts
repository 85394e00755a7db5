import { EventEmitter } from "node:events";
import { createRequire } from "node:module";

const PACKET = { command: 1, data: 2, event: 4 };
const OPCODE = {
  disconnect: 0x0406,
  version: 0x1001,
  address: 0x1009,
  bufferSize: 0x2002,
  advert: 0x2008,
  scanResponse: 0x2009,
  advertise: 0x200a,
  scan: 0x200c,
  dial: 0x200d,
};
const HANDLE = [0x40, 0x00];
const ADVERTISE_MS = 20;

const sockets = [];
let link = null;

export const isAdvertising = () => sockets.some((one) => one.advertising);

function connect(central, peripheral) {
  link = [central, peripheral];
  central.dialling = false;
  peripheral.advertising = false;
  link.forEach((end, role) => {
    end.event(0x3e, 0x01, 0, ...HANDLE, role, 0, ...link[1 - role].address, 6, 0, 0, 0, 42, 0, 0);
  });
}

setInterval(() => {
  const advertiser = sockets.find((one) => one.advertising);
  for (const other of advertiser ? sockets : []) {
    if (other.dialling) return connect(other, advertiser);
    if (!other.scanning) continue;
    for (const [type, data] of [
      [0x00, advertiser.advert],
      [0x04, advertiser.scanResponse],
    ]) {
      other.event(0x3e, 0x02, 1, type, 0, ...advertiser.address, data.length, ...data, -55);
    }
  }
}, ADVERTISE_MS).unref();

const sized = (parameters) => parameters.subarray(1, 1 + parameters[0]);

/** Each gives the parameters of its Command Complete event. */
const COMMANDS = {
  [OPCODE.disconnect]: (_, [, , reason]) => {
    for (const end of link ?? []) end.event(0x05, 0, ...HANDLE, reason);
    link = null;
  },
  [OPCODE.version]: () => [9, 0, 0, 9, 0, 0, 0, 0],
  [OPCODE.address]: (socket) => socket.address,
  [OPCODE.bufferSize]: () => [27, 0, 8],
  [OPCODE.advert]: (socket, parameters) =>
    void Object.assign(socket, { advert: sized(parameters) }),
  [OPCODE.scanResponse]: (socket, parameters) =>
    void Object.assign(socket, { scanResponse: sized(parameters) }),
  [OPCODE.advertise]: (socket, [on]) => void Object.assign(socket, { advertising: on === 1 }),
  [OPCODE.scan]: (socket, [on]) => void Object.assign(socket, { scanning: on === 1 }),
  [OPCODE.dial]: (socket) => void Object.assign(socket, { dialling: true }),
};

/** A Bluetooth controller in memory: it takes a host's HCI packets, and carries one link. */
class MemorySocket extends EventEmitter {
  address = [sockets.push(this), 0, 0, 0, 0, 0xc0];
  advert = [];
  scanResponse = [];

  bindRaw() {}
  bindControl() {
    // The kernel's key store, which takes no HCI packets.
    this.write = () => {};
  }
  setFilter() {}
  start() {}
  stop() {}
  isDevUp = () => true;

  receive(...bytes) {
    setImmediate(() => this.emit("data", Buffer.from(bytes)));
  }

  event(code, ...parameters) {
    this.receive(PACKET.event, code, parameters.length, ...parameters);
  }

  write(packet) {
    if (packet[0] === PACKET.command) {
      const answer = COMMANDS[packet.readUInt16LE(1)]?.(this, packet.subarray(4));
      return this.event(0x0e, 1, packet[1], packet[2], 0, ...(answer ?? Buffer.alloc(8)));
    }
    // A host marks a packet's start with 0, and a controller with 2.
    const flags = packet[2] & 0x30 ? packet[2] : packet[2] | 0x20;
    link?.find((end) => end !== this).receive(PACKET.data, packet[1], flags, ...packet.subarray(3));
    this.event(0x13, 1, ...HANDLE, 1, 0);
  }
}

// Both libraries reach their controller through this package, so no test can touch a real radio.
const load = createRequire(__filename);
load.cache[load.resolve("@stoprocent/bluetooth-hci-socket")] = {
  loaded: true,
  exports: { loadDriver: () => MemorySocket },
};
