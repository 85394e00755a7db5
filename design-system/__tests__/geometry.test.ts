import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { percentLength } from "@/design-system/atoms/ratio";
import { tracePath } from "@/design-system/atoms/trace-path";
import { frameOf } from "@/design-system/charts/chart-frame";
import {
  labelledIndexes,
  placeBars,
  roundTicks,
  valueTicks,
} from "@/design-system/charts/chart-layout";
import { nearestStep } from "@/design-system/molecules/slider-value";

it("holds a level between empty and full", () => {
  expect([-1, Number.NaN, 0.634, 7].map(percentLength)).toEqual(["0%", "0%", "63%", "100%"]);
});

it("gives a slider clean steps within its range", () => {
  const range = { min: 0, max: 0.2, step: 0.001 };
  expect([0.0713, -1, 0.5].map((value) => nearestStep(value, range))).toEqual([0.071, 0, 0.2]);
});

describe("a trace", () => {
  const box = { width: 30, height: 10, min: 0, max: 100 };

  it("lifts the pen over a gap and keeps a lone value", () => {
    expect(tracePath([0, 100, null, 50], box)).toBe("M0.0 10.0h0L10.0 0.0M30.0 5.0h0");
  });

  it("lies on the floor when every value is 0", () => {
    expect(tracePath([0, 0], { ...box, max: 0 })).toBe("M0.0 10.0h0L30.0 10.0");
  });
});

describe("a chart", () => {
  const data = {
    categories: ["a", "b"],
    formatTick: String,
    series: [
      { name: "one", tone: "powder", values: [60, null], hatched: [true, false] },
      { name: "two", tone: "air", values: [55, 65] },
    ],
  };

  it("draws no bar for a gap, and keeps its neighbour in its place", () => {
    expect(placeBars(data)).toEqual([
      { x: -0.18, y: 60, tone: "powder", hatched: true },
      { x: 0.18, y: 55, tone: "air", hatched: false },
      { x: 1.18, y: 65, tone: "air", hatched: false },
    ]);
  });

  it("starts bars at 0 and fits a line to its values", () => {
    expect(valueTicks("bar", data)).toEqual([0, 20, 40, 60, 80]);
    expect(valueTicks("line", data)).toEqual([55, 60, 65]);
  });

  it("spreads its axes over the drawing", () => {
    const size = { width: 300, height: 200 };
    const { padding, ticks, labels, slot } = frameOf("bar", data, size);
    expect([ticks[0], ticks[4]]).toEqual([
      { text: "0", at: 200 - padding.bottom },
      { text: "80", at: padding.top },
    ]);
    expect(labels[1].at).toBeCloseTo(300 - padding.right - slot / 2, 9);
  });

  it("gives each name a row where they would collide side by side", () => {
    const categories = Array.from({ length: 32 }, (_, at) => `Booth 2 gun ${at}`);
    const named = { ...data, categories, everyLabel: true };
    const height = frameOf("bar", named, { width: 300, height: 200 }).leastHeight;
    const { sideways, labels, ticks, padding } = frameOf("bar", named, { width: 300, height });
    expect([sideways, labels.length, labels[1].at - labels[0].at]).toEqual([true, 32, 24]);
    expect([ticks[0].at, ticks.at(-1).at]).toEqual([padding.left, 300 - padding.right]);
    expect(frameOf("bar", named, { width: 4000, height }).sideways).toBe(false);
  });

  it("leaves out a last label that the edge would cut", () => {
    const categories = Array(25).fill("23:00");
    const { labels } = frameOf("bar", { ...data, categories }, { width: 296, height: 140 });
    expect(labels).toHaveLength(6);
  });

  it("has an axis with nothing to show", () => {
    expect(valueTicks("line", { ...data, series: [] })).toEqual([0, 1]);
  });

  it("spans any values with a few ticks", () => {
    const thousandths = fc.integer({ min: 0, max: 1e9 });
    fc.assert(
      fc.property(thousandths, thousandths, (from, span) => {
        const [low, high] = [from / 1000, (from + span) / 1000];
        const ticks = roundTicks(low, high);
        expect(ticks[0]).toBeLessThanOrEqual(low);
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(high);
        expect(ticks.length).toBeLessThanOrEqual(7);
      }),
    );
  });

  it("thins labels that would collide", () => {
    expect(labelledIndexes(7, 40, 100)).toEqual([0, 3, 6]);
  });
});
