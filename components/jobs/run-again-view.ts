import { placeInJob } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { BatchAction } from "@/domain/batch/plan";
import type { JobSettings } from "@/domain/jobs/run-again";

/** An ordinary batch, under "Run again · Rack 12 · 3 Dec 2026". */
export function runAgainAction({ setpoints, from }: JobSettings, wording: Wording): BatchAction {
  const date = wording.format.instant("date", from.startedAt);
  const label = dotted(wording.t("jobs.runAgain.label"), placeInJob(from, wording), date);
  return { kind: "each", label, setpoints };
}
