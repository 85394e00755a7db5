import type { NamedRef } from "@/domain/catalogue/entries";
import { priced } from "@/domain/costs/costs";
import type { Currency } from "@/domain/costs/prices";
import { coatedAreaM2 } from "@/domain/efficiency/deposit";
import { type RunEfficiency, runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage, sessionUsage } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";

/** What Analysis tells runs apart by. */
export type RunLabels = Pick<RunRecord, "job" | "powder"> & {
  /** `differs`: its guns held different recipes, so it stays out of comparisons of recipes. */
  recipe: SessionRecord["recipe"] | "differs";
  currency: Currency;
  /** Complete and plausibly weighed, so fit for a comparison. */
  sound: boolean;
  /** The serials of the guns that its weight stands for. */
  coaters: readonly string[];
  shared: boolean;
};

/** What Analysis adds up, each in a column of this name. A blank adds 0, and a yes 1. */
export const RUN_SUMS = [
  ...["powderKg", "cost", "costed", "needsWeight", "areaCost", "areaM2", "areaAtLeast"],
  ...["colourChange", "colourChangeMs", "colourChangeKg", "colourChangeCost"],
  // Of racks with a part count; `costedParts` are the good parts of those that have a cost.
  ...["goodParts", "costedParts", "partsCost", "partsAtLeast"],
  // Of weighed runs only.
  ...["weighedKg", "weighedCost", "onPartsKg", "reclaimedKg", "lostKg", "lostCost"],
  ...["weighed", "estimate", "atMost", "doubtful", "noReclaim", "unpriced"],
] as const;

export type RunSums = Record<(typeof RUN_SUMS)[number], number>;

/** One completed run, or the sum of those that agree in these labels. It ends with the last. */
export type RunFacts<Label extends keyof RunLabels = never> = Pick<RunLabels, Label | "currency"> &
  RunSums & { runIds: readonly number[]; endedAt: number };

/** `costedMs` is the counted time of the sessions that have a cost. */
export const GUN_SUMS = ["runs", "powderKg", "cost", "costedMs", "uncosted", "unpriced"] as const;

/** A gun's part of one run, or the sum of those in one currency. */
export type GunFacts = Record<(typeof GUN_SUMS)[number], number> & {
  gun: NamedRef;
  currency: Currency;
};

export const lacksWeight = (run: Pick<RunEfficiency, "sprayedKg" | "depositedKg">): boolean =>
  run.sprayedKg > 0 && run.depositedKg === null;

const recipeKey = ({ recipe }: SessionRecord): string | null =>
  recipe === null || recipe === "mixed" ? recipe : `id ${recipe.id}`;

function recipeOf(run: RunRecord): RunLabels["recipe"] {
  const spraying = run.sessions.filter((session) => session.tally.powder > 0);
  return new Set(spraying.map(recipeKey)).size > 1 ? "differs" : (spraying[0]?.recipe ?? null);
}

export function gunFactsOf(run: RunRecord): GunFacts[] {
  const { unpriced } = runUsage(run).costs;
  return run.sessions.map((session) => {
    const { powderKg, countedMs, costs } = sessionUsage(run, session);
    const runs = Number(session.samples > 0);
    return {
      gun: session.gun,
      currency: costs.currency,
      runs,
      powderKg,
      cost: costs.total ?? 0,
      costedMs: costs.total === null ? 0 : countedMs,
      uncosted: costs.total === null ? runs : 0,
      unpriced: costs.total === null ? 0 : runs * Number(unpriced),
    };
  });
}

/** The figures are those of the run's own summary. */
export function factsOf(run: RunRecord): RunLabels & RunSums {
  const { powderKg, costs, incomplete, spanMs } = runUsage(run);
  const rack = runEfficiency(run);
  const { sprayedKg, reclaimedKg, atMost, plausible } = rack;
  const onPartsKg = Math.min(rack.depositedKg ?? 0, sprayedKg);
  const ifWeighed = (value: number | boolean | null): number =>
    rack.efficiencyPct === null ? 0 : Number(value);
  const ifArea = (value: number | boolean | null): number =>
    rack.costPerM2 === null ? 0 : Number(value);
  const ifColourChange = (value: number | null): number => (run.colourChange ? Number(value) : 0);
  const counted = !run.colourChange && run.weighIn.parts !== null && run.deleted.sessions === 0;
  const ifCounted = (value: number | boolean | null): number =>
    counted && costs.total !== null ? Number(value) : 0;
  const coaters = run.sessions.filter(({ id }) => rack.sessions[id]?.efficiencyPct !== null);
  return {
    job: run.job,
    powder: run.powder,
    recipe: recipeOf(run),
    currency: costs.currency,
    sound: plausible && !incomplete && !atMost,
    coaters: coaters.map(({ gun }) => gun.id),
    shared: rack.shared,
    powderKg,
    cost: costs.total ?? 0,
    costed: Number(costs.total !== null),
    needsWeight: Number(run.endedAt !== null && lacksWeight(rack)),
    areaCost: ifArea(costs.total),
    areaM2: ifArea(coatedAreaM2(run.weighIn)),
    areaAtLeast: ifArea(incomplete || costs.unpriced),
    colourChange: ifColourChange(1),
    colourChangeMs: ifColourChange(spanMs),
    colourChangeKg: ifColourChange(powderKg),
    colourChangeCost: ifColourChange(costs.total),
    goodParts: rack.goodParts ?? 0,
    costedParts: ifCounted(rack.goodParts),
    partsCost: ifCounted(costs.total),
    partsAtLeast: Number(counted && (incomplete || costs.unpriced)),
    weighedKg: ifWeighed(sprayedKg),
    weighedCost: ifWeighed(priced(sprayedKg, run.prices.powderPerKg)),
    onPartsKg,
    // A reclaim that is too large counts only up to the overspray.
    reclaimedKg: ifWeighed(Math.min(reclaimedKg ?? 0, sprayedKg - onPartsKg)),
    lostKg: ifWeighed(rack.lostKg),
    lostCost: ifWeighed(rack.lostCost),
    weighed: ifWeighed(true),
    estimate: ifWeighed(rack.estimate),
    atMost: ifWeighed(atMost),
    doubtful: ifWeighed(!plausible),
    noReclaim: ifWeighed(reclaimedKg === null),
    unpriced: ifWeighed(run.prices.powderPerKg === null),
  };
}
