import { expect, it, vi } from "vitest";
import { flaggedMarks } from "@/components/flow/flag-view";
import { eventWords } from "@/components/timeline/events-view";
import { runEvents } from "@/components/timeline/run-events";
import { sessionStory } from "@/components/timeline/story";
import { createWording } from "@/components/wording";
import { flaggedSpans } from "@/domain/runs/flagged-spans";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

vi.stubEnv("TZ", "UTC");
const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const MINUTE = 60_000;
const startedAt = Date.UTC(2027, 0, 11, 10);
const times = { startedAt, firstSampleAt: startedAt, lastSampleAt: startedAt + 50 * MINUTE };
const session = sprayingSession(1, 0.5, { ...times, gun: { id: "2", name: "R2" } });

const flow = (minute, flag = null) => ({ kind: "flow", offsetMs: minute * MINUTE, flag });
const lowFor = (...minutes) => minutes.flatMap((at) => [flow(at, "low"), flow(at + 2)]);

it.each([
  ["a healthy session", [], []],
  [
    "a fault through pauses",
    [...lowFor(12, 14.5), flow(17, "low"), flow(42)],
    ["R2 low flow, 10:12–10:42"],
  ],
  ["a fault until the end", [flow(12, "low")], ["R2 low flow, 10:12–10:50"]],
  [
    "a fault until a dropout",
    [flow(12, "low"), { kind: "dropout", offsetMs: 20 * MINUTE, untilMs: 40 * MINUTE }, flow(40)],
    ["R2 low flow, 10:12–10:20"],
  ],
  [
    "both kinds",
    [flow(1, "high"), ...lowFor(5)],
    ["R2 low flow, 10:05–10:07", "R2 high flow, 10:01–10:05"],
  ],
  [
    "many faults",
    lowFor(1, 11, 21, 31, 41),
    ["R2 low flow, 10:01–10:03, 10:11–10:13, 10:21–10:23 and 2 more"],
  ],
])("words %s", (_, marks, labels) => {
  const worded = flaggedMarks("R2", flaggedSpans(session, marks), wording);
  expect(worded.map((mark) => mark.label)).toEqual(labels);
});

it("lists a fault among the timeline's events, for as long as it lasted", () => {
  const story = sessionStory(weighedRun([session]), session, [flow(12, "low"), flow(42)]);
  const fault = runEvents([story]).find(({ first }) => first.kind === "flow");
  expect(fault).toMatchObject({ fromMs: startedAt + 12 * MINUTE, toMs: startedAt + 42 * MINUTE });
  expect(eventWords(fault, 1, wording).title).toBe("R2 low flow, 10:12–10:42");
});
