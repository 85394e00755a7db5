import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";

const storedPrices = (app) => app.rig.workspace().prices.get();

async function openPrices(options) {
  const app = await renderApp(options);
  await app.tab("Settings");
  await app.press(/^Prices/);
  return app;
}

it("reads prices as people type them, and refuses the rest with the cause", async () => {
  const app = await openPrices();
  await app.type("Powder price", "1,250");
  await app.type("Air price", "abc");
  await app.type("Energy price", "0,08");
  await app.press("Save");
  await app.see(/1250 or 1\.25/);
  await app.see(/not a number/i);

  await app.type("Powder price", " 8,50 ");
  await app.type("Air price", "7,5");
  await app.press("Save");
  await app.see("Prices saved");
  await app.reload();
  expect(storedPrices(app)).toMatchObject({
    powderPerKg: 8.5,
    airPerM3: 7.5,
    energyPerKWh: 0.08,
  });
});

it("takes imperial prices, and leaves an untouched one exactly as it was", async () => {
  const app = await openPrices({
    prices: { airPerM3: 0.025 },
    preferences: { unitSystem: "imperial" },
  });
  await app.type("Powder price", "4.50");
  await app.press("Save");
  await app.see("Prices saved");
  const prices = storedPrices(app);
  expect(prices.powderPerKg).toBeCloseTo(9.92079, 9);
  expect(prices.airPerM3).toBe(0.025);
});

it("changes the currency only once the prices are confirmed", async () => {
  const app = await renderApp({ prices: { powderPerKg: 9 } });
  await app.tab("Settings");
  await app.press(/^Powders/);
  await app.press("Add powder");
  await app.type("Name", "RAL 9005");
  await app.type("Price", "9,20");
  await app.press("Save");
  await app.see("€9.20/kg");
  await app.press("Back");

  const chooseDollar = () => app.select("Currency", /dollar/i);
  await chooseDollar();
  await app.press("Back");
  expect(storedPrices(app).currency).toBe("EUR");
  await chooseDollar();
  await app.type("RAL 9005", "10.4");
  await app.press("Confirm prices");
  await app.see(/Powder: \$9\.00\/kg/);
  await app.press(/^Powders/);
  await app.see("$10.40/kg");
});

it("refuses the demo switch and Delete all data during a session, and deletes afterwards", async () => {
  const app = await renderApp({ guns: 1, prices: { powderPerKg: 9 }, viewport: "tablet" });
  const runId = app.rig.workspace().recorder.start({ serials: ["RIG-1"] }).runId;
  await app.tab("Settings");
  await app.tap("switch", /Demo mode/);
  await app.see(/A run is still open/);
  await app.press("Delete all data");
  await app.miss("Delete all data?");

  await app.rig.workspace().recorder.stop(runId);
  await app.press("Delete all data");
  await app.see("Units and theme go back to their defaults");
  await app.press("Delete everything");
  await app.see("All data deleted");
  await app.see(/Powder: No price set/);
  await app.tab("Devices");
  await app.see(/No guns yet/);
});

it("keeps real records out of the demo's reach, and shows the space that its data frees", async () => {
  const app = await renderApp({ guns: 1, viewport: "tablet" });
  await app.tab("Settings");
  const switchDemo = () => app.tap("switch", /Demo mode/);
  await switchDemo();
  await app.see(/simulated guns and records/);
  await app.press("Delete all data");
  await app.see("Switch the demo off first");
  expect(app.names("button", "Delete everything")).toEqual([]);
  await expect
    .poll(async () => (await app.rig.services().space.read()).bytes, { timeout: 60_000 })
    .toBeGreaterThan(300_000);

  await switchDemo();
  await app.miss(/simulated guns and records/);
  await app.see(/^0\.[3-9] MB$/);
  await app.press("Delete demo data");
  await app.press("Delete");
  await app.see(/^0\.[12] MB$/);
  await app.tab("Devices");
  await app.see("A1");
});
