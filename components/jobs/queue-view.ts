import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { WaitingRack } from "@/domain/jobs/weighing-queue";

/** "Garden gates, rack 3"; without a job, when it began. */
export const rackName = ({ job, rack, startedAt }: WaitingRack, { t, format }: Wording): string =>
  job && rack !== null
    ? t("jobs.rackOfJob", { job: job.name, number: String(rack) })
    : t("jobs.rackAt", { time: format.instant("dayTime", startedAt) });

/** With its day, since the queue reaches over several. */
export const waitingRackText = (rack: WaitingRack, wording: Wording): string =>
  dotted(rackName(rack, wording), rack.job && wording.format.instant("dayTime", rack.startedAt));
