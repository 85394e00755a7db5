import { expect, it } from "vitest";
import { type App, launchApp } from "@/e2e/support/app";

const steady = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 3.6, powerW: 36 };
const SHOP = {
  now: "2027-01-11T08:00:00Z",
  holdClock: true,
  guns: ["A1", "A2", "A3"].map((name) => ({ name, steady })),
  prices: { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 },
};

const choose = (app: App, name) => app.page.getByRole("radio", { name, exact: true }).click();
const seeFigure = (app: App, name) => app.page.getByRole("group", { name }).waitFor();
const seeChart = (app: App, name) =>
  app.page.getByRole("img", { name }).locator("svg path").first().waitFor({ state: "attached" });
// By their cost, since a line of unassigned powder has a weight too.
const listedRuns = (app: App) =>
  app.page.getByTestId("run-list").getByRole("button", { name: /€/ });
const expectListed = (app: App, count) =>
  expect.poll(() => listedRuns(app).count(), { timeout: 15_000 }).toBe(count);

it("11. Demo mode", async () => {
  const app = await launchApp({ ...SHOP, holdClock: false, guns: [{ name: "Booth A", steady }] });
  await app.rig.holdClock();
  await app.rig.recordRun({ seconds: 250, job: "Real gates" });
  await app.rig.holdClock(false);
  const realRun = () => app.inPage((rig) => rig.workspace().runs.latest());
  const before = await realRun();
  async function flipSwitch() {
    await app.tab("Settings");
    await app.page.getByRole("switch", { name: /Demo mode/ }).click();
  }

  await flipSwitch();
  await app.see(/simulated guns and records/);
  await app.tab("Devices");
  for (const name of ["Gun 1", "Gun 2", "Gun 3"]) await app.see(name);
  await app.miss("Booth A");
  await app.tab("Analysis");
  for (const what of ["Powder", "Air", "Energy", "Cost"]) await seeChart(app, `${what} by day`);
  await choose(app, "Efficiency");
  await app.see(/kg less powder/);
  await app.tab("History");
  await app.see("Garden gates");
  await app.miss("Real gates");

  await flipSwitch();
  await app.miss(/simulated guns and records/);
  await app.tab("Devices");
  await app.see("Booth A");
  await app.miss("Gun 1");
  await app.tab("History");
  await app.see("Real gates");
  await expectListed(app, 1);
  await app.tab("Analysis");
  await choose(app, "Usage");
  await seeFigure(app, /^Powder 0\.50 kg/);
  expect(await realRun()).toEqual(before);
});
