import { readFile } from "node:fs/promises";
import { parse } from "papaparse";
import { expect, it } from "vitest";
import { sumOf } from "@/core/numbers";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { type App, launchApp, plainText } from "@/e2e/support/app";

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

async function download(app: App) {
  const offered = app.page.waitForEvent("download");
  await app.press("Export and share");
  const file = await offered;
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
}

const rowsOf = (text, delimiter = ",") =>
  parse<Record<string, string>>(text, { header: true, delimiter, skipEmptyLines: true }).data;

const choose = (app: App, name) => app.page.getByRole("radio", { name }).click();

it("12. Export", async () => {
  const app = await launchApp(SHOP);
  await app.rig.recordRun({ seconds: 30, guns: [NOZZLE], job: "Gates" });
  await app.rig.recordRun({ seconds: 30, guns: [NOZZLE, "A2"], job: "Frames" });
  await openSheet(app);
  await app.see("3 rows, one for each session");
  await app.page.getByRole("dialog").getByRole("heading").hover();
  await app.shot("export-phone");

  const { name, text } = await download(app);
  expect(name).toMatch(/^coating-sessions-2027-01-11-\d{6}\.csv$/);
  expect(text[0]).toBe("\uFEFF");
  expect(rowsOf(text).map((row) => [row.job, row.device])).toEqual([
    ["Gates", NOZZLE],
    ["Frames", NOZZLE],
    ["Frames", "A2"],
  ]);
  await app.miss("Export and share");
});

it("gives a German shop semicolons, and a file that adds up to the figures on screen", async () => {
  const app = await launchApp({ ...SHOP, locale: "de-DE", viewport: "small", colorScheme: "dark" });
  const weighIn = { ...BLANK_WEIGH_IN, depositedKg: 0.9, parts: 12 };
  await app.rig.recordRun({ seconds: 600, job: "Gates", edit: { weighIn, note: "=1+1" } });
  await app.tab("History");
  const entry = await plainText(app.page.getByRole("button", { name: /^Gates/ }));
  const [, kg, cost, pct] = /([\d,]+) kg.*€([\d,]+).*?([\d,]+)%/s.exec(entry);
  await app.press("Export");
  await app.see("3 rows");
  await app.page.getByRole("dialog").getByRole("heading").hover();
  await app.shot("export-small-dark");

  const rows = rowsOf((await download(app)).text, ";");
  const number = (text) => Number(text.replace(",", "."));
  const sum = (column) => sumOf(rows, (row) => number(row[column]));
  expect(sum("powder_kg")).toBeCloseTo(number(kg), 2);
  expect(sum("total_cost")).toBeCloseTo(number(cost), 2);
  expect((100 * sum("deposited_kg")) / sum("powder_kg")).toBeCloseTo(number(pct), 1);
  expect(sum("parts")).toBe(12);
  expect(rows[0].note).toBe("'=1+1");
});

it("counts raw samples first, and writes as many for the chosen gun and days", async () => {
  const app = await launchApp({ ...SHOP, viewport: "tablet" });
  await app.rig.recordRun({ seconds: 120 });
  await openSheet(app);
  await choose(app, "Raw samples");
  await choose(app, "JSON");
  await app.see("363 rows of samples");
  await app.page.getByRole("checkbox", { name: "A2" }).click();
  await app.see("121 rows of samples");
  await app.page.getByRole("dialog").getByLabel("From", { exact: true }).fill("2027-01-12");
  await app.see("No sessions for these dates and devices.");
  await app.page.getByRole("dialog").getByRole("heading").hover();
  await app.shot("export-tablet");
  await app.press("All dates");
  await app.see("121 rows of samples");

  const { sessions } = JSON.parse((await download(app)).text);
  expect(sessions.map((one) => [one.device, one.samples.length])).toEqual([["A2", 121]]);
});

it("shows a long export's progress, and offers no file once it is cancelled", async () => {
  const app = await launchApp({ ...SHOP, guns: 1 });
  await app.rig.recordRun({ seconds: 5 });
  await app.rig.sql(`
    WITH RECURSIVE second (n) AS (SELECT 100 UNION ALL SELECT n + 1 FROM second WHERE n < 400000)
    INSERT INTO sample SELECT 1, n * 1000, 700, 60, 200, 400, 300 FROM second;
    UPDATE session SET samples = (SELECT count(*) FROM sample);`);
  const offered = [];
  app.page.on("download", (file) => offered.push(file));
  await openSheet(app);
  await choose(app, "Raw samples");
  await app.see("399,907 rows of samples");
  await app.press("Export and share");
  await app.see(/^[1-9][\d,]* of 399,907 rows/);
  await app.shot("export-progress");
  await app.press("Cancel export");
  await app.see("Export cancelled");
  await app.see("Export and share");
  expect(offered).toEqual([]);
});
