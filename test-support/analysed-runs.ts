import { expect, onTestFinished } from "vitest";
import { readComparison } from "@/domain/analysis/comparison";
import { readBreakdown, readEfficiencyReport } from "@/domain/analysis/efficiency-report";
import { gunReport, readGunReport } from "@/domain/analysis/gun-report";
import { periodAt } from "@/domain/analysis/periods";
import { poolRuns } from "@/domain/analysis/pool";
import { factsOf, gunFactsOf } from "@/domain/analysis/run-facts";
import { writeRun } from "@/infrastructure/sqlite/runs/run-rows";
import { createVirtualShop } from "@/test-support/virtual-shop";
import { jobRef, sprayingSession, weighedRun } from "@/test-support/weighed-run";

export const recipeNamed = (name) => ({ id: name, name });

/** A session at this powder setpoint. */
export const atFlow = (id, kg, powderFlowPct, changes = {}) =>
  sprayingSession(id, kg, {
    setpoints: { kV: 70, mA: 0.08, powderFlowPct, airFlowM3h: 4 },
    ...changes,
  });

/** One-gun racks of 10 kg at this powder setpoint, with these first passes. */
export const racksAt = (flowPct, passes, { recipe = "", weighIn = {}, ...changes } = {}) =>
  passes.map((pct) =>
    weighedRun(
      [atFlow(1, 10, flowPct, { recipe: recipe ? recipeNamed(recipe) : null })],
      { depositedKg: pct === null ? null : pct / 10, ...weighIn },
      changes,
    ),
  );

export const oneByOne = (runs) =>
  runs.map((run) => ({ ...factsOf(run), runs: 1, endedAt: run.endedAt }));
export const pooled = (runs) => poolRuns(oneByOne(runs));
export const gunsOf = (runs) => gunReport(runs.flatMap(gunFactsOf), oneByOne(runs));

/** A workspace that holds these runs, numbered from 1 and ending in this order, and their year. */
export async function storedRuns(runs) {
  const shop = await createVirtualShop();
  onTestFinished(() => shop.services.close());
  for (const [index, run] of runs.entries()) {
    const id = index + 1;
    const sessions = run.sessions.map((one) => ({ ...one, id: id * 100 + one.id }));
    await writeRun(shop.sql, 0, { ...run, id, streamAt: id, endedAt: run.endedAt + id, sessions });
  }
  return { ...shop.workspace, period: periodAt("year", runs[0].endedAt) };
}

export async function comparisonOf(...runs) {
  const stored = await storedRuns(runs.flat());
  return readComparison(stored, stored.period, jobRef("Garden gates"));
}

/** Sums agree to eight places. */
const comparable = (report) =>
  JSON.parse(JSON.stringify(report), (_, value) =>
    typeof value === "number" ? Number(value.toPrecision(8)) : value,
  );

/** Storage's sums must give the reports that these runs, all of one year, give one by one. */
export async function expectAnalysisOf(source, runs) {
  const period = periodAt("year", runs[0].endedAt);
  const expectSame = (stored, wanted) => expect(comparable(stored)).toEqual(comparable(wanted));
  expectSame((await readEfficiencyReport(source, period)).whole, pooled(runs));
  expectSame(await readGunReport(source, period), gunsOf(runs));
  for (const by of ["job", "powder"] as const) {
    for (const { subject, runs: sums } of await readBreakdown(source, period, by)) {
      expectSame(poolRuns(sums), pooled(runs.filter((run) => run[by]?.id === subject?.id)));
    }
  }
}
