import { readFile } from "node:fs/promises";
import { parse } from "papaparse";
import { expect, it } from "vitest";
import { roundHalfUp } from "@/domain/units/rounding";
import { type App, launchApp } from "@/e2e/support/app";
import { textOf } from "@/e2e/support/runs";

const steady = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 3.6, powerW: 36 };
const POWDERS = { Black: 3.33, White: 19.99, Red: 12.47 };
const SHOP = {
  now: "2027-01-11T07:00:00Z",
  holdClock: true,
  viewport: "tablet",
  guns: ["A1", "A2"].map((name) => ({ name, steady })),
  groups: [{ name: "Booth 1" }],
  powders: Object.entries(POWDERS).map(([name, pricePerKg]) => ({ name, pricePerKg })),
  prices: { powderPerKg: 10, airPerM3: 0.05, energyPerKWh: 0.25 },
};

/** In each second the two guns use 4 g, 0.002 m³ and 0.00002 kWh. */
const costOf = (seconds, powder) => seconds * (0.004 * POWDERS[powder] + 0.000105);

/** A colour change clears out the former powder, and is charged to the job that follows. */
const JOBS = {
  Gates: { racks: costOf(250 + 200, "Black"), change: 0, parts: 40 },
  Doors: { racks: costOf(300, "White"), change: costOf(90, "Black"), parts: 7 },
  Rims: { racks: costOf(120 + 130, "Red"), change: costOf(60, "White"), parts: 24 },
};

const euros = (amount) => `€${roundHalfUp(amount, 2).toFixed(2)}`;
const sum = (items, of) => items.reduce((total, item) => total + Number(of(item)), 0);
const expectIn = (app: App, testId, text) =>
  expect.poll(textOf(app, testId), { timeout: 15_000 }).toContain(text);

async function workTheMorning(app: App) {
  const spray = (seconds) => app.rig.fastForward(seconds * 1000);
  async function name(job, powder) {
    await app.type("Job", job);
    await app.page.getByRole("combobox", { name: "Powder" }).selectOption({ label: powder });
  }
  async function nextRack(seconds, job?, powder?) {
    await app.press("Next rack");
    if (job) await name(job, powder);
    await app.press("Start next rack");
    await spray(seconds);
  }
  async function changeColour(seconds) {
    await app.press("Colour change");
    await spray(seconds);
  }
  async function weigh(racks) {
    await app.press(`Weigh ${racks.length} racks`);
    for (const [at, [kg, parts]] of racks.entries()) {
      const left = racks.length - at;
      await app.see(left > 1 ? `${left} racks waiting` : "1 rack waiting");
      await app.type("Deposited", kg);
      if (parts) await app.type("Parts", parts);
      await app.press(left > 1 ? "Save and next" : "Save");
    }
  }

  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press(/^Job and powder/);
  await name("Gates", "Black");
  await app.press("Done");
  await app.press("Start session");
  await spray(251);
  await nextRack(200);
  await changeColour(90);
  await nextRack(300, "Doors", "White");
  await changeColour(60);
  await nextRack(120, "Rims", "Red");
  // The second rack of a job takes its part count from the first.
  await weigh([["0,6", "20"], ["0.48"], ["0.7", "7"]]);
  await nextRack(130);
  await app.press("Stop session");
  await app.see("application cost");
  await app.press("Close");
  await weigh([["0.3", "12"], ["0.3"]]);
}

it("agrees to the cent on three jobs, in their pages, in Analysis and in the export", async () => {
  const app = await launchApp(SHOP);
  await workTheMorning(app);
  const jobs = Object.entries(JOBS).map(([name, job]) => ({
    name,
    ...job,
    cost: job.racks + job.change,
  }));
  const whole = euros(sum(jobs, (job) => job.cost));

  await app.tab("Analysis");
  await app.page.getByRole("radio", { name: "Costs" }).click();
  await expectIn(app, "period-cost", whole);
  await expectIn(app, "colour-changes", euros(sum(jobs, (job) => job.change)));
  for (const { name, cost, change, racks, parts } of jobs) {
    await app.press(new RegExp(`^${name}.*${euros(cost)}`, "is"));
    await expectIn(app, "job-cost", euros(cost));
    await expectIn(app, "job-parts", euros(racks / parts));
    if (change > 0) await expectIn(app, "job-colour-changes", euros(change));
    await app.press("Back");
  }
  await app.page.getByRole("radio", { name: "Booth" }).click();
  await expectIn(app, "cost-rows", whole);

  await app.tab("History");
  await expectIn(app, "listed-totals", whole);
  for (const content of ["Runs", "Summaries"]) {
    await app.press("Export");
    await app.page.getByRole("radio", { name: content }).click();
    const offered = app.page.waitForEvent("download");
    await app.press("Export and share");
    const text = await readFile(await (await offered).path(), "utf8");
    const { data } = parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
    const costOfRows = (rows) => euros(sum(rows, (row) => row.total_cost));
    expect(costOfRows(data)).toBe(whole);
    for (const { name, cost, change, parts } of jobs) {
      const own = data.filter((row) => row.job === name);
      const changes = own.filter((row) => row.colour_change === "1");
      expect([costOfRows(own), costOfRows(changes), sum(own, (row) => row.parts)]).toEqual([
        euros(cost),
        euros(change),
        parts,
      ]);
    }
  }
}, 180_000);
