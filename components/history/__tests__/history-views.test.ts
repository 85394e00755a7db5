import { expect, it } from "vitest";
import { entriesOf, headingAbove, keyOf } from "@/components/history/entries-view";
import { filterChoices, filterTags } from "@/components/history/filter-view";
import { runRowView } from "@/components/history/run-row-view";
import { createWording } from "@/components/wording";
import { NO_PRICES } from "@/domain/costs/prices";
import { NO_FILTER } from "@/domain/history/history-filter";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

process.env.TZ = "UTC";

const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const spoken = (run) => runRowView(run, wording).spoken;
const DAY = 86_400_000;

it("gives a run's time, booth, powder, cost and efficiency", () => {
  const run = weighedRun([2, 2, 1], { depositedKg: 3 }, { group: { id: "g", name: "Booth 1" } });
  expect(spoken(run)).toBe("Garden gates · 00:00–00:04 · Booth 1 · 5.00 kg · €50.00 · 60%");
  expect(spoken({ ...run, job: null })).toMatch(/^Booth 1 · 00:00–00:04 · 3 guns · 5/);
});

it("says what is missing in place of a figure", () => {
  expect(spoken(weighedRun([0.5], {}, { job: null, prices: NO_PRICES }))).toBe(
    "A1 · 00:00–00:04 · 0.50 kg · No price set · Needs a weight",
  );
  expect(runRowView(weighedRun([0]), wording).outcome).toBeNull();
});

it("bounds the figures of a run with an unrecorded gun or a missing price", () => {
  const absent = sprayingSession(2, 0, { state: "notRecorded" });
  expect(spoken(weighedRun([1, absent], { depositedKg: 0.5 }))).toMatch(
    /at least €10.00 · at most 50%$/,
  );
  const prices = { ...NO_PRICES, powderPerKg: 10 };
  expect(runRowView(weighedRun([1], {}, { prices }), wording).cost).toBe("at least €10.00");
});

it("does not show an impossible weight as a success", () => {
  const { outcome } = runRowView(weighedRun([1], { depositedKg: 2 }), wording);
  expect(outcome).toEqual({ label: "100% · Capped", icon: "warning", tone: "loss" });
});

it("names both days of a run that did not end on the day it began", () => {
  const run = weighedRun([1], {}, { startedAt: 9 * 3_600_000, endedAt: 3 * DAY + 11 * 3_600_000 });
  expect(runRowView(run, wording).detail).toMatch(/^1 Jan, 09:00 – 4 Jan, 11:00/);
});

it("calls a filter of a whole month or year by its name", () => {
  const label = (days) =>
    filterTags(
      { ...NO_FILTER, fromMs: 0, toMs: days * DAY },
      { guns: [], groups: [], jobs: [] },
      wording,
    )[0].label;
  expect([31, 365, 30].map(label)).toEqual(["Jan 1970", "1970", "1 Jan 1970 – 30 Jan 1970"]);
});

it("heads each day once", () => {
  const runs = [null, DAY + 5, DAY, DAY - 1].map((endedAt) => ({
    run: weighedRun([1], {}, { endedAt }),
  }));
  expect(runs.map((run, at) => headingAbove(run, runs[at - 1], wording))).toEqual([
    "Still open",
    expect.stringContaining("2 Jan 1970"),
    null,
    expect.stringContaining("1 Jan 1970"),
  ]);
});

it("lists a day's unassigned powder above its runs, only as far back as both are read", () => {
  const read = [3, 2, 0].map((id) => weighedRun([1], {}, { id, endedAt: id * DAY + 5 }));
  const days = [2, 1].map((n) => ({ day: { fromMs: n * DAY, toMs: (n + 1) * DAY }, powderKg: n }));
  const listed = (moreRuns, moreDays, runs = read) =>
    entriesOf({ runs: { read: runs, more: moreRuns }, days: { read: days, more: moreDays } }).map(
      (entry) => ("run" in entry ? entry.run.id : `${entry.unassigned.powderKg} kg`),
    );
  expect(listed(false, false)).toEqual([3, "2 kg", 2, "1 kg", 0]);
  expect(listed(false, true)).toEqual([3, "2 kg", 2, "1 kg"]);
  expect(listed(true, false, read.slice(0, 2))).toEqual([3, "2 kg", 2]);

  const withSaved = entriesOf({ saved: read[2], runs: { read, more: false } });
  expect(withSaved.map(keyOf)).toEqual(["0 false", "3 false", "2 false"]);
});

it("offers today's names, then forgotten guns, and tells namesakes apart", () => {
  const named = (...pairs) => pairs.map(([id, name]) => ({ id, name }));
  const choices = filterChoices(
    { guns: named(["1", "Left"]), groups: [], jobs: [] },
    {
      guns: named(["1", "Old name"], ["2", "Spare"], ["3", "Spare"]),
      groups: named(["g", "Booth"]),
    },
    wording,
  );
  expect(choices.guns.map((choice) => choice.label)).toEqual([
    "Left",
    "Spare (forgotten) · 2",
    "Spare (forgotten) · 3",
  ]);
  const filter = { ...NO_FILTER, groupId: "g", fromMs: 0, toMs: 2 * DAY };
  expect(filterTags(filter, choices, wording)).toMatchObject([
    { label: "Booth (deleted)", without: { groupId: null, fromMs: 0 } },
    { label: "1 Jan 1970 – 2 Jan 1970", without: { groupId: "g", fromMs: null, toMs: null } },
  ]);
});
