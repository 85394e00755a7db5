import {
  type GunIdentity,
  type Reading,
  SETPOINT_FIELDS,
  SETPOINT_MAXIMA,
  type Setpoints,
} from "@/domain/guns/gun";
import type { Command, Echo } from "@/domain/ports/gun-port";

// Every byte of docs/gun-profile.md is in this file, and nowhere else.

export const GUN_GATT = {
  service: "c0a70001-6b1d-4f5e-9a34-7d2e8c51b9f0",
  commands: "c0a70002-6b1d-4f5e-9a34-7d2e8c51b9f0",
  reports: "c0a70003-6b1d-4f5e-9a34-7d2e8c51b9f0",
};

export type GunFrame =
  | { kind: "identity"; identity: GunIdentity }
  | { kind: "reading"; reading: Reading }
  | { kind: "setpoints"; setpoints: Setpoints }
  | { kind: "echo"; echo: Echo };

export type AppFrame = { kind: "request" } | { kind: "command"; command: Command };

export const BOOT_SPAN = 2 ** 16;
export const TICK_SPAN = 2 ** 32;

const IDENTITY = 0x01;
const READING = 0x02;
const SETPOINTS = 0x03;
const ECHO = 0x04;
const REQUEST = 0x10;
const COMMAND = 0x11;
const COMPANY_ID = 0xffff;
const SERIAL = /^[!-~]{1,12}$/;

const wordAt = (bytes: Uint8Array, at: number): number =>
  (bytes[at] ?? 0) | ((bytes[at + 1] ?? 0) << 8);

/** A value too large for its field saturates, so that it is dropped instead of wrapping round. */
function putWord(bytes: Uint8Array, at: number, value: number): void {
  const word = value >= 0 && value < 0xffff ? Math.round(value) : 0xffff;
  bytes[at] = word;
  bytes[at + 1] = word >> 8;
}

function blankFrame(type: number, length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  bytes[0] = type;
  return bytes;
}

function serialAt(bytes: Uint8Array, at: number): string | null {
  const serial = String.fromCharCode(...bytes.subarray(at, at + 13));
  return SERIAL.test(serial) ? serial : null;
}

function withSerial(head: Uint8Array, serial: string): Uint8Array {
  if (!SERIAL.test(serial)) throw new Error(`A serial is 1 to 12 ASCII characters: "${serial}"`);
  return Uint8Array.of(...head, ...[...serial].map((letter) => letter.charCodeAt(0)));
}

function setpointsAt(bytes: Uint8Array, at: number): Setpoints | null {
  const setpoints = {
    kV: wordAt(bytes, at) / 10,
    mA: wordAt(bytes, at + 2) / 1000,
    powderFlowPct: wordAt(bytes, at + 4),
    airFlowM3h: wordAt(bytes, at + 6) / 100,
  };
  const inRange = SETPOINT_FIELDS.every((field) => setpoints[field] <= SETPOINT_MAXIMA[field]);
  return inRange ? setpoints : null;
}

function withSetpoints(bytes: Uint8Array, at: number, setpoints: Partial<Setpoints>): Uint8Array {
  putWord(bytes, at, (setpoints.kV ?? 0) * 10);
  putWord(bytes, at + 2, (setpoints.mA ?? 0) * 1000);
  putWord(bytes, at + 4, setpoints.powderFlowPct ?? 0);
  putWord(bytes, at + 6, (setpoints.airFlowM3h ?? 0) * 100);
  return bytes;
}

function decodeReading(bytes: Uint8Array): GunFrame | null {
  const kV = wordAt(bytes, 7) / 10;
  const mA = wordAt(bytes, 9) / 1000;
  const powderGs = wordAt(bytes, 11) / 100;
  const airM3h = wordAt(bytes, 13) / 100;
  const powerW = wordAt(bytes, 15) / 10;
  if (kV > 120 || mA > 0.5 || powderGs > 100 || airM3h > 200 || powerW > 5000) return null;
  const boot = wordAt(bytes, 1);
  const tickMs = wordAt(bytes, 3) + wordAt(bytes, 5) * 0x10000;
  return { kind: "reading", reading: { boot, tickMs, kV, mA, powderGs, airM3h, powerW } };
}

function encodeReading(reading: Reading): Uint8Array {
  const bytes = blankFrame(READING, 17);
  putWord(bytes, 1, reading.boot);
  putWord(bytes, 3, reading.tickMs & 0xffff);
  putWord(bytes, 5, reading.tickMs >>> 16);
  putWord(bytes, 7, reading.kV * 10);
  putWord(bytes, 9, reading.mA * 1000);
  putWord(bytes, 11, reading.powderGs * 100);
  putWord(bytes, 13, reading.airM3h * 100);
  putWord(bytes, 15, reading.powerW * 10);
  return bytes;
}

function decodeIdentity(bytes: Uint8Array): GunFrame | null {
  const serial = serialAt(bytes, 8);
  if (serial === null) return null;
  const firmware = bytes.subarray(1, 4).join(".");
  const maxKV = wordAt(bytes, 4) / 10;
  const maxMA = wordAt(bytes, 6) / 1000;
  return { kind: "identity", identity: { serial, firmware, maxKV, maxMA } };
}

function encodeIdentity(identity: GunIdentity): Uint8Array {
  const head = blankFrame(IDENTITY, 8);
  head.set(identity.firmware.split(".").map(Number), 1);
  putWord(head, 4, identity.maxKV * 10);
  putWord(head, 6, identity.maxMA * 1000);
  return withSerial(head, identity.serial);
}

/** Null for a frame of the wrong length, of an unknown type or with a value out of range. */
export function decodeGunFrame(bytes: Uint8Array): GunFrame | null {
  const type = bytes[0];
  if (type === READING && bytes.length === 17) return decodeReading(bytes);
  if (type === IDENTITY) return decodeIdentity(bytes);
  if (type === SETPOINTS && bytes.length === 9) {
    const setpoints = setpointsAt(bytes, 1);
    return setpoints && { kind: "setpoints", setpoints };
  }
  if (type === ECHO && bytes.length === 12 && (bytes[3] === 0 || bytes[3] === 1)) {
    const setpoints = setpointsAt(bytes, 4);
    const accepted = bytes[3] === 0;
    return setpoints && { kind: "echo", echo: { sequence: wordAt(bytes, 1), accepted, setpoints } };
  }
  return null;
}

export function encodeGunFrame(frame: GunFrame): Uint8Array {
  if (frame.kind === "reading") return encodeReading(frame.reading);
  if (frame.kind === "identity") return encodeIdentity(frame.identity);
  if (frame.kind === "setpoints")
    return withSetpoints(blankFrame(SETPOINTS, 9), 1, frame.setpoints);
  const bytes = blankFrame(ECHO, 12);
  putWord(bytes, 1, frame.echo.sequence);
  bytes[3] = frame.echo.accepted ? 0 : 1;
  return withSetpoints(bytes, 4, frame.echo.setpoints);
}

export function decodeAppFrame(bytes: Uint8Array): AppFrame | null {
  if (bytes[0] === REQUEST && bytes.length === 1) return { kind: "request" };
  const values = bytes[0] === COMMAND && bytes.length === 12 ? setpointsAt(bytes, 4) : null;
  if (!values) return null;
  const fields = SETPOINT_FIELDS.filter((_, bit) => (bytes[3] ?? 0) & (1 << bit));
  const change = Object.fromEntries(fields.map((field) => [field, values[field]]));
  return { kind: "command", command: { sequence: wordAt(bytes, 1), change } };
}

export function encodeAppFrame(frame: AppFrame): Uint8Array {
  if (frame.kind === "request") return blankFrame(REQUEST, 1);
  const { sequence, change } = frame.command;
  const bytes = blankFrame(COMMAND, 12);
  putWord(bytes, 1, sequence);
  bytes[3] = SETPOINT_FIELDS.reduce(
    (mask, field, bit) => (change[field] === undefined ? mask : mask | (1 << bit)),
    0,
  );
  return withSetpoints(bytes, 4, change);
}

/** The serial in an advertisement's manufacturer data. */
export function decodeAdvert(bytes: Uint8Array): string | null {
  return wordAt(bytes, 0) === COMPANY_ID ? serialAt(bytes, 2) : null;
}

export function encodeAdvert(serial: string): Uint8Array {
  return withSerial(Uint8Array.of(COMPANY_ID, COMPANY_ID >> 8), serial);
}
