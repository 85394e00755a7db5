import { costFigure, type Total } from "@/components/runs/totals-view";
import type { Wording } from "@/components/wording";
import type { SharePart } from "@/design-system";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import { roundHalfUp } from "@/domain/units/rounding";

type TimeView = { stats: Total[]; parts: SharePart[] };

/** Summed over guns, so that it is not taken for the time on the clock. */
function gunTime(ms: number, { t, format }: Wording): string {
  const [unit, minutes] =
    ms < 3_600_000 ? (["gunMinutes", 1] as const) : (["gunHours", 60] as const);
  const count = roundHalfUp(ms / 60_000 / minutes, 1);
  return t(`efficiency.${unit}`, { count, time: format.number(count, 1) });
}

/** How long a run took, what that time was spent on, and what an hour of it costs. */
export function timeView(run: RunRecord, wording: Wording): TimeView {
  const { t, format } = wording;
  const usage = runUsage(run);
  const count = run.sessions.filter((session) => !session.didNotSpray).length;
  const part = (name: "spraying" | "idle" | "missing", tone: SharePart["tone"]): SharePart => ({
    label: t(`runs.summary.${name}`),
    tone,
    amount: usage[`${name}Ms`],
    value: count > 1 ? gunTime(usage[`${name}Ms`], wording) : format.duration(usage[`${name}Ms`]),
  });
  return {
    stats: [
      { label: t("runs.summary.duration"), value: format.duration(usage.spanMs) },
      { label: t("runs.totals.perHour"), ...costFigure(usage.costPerHour, usage, wording) },
    ],
    parts: [
      part("spraying", "powder"),
      part("idle", "neutral"),
      ...(usage.missingMs > 0 ? [part("missing", "loss")] : []),
    ],
  };
}
