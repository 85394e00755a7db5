import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readBreakdown, readEfficiencyReport } from "@/domain/analysis/efficiency-report";
import { readGunReport } from "@/domain/analysis/gun-report";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { atFlow, gunsOf, pooled, racksAt, storedRuns } from "@/test-support/analysed-runs";
import { jobRef, manualRack, sprayingSession, weighedRun } from "@/test-support/weighed-run";

const DOLLARS = { currency: "USD", powderPerKg: 20, airPerM3: 0, energyPerKWh: 0 };
const NO_PRICES = { currency: "EUR", powderPerKg: null, airPerM3: null, energyPerKWh: null };
const near = (value) => expect.closeTo(value, 9);

describe("pooled runs", () => {
  it("gives one run the figures of its own summary", () => {
    const own = runEfficiency(manualRack());
    expect(pooled([manualRack()])).toMatchObject({
      efficiencyPct: own.efficiencyPct,
      utilisationPct: near(own.utilisationPct),
      lostKg: own.lostKg,
      lostCost: { EUR: own.lostCost },
      netCost: { EUR: own.netCost },
      netCostPerPart: [{ currency: "EUR", cost: own.netCostPerPart, atLeast: false }],
      netCostPerM2: [{ cost: near(own.netCost / 25) }],
    });
  });

  it("weighs by mass, caps each run, and tells a blank from a zero", () => {
    const pool = pooled([
      weighedRun([1], { depositedKg: 5 }),
      weighedRun([8], { depositedKg: 4 }),
      weighedRun([1], { depositedKg: 0 }),
      weighedRun([10]),
      weighedRun([0]),
    ]);
    expect(pool).toMatchObject({ efficiencyPct: 50, weighedPct: 50, utilisationPct: null });
    expect(pool).toMatchObject({ plausiblePct: near(400 / 9), netCost: null });
    expect(pool.counts).toMatchObject({ weighed: 3, doubtful: 1 });
  });

  it("splits the weighed powder wholly, whatever was typed", () => {
    const kg = fc.integer({ min: 0, max: 9000 }).map((grams) => grams / 1000);
    const guns = fc.array(kg, { minLength: 1, maxLength: 3 });
    const run = fc
      .tuple(guns, fc.option(kg), fc.option(kg), fc.option(fc.nat(100)))
      .map(([sprayed, depositedKg, reclaimedKg, recoveryPct]) =>
        weighedRun(sprayed, { depositedKg, reclaimedKg }, { prices: { recoveryPct } }),
      );
    fc.assert(
      fc.property(fc.array(run, { minLength: 1 }), (runs) => {
        const { onPartsKg, reclaimedKg, lostKg, oversprayKg, weighedKg } = pooled(runs);
        expect(onPartsKg + (reclaimedKg ?? 0) + lostKg + oversprayKg).toBeCloseTo(weighedKg, 7);
      }),
    );
  });

  it("gives the manual's example", () => {
    const runs = [
      weighedRun([10], { depositedKg: 6, reclaimedKg: 3 }),
      weighedRun([5], { depositedKg: 2 }),
      weighedRun([5]),
    ];
    expect(pooled(runs)).toMatchObject({
      efficiencyPct: near(800 / 15),
      utilisationPct: near(600 / 7),
      lostCost: { EUR: 10 },
      oversprayKg: 3,
      netCost: { EUR: 170 },
      weighedPct: 75,
      counts: { noReclaim: 1 },
    });
  });

  it("keeps currencies apart", () => {
    const pool = pooled([...racksAt(45, [60]), ...racksAt(45, [70], { prices: DOLLARS })]);
    expect(pool.oversprayCost).toEqual({ EUR: 40, USD: 60 });
  });
});

describe("a period", () => {
  it("puts each run in the trend's bucket in which it ended", async () => {
    const at = (month, day) => ({ endedAt: new Date(2027, month, day).getTime() });
    const { analysis, period } = await storedRuns([
      weighedRun([1], { depositedKg: 0.5 }, at(0, 1)),
      weighedRun([3], { depositedKg: 2.5 }, { ...at(0, 31), prices: DOLLARS }),
      weighedRun([1], { depositedKg: 0.25 }, at(2, 1)),
      weighedRun([1], {}, at(3, 1)),
    ]);
    const { trend, needingWeight } = await readEfficiencyReport(analysis, period);
    expect(trend.slice(0, 4).map(({ pool }) => pool.efficiencyPct)).toEqual([75, null, 25, null]);
    expect(needingWeight).toBe(1);
  });

  it.each(["job", "powder"] as const)(
    "lists each %s by its powder, however well it did",
    async (by) => {
      const run = (name, kg, depositedKg) =>
        weighedRun([kg], { depositedKg }, { [by]: jobRef(name) });
      const { analysis, period } = await storedRuns([
        run("Sample", 0.12, 0.11),
        run("Main", 224, 120),
        run("", 9, null),
      ]);
      const rows = await readBreakdown(analysis, period, by);
      expect(rows.map(({ subject }) => subject?.name)).toEqual(["Main", undefined, "Sample"]);
    },
  );
});

describe("guns", () => {
  const rack = (ids, depositedKg) =>
    weighedRun(
      ids.map((id) => sprayingSession(id, 1)),
      { depositedKg },
    );

  it("gives guns that shared racks one figure, though they did not share them all", () => {
    const { guns, crews } = gunsOf([
      rack([1, 2], 1.8),
      rack([3, 4], 0.6),
      rack([5, 6], 1),
      rack([2, 3], 1.2),
    ]);
    expect(guns.map((gun) => gun.alone.efficiencyPct)).toEqual(Array(6).fill(null));
    expect(
      crews.map((crew) => [crew.guns.map((gun) => gun.name), crew.pool.efficiencyPct]),
    ).toEqual([
      [["A1", "A2", "A3", "A4"], near(60)],
      [["A5", "A6"], 50],
    ]);
  });

  it("credits a rack to the one gun that was ticked", () => {
    const unticked = sprayingSession(2, 1, { coated: false });
    const { guns, crews } = gunsOf([weighedRun([1, unticked], { depositedKg: 0.7 })]);
    expect(guns.map((gun) => gun.alone.efficiencyPct)).toEqual([70, null]);
    expect(crews).toEqual([]);
  });

  it("gives a gun's exact rate after a gap, as its summary does", () => {
    const { guns } = gunsOf([weighedRun([sprayingSession(1, 0.5, { endedAt: 400_000 })])]);
    expect(guns[0].costPerHour).toEqual([{ currency: "EUR", cost: near(72), atLeast: false }]);
  });

  it("divides each currency's cost by its own counted time, without the unpriced", () => {
    const { guns } = gunsOf([
      weighedRun([0.5]),
      weighedRun([0.5], {}, { prices: DOLLARS }),
      weighedRun([0.5], {}, { prices: NO_PRICES }),
    ]);
    expect(guns[0]).toMatchObject({
      costPerHour: [
        { currency: "EUR", cost: near(72) },
        { currency: "USD", cost: near(144) },
      ],
      uncosted: 1,
    });
  });

  it("gives each gun's flow for its setpoint and its time flagged, within one job", async () => {
    const runs = [
      weighedRun([atFlow(1, 0.5, 40), atFlow(2, 0.5, 50, { lowFlowMs: 50_000 })]),
      weighedRun([atFlow(1, 2, 40)], {}, { job: jobRef("Wheels") }),
    ];
    const { analysis, period } = await storedRuns(runs);
    expect((await readGunReport(analysis, period, runs[0].job.id)).guns).toMatchObject([
      { runs: 1, flowPerPct: near(2 / 40), lowFlowPct: 0, costPerHour: [{ cost: near(72) }] },
      { runs: 1, flowPerPct: near(2 / 50), lowFlowPct: 20 },
    ]);
  });
});
