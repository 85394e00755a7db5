import { expect, it } from "vitest";
import { type App, type AppOptions, launchApp } from "@/e2e/support/app";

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

it("keeps recording after a double tap on Start", async () => {
  const app = await openGun();
  await app.page.getByRole("button", { name: "Start session" }).dblclick();
  await app.rig.play(3000);
  expect(await app.inPage((rig) => rig.workspace().recorder.openRuns.get().length)).toBe(1);
  await app.press("Stop session");
  await app.see("application cost");
});
