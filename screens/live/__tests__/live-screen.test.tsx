import { expect, it } from "vitest";
import { type App, type AppOptions, renderApp } from "@/test-support/app/render-app";

const STEADY = { kV: 58, mA: 0.041, powderGs: 2, airM3h: 4, powerW: 30 };
const MATTE = { name: "Matte black", kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };

async function openGun(options: AppOptions = {}) {
  const app = await renderApp({ guns: 1, ...options });
  await app.press(/^A1\b/);
  return app;
}

const sent = (app: App, gun = "A1") =>
  app
    .gun(gun)
    .commands()
    .map(({ change }) => change);

it("holds typing, steps and recipes to a gun's own maximum", async () => {
  const app = await openGun({ guns: [{ name: "A1", maxKV: 60 }], recipes: [MATTE] });
  await app.press("Raise Voltage");
  await app.see("Enter 0 to 60 kV, this gun’s maximum.");
  await app.select("Recipe", MATTE.name);
  await app.see("Matte black: This gun’s maximum is 60 kV.");
  expect(sent(app)).toEqual([]);
});

it("sends a last step to its own gun on leaving, and says so if that fails", async () => {
  const app = await openGun({ guns: [{ name: "A1", echo: "never" }, { name: "A2" }] });
  await app.find("textbox", "Voltage setpoint");
  app.rig.holdClock();
  // In one turn, so that the debounce cannot run out between the two.
  for (const label of ["Raise Voltage", "Back"]) (await app.find("button", label)).click();
  await app.press(/^A2\b/);
  await app.rig.play(4100);
  await app.see("Not applied on A1. 61 kV: No echo after one retry.");
  expect(sent(app)).toEqual([{ kV: 61 }, { kV: 61 }]);
  expect(sent(app, "A2")).toEqual([]);
  expect(app.value("Voltage setpoint")).toBe("60");
});

it("says why a change was not applied and what the gun holds, and tries again", async () => {
  const app = await openGun({ guns: [{ name: "A1", echo: "never" }], viewport: "small" });
  await app.enter("Voltage setpoint", "80");
  await app.see("80 kV: No echo after one retry. The gun holds 60 kV.");
  expect(app.value("Voltage setpoint")).toBe("60");
  expect(app.rig.deviceCalls()).toContain("haptics.fail");
  app.gun("A1").set({ echo: "always" });
  await app.press("Try again");
  await expect.poll(async () => app.gun("A1").setpoints().kV).toBe(80);
  await app.miss("Not applied");
});

it("keeps the last values while the link is down, and comes back by itself", async () => {
  const app = await openGun({ guns: [{ name: "A1", steady: STEADY }] });
  await app.rig.play(20_000);
  app.gun("A1").set({ powered: false });
  await app.rig.play(12_000);
  await app.see(/No data for 1\d s · may still be on/);
  await app.see(/seen 1\d s ago/);
  await app.see("last 58 kV");
  await app.find("radio", "Powder 120 g/min");
  expect((await app.find("button", "Raise Voltage")).ariaDisabled).toBe("true");

  app.gun("A1").set({ powered: true });
  await app.rig.play(30_000);
  await app.see("now 58 kV");
  await app.choose(/^Air/);
  const trace = await app.find("img", /^Air over the last 60 s/);
  await expect
    .poll(() => trace.querySelector("path")?.getAttribute("d").match(/M/g))
    .toHaveLength(2);
});

it("leads to a group's run and does not offer to stop it", async () => {
  const app = await openGun({ guns: 2, groups: [{ name: "Booth 1" }] });
  const { groups, recorder } = app.rig.workspace();
  const [{ id, name, serials }] = groups.get();
  recorder.start({ serials, group: { id, name } });
  await app.see("This gun is part of the run of Booth 1");
  expect(app.names("button", /^Stop/)).toEqual([]);
  await app.press("Go to the run");
  await expect.poll(app.currentTab).toBe("Groups");
});

it("lets a trainee switch a demo gun off and on again", async () => {
  const app = await renderApp({ viewport: "tablet" });
  await app.press("Try the demo");
  await app.press(/^Gun 1\b/);
  await app.see("seen just now");
  await app.tap("switch", "Switched off");
  await app.see("may still be on");
  await app.tap("switch", "Switched off");
  await app.miss("may still be on");
  await app.tap("switch", "Ignores commands");
  await app.press("Raise Voltage");
  await app.see("Not applied");
});
