import { expect, it, vi } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { type App, renderApp } from "@/test-support/app/render-app";

const steady = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 3.6, powerW: 36 };
const SHOP = {
  now: "2027-01-11T08:00:00Z",
  holdClock: true,
  guns: ["A1", "A2", "A3"].map((name) => ({ name, steady })),
  prices: { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 },
};

const weighing = (depositedKg) => ({ weighIn: { ...BLANK_WEIGH_IN, depositedKg } });
const seeFigure = (app: App, name) => app.find("group", name);
async function seeChart(app: App, name) {
  await expect
    .poll(async () => (await app.find("img", name)).querySelector("svg path"))
    .toBeTruthy();
}
const listedRuns = (app: App) => app.names("button", / kg ·/);
const expectListed = (app: App, count) => expect.poll(() => listedRuns(app)).toHaveLength(count);

it("is empty at first, follows each save, and steps through periods", async () => {
  const app = await renderApp({ ...SHOP, viewport: "small" });
  await app.tab("Analysis");
  await app.see("No sessions in this period");

  await app.rig.recordRun({ seconds: 250, guns: ["A1"] });
  await seeChart(app, "Powder by day: 0.50 kg in all. Most: 0.50 kg (11 Jan)");
  await seeChart(app, "Air by day: 0.25 m³");
  await seeChart(app, "Energy by day: 0.0025 kWh");
  await seeChart(app, "Cost by day: €5.00");
  await app.choose("Hour");
  await seeChart(app, "Most: 0.50 kg (09:00)");
  expect((await app.find("button", "Next day")).ariaDisabled).toBe("true");
  await app.press("Previous day");
  await app.see("No sessions in this period");
  await app.press("Show the latest run");
  await app.see("11 Jan 2027");

  await app.pickDate("Period", "2026-09-30");
  await app.choose("Month");
  await app.see("No sessions in this period");
  await app.press("Next year");
  await seeChart(app, "Powder by month: 0.50 kg");
});

it("gives a bar's value on a tap, and leads to a run that ended after midnight", async () => {
  const app = await renderApp({ ...SHOP, now: "2027-01-11T22:58:00Z" });
  await app.rig.recordRun({ seconds: 250, guns: ["A1"] });
  await app.tab("Analysis");
  await app.see("a run across midnight is split");
  await seeChart(app, "Powder by day");
  await app.press("Show the values of Powder by day");
  await app.see("11 Jan 2027");
  await app.seeIn("chart-value", /^0\.2[34]\skg/);
  await app.press("Runs");
  await expectListed(app, 1);
  await app.press("Back");
  await app.press("Next value");
  await app.see("12 Jan 2027");
});

it("moves on at midnight while it is open", async () => {
  const app = await renderApp({ ...SHOP, guns: [], now: "2027-01-11T22:58:00Z" });
  await app.tab("Analysis");
  await app.choose("Hour");
  await app.see("11 Jan 2027");
  await app.rig.fastForward(240_000);
  await app.see("12 Jan 2027");
});

it("goes from a year to the month and the day of its last run", async () => {
  const app = await renderApp({ ...SHOP, now: "2026-09-30T08:00:00Z" });
  await app.rig.recordRun({ seconds: 250, guns: ["A1"] });
  vi.spyOn(app.rig.services().clock, "now").mockReturnValue(Date.UTC(2027, 0, 11));
  await app.tab("Analysis");
  await app.choose("Month");
  await app.press("Previous year");
  await seeChart(app, "Powder by month: 0.50 kg");
  await app.choose("Day");
  await seeChart(app, "Powder by day: 0.50 kg");
  await app.choose("Hour");
  await seeChart(app, "Powder by hour: 0.50 kg");
});

it("shows no cost of zero without prices, and leads to them", async () => {
  const app = await renderApp({ ...SHOP, prices: {}, preferences: { unitSystem: "imperial" } });
  await app.rig.recordRun({ seconds: 250, guns: ["A1"] });
  await app.tab("Analysis");
  await seeChart(app, "Powder by day: 1.10 lb");
  await app.see("No price set");
  await app.miss("€0.00");
  await app.press("Set prices");
  await app.find("heading", "Prices");
});

it("says where to save once there are enough runs, and leads to them", async () => {
  const [usual, low] = ["Anthracite fine structure, outdoor grade", "Anthracite, low flow"];
  const job = "Balcony railings, Hafenstraße 112, lot 7";
  const gun = "Reciprocator north wall, upper gun no. 3";
  const app = await renderApp({
    ...SHOP,
    guns: [gun, "A2"].map((name) => ({ name, steady })),
    recipes: [{ name: usual }, { name: low, powderFlowPct: 35 }],
  });
  async function coat(powderFlowPct, depositedKg, name = job) {
    for (const one of [gun, "A2"]) {
      app.gun(one).changeAtGun({ kV: 70, mA: 0.08, airFlowM3h: 4, powderFlowPct });
    }
    await app.rig.recordRun({ seconds: 25, job: name, edit: weighing(depositedKg) });
  }
  for (const flow of [45, 45, 45, 35, 35]) await coat(flow, flow === 45 ? 0.048 : 0.064);
  await coat(45, null, "Brackets");
  await app.tab("Analysis");
  await app.choose("Efficiency");
  await app.see("Too few racks to say.");

  await coat(35, 0.064);
  await app.see("0.075 kg less powder (€0.75 before reclaim).");
  await seeFigure(app, "First pass 56.0 %");
  await seeFigure(app, "Weighed 85 % of powder");
  await seeChart(app, "First pass by day");
  await app.press(new RegExp(`^${low}`));
  await expectListed(app, 3);
  await app.press("Back");
  await app.choose("Job");
  await app.press(/^Brackets.*1\srun,\snone\sweighed/i);
  await expectListed(app, 1);
  await app.press("Back");

  await app.press(/1 run needs a weight/);
  await app.find("heading", "History");
  await expectListed(app, 1);
  await app.tab("Analysis");
  await app.choose("Compare");
  await seeChart(app, `Shared: A2, ${gun}: 56%`);
  await seeChart(app, "A2: €72.00/h");
  await app.select("Within the job", "Brackets");
  await app.see("No run in this period has a weight yet.");
});

it("agrees in every view as a three-gun run is stopped, weighed from History and corrected", async () => {
  const guns = [8, 8, 4].map((powderGs, at) => ({
    name: `A${at + 1}`,
    steady: { ...steady, powderGs },
  }));
  const app = await renderApp({ ...SHOP, guns, groups: [{ name: "Booth 1" }], viewport: "tablet" });
  async function openSummary() {
    await app.tab("History");
    await app.press(/ kg ·/);
    await app.find("textbox", "Deposited");
  }

  async function expectEverywhere({ pct, lost, cost, compared }) {
    await app.tab("History");
    const listed = () => app.text("run-list");
    await expect.poll(listed).toContain(pct ? `${pct}%` : "Needs a weight");
    expect(listed()).toMatch(new RegExp(`5\\.00 kg.*${cost}`, "s"));
    await openSummary();
    await app.see(cost);
    if (pct) for (const text of [`Efficiency ${pct}%`, `(${lost})`]) await app.see(text);
    await app.press("Close");

    await app.tab("Analysis");
    await app.choose("Usage");
    await seeFigure(app, /^Powder 5\.00 kg/);
    await seeFigure(app, `Cost ${cost}`);
    await app.choose("Efficiency");
    await seeFigure(app, pct ? `First pass ${pct}.0 %` : "First pass —");
    await seeFigure(app, `Overspray ${lost}`);
    await (pct ? app.miss : app.see)("1 run needs a weight");
    await app.choose("Compare");
    await (pct ? seeChart(app, compared) : app.see("No run in this period has a weight yet."));
  }

  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press("Start session");
  await app.rig.fastForward(251_000);
  await app.press("Stop session");
  await app.see("€50.00");
  await app.press("Close");
  await expectEverywhere({ pct: null, lost: "—", cost: "€50.00" });

  await openSummary();
  await app.type("Deposited", "3");
  await app.press("Save");
  const shared = "Shared: A1, A2, A3: 60%";
  await expectEverywhere({ pct: 60, lost: "€20.00", cost: "€50.00", compared: shared });

  await openSummary();
  await app.press("More about efficiency");
  await app.tap("checkbox", /^A3/);
  await app.type("Deposited", "2,8");
  await app.press("Save");
  await app.see("Efficiency 70%");
  await app.press("Correct prices");
  await app.type("Powder price", "12");
  await app.press("Save");
  await app.see("Prices corrected");
  await app.press("Close");
  const corrected = "Shared: A1, A2: 70%; A3: —";
  await expectEverywhere({ pct: 70, lost: "€14.40", cost: "€60.00", compared: corrected });
});
