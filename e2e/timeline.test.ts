import { expect, it } from "vitest";
import { type App, launchApp } from "@/e2e/support/app";
import { textOf } from "@/e2e/support/runs";
import { BOOTH_A, openFromHistory, STEADY, startAtGun } from "@/test-support/app/runs";

const NOW = "2027-01-11T07:00:00Z";

const plot = (app: App) => app.page.getByTestId("trace-plot");
const pathOf = (app: App, name: string) => () => plot(app).getByTestId(name).getAttribute("d");
const strokes = (app: App, name: string) => async () =>
  (await pathOf(app, name)()).split("M").length - 1;
const measure = (app: App, name: string | RegExp) => app.page.getByRole("radio", { name });

async function dragAcross(app: App, target, from: number, to: number) {
  // It waits until the guard against second taps has opened.
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await app.page.mouse.move(x + width * from, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width * to, y + height / 2, { steps: 8 });
  await app.page.mouse.up();
}

it("draws gaps as gaps, marks changes, and reads any second", async () => {
  const app = await launchApp({ ...BOOTH_A, now: NOW });
  await startAtGun(app);
  await app.rig.play(40_000);
  await app.gun("Booth A").changeAtGun({ kV: 80 });
  await app.gun("Booth A").set({ steady: { ...STEADY, kV: 78, powderGs: 3 } });
  await app.rig.play(20_000);
  await app.gun("Booth A").set({ silent: true });
  await app.rig.play(9000);
  await app.gun("Booth A").set({ silent: false });
  await app.rig.play(31_000);
  await app.press("Stop session");
  await app.press("Open the timeline");

  await expect.poll(strokes(app, "trace-line")).toBe(2);
  expect(await strokes(app, "trace-gaps")()).toBe(1);
  await app.see("60 → 80 kV");
  await dragAcross(app, plot(app), 0.9, 0.2);
  await measure(app, "Powder 120 g/min").waitFor();
  await dragAcross(app, plot(app), 0.2, 0.65);
  await app.see("No data at this second");
  await measure(app, "Powder — g/min").waitFor();

  await app.press(/^Setpoints changed/);
  await measure(app, "Voltage 78 kV").click();
  await app.see(/^kV · /);
  await app.press("One second back");
  await measure(app, "Voltage 70 kV").waitFor();
  await app.see(/^Set to 60 kV/);
});

it("keeps a one-second spike in a whole shift, and zooms down to that sample", async () => {
  const app = await launchApp({ ...BOOTH_A, now: NOW, viewport: "tablet" });
  await app.inPage((rig) => rig.workspace().recorder.start({ serials: ["RIG-1"], job: "Shift" }));
  await app.rig.fastForward(3 * 3_600_000);
  await app.gun("Booth A").changeAtGun({ powderFlowPct: 100 });
  await app.gun("Booth A").set({ steady: { ...STEADY, powderGs: 6 } });
  await app.rig.play(1000);
  await app.gun("Booth A").set({ steady: STEADY });
  await app.rig.fastForward(5 * 3_600_000);
  await app.inPage((rig) => rig.workspace().recorder.stop(1));
  await openFromHistory(app, "Shift");
  await app.press("Open the timeline");

  await app.see("g/min · 8 h shown");
  await app.see(/^400$/);
  await app.shot("timeline-shift");
  await app.press(/^Setpoints changed/);
  for (let taps = 0; taps < 6; taps += 1) await app.press("Zoom in");
  await app.see("g/min · 10 s shown");
  await measure(app, "Powder 360 g/min").waitFor();
  await expect.poll(strokes(app, "trace-dots")).toBeGreaterThanOrEqual(10);

  await app.press("Show later");
  await app.miss(/^400$/);
  await dragAcross(app, app.page.getByRole("img", { name: /^The whole run/ }), 0.4, 0.8);
  await expect.poll(textOf(app, "cursor-time")).toMatch(/^14:2/);
  await app.press("Show the whole run");
  await app.see("g/min · 8 h shown");
}, 120_000);

it("zooms with a pinch", async () => {
  const app = await launchApp(BOOTH_A);
  await app.rig.recordRun({ seconds: 299, job: "Gates" });
  await openFromHistory(app, "Gates");
  await app.press("Open the timeline");
  await app.see("g/min · 5 min shown");

  const { x, y, width, height } = await plot(app).boundingBox();
  await plot(app).hover();
  const device = await app.page.context().newCDPSession(app.page);
  const fingers = (apart: number) =>
    [-1, 1].map((side, id) => ({ id, x: x + width / 2 + side * apart, y: y + height / 2 }));
  await device.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingers(20) });
  for (let apart = 25; apart <= 130; apart += 5) {
    await device.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: fingers(apart),
    });
  }
  await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await app.see(/^g\/min · ([12] min )?\d+ s shown/);
});

it("follows an open run, and keeps the second when the gun is switched", async () => {
  const guns = [
    { name: "A1", steady: STEADY },
    { name: "A2", steady: { ...STEADY, powderGs: 1 } },
  ];
  const app = await launchApp({ guns, holdClock: true });
  await app.inPage((rig) => rig.workspace().recorder.start({ serials: ["RIG-1", "RIG-2"] }));
  await app.rig.fastForward(60_000);
  await app.press(/^Open A1, A2/);
  await app.press(/^Timeline of A1/);
  await app.see(/^g\/min · (59 s|1 min) shown/);
  await app.rig.fastForward(120_000);
  await app.see(/^g\/min · (2 min 59 s|3 min) shown/);
  expect(await strokes(app, "trace-gaps")()).toBe(0);

  await dragAcross(app, plot(app), 0.9, 0.5);
  await measure(app, "Powder 120 g/min").waitFor();
  await app.press("Zoom in");
  const shown = await plot(app).getAttribute("aria-label");
  await app.page.getByRole("combobox", { name: "Gun" }).selectOption({ label: "A2" });
  await measure(app, "Powder 60 g/min").waitFor();
  expect(await plot(app).getAttribute("aria-label")).toBe(shown);
});

it("shows sixteen guns on a phone, brings a tapped event into view, and opens a gun by its name", async () => {
  const app = await launchApp({ guns: 16, holdClock: true });
  await app.rig.recordRun({ seconds: 60, job: "Gates" });
  await openFromHistory(app, "Gates");
  await app.press("Open the timeline");
  await expect.poll(strokes(app, "trace-line")).toBe(16);
  const place = await plot(app).boundingBox();
  await app.page.getByText(/^Drag across/).scrollIntoViewIfNeeded();
  expect((await plot(app).boundingBox()).y).toBeLessThan(place.y);
  await app.press(/^Started/);
  await expect.poll(() => plot(app).boundingBox()).toEqual(place);

  await app.page.getByTestId("lane-names").getByText("A12").click();
  await measure(app, /^Voltage/).waitFor();
  const chosen = app.page.getByRole("combobox", { name: "Gun" }).locator("option:checked");
  expect(await chosen.textContent()).toBe("A12");
});
