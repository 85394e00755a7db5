import { expect, it } from "vitest";
import { launchApp } from "@/e2e/support/app";

const TABS = ["Devices", "Groups", "Analysis", "History", "Settings"] as const;

it("opens each of the five tabs, and shows only that one", async () => {
  const app = await launchApp();
  for (const name of TABS) {
    await app.tab(name);
    await app.page.getByRole("tab", { name, selected: true }).waitFor();
    await app.page.getByRole("heading", { name }).first().waitFor();
    const others = new RegExp(`^(${TABS.filter((tab) => tab !== name).join("|")})$`);
    expect(await app.page.getByRole("heading", { name: others, level: 1 }).count()).toBe(0);
  }
});

it("reads and draws Analysis out of sight, before its first visit", async () => {
  const app = await launchApp({ guns: 1 });
  await app.rig.recordRun({ seconds: 30 });
  await app.reload();
  const chart = app.page.locator("[role=img] svg").first();
  await chart.waitFor({ state: "attached" });
  expect(await chart.isVisible()).toBe(false);
  await app.tab("Analysis");
  await chart.waitFor();
});

it("turns a second tab away until the first one closes", async () => {
  const first = await launchApp();
  const second = await first.openAnotherTab();
  await second.see("The app is open in another tab");
  await second.shot("shell-second-tab");

  await first.page.close();
  await second.press("Try again");
  await second.tab("Settings");
});

it("never takes a quick reload for a second tab", async () => {
  const app = await launchApp({ guns: 2 });
  for (let reloads = 0; reloads < 3; reloads += 1) {
    await app.page.reload();
    await app.reload();
    expect(await app.page.getByRole("tab").count()).toBe(5);
  }
});

it("opens after a reload that caught the database at work", async () => {
  const app = await launchApp();
  await app.inPage((rig) => {
    rig.sql("WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT max(i) FROM n");
  });
  await app.reload();
  expect(await app.page.getByRole("tab").count()).toBe(5);
});

it.each([
  ["PRAGMA user_version = 999", "This app is older than its records"],
  ["PRAGMA writable_schema = ON; UPDATE sqlite_master SET sql = 'x'", "The records cannot be read"],
])("leaves the database alone after %s, and says why", async (statement, message) => {
  const app = await launchApp();
  await app.rig.sql(statement);
  await app.reload();
  await app.see(message);
  await app.reload();
  await app.see(message);
});

it("carries a gun's tick and setpoints over a reload", async () => {
  const app = await launchApp({ guns: 1 });
  const state = () => app.inPage((rig) => rig.workspace().fleet.gun("RIG-1").state.get());
  await app.gun("A1").changeAtGun({ kV: 81 });
  await app.rig.fastForward(600_000);
  const before = await state();

  await app.reload();

  const after = await state();
  expect(after.setpoints.kV).toBe(81);
  expect(after.reading.boot).toBe(before.reading.boot);
  expect(after.reading.tickMs).toBeGreaterThan(before.reading.tickMs);
});

it("shows a toast between the title bar and the footer", async () => {
  const app = await launchApp({ guns: 1, recipes: [{ name: "Matte" }], viewport: "small" });
  await app.press(/^A1\b/);
  await app.page.getByRole("combobox", { name: "Recipe" }).selectOption({ label: "Matte" });
  const box = (role, name) => app.page.getByRole(role, { name }).boundingBox();
  const toast = await app.page.getByRole("status").filter({ hasText: "Matte" }).boundingBox();
  const back = await box("button", "Back");
  expect(toast.y).toBeGreaterThan(back.y + back.height);
  expect(toast.y + toast.height).toBeLessThan((await box("button", /^Job and powder/)).y);
  await app.shot("shell-toast");
});
