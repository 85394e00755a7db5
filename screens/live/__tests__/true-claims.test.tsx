import { expect, it, vi } from "vitest";
import { renderApp } from "@/test-support/app/render-app";

const MATTE = { kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };
const recipes = [
  { name: "Matte black", ...MATTE },
  { name: "Recoat", ...MATTE, kV: 40 },
];

async function openGun(switches = {}, options = {}) {
  const guns = [{ name: "A1", setpoints: MATTE, ...switches }];
  const app = await renderApp({ guns, recipes, ...options });
  await app.press(/^A1\b/);
  app.rig.holdClock();
  const gun = app.gun("A1");
  return {
    app,
    gun,
    figure: async (name) => (await app.find("textbox", `${name} setpoint`)).value,
    async send(name, text) {
      const before = gun.commands().length;
      await app.type(`${name} setpoint`, text);
      await app.press("Send");
      await vi.waitUntil(() => gun.commands().length > before, 5000);
    },
  };
}

it("sets powder and air as it sets kV, and shows current in the chosen unit alone", async () => {
  const { app, gun, send, figure } = await openGun({}, { preferences: { currentUnit: "uA" } });
  await send("Powder flow", "38");
  await send("Air flow", "3,5");
  await send("Current", "0.022 mA");
  await app.rig.play(2000);
  expect(gun.setpoints()).toEqual({ kV: 70, mA: 0.022, powderFlowPct: 38, airFlowM3h: 3.5 });
  expect(await figure("Current")).toBe("22");
  expect(app.text()).not.toContain("mA");
});

it("corrects Not applied after the screen was left, when only the echo was lost", async () => {
  const { app, send } = await openGun({ echo: "lost" });
  await send("Voltage", "40");
  await app.press("Back");
  await app.rig.play(4000);
  await app.see("Not applied on A1. 40 kV: No echo after one retry.");
  expect(app.text()).not.toContain("holds 70");
  await app.rig.play(200);
  await app.see(/Applied, but not in time on A1.* now reports 40\skV/);
});

it("tries a recipe again as it stands now, and not at all once it is deleted", async () => {
  const { app, gun } = await openGun({ echo: "never" });
  const stored = app.rig.workspace().recipes;
  const { id } = stored.get().find(({ name }) => name === "Recoat");
  await app.select("Recipe", "Recoat");
  await app.rig.play(5000);
  await stored.update(id, { kV: 35 });
  gun.set({ echo: "always" });
  await app.press("Try again");
  await app.rig.play(500);
  await app.see("Recoat applied");
  expect(gun.setpoints().kV).toBe(35);

  gun.set({ echo: "never" });
  await app.select("Recipe", "Matte black");
  await app.rig.play(5000);
  await app.find("button", "Try again");
  await stored.remove(stored.get().find(({ name }) => name === "Matte black").id);
  await app.miss("Try again");
});

it("goes back to the former recipe when it is picked before a slow echo", async () => {
  const { app, gun } = await openGun({ echoMs: 1500 });
  await app.select("Recipe", "Recoat");
  await app.see("Not confirmed yet");
  await app.select("Recipe", "Matte black");
  await app.rig.play(4000);
  expect(gun.setpoints()).toEqual(MATTE);
});

it("says what the setpoint still is beside a refused value, which can be cancelled", async () => {
  const { app, gun, figure } = await openGun();
  await app.type("Voltage setpoint", "120");
  await app.press("Send");
  await app.see("Enter 0 to 100 kV.");
  await app.see("The setpoint is still 70 kV.");
  await app.press("Cancel");
  await app.miss("Enter 0 to 100 kV.");
  expect([await figure("Voltage"), gun.commands()]).toEqual(["70", []]);
});
