import { expect, it } from "vitest";
import { type App, type AppOptions, launchApp } from "@/e2e/support/app";

const STEADY = { kV: 58, mA: 0.041, powderGs: 2, airM3h: 4, powerW: 30 };
const MATTE = { name: "Matte black", kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };

async function openGun(options: AppOptions = {}) {
  const app = await launchApp({ guns: 1, ...options });
  await app.press(/^A1\b/);
  return app;
}

const entry = (app: App, name: string) =>
  app.page.getByRole("textbox", { name: `${name} setpoint` });
const sent = async (app: App, gun = "A1") =>
  (await app.gun(gun).commands()).map(({ change }) => change);

async function enter(app: App, name: string, text: string) {
  await entry(app, name).fill(text);
  await app.page.keyboard.press("Enter");
}

/** In one turn of the page, so that no debounce can run out between two presses. */
const pressAtOnce = (app: App, labels: string[]) =>
  app.page.evaluate((all) => {
    for (const label of all)
      document.querySelector<HTMLElement>(`[aria-label="${label}"]`)?.click();
  }, labels);

it("4. Connected gun", async () => {
  const app = await openGun();
  await app.rig.holdClock();
  await enter(app, "Voltage", "80");
  await app.see("Not confirmed yet");
  await expect.poll(() => sent(app)).toEqual([{ kV: 80 }]);
  await app.rig.play(1700);
  await app.miss("Not confirmed yet");
  expect(await entry(app, "Voltage").inputValue()).toBe("80");
  expect((await app.gun("A1").setpoints()).kV).toBe(80);
  expect(await app.rig.deviceCalls()).toContain("haptics.confirm");
});

it("5. Out-of-range value", async () => {
  const app = await openGun();
  await enter(app, "Voltage", "120");
  await app.see("Enter 0 to 100 kV.");
  await app.shot("live-out-of-range");
  await enter(app, "Current", "0,08");
  await expect.poll(() => sent(app)).toEqual([{ mA: 0.08 }]);
  expect(await entry(app, "Voltage").inputValue()).toBe("120");
});

it("takes 0, 0., 0.0 and 0.08 key by key while readings arrive", async () => {
  const app = await openGun();
  await entry(app, "Current").click();
  // The field selects its text a turn after it takes focus.
  await app.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  for (const typed of ["0", "0.", "0.0", "0.08"]) {
    await app.page.keyboard.type(typed.slice(-1));
    await app.rig.play(2000);
    expect(await entry(app, "Current").inputValue()).toBe(typed);
  }
  await app.page.keyboard.press("Enter");
  await expect.poll(() => sent(app)).toEqual([{ mA: 0.08 }]);
});

it("holds typing, steps and recipes to a gun's own maximum", async () => {
  const app = await openGun({ guns: [{ name: "A1", maxKV: 60 }], recipes: [MATTE] });
  await app.press("Raise Voltage");
  await app.see("Enter 0 to 60 kV, this gun’s maximum.");
  await app.page.getByRole("combobox", { name: "Recipe" }).selectOption({ label: MATTE.name });
  await app.see("Matte black: This gun’s maximum is 60 kV.");
  expect(await sent(app)).toEqual([]);
});

it("adds quick steps up into one command, and follows a drag of the slider", async () => {
  const app = await openGun();
  await entry(app, "Voltage").waitFor();
  await pressAtOnce(app, Array(5).fill("Raise Voltage"));
  await expect.poll(() => sent(app)).toEqual([{ kV: 65 }]);

  const { x, y, width } = await app.page
    .getByRole("slider", { name: "Voltage slider" })
    .boundingBox();
  await app.page.mouse.move(x + width * 0.65, y + 24);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width + 30, y + 24, { steps: 8 });
  await app.page.mouse.up();
  await expect.poll(async () => (await app.gun("A1").setpoints()).kV).toBeGreaterThan(90);
});

it("sends a last step to its own gun on leaving, and says so if that fails", async () => {
  const app = await openGun({ guns: [{ name: "A1", echo: "never" }, { name: "A2" }] });
  await entry(app, "Voltage").waitFor();
  await app.rig.holdClock();
  await pressAtOnce(app, ["Raise Voltage", "Back"]);
  await app.press(/^A2\b/);
  await app.rig.play(4100);
  await app.see("Not applied on A1. 61 kV: No echo after one retry.");
  expect(await sent(app)).toEqual([{ kV: 61 }, { kV: 61 }]);
  expect(await sent(app, "A2")).toEqual([]);
  expect(await entry(app, "Voltage").inputValue()).toBe("60");
});

it("says why a change was not applied and what the gun holds, and tries again", async () => {
  const app = await openGun({ guns: [{ name: "A1", echo: "never" }], viewport: "small" });
  await enter(app, "Voltage", "80");
  await app.see("80 kV: No echo after one retry. The gun holds 60 kV.");
  expect(await entry(app, "Voltage").inputValue()).toBe("60");
  expect(await app.rig.deviceCalls()).toContain("haptics.fail");
  await app.shot("live-not-applied");
  await app.gun("A1").set({ echo: "always" });
  await app.press("Try again");
  await expect.poll(async () => (await app.gun("A1").setpoints()).kV).toBe(80);
  await app.miss("Not applied");
});

it("keeps the last values while the link is down, and comes back by itself", async () => {
  const app = await openGun({ guns: [{ name: "A1", steady: STEADY }], colorScheme: "dark" });
  await app.rig.play(20_000);
  await app.gun("A1").set({ powered: false });
  await app.rig.play(12_000);
  await app.see(/No data for 1\d s · may still be on/);
  await app.see(/seen 1\d s ago/);
  await app.see("last 58 kV");
  await app.page.getByRole("radio", { name: "Powder 120 g/min" }).waitFor();
  expect(await app.page.getByRole("button", { name: "Raise Voltage" }).isDisabled()).toBe(true);
  await app.shot("live-lost");

  await app.gun("A1").set({ powered: true });
  await app.rig.play(30_000);
  await app.see("now 58 kV");
  await app.page.getByRole("radio", { name: /^Air/ }).click();
  const trace = app.page.getByRole("img", { name: /^Air over the last 60 s/ }).locator("path");
  expect((await trace.getAttribute("d"))?.match(/M/g)).toHaveLength(2);
});

it("keeps recording after a double tap on Start", async () => {
  const app = await openGun();
  await app.page.getByRole("button", { name: "Start session" }).dblclick();
  await app.rig.play(3000);
  expect(await app.inPage((rig) => rig.workspace().recorder.openRuns.get().length)).toBe(1);
  await app.press("Stop session");
  await app.see("application cost");
});

it("leads to a group's run and does not offer to stop it", async () => {
  const app = await openGun({ guns: 2, groups: [{ name: "Booth 1" }] });
  await app.inPage((rig) => {
    const { groups, recorder } = rig.workspace();
    const [{ id, name, serials }] = groups.get();
    recorder.start({ serials, group: { id, name } });
  });
  await app.see("This gun is part of the run of Booth 1");
  expect(await app.page.getByRole("button", { name: /^Stop/ }).count()).toBe(0);
  await app.press("Go to the run");
  await app.page.getByRole("tab", { name: "Groups", selected: true }).waitFor();
});

it("lets a trainee switch a demo gun off and on again", async () => {
  const app = await launchApp({ viewport: "tablet" });
  await app.press("Try the demo");
  await app.press(/^Gun 1\b/);
  await app.see("seen just now");
  const off = app.page.getByRole("switch", { name: "Switched off" });
  await off.click();
  await app.see("may still be on");
  await app.shot("live-practice");
  await off.click();
  await app.miss("may still be on");
  await app.page.getByRole("switch", { name: "Ignores commands" }).click();
  await app.press("Raise Voltage");
  await app.see("Not applied");
});

it.each([
  ["small", "light", 'A1 Düse "A", 1/2 — the far left of line'],
  ["phone", "light", "A1"],
  ["tabletUpright", "light", "A1"],
  ["tablet", "dark", "A1"],
] as const)("fits the width, idle and recording (%s, %s)", async (viewport, colorScheme, name) => {
  const { name: _, ...setpoints } = MATTE;
  const guns = [{ name, setpoints }];
  const app = await openGun({
    viewport,
    colorScheme,
    guns,
    recipes: [MATTE],
    prices: { powderPerKg: 9 },
  });
  await app.rig.play(60_000);
  await app.shot(`live-${viewport}`);
  await app.press("Start session");
  await app.rig.play(20_000);
  await app.see("Stop ends the recording.");
  await app.shot(`live-${viewport}-recording`);
  const rightEdges = await app.page
    .getByRole("radio")
    .or(app.page.getByRole("button"))
    .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().right - innerWidth));
  expect(Math.max(...rightEdges)).toBeLessThanOrEqual(0);
});
