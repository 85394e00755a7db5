import { readFileSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  decodeAdvert,
  decodeAppFrame,
  decodeGunFrame,
  encodeAdvert,
  encodeAppFrame,
  encodeGunFrame,
  GUN_GATT,
} from "@/infrastructure/profile/codec";

// The formatter pads table cells.
const PAGE = readFileSync("docs/gun-profile.md", "utf8").replace(/ +/g, " ");
const EXAMPLES = Object.fromEntries(
  [...PAGE.matchAll(/^\| (\w+) \| `((?:[0-9A-F]{2} ?)+)` \|/gm)].map(([, name, hex]) => [
    name,
    Uint8Array.from(hex.split(" "), (byte) => Number.parseInt(byte, 16)),
  ]),
);

const setpoints = { kV: 70, mA: 0.08, powderFlowPct: 50, airFlowM3h: 4 };
const identity = { serial: "PG-0042", firmware: "1.4.2", maxKV: 100, maxMA: 0.2 };
const reading = {
  boot: 7,
  tickMs: 123_456,
  kV: 68.5,
  mA: 0.022,
  powderGs: 2.5,
  airM3h: 4.5,
  powerW: 32.5,
};

const FROM_GUN = {
  identity: { kind: "identity", identity },
  reading: { kind: "reading", reading },
  setpoints: { kind: "setpoints", setpoints },
  echo: {
    kind: "echo",
    echo: { sequence: 258, accepted: true, setpoints: { ...setpoints, kV: 80 } },
  },
  refusal: { kind: "echo", echo: { sequence: 258, accepted: false, setpoints } },
};
const FROM_APP = {
  request: { kind: "request" },
  command: { kind: "command", command: { sequence: 258, change: { kV: 80 } } },
  recipe: { kind: "command", command: { sequence: 259, change: setpoints } },
};

const roundTrip = (change) =>
  decodeGunFrame(encodeGunFrame({ kind: "reading", reading: { ...reading, ...change } }))?.reading;

describe("the profile's page", () => {
  it("gives the codec's UUIDs, and no example that goes untested", () => {
    for (const uuid of Object.values(GUN_GATT)) expect(PAGE).toContain(uuid);
    expect(Object.keys(EXAMPLES)).toEqual(["advert", ...Object.keys({ ...FROM_GUN, ...FROM_APP })]);
  });

  it.each(Object.entries(FROM_GUN))("has the bytes of a gun's %s", (name, frame) => {
    expect(decodeGunFrame(EXAMPLES[name])).toEqual(frame);
    expect(encodeGunFrame(frame)).toEqual(EXAMPLES[name]);
  });

  it.each(Object.entries(FROM_APP))("has the bytes of the app's %s", (name, frame) => {
    expect(decodeAppFrame(EXAMPLES[name])).toEqual(frame);
    expect(encodeAppFrame(frame)).toEqual(EXAMPLES[name]);
  });

  it("has the bytes of an advertisement", () => {
    expect(decodeAdvert(EXAMPLES.advert)).toBe("PG-0042");
    expect(encodeAdvert("PG-0042")).toEqual(EXAMPLES.advert);
    expect(decodeAdvert(Uint8Array.of(0x4c, 0, 0x41))).toBeNull();
  });
});

describe("the codec", () => {
  it.each(["reading", "setpoints", "echo"])("drops a %s of any other length", (name) => {
    const bytes = EXAMPLES[name];
    for (let length = 0; length < bytes.length; length += 1) {
      expect(decodeGunFrame(bytes.subarray(0, length))).toBeNull();
    }
    expect(decodeGunFrame(Uint8Array.of(...bytes, 0))).toBeNull();
  });

  it.each([
    ["kV", 120, 120.1],
    ["mA", 0.5, 0.501],
    ["powderGs", 25, 25.01],
    ["airM3h", 200, 200.01],
    ["powerW", 5000, 5000.1],
  ])("takes a reading with %s of %d and drops one of %d", (field, highest, above) => {
    expect(roundTrip({ [field]: highest })[field]).toBe(highest);
    for (const value of [above, -1, 1e9]) expect(roundTrip({ [field]: value })).toBeUndefined();
  });

  it("carries the highest boot and tick", () => {
    const highest = { boot: 0xffff, tickMs: 0xffffffff };
    expect(roundTrip(highest)).toMatchObject(highest);
  });

  it("fits the longest serial into 20 bytes, and refuses a longer one", () => {
    const withSerial = (serial) =>
      encodeGunFrame({ kind: "identity", identity: { ...identity, serial } });
    const longest = withSerial("123456789012");
    expect(longest).toHaveLength(20);
    expect(decodeGunFrame(Uint8Array.of(...longest, 0x33))).toBeNull();
    expect(() => withSerial("1234567890123")).toThrow("1 to 12");
  });

  it("drops a damaged frame, or reads exactly what its bytes say", () => {
    const damage = [fc.constantFrom(...Object.keys(FROM_GUN)), fc.nat(19), fc.nat(255)];
    const property = fc.property(...damage, (name, at, byte) => {
      const bytes = EXAMPLES[name].slice();
      bytes[at % bytes.length] = byte;
      const frame = decodeGunFrame(bytes);
      if (frame) expect(encodeGunFrame(frame)).toEqual(bytes);
    });
    fc.assert(property, { numRuns: 2000 });
  });
});
