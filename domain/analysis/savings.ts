import { sumOf } from "@/core/numbers";
import { byRecipe, type ComparedRuns, type Subject } from "@/domain/analysis/grouping";
import { poolRuns, powderWorth } from "@/domain/analysis/pool";
import type { MoneyByCurrency } from "@/domain/costs/costs";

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

/** The best recipe against the others, among the runs of one job. */
export function savingWithin(jobRuns: readonly ComparedRuns[]): Saving {
  const recipes = byRecipe(jobRuns)
    .filter(({ subject }) => subject.kind === "named")
    .map(({ subject: recipe, runs: all }) => {
      const runs = all.filter((run) => run.sound);
      const { efficiencyPct, weighedKg, runIds, counts } = poolRuns(runs);
      return {
        runs,
        weighedKg,
        counts,
        entry: { recipe, efficiencyPct: efficiencyPct ?? 0, runIds },
      };
    });
  const ranked = recipes
    .filter(({ counts }) => counts.weighed >= SOUND_RUNS_NEEDED)
    .sort((a, b) => b.entry.efficiencyPct - a.entry.efficiencyPct);

  const [best, ...rest] = ranked;
  if (!best || rest.length === 0) {
    const sound = recipes.map(({ entry }) => ({ recipe: entry.recipe, runs: entry.runIds.length }));
    return { kind: "tooFew", sound: sound.sort((a, b) => b.runs - a.runs) };
  }
  const bestPct = best.entry.efficiencyPct;
  const worse = rest.filter(({ entry }) => bestPct - entry.efficiencyPct >= SAME_WITHIN_PCT);
  if (worse.length === 0) {
    return { kind: "level", runIds: ranked.flatMap(({ entry }) => entry.runIds) };
  }
  const others = worse.map(({ entry, runs, weighedKg, counts }): Spared => {
    const share = 1 - entry.efficiencyPct / bestPct;
    return {
      ...entry,
      kg: weighedKg * share,
      cost: powderWorth(runs, (run) => run.weighedCost * share),
      unpriced: counts.unpriced > 0,
    };
  });
  return {
    kind: "found",
    best: best.entry,
    others,
    kg: sumOf(others, (other) => other.kg),
    estimates: sumOf([best, ...worse], ({ counts }) => counts.estimate),
  };
}
