import { efficiencyHeadline } from "@/components/efficiency/headline-view";
import { runSubtitle, runTitle } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { sumOf } from "@/core/numbers";
import type { Mend } from "@/domain/mending/mender";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

export type RunLine = { key: string; title: string; detail: string; figures: string };

type MendView = {
  before: RunLine[];
  after: RunLine[];
  /** The powder that the mend takes from what is unassigned, or leaves there. */
  balance: string | null;
};

/** Under what the screens show of a mass. */
const NO_POWDER_KG = 0.0005;

export function runLine(run: RunRecord, wording: Wording): RunLine {
  const { t, format } = wording;
  const { powderKg, costs, incomplete } = runUsage(run);
  const efficiency = efficiencyHeadline(run, wording);
  const figures = [
    format.amount("mass", powderKg),
    format.atLeast(format.money(costs.total, costs.currency), incomplete || costs.unpriced),
    efficiency.level === null ? "" : t("runs.summary.efficiencyOf", { figure: efficiency.text }),
  ];
  return {
    key: String(run.streamAt),
    title: runTitle(run, wording),
    detail: runSubtitle(run, wording),
    figures: dotted(...figures.map(format.unbroken)),
  };
}

const powderOf = (runs: readonly RunRecord[]): number =>
  sumOf(runs, (run) => runUsage(run).powderKg);

function balanceOf({ before, after }: Mend, { t, format }: Wording): string | null {
  const gainKg = powderOf(after) - powderOf(before);
  if (before.length === 0 || Math.abs(gainKg) < NO_POWDER_KG) return null;
  const powder = format.amount("mass", Math.abs(gainKg));
  return t(gainKg > 0 ? "mending.takes" : "mending.releases", { powder });
}

export function mendView(mend: Mend, wording: Wording): MendView {
  return {
    before: mend.before.map((run) => runLine(run, wording)),
    after: mend.after.map((run) => runLine(run, wording)),
    balance: balanceOf(mend, wording),
  };
}
