import { quotient, sumOf } from "@/core/numbers";
import { groupBy } from "@/domain/analysis/grouping";
import type { TRIAL_SUMS, TrialFacts } from "@/domain/analysis/run-facts";
import {
  ALPHA,
  moreToTell,
  passingHolm,
  type Scatter,
  scatterOf,
  welchP,
} from "@/domain/analysis/welch";
import { MIXED } from "@/domain/runs/run-settings";

export const RACKS_NEEDED = 3;
/** Points of rejects that better settings may add. */
const REJECTS_TOLERATED = 2;
/** A difference that takes more racks than this on each side is too small to chase. */
const LONGEST_TRIAL = 40;
const NOISE = 1e-9;

/** Settings that take part, with their sound racks. */
export type Contender = {
  settings: string;
  scatter: Scatter;
  powderKg: number;
  efficiencyPct: number;
  rejectsPct: number;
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
    rejectsPct: 100 * (quotient(sum("rejects"), sum("parts")) ?? 0),
    filmUnderTarget: sum("filmKg") < sum("targetKg") * (1 - NOISE),
  };
}

function winOf(pair: Pair): Win {
  const { better, worse } = pair;
  const share = 1 - worse.efficiencyPct / better.efficiencyPct;
  const rejects = better.rejectsPct - worse.rejectsPct > REJECTS_TOLERATED + NOISE;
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

/** About how many more racks would settle an unclear comparison; blank if no fair number would. */
export function racksToTell(saving: Saving): number | null {
  if (saving.verdict !== "unclear") return null;
  const { closest, contenders } = saving;
  const pairs = (contenders.length * (contenders.length - 1)) / 2;
  return moreToTell(closest.better.scatter, closest.worse.scatter, ALPHA / pairs, LONGEST_TRIAL);
}
