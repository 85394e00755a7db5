import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { analyse, recipeNamed, runsOn } from "@/test-support/analysed-runs";
import { jobRef, manualRack, sprayingSession, weighedRun } from "@/test-support/weighed-run";

const DOLLARS = { currency: "USD", powderPerKg: 20, airPerM3: 0, energyPerKWh: 0 };
const NO_PRICES = { currency: "EUR", powderPerKg: null, airPerM3: null, energyPerKWh: null };
const near = (value) => expect.closeTo(value, 9);
const on = (id, kg, name) => sprayingSession(id, kg, { recipe: recipeNamed(name) });
const savingOf = (...runs) => analyse(runs.flat()).jobs[0].saving;

describe("pooled runs", () => {
  it("gives one run the figures of its own summary", () => {
    const { efficiencyPct, utilisationPct, lostKg, lostCost, costPerM2 } = runEfficiency(
      manualRack(),
    );
    expect(analyse([manualRack()]).whole).toMatchObject({
      efficiencyPct,
      utilisationPct,
      lostKg,
      lostCost: { EUR: lostCost },
      costPerM2: [{ currency: "EUR", cost: costPerM2, atLeast: false }],
    });
  });

  it("weighs by mass, caps each run, and tells a blank from a zero", () => {
    const { whole, needingWeight } = analyse([
      weighedRun([1], { depositedKg: 5 }),
      weighedRun([8], { depositedKg: 4 }),
      weighedRun([1], { depositedKg: 0 }),
      weighedRun([10]),
      weighedRun([0]),
    ]);
    expect(whole).toMatchObject({ efficiencyPct: 50, weighedPct: 50, utilisationPct: null });
    expect(whole.counts).toMatchObject({ weighed: 3, doubtful: 1 });
    expect(needingWeight).toBe(1);
  });

  it("splits the weighed powder wholly, whatever was typed", () => {
    const kg = fc.integer({ min: 0, max: 9000 }).map((grams) => grams / 1000);
    const run = fc
      .tuple(fc.array(kg, { minLength: 1, maxLength: 3 }), fc.option(kg), fc.option(kg))
      .map(([guns, depositedKg, reclaimedKg]) => weighedRun(guns, { depositedKg, reclaimedKg }));
    fc.assert(
      fc.property(fc.array(run, { minLength: 1 }), (runs) => {
        const { onPartsKg, reclaimedKg, lostKg, weighedKg } = analyse(runs).whole;
        expect(onPartsKg + (reclaimedKg ?? 0) + lostKg).toBeCloseTo(weighedKg, 9);
      }),
    );
  });

  it("gives the manual's example", () => {
    const runs = [
      weighedRun([10], { depositedKg: 6, reclaimedKg: 3 }),
      weighedRun([5], { depositedKg: 2 }),
      weighedRun([5]),
    ];
    expect(analyse(runs).whole).toMatchObject({
      efficiencyPct: near(800 / 15),
      utilisationPct: near(800 / 12),
      lostKg: 4,
      lostCost: { EUR: 40 },
      weighedPct: 75,
      counts: { noReclaim: 1 },
    });
  });

  it("puts each run in the trend's bucket in which it ended", () => {
    const at = (month, day) => ({ endedAt: new Date(2027, month, day).getTime() });
    const { trend } = analyse([
      weighedRun([1], { depositedKg: 0.5 }, at(0, 1)),
      weighedRun([3], { depositedKg: 2.5 }, at(0, 31)),
      weighedRun([1], { depositedKg: 0.25 }, at(2, 1)),
    ]);
    expect(trend.slice(0, 4).map((bucket) => bucket.efficiencyPct)).toEqual([75, null, 25, null]);
  });

  it("keeps currencies apart", () => {
    const { whole } = analyse([...runsOn("A", 1, 6), ...runsOn("A", 1, 7, { prices: DOLLARS })]);
    expect(whole.lostCost).toEqual({ EUR: 40, USD: 60 });
  });
});

describe("breakdowns", () => {
  it("leaves out a run whose guns differ, but not for a gun without powder", () => {
    const { recipes, jobs } = analyse([
      weighedRun([on(1, 1, "A"), on(2, 1, "B")], { depositedKg: 1 }),
      weighedRun([on(1, 1, "A"), on(2, 0, "B")], { depositedKg: 0.6 }),
      weighedRun([sprayingSession(1, 1, { recipe: "mixed" })], { depositedKg: 0.5 }),
      weighedRun([1]),
    ]);
    expect(recipes.leftOut).toEqual([1]);
    expect(recipes.rows.map(({ subject, pool }) => [subject.kind, pool.runIds])).toEqual([
      ["named", [2]],
      ["mixed", [3]],
      ["none", [4]],
    ]);
    expect(jobs[0].pool.runIds).toEqual([1, 2, 3, 4]);
  });
});

describe("where to save", () => {
  it("sets the best recipe against each other one, at each run's own price", () => {
    const saving = savingOf(
      runsOn("Usual", 2, 4.8),
      runsOn("Usual", 1, 4.8, { prices: DOLLARS }),
      runsOn("Low", 3, 6.4),
      runsOn("Rare", 2, 9),
    );
    expect(saving).toMatchObject({
      best: { recipe: { name: "Low" }, efficiencyPct: near(64), runIds: [4, 5, 6] },
      others: [{ runIds: [1, 2, 3], kg: near(7.5), cost: { EUR: near(50), USD: near(50) } }],
    });
  });

  it.each([
    [
      "missing data",
      runsOn("Low", 1, 6.4).map((run) => ({
        ...run,
        sessions: [{ ...run.sessions[0], endedAt: 400_000 }],
      })),
    ],
    ["a deposit above its powder", runsOn("Low", 1, 11)],
    ["no weight", runsOn("Low", 1, null)],
    ["another job", runsOn("Low", 1, 6.4, { job: jobRef("Wheels") })],
  ])("does not count a third run with %s", (_, third) => {
    const { jobs } = analyse([...runsOn("Usual", 3, 5), ...runsOn("Low", 2, 6.4), ...third]);
    expect(jobs.find((job) => job.subject.name === "Garden gates").saving).toMatchObject({
      kind: "tooFew",
      sound: [{ runs: 3 }, { runs: 2 }],
    });
  });

  it("finds nothing between equal recipes, or among runs without a job name", () => {
    expect(savingOf(runsOn("A", 3, 0), runsOn("B", 3, 0)).kind).toBe("level");
    expect(savingOf(runsOn("A", 3, 5, { job: null }), runsOn("B", 3, 6, { job: null }))).toBeNull();
  });
});

describe("guns", () => {
  const rack = (ids, depositedKg) =>
    weighedRun(
      ids.map((id) => sprayingSession(id, 1)),
      { depositedKg },
    );

  it("gives guns that shared racks one figure, though they did not share them all", () => {
    const { guns, crews } = analyse([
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
    const { guns, crews } = analyse([weighedRun([1, unticked], { depositedKg: 0.7 })]);
    expect(guns.map((gun) => gun.alone.efficiencyPct)).toEqual([70, null]);
    expect(crews).toEqual([]);
  });

  it("gives a gun's exact rate after a gap, as its summary does", () => {
    const { guns } = analyse([weighedRun([sprayingSession(1, 0.5, { endedAt: 400_000 })])]);
    expect(guns[0].costPerHour).toEqual([{ currency: "EUR", cost: near(72), atLeast: false }]);
  });

  it("divides each currency's cost by its own counted time, without the unpriced", () => {
    const { guns } = analyse([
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
});
