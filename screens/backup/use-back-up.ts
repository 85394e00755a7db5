import { type UseQueryResult, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useServices, useStoredQuery, useWorkspace } from "@/composition/react";
import type { BackupKind, BackupStatus } from "@/domain/backup/backups";
import { useLongTask } from "@/screens/backup/use-long-task";
import { useRemeasure } from "@/screens/backup/use-storage-used";
import { useShareAnchor } from "@/screens/hooks/use-share-anchor";

const STATUS = "backupStatus";

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useStoredQuery([STATUS], useServices().backups.status);
}

export function useBackUp(): { sheet: ReactNode; start(kind: BackupKind): Promise<boolean> } {
  const { t } = useWording();
  const { backups } = useServices();
  const { key } = useWorkspace();
  const cache = useQueryClient();
  const remeasure = useRemeasure();
  const anchor = useShareAnchor();
  const { sheet, run } = useLongTask({ working: t("backup.writing"), failed: t("backup.failed") });
  return {
    sheet,
    start: (kind) =>
      run(async (effort) => {
        await backups.backUp(kind, { ...effort, anchor }).finally(remeasure);
        await cache.invalidateQueries({ queryKey: [key, STATUS] });
      }),
  };
}
