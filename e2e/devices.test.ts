import { expect, it } from "vitest";
import { type App, launchApp } from "@/e2e/support/app";
import { swipe } from "@/e2e/support/swipe";

const LONG_NAME = 'Düse "A", 1/2 — automatic line, far left';
const row = (app: App, name: string) =>
  app.page.getByRole("button", { name: new RegExp(`^${name}\\b`) });
const listed = (app: App) =>
  app.page
    .getByRole("button", { name: /^More for / })
    .evaluateAll((all) => all.map((one) => one.getAttribute("aria-label")?.slice(9)));

it("1. Fresh install", async () => {
  const app = await launchApp({ permission: "ask" });
  await app.see("No guns yet — tap Scan");
  expect(await app.page.getByRole("button", { name: "Scan" }).isEnabled()).toBe(true);
  expect(await app.inPage((rig) => rig.workspace().fleet.radioStatus.get())).toBe("unknown");
  await app.shot("devices-empty");
});

it("2. Bluetooth permission denied", async () => {
  const app = await launchApp({ permission: "denied", viewport: "small" });
  await app.press("Scan");
  await app.see("Bluetooth permission is needed");
  await app.shot("devices-denied");
  await app.press("Open settings");
  expect(await app.rig.deviceCalls()).toContain("openSystemSettings.app");

  await app.rig.setPermission("granted");
  await app.miss("Bluetooth permission is needed");
});

it("3. Gun in range", async () => {
  const guns = ["PG-1", "PG-2"].map((name) => ({ name, paired: false }));
  const app = await launchApp({ permission: "ask", guns });
  await app.press("Scan");
  await app.see(/-\d+ dBm/);
  await app.shot("devices-scan");
  await app.press(/^PG-1/);
  await app.see("This app is not a safety device");
  await app.press("I understand");
  await app.type("Name", "Booth A");
  await app.press("Pair");
  await row(app, "Booth A").getByText("Connected", { exact: true }).waitFor();

  await app.press(/^PG-2/);
  await app.type("Name", " booth a ");
  await app.press("Pair");
  await app.see("That name is already in use.");
  await app.shot("devices-name");

  await app.reload();
  await row(app, "Booth A").getByText("Connected", { exact: true }).waitFor();
});

it("favours, renames and forgets a gun by swiping", async () => {
  const app = await launchApp({ guns: 3 });
  await swipe(app, "A3");
  await app.press("Favourite");
  await expect.poll(() => listed(app)).toEqual(["A3", "A1", "A2"]);
  await swipe(app, "A1");
  await app.press("Forget");
  await app.page.getByRole("dialog").getByRole("button", { name: "Forget" }).click();
  await expect.poll(() => listed(app)).toEqual(["A3", "A2"]);
  await swipe(app, "A2");
  await app.press("Rename");
  await app.type("Name", LONG_NAME);
  await app.page.keyboard.press("Enter");
  await expect.poll(() => listed(app)).toEqual(["A3", LONG_NAME]);
});

it("brings a scan into view from the foot of a long list", async () => {
  const app = await launchApp({ guns: 12 });
  await row(app, "A12").scrollIntoViewIfNeeded();
  await app.press("Scan");
  const top = async () => (await app.page.getByText("Nearby guns").boundingBox()).y;
  await expect.poll(top).toBeGreaterThan(60);
});
