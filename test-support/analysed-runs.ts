import { expect } from "vitest";
import { efficiencyReport, readEfficiencyReport } from "@/domain/analysis/efficiency-report";
import { gunReport, readGunReport } from "@/domain/analysis/gun-report";
import { periodAt } from "@/domain/analysis/periods";
import { factsOf, gunFactsOf } from "@/domain/analysis/run-facts";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

export const recipeNamed = (name) => ({ id: name, name });

/** So many one-gun runs of 10 kg on this recipe, each with this deposit. */
export const runsOn = (recipe, count, depositedKg, changes = {}) =>
  Array.from({ length: count }, () =>
    weighedRun([sprayingSession(1, 10, { recipe: recipeNamed(recipe) })], { depositedKg }, changes),
  );

/** Both reports on these runs, which are numbered from 1. */
export function analyse(runs, idOf = (_, index) => index + 1) {
  const facts = runs.map((run, index) => ({
    ...factsOf(run),
    runIds: [idOf(run, index)],
    endedAt: run.endedAt,
  }));
  return {
    ...efficiencyReport(periodAt("year", runs[0].endedAt), facts),
    ...gunReport(runs.flatMap(gunFactsOf), facts),
  };
}

/** Sums agree to nine places, and a list of runs has no order. */
const comparable = (report) =>
  JSON.parse(JSON.stringify(report), (key, value) => {
    if (key === "runIds" || key === "leftOut") return value.sort((a, b) => a - b);
    return typeof value === "number" ? Number(value.toPrecision(9)) : value;
  });

/** Storage's sums must give the reports that these runs, all of one year, give one by one. */
export async function expectAnalysisOf(source, runs) {
  const period = periodAt("year", runs[0].endedAt);
  const stored = {
    ...(await readEfficiencyReport(source, period)),
    ...(await readGunReport(source, period)),
  };
  expect(comparable(stored)).toEqual(comparable(analyse(runs, (run) => run.id)));
}
