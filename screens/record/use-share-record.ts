import { recordPaper } from "@/components/record/record-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import type { RunFilter } from "@/domain/history/history-filter";
import { readLatestRuns } from "@/domain/history/read-runs";
import { RECORD_MAX_RACKS } from "@/domain/record/process-record";
import { useSharePaper } from "@/screens/hooks/use-share-paper";

/** Shares the process record of the runs that a filter admits. */
export function useShareRecord(): { busy: boolean; share(filter: RunFilter): void } {
  const wording = useWording();
  const { history, readRecord } = useWorkspace();
  const { busy, share } = useSharePaper("record");
  return {
    busy,
    share: (filter) =>
      share(async (madeAt) => {
        const runs = await readLatestRuns(history, filter, RECORD_MAX_RACKS);
        runs.sort((a, b) => a.streamAt - b.streamAt);
        return recordPaper(await readRecord(runs), madeAt, wording);
      }),
  };
}
