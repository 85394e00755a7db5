import { expect, it } from "vitest";
import { launchApp } from "@/e2e/support/app";
import {
  BOOTH_A,
  openFromHistory,
  recordAtGun,
  STEADY,
  startAtGun,
  storedRun,
  textOf,
} from "@/e2e/support/runs";

const PRICES = { powderPerKg: 10, airPerM3: 0.04, energyPerKWh: 0.3 };

const field = (app, name) => app.page.getByRole("textbox", { name });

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

it("reads numbers as people type them, and names the cause of a refusal", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES });
  await recordAtGun(app, 250);
  await app.type("Deposited", "0,08");
  await app.see("Efficiency 16%");
  await app.type("Deposited", "1,250");
  await app.type("Parts", "abc");
  await app.press("Save");
  await app.see(/could mean 1250 or 1\.25/);
  await app.see(/That is not a number/);
  expect((await storedRun(app)).weighIn.depositedKg).toBeNull();
});

it("carries the typing into the weigh-in, and shows what was changed there", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES });
  await recordAtGun(app, 250);
  await app.type("Deposited", "0.3");
  await app.type("Note", "Second coat");
  await app.press("More about efficiency");
  await app.page.getByTestId("first-pass").waitFor();
  await expect.poll(() => field(app, "Deposited").inputValue()).toBe("0.3");
  await app.type("Deposited", "0.25");
  await app.press("Save");
  await app.see("Efficiency 50%");
  expect(await field(app, "Note").inputValue()).toBe("Second coat");
});

it("stays open when a glove taps Stop twice", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES });
  await startAtGun(app);
  await app.rig.fastForward(10_000);
  await app.page.evaluate(() => {
    const secondTap = new MutationObserver(() => {
      const save = document.querySelector<HTMLElement>("[aria-label=Save]");
      if (save) secondTap.disconnect();
      save?.click();
    });
    secondTap.observe(document.body, { childList: true, subtree: true });
  });
  await app.press("Stop session");
  await app.type("Deposited", "0.009");
  await app.see("Efficiency 50%");
});

it("keeps the typing when a save fails", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES });
  await recordAtGun(app, 250);
  await app.type("Parts", "24");
  await app.rig.failWrites(true);
  await app.press("Save");
  await app.see(/^Not saved/);
  await app.rig.failWrites(false);
  await app.press("Save");
  await expect.poll(async () => (await storedRun(app)).weighIn.parts).toBe(24);
});

it("leads from No price set to Correct prices, which changes this run alone", async () => {
  const app = await launchApp(BOOTH_A);
  await recordAtGun(app, 175);
  expect(await textOf(app, "run-cost")()).toBe("No price set");
  await app.shot("session-no-price");
  await app.press(/^Powder, 0\.35 kg: no price set/);
  await app.type("Powder price", " 8,50 ");
  await app.page.getByRole("radio", { name: "$ USD" }).click();
  await app.see(/not converted/);
  await app.press("Save");
  await app.see("application cost");
  await expect.poll(textOf(app, "run-cost")).toBe("at least $2.98");
  expect(await app.inPage((rig) => rig.workspace().prices.get().powderPerKg)).toBeNull();

  await app.press("Correct prices");
  await app.type("Powder price", "7,5");
  await app.see("was $2.98");
  await app.press("Back");
  await app.press("Discard");
  expect((await storedRun(app)).prices).toMatchObject({ powderPerKg: 8.5, currency: "USD" });
});

it("offers to keep a shop's first prices for new sessions, and only those", async () => {
  const app = await launchApp(BOOTH_A);
  const offer = app.page.getByRole("checkbox", { name: /for new sessions/ });
  await recordAtGun(app, 250);
  await app.press("Correct prices");
  await app.type("Powder price", "8.5");
  await offer.click();
  await app.shot("session-first-prices");
  await app.press("Save");
  await expect.poll(() => app.inPage((rig) => rig.workspace().prices.get().powderPerKg)).toBe(8.5);
  expect((await storedRun(app)).prices.powderPerKg).toBe(8.5);

  await app.press("Correct prices");
  await app.see("These prices apply to this session alone.");
  expect(await offer.count()).toBe(0);
});

it("keeps a completed run's price when its powder changes, until the price is corrected", async () => {
  const powders = [{ name: "RAL 9005", pricePerKg: 12 }];
  const app = await launchApp({ ...BOOTH_A, prices: PRICES, powders });
  await recordAtGun(app, 250);
  await app.press(/^Job and powder/);
  await app.page.getByRole("combobox", { name: "Powder" }).selectOption({ label: "RAL 9005" });
  await app.press("Done");
  await app.see("The powder is still priced at €10.00/kg. Today it would be €12.00/kg.");
  expect(await storedRun(app)).toMatchObject({ powder: { name: "RAL 9005" }, prices: PRICES });

  await app.page.getByRole("dialog").getByRole("button", { name: "Correct prices" }).click();
  await app.press("Use today’s prices");
  await app.press("Save");
  await expect.poll(async () => (await storedRun(app)).prices.powderPerKg).toBe(12);
  await app.see("0.50 kg × €12.00");
});

it("reads at least until an unrecorded gun did not spray, and deletes a session and the run", async () => {
  const guns = ["A1", "A2", "A3"].map((name) => ({ name, steady: STEADY }));
  const app = await launchApp({ guns, prices: PRICES, holdClock: true, viewport: "tablet" });
  await app.gun("A3").set({ powered: false });
  await app.rig.play(6000);
  await app.rig.recordRun({ seconds: 250, job: "Gates" });
  await openFromHistory(app, "Gates");
  expect(await textOf(app, "run-cost")()).toBe("at least €10.02");
  await app.page.getByRole("checkbox", { name: "A3 did not spray" }).click();
  await expect.poll(textOf(app, "run-cost")).toBe("€10.02");

  await app.press("Delete the session of A2");
  await app.press("Delete");
  await expect.poll(textOf(app, "run-cost")).toBe("€5.01");
  await app.press("Delete run");
  await app.press("Delete");
  await app.page.getByRole("tab", { name: "History", selected: true }).waitFor();
  expect(await storedRun(app)).toBeNull();
});
