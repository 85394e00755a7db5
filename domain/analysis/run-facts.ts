import { quotient } from "@/core/numbers";
import type { NamedRef } from "@/domain/catalogue/entries";
import { priced } from "@/domain/costs/costs";
import type { Currency } from "@/domain/costs/prices";
import { coatedAreaM2, filmMassKg } from "@/domain/efficiency/deposit";
import { type RunEfficiency, runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage, sessionUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import { coatersOf, recipeOf, settingsKeyOf } from "@/domain/runs/run-settings";

/** What Analysis tells runs apart by. */
export type RunLabels = Pick<RunRecord, "job" | "powder"> & {
  /** The same for equal settings, or `MIXED`; empty where no gun coated a rack. */
  settings: string;
  /** The name that those settings went by. */
  recipe: NamedRef | null;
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
  ...["estimateKg", "doubtfulKg", "doubtfulOnPartsKg", "reclaimEstimated"],
  // `lostKg` and `lostCost` are of those with a known reclaim, and these of the others.
  ...["oversprayKg", "oversprayCost", "noReclaimKg"],
  // What the reclaim is worth: in all, and within `areaCost` and `partsCost`.
  ...["credit", "areaCredit", "partsCredit"],
  "costAtLeast",
] as const;

/** What comparisons add up. `filmKg` is the deposit of the racks that have a `targetKg`. */
export const TRIAL_SUMS = [
  ...["weighedKg", "onPartsKg", "passPct", "passSquares", "parts", "rejects", "filmKg", "targetKg"],
] as const;

export const STORED_SUMS = [...RUN_SUMS, ...TRIAL_SUMS, "idleShare"] as const;

type Sums<Names extends readonly string[]> = Record<Names[number], number>;
export type RunSums = Sums<typeof RUN_SUMS>;

/** The sound racks of one job on one set of settings. */
export type TrialFacts = Pick<RunLabels, "job" | "settings"> &
  Sums<typeof TRIAL_SUMS> & { runs: number };

export const RACK_FACTS = [
  ...["id", "endedAt", "powderKg", "passPct", "parts", "idleShare", "estimate"],
] as const;

/** One completed run, as far as it takes to set another beside it. */
export type RackFacts = Sums<typeof RACK_FACTS> & Pick<RunRecord, "lot"> & { settings: string };

/** One completed run, or the sum of those that agree in these labels. It ends with the last. */
export type RunFacts<Label extends keyof RunLabels = never> = Pick<RunLabels, Label | "currency"> &
  RunSums & { runs: number; endedAt: number };

/** `costedMs` is the counted time of the sessions that have a cost. */
export const GUN_SUMS = [
  ...["runs", "powderKg", "cost", "costedMs", "uncosted", "unpriced", "sprayingMs", "lowFlowMs"],
  // Of sessions that held one setpoint: their powder, and that setpoint × their spraying time.
  ...["steadyKg", "steadyPctMs"],
] as const;

/** A gun's part of one run, or the sum of those in one currency. */
export type GunFacts = Record<(typeof GUN_SUMS)[number], number> & {
  gun: NamedRef;
  currency: Currency;
};

export const lacksWeight = (run: Pick<RunEfficiency, "sprayedKg" | "depositedKg">): boolean =>
  run.sprayedKg > 0 && run.depositedKg === null;

export function gunFactsOf(run: RunRecord): GunFacts[] {
  const { unpriced } = runUsage(run).costs;
  return run.sessions.map((session) => {
    const { powderKg, countedMs, sprayingMs, costs } = sessionUsage(run, session);
    const setpointPct = run.colourChange ? 0 : (session.setpoints?.powderFlowPct ?? 0);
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
      sprayingMs,
      lowFlowMs: session.lowFlowMs,
      steadyKg: setpointPct > 0 ? powderKg : 0,
      steadyPctMs: setpointPct * sprayingMs,
    };
  });
}

/** The figures are those of the run's own summary. */
export function factsOf(run: RunRecord): RunLabels & Sums<typeof STORED_SUMS> {
  const { powderKg, costs, incomplete, spanMs, idleMs, countedMs } = runUsage(run);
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
  const ifReclaim = (known: boolean, value: number | null): number =>
    (reclaimedKg !== null) === known ? ifWeighed(value) : 0;
  const passPct = ifWeighed(rack.efficiencyPct);
  const parts = run.weighIn.parts ?? 0;
  const targetKg = rack.filmUm === null ? null : filmMassKg(run.weighIn, run.weighIn.targetFilmUm);
  return {
    job: run.job,
    powder: run.powder,
    settings: settingsKeyOf(run),
    recipe: recipeOf(run),
    currency: costs.currency,
    sound: plausible && !incomplete && !atMost,
    coaters: rack.efficiencyPct === null ? [] : coatersOf(run).map(({ gun }) => gun.id),
    shared: rack.shared,
    powderKg,
    cost: costs.total ?? 0,
    costed: Number(costs.total !== null),
    costAtLeast: Number(incomplete || costs.unpriced),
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
    reclaimedKg: ifWeighed(reclaimedKg),
    lostKg: ifReclaim(true, rack.lostKg),
    lostCost: ifReclaim(true, rack.lostCost),
    oversprayKg: ifReclaim(false, rack.lostKg),
    oversprayCost: ifReclaim(false, rack.lostCost),
    noReclaimKg: ifReclaim(false, sprayedKg),
    credit: rack.credit ?? 0,
    areaCredit: ifArea(rack.credit),
    partsCredit: ifCounted(rack.credit),
    weighed: ifWeighed(true),
    estimate: ifWeighed(rack.estimate),
    atMost: ifWeighed(atMost),
    doubtful: ifWeighed(!plausible),
    noReclaim: ifWeighed(reclaimedKg === null),
    unpriced: ifWeighed(run.prices.powderPerKg === null),
    reclaimEstimated: ifWeighed(rack.reclaimEstimated),
    estimateKg: rack.estimate ? ifWeighed(sprayedKg) : 0,
    doubtfulKg: plausible ? 0 : ifWeighed(sprayedKg),
    doubtfulOnPartsKg: plausible ? 0 : onPartsKg,
    passPct,
    passSquares: passPct ** 2,
    parts,
    rejects: Math.min(parts, run.weighIn.rejects ?? 0),
    filmKg: targetKg === null ? 0 : onPartsKg,
    targetKg: targetKg ?? 0,
    idleShare: quotient(idleMs, countedMs) ?? 0,
  };
}
