import { type ReactNode, useState } from "react";
import { useWording } from "@/components/wording";
import type { Stretch } from "@/domain/held/unassigned";
import { planAfter, type RackPlan } from "@/domain/jobs/rack-plan";
import type { RunRecord } from "@/domain/runs/run";
import { useJobs } from "@/screens/jobs/use-jobs";
import { MendSheet } from "@/screens/mending/mend-sheet";
import { RackPlanRow } from "@/screens/racks/rack-plan-row";

type Props = {
  stretch: Stretch;
  /** The run before it, whose job and powder a timely Start would have proposed. */
  earlier: RunRecord | null;
  place: string;
  onClose(): void;
};

export function ClaimSheet({ stretch, earlier, ...sheet }: Props): ReactNode {
  const { t, format } = useWording();
  const [changed, change] = useState<RackPlan | null>(null);
  const proposed = planAfter(earlier, useJobs());
  const plan = changed ?? proposed;
  const time = format.timeRange(stretch.startedAt, stretch.endedAt);
  return (
    <MendSheet
      {...sheet}
      title={t("unassigned.claim.action")}
      confirmLabel={t("unassigned.claim.confirm")}
      doneText={t("unassigned.claim.done", { time })}
      workKey={["claim", stretch, plan]}
      work={(mender) => mender.claim({ ...stretch, ...plan })}
    >
      <RackPlanRow rack={{ plan, change, last: earlier }} />
    </MendSheet>
  );
}
