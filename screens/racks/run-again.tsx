import type { ReactNode } from "react";
import { useGunStates } from "@/components/guns/use-gun-states";
import { runAgainAction } from "@/components/jobs/run-again-view";
import { useWording } from "@/components/wording";
import { useStoredQuery, useWorkspace } from "@/composition/react";
import type { Workspace } from "@/composition/workspace";
import { Chip, IconButton } from "@/design-system";
import { sameLinkAndSetpoints } from "@/domain/batch/gun-states";
import type { BatchAction } from "@/domain/batch/plan";
import { countDiffering, type JobSettings, settingsToRepeat } from "@/domain/jobs/run-again";
import { useGuns } from "@/screens/groups/use-members";
import { useJobs } from "@/screens/jobs/use-jobs";

const readSettings = async (
  { racks }: Workspace,
  jobId: string | undefined,
  serials: readonly string[],
): Promise<JobSettings | null> =>
  jobId === undefined ? null : settingsToRepeat(await racks.ofJob(jobId), serials);

type Props = {
  job: string;
  serials: readonly string[];
  iconOnly?: boolean;
  onPreview(action: BatchAction): void;
};

/** Shows while guns hold other setpoints than on the job's last good rack. */
export function RunAgainChip({ job, serials, iconOnly, onPreview }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const jobId = useJobs().named(job)?.id;
  const settings = useStoredQuery(["jobSettings", jobId, serials], (workspace) =>
    readSettings(workspace, jobId, serials),
  ).data;
  const states = useGunStates(useGuns(serials), sameLinkAndSetpoints);
  const count = settings ? countDiffering(settings, serials, states) : 0;
  if (!settings || count === 0) return null;
  const onPress = (): void => onPreview(runAgainAction(settings, wording));
  return iconOnly ? (
    <IconButton
      booth
      variant="outline"
      icon="replay"
      label={t("jobs.runAgain.label")}
      onPress={onPress}
    />
  ) : (
    <Chip
      icon="replay"
      tone="powder"
      label={t("jobs.runAgain.differ", { count })}
      onPress={onPress}
    />
  );
}

/** For a job that was just picked: its setpoints as a batch, if any gun differs from them. */
export function useRunAgainOffer(
  serials: readonly string[],
): (job: string) => Promise<BatchAction | null> {
  const wording = useWording();
  const workspace = useWorkspace();
  return async (job) => {
    const jobId = workspace.jobs.named(job)?.id;
    const settings = await readSettings(workspace, jobId, serials).catch(() => null);
    const states = serials.map((serial) => workspace.fleet.gun(serial).state.get());
    if (!settings || countDiffering(settings, serials, states) === 0) return null;
    return runAgainAction(settings, wording);
  };
}
