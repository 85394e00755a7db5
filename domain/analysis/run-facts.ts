import type { NamedRef } from "@/domain/catalogue/entries";
import type { Currency } from "@/domain/costs/prices";
import { coatedAreaM2 } from "@/domain/efficiency/deposit";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage, sessionUsage } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";

/** `differs`: its guns held different recipes, so it stays out of comparisons of recipes. */
type RunRecipe = SessionRecord["recipe"] | "differs";

/** What analysis needs of a completed run. The figures are those of the run's own summary. */
export type RunFacts = {
  id: number;
  endedAt: number;
  job: string;
  powder: NamedRef | null;
  recipe: RunRecipe;
  currency: Currency;
  powderPerKg: number | null;
  /** All its powder, where `sprayedKg` is that of the guns which coated the rack. */
  powderKg: number;
  sprayedKg: number;
  depositedKg: number | null;
  reclaimedKg: number | null;
  lostKg: number | null;
  cost: number | null;
  /** Blank unless the run has a cost per m². */
  areaM2: number | null;
  unpriced: boolean;
  incomplete: boolean;
  atMost: boolean;
  estimate: boolean;
  shared: boolean;
  plausible: boolean;
};

/** One gun's part of a completed run. */
export type GunFacts = {
  gun: NamedRef;
  powderKg: number;
  /** It has a share of the rack's weight, or would have. */
  coated: boolean;
  countedMs: number;
  cost: number | null;
};

export type RunWithGuns = { run: RunFacts; guns: readonly GunFacts[] };

export const lacksWeight = (run: Pick<RunFacts, "sprayedKg" | "depositedKg">): boolean =>
  run.sprayedKg > 0 && run.depositedKg === null;

const recipeKey = ({ recipe }: SessionRecord): string | null =>
  recipe === null || recipe === "mixed" ? recipe : `id ${recipe.id}`;

function recipeOf(run: RunRecord): RunRecipe {
  const spraying = run.sessions.filter((session) => session.tally.powder > 0);
  return new Set(spraying.map(recipeKey)).size > 1 ? "differs" : (spraying[0]?.recipe ?? null);
}

function gunFactsOf(run: RunRecord, session: SessionRecord): GunFacts {
  const { powderKg, countedMs, costs } = sessionUsage(run, session);
  return {
    gun: session.gun,
    powderKg,
    coated: session.coated && powderKg > 0,
    countedMs,
    cost: costs.total,
  };
}

/** Blank while the run is open. */
export function factsOf(run: RunRecord): RunWithGuns | null {
  if (run.endedAt === null) return null;
  const { powderKg, costs, incomplete } = runUsage(run);
  const efficiency = runEfficiency(run);
  return {
    run: {
      id: run.id,
      endedAt: run.endedAt,
      job: run.job,
      powder: run.powder,
      recipe: recipeOf(run),
      currency: run.prices.currency,
      powderPerKg: run.prices.powderPerKg,
      powderKg,
      sprayedKg: efficiency.sprayedKg,
      depositedKg: efficiency.depositedKg,
      reclaimedKg: efficiency.reclaimedKg,
      lostKg: efficiency.lostKg,
      cost: costs.total,
      areaM2: efficiency.costPerM2 === null ? null : coatedAreaM2(run.weighIn),
      unpriced: costs.unpriced,
      incomplete,
      atMost: efficiency.atMost,
      estimate: efficiency.estimate,
      shared: efficiency.shared,
      plausible: efficiency.plausible,
    },
    guns: run.sessions.filter((one) => one.samples > 0).map((one) => gunFactsOf(run, one)),
  };
}
