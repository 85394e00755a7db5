import { expect, it } from "vitest";
import { runUsage } from "@/domain/runs/figures";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { renderApp } from "@/test-support/app/render-app";
import { openFromHistory, STEADY } from "@/test-support/app/runs";

const GUNS = ["A1", "A2"];
const SERIALS = ["RIG-1", "RIG-2"];

const twoGuns = () =>
  renderApp({
    guns: GUNS.map((name) => ({ name, steady: STEADY })),
    holdClock: true,
    now: "2027-01-11T07:00:00Z",
  });

const weight = (depositedKg) => ({ weighIn: { ...BLANK_WEIGH_IN, depositedKg } });
const stored = async (app, ...ids) =>
  Promise.all(ids.map((id) => app.rig.workspace().runs.get(id)));

/** Sprays and pauses by turns, for these many seconds each. */
async function recordMorning(app, seconds) {
  const { recorder, runs } = app.rig.workspace();
  recorder.start({ serials: SERIALS, job: "Gates" });
  for (const [turn, length] of seconds.entries()) {
    const steady = { ...STEADY, powderGs: turn % 2 === 0 ? 2 : 0 };
    for (const name of GUNS) app.gun(name).set({ steady });
    await app.rig.fastForward(length * 1000);
  }
  await recorder.stop(1);
  await runs.edit(1, weight(0.3));
  await openFromHistory(app, "Gates");
}

it("splits a morning at its longer pauses, with a colour change and the weigh-in where told, and undoes it", async () => {
  const app = await twoGuns();
  await recordMorning(app, [60, 120, 100, 40, 100, 120, 150]);
  const [whole] = await stored(app, 1);
  await app.press("Split this run");
  await app.see("4 runs, divided at the blue lines");
  await app.tap("checkbox", /^From 1.min/);
  await app.tap("checkbox", "Run 1 is a colour change");
  await app.press("Preview");
  await app.select("The weigh-in belongs to", "Run 3 · 08:08–08:11");
  await app.see(/Efficiency.50(\.\d)?%/);
  expect(await stored(app, 1)).toEqual([whole]);
  await app.press("Split into 3");
  await app.see(/^Split into 3 runs/);

  const { history } = app.rig.workspace();
  const parts = (await history.page({}, null)).runs.reverse();
  expect(parts.map((run) => [run.colourChange, run.job.name, run.weighIn.depositedKg])).toEqual([
    [true, "Gates", null],
    [false, "Gates", null],
    [false, "Gates", 0.3],
  ]);
  expect(runUsage(parts[1]).powderKg).toBeCloseTo(0.8, 6);

  await app.press("Undo");
  await app.see("Undone");
  expect(await stored(app, 1, parts[1].id)).toEqual([whole, null]);
});

it("splits at a chosen second where there is no pause", async () => {
  const app = await twoGuns();
  await recordMorning(app, [100]);
  const [whole] = await stored(app, 1);
  await app.press("Split this run");
  await app.see(/^No pause was found/);
  for (let taps = 0; taps < 4; taps += 1) await app.press("One second back");
  await app.press(/^Split here/);
  await app.press("Preview");
  await app.seeIn("mend-after", /1.min.3\d.s/);
  await app.press("Split into 2");
  await app.see(/^Split into 2 runs/);
  const [first] = await stored(app, 1);
  expect(first.endedAt).toBe(Math.floor(whole.sessions[0].lastSampleAt / 1000) * 1000 - 4000);
});

it("joins the run before, keeping the weigh-in that is chosen, and goes on to the joined run", async () => {
  const app = await twoGuns();
  await app.rig.recordRun({ seconds: 100, job: "Gates", edit: weight(0.2) });
  await app.rig.recordRun({ seconds: 100, job: "Posts", edit: weight(0.3) });
  await openFromHistory(app, "Posts");
  await app.press("Join two runs");
  await app.select("Keep the weigh-in of", "The later run, 08:01");
  await app.see(/Efficiency.37\.\d%/);
  await app.press("Join");
  await app.see("Two runs were joined.");
  await app.see(/^Gates · /);
  expect(await stored(app, 1, 2)).toMatchObject([weight(0.3), null]);
});

it.each([null, "Open the timeline", "Timeline of A1"])(
  "joins with the weight typed on the summary, by way of %s",
  async (way) => {
    const app = await twoGuns();
    await app.rig.recordRun({ seconds: 100, job: "Gates" });
    await app.rig.recordRun({ seconds: 100, job: "Posts" });
    await openFromHistory(app, "Posts");
    await app.type(/^Deposited/, "0.3");
    if (way) {
      await app.press(way);
      await app.find("heading", "Timeline");
    }
    await app.press("Join two runs");
    await app.press("Join");
    await app.see("Two runs were joined.");
    await app.press("Back");
    await app.find("heading", "Gates");
    expect(await stored(app, 1, 2)).toMatchObject([weight(0.3), null]);
  },
);

it("keeps what was typed on the summary through a join that is undone", async () => {
  const app = await twoGuns();
  await app.rig.recordRun({ seconds: 100, job: "Gates" });
  await app.rig.recordRun({ seconds: 100, job: "Posts" });
  await openFromHistory(app, "Posts");
  await app.type("Note", "Second coat");
  await app.press("Open the timeline");
  await app.press("Join two runs");
  await app.press("Join");
  await app.press("Undo");
  await app.see("Undone");
  await app.press("Back");
  await app.see("application cost");
  expect(app.value("Note")).toBe("Second coat");
});

it("says why a run has nothing to join", async () => {
  const app = await twoGuns();
  await app.rig.recordRun({ seconds: 20, guns: ["A1"] });
  await app.rig.recordRun({ seconds: 20, job: "Gates" });
  await openFromHistory(app, "Gates");
  await app.press("Join two runs");
  await app.see(/^There is nothing to join/);
});

it("gives a change during an interruption its own second, and finds a gap among many changes", async () => {
  const app = await twoGuns();
  const { recorder } = app.rig.workspace();
  recorder.start({ serials: SERIALS, job: "Gates" });
  for (let kV = 40; kV < 75; kV += 1) {
    await app.rig.play(1000);
    app.gun("A2").changeAtGun({ kV });
  }
  app.gun("A1").set({ silent: true });
  await app.rig.play(40_000);
  app.gun("A1").set({ silent: false });
  await app.rig.play(25_000);
  app.gun("A1").changeAtGun({ kV: 80 });
  const changedAt = app.rig.now();
  await app.rig.play(30_000);
  await recorder.resume(1);
  await app.rig.play(5000);
  await recorder.stop(1);
  const [run] = await stored(app, 1);
  const missing = `${Math.round(runUsage(run).missingMs / 1000)}.s missing`;

  await openFromHistory(app, "Gates");
  await app.press("Open the timeline");
  await app.tap("checkbox", "Only the gap");
  await app.see(new RegExp(`The first 5.s count at the last rate. ${missing}`));
  await app.select("Gun", "A1");
  await app.press(/^Setpoints changed/);
  const seconds = Number(app.text("cursor-time").slice(-2));
  expect([0, 1]).toContain(seconds - new Date(changedAt).getSeconds());
});

it("says that a run's samples were removed, and offers no mend", async () => {
  const app = await twoGuns();
  await app.rig.recordRun({ seconds: 100, job: "Gates" });
  await app.rig.sql("DELETE FROM block");
  await openFromHistory(app, "Gates");
  await app.see("Samples removed");
  expect(app.names("button")).not.toContain("Split this run");
  await app.press(/^Timeline of A1/);
  await app.see(/^Free space removes old samples/);
});
