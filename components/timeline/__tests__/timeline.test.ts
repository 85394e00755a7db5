import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { timeTicks, valueTicks } from "@/components/timeline/axes-view";
import { eventCounts, eventsView } from "@/components/timeline/events-view";
import { cursorReading } from "@/components/timeline/readout-view";
import { sessionStory } from "@/components/timeline/story";
import { columnsPath, envelopePath } from "@/components/timeline/trace-shapes";
import {
  lengthOf,
  NARROWEST_MS,
  readingPlan,
  shownStretch,
  zoomAround,
} from "@/components/timeline/viewport";
import { createWording } from "@/components/wording";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const SHIFT = { from: 0, to: 8 * 3_600_000 };

const setting = (offsetMs, kV, name) => ({
  kind: "setpoints",
  offsetMs,
  setpoints: { kV, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 },
  recipe: name ? { id: name, name } : null,
  powderSoFar: 0,
});

const session = sprayingSession(1, 0.5, { lastSampleAt: 200_000 });
const story = sessionStory(weighedRun([session]), session, [
  setting(0, 70, "Matte black"),
  setting(30_000, 90),
  setting(32_000, 90, "Recoat"),
  { kind: "dropout", offsetMs: 60_000, untilMs: 100_000 },
  { kind: "resume", offsetMs: 100_000 },
]);

describe("a session's story", () => {
  it("counts neither its starting state nor a renaming as a change", () => {
    expect(eventCounts(story, wording)).toBe("1 change · 2 gaps");
    const { rows } = eventsView(story, story.whole, wording);
    expect(rows.map((row) => row.title)).toEqual([
      "Started on Matte black",
      "Changed to Recoat",
      "No data for 40 s",
      "Resumed",
      "No data for 50 s",
    ]);
    expect(rows[1]).toMatchObject({ at: 30_000, detail: "70 → 90 kV" });
  });

  it("lists a bounded number of events, and counts the rest", () => {
    const marks = Array.from({ length: 200 }, (_, at) => setting(at * 1000, 50 + (at % 2)));
    const busy = sessionStory(weighedRun([session]), session, marks);
    const { rows, unlisted } = eventsView(busy, { from: 0, to: 99_500 }, wording);
    expect([rows.length, unlisted]).toEqual([30, 70]);
  });
});

describe("the cursor", () => {
  const sample = (at) => ({ at, kV: 68, mA: 0.061, powderGs: 2, airM3h: 4, powerW: 30 });

  it("moves onto a sample in reach, and shows the setpoints of that second", () => {
    const reading = cursorReading(story, 40_300, sample(40_000), wording);
    expect(reading.at).toBe(40_000);
    expect(reading.measures.map((one) => one.value)).toEqual(["68", "0.061", "120", "4.0", "30"]);
    expect(reading.caption).toMatch(/^Set to Recoat · 90 kV/);
  });

  it.each([61_000, 99_000, 201_000, 250_000])("repeats no sample in a gap, at %d ms", (at) => {
    const reading = cursorReading(story, at, sample(at < 100_000 ? 60_000 : 200_000), wording);
    expect(reading).toMatchObject({ at, sample: null, caption: "No data at this second" });
  });
});

describe("the drawing", () => {
  const frame = { width: 100, height: 117, shown: { from: 0, to: 100_000 }, top: 10 };
  const band = (from, to, min, max) => ({ from, to, min, max });

  it("reaches each band's extremes, and lifts the pen over a gap", () => {
    const bands = [band(0, 2000, 0, 10), band(3000, 3000, 5, 5), band(9000, 9000, 5, 5)];
    expect(envelopePath(bands, frame)).toBe(
      "M1.0 14.0L3.0 64.0L3.0 64.0L1.0 114.0ZM9.0 64.0L9.0 64.0Z",
    );
  });

  it("keeps a six-second gap visible in a whole shift", () => {
    expect(columnsPath([{ from: 0, to: 6000 }], { ...frame, shown: SHIFT })).toContain("h2.0");
  });

  it("has round values in the displayed unit, up to the highest", () => {
    const labels = (max, measure) =>
      valueTicks([band(0, 0, 0, max)], measure, wording).map((tick) => tick.label);
    expect(labels(2.6, "powderGs")).toEqual(["0", "50", "100", "150", "200"]);
    expect(labels(0, "kV")).toEqual(["0", "0.5", "1"]);
  });

  it("has round times of the local day", () => {
    const from = new Date(2027, 0, 11, 6, 10).getTime();
    const ticks = timeTicks({ from, to: from + SHIFT.to }, 360, wording);
    expect(ticks.map((tick) => tick.label)).toEqual(["08:00", "10:00", "12:00", "14:00"]);
  });
});

it("stays inside the session at any zoom, and reads a bounded number of points that cover it", () => {
  const anywhere = fc.integer({ min: -SHIFT.to, max: 2 * SHIFT.to });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2 * SHIFT.to }), anywhere, (spanMs, at) => {
      const shown = shownStretch(SHIFT, zoomAround(SHIFT, spanMs, at));
      expect(shown.from).toBeGreaterThanOrEqual(SHIFT.from);
      expect(shown.to).toBeLessThanOrEqual(SHIFT.to);
      expect(lengthOf(shown)).toBeGreaterThanOrEqual(NARROWEST_MS);
      const plan = readingPlan(shown, 0);
      expect(plan.fromMs).toBeLessThanOrEqual(shown.from);
      expect(plan.toMs).toBeGreaterThanOrEqual(shown.to);
      expect(plan.points).toBeLessThanOrEqual(768);
    }),
  );
});
