import { describe, expect, it } from "vitest";
import { breakdownRows, gunRows } from "@/components/analysis/breakdown-view";
import { compareView } from "@/components/analysis/compare-view";
import { overviewView, trendView } from "@/components/analysis/overview-view";
import { savingsView } from "@/components/analysis/savings-view";
import { usageView } from "@/components/analysis/usage-view";
import { createWording } from "@/components/wording";
import { periodAt } from "@/domain/analysis/periods";
import { readUsage } from "@/domain/analysis/usage";
import { NO_PRICES } from "@/domain/costs/prices";
import { analyse, runsOn } from "@/test-support/analysed-runs";
import { jobRef, manualRack, sprayingSession, weighedRun } from "@/test-support/weighed-run";

const metric = createWording({ locale: "en-GB", unitSystem: "metric" });
const imperial = createWording({ locale: "en-US", unitSystem: "imperial" });
const read = ({ prefix, value, unit }) => [prefix, value, unit].filter(Boolean).join(" ");

describe("usage", () => {
  const used = { powderKg: 0.5, airM3: 1, energyKWh: 0.1 };
  const row = (bucket, prices, flags = {}) => ({
    bucket,
    used,
    prices: { ...NO_PRICES, ...prices },
    ...flags,
  });
  const viewOf = async (rows, wording = metric) =>
    usageView(
      await readUsage({ usage: async () => rows }, periodAt("month", Date.UTC(2027, 0, 15))),
      wording,
    );
  const priced = { powderPerKg: 10, airPerM3: 1, energyPerKWh: 1 };

  it("charts in the displayed unit, with gaps where nothing was recorded", async () => {
    const [powder] = (await viewOf([row(1, priced)], imperial)).cards;
    expect(read(powder.total)).toBe("1.10 lb");
    expect(powder.chart.unit).toBe("lb by day");
    expect(powder.chart.series[0].values.slice(0, 3)).toEqual([null, 1.10231, null]);
  });

  it("gives each currency a chart, and hatches what lacks data or a price", async () => {
    const view = await viewOf([
      row(0, priced),
      row(1, priced, { incomplete: true }),
      row(2, { currency: "USD", powderPerKg: 4 }),
    ]);
    const costs = view.cards.slice(3);
    expect(costs.map((card) => `${card.label} ${read(card.total)}`)).toEqual([
      "Cost in EUR at least €12.20",
      "Cost in USD at least $2.00",
    ]);
    expect(costs[0].chart.series[0].hatched.slice(0, 3)).toEqual([false, true, false]);
    expect(view.notes).toHaveLength(3);
  });

  it("bounds only the currency that lacks a price, but each one for a run without any", async () => {
    const totals = async (...rows) =>
      (await viewOf(rows)).cards.slice(3).map((card) => read(card.total));
    const dollars = { currency: "USD", powderPerKg: 4 };
    expect(await totals(row(0, priced), row(0, dollars))).toEqual(["€6.10", "at least $2.00"]);
    expect(await totals(row(0, {}), row(1, { ...priced, ...dollars }))).toEqual(["at least $3.10"]);
  });

  it("draws no cost of zero when nothing has a price", async () => {
    const view = await viewOf([row(0, {})]);
    expect([view.cards.length, view.noPrice, view.notes]).toEqual([3, true, []]);
  });
});

describe("efficiency", () => {
  const stats = (...runs) => overviewView(analyse(runs).whole, metric).stats.map(read);

  it("words the headline figures", () => {
    expect(stats(manualRack(), weighedRun([1]))).toEqual([
      "60.0 %",
      "85.7 %",
      "€5.00",
      "83 % of powder",
    ]);
  });

  it("stays blank without a weight, and gives the loss as a mass without a price", () => {
    expect(stats(weighedRun([1]))).toEqual(["—", "—", "—", "0 % of powder"]);
    expect(trendView(analyse([weighedRun([1])]), metric)).toBeNull();
    expect(stats(weighedRun([1], { depositedKg: 0.6 }, { prices: NO_PRICES }))[2]).toBe("0.40 kg");
  });

  it("never rounds the weighed share up to all of it", () => {
    expect(stats(weighedRun([999], { depositedKg: 500 }), weighedRun([1]))[3]).toBe(
      "99 % of powder",
    );
  });

  it("says when a pool holds an estimate or missing data", () => {
    const film = { method: "film", filmUm: 80, parts: 5, areaM2: 1, densityGcm3: 1.5 };
    const report = analyse([weighedRun([sprayingSession(1, 1, { endedAt: 400_000 })], film)]);
    const view = overviewView(report.whole, metric);
    expect(view.stats.map(read).slice(0, 3)).toEqual(["at most 60.0 %", "—", "at least €4.00"]);
    expect(view.notes.join(" ")).toMatch(/1 deposit is an estimate.*1 run has missing data/);
    expect(breakdownRows(report.jobs, "job", metric)[0].facts).toEqual([
      "1 run",
      "1.00 kg",
      "at least €2.00/m²",
      "with estimates",
    ]);
  });

  it("lists the jobs that took most powder first, however well they did", () => {
    const job = (name, kg, depositedKg) => weighedRun([kg], { depositedKg }, { job: jobRef(name) });
    const { jobs } = analyse([job("Sample", 1, 0.9), job("Gates", 50, 20), job("Frames", 9, null)]);
    expect(breakdownRows(jobs, "job", metric).map((row) => row.label)).toEqual([
      "Gates",
      "Frames",
      "Sample",
    ]);
  });

  it("prices a row by the square foot in imperial", () => {
    const rows = breakdownRows(
      analyse([manualRack(), weighedRun([1])]).powders,
      "powder",
      imperial,
    );
    expect(rows[0]).toMatchObject({
      label: "Default powder",
      facts: ["2 runs, 1 weighed", "13.23 lb", "€0.19/ft²"],
      link: { runIds: [1, 2] },
    });
  });
});

describe("where to save", () => {
  const adviceOn = (...runs) => savingsView(analyse(runs.flat()).jobs, metric);

  it("gives the mass and the money, and leads to the runs behind them", () => {
    expect(adviceOn(runsOn("Usual", 3, 4.8), runsOn("Low", 3, 6.4))).toMatchObject([
      {
        lead: "Garden gates",
        findings: [
          {
            text: "At the 64% of “Low”, the runs on “Usual” (48%) would have needed ",
            stressed: "7.50 kg less powder (€75.00 before reclaim).",
          },
        ],
        basis: "From 6 weighed runs of this job.",
        links: [
          { label: "3 runs on Low", runIds: [4, 5, 6] },
          { label: "3 runs on Usual", runIds: [1, 2, 3] },
        ],
      },
    ]);
  });

  it("says what is missing when there are too few", () => {
    expect(adviceOn(runsOn("Usual", 3, 5), runsOn("Low", 1, 6))).toMatchObject([
      { lead: "Too few runs to say.", basis: "So far in Garden gates: 3 on Usual; 1 on Low." },
    ]);
    expect(adviceOn(runsOn("Usual", 3, 5, { job: null }))[0].basis).toMatch(
      /^Give runs a job name/,
    );
  });
});

describe("the comparison", () => {
  it("bounds a rate only in the currency that lacks a price", () => {
    const rack = { parts: 5, areaM2: 1 };
    const prices = { ...NO_PRICES, currency: "USD", powderPerKg: 20 };
    const report = analyse([weighedRun([1], rack), weighedRun([1], rack, { prices })]);
    const { costs } = compareView(report, metric);
    expect(costs.map(({ chart, notes }) => [chart.series[0].hatched, notes.length])).toEqual([
      [[false], 0],
      [[true], 1],
    ]);
    expect(gunRows(report, metric)[0].facts.slice(2, 4)).toEqual([
      "€144.00/h",
      "at least $288.00/h",
    ]);
    expect(breakdownRows(report.jobs, "job", metric)[0].facts.slice(2)).toEqual([
      "€2.00/m²",
      "at least $4.00/m²",
    ]);
  });

  it("keeps long names apart on the axis", () => {
    const guns = [1, 12].map((id) =>
      sprayingSession(id, 1, { gun: { id, name: `Reciprocator north ${id}` } }),
    );
    const [cost] = compareView(analyse([weighedRun(guns)]), metric).costs;
    expect(cost.chart.categories).toEqual(["Reciprocat…1", "Reciproca…12"]);
  });

  it("hatches shared weights, at one height for the guns that shared them", () => {
    const report = analyse([
      weighedRun([1, 1], { depositedKg: 1.5 }),
      weighedRun([1, 1, 1], { depositedKg: 1 }),
      weighedRun([1], { depositedKg: 0.7 }),
    ]);
    const { efficiency, costs } = compareView(report, metric);
    expect(efficiency.chart.series).toMatchObject([
      { values: [70, null, null] },
      { values: [50, 50, 50], hatched: [true, true, true] },
    ]);
    expect(efficiency.chart.summary).toContain("A1: 70%, 50% shared; A2: 50% shared");
    expect(costs[0].chart.summary).toContain("A1: €144.00/h");
    expect(gunRows(report, metric).map((row) => [row.label, read(row.figure), row.shared])).toEqual(
      [
        ["Shared: A1, A2, A3", "50.0 %", true],
        ["A1", "70.0 %", false],
        ["A2", "—", false],
        ["A3", "—", false],
      ],
    );
  });
});
