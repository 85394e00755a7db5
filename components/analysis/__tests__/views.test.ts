import { describe, expect, it } from "vitest";
import { breakdownRow, gunRows } from "@/components/analysis/breakdown-view";
import { compareView } from "@/components/analysis/compare-view";
import { overviewView } from "@/components/analysis/overview-view";
import { usageView } from "@/components/analysis/usage-view";
import { createWording } from "@/components/wording";
import { periodAt } from "@/domain/analysis/periods";
import { readUsage } from "@/domain/analysis/usage";
import { NO_PRICES } from "@/domain/costs/prices";
import { atFlow, gunsOf, oneByOne, pooled, racksAt } from "@/test-support/analysed-runs";
import { manualRack, sprayingSession, weighedRun } from "@/test-support/weighed-run";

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
    expect(view.notes).toHaveLength(4);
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
    expect([view.cards.length, view.noPrice, view.notes]).toEqual([
      3,
      true,
      [expect.stringMatching(/midnight/)],
    ]);
  });
});

const rowFor = (runs, wording = metric) =>
  breakdownRow({ subject: null, runs: oneByOne(runs) }, "powder", wording);

describe("efficiency", () => {
  const spoken = ({ label, detail, ...figure }) =>
    [label, read(figure), detail].filter(Boolean).join(" ");
  const stats = (...runs) => overviewView(pooled(runs), metric).stats.map(spoken);

  it("leads with the net cost where a reclaim is known", () => {
    const { net } = overviewView(pooled([manualRack(), weighedRun([1])]), metric);
    expect(net.map(spoken)).toEqual([
      "Net cost €45.04 €60.04 before reclaim",
      "Net per good part €1.75",
    ]);
    expect(stats(manualRack(), weighedRun([1]))).toEqual([
      "First pass 60.0 %",
      "With reclaim 85.7 %",
      "Lost €5.00",
      "Weighed 83 % of powder",
    ]);
  });

  it("calls nothing lost whose reclaim is unknown", () => {
    const unknown = weighedRun([100], { depositedKg: 60 });
    expect(stats(unknown)[2]).toBe("Overspray €400.00");
    expect(stats(unknown, manualRack()).slice(1, 3)).toEqual([
      "With reclaim 85.7 %",
      "Lost €5.00 at least",
    ]);
    const { shares } = overviewView(pooled([unknown, manualRack()]), metric);
    expect(shares.map(({ value }) => value)).toEqual([
      "63.00 kg",
      "1.50 kg",
      "0.50 kg",
      "40.00 kg",
    ]);
  });

  it("stays blank without a weight, and gives a mass without a price", () => {
    expect(stats(weighedRun([1]))).toEqual([
      "First pass —",
      "With reclaim —",
      "Overspray —",
      "Weighed 0 % of powder",
    ]);
    expect(stats(weighedRun([1], { depositedKg: 0.6 }, { prices: NO_PRICES }))[2]).toBe(
      "Overspray 0.40 kg",
    );
  });

  it("never rounds the weighed share up to all of it", () => {
    expect(stats(weighedRun([999], { depositedKg: 500 }), weighedRun([1]))[3]).toBe(
      "Weighed 99 % of powder",
    );
  });

  it("says when a pool holds missing data, and does not count an estimate as weighed", () => {
    const film = { method: "film", filmUm: 80, parts: 5, areaM2: 1, densityGcm3: 1.5 };
    const run = weighedRun([sprayingSession(1, 1, { endedAt: 400_000 })], film);
    expect(stats(run)).toEqual([
      "First pass 60.0 % at most",
      "With reclaim —",
      "Overspray €4.00 at least",
      "Weighed 0 % of powder 100% more from film",
    ]);
    expect(rowFor([run]).facts).toEqual([
      "1 run",
      "1.00 kg",
      "at least €2.00/m²",
      "with estimates",
    ]);
  });

  it("keeps a capped rack out of a row's figure", () => {
    expect(read(rowFor(racksAt(45, [50, 1360])).figure)).toBe("50.0 %");
    expect(read(rowFor(racksAt(45, [1360])).figure)).toBe("—");
  });

  it("prices a row by the square foot in imperial", () => {
    expect(rowFor([manualRack(), weighedRun([1])], imperial)).toMatchObject({
      label: "Default powder",
      facts: ["2 runs, 1 weighed", "13.23 lb", "€0.13/ft² net"],
      link: { powderId: "" },
    });
  });
});

describe("the comparison", () => {
  it("bounds a rate only in the currency that lacks a price", () => {
    const rack = { parts: 5, areaM2: 1 };
    const prices = { ...NO_PRICES, currency: "USD", powderPerKg: 20 };
    const report = gunsOf([weighedRun([1], rack), weighedRun([1], rack, { prices })]);
    const { costs } = compareView(report, metric);
    expect(costs.map(({ chart, notes }) => [chart.series[0].hatched, notes.length])).toEqual([
      [[false], 0],
      [[true], 1],
    ]);
    expect(gunRows(report, metric)[0].facts.slice(2, 4)).toEqual([
      "€144.00/h",
      "at least $288.00/h",
    ]);
  });

  it("keeps long names apart on the axis", () => {
    const guns = [1, 12].map((id) =>
      sprayingSession(id, 1, { gun: { id, name: `Reciprocator north wall ${id}` } }),
    );
    const [cost] = compareView(gunsOf([weighedRun(guns)]), metric).costs;
    expect(cost.chart.categories).toEqual(["Reciprocator n…1", "Reciprocator…12"]);
  });

  it("counts no unticked gun's powder as shared", () => {
    const report = gunsOf([
      weighedRun([1, 1, sprayingSession(3, 5, { coated: false })], { depositedKg: 1 }),
    ]);
    expect(gunRows(report, metric)[0]).toMatchObject({
      label: "Shared: A1, A2",
      facts: ["1 run", "2.00 kg"],
    });
  });

  it("shows what differs between guns that share every rack", () => {
    const run = weighedRun([atFlow(1, 0.5, 40), atFlow(2, 0.4, 40, { lowFlowMs: 50_000 })]);
    expect(compareView(gunsOf([run]), metric).flow.map(({ chart }) => chart.summary)).toEqual([
      "Flow for the setpoint. A1: 3.00 g/min per %; A2: 2.40 g/min per %.",
      "Time flagged low flow. A2: 20% (50 s).",
    ]);
    expect(gunRows(gunsOf([run]), metric)[1].facts).toEqual(
      expect.arrayContaining(["2.40 g/min per %", "low flow for 50 s"]),
    );
  });

  it("tells two booths of one size apart, and says when no gun was flagged", () => {
    const booth = (...ids) =>
      weighedRun(
        ids.map((id) => atFlow(id, 1, 40)),
        { depositedKg: 1 },
      );
    const { efficiency, flow } = compareView(gunsOf([booth(1, 2), booth(3, 4)]), metric);
    expect(efficiency.chart.categories).toEqual(["A1 +1", "A3 +1"]);
    expect(flow[0].notes).toContain("No gun was flagged for low flow.");
  });

  it("gives guns that shared racks one hatched bar", () => {
    const report = gunsOf([
      weighedRun([1, 1], { depositedKg: 1.5 }),
      weighedRun([1, 1, 1], { depositedKg: 1 }),
      weighedRun([1], { depositedKg: 0.7 }),
    ]);
    const { efficiency, costs } = compareView(report, metric);
    expect(efficiency.chart.series).toMatchObject([{ values: [50, 70], hatched: [true, false] }]);
    expect(efficiency.chart.summary).toContain("Shared: A1, A2, A3: 50%; A1: 70%");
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
