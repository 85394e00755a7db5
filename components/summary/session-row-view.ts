import type { StateMark } from "@/components/runs/totals-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { quotient } from "@/core/numbers";
import { runUsage, sessionUsage } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";

export type SessionRowView = {
  session: SessionRecord;
  /** Blank for a completed session with nothing to remark on. */
  state: StateMark | null;
  /** "0.50 kg · €5.01" */
  figures: string;
  /** "Matte black · 33.3% share · €72.14/h" */
  detail: string;
  share: number | null;
};

function stateOf(
  session: SessionRecord,
  missingMs: number,
  silent: readonly string[],
  wording: Wording,
): StateMark | null {
  const { t, format } = wording;
  switch (session.state) {
    case "recording":
      return silent.includes(session.gun.id)
        ? { label: t("runs.state.noData"), icon: "link-off", tone: "loss" }
        : { label: t("runs.state.recording"), icon: "fiber-manual-record", tone: "efficiency" };
    case "interrupted":
      return { label: t("runs.state.interrupted"), icon: "pause-circle", tone: "loss" };
    case "notRecorded":
      return {
        label: t("runs.state.notRecorded"),
        icon: "link-off",
        tone: session.didNotSpray ? "muted" : "loss",
      };
    case "completed": {
      if (missingMs < 1000) return null;
      const time = format.duration(missingMs);
      return { label: t("runs.gun.missing", { time }), icon: "link-off", tone: "loss" };
    }
  }
}

function recipeOf({ state, recipe }: SessionRecord, { t }: Wording): string | null {
  if (state !== "completed") return null;
  return recipe === "mixed" ? t("runs.gun.mixed") : (recipe?.name ?? t("runs.gun.noRecipe"));
}

export function sessionRows(
  run: RunRecord,
  wording: Wording,
  silent: readonly string[] = [],
): SessionRowView[] {
  const { t, format } = wording;
  const allKg = runUsage(run).powderKg;
  return run.sessions.map((session) => {
    const { costs, costPerHour, powderKg, missingMs, incomplete } = sessionUsage(run, session);
    const share = run.sessions.length > 1 ? quotient(powderKg, allKg) : null;
    const money = (amount: number, bounded: boolean): string =>
      format.atLeast(format.money(amount, costs.currency), bounded || costs.unpriced);
    return {
      session,
      share,
      state: stateOf(session, missingMs, silent, wording),
      figures: dotted(
        format.amount("mass", powderKg),
        costs.total !== null && money(costs.total, incomplete),
      ),
      detail: dotted(
        recipeOf(session, wording),
        session.flowFactor !== 1 &&
          t("bagTest.ofSession", { factor: format.figure("count", session.flowFactor, 2).value }),
        share !== null && t("runs.gun.share", { share: format.amount("percent", share * 100) }),
        // A gun's rate is over its counted time, so a gap does not lower it.
        share !== null &&
          costPerHour !== null &&
          t("runs.gun.perHour", { cost: money(costPerHour, false) }),
      ),
    };
  });
}
