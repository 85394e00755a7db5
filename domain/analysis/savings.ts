import { sumOf } from "@/core/numbers";
import { byRecipe, type Subject } from "@/domain/analysis/grouping";
import { powderWorth } from "@/domain/analysis/pool";
import type { RunFacts } from "@/domain/analysis/run-facts";
import type { MoneyByCurrency } from "@/domain/costs/costs";
import { poolEfficiency } from "@/domain/efficiency/pooled-efficiency";

export const SOUND_RUNS_NEEDED = 3;
/** Less than this apart, two efficiencies read the same. */
const SAME_WITHIN_PCT = 0.05;

export type Contender = { recipe: Subject; efficiencyPct: number; runIds: number[] };

/** What a recipe's runs would have spared at the best recipe's efficiency, before reclaim. */
export type Spared = Contender & { kg: number; cost: MoneyByCurrency; unpriced: boolean };

export type Saving =
  | { kind: "tooFew"; sound: { recipe: Subject; runs: number }[] }
  | { kind: "level"; runIds: number[] }
  | { kind: "found"; best: Contender; others: Spared[]; kg: number; estimates: number };

const isSound = (run: RunFacts): boolean => run.plausible && !run.incomplete && !run.atMost;

/** The best recipe against the others, among the runs of one job. */
export function savingWithin(jobRuns: readonly RunFacts[]): Saving {
  const recipes = byRecipe(jobRuns)
    .filter(({ subject }) => subject.kind === "named")
    .map(({ subject, runs }) => ({ recipe: subject, runs: runs.filter(isSound) }));
  const ranked = recipes
    .filter(({ runs }) => runs.length >= SOUND_RUNS_NEEDED)
    .map(({ recipe, runs }) => {
      const { efficiencyPct, weighedKg } = poolEfficiency(runs);
      const runIds = runs.map((run) => run.id);
      return { runs, weighedKg, entry: { recipe, efficiencyPct: efficiencyPct ?? 0, runIds } };
    })
    .sort((a, b) => b.entry.efficiencyPct - a.entry.efficiencyPct);

  const [best, ...rest] = ranked;
  if (!best || rest.length === 0) {
    const sound = recipes.map(({ recipe, runs }) => ({ recipe, runs: runs.length }));
    return { kind: "tooFew", sound: sound.sort((a, b) => b.runs - a.runs) };
  }
  const bestPct = best.entry.efficiencyPct;
  const worse = rest.filter(({ entry }) => bestPct - entry.efficiencyPct >= SAME_WITHIN_PCT);
  if (worse.length === 0) {
    return { kind: "level", runIds: ranked.flatMap(({ entry }) => entry.runIds) };
  }
  const others = worse.map(({ entry, runs, weighedKg }): Spared => {
    const share = 1 - entry.efficiencyPct / bestPct;
    return {
      ...entry,
      kg: weighedKg * share,
      cost: powderWorth(runs, (run) => run.sprayedKg * share),
      unpriced: runs.some((run) => run.powderPerKg === null),
    };
  });
  return {
    kind: "found",
    best: best.entry,
    others,
    kg: sumOf(others, (other) => other.kg),
    estimates: [best, ...worse].flatMap(({ runs }) => runs).filter((run) => run.estimate).length,
  };
}
