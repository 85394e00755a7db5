import { expect, it } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { type App, launchApp, plainText } from "@/e2e/support/app";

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
const entries = (app: App) => app.page.getByTestId("run-list").getByRole("button", { name: / kg/ });
const titles = async (app: App) =>
  (await entries(app).evaluateAll((all) => all.map((one) => one.ariaLabel))).map(
    (label) => label.split(" · ")[0],
  );
const expectTitles = (app: App, expected) =>
  expect.poll(() => titles(app), { timeout: 15_000 }).toEqual(expected);

/** Gates on the 11th, then Brackets and the long job on the 12th. */
async function recordThreeRuns(app: App) {
  await app.rig.recordRun({ seconds: 250, group: "Booth 1", job: "Gates", edit: weighing(0.6) });
  await app.inPage((rig) => rig.services().clock.shiftWall(86_400_000));
  await app.rig.recordRun({ seconds: 50, guns: ["A1"], job: "Brackets" });
  await app.rig.recordRun({ seconds: 100, guns: [LONG_GUN], job: LONG_JOB });
  await app.tab("History");
}

it("starts empty, and says what to do", async () => {
  const app = await launchApp({ viewport: "small" });
  await app.tab("History");
  await app.see("No sessions yet");
  await app.shot("history-empty");
  await app.press("Go to Devices");
  await app.see("No guns yet");
});

it("lists a group's run as one entry with its figures, and opens it", async () => {
  const app = await launchApp(SHOP);
  await recordThreeRuns(app);
  await expectTitles(app, [LONG_JOB, "Brackets", "Gates"]);
  const gates = entries(app).last();
  expect(await plainText(gates)).toMatch(
    /09:00–09:04 · Booth 1 · A1, A2.*1\.00 kg.*€10\.00.*60(\.0)?%/s,
  );
  expect(await entries(app).nth(1).innerText()).toContain("Needs a weight");
  await app.shot("history-phone");
  await gates.click();
  await app.page.getByRole("heading", { name: "Gates" }).waitFor();
});

it("filters by a forgotten gun, a group, dates and a missing weight", async () => {
  const app = await launchApp({ ...SHOP, viewport: "tablet" });
  await recordThreeRuns(app);
  await app.inPage((rig) => rig.workspace().forgetGun("RIG-1"));
  const choose = (name, label) => app.page.getByRole("combobox", { name }).selectOption({ label });

  await choose("Device", "A1 (forgotten)");
  await expectTitles(app, ["Brackets", "Gates"]);
  await app.shot("history-tablet");
  await choose("Group", "Booth 1");
  await expectTitles(app, ["Gates"]);
  await app.page.getByRole("checkbox", { name: "Needs a weight" }).click();
  await app.see("No sessions match");
  await app.press("Show all sessions");

  await app.page.getByLabel("To", { exact: true }).fill("2027-01-11");
  await expectTitles(app, ["Gates"]);
  await app.page.getByLabel("From", { exact: true }).fill("2027-01-12");
  await expectTitles(app, [LONG_JOB, "Brackets"]);
});

it("keeps a phone's filters in sight, each with a way to remove it", async () => {
  const app = await launchApp({ ...SHOP, viewport: "small", colorScheme: "dark" });
  await recordThreeRuns(app);
  await app.press("Filter");
  await app.page.getByRole("combobox", { name: "Device" }).selectOption({ label: LONG_GUN });
  await app.page.getByLabel("From", { exact: true }).fill("2027-01-12");
  await app.page.getByRole("dialog").getByRole("heading").hover();
  await app.shot("history-filters-small-dark");
  await app.press("Done");
  await expectTitles(app, [LONG_JOB]);
  await app.shot("history-small-dark");
  await app.press(`Remove the filter ${LONG_GUN}`);
  await expectTitles(app, [LONG_JOB, "Brackets"]);
});

it("deletes a run only after a confirmation, and says so when that fails", async () => {
  const app = await launchApp(SHOP);
  await recordThreeRuns(app);
  await app.press(/^Delete Gates/);
  await app.see("The 2 sessions of this run");
  await app.press("Cancel");
  await app.rig.failWrites(true);
  await app.press(/^Delete Gates/);
  await app.press("Delete");
  await app.see("Not deleted");
  await expectTitles(app, [LONG_JOB, "Brackets", "Gates"]);

  await app.rig.failWrites(false);
  await app.press(/^Delete Gates/);
  await app.press("Delete");
  await expectTitles(app, [LONG_JOB, "Brackets"]);
});

it("marks an open run, follows its powder and offers no way to delete it", async () => {
  const app = await launchApp({ ...SHOP, viewport: "tabletUpright" });
  await recordThreeRuns(app);
  await app.gun("A2").set({ powered: false });
  await app.rig.play(1000);
  const { runId } = await app.inPage((rig) =>
    rig.workspace().recorder.start({ serials: ["RIG-1", "RIG-2"], job: "Frames" }),
  );
  await app.rig.fastForward(101_000);
  const open = () => plainText(entries(app).first());
  await app.see("Still open");
  await expect.poll(open).toMatch(/Frames.*0\.20 kg.*at least €2\.00.*1 of 2 recording/s);
  expect(await app.page.getByRole("button", { name: /^Delete Frames/ }).count()).toBe(0);
  await app.shot("history-upright");

  await app.inPage((rig, id) => rig.workspace().recorder.stop(id), runId);
  await app.miss("Still open");
  await expectTitles(app, ["Frames", LONG_JOB, "Brackets", "Gates"]);
});

it("reaches the oldest run of a long history without drawing all of it", async () => {
  const app = await launchApp({ ...SHOP, guns: 1, groups: [] });
  await app.inPage(async (rig) => {
    const { recorder } = rig.workspace();
    for (let rack = 1; rack <= 100; rack += 1) {
      const { runId } = recorder.start({ serials: ["RIG-1"], job: `Rack ${rack}` });
      await rig.play(1000);
      await recorder.stop(runId);
    }
  });
  await app.tab("History");
  await app.see("Rack 100");
  const scrolledToLast = async () => {
    await app.page.getByTestId("run-list").evaluate((list) => list.scrollBy(0, 2000));
    return (await titles(app)).at(-1);
  };
  await expect.poll(scrolledToLast, { timeout: 60_000 }).toBe("Rack 1");
  await expect.poll(() => entries(app).count()).toBeLessThan(35);
});

it("shows as many runs as Analysis says need a weight, whatever was filtered before", async () => {
  const app = await launchApp({ ...SHOP, now: "2027-01-31T22:58:00Z" });
  await app.rig.recordRun({ seconds: 30, guns: ["A1"], job: "January" });
  await app.rig.recordRun({ seconds: 200, guns: ["A1"], job: "Over midnight" });
  await app.rig.recordRun({ seconds: 30, guns: ["A1"], job: "Weighed", edit: weighing(0.03) });
  await app.rig.recordRun({ seconds: 30, guns: ["A2"], job: "February" });

  for (let visit = 0; visit < 2; visit += 1) {
    await app.tab("Analysis");
    await app.page.getByRole("radio", { name: "Efficiency" }).click();
    await app.press(/2 runs need a weight/);
    await expectTitles(app, ["February", "Over midnight"]);

    await app.press(/^Remove the filter/);
    await app.page.getByRole("checkbox", { name: "Needs a weight" }).click();
    await app.tab("Settings");
    await app.tab("History");
    await expectTitles(app, ["February", "Weighed", "Over midnight", "January"]);
  }
});

it("lists the runs behind a row of Analysis", async () => {
  const app = await launchApp({ ...SHOP, viewport: "tablet", colorScheme: "dark" });
  for (const job of ["Gates", "Frames", "Gates"]) {
    await app.rig.recordRun({ seconds: 50, group: "Booth 1", job, edit: weighing(0.1) });
  }
  await app.tab("Analysis");
  await app.page.getByRole("radio", { name: "Efficiency" }).click();
  await app.page.getByRole("radio", { name: "Job" }).click();
  await app.press(/^Gates/);
  await expectTitles(app, ["Gates", "Gates"]);
  await app.shot("run-list-tablet-dark");
});
