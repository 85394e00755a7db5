import { readFile } from "node:fs/promises";
import { parse } from "papaparse";
import { expect, it } from "vitest";
import { type App, launchApp } from "@/e2e/support/app";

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
