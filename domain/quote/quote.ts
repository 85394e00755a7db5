import { cappedPct, quotient, sumOf } from "@/core/numbers";
import { type Costs, costsOf } from "@/domain/costs/costs";
import type { Prices } from "@/domain/costs/prices";
import { filmMassKg } from "@/domain/efficiency/deposit";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import type { Quantities } from "@/domain/samples/tally";

/** What some runs used, together. */
export type Experience = Quantities & {
  runs: number;
  parts: number;
  goodParts: number;
  firstPassPct: number | null;
  /** Of the powder, over the runs whose reclaim is known. */
  reclaimShare: number | null;
};

/** What one good part takes. */
export type PartNeeds = Quantities & Pick<Experience, "reclaimShare">;

export type NewPart = Record<"areaM2" | "filmUm" | "densityGcm3" | "firstPassPct", number>;

export type QuoteLine = Quantities & { costs: Costs };

export type Quote = {
  withoutReclaim: QuoteLine;
  /** Blank where the reclaim is unknown, or the powder is sprayed to waste. */
  withReclaim: QuoteLine | null;
  /** In neither of the others, since they do not grow with the order. */
  colourChanges: QuoteLine | null;
};

/** All that it used was recorded, and what was typed about it can be true. */
export function isTrusted(run: RunRecord): boolean {
  const { problems, atMost } = runEfficiency(run);
  return problems.length === 0 && !atMost && !runUsage(run).incomplete && !run.deleted.sessions;
}

/** It needs no weight: the powder for each good part follows from the count. */
export const isQuotable = (run: RunRecord): boolean =>
  !run.colourChange && !!run.weighIn.parts && runUsage(run).powderKg > 0 && isTrusted(run);

export function experienceOf(runs: readonly RunRecord[]): Experience {
  const all = runs.map((run) => ({ ...run.weighIn, ...runUsage(run), rack: runEfficiency(run) }));
  const weighed = all.filter(({ rack }) => rack.efficiencyPct !== null);
  const reclaiming = all.filter(({ rack }) => rack.reclaimedKg !== null);
  return {
    runs: runs.length,
    powderKg: sumOf(all, (one) => one.powderKg),
    airM3: sumOf(all, (one) => one.airM3),
    energyKWh: sumOf(all, (one) => one.energyKWh),
    parts: sumOf(all, (one) => one.parts ?? 0),
    goodParts: sumOf(all, ({ rack }) => rack.goodParts ?? 0),
    firstPassPct: cappedPct(
      sumOf(weighed, ({ rack }) => rack.depositedKg ?? 0),
      sumOf(weighed, ({ rack }) => rack.sprayedKg),
    ),
    reclaimShare: quotient(
      sumOf(reclaiming, ({ rack }) => rack.reclaimedKg ?? 0),
      sumOf(reclaiming, (one) => one.powderKg),
    ),
  };
}

const scaled = ({ powderKg, airM3, energyKWh }: Quantities, by: number): Quantities => ({
  powderKg: powderKg * by,
  airM3: airM3 * by,
  energyKWh: energyKWh * by,
});

/** At the racks' own rate of rejects. */
export const needsOfKnownPart = (racks: Experience): PartNeeds | null =>
  racks.goodParts > 0
    ? { ...scaled(racks, 1 / racks.goodParts), reclaimShare: racks.reclaimShare }
    : null;

/** Air and energy follow the powder as they do in the shop, and so does the reclaim, unless its share is set. */
export function needsOfNewPart(
  part: NewPart,
  shop: Experience,
  recoveryPct: number | null = null,
): PartNeeds {
  const filmKg = filmMassKg({ ...BLANK_WEIGH_IN, ...part, parts: 1 }, part.filmUm) ?? 0;
  const powderKg = filmKg / (part.firstPassPct / 100);
  const recovered =
    quotient(recoveryPct, 100 * 100) ??
    quotient(shop.reclaimShare, 100 - (shop.firstPassPct ?? 100));
  return {
    ...scaled(shop, quotient(powderKg, shop.powderKg) ?? 0),
    powderKg,
    reclaimShare: recovered === null ? null : Math.min(recovered, 0.01) * (100 - part.firstPassPct),
  };
}

export type Order = { parts: number; colourChanges: number; prices: Prices };

/** `changes` are past colour changes, whose mean the order's will take. */
export function quoteFor(order: Order, needs: PartNeeds, changes: Experience): Quote {
  const line = (used: Quantities): QuoteLine => ({ ...used, costs: costsOf(used, order.prices) });
  const used = scaled(needs, order.parts);
  const { reclaimShare } = needs;
  const changeShare = quotient(order.colourChanges, changes.runs);
  return {
    withoutReclaim: line(used),
    withReclaim:
      reclaimShare === null || order.prices.recoveryPct === 0
        ? null
        : line({ ...used, powderKg: used.powderKg * (1 - reclaimShare) }),
    colourChanges: changeShare ? line(scaled(changes, changeShare)) : null,
  };
}
