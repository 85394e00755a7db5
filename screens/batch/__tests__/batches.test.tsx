import { expect, it } from "vitest";
import { textOf, topLayer } from "@/test-support/app/dom";
import { type App, type AppOptions, renderApp } from "@/test-support/app/render-app";

const MATTE = { kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };
const RECIPES = [
  { name: "Matte black", ...MATTE },
  { name: "Recoat", ...MATTE, kV: 90, mA: 0.015 },
];

const enter = (app: App, name: string) => app.press(new RegExp(`^${name}`));

async function openBoard(options: AppOptions) {
  const app = await renderApp({ recipes: RECIPES, groups: [{ name: "Booth 1" }], ...options });
  await app.tab("Groups");
  await enter(app, "Booth 1");
  return app;
}

const tileSays = (app: App, name: string, text: string) => app.seeIn(`tile-${name}`, text);
const lineSays = (app: App, label: string, text: string) =>
  expect.poll(async () => textOf(await app.find("group", label))).toContain(text);
const voltages = (app: App, ...names: string[]) =>
  names.map((name) => app.gun(name).setpoints().kV);

async function apply(app: App, preset: string) {
  await app.press("Apply recipe");
  await enter(app, preset);
  await app.press(/^Apply to/);
}

it("keeps results away from the board, then retries, restores and dismisses", async () => {
  const guns = [{ name: "A1" }, { name: "A2", echo: "never" }, { name: "A3", echo: "lost" }];
  const app = await openBoard({ guns });
  await apply(app, "Recoat");
  await app.find("group", "A1: Applied");
  await app.rig.play(4500);
  await lineSays(app, "A3: Not applied", "It now holds 90 kV");

  await app.press("Hide results");
  await tileSays(app, "A2", "Not applied");
  await app.press("Back");
  await app.tab("Devices");
  await app.tab("Groups");
  await enter(app, "Booth 1");
  await app.press("Show results: 1 of 3 applied");
  for (const name of ["A2", "A3"]) app.gun(name).set({ echo: "always" });
  await app.press("Retry failed");
  await app.see("3 of 3 applied");
  await app.press("Restore previous");
  await app.see("3 of 3 restored");
  expect(voltages(app, "A1", "A2", "A3")).toEqual([60, 60, 60]);
  await app.press("Done");
  await app.miss("3 of 3 restored");
});

it("nudges a selection from each gun's own value, and refuses a value out of range", async () => {
  const guns = [{ name: "A1" }, { name: "A2", setpoints: { kV: 72 } }, { name: "A3" }];
  const app = await openBoard({ guns });
  await app.press("Select");
  await app.press(/^A1\b/);
  await app.press(/^A2\b/);
  await app.press(/^Set kV/);
  await app.choose("Nudge each by");
  await app.press("+5 kV");
  await app.press("−1 kV");
  await app.see(/72\s→\s76\skV/);
  expect(app.gun("A2").commands()).toEqual([]);
  await app.press("Apply to 2 guns");
  await app.press("Done");
  expect(voltages(app, "A1", "A2", "A3")).toEqual([64, 76, 60]);

  await app.press(/^Set kV/);
  await app.type("Voltage", "120");
  await app.type("Current", "0,05");
  await app.press("Apply to 3 guns");
  await app.see("Enter 0 to 100");
  expect(app.gun("A3").commands()).toEqual([]);
  await app.type("Voltage", "");
  await app.press("Apply to 3 guns");
  await app.see("3 of 3 applied");
  expect(app.gun("A2").setpoints()).toMatchObject({ kV: 76, mA: 0.05 });
});

it("saves, applies, overwrites and deletes a booth setup", async () => {
  const guns = [{ name: "A1" }, { name: "A2", setpoints: { kV: 72 } }];
  const app = await openBoard({ guns, viewport: "tablet" });
  await app.press("Booth setups");
  await app.type("Name", "Gates");
  await app.press("Save as setup");
  await app.see("Gates saved");
  await app.see("2 guns · 60–72 kV");
  await app.press("Close");
  await app.see("2 on Gates");

  await apply(app, "Recoat");
  await app.press("Done");
  await apply(app, "Gates");
  await app.press("Done");
  expect(voltages(app, "A1", "A2")).toEqual([60, 72]);

  app.gun("A1").changeAtGun({ kV: 65 });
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
  const app = await renderApp({ guns: 3 });
  await app.tab("Groups");
  await app.press("New group");
  await app.press("Save");
  await app.see("Enter a name.");
  await app.see("Choose at least one gun.");
  await app.type("Name", "Line 2");
  await app.press("Add all");
  await app.press("Move A3 up");
  await app.press("Save");
  await tileSays(app, "A1", "A1");

  await app.reload();
  await app.tab("Groups");
  await enter(app, "Line 2");
  await tileSays(app, "A1", "A1");
  const tiles = app.names("button", /^A\d/);
  expect(tiles.map((text) => text.slice(0, 2))).toEqual(["A1", "A3", "A2"]);
  await app.press(/^A3\b/);
  await app.find("heading", "A3");
  await app.press("Back");

  await app.press("Edit Line 2");
  await app.press("Delete group");
  await app.press("Delete");
  await app.see("No groups yet");
});

it("records a group through a late gun, a dropout and a change of rack", async () => {
  const app = await openBoard({ guns: 3, viewport: "tablet" });
  app.gun("A3").set({ powered: false });
  await app.press("Start session");
  await app.find("group", "A3: Not recorded");
  await app.press("Done");

  app.gun("A2").set({ powered: false });
  await app.rig.play(32_000);
  await tileSays(app, "A2", "Interrupted");
  for (const name of ["A2", "A3"]) app.gun(name).set({ powered: true });
  await app.rig.play(35_000);
  await app.see("A2, A3 are back");
  await app.press("Resume");
  for (const name of ["A2", "A3"]) await tileSays(app, name, "Rec");

  await app.press("Next rack");
  await app.type("Job", "Railings");
  await app.select("Recipe", "Recoat");
  await app.see(/60\s→\s90\skV/);
  await app.press("Start next rack");
  await app.press("Done");
  await app.seeIn("live-totals", /Recording · Railings Rack 1/);
  await app.rig.play(5000);
  await app.press("Stop session");
  await app.find("heading", "Railings");

  const { runs } = app.rig.workspace();
  const second = await runs.latest();
  const first = await runs.get(second.id - 1);
  expect(second.startedAt).toBe(first.endedAt);
  expect(second.sessions.map((session) => session.state)).toEqual(Array(3).fill("completed"));
  expect(voltages(app, "A1", "A2", "A3")).toEqual([90, 90, 90]);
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
  await lineSays(app, "A2: Not recorded", "Booth 1");
  await app.press("Done");

  await app.press("Next rack");
  await app.select("Recipe", "Recoat");
  await app.press("Start next rack");
  await app.see("1 of 1 applied");
  expect(voltages(app, "A2", "A3")).toEqual([60, 90]);
});

it("flags a clogged gun without a dialog", async () => {
  const guns = ["A1", "A2", "A3"].map((name) => ({ name, trigger: "on", clogged: name === "A2" }));
  const app = await openBoard({ guns });
  await tileSays(app, "A2", "A2");
  await app.rig.play(14_000);
  await tileSays(app, "A2", "Low flow");
  await app.see("A2 low flow");
  expect(topLayer()).toBe(document.body);
});

it("says when the device may be at its Bluetooth limit", async () => {
  const guns = Array.from({ length: 8 }, (_, index) => ({
    name: `A${index + 1}`,
    powered: index < 6,
  }));
  const app = await openBoard({ guns, linkLimit: 6, viewport: "tablet" });
  for (const name of ["A7", "A8"]) app.gun(name).set({ powered: true });
  await app.rig.play(90_000);
  await app.see(/holds no more links|Bluetooth limit/);
});
