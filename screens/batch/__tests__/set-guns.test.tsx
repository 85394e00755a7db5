import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";

async function openBoard(options = {}) {
  const app = await renderApp({ guns: 2, groups: [{ name: "Booth 1" }], ...options });
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  return app;
}

it("sets powder and air to a value, and takes a current typed in µA", async () => {
  const app = await openBoard();
  await app.press(/^Set kV/);
  await app.type("Powder flow", "38");
  await app.press("Raise Air flow");
  await app.type("Current", "22 µA");
  await app.see("0.060 → 0.022 mA · 45 → 38% · 4 → 4.1 m³/h");
  await app.press("Apply to 2 guns");
  await app.see("2 of 2 applied");
  expect(app.gun("A2").setpoints()).toEqual({
    kV: 60,
    mA: 0.022,
    powderFlowPct: 38,
    airFlowM3h: 4.1,
  });
});

it("keeps the kV step in sight, and sends it, when the nudge moves on to current", async () => {
  const app = await openBoard();
  await app.press(/^Set kV/);
  await app.choose("Nudge each by");
  await app.press("+5 kV");
  await app.choose("Current");
  await app.press("−0.001 mA");
  await app.see("+5 kV · −0.001 mA");
  await app.press("Apply to 2 guns");
  await app.see("2 of 2 applied");
  expect(app.gun("A1").setpoints()).toMatchObject({ kV: 65, mA: 0.059 });
});

it("warns of guns that record in another run, and not of the group's own", async () => {
  const groups = [{ name: "Booth 1" }, { name: "Booth 2", guns: ["A2"] }];
  const app = await openBoard({ guns: 3, groups });
  const { recorder, groups: stored } = app.rig.workspace();
  const [own, other] = stored.get();
  recorder.start({ serials: ["RIG-1"], group: own });
  recorder.start({ serials: ["RIG-2"], group: other });
  recorder.start({ serials: ["RIG-3"] });
  await app.press(/^Set kV/);
  await app.see("Recording in the run of Booth 2");
  await app.see("Recording in its own session");
  await app.see("2 recording in another run");
});

it("stops saying not connected of a gun that is back", async () => {
  const app = await openBoard();
  app.gun("A2").set({ powered: false });
  await app.press(/^Set kV/);
  await app.type("Voltage", "80");
  await app.press("Apply to 1 gun");
  await app.see("1 of 2 applied");
  await app.see("The gun is not connected");
  app.gun("A2").changeAtGun({ kV: 50 });
  app.gun("A2").set({ powered: true });
  await app.rig.play(35_000);
  await app.miss("The gun is not connected");
  await app.see(/is back now\s+50\s→\s80\skV/);
});

it("gives a recipe no name that a booth setup has", async () => {
  const app = await openBoard();
  const { groups, saveSetup } = app.rig.workspace();
  await saveSetup({ name: "Gates", groupId: groups.get()[0].id });
  await app.press("Apply recipe");
  await app.press("Edit recipes");
  await app.press("New recipe");
  await app.type("Name", "gates");
  await app.press("Save");
  await app.see("That name is already in use.");
});
