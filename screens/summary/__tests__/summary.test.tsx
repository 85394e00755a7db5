import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";
import { BOOTH_A, openFromHistory, recordAtGun, STEADY } from "@/test-support/app/runs";

const PRICES = { powderPerKg: 10, airPerM3: 0.04, energyPerKWh: 0.3 };

const storedRun = (app) => app.rig.workspace().runs.get(1);

it("reads numbers as people type them, and names the cause of a refusal", async () => {
  const app = await renderApp({ ...BOOTH_A, prices: PRICES });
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
  const app = await renderApp({ ...BOOTH_A, prices: PRICES });
  await recordAtGun(app, 250);
  await app.type("Deposited", "0.3");
  await app.type("Note", "Second coat");
  await app.press("More about efficiency");
  await app.seeIn("first-pass", "60");
  await expect.poll(() => app.value("Deposited")).toBe("0.3");
  await app.type("Deposited", "0.25");
  await app.press("Save");
  await app.see("Efficiency 50%");
  expect(app.value("Note")).toBe("Second coat");
});

it("keeps the typing when a save fails", async () => {
  const app = await renderApp({ ...BOOTH_A, prices: PRICES });
  await recordAtGun(app, 250);
  await app.type("Parts", "24");
  app.rig.failWrites(true);
  await app.press("Save");
  await app.see(/^Not saved/);
  app.rig.failWrites(false);
  await app.press("Save");
  await expect.poll(async () => (await storedRun(app)).weighIn.parts).toBe(24);
});

it("leads from No price set to Correct prices, which changes this run alone", async () => {
  const app = await renderApp(BOOTH_A);
  await recordAtGun(app, 175);
  expect(app.text("run-cost")).toBe("No price set");
  await app.press(/^Powder, 0\.35 kg: no price set/);
  await app.type("Powder price", " 8,50 ");
  await app.choose("$ USD");
  await app.see(/not converted/);
  await app.press("Save");
  await app.see("application cost");
  await expect.poll(() => app.text("run-cost")).toBe("at least $2.98");
  expect(app.rig.workspace().prices.get().powderPerKg).toBeNull();

  await app.press("Correct prices");
  await app.type("Powder price", "7,5");
  await app.see("was $2.98");
  await app.press("Back");
  await app.press("Discard");
  expect((await storedRun(app)).prices).toMatchObject({ powderPerKg: 8.5, currency: "USD" });
});

it("offers to keep a shop's first prices for new runs, and only those", async () => {
  const app = await renderApp(BOOTH_A);
  const offer = /for new runs/;
  await recordAtGun(app, 250);
  await app.press("Correct prices");
  await app.type("Powder price", "8.5");
  await app.tap("checkbox", offer);
  await app.press("Save");
  await expect.poll(() => app.rig.workspace().prices.get().powderPerKg).toBe(8.5);
  expect((await storedRun(app)).prices.powderPerKg).toBe(8.5);

  await app.press("Correct prices");
  await app.see("These prices apply to this run alone.");
  expect(app.names("checkbox", offer)).toEqual([]);
});

it("keeps a completed run's price when its powder changes, until the price is corrected", async () => {
  const powders = [{ name: "RAL 9005", pricePerKg: 12 }];
  const app = await renderApp({ ...BOOTH_A, prices: PRICES, powders });
  await recordAtGun(app, 250);
  await app.press(/^Job and powder/);
  await app.select("Powder", "RAL 9005");
  await app.press("Done");
  await app.see("The powder is still priced at €10.00/kg. Today it would be €12.00/kg.");
  expect(await storedRun(app)).toMatchObject({ powder: { name: "RAL 9005" }, prices: PRICES });

  await app.press("Correct prices");
  await app.press("Use today’s prices");
  await app.press("Save");
  await expect.poll(async () => (await storedRun(app)).prices.powderPerKg).toBe(12);
  await app.see("0.50 kg × €12.00");
});

it("reads at least until an unrecorded gun did not spray, and deletes a session and the run", async () => {
  const guns = ["A1", "A2", "A3"].map((name) => ({ name, steady: STEADY }));
  const app = await renderApp({ guns, prices: PRICES, holdClock: true, viewport: "tablet" });
  app.gun("A3").set({ powered: false });
  await app.rig.play(6000);
  await app.rig.recordRun({ seconds: 250, job: "Gates" });
  await openFromHistory(app, "Gates");
  expect(app.text("run-cost")).toBe("at least €10.02");
  await app.tap("checkbox", "A3 did not spray");
  await expect.poll(() => app.text("run-cost")).toBe("€10.02");

  await app.press("Delete the session of A2");
  await app.press("Delete");
  await expect.poll(() => app.text("run-cost")).toBe("€5.01");
  await app.press("Delete run");
  await app.press("Delete");
  await app.see("Deleted “Gates”");
  await app.press("Close");
  await expect.poll(app.currentTab).toBe("History");
  await expect.poll(() => storedRun(app)).toBeNull();
});

it("can undo a deletion for a moment, with what was typed, and then leaves", async () => {
  const app = await renderApp({ guns: 2, holdClock: true });
  await app.rig.recordRun({ seconds: 30, job: "Gates" });
  await openFromHistory(app, "Gates");
  await app.type("Note", "Hooks cleaned");
  async function deleteAndWait(ms) {
    await app.press("Delete run");
    await app.press("Delete");
    await app.see("Deleted “Gates”");
    await app.rig.play(ms);
  }
  await deleteAndWait(7000);
  await app.press("Undo");
  await app.rig.play(10_000);
  expect(await storedRun(app)).not.toBeNull();
  expect((await app.find("textbox", "Note")).value).toBe("Hooks cleaned");

  await deleteAndWait(8000);
  await expect.poll(app.currentTab).toBe("History");
  await expect.poll(() => storedRun(app)).toBeNull();
});
