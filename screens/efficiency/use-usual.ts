import { useStoredQuery } from "@/composition/react";
import { readUsual, type Usual } from "@/domain/analysis/usual";
import type { RunRecord } from "@/domain/runs/run";

/** What this run's job was like before it; blank without a job, or with too few racks. */
export function useUsual({ job, endedAt }: RunRecord, enabled = true): Usual | null {
  const { data } = useStoredQuery(
    ["usual", job?.id, endedAt],
    async ({ analysis }) => job && readUsual(analysis, job.id, endedAt),
    { enabled: enabled && job !== null && endedAt !== null },
  );
  return data ?? null;
}
