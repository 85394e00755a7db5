import { expect, it } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { renderApp } from "@/test-support/app/render-app";
import { STEADY } from "@/test-support/app/runs";

const SHOP = {
  now: "2027-01-11T08:00:00Z",
  holdClock: true,
  guns: [{ name: "A1", steady: STEADY }],
  powders: [
    { name: "Black", pricePerKg: 4 },
    { name: "White", pricePerKg: 20, recoveryPct: 0 },
  ],
  prices: { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 },
};
/** Half a kilogram, for €2. */
const GATES = { seconds: 250, job: "Gates", powder: "Black" };
const weighIn = { ...BLANK_WEIGH_IN, parts: 10, depositedKg: 0.3, reclaimedKg: 0.1 };

async function openGates(app) {
  await app.tab("History");
  await app.press("Jobs");
  await app.press(/^Gates/);
}

it("moves racks that were run under the last order to the new one, and costs each order", async () => {
  const app = await renderApp(SHOP);
  const { jobs } = app.rig.workspace();
  for (let rack = 0; rack < 3; rack++) await app.rig.recordRun(GATES);
  await jobs.save({ ...jobs.named("Gates"), orderNumber: "A-1" }, { correctRuns: true });
  await app.rig.sql(
    "UPDATE run SET startedAt = startedAt - 1e9, endedAt = endedAt - 1e9 WHERE id = 1",
  );
  await openGates(app);
  await app.press("Edit the job");
  await app.type("Order number", "A-2");
  await app.tap("switch", "Change its recorded racks too");
  await app.pickDate("Only racks from", "2027-01-11");
  await app.press("Save");
  await app.find("button", /^Order A-1.*€2\.00.*1 run/is);
  await app.press(/^Order A-2.*€4\.00.*2 runs/is);

  await app.press(/^Gates · Rack\s2/);
  await app.press(/^Job and powder/);
  await app.type("Order of this run", "A-1");
  await app.press("Done");
  await app.miss("Order of this run");
  const runs = await Promise.all([1, 2, 3].map(app.rig.workspace().runs.get));
  expect(runs.map((run) => run.orderNumber)).toEqual(["A-1", "A-1", "A-2"]);
  expect(jobs.named("Gates").orderNumber).toBe("A-2");
});

it("gives a run the order of the job that it is moved to", async () => {
  const app = await renderApp(SHOP);
  const { jobs, runs } = app.rig.workspace();
  await app.rig.recordRun({ ...GATES, job: "Doors" });
  await jobs.save({ ...jobs.named("Doors"), orderNumber: "D-1" });
  const runId = await app.rig.recordRun({ ...GATES, edit: { orderNumber: "A-1" } });
  await app.tab("History");
  await app.press(/^Gates/);
  await app.press(/^Job and powder/);
  await app.press("Use the job Doors");
  await app.press("Done");
  await expect.poll(async () => (await runs.get(runId)).orderNumber).toBe("D-1");
});

it("quotes at the price of a powder that was deleted and added again, or of another one", async () => {
  const app = await renderApp(SHOP);
  const { powders } = app.rig.workspace();
  await app.rig.recordRun({ ...GATES, edit: { weighIn } });
  await powders.remove(powders.get()[0].id);
  await openGates(app);
  await app.press("Quote this job");
  await app.see("“Black” is no longer in your powders");
  await app.seeIn("quote-card", /Without reclaim.*€5\.00/is);

  await powders.save({ name: "black", pricePerKg: 6, densityGcm3: null });
  await app.seeIn("quote-card", /Without reclaim.*€3\.00/is);
  await app.seeIn("quote-card", /With reclaim.*€2\.40/is);
  await app.miss("no longer in your powders");

  await app.select("Powder", "White");
  await app.seeIn("quote-card", /Without reclaim.*€10\.00/is);
  await app.miss(/With reclaim/i);
});

it("lists a gun's runs at the cost that their total adds up, and no parts on a colour change", async () => {
  const app = await renderApp(SHOP);
  await app.rig.recordRun({ ...GATES, edit: { weighIn } });
  await app.rig.recordRun({ ...GATES, edit: { weighIn, colourChange: true } });
  await app.tab("History");
  await app.find("button", /^Gates.*€1\.60\snet/);
  await app.press("Filter");
  await app.select("Device", "A1");
  await app.press("Done");
  await app.seeIn("listed-totals", /€4\.00/);
  await app.find("button", /^Gates.*€2\.00/);
  await openGates(app);
  await app.find("button", /^Rack\s1.*10\sparts/);
  expect(app.names("button", /^Colour change/)).toEqual([expect.not.stringMatching(/parts/)]);
});
