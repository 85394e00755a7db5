import { expect, it } from "vitest";
import { launchApp } from "@/e2e/support/app";
import { textOf } from "@/e2e/support/runs";
import { BOOTH_A, openFromHistory, recordAtGun } from "@/test-support/app/runs";

const PRICES = { powderPerKg: 10, airPerM3: 0.04, energyPerKWh: 0.3 };

it("8. Cost calculation", async () => {
  const app = await launchApp(BOOTH_A);
  await app.tab("Settings");
  await app.page.getByRole("combobox", { name: "Currency" }).selectOption("USD");
  await app.type(/^Powder/, "10");
  await app.press("Confirm prices");
  await app.tab("Devices");
  await recordAtGun(app, 250);
  expect(await textOf(app, "cost-powder")()).toMatch(/\$5\.00\s+0\.50 kg × \$10\.00/);
});

it("9. Efficiency", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES });
  await recordAtGun(app, 250);
  await app.type("Deposited", "0.3");
  await app.see("Efficiency 60%");
  await app.shot("session-summary");
  await app.press("Save");
  await app.page.getByRole("tab", { name: "History", selected: true }).waitFor();
  await openFromHistory(app, "Booth A");
  await app.see("Efficiency 60%");
});

it("10. Imperial display", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES });
  await recordAtGun(app, 250);
  await app.press("Save");
  await app.tab("Settings");
  await app.page.getByRole("combobox", { name: "Units" }).selectOption("imperial");
  await openFromHistory(app, "Booth A");
  expect(await textOf(app, "cost-powder")()).toMatch(/1\.10 lb\s+€5\.00\s+1\.102 lb × €4\.5359/);
});
