import { describe, expect, it } from "vitest";
import { runEfficiency, withoutSession } from "@/domain/efficiency/run-efficiency";
import { editRun } from "@/domain/runs/run";
import { manualRack, sprayingSession, weighedRun } from "@/test-support/weighed-run";

const near = (value) => expect.closeTo(value, 9);
const problemsOf = (guns, weighIn) =>
  runEfficiency(weighedRun(guns, weighIn)).problems.map(({ kind }) => kind);

describe("a run's efficiency", () => {
  it("gives every figure of the manual's rack", () => {
    expect(runEfficiency(manualRack())).toMatchObject({
      depositedKg: near(3),
      efficiencyPct: near(60),
      utilisationPct: near(300 / 3.5),
      lostKg: near(0.5),
      lostCost: near(5),
      netCost: near(35.04),
      netCostPerPart: near(1.752),
      costPerPart: near(2.502),
      costPerM2: near(2.0016),
      filmUm: near(80),
      excessKg: near(0.375),
      excessCost: near(3.75),
      shared: true,
      plausible: true,
      sessions: { 1: { depositedKg: near(1.2) }, 3: { depositedKg: near(0.6), shared: true } },
    });
  });

  it("is blank without a deposit or without powder, and 0 for a deposit of 0", () => {
    expect(runEfficiency(weighedRun([0.5]))).toMatchObject({ efficiencyPct: null, lostKg: null });
    expect(runEfficiency(weighedRun([0], { depositedKg: 0.1 }))).toMatchObject({
      depositedKg: 0.1,
      efficiencyPct: null,
      sessions: { 1: { depositedKg: null } },
    });
    expect(runEfficiency(weighedRun([0.5], { depositedKg: 0 })).efficiencyPct).toBe(0);
  });

  it("is capped at 100 and keeps the typed weight", () => {
    expect(runEfficiency(weighedRun([0.5], { depositedKg: 0.6 }))).toMatchObject({
      depositedKg: 0.6,
      efficiencyPct: 100,
      lostKg: 0,
      over100: true,
      plausible: false,
    });
  });

  it("uses only the chosen method, and marks film as an estimate", () => {
    const film = { method: "film", filmUm: 75, parts: 5, areaM2: 1, densityGcm3: 1.6 };
    expect(runEfficiency(weighedRun([1], { ...film, depositedKg: 0.9 }))).toMatchObject({
      depositedKg: near(0.6),
      estimate: true,
    });
  });

  it("leaves an unticked gun out of the rack but not out of the costs", () => {
    const guns = [1, sprayingSession(2, 3, { coated: false })];
    const weighIn = { depositedKg: 0.5, reclaimedKg: 0.25, parts: 10 };
    expect(runEfficiency(weighedRun(guns, weighIn))).toMatchObject({
      efficiencyPct: 50,
      shared: false,
      costPerPart: 4,
      netCost: 37.5,
      sessions: { 2: { depositedKg: null, efficiencyPct: null } },
    });
  });

  it("reads at most when powder aimed at the rack may have gone unrecorded", () => {
    const atMost = (gun) =>
      runEfficiency(weighedRun([1, sprayingSession(2, 1, gun)], { depositedKg: 1 })).atMost;
    const unrecorded = { state: "notRecorded", firstSampleAt: null, lastSampleAt: null };
    expect(atMost({ firstSampleAt: 60_000, lastSampleAt: 310_000 })).toBe(true);
    expect(atMost({ firstSampleAt: 60_000, lastSampleAt: 310_000, coated: false })).toBe(false);
    expect(atMost(unrecorded)).toBe(true);
    expect(atMost({ ...unrecorded, didNotSpray: true })).toBe(false);
  });

  it("loses a deleted session's share, and its figures per part", () => {
    const rack = manualRack();
    const rest = {
      ...rack,
      sessions: rack.sessions.slice(1),
      deleted: { sessions: 1, coatedKg: 2 },
    };
    expect(runEfficiency(rest)).toMatchObject({
      depositedKg: near(1.8),
      reclaimedKg: near(0.9),
      efficiencyPct: near(60),
      costPerPart: null,
      costPerM2: null,
      filmUm: null,
      problems: [],
      sessions: { 2: { depositedKg: near(1.2) }, 3: { depositedKg: near(0.6) } },
    });
  });
});

describe("a weight typed after a session was deleted", () => {
  const deleting = (run) => withoutSession(run, run.sessions[1]);
  const typing = (run, changes) => editRun(run, { weighIn: { ...run.weighIn, ...changes } });

  it.each([null, 1.2])(
    "stands for the guns that are left, where it was %s before",
    (depositedKg) => {
      const rest = deleting(weighedRun([1, 1], { depositedKg }));
      expect(runEfficiency(typing(rest, { depositedKg: 0.6 }))).toMatchObject({
        efficiencyPct: 60,
        shared: false,
      });
    },
  );

  it("is not implied by another edit", () => {
    const rest = deleting(weighedRun([1, 1], { depositedKg: 1.2 }));
    expect(runEfficiency(typing(rest, { parts: 4 })).efficiencyPct).toBe(60);
  });
});

describe("reclaim", () => {
  const withRecovery = (recoveryPct, weighIn) =>
    runEfficiency(weighedRun([2], weighIn, { prices: { powderPerKg: 10, recoveryPct } }));

  it("is estimated from the recovery share only where there is a deposit that can be true", () => {
    expect(withRecovery(90, { depositedKg: 1 })).toMatchObject({
      reclaimedKg: 0.9,
      reclaimEstimated: true,
      netCost: 11,
    });
    expect(withRecovery(0, { depositedKg: 1 })).toMatchObject({ reclaimedKg: 0, netCost: 20 });
    for (const depositedKg of [null, 3]) {
      expect(withRecovery(90, { depositedKg })).toMatchObject({ reclaimedKg: null, netCost: null });
    }
  });

  it.each([null, 90])("that is impossible is in no figure, with a recovery share of %s", (pct) => {
    const { reclaimedKg, utilisationPct, lostKg, netCost } = withRecovery(pct, { depositedKg: 1 });
    expect(withRecovery(pct, { depositedKg: 1, reclaimedKg: 15 })).toMatchObject({
      ...{ reclaimedKg, utilisationPct, lostKg, netCost },
      plausible: false,
    });
  });
});

describe("a weigh-in", () => {
  it.each([
    [{ method: "beforeAfter", beforeKg: 150, afterKg: 149 }, ["afterBelowBefore"]],
    [{ depositedKg: 1, beforeKg: 150, afterKg: 149 }, []],
    [{ parts: 2, rejects: 3 }, ["moreRejectsThanParts"]],
    [{ depositedKg: 3.2 }, ["depositAboveSprayed"]],
    [{ depositedKg: 2, reclaimedKg: 2 }, ["reclaimAboveOverspray"]],
    [{ reclaimedKg: 4 }, ["reclaimAboveOverspray"]],
    [{ method: "beforeAfter", beforeKg: 148.2, afterKg: 151.35 }, []],
  ])("of %j on 3.15 kg sprayed has the problems %j", (weighIn, kinds) => {
    expect(problemsOf([3.15], weighIn)).toEqual(kinds);
  });
});
