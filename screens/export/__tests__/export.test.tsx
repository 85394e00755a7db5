import { parse } from "papaparse";
import { expect, it } from "vitest";
import { sumOf } from "@/core/numbers";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { textOf } from "@/test-support/app/dom";
import { type App, renderApp } from "@/test-support/app/render-app";

const NOZZLE = 'Düse "A", 1/2';
const SHOP = {
  now: "2027-01-11T08:00:00Z",
  holdClock: true,
  guns: [{ name: NOZZLE }, { name: "A2" }, { name: "Reciprocator north wall, upper gun no. 3" }],
  prices: { powderPerKg: 9.2, airPerM3: 0.025, energyPerKWh: 0.19 },
};

async function openSheet(app: App) {
  await app.tab("History");
  await app.press("Export");
}

async function exported(app: App) {
  await app.press("Export and share");
  await app.miss("Export and share");
  await expect.poll(() => app.files.kept.at(-1)?.shared).toBe(true);
  return app.files.kept.at(-1).chunks.join("");
}

const rowsOf = (text, delimiter = ",") =>
  parse<Record<string, string>>(text, { header: true, delimiter, skipEmptyLines: true }).data;

it("gives a German shop semicolons, and a file that adds up to the figures on screen", async () => {
  const app = await renderApp({ ...SHOP, locale: "de-DE", viewport: "small" });
  const weighIn = { ...BLANK_WEIGH_IN, depositedKg: 0.9, parts: 12 };
  await app.rig.recordRun({ seconds: 600, job: "Gates", edit: { weighIn, note: "=1+1" } });
  await app.tab("History");
  const entry = await app.find("button", /^Gates/).then(textOf);
  const [, kg, cost, pct] = /([\d,]+) kg.*€([\d,]+).*?([\d,]+)%/s.exec(entry);
  await app.press("Export");
  await app.see("3 rows");

  const rows = rowsOf(await exported(app), ";");
  const number = (text) => Number(text.replace(",", "."));
  const sum = (column) => sumOf(rows, (row) => number(row[column]));
  expect(sum("powder_kg")).toBeCloseTo(number(kg), 2);
  expect(sum("total_cost")).toBeCloseTo(number(cost), 2);
  expect((100 * sum("deposited_kg")) / sum("powder_kg")).toBeCloseTo(number(pct), 1);
  expect(sum("parts")).toBe(12);
  expect(rows[0].note).toBe("'=1+1");
});

it("counts raw samples first, and writes as many for the chosen gun and days", async () => {
  const app = await renderApp({ ...SHOP, viewport: "tablet" });
  await app.rig.recordRun({ seconds: 120 });
  await openSheet(app);
  await app.choose("Raw samples");
  await app.choose("JSON");
  await app.see("363 rows of samples");
  await app.tap("checkbox", "A2");
  await app.see("121 rows of samples");
  await app.pickDate("From", "2027-01-12");
  await app.see("No runs for these choices.");
  await app.press("All dates");
  await app.see("121 rows of samples");

  const { sessions } = JSON.parse(await exported(app));
  expect(sessions.map((one) => [one.device, one.samples.length])).toEqual([["A2", 121]]);
});

it("shows a long export's progress, and offers no file once it is cancelled", async () => {
  const app = await renderApp({ ...SHOP, guns: 1 });
  await app.rig.recordRun({ seconds: 600 });
  await app.rig.sql(`
    WITH RECURSIVE copy (ms) AS (SELECT 1000000 UNION ALL SELECT ms + 300000 FROM copy LIMIT 1400)
    INSERT INTO block
    SELECT isDemo, serial, fromAt + ms, toAt + ms, fromMs + ms, toMs + ms, 0, readings, sprays, outline, packed
    FROM (SELECT * FROM block ORDER BY fromAt LIMIT 1), copy;
    UPDATE session SET samples = 399907, toAt = toAt + 5e8, lastSampleAt = lastSampleAt + 5e8;`);
  await openSheet(app);
  await app.choose("Raw samples");
  await app.see("399,907 rows of samples");
  await app.press("Export and share");
  await app.see(/^[1-9][\d,]* of 399,907 rows/);
  await app.press("Cancel export");
  await app.see("Export cancelled");
  await app.see("Export and share");
  expect(app.files.kept).toEqual([]);
});
