import {
  type GunIdentity,
  type Measures,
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

export type FrameToGun = { kind: "request" } | { kind: "command"; command: Command };

export const BOOT_SPAN = 2 ** 16;
export const TICK_SPAN = 2 ** 32;

// Each frame's type, which is its first byte, its length, and the offset of each field.
const IDENTITY = { type: 0x01, firmware: 1, maxKV: 4, maxMA: 6, serial: 8 };
const READING = {
  type: 0x02,
  length: 17,
  boot: 1,
  tickLow: 3,
  tickHigh: 5,
  kV: 7,
  mA: 9,
  powderGs: 11,
  airM3h: 13,
  powerW: 15,
};
const SETPOINTS = { type: 0x03, length: 9, block: 1 };
const ECHO = { type: 0x04, length: 12, sequence: 1, verdict: 3, block: 4 };
const REQUEST = { type: 0x10, length: 1 };
const COMMAND = { type: 0x11, length: 12, sequence: 1, mask: 3, block: 4 };

/** Offsets within the setpoint block. */
const BLOCK = { kV: 0, mA: 2, powderFlowPct: 4, airFlowM3h: 6 };
/** How many counts on the wire make one unit. */
const PER = { kV: 10, mA: 1000, powderGs: 100, airM3h: 100, powerW: 10 };
const HIGHEST_READING: Measures = { kV: 120, mA: 0.5, powderGs: 25, airM3h: 200, powerW: 5000 };
const TAKEN = 0x00;
const REFUSED = 0x01;
const COMPANY_ID = 0xffff;
const SERIAL = /^[!-~]{1,12}$/;

type Layout = { type: number; length: number };

const isFrame = (bytes: Uint8Array, { type, length }: Layout): boolean =>
  bytes[0] === type && bytes.length === length;

const wordAt = (bytes: Uint8Array, at: number): number =>
  (bytes[at] ?? 0) | ((bytes[at + 1] ?? 0) << 8);

/** A value too large for its field saturates, so that it is dropped instead of wrapping round. */
function putWord(bytes: Uint8Array, at: number, value: number): void {
  const word = value >= 0 && value < 0xffff ? Math.round(value) : 0xffff;
  bytes[at] = word;
  bytes[at + 1] = word >> 8;
}

function blankFrame({ type, length }: Layout): Uint8Array {
  const bytes = new Uint8Array(length);
  bytes[0] = type;
  return bytes;
}

/** Reads one byte more than the longest serial, so that a longer one is refused and not cut. */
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
    kV: wordAt(bytes, at + BLOCK.kV) / PER.kV,
    mA: wordAt(bytes, at + BLOCK.mA) / PER.mA,
    powderFlowPct: wordAt(bytes, at + BLOCK.powderFlowPct),
    airFlowM3h: wordAt(bytes, at + BLOCK.airFlowM3h) / PER.airM3h,
  };
  const inRange = SETPOINT_FIELDS.every((field) => setpoints[field] <= SETPOINT_MAXIMA[field]);
  return inRange ? setpoints : null;
}

function withSetpoints(bytes: Uint8Array, at: number, setpoints: Partial<Setpoints>): Uint8Array {
  const { kV = 0, mA = 0, powderFlowPct = 0, airFlowM3h = 0 } = setpoints;
  putWord(bytes, at + BLOCK.kV, kV * PER.kV);
  putWord(bytes, at + BLOCK.mA, mA * PER.mA);
  putWord(bytes, at + BLOCK.powderFlowPct, powderFlowPct);
  putWord(bytes, at + BLOCK.airFlowM3h, airFlowM3h * PER.airM3h);
  return bytes;
}

// Nearly every frame is a reading, and without a JIT a view is quicker than `wordAt`.
const readingBytes = new Uint8Array(READING.length);
const readingView = new DataView(readingBytes.buffer);

function decodeReading(bytes: Uint8Array): GunFrame | null {
  readingBytes.set(bytes);
  const boot = readingView.getUint16(READING.boot, true);
  const tickMs = readingView.getUint32(READING.tickLow, true);
  const kV = readingView.getUint16(READING.kV, true) / PER.kV;
  const mA = readingView.getUint16(READING.mA, true) / PER.mA;
  const powderGs = readingView.getUint16(READING.powderGs, true) / PER.powderGs;
  const airM3h = readingView.getUint16(READING.airM3h, true) / PER.airM3h;
  const powerW = readingView.getUint16(READING.powerW, true) / PER.powerW;
  const isCredible =
    kV <= HIGHEST_READING.kV &&
    mA <= HIGHEST_READING.mA &&
    powderGs <= HIGHEST_READING.powderGs &&
    airM3h <= HIGHEST_READING.airM3h &&
    powerW <= HIGHEST_READING.powerW;
  const reading = { boot, tickMs, kV, mA, powderGs, airM3h, powerW };
  return isCredible ? { kind: "reading", reading } : null;
}

function encodeReading(reading: Reading): Uint8Array {
  const bytes = blankFrame(READING);
  putWord(bytes, READING.boot, reading.boot);
  putWord(bytes, READING.tickLow, reading.tickMs & 0xffff);
  putWord(bytes, READING.tickHigh, reading.tickMs >>> 16);
  putWord(bytes, READING.kV, reading.kV * PER.kV);
  putWord(bytes, READING.mA, reading.mA * PER.mA);
  putWord(bytes, READING.powderGs, reading.powderGs * PER.powderGs);
  putWord(bytes, READING.airM3h, reading.airM3h * PER.airM3h);
  putWord(bytes, READING.powerW, reading.powerW * PER.powerW);
  return bytes;
}

function decodeIdentity(bytes: Uint8Array): GunFrame | null {
  const serial = serialAt(bytes, IDENTITY.serial);
  if (serial === null) return null;
  const firmware = bytes.subarray(IDENTITY.firmware, IDENTITY.maxKV).join(".");
  const maxKV = wordAt(bytes, IDENTITY.maxKV) / PER.kV;
  const maxMA = wordAt(bytes, IDENTITY.maxMA) / PER.mA;
  return { kind: "identity", identity: { serial, firmware, maxKV, maxMA } };
}

function encodeIdentity(identity: GunIdentity): Uint8Array {
  const head = blankFrame({ type: IDENTITY.type, length: IDENTITY.serial });
  head.set(identity.firmware.split(".").map(Number), IDENTITY.firmware);
  putWord(head, IDENTITY.maxKV, identity.maxKV * PER.kV);
  putWord(head, IDENTITY.maxMA, identity.maxMA * PER.mA);
  return withSerial(head, identity.serial);
}

function decodeEcho(bytes: Uint8Array): GunFrame | null {
  const verdict = bytes[ECHO.verdict];
  const setpoints = setpointsAt(bytes, ECHO.block);
  if (!setpoints || (verdict !== TAKEN && verdict !== REFUSED)) return null;
  const sequence = wordAt(bytes, ECHO.sequence);
  return { kind: "echo", echo: { sequence, accepted: verdict === TAKEN, setpoints } };
}

function encodeEcho({ sequence, accepted, setpoints }: Echo): Uint8Array {
  const bytes = blankFrame(ECHO);
  putWord(bytes, ECHO.sequence, sequence);
  bytes[ECHO.verdict] = accepted ? TAKEN : REFUSED;
  return withSetpoints(bytes, ECHO.block, setpoints);
}

/** Null for a frame of the wrong length, of an unknown type or with a value out of range. */
export function decodeGunFrame(bytes: Uint8Array): GunFrame | null {
  if (isFrame(bytes, READING)) return decodeReading(bytes);
  if (isFrame(bytes, ECHO)) return decodeEcho(bytes);
  if (bytes[0] === IDENTITY.type) return decodeIdentity(bytes);
  const setpoints = isFrame(bytes, SETPOINTS) ? setpointsAt(bytes, SETPOINTS.block) : null;
  return setpoints && { kind: "setpoints", setpoints };
}

export function encodeGunFrame(frame: GunFrame): Uint8Array {
  if (frame.kind === "reading") return encodeReading(frame.reading);
  if (frame.kind === "identity") return encodeIdentity(frame.identity);
  if (frame.kind === "echo") return encodeEcho(frame.echo);
  return withSetpoints(blankFrame(SETPOINTS), SETPOINTS.block, frame.setpoints);
}

export function decodeAppFrame(bytes: Uint8Array): FrameToGun | null {
  if (isFrame(bytes, REQUEST)) return { kind: "request" };
  const values = isFrame(bytes, COMMAND) ? setpointsAt(bytes, COMMAND.block) : null;
  if (!values) return null;
  const fields = SETPOINT_FIELDS.filter((_, bit) => (bytes[COMMAND.mask] ?? 0) & (1 << bit));
  const change = Object.fromEntries(fields.map((field) => [field, values[field]]));
  return { kind: "command", command: { sequence: wordAt(bytes, COMMAND.sequence), change } };
}

export function encodeAppFrame(frame: FrameToGun): Uint8Array {
  if (frame.kind === "request") return blankFrame(REQUEST);
  const { sequence, change } = frame.command;
  const bytes = blankFrame(COMMAND);
  putWord(bytes, COMMAND.sequence, sequence);
  bytes[COMMAND.mask] = SETPOINT_FIELDS.reduce(
    (mask, field, bit) => (change[field] === undefined ? mask : mask | (1 << bit)),
    0,
  );
  return withSetpoints(bytes, COMMAND.block, change);
}

/** The serial in an advertisement's manufacturer data. */
export function decodeAdvert(bytes: Uint8Array): string | null {
  return wordAt(bytes, 0) === COMPANY_ID ? serialAt(bytes, 2) : null;
}

export function encodeAdvert(serial: string): Uint8Array {
  return withSerial(Uint8Array.of(COMPANY_ID, COMPANY_ID >> 8), serial);
}
