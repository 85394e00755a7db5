import { expect, it } from "vitest";
import { launchApp } from "@/e2e/support/app";
import { alerts, storedRun, textOf } from "@/e2e/support/runs";
import { BOOTH_A, STEADY, startAtGun } from "@/test-support/app/runs";

const PRICES = { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 };

it("offers Resume after a reload in mid-session, and continues the same session", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES, now: "2027-01-11T12:18:30Z" });
  await startAtGun(app);
  await app.rig.fastForward(101_000);
  const before = await storedRun(app);

  await app.reload();
  await app.see("Recording stopped at 13:20");
  await app.shot("session-recovered");
  await app.press("Resume");
  await app.miss("Recording stopped at 13:20");
  await app.rig.fastForward(101_000);
  await app.press(/^Open Booth A/);
  await app.press("Stop session");
  await app.see("application cost");

  const { sessions } = await storedRun(app);
  expect(sessions).toMatchObject([{ id: before.sessions[0].id, state: "completed" }]);
  expect(sessions[0].samples).toBeGreaterThanOrEqual(200);
  expect(await storedRun(app, 2)).toBeNull();
  expect(await textOf(app, "cost-powder")()).toMatch(/0\.4[01] kg/);
});

it("finishes a recovered run at its last sample, however long the app was closed", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES });
  await startAtGun(app);
  await app.rig.fastForward(251_000);
  await app.reload();
  await app.rig.fastForward(600_000);
  await app.press("Finish");
  await expect.poll(textOf(app, "run-cost")).toBe("€5.00");
  expect(await textOf(app, "run-time")()).toMatch(/4 min 1[01] s/);
});

it("rides out a short dropout, is interrupted by a long one, and resumes with one tap", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES });
  await startAtGun(app);
  await app.rig.play(20_000);
  await app.gun("Booth A").set({ silent: true });
  await app.rig.play(12_000);
  await app.gun("Booth A").set({ silent: false });
  await app.rig.play(20_000);
  expect(await textOf(app, "live-totals")()).toMatch(/recording/i);
  expect(await alerts(app)).toBe(0);

  await app.gun("Booth A").set({ powered: false });
  await app.rig.play(32_000);
  await app.see(/Recording stopped at/);
  await app.press("Back");
  await app.gun("Booth A").set({ powered: true });
  await app.rig.play(40_000);
  for (const tab of ["Groups", "Analysis", "History", "Settings", "Devices"] as const) {
    await app.tab(tab);
    await app.see("Booth A is back");
  }
  expect(await alerts(app)).toBe(1);

  await app.press("Resume");
  await app.rig.play(20_000);
  await app.press(/^Open Booth A/);
  await app.press("Stop session");
  await expect.poll(textOf(app, "run-cost")).toMatch(/^at least €1\.\d\d$/);
  await app.see("2 gaps");
  await app.press("Open the timeline");
  await app.see("Resumed");
});

it("says that a gun is back while another gun's screen covers the tabs", async () => {
  const app = await launchApp({ guns: 2, holdClock: true });
  await startAtGun(app, "A1");
  await app.rig.play(3000);
  await app.press("Back");
  await app.page.getByRole("button", { name: /^A2/ }).first().click();
  await app.gun("A1").set({ powered: false });
  await app.rig.play(32_000);
  // Long enough for the covered tabs to come to rest.
  await app.page.waitForTimeout(1000);
  await app.gun("A1").set({ powered: true });
  await app.rig.play(40_000);
  await app.page
    .getByRole("alert")
    .getByText(/A1 is back/)
    .waitFor();
  expect(await alerts(app)).toBe(1);
});

it("shows a failed write everywhere, and loses nothing once the disk has room", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES });
  await startAtGun(app);
  await app.rig.fastForward(60_000);
  await app.rig.failWrites(true);
  await app.rig.play(4000);
  await app.see("Recording could not be stored");
  const kept = await app.inPage((rig) => rig.workspace().recorder.openRuns.get()[0].record);
  await app.press("Back");
  await app.see("Recording could not be stored");
  await app.shot("session-storage-fault");

  await app.press(/^Open Booth A/);
  await app.press("Stop session");
  await app.see("Storing the recording");
  await app.rig.failWrites(false);
  await app.press("Try again");
  await app.see("application cost");
  expect((await storedRun(app)).sessions[0].tally).toEqual(kept.sessions[0].tally);
});

it("starts with one tap on the last run's job and powder, but not its weight", async () => {
  const app = await launchApp({ ...BOOTH_A, powders: [{ name: "RAL 9005", pricePerKg: 8 }] });
  await app.page
    .getByRole("button", { name: /^Booth A/ })
    .first()
    .click();
  await app.press(/^Job and powder/);
  await app.type("Job", "Gates");
  await app.page.getByRole("combobox", { name: "Powder" }).selectOption({ label: "RAL 9005" });
  await app.type("Weight before", "148,2");
  await app.press("Done");
  await app.press("Back");
  await startAtGun(app);
  await app.rig.fastForward(251_000);
  await app.press("Stop session");
  await app.type("After", "148.5");
  await app.see("Efficiency 60%");
  await app.press("Close");
  await app.press("Discard");

  await app.page.getByRole("button", { name: "Job and powder: Gates · RAL 9005" }).waitFor();
  await app.press("Start session");
  await expect
    .poll(() => storedRun(app, 2))
    .toMatchObject({ job: "Gates", prices: { powderPerKg: 8 }, weighIn: { beforeKg: null } });
});

it("keeps the bar to one row on a small phone, and leaves out the run on the board", async () => {
  const guns = ["A1", "A2", "M1", "M2"].map((name) => ({ name, steady: STEADY }));
  const groups = [{ name: "Booth 1", guns: ["A1", "A2"] }];
  const app = await launchApp({ viewport: "small", guns, groups, holdClock: true });
  await app.inPage((rig) => {
    const { recorder, groups } = rig.workspace();
    const [group] = groups.get();
    recorder.start({ serials: group.serials, group });
    recorder.start({ serials: ["RIG-3"] });
    recorder.start({ serials: ["RIG-4"] });
  });
  await app.rig.play(11_000);
  const bar = app.page.getByRole("region", { name: "Open runs" });
  await bar.getByText("0.040 kg").waitFor();
  expect((await bar.boundingBox()).height).toBeLessThan(80);

  await app.press(/^Open Booth 1/);
  await bar.getByText("M1").waitFor();
  await bar.getByText("+1").waitFor();
  await app.shot("session-bar-under-board");
  await app.press("Show all 3 open runs");
  await app.press(/^Open M2/);
  await app.page.getByRole("heading", { name: "M2" }).waitFor();
});

it("offers a gun that was added to the group a place on the next rack", async () => {
  const groups = [{ name: "Booth 1", guns: ["A1", "A2"] }];
  const app = await launchApp({ guns: 3, groups, holdClock: true });
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press("Start session");
  await app.inPage(async (rig) => {
    const { groups } = rig.workspace();
    await groups.update(groups.get()[0].id, { serials: ["RIG-1", "RIG-3"] });
  });
  await app.press("Next rack");
  await app.page.getByRole("checkbox", { name: "Record A3 too" }).click();
  await app.press("Start next rack");
  const recording = (name) => ({ gun: { name }, state: "recording" });
  await expect
    .poll(async () => (await storedRun(app, 2))?.sessions)
    .toMatchObject([recording("A1"), recording("A3")]);
});

it("offers Resume on Live Control to a gun that was off when its group started", async () => {
  const app = await launchApp({ guns: 2, groups: [{ name: "Booth 1" }], holdClock: true });
  await app.gun("A2").set({ powered: false });
  await app.rig.play(6000);
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press("Start session");
  await app.press("Done");
  await app.press(/^A2 Not recorded/);

  await app.gun("A2").set({ powered: true });
  await app.rig.play(20_000);
  await app.see("A2 is back");
  await app.press("Resume");
  await app.see("This gun is part of the run of Booth 1");
});
