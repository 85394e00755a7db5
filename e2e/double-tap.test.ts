import { expect, it } from "vitest";
import { type App, type AppOptions, launchApp } from "@/e2e/support/app";
import { crawl } from "@/e2e/support/double-tap/crawl";
import { createGlove } from "@/e2e/support/double-tap/glove";
import { swipe } from "@/e2e/support/swipe";

const SHOP: AppOptions = {
  guns: [{ name: "A1" }, { name: "A2" }, { name: "Spare", paired: false }],
  groups: [{ name: "Booth" }],
  recipes: [{ name: "Recoat" }],
  powders: [{ name: "Matte" }],
  prices: { powderPerKg: 9 },
};

it.each([
  [
    "tabletUpright",
    ["Settings", "History", "Analysis"],
    ["Delete all data?", "Edit powder", "Quote"],
  ],
  ["small", ["Devices", "Groups"], ["Forget A#?", "Recipes", "Next rack"]],
])("takes no second tap on a %s, from %s", { timeout: 600_000 }, async (viewport, tabs, far) => {
  const app = await launchApp({ ...SHOP, viewport } as AppOptions);
  await app.rig.recordRun({ seconds: 30, group: "Booth", job: "Gates" });
  const { views, faults } = await crawl(app, tabs);
  expect(faults).toEqual([]);
  for (const name of far) expect(views.join()).toContain(name);
});

it("finds a second tap once the guard is lifted", async () => {
  const app = await launchApp();
  const glove = await app.page.evaluateHandle(createGlove);
  await app.tab("Settings");
  await app.press(/^Powders/);
  await app.see("Add powder");
  const taken = await glove.evaluate((one) => one.doubleTap("Add powder", { guarded: false }));
  expect(taken).toEqual(["Save"]);
});

/** Two real touches, stamped 200 ms apart however long the page takes. */
async function touchTwice(app: App, first, second = first) {
  const device = await app.page.context().newCDPSession(app.page);
  const start = Date.now() / 1000;
  for (const [target, timestamp] of [
    [first, start],
    [second, start + 0.2],
  ]) {
    const { x, y, width, height } = await target.boundingBox();
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await device.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints, timestamp });
    await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [], timestamp });
  }
}

it("takes no touch on the − that a gun's row brings up, and every touch after that", async () => {
  const app = await launchApp({ guns: 1 });
  const button = (name) => app.page.getByRole("button", { name });
  const shown = () => app.page.getByRole("textbox", { name: /^Voltage/ }).inputValue();
  await touchTwice(app, button(/^A1/), button("Lower Voltage"));
  expect(await shown()).toBe("60");
  await app.page.waitForTimeout(400);
  await touchTwice(app, button("Lower Voltage"));
  await expect.poll(shown).toBe("58");
});

it("takes no touch on the question that a swipe's Forget brings up", async () => {
  const app = await launchApp({ guns: 1, viewport: "tabletUpright" });
  const { page } = app;
  await swipe(app, "A1");
  const forget = page.getByRole("button", { name: "Forget" });
  await forget.hover();
  await touchTwice(
    app,
    forget,
    page.getByTestId("question").getByRole("button", { name: "Forget" }),
  );
  await app.press("Cancel");
  await app.see("A1");
});

it("takes no touch on a step that Try again moves", async () => {
  const app = await launchApp({ guns: [{ name: "A1", echo: "never" }], viewport: "small" });
  const button = (name) => app.page.getByRole("button", { name });
  await app.press(/^A1/);
  await app.press("Raise Voltage");
  await app.rig.play(6000);
  await button("Try again").hover();
  await touchTwice(app, button("Try again"), button("Lower Voltage"));
  await app.rig.play(6000);
  const sent = JSON.stringify(await app.gun("A1").commands());
  expect(new Set(sent.match(/"kV":\d+/g))).toEqual(new Set(['"kV":61']));
});
