import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";
import { BOOTH_A, startAtGun } from "@/test-support/app/runs";

const PRICES = { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 };

const storedRun = (app, runId = 1) => app.rig.workspace().runs.get(runId);
const alerts = (app) => app.rig.deviceCalls().filter((call) => call === "haptics.alert").length;

it("cuts a recovered run off at its last sample, however long the app was closed", async () => {
  const app = await renderApp({ ...BOOTH_A, prices: PRICES });
  await startAtGun(app);
  await app.rig.fastForward(251_000);
  app.gun("Booth A").set({ powered: false });
  await app.reload();
  await app.rig.fastForward(3_600_000);
  await app.press("Stop");
  await expect.poll(() => app.text("run-cost")).toMatch(/€5\.00/);
  expect(app.text("run-time")).toMatch(/4 min 1[01] s/);
});

it("rides out a short dropout, is interrupted by a long one, and resumes with one tap", async () => {
  const app = await renderApp({ ...BOOTH_A, prices: PRICES });
  await startAtGun(app);
  await app.rig.play(20_000);
  app.gun("Booth A").set({ silent: true });
  await app.rig.play(12_000);
  app.gun("Booth A").set({ silent: false });
  await app.rig.play(20_000);
  expect(app.text("live-totals")).toMatch(/recording/i);
  expect(alerts(app)).toBe(0);

  app.gun("Booth A").set({ powered: false });
  await app.rig.play(32_000);
  await app.see(/Recording stopped at/);
  await app.press("Back");
  app.gun("Booth A").set({ powered: true });
  await app.rig.play(40_000);
  for (const tab of ["Groups", "Analysis", "History", "Settings", "Devices"] as const) {
    await app.tab(tab);
    await app.see("Booth A is back");
  }
  expect(alerts(app)).toBe(1);

  await app.press("Resume");
  await app.rig.play(20_000);
  await app.press(/^Open Booth A/);
  await app.press("Stop session");
  await expect.poll(() => app.text("run-cost")).toMatch(/^at least €2\.\d\d$/);
  await app.see("2 gaps");
  await app.press("Open the timeline");
  await app.see("Resumed");
});

it("says that a gun is back while another gun's screen covers the tabs", async () => {
  const app = await renderApp({ guns: 2, holdClock: true });
  await startAtGun(app, "A1");
  await app.rig.play(3000);
  await app.press("Back");
  await app.press(/^A2/);
  app.gun("A1").set({ powered: false });
  await app.rig.play(32_000);
  // Long enough for the covered tabs to come to rest.
  await new Promise((resolve) => setTimeout(resolve, 1000));
  app.gun("A1").set({ powered: true });
  await app.rig.play(40_000);
  await app.find("alert", /A1 is back/);
  expect(alerts(app)).toBe(1);
});

it("shows a failed write everywhere, and loses nothing once the disk has room", async () => {
  const app = await renderApp({ ...BOOTH_A, prices: PRICES });
  await startAtGun(app);
  await app.rig.fastForward(60_000);
  await app.rig.workspace().recorder.flush();
  app.rig.failWrites(true);
  await app.rig.play(5000);
  await app.see("Recording could not be stored");
  await app.press("Back");
  await app.see("Recording could not be stored");

  await app.press(/^Open Booth A/);
  await app.press("Stop session");
  await app.see("Storing the run");
  app.rig.failWrites(false);
  await app.press("Try again");
  await app.see("application cost");
  expect((await storedRun(app)).sessions[0].tally.countedMs).toBe(64_000);
});

it("starts with one tap on the last run's job and powder, but not its weight", async () => {
  const app = await renderApp({ ...BOOTH_A, powders: [{ name: "RAL 9005", pricePerKg: 8 }] });
  await app.press(/^Booth A/);
  await app.press(/^Job and powder/);
  await app.type("Job", "Gates");
  await app.select("Powder", "RAL 9005");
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

  await app.find("button", "Job and powder: Gates · RAL 9005");
  await app.press("Start session");
  await expect
    .poll(() => storedRun(app, 2))
    .toMatchObject({
      job: { name: "Gates" },
      prices: { powderPerKg: 8 },
      weighIn: { beforeKg: null },
    });
});

it("offers a gun that was added to the group a place on the next rack", async () => {
  const groups = [{ name: "Booth 1", guns: ["A1", "A2"] }];
  const app = await renderApp({ guns: 3, groups, holdClock: true });
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press("Start session");
  const stored = app.rig.workspace().groups;
  await stored.update(stored.get()[0].id, { serials: ["RIG-1", "RIG-3"] });
  await app.press("Next rack");
  await app.tap("checkbox", "Record A3 too");
  await app.press("Start next rack");
  const recording = (name) => ({ gun: { name }, state: "recording" });
  await expect
    .poll(async () => (await storedRun(app, 2))?.sessions)
    .toMatchObject([recording("A1"), recording("A3")]);
});

it("offers Resume on Live Control to a gun that was off when its group started", async () => {
  const app = await renderApp({ guns: 2, groups: [{ name: "Booth 1" }], holdClock: true });
  app.gun("A2").set({ powered: false });
  await app.rig.play(6000);
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press("Start session");
  await app.press("Done");
  await app.press(/^A2 Not recorded/);

  app.gun("A2").set({ powered: true });
  await app.rig.play(20_000);
  await app.see("A2 is back");
  await app.press("Resume");
  await app.see("This gun is part of the run of Booth 1");
});
