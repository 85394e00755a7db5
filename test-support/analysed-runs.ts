import { efficiencyReport } from "@/domain/analysis/efficiency-report";
import { GunComparison } from "@/domain/analysis/gun-report";
import { periodAt } from "@/domain/analysis/periods";
import { factsOf } from "@/domain/analysis/run-facts";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

export const recipeNamed = (name) => ({ id: name, name });

/** So many one-gun runs of 10 kg on this recipe, each with this deposit. */
export const runsOn = (recipe, count, depositedKg, changes = {}) =>
  Array.from({ length: count }, () =>
    weighedRun([sprayingSession(1, 10, { recipe: recipeNamed(recipe) })], { depositedKg }, changes),
  );

/** Both reports on these runs, which are numbered from 1. */
export function analyse(runs) {
  const facts = runs.map((run, index) => factsOf({ ...run, id: index + 1 }));
  const period = periodAt("year", runs[0].endedAt);
  const comparison = new GunComparison();
  for (const run of facts) comparison.add(run);
  return {
    ...efficiencyReport(
      period,
      facts.map((one) => one.run),
    ),
    ...comparison.report(),
  };
}
