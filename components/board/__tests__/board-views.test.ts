import { describe, expect, it } from "vitest";
import { boardLayout } from "@/components/board/board-layout";
import { exceptionsView } from "@/components/board/exceptions-view";
import { TILE_GAP, tileSizeFor } from "@/components/board/grid-layout";
import { LIVE_TEXTS, levelOf } from "@/components/board/tile-figures-view";
import { tileView } from "@/components/board/tile-view";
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

  it("name a single gun however long its name", () => {
    const silent = member("Reciprocator left upper 12", { link: "silent" });
    expect(labels([silent])).toEqual(["Reciprocato…12 no data"]);
  });

  it("call no gun modified before there is a recipe", () => {
    expect(exceptionsView([member("A1")], { ...book, recipes: [] }, wording)).toEqual([]);
  });

  it("count the guns whose names would not fit", () => {
    const silent = ["A1", "A2", "A3"].map((name) => member(name, { link: "silent" }));
    expect(labels(silent)).toEqual(["3 guns no data"]);
  });
});

describe("a tile", () => {
  const reading = { kV: 68.2, mA: 0.061, powderGs: 2.5, airM3h: 4, powerW: 30 };
  const badge = { label: "Matte black", icon: "palette", tone: "ink" };
  function tile(gun = {}, rest = {}) {
    const link = linkView({ link: "live", lastSeenAt: 0, ...gun }, 12_000, wording);
    return tileView({ link, reading, badge, memberState: { kind: "recording" }, ...rest }, wording);
  }
  const texts = (state, words = wording) =>
    Object.values(LIVE_TEXTS).map((text) => text({ setpoints: MATTE, ...state }, words));

  it("fills with the flow, over the readings and the setpoints", () => {
    expect(tile()).toEqual({ recording: true, outline: undefined, marks: [badge], noData: null });
    expect(texts({ reading })).toEqual(["150", "45%", "68 kV 0.061 mA", "set 70 kV 0.080 mA"]);
    expect(levelOf(reading, 5)).toBe(0.5);
  });

  it("rewrites the same reading when the units change", () => {
    const imperial = createWording({ locale: "de-DE", unitSystem: "imperial" });
    expect([texts({ reading })[0], texts({ reading }, imperial)[0]]).toEqual(["150", "19,8"]);
  });

  it("shows the least flow as a level, and none as idle", () => {
    const idle = { ...reading, kV: 0, powderGs: 0 };
    expect(levelOf({ ...reading, powderGs: 0.01 }, 5)).toBeGreaterThan(0);
    expect([levelOf(idle, 5), texts({ reading: idle })[1]]).toEqual([0, "Idle"]);
  });

  it("keeps the last values without data, and never reads 0", () => {
    expect(tile({ link: "offline" })).toMatchObject({
      recording: false,
      outline: "loss",
      noData: {
        headline: "No data for 12 s",
        caution: "may still be on",
        last: "last 68 kV 0.061 mA",
      },
    });
    const neverSeen = tile({ link: "offline", lastSeenAt: null }, { reading: null });
    expect(neverSeen.noData).toMatchObject({ headline: "Not connected", last: "" });
  });

  it("puts a missed change before its recipe", () => {
    expect(tile({}, { missed: true })).toMatchObject({
      outline: "loss",
      marks: [{ label: "Not applied" }, badge],
    });
  });
});

describe("the layout", () => {
  it.each([
    [360, 640, 1, "phone", "shortPhone"],
    [390, 844, 1, "phone", "phone"],
    [390, 844, 1.5, "phone", "shortPhone"],
    [844, 390, 1, "tablet", "phoneOnItsSide"],
    [932, 430, 1, "wide", "phoneOnItsSide"],
    [1024, 600, 1, "wide", "tablet"],
  ])("of %i × %i with text at %d", (width, height, fontScale, windowClass, form) => {
    expect(boardLayout({ width, height, fontScale }, windowClass, "Booth").form).toBe(form);
  });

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
      const tile = tileSizeFor(count, "tablet", room, { width, height, fontScale: 1 });
      const columns = Math.floor((room.width + TILE_GAP) / (tile.width + TILE_GAP));
      const rows = Math.ceil(count / columns);
      expect(rows * (tile.height + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(room.height);
      expect(tile.width).toBeGreaterThanOrEqual(156);
    }
  });
});
