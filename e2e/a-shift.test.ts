import { readFile } from "node:fs/promises";
import { parse } from "papaparse";
import { expect, it } from "vitest";
import { type App, launchApp } from "@/e2e/support/app";
import { textOf } from "@/e2e/support/runs";

/** A second of one gun is 2 g, 0.001 m³ and 0.00001 kWh: €0.0200525 at these prices. */
const steady = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 3.6, powerW: 36 };
const SHOP = {
  now: "2027-01-11T08:00:00Z",
  holdClock: true,
  guns: [
    { name: "A1", steady },
    { name: "A2", steady },
  ],
  prices: { powderPerKg: 10, airPerM3: 0.05, energyPerKWh: 0.25 },
};

const expectText = (app: App, testId, pattern) =>
  expect.poll(textOf(app, testId), { timeout: 15_000 }).toMatch(pattern);

async function nextRack(app: App, job) {
  await app.press("Next rack");
  await app.type("Job", job);
  await app.press("Start next rack");
  await app.see(`Recording · ${job}`);
}

async function exportedRows(app: App) {
  await app.press("Export");
  const offered = app.page.waitForEvent("download");
  await app.press("Export and share");
  const text = await readFile(await (await offered).path(), "utf8");
  return parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

it("takes a new group through three racks and a dropout to a quote and an export", async () => {
  const app = await launchApp(SHOP);
  await app.tab("Groups");
  await app.press("New group");
  await app.type("Name", "Booth 1");
  await app.press("Add all");
  await app.press("Save");

  // Two guns for 250 s: 500 gun-seconds.
  await app.press("Start session");
  await app.rig.fastForward(251_000);
  await expectText(app, "live-totals", /1\.00\s*kg.*€10\.03/s);

  await nextRack(app, "Railings");
  await app.rig.play(2000);
  await expectText(app, "live-totals", /0\.008\s*kg.*€144\.\d\d\/h/s);
  await app.rig.fastForward(98_000);

  // Twenty lost readings leave a gap of 21 s, of which 5 count: 484 gun-seconds.
  await app.gun("A2").set({ silent: true });
  await app.rig.play(20_000);
  await app.see("A2 no data");
  const lastRack = await app.page.getByRole("button", { name: "Weigh 1 rack" }).boundingBox();
  expect(lastRack.x + lastRack.width).toBeLessThan(app.page.viewportSize().width);
  await app.shot("shift-dropout");
  await app.gun("A2").set({ silent: false });
  await app.rig.fastForward(130_000);
  await expectText(app, "live-totals", /0\.97\s*kg.*at least\s*€9\.71/is);

  // 1,000 gun-seconds: 2 kg and €20.0525, for 20 parts.
  await nextRack(app, "Frames");
  await app.rig.fastForward(500_000);
  await app.press("Stop session");
  await app.see("application cost");
  await app.see("€20.05");
  await app.type("Deposited", "1,2");
  await app.type("Parts", "20");
  await app.see("Efficiency 60%");

  await app.press("Quote this job");
  await app.type("Good parts to deliver", "100");
  await expectText(app, "quote-card", /10\.00\skg.*€100\.26/s);
  await app.press("Back");
  await app.press("Save");

  const rows = await exportedRows(app);
  expect(rows.map((row) => [row.job, row.device, Number(row.powder_kg)])).toEqual([
    ["", "A1", 0.5],
    ["", "A2", 0.5],
    ["Railings", "A1", 0.5],
    ["Railings", "A2", 0.468],
    ["Frames", "A1", 1],
    ["Frames", "A2", 1],
  ]);
  expect(rows.map((row) => row.efficiency_pct)).toEqual(["", "", "", "", "60", "60"]);
});
