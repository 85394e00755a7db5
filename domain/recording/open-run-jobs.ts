import type { JobDetails, JobList, Jobs } from "@/domain/jobs/job";
import { followJob } from "@/domain/jobs/relabel";
import type { RackSource } from "@/domain/ports/rack-source";
import type { Recorder } from "@/domain/recording/recorder";
import type { RunEdit, RunRecord } from "@/domain/runs/run";

export type JobStore = JobList &
  Pick<Jobs, "remove"> & {
    /** Its runs take its name and customer, and the completed ones since `fromMs` then `correct`. */
    store(
      job: JobDetails,
      correct?: (run: RunRecord) => RunEdit,
      fromMs?: number | null,
    ): Promise<void>;
    /** Reads the jobs that stored runs have made or changed. */
    catchUp(): Promise<void>;
    /** Gives a deleted powder's runs and jobs to the one that now has its name. */
    followPowders(): Promise<void>;
  };

export function createJobs(stored: JobStore, recorder: Recorder): Jobs {
  const { store, catchUp, followPowders: _, ...list } = stored;
  return {
    ...list,
    async save(job, options) {
      await recorder.flush();
      await catchUp();
      const before = list.find(job.id) ?? job;
      const follow = (run: RunRecord): RunEdit => followJob(run, before, job);
      await store(job, options?.correctRuns ? follow : undefined, options?.fromMs);
      for (const { record } of recorder.openRuns.get()) {
        if (record.job?.id === job.id) recorder.amend(record.id, follow(record));
      }
    },
  };
}

/** Tells each open run the number that storage has given it. */
export async function numberOpenRacks(recorder: Recorder, racks: RackSource): Promise<void> {
  for (const { record } of recorder.openRuns.get()) {
    if (record.job === null && record.rack === null) continue;
    recorder.number(record.id, await racks.numberOf(record.id).catch(() => record.rack));
  }
}
