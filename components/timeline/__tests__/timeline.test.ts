import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { timeTicks, valueTicks } from "@/components/timeline/axes-view";
import { eventCounts, eventWords } from "@/components/timeline/events-view";
import { cursorReading } from "@/components/timeline/readout-view";
import { runEvents } from "@/components/timeline/run-events";
import { sessionStory } from "@/components/timeline/story";
import { columnsPath, envelopePath } from "@/components/timeline/trace-shapes";
import {
  lengthOf,
  NARROWEST_MS,
  readingPlan,
  shownSpan,
  zoomAround,
} from "@/components/timeline/viewport";
import { createWording } from "@/components/wording";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const SHIFT = { fromMs: 0, toMs: 8 * 3_600_000 };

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

describe("the events", () => {
  const listed = (stories) =>
    runEvents(stories).map((event) => {
      const { title, guns, detail } = eventWords(event, stories.length, wording);
      return [title, guns, detail].filter(Boolean).join(" | ").replace(/\s/g, " ");
    });
  const storiesOf = (...marksOfGuns) => {
    const sessions = marksOfGuns.map((_, at) =>
      sprayingSession(at + 1, 0.5, { gun: { id: `${at}`, name: `A${at + 1}` } }),
    );
    return sessions.map((one, at) => sessionStory(weighedRun(sessions), one, marksOfGuns[at]));
  };
  const dropout = (offsetMs, untilMs) => ({ kind: "dropout", offsetMs, untilMs });

  it("count neither the starting state nor a renaming as a change", () => {
    expect(eventCounts(runEvents([story]), wording)).toBe("1 change · 2 gaps");
    expect(listed([story]).slice(1)).toEqual([
      "Changed to Recoat | 70 → 90 kV",
      "No data for 40 s | The first 5 s count at the last rate. 35 s missing.",
      "Resumed",
      "No data for 50 s | 50 s missing.",
    ]);
  });

  it("join what happened to several guns together, and nothing else", () => {
    const start = setting(0, 70);
    const stories = storiesOf(
      [start, setting(10_000, 80), setting(12_000, 85), dropout(50_000, 71_000)],
      [start, setting(11_000, 80), setting(30_000, 60), dropout(51_000, 72_000)],
      [start, setting(12_000, 80), setting(30_500, 65), dropout(50_500, 120_000)],
    );
    expect(listed(stories).slice(1)).toEqual([
      "Setpoints changed | All 3 guns | 70 → 80 kV",
      "Setpoints changed | A1 | 80 → 85 kV",
      "Setpoints changed | A2, A3 | Values differ from gun to gun",
      "No data for 21 s | A1, A2 | The first 5 s count at the last rate. About 16 s missing on each gun, 32 s in all.",
      "No data for 1 min 10 s | A3 | The first 5 s count at the last rate. 1 min 5 s missing.",
    ]);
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
  const frame = { width: 100, height: 117, shown: { fromMs: 0, toMs: 100_000 }, top: 10 };
  const band = (from, to, min, max) => ({ fromMs: from, toMs: to, min, max });

  it("reaches each band's extremes, and lifts the pen over a gap", () => {
    const bands = [band(0, 2000, 0, 10), band(3000, 3000, 5, 5), band(9000, 9000, 5, 5)];
    expect(envelopePath(bands, frame)).toBe("M1 14L3 64L3 64L1 114ZM9 64L9 64Z");
  });

  it("keeps a six-second gap visible in a whole shift", () => {
    expect(columnsPath([{ fromMs: 0, toMs: 6000 }], { ...frame, shown: SHIFT })).toContain("h2v");
  });

  it("has round values in the displayed unit, up to the highest", () => {
    const labels = (max, measure) =>
      valueTicks([band(0, 0, 0, max)], measure, wording).map((tick) => tick.label);
    expect(labels(2.6, "powderGs")).toEqual(["0", "50", "100", "150", "200"]);
    expect(labels(0, "kV")).toEqual(["0", "0.5", "1"]);
  });

  it("has round times of the local day", () => {
    const from = new Date(2027, 0, 11, 6, 10).getTime();
    const ticks = timeTicks({ fromMs: from, toMs: from + SHIFT.toMs }, 360, wording);
    expect(ticks.map((tick) => tick.label)).toEqual(["08:00", "10:00", "12:00", "14:00"]);
  });
});

it("stays inside the session at any zoom, and reads a bounded number of points that cover it", () => {
  const anywhere = fc.integer({ min: -SHIFT.toMs, max: 2 * SHIFT.toMs });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2 * SHIFT.toMs }), anywhere, (spanMs, at) => {
      const shown = shownSpan(SHIFT, zoomAround(SHIFT, spanMs, at));
      expect(shown.fromMs).toBeGreaterThanOrEqual(SHIFT.fromMs);
      expect(shown.toMs).toBeLessThanOrEqual(SHIFT.toMs);
      expect(lengthOf(shown)).toBeGreaterThanOrEqual(NARROWEST_MS);
      const plan = readingPlan(shown, 0);
      expect(plan.fromMs).toBeLessThanOrEqual(shown.fromMs);
      expect(plan.toMs).toBeGreaterThanOrEqual(shown.toMs);
      expect(plan.points).toBeLessThanOrEqual(768);
    }),
  );
});
