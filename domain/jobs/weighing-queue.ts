import { rackDepositKg } from "@/domain/efficiency/deposit";
import { JOB_FIGURES, type Job } from "@/domain/jobs/job";
import type { RunRecord } from "@/domain/runs/run";

/** A rack may wait over a weekend. Older ones have left the shop, and are weighed from History. */
export const QUEUE_REACH_MS = 3 * 86_400_000;

export type WaitingRack = Pick<RunRecord, "id" | "job" | "rack" | "startedAt">;

/** The rack with all that is known of its job filled in. `racks` are the job's latest, newest first. */
export function withJobKnowledge(
  run: RunRecord,
  job: Job | undefined,
  racks: readonly RunRecord[],
): RunRecord {
  const weighIn = { ...run.weighIn };
  for (const figure of JOB_FIGURES) weighIn[figure] ??= job?.[figure] ?? null;
  const weighed = racks.find((one) => rackDepositKg(one.weighIn) !== null)?.weighIn;
  if (weighed && rackDepositKg(weighIn) === null) {
    weighIn.parts ??= weighed.parts;
    if (weighIn.beforeKg === null) weighIn.method = weighed.method;
  }
  return { ...run, weighIn };
}
