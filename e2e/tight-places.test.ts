import { expect, it } from "vitest";
import { type App, launchApp } from "@/e2e/support/app";

const STATUS_BAR = 59;
const topOf = async (element) => (await element.boundingBox()).y;
const heading = (app: App, name: string | RegExp) => app.page.getByRole("heading", { name });

it("keeps clear of the status bar once in the demo, on a page and in a tall sheet", async () => {
  const app = await launchApp({
    viewport: "small",
    fontScale: 1.5,
    preferences: { demoMode: true },
  });
  const before = await topOf(heading(app, "Devices"));
  const device = await app.page.context().newCDPSession(app.page);
  await device.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: STATUS_BAR } });
  await app.reload();
  await expect.poll(() => topOf(heading(app, "Devices"))).toBe(before + STATUS_BAR);

  await app.tab("History");
  await app.press(/^Export/);
  await expect.poll(() => topOf(heading(app, /^Export/))).toBeLessThan(STATUS_BAR + 70);
  await app.shot("demo-tall-sheet");
  expect(await topOf(heading(app, /^Export/))).toBeGreaterThan(STATUS_BAR + 20);
});

it("shows a long word of a title, and an imperial air flow, whole in large text", async () => {
  const name = "Pulverbeschichtungsautomatikpistole01";
  const app = await launchApp({
    viewport: "small",
    fontScale: 1.5,
    guns: [{ name }],
    recipes: [{ name: "Recoat", airFlowM3h: 4 }],
    preferences: { unitSystem: "imperial" },
  });
  await app.press(new RegExp(`^${name}`));
  const { x, width } = await heading(app, name).boundingBox();
  await app.shot("long-title");
  expect(x + width).toBeLessThanOrEqual(360);

  await app.press(/^Recipes/);
  await app.press(/^Recoat/);
  const air = app.page.getByRole("textbox", { name: /^Air/ });
  await air.scrollIntoViewIfNeeded();
  await app.shot("imperial-air");
  expect(await air.evaluate((one) => one.scrollWidth - one.clientWidth)).toBe(0);
});
