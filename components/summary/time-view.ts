import { costFigure, type Total } from "@/components/runs/totals-view";
import type { Wording } from "@/components/wording";
import type { SharePart } from "@/design-system";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

type TimeView = { stats: Total[]; parts: SharePart[]; notes: string[] };

/** How long a run took, what that time was spent on, and what an hour of it costs. */
export function timeView(run: RunRecord, wording: Wording): TimeView {
  const { t, format } = wording;
  const usage = runUsage(run);
  const count = run.sessions.filter((session) => !session.didNotSpray).length;
  const part = (name: "spraying" | "idle" | "missing", tone: SharePart["tone"]): SharePart => ({
    label: t(`runs.summary.${name}`),
    tone,
    amount: usage[`${name}Ms`],
    value: format.duration(usage[`${name}Ms`]),
  });
  return {
    stats: [
      { label: t("runs.summary.duration"), value: format.duration(usage.spanMs) },
      { label: t("runs.totals.perHour"), ...costFigure(usage.costPerHour, usage, wording) },
    ],
    parts: [part("spraying", "powder"), part("idle", "neutral"), part("missing", "loss")],
    notes: count > 1 ? [t("runs.summary.summedOver", { count })] : [],
  };
}
