import { standingMark } from "@/components/efficiency/standing-view";
import type { Figure, Wording } from "@/components/wording";
import type { Tone } from "@/design-system";
import { standingOf, type Usual } from "@/domain/analysis/usual";
import { type RunEfficiency, runEfficiency } from "@/domain/efficiency/run-efficiency";
import type { WeighInProblem } from "@/domain/efficiency/weigh-in-problems";
import type { RunRecord } from "@/domain/runs/run";

const MARKERS = ["estimate", "shared", "atMost", "over100"] as const;

export type HeadlineView = {
  figure: Figure;
  /** "at most", where data is missing. */
  bound: string | undefined;
  /** The figure with its bound: "at most 63.5%". */
  text: string;
  /** From 0 to 1, and blank without an efficiency. */
  level: number | null;
  /** By its job's usual. An impossible weight is drawn as a caution. */
  tone: Tone;
  /** "3.15 of 4.96 kg" */
  detail: string;
  /** The same on two lines, to stand beside the figure. */
  aside: string;
  /** One word for each reason to read the figure with care. */
  markers: string[];
  /** What cannot be true about the weigh-in, and what to check. */
  problems: string[];
};

function problemText(problem: WeighInProblem, estimate: boolean, { t, format }: Wording): string {
  if (!("sprayedKg" in problem)) return t(`efficiency.problem.${problem.kind}`);
  const sprayed = format.amount("mass", problem.sprayedKg);
  const deposited = format.amount("mass", problem.depositedKg);
  if (problem.kind === "depositAboveSprayed") {
    const key = estimate ? "filmAboveSprayed" : "depositAboveSprayed";
    return t(`efficiency.problem.${key}`, { deposited, sprayed });
  }
  const reclaimed = format.amount("mass", problem.reclaimedKg);
  return problem.depositedKg > 0
    ? t("efficiency.problem.reclaimAboveOverspray", { deposited, reclaimed, sprayed })
    : t("efficiency.problem.reclaimAboveSprayed", { reclaimed, sprayed });
}

function detailOf({ depositedKg, sprayedKg }: RunEfficiency, { t, format }: Wording): string {
  const sprayed = format.amount("mass", sprayedKg);
  if (depositedKg === null) return t("efficiency.unweighed", { sprayed });
  return t("efficiency.ofSprayed", {
    deposited: format.figure("mass", depositedKg).value,
    sprayed,
  });
}

/** A run's first-pass efficiency. Pass the run with the typed weigh-in for it to follow the typing. */
export function efficiencyHeadline(
  run: RunRecord,
  wording: Wording,
  usual: Usual | null = null,
): HeadlineView {
  const { t, format } = wording;
  const result = runEfficiency(run);
  const pct = result.efficiencyPct;
  const markers = pct === null ? [] : MARKERS.filter((marker) => result[marker]);
  const aside = detailOf(result, wording);
  return {
    figure: format.figure("percent", pct),
    bound: markers.includes("atMost") ? t("format.atMost") : undefined,
    text: format.atMost(format.amount("percent", pct), result.atMost),
    level: pct === null ? null : pct / 100,
    tone: pct === null || result.plausible ? standingMark(standingOf(run, usual)).tone : "powder",
    detail: aside.replace("\n", " "),
    aside,
    markers: markers.map((marker) => t(`efficiency.marker.${marker}`)),
    problems: result.problems.map((problem) => problemText(problem, result.estimate, wording)),
  };
}
