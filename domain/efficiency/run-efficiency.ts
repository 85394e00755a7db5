import { cappedPct, quotient, sumOf } from "@/core/numbers";
import { priced } from "@/domain/costs/costs";
import { coatedAreaM2, filmMassKg, meanFilmUm, rackDepositKg } from "@/domain/efficiency/deposit";
import {
  balanceProblem,
  type WeighInProblem,
  weighInProblems,
} from "@/domain/efficiency/weigh-in-problems";
import { isUnaccountedFor, runUsage, sessionUsage } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { quantitiesOf } from "@/domain/samples/tally";

/** One gun's part of the rack. All blank for an unticked gun, or one without powder. */
type SessionEfficiency = {
  /** What it aimed at the rack: 0 when unticked. */
  sprayedKg: number;
  depositedKg: number | null;
  /** Its share of what was typed, true or not. */
  reclaimedKg: number | null;
  efficiencyPct: number | null;
  shared: boolean;
};

/** Metric, unrounded, and in the run's currency. Blank is never 0. */
export type RunEfficiency = {
  /** By the guns that coated the rack. */
  sprayedKg: number;
  depositedKg: number | null;
  /** As weighed, if that can be true; otherwise the overspray × the recovery share. */
  reclaimedKg: number | null;
  /** The reclaim comes from the recovery share, not from a scale. */
  reclaimEstimated: boolean;
  /** First pass. */
  efficiencyPct: number | null;
  /** With reclaim. */
  utilisationPct: number | null;
  /** While the reclaim is unknown, this is all the overspray. */
  lostKg: number | null;
  lostCost: number | null;
  /** What the reclaim is worth, as new. */
  credit: number | null;
  /** The three costs less the credit; blank without one. */
  netCost: number | null;
  netCostPerPart: number | null;
  /** Parts less rejects; blank when there are none, or a session was deleted. */
  goodParts: number | null;
  costPerPart: number | null;
  costPerM2: number | null;
  filmUm: number | null;
  /** The powder in the film above its target; 0 at or under it. */
  excessKg: number | null;
  excessCost: number | null;
  /** The deposit comes from film thickness, not from a scale. */
  estimate: boolean;
  /** One weight stands for several guns. */
  shared: boolean;
  /** Powder went unrecorded, so the true efficiency is no higher. */
  atMost: boolean;
  /** More was deposited than sprayed, and the efficiency is capped. */
  over100: boolean;
  /** It has an efficiency, and its weights can all be true. */
  plausible: boolean;
  problems: readonly WeighInProblem[];
  sessions: Readonly<Record<number, SessionEfficiency>>;
};

const aimedKg = (session: SessionRecord): number =>
  session.coated ? quantitiesOf(session.tally).powderKg : 0;

const shareOf = (kg: number | null, share: number | null): number | null =>
  kg === null || share === null ? null : kg * share;

const remainder = (kg: number | null, lessKg: number | null): number | null =>
  kg === null || lessKg === null ? null : Math.max(0, kg - lessKg);

const hidesPowder = (run: RunRecord, session: SessionRecord): boolean =>
  isUnaccountedFor(session) || (session.coated && sessionUsage(run, session).incomplete);

type PerPartFigures = Pick<
  RunEfficiency,
  "goodParts" | "costPerPart" | "costPerM2" | "filmUm" | "excessKg" | "excessCost"
>;

function perPartFigures(run: RunRecord, totalCost: number | null): PerPartFigures {
  // What is left after a deletion did not coat these parts alone.
  const weighIn = run.deleted.sessions > 0 ? { ...run.weighIn, parts: null } : run.weighIn;
  const depositedKg = rackDepositKg(weighIn);
  const goodParts = (weighIn.parts ?? 0) - (weighIn.rejects ?? 0);
  const filmUm = meanFilmUm(weighIn, depositedKg);
  const excessKg =
    filmUm === null ? null : remainder(depositedKg, filmMassKg(weighIn, weighIn.targetFilmUm));
  return {
    goodParts: goodParts > 0 ? goodParts : null,
    costPerPart: quotient(totalCost, goodParts),
    costPerM2: quotient(totalCost, coatedAreaM2(weighIn)),
    filmUm,
    excessKg,
    excessCost: priced(excessKg, run.prices.powderPerKg),
  };
}

/** A colour change coats nothing. What was typed on it stays stored, in case it is a rack after all. */
const coatingNothing = (run: RunRecord): RunRecord => ({
  ...run,
  weighIn: BLANK_WEIGH_IN,
  sessions: run.sessions.map((session) => ({ ...session, coated: false })),
});

export function runEfficiency(recorded: RunRecord): RunEfficiency {
  const run = recorded.colourChange ? coatingNothing(recorded) : recorded;
  const { weighIn, deleted, prices } = run;
  const usage = runUsage(run);
  const sprayedKg = sumOf(run.sessions, aimedKg);
  // Deleted powder stays in the divisor, so that the other guns keep their shares.
  const rackSprayedKg = sprayedKg + deleted.coatedKg;
  const rackKg = rackDepositKg(weighIn);
  const keptShare = quotient(sprayedKg, rackSprayedKg) ?? 1;
  const depositedKg = shareOf(rackKg, keptShare);
  const efficiencyPct = cappedPct(depositedKg, sprayedKg);
  const imbalance = balanceProblem(weighIn, rackSprayedKg);
  const over100 = imbalance?.kind === "depositAboveSprayed";
  const weighedReclaimKg = imbalance ? null : shareOf(weighIn.reclaimedKg, keptShare);
  const oversprayKg = efficiencyPct === null || over100 ? null : remainder(sprayedKg, depositedKg);
  const reclaimedKg = weighedReclaimKg ?? shareOf(oversprayKg, quotient(prices.recoveryPct, 100));
  const credit = priced(reclaimedKg, prices.powderPerKg);
  const netCost = remainder(usage.costs.total, credit);
  const perPart = perPartFigures(run, usage.costs.total);
  const lostKg = remainder(sprayedKg - (reclaimedKg ?? 0), depositedKg);
  const coaters = run.sessions.filter((session) => aimedKg(session) > 0).length;
  const shared = efficiencyPct !== null && (coaters > 1 || deleted.coatedKg > 0);
  const problems = weighInProblems(weighIn, rackSprayedKg);

  function sessionEfficiency(session: SessionRecord): SessionEfficiency {
    const ownKg = aimedKg(session);
    const share = ownKg > 0 ? ownKg / rackSprayedKg : null;
    return {
      sprayedKg: ownKg,
      depositedKg: shareOf(rackKg, share),
      reclaimedKg: shareOf(weighIn.reclaimedKg, share),
      efficiencyPct: share === null ? null : efficiencyPct,
      shared: shared && share !== null,
    };
  }

  return {
    sprayedKg,
    depositedKg,
    reclaimedKg,
    reclaimEstimated: reclaimedKg !== null && reclaimedKg > 0 && weighedReclaimKg === null,
    efficiencyPct,
    utilisationPct: cappedPct(depositedKg, remainder(sprayedKg, reclaimedKg)),
    lostKg,
    lostCost: priced(lostKg, prices.powderPerKg),
    credit,
    netCost,
    netCostPerPart: quotient(netCost, perPart.goodParts),
    ...perPart,
    estimate: weighIn.method === "film" && depositedKg !== null,
    shared,
    atMost: deleted.hidPowder || run.sessions.some((session) => hidesPowder(run, session)),
    over100,
    plausible:
      efficiencyPct !== null && problems.every(({ kind }) => kind === "moreRejectsThanParts"),
    problems,
    sessions: Object.fromEntries(run.sessions.map((one) => [one.id, sessionEfficiency(one)])),
  };
}

/** What the session meant to a weighed rack stays on record, so that the other guns' figures do not move. */
export function withoutSession(run: RunRecord, session: SessionRecord): RunRecord {
  const { sessions, coatedKg, hidPowder } = run.deleted;
  const weighed = (rackDepositKg(run.weighIn) ?? run.weighIn.reclaimedKg) !== null;
  return {
    ...run,
    deleted: {
      sessions: sessions + 1,
      coatedKg: coatedKg + (weighed ? aimedKg(session) : 0),
      hidPowder: hidPowder || (weighed && hidesPowder(run, session)),
    },
    sessions: run.sessions.filter((other) => other.id !== session.id),
  };
}
