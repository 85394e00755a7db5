import { expect, it } from "vitest";
import { type App, type AppOptions, launchApp } from "@/e2e/support/app";

const MATTE = { kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };
const RECIPES = [
  { name: "Matte black", ...MATTE },
  { name: "Recoat", ...MATTE, kV: 90, mA: 0.015 },
];

const enter = (app: App, name: string) => app.press(new RegExp(`^${name}`));

async function openBoard(options: AppOptions) {
  const app = await launchApp({ recipes: RECIPES, groups: [{ name: "Booth 1" }], ...options });
  await app.tab("Groups");
  await enter(app, "Booth 1");
  return app;
}

const tile = (app: App, name: string) => app.page.getByTestId(`tile-${name}`);
const tileSays = (app: App, name: string, text: string) =>
  tile(app, name).getByText(text).waitFor();
const line = (app: App, label: string) => app.page.getByRole("group", { name: label, exact: true });
const choose = (app: App, name: string) => app.page.getByRole("radio", { name }).click();
const voltages = (app: App, ...names: string[]) =>
  Promise.all(names.map(async (name) => (await app.gun(name).setpoints()).kV));

async function apply(app: App, preset: string) {
  await app.press("Apply recipe");
  await enter(app, preset);
  await app.press(/^Apply to/);
}

it("7. Group with one gun unplugged", async () => {
  const app = await openBoard({ guns: 2 });
  await app.gun("A2").set({ powered: false });
  await apply(app, "Matte black");

  await app.see("1 of 2 applied");
  await line(app, "A1: Applied").waitFor();
  await line(app, "A2: Not applied").getByText("The gun is not connected").waitFor();
  expect(await app.gun("A1").setpoints()).toEqual(MATTE);
  expect(await app.gun("A2").commands()).toEqual([]);
  expect((await app.rig.deviceCalls()).filter((call) => call.startsWith("haptics"))).toEqual([
    "haptics.fail",
  ]);
});

it("keeps results away from the board, then retries, restores and dismisses", async () => {
  const guns = [{ name: "A1" }, { name: "A2", echo: "never" }, { name: "A3", echo: "lost" }];
  const app = await openBoard({ guns });
  await apply(app, "Recoat");
  await line(app, "A1: Applied").waitFor();
  await app.rig.play(4500);
  await line(app, "A3: Not applied").getByText("It now holds 90 kV").waitFor();

  await app.press("Hide results");
  await tileSays(app, "A2", "Not applied");
  await app.press("Back");
  await app.tab("Devices");
  await app.tab("Groups");
  await enter(app, "Booth 1");
  await app.press("Show results: 1 of 3 applied");
  for (const name of ["A2", "A3"]) await app.gun(name).set({ echo: "always" });
  await app.press("Retry failed");
  await app.see("3 of 3 applied");
  await app.press("Restore previous");
  await app.see("3 of 3 restored");
  expect(await voltages(app, "A1", "A2", "A3")).toEqual([60, 60, 60]);
  await app.press("Done");
  await app.miss("3 of 3 restored");
});

it("nudges a selection from each gun's own value, and refuses a value out of range", async () => {
  const guns = [{ name: "A1" }, { name: "A2", setpoints: { kV: 72 } }, { name: "A3" }];
  const app = await openBoard({ guns });
  await app.press("Select");
  await tile(app, "A1").click();
  await tile(app, "A2").click();
  await app.press(/^Set kV/);
  await choose(app, "Nudge each by");
  await app.press("+5 kV");
  await app.press("−1 kV");
  await app.see(/72\s→\s76\skV/);
  expect(await app.gun("A2").commands()).toEqual([]);
  await app.press("Apply to 2 guns");
  await app.press("Done");
  expect(await voltages(app, "A1", "A2", "A3")).toEqual([64, 76, 60]);

  await app.press(/^Set kV/);
  await app.type("Voltage", "120");
  await app.type("Current", "0,05");
  await app.press("Apply to 3 guns");
  await app.see("Enter 0 to 100");
  expect(await app.gun("A3").commands()).toEqual([]);
  await app.type("Voltage", "");
  await app.press("Apply to 3 guns");
  await app.see("3 of 3 applied");
  expect(await app.gun("A2").setpoints()).toMatchObject({ kV: 76, mA: 0.05 });
});

it("saves, applies, overwrites and deletes a booth setup", async () => {
  const guns = [{ name: "A1" }, { name: "A2", setpoints: { kV: 72 } }];
  const app = await openBoard({ guns, viewport: "tablet" });
  await app.press("Booth setups");
  await app.type("Name", "Gates");
  await app.press("Save as setup");
  await app.see("2 guns · 60–72 kV");
  await app.press("Close");
  await app.see("2 on Gates");

  await apply(app, "Recoat");
  await app.press("Done");
  await apply(app, "Gates");
  await app.press("Done");
  expect(await voltages(app, "A1", "A2")).toEqual([60, 72]);

  await app.gun("A1").changeAtGun({ kV: 65 });
  await app.see("A1 modified");
  await app.press("Booth setups");
  await app.press("Overwrite Gates");
  await app.press("Overwrite");
  await app.see("2 guns · 65–72 kV");
  await app.press("Delete Gates");
  await app.press("Delete");
  await app.miss("65–72 kV");
});

it("creates, orders and deletes a group", async () => {
  const app = await launchApp({ guns: 3 });
  await app.tab("Groups");
  await app.press("New group");
  await app.press("Save");
  await app.see("Enter a name.");
  await app.see("Choose at least one gun.");
  await app.type("Name", "Line 2");
  await app.press("Add all");
  await app.press("Move A3 up");
  await app.press("Save");
  await tile(app, "A1").waitFor();

  await app.reload();
  await app.tab("Groups");
  await enter(app, "Line 2");
  await tile(app, "A1").waitFor();
  const tiles = await app.page.getByTestId(/^tile-A/).allInnerTexts();
  expect(tiles.map((text) => text.slice(0, 2))).toEqual(["A1", "A3", "A2"]);
  await tile(app, "A3").click();
  await app.page.getByRole("heading", { name: "A3" }).waitFor();
  await app.press("Back");

  await app.press("Edit Line 2");
  await app.press("Delete group");
  await app.press("Delete");
  await app.see("No groups yet");
});

it("records a group through a late gun, a dropout and a change of rack", async () => {
  const app = await openBoard({ guns: 3, viewport: "tablet" });
  await app.gun("A3").set({ powered: false });
  await app.press("Start session");
  await line(app, "A3: Not recorded").waitFor();
  await app.press("Done");

  await app.gun("A2").set({ powered: false });
  await app.rig.play(32_000);
  await tileSays(app, "A2", "Interrupted");
  for (const name of ["A2", "A3"]) await app.gun(name).set({ powered: true });
  await app.rig.play(35_000);
  await app.see("A2, A3 are back");
  await app.press("Resume");
  for (const name of ["A2", "A3"]) await tileSays(app, name, "Rec");

  await app.press("Next rack");
  await app.type("Job", "Railings");
  await app.page.getByRole("combobox", { name: "Recipe" }).selectOption({ label: "Recoat" });
  await app.see(/60\s→\s90\skV/);
  await app.press("Start next rack");
  await app.press("Done");
  await app.see("Recording · Railings");
  await app.rig.play(5000);
  await app.press("Stop session");
  await app.page.getByRole("heading", { name: "Railings" }).waitFor();

  const [first, second] = await app.inPage(async (rig) => {
    const { runs } = rig.workspace();
    const latest = await runs.latest();
    return [await runs.get(latest.id - 1), latest];
  });
  expect(second.startedAt).toBe(first.endedAt);
  expect(second.sessions.map((session) => session.state)).toEqual(Array(3).fill("completed"));
  expect(await voltages(app, "A1", "A2", "A3")).toEqual([90, 90, 90]);
});

it("says where a shared gun records, and leaves it out of the next rack's recipe", async () => {
  const groups = [
    { name: "Booth 1", guns: ["A1", "A2"] },
    { name: "Booth 2", guns: ["A2", "A3"] },
  ];
  const app = await openBoard({ guns: 3, groups });
  await app.press("Start session");
  await app.press("Back");
  await enter(app, "Booth 2");
  await tileSays(app, "A2", "In Booth 1");
  await app.press("Start session");
  await line(app, "A2: Not recorded").getByText("Booth 1").waitFor();
  await app.press("Done");

  await app.press("Next rack");
  await app.page.getByRole("combobox", { name: "Recipe" }).selectOption({ label: "Recoat" });
  await app.press("Start next rack");
  await app.see("1 of 1 applied");
  expect(await voltages(app, "A2", "A3")).toEqual([60, 90]);
});

it("flags a clogged gun without a dialog", async () => {
  const guns = ["A1", "A2", "A3"].map((name) => ({ name, trigger: "on", clogged: name === "A2" }));
  const app = await openBoard({ guns });
  await tile(app, "A2").waitFor();
  await app.rig.play(14_000);
  await tileSays(app, "A2", "Low flow");
  await app.see("A2 low flow");
  expect(await app.page.getByRole("dialog").count()).toBe(0);
});

it.each(["tablet", "tabletUpright"])("fits sixteen recording guns on a %s", async (viewport) => {
  const app = await openBoard({ guns: 16, viewport });
  await app.press("Start session");
  await tileSays(app, "A16", "Rec");
  const grid = app.page.getByTestId("tile-grid");
  await expect.poll(() => grid.evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
});

it.each([
  [360, 640],
  [844, 390],
])("shows a whole row of tiles, Resume and Stop at %i × %i", async (width, height) => {
  const groups = [{ name: "Booth 1", guns: ["A1", "A2", "A3", "A4"] }];
  const app = await openBoard({ guns: 5, groups });
  await app.page.setViewportSize({ width, height });
  await app.inPage((rig) => rig.workspace().recorder.start({ serials: ["RIG-5"] }));
  await app.gun("A4").set({ powered: false });
  await app.press("Start session");
  await app.press("Done");
  await app.gun("A4").set({ powered: true });
  await app.rig.play(10_000);
  await app.see("A4 is back");

  const shareInView = (element: Element) =>
    new Promise((resolve) =>
      new IntersectionObserver(([seen]) => resolve(seen.intersectionRatio)).observe(element),
    );
  const buttons = ["Resume", "Stop session"].map((name) => app.page.getByRole("button", { name }));
  const note = app.page.getByText("Stop ends the recording");
  for (const part of [tile(app, "A1"), tile(app, "A2"), note, ...buttons]) {
    expect(await part.evaluate(shareInView)).toBeGreaterThan(0.97);
  }
});

it("takes a glove's second tap on Apply for nothing", async () => {
  const app = await openBoard({ guns: 2 });
  await app.press("Apply recipe");
  await enter(app, "Recoat");
  // Its left end is where Restore previous appears.
  await app.page
    .getByRole("button", { name: /^Apply to/ })
    .dblclick({ position: { x: 20, y: 28 }, delay: 100 });
  await app.see("2 of 2 applied");
  await app.press("Done");
  expect(await voltages(app, "A1", "A2")).toEqual([90, 90]);
});

it("brings the failures into view after a preview was scrolled to its end", async () => {
  const app = await openBoard({ guns: 16, viewport: "small" });
  await app.gun("A16").set({ powered: false });
  await app.press("Apply recipe");
  await enter(app, "Recoat");
  await line(app, "A16: Will not apply").hover();
  await app.press(/^Apply to/);
  await app.see("15 of 16 applied");
  const top = async () => (await line(app, "A16: Not applied").boundingBox()).y;
  await expect.poll(top).toBeGreaterThan(60);
});

it("says when the device may be at its Bluetooth limit", async () => {
  const guns = Array.from({ length: 8 }, (_, index) => ({
    name: `A${index + 1}`,
    powered: index < 6,
  }));
  const app = await openBoard({ guns, linkLimit: 6, viewport: "tablet" });
  for (const name of ["A7", "A8"]) await app.gun(name).set({ powered: true });
  await app.rig.play(90_000);
  await app.see(/holds no more links|Bluetooth limit/);
});
