import { expect, it } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { textOf } from "@/test-support/app/dom";
import { type App, renderApp } from "@/test-support/app/render-app";

const steady = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 4, powerW: 30 };
const LONG_GUN = "Reciprocator north wall, upper gun no. 3";
const LONG_JOB = "Balcony railings, Hafenstraße 112, lot 7";
const SHOP = {
  now: "2027-01-11T08:00:00Z",
  holdClock: true,
  guns: ["A1", "A2", LONG_GUN].map((name) => ({ name, steady })),
  groups: [{ name: "Booth 1", guns: ["A1", "A2"] }],
  prices: { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 },
};

const weighing = (depositedKg) => ({ weighIn: { ...BLANK_WEIGH_IN, depositedKg } });
const entries = (app: App) => app.names("button", / kg ·/);
const expectTitles = (app: App, expected) =>
  expect.poll(() => entries(app).map((label) => label.split(" · ")[0])).toEqual(expected);
const entryText = async (app: App, title: RegExp) => textOf(await app.find("button", title));

/** Gates on the 11th, then Brackets and the long job on the 12th. */
async function recordThreeRuns(app: App) {
  await app.rig.recordRun({ seconds: 250, group: "Booth 1", job: "Gates", edit: weighing(0.6) });
  app.rig.services().clock.shiftWall(86_400_000);
  await app.rig.recordRun({ seconds: 50, guns: ["A1"], job: "Brackets" });
  await app.rig.recordRun({ seconds: 100, guns: [LONG_GUN], job: LONG_JOB });
  await app.tab("History");
}

it("starts empty, and says what to do", async () => {
  const app = await renderApp({ viewport: "small" });
  await app.tab("History");
  await app.see("No runs yet");
  await app.press("Go to Devices");
  await app.see("No guns yet");
});

it("lists a group's run as one entry with its figures, and opens it", async () => {
  const app = await renderApp(SHOP);
  await recordThreeRuns(app);
  await expectTitles(app, [LONG_JOB, "Brackets", "Gates"]);
  expect(await entryText(app, /^Gates/)).toMatch(
    /Rack 1 09:00–09:04 · Booth 1 1\.00 kg.*€10\.00.*60(\.0)?%/s,
  );
  expect(await entryText(app, /^Brackets/)).toContain("Needs a weight");
  await app.press(/^Gates/);
  await app.find("heading", "Gates");
});

it("filters by a forgotten gun, a group, dates and a missing weight", async () => {
  const app = await renderApp({ ...SHOP, viewport: "tablet" });
  await recordThreeRuns(app);
  app.rig.workspace().forgetGun("RIG-1");

  await app.select("Device", "A1 (forgotten)");
  await expectTitles(app, ["Brackets", "Gates"]);
  await app.select("Group", "Booth 1");
  await expectTitles(app, ["Gates"]);
  await app.tap("checkbox", "Needs a weight");
  await app.see("No runs match");
  await app.press("Show all runs");

  await app.pickDate("To", "2027-01-11");
  await expectTitles(app, ["Gates"]);
  await app.pickDate("From", "2027-01-12");
  await expectTitles(app, [LONG_JOB, "Brackets"]);
});

it("keeps a phone's filters in sight, each with a way to remove it", async () => {
  const app = await renderApp({ ...SHOP, viewport: "small" });
  await recordThreeRuns(app);
  await app.press("Filter");
  await app.select("Device", LONG_GUN);
  await app.pickDate("From", "2027-01-12");
  await app.press("Done");
  await expectTitles(app, [LONG_JOB]);
  await app.press(`Remove the filter ${LONG_GUN}`);
  await expectTitles(app, [LONG_JOB, "Brackets"]);
});

async function deleteFromMenu(app, job) {
  await app.press(new RegExp(`^More for ${job}`));
  await app.press("Delete run");
  await app.see(`Deleted “${job}”`);
}

it("deletes a run from its menu, which can be undone for a moment", async () => {
  const app = await renderApp(SHOP);
  await recordThreeRuns(app);
  await deleteFromMenu(app, "Gates");
  await app.rig.play(5000);
  await app.press("Undo");
  await app.rig.play(10_000);
  await expectTitles(app, [LONG_JOB, "Brackets", "Gates"]);

  app.rig.failWrites(true);
  await deleteFromMenu(app, "Gates");
  await app.rig.play(8000);
  await app.see("Not deleted");
  await expectTitles(app, [LONG_JOB, "Brackets", "Gates"]);

  app.rig.failWrites(false);
  await deleteFromMenu(app, "Gates");
  await app.rig.play(8000);
  await app.miss("Deleted");
  // Leaving ends the moment, so that no other screen counts the run.
  await deleteFromMenu(app, "Brackets");
  await app.tab("Settings");
  await app.reload();
  await app.tab("History");
  await expectTitles(app, [LONG_JOB]);
});

it("marks an open run, follows its powder and offers no way to delete it", async () => {
  const app = await renderApp({ ...SHOP, viewport: "tabletUpright" });
  await recordThreeRuns(app);
  app.gun("A2").set({ powered: false });
  await app.rig.play(1000);
  const { runId } = app.rig
    .workspace()
    .recorder.start({ serials: ["RIG-1", "RIG-2"], job: "Frames" });
  await app.rig.fastForward(101_000);
  const open = () => entryText(app, /^Frames.* kg/);
  await app.see("Still open");
  await expect.poll(open).toMatch(/Frames.*0\.20 kg.*at least €2\.00.*1 of 2 recording/s);
  expect(app.names("button", /^More for Frames/)).toEqual([]);

  await app.rig.workspace().recorder.stop(runId);
  await app.miss("Still open");
  await expectTitles(app, ["Frames", LONG_JOB, "Brackets", "Gates"]);
});

it("shows as many runs as Analysis says need a weight, whatever was filtered before", async () => {
  const app = await renderApp({ ...SHOP, now: "2027-01-31T22:58:00Z" });
  await app.rig.recordRun({ seconds: 30, guns: ["A1"], job: "January" });
  await app.rig.recordRun({ seconds: 200, guns: ["A1"], job: "Over midnight" });
  await app.rig.recordRun({ seconds: 30, guns: ["A1"], job: "Weighed", edit: weighing(0.03) });
  await app.rig.recordRun({ seconds: 30, guns: ["A2"], job: "February" });

  for (let visit = 0; visit < 2; visit += 1) {
    await app.tab("Analysis");
    await app.choose("Efficiency");
    await app.press(/2 runs need a weight/);
    await expectTitles(app, ["February", "Over midnight"]);

    await app.press(/^Remove the filter/);
    await app.tap("checkbox", "Needs a weight");
    await app.tab("Settings");
    await app.tab("History");
    await expectTitles(app, ["February", "Weighed", "Over midnight", "January"]);
  }
});

it("lists the runs behind a row of Analysis", async () => {
  const app = await renderApp({ ...SHOP, viewport: "tablet" });
  for (const job of ["Gates", "Frames", "Gates"]) {
    await app.rig.recordRun({ seconds: 50, group: "Booth 1", job, edit: weighing(0.1) });
  }
  await app.tab("Analysis");
  await app.choose("Efficiency");
  await app.choose("Job");
  await app.press(/^Gates/);
  await expectTitles(app, ["Gates", "Gates"]);
});
