import { describe, expect, it } from "vitest";
import {
  barFigures,
  homeOf,
  newlyBack,
  placesInBar,
  runsInBar,
} from "@/components/recording/bar-view";
import { nobodyJoinedText } from "@/components/recording/join-view";
import { interruptionView } from "@/components/recording/notice-view";
import { runSubtitle, runTitle } from "@/components/runs/run-title-view";
import { totalsView } from "@/components/runs/totals-view";
import { createWording } from "@/components/wording";
import { NO_PRICES } from "@/domain/costs/prices";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const STOPPED_AT = new Date(2027, 0, 11, 13, 20).getTime();
const group = { id: "g", name: "Booth 1" };

function openRun(states, { id = 1, gunsBack = [], recovered = false } = {}) {
  const sessions = states.map((state, at) =>
    sprayingSession(at + 1, 0.5, {
      state,
      endedAt: null,
      ...(state === "interrupted" && { lastSampleAt: STOPPED_AT }),
    }),
  );
  return { record: weighedRun(sessions, {}, { id, endedAt: null }), gunsBack, recovered };
}

describe("the notice of an open run", () => {
  const notice = (run, now = STOPPED_AT) => interruptionView(run, now, wording);

  it("is absent while the guns record, or one has yet to join", () => {
    expect(notice(openRun(["recording", "notRecorded"]))).toBeNull();
  });

  it("says when a recovered run stopped, with the day once that has passed", () => {
    const run = openRun(["interrupted"], { recovered: true, gunsBack: ["gun-1"] });
    expect(notice(run)).toMatchObject({ title: "Recording stopped at 13:20", canStop: true });
    expect(notice(run, STOPPED_AT + 86_400_000).title).toContain("11 Jan 2027");
  });

  it("leads with Stop after a long break, which Resume would put into the run", () => {
    const run = openRun(["interrupted"], { gunsBack: ["gun-1"] });
    expect(notice(run, STOPPED_AT + 60_000)).toMatchObject({
      title: "A1 is back",
      leadsWithStop: false,
    });
    expect(notice(run, STOPPED_AT + 3_600_000)).toMatchObject({
      title: "Recording stopped at 13:20",
      leadsWithStop: true,
    });
  });

  it("offers no Stop while another gun records, and names the gun that is back", () => {
    const states = ["recording", "interrupted"];
    expect(notice(openRun(states))).toMatchObject({
      title: "A2 stopped recording at 13:20",
      canStop: false,
    });
    expect(notice(openRun(states, { gunsBack: ["gun-2"] })).title).toBe("A2 is back");
  });
});

describe("the bar", () => {
  const calm = [1, 2, 3].map((id) => openRun(["recording"], { id }));
  const back = openRun(["interrupted"], { id: 4, gunsBack: ["gun-1"] });

  it("gives a place to the run that needs the operator, and keeps the order", () => {
    expect(runsInBar([...calm, back], 2).map((run) => run.record.id)).toEqual([1, 4]);
    expect(placesInBar(calm, { windowClass: "phone", tall: true })).toBe(2);
    expect(placesInBar([...calm, back], { windowClass: "phone", tall: true })).toBe(1);
  });

  it("leads to the board or the gun, and to the run once those are gone", () => {
    const known = (has) => ({ hasGroup: () => has, hasGun: () => has });
    const [alone, grouped] = [calm[0].record, { ...calm[0].record, group }];
    expect(homeOf(grouped, known(true))).toEqual({ screen: "Board", groupId: "g" });
    expect(homeOf(alone, known(true))).toEqual({ screen: "LiveControl", serial: "gun-1" });
    expect(homeOf(grouped, known(false))).toEqual({ screen: "Run", runId: 1 });
    expect(homeOf(alone, known(false))).toEqual({ screen: "Run", runId: 1 });
  });

  it("alerts once for a run, however many of its guns come back", () => {
    expect(newlyBack(calm, [...calm, back])).toEqual([back]);
    expect(newlyBack([back], [{ ...back, gunsBack: ["gun-1", "gun-2"] }])).toEqual([]);
  });

  it("shows a cost only where there is a price", () => {
    const { record } = calm[0];
    const live = { record, elapsedMs: 250_000, silent: [] };
    expect(barFigures(live, wording)).toBe("4:10 · 0.50 kg · €5.00");
    expect(barFigures({ ...live, record: { ...record, prices: NO_PRICES } }, wording)).toBe(
      "4:10 · 0.50 kg",
    );
    expect(totalsView(live, wording).totals.perHour.value).toBe("€72.00");
  });
});

describe("naming a run", () => {
  it("never repeats the title in the subtitle", () => {
    const run = weighedRun([1, 1, 1], {}, { group });
    expect(runSubtitle(run, wording)).toMatch(/^Booth 1 · 3 guns · .* · 4 min 10 s$/);
    expect(runTitle({ ...run, job: null }, wording)).toBe("Booth 1");
    const open = { ...run, startedAt: new Date(2027, 0, 11, 22, 5).getTime(), endedAt: null };
    expect(runSubtitle(open, wording)).toBe("Booth 1 · 3 guns · since 11 Jan, 22:05");
    expect(runSubtitle({ ...run, job: null }, wording)).toMatch(/^3 guns · /);
  });
});

it("says why nothing started, and nothing when one gun did", () => {
  const away = { status: "notConnected" };
  const busy = { status: "recordingElsewhere", run: weighedRun([1]) };
  expect(nobodyJoinedText({ a: away }, wording)).toBe("The gun is not connected.");
  expect(nobodyJoinedText({ a: away, b: busy }, wording)).toContain("Garden gates");
  const alone = { ...busy, run: { ...busy.run, job: null, group: null } };
  expect(nobodyJoinedText({ b: alone }, wording)).toBe(
    "It has a session of its own open. Stop that first.",
  );
  expect(nobodyJoinedText({ a: away, b: { status: "recording" } }, wording)).toBeNull();
});
