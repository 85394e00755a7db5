import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import type { Job, JobList } from "@/domain/jobs/job";

export type KnownJobs = Pick<JobList, "find" | "named"> & { all: readonly Job[] };

/** The jobs to draw from: a new object after each change, so that nothing looked up in it goes stale. */
export function useJobs(): KnownJobs {
  const { jobs } = useWorkspace();
  return { all: useSignal(jobs), find: jobs.find, named: jobs.named };
}
