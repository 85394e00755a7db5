import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { playStory } from "@/scenarios/play";
import { parseStory } from "@/scenarios/story";

const folder = new URL("../stories/", import.meta.url);
const read = (file) => JSON.parse(readFileSync(new URL(file, folder), "utf8"));

/** `expect` names a part of the report, and numbers match to one part in a million. */
function differences(actual, expected, path = "") {
  if (expected !== null && typeof expected === "object") {
    const keys = Object.keys(expected);
    const wholly = /cost$|ByHour$|ByDay$/.test(path);
    const all = new Set(wholly ? [...keys, ...Object.keys(actual ?? {})] : keys);
    return [...all].flatMap((key) => differences(actual?.[key], expected[key], `${path}/${key}`));
  }
  const same =
    typeof expected === "number" && typeof actual === "number"
      ? Math.abs(actual - expected) <= Math.abs(expected) * 1e-6
      : actual === expected;
  return same ? [] : [`${path}: ${actual}, not ${expected}`];
}

describe("booth stories", () => {
  it.each(readdirSync(folder))("%s gives its answers", async (file) => {
    const { expect: answers, ...story } = read(file);
    expect(differences(await playStory(parseStory(story)), answers)).toEqual([]);
  });

  it.each(["bag-reads-high", "mend-stopped-by-mistake", "job-colour-change"])(
    "%s gives the same answers if the shop moves to a new device after its first Stop",
    async (name) => {
      const { expect: answers, ...story } = read(`${name}.json`);
      const stop = story.steps.findIndex((step) => step.do === "stop");
      story.steps.splice(stop + 1, 0, { at: story.steps[stop].at, do: "newDevice" });
      expect(differences(await playStory(parseStory(story)), answers)).toEqual([]);
    },
  );

  it("names the place of a mistake in a story", async () => {
    const guns = { A: {} };
    expect(() => parseStory({ guns, steps: [{ at: -1, do: "restart" }] })).toThrow("steps[0].at");
    expect(() => parseStory({ guns, zone: "Europe/Berln" })).toThrow("Europe/Berln");
    const steps = [{ at: 0, do: "start", run: "r1", guns: ["B"] }];
    await expect(playStory(parseStory({ guns, steps }))).rejects.toThrow('no gun "B"');
    const stray = [{ at: 0, do: "stop", run: "r9" }];
    await expect(playStory(parseStory({ guns, steps: stray }))).rejects.toThrow('no run "r9"');
  });
});
