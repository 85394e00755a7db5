import { quotient, sumOf } from "@/core/numbers";
import { groupBy } from "@/domain/analysis/grouping";
import type { TRIAL_SUMS, TrialFacts } from "@/domain/analysis/run-facts";
import {
  ALPHA,
  countToTell,
  passingHolm,
  type Scatter,
  scatterOf,
  welchP,
  widestGap,
} from "@/domain/analysis/welch";
import { MIXED } from "@/domain/runs/run-settings";

export const RACKS_NEEDED = 3;
/** Points of rejects that better settings may add. */
const REJECTS_TOLERATED = 2;
/** A difference that takes more racks than this on each side is too small to chase. */
const LONGEST_TRIAL = 40;
/** Points of first pass that are worth a trial, however alike the first racks look. */
const WORTHWHILE_GAP = 5;
const NOISE = 1e-9;

/** Settings that take part, with their sound racks. */
export type Contender = {
  settings: string;
  scatter: Scatter;
  powderKg: number;
  efficiencyPct: number;
  /** Blank where no parts were counted. */
  rejectsPct: number | null;
  filmUnderTarget: boolean;
};

type Pair = { better: Contender; worse: Contender; p: number };

/** `kg` is the `share` of the worse one's powder that it would have spared, before reclaim. */
export type Win = Pair & { share: number; kg: number; withheld: "rejects" | "film" | null };

export type Saving = { contenders: Contender[] } & (
  | { verdict: "tooFew" }
  | { verdict: "unclear"; closest: Pair }
  | { verdict: "worseParts"; wins: Win[] }
  | { verdict: "found"; wins: Win[]; kg: number }
);

function contenderOf(own: readonly [TrialFacts, ...TrialFacts[]]): Contender {
  const sum = (name: (typeof TRIAL_SUMS)[number] | "runs"): number =>
    sumOf(own, (one) => one[name]);
  return {
    settings: own[0].settings,
    scatter: scatterOf(sum("runs"), sum("passPct"), sum("passSquares")),
    powderKg: sum("weighedKg"),
    efficiencyPct: (100 * sum("onPartsKg")) / sum("weighedKg"),
    rejectsPct: quotient(100 * sum("rejects"), sum("parts")),
    filmUnderTarget: sum("filmKg") < sum("targetKg") * (1 - NOISE),
  };
}

function winOf(pair: Pair): Win {
  const { better, worse } = pair;
  const share = 1 - worse.efficiencyPct / better.efficiencyPct;
  const rejects = (better.rejectsPct ?? 0) - (worse.rejectsPct ?? 0) > REJECTS_TOLERATED + NOISE;
  const film = better.filmUnderTarget && !worse.filmUnderTarget;
  const withheld = rejects ? "rejects" : film ? "film" : null;
  return { ...pair, share, kg: worse.powderKg * share, withheld };
}

/** Each beaten one's best win that stands, or else its best that is withheld. */
function bestWins(pairs: readonly Pair[]): Win[] {
  const wins = passingHolm(pairs)
    // The test is on racks, and the saving on mass: one huge rack can set them at odds.
    .filter(({ better, worse }) => better.scatter.mean > worse.scatter.mean)
    .map(winOf)
    .filter(({ share }) => share > 0)
    .sort((a, b) => Number(a.withheld !== null) - Number(b.withheld !== null) || b.kg - a.kg);
  return groupBy(wins, (win) => win.worse).map(([best]) => best);
}

/** Judges the sound racks of one job. Contenders come best first. */
export function savingWithin(trials: readonly TrialFacts[]): Saving {
  const contenders = groupBy(trials, (trial) => trial.settings)
    .filter((own) => own[0].settings !== MIXED && sumOf(own, (one) => one.runs) >= RACKS_NEEDED)
    .map(contenderOf)
    .sort((a, b) => b.efficiencyPct - a.efficiencyPct);
  const pairs = contenders.flatMap((better, rank) =>
    contenders
      .slice(rank + 1)
      .map((worse) => ({ better, worse, p: welchP(better.scatter, worse.scatter) })),
  );
  const [closest] = pairs.sort((a, b) => a.p - b.p);
  if (!closest) return { contenders, verdict: "tooFew" };
  const wins = bestWins(pairs);
  if (wins.length === 0) return { contenders, verdict: "unclear", closest };
  const standing = wins.filter((win) => win.withheld === null);
  return standing.length === 0
    ? { contenders, verdict: "worseParts", wins }
    : { contenders, verdict: "found", wins, kg: sumOf(standing, (win) => win.kg) };
}

export type MoreRacks = { settings: string; racks: number }[];

/** What would settle an unclear comparison. Gaps are in points of first pass. */
export type NextStep =
  | { kind: "asItLooks" | "worthwhile"; gap: number; more: MoreRacks }
  | { kind: "none"; widestGap: number };

export function nextStepOf(saving: Saving): NextStep | null {
  if (saving.verdict !== "unclear") return null;
  const { better, worse } = saving.closest;
  const sides = [better.scatter, worse.scatter] as const;
  const alpha = ALPHA / ((saving.contenders.length * (saving.contenders.length - 1)) / 2);

  function trial(kind: "asItLooks" | "worthwhile", gap: number): NextStep | null {
    const each = countToTell(sides, { gap, alpha, most: LONGEST_TRIAL });
    if (each === null) return null;
    const more = [better, worse]
      .map(({ settings, scatter }) => ({ settings, racks: each - scatter.count }))
      .filter(({ racks }) => racks > 0);
    return { kind, gap, more };
  }

  const widest = widestGap(...sides);
  const step =
    trial("asItLooks", Math.abs(better.scatter.mean - worse.scatter.mean)) ??
    (widest > WORTHWHILE_GAP ? trial("worthwhile", WORTHWHILE_GAP) : null);
  return step ?? { kind: "none", widestGap: widest };
}
