import { describe, expect, it } from "vitest";
import { exceptionsView } from "@/components/groups/exceptions-view";
import { columnsFor, TILE_GAP, tileSizeFor } from "@/components/groups/grid-layout";
import { splitName } from "@/components/groups/short-names";
import { tileView } from "@/components/groups/tile-view";
import { linkView } from "@/components/guns/link-view";
import { createWording } from "@/components/wording/wording";

const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const MATTE = { kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };
const RECOAT = { ...MATTE, kV: 50 };
const book = {
  recipes: [
    { id: "matte", name: "Matte black", ...MATTE },
    { id: "recoat", name: "Recoat", ...RECOAT },
  ],
  setups: [],
  preferred: {},
};

describe("the exceptions", () => {
  const member = (name, rest) => ({ id: name, name, link: "live", setpoints: MATTE, ...rest });
  const labels = (members) => exceptionsView(members, book, wording).map(({ mark }) => mark.label);

  it("come worst first, and count no gun without data as on its recipe", () => {
    const members = [
      member("A1"),
      member("A2", { flag: "low" }),
      member("A3", { setpoints: { ...MATTE, kV: 75 } }),
      member("A4", { setpoints: RECOAT }),
      member("A5", { link: "offline", flag: "low" }),
    ];
    expect(labels(members)).toEqual([
      "A5 no data",
      "A2 low flow",
      "A3 modified",
      "A4 on Recoat",
      "2 on Matte black",
    ]);
  });

  it("count the guns whose names would not fit", () => {
    const silent = ["A1", "A2", "A3"].map((name) => member(name, { link: "silent" }));
    expect(labels(silent)).toEqual(["3 guns no data"]);
  });
});

describe("a tile", () => {
  function tile(change = {}, rest = {}) {
    const reading = { kV: 68.2, mA: 0.061, powderGs: 2.5, airM3h: 4, powerW: 30 };
    const state = { link: "live", setpoints: MATTE, reading, lastSeenAt: 0, ...change };
    const link = linkView(state, 12_000, wording);
    const facts = { id: "A", name: "A", book, standing: { kind: "recording" }, fullScaleGs: 5 };
    return tileView({ ...facts, state, link, ...rest }, wording);
  }

  it("fills with the flow, over the readings and the setpoints", () => {
    expect(tile()).toMatchObject({
      recording: true,
      outline: undefined,
      marks: [{ label: "Matte black" }],
      body: {
        ratio: 0.5,
        flow: { value: "150", unit: "g/min" },
        readings: "68 kV · 61 µA",
        set: "set 70 kV · 80 µA",
      },
    });
  });

  it("keeps the last values without data, and never reads 0", () => {
    expect(tile({ link: "offline" })).toMatchObject({
      recording: false,
      outline: "loss",
      body: {
        headline: "No data for 12 s",
        caution: "may still be on",
        last: "last 68 kV · 61 µA",
      },
    });
    expect(tile({ link: "offline", reading: null, lastSeenAt: null }).spoken).not.toMatch(/\d/);
  });

  it("says Not applied only until the gun holds the change", () => {
    const result = { change: { kV: 50 }, outcome: { status: "notApplied", reason: "noEcho" } };
    expect(tile({}, { result }).marks[0].label).toBe("Not applied");
    expect(tile({ setpoints: RECOAT }, { result }).marks).toMatchObject([{ label: "Recoat" }]);
  });
});

describe("the grid", () => {
  it.each([
    [1180, 820],
    [820, 1180],
    [1024, 768],
    [768, 1024],
    [1280, 800],
    [800, 1280],
  ])("fits up to twelve guns in %i × %i", (width, height) => {
    const room = { width: width - 36, height: height - 400 };
    for (let count = 1; count <= 12; count++) {
      const columns = columnsFor(count, { width, height }, false);
      const tile = tileSizeFor(count, columns, room, 1);
      const rows = Math.ceil(count / columns);
      expect(rows * (tile.height + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(room.height);
      expect(tile.width).toBeGreaterThanOrEqual(156);
    }
  });
});

it("keeps the end of a gun's long name", () => {
  expect(splitName("A12")).toEqual({ head: "A12", tail: "" });
  expect(splitName("Reciprocator left 12")).toEqual({
    head: "Reciprocator left",
    tail: "\u00a012",
  });
});
