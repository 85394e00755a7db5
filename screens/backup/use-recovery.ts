import type { ReactNode } from "react";
import { repairNotice, restoreQuestion } from "@/components/backup/backup-view";
import { useWording } from "@/components/wording";
import { useConfirm, useToaster } from "@/design-system";
import type { Recovery } from "@/domain/backup/backups";
import { useLongTask } from "@/screens/backup/use-long-task";

/** `start` resolves to whether the records were replaced. */
type Flow = { sheet: ReactNode; start(): Promise<boolean> };

export function useRestore(recovery: Recovery): Flow {
  const wording = useWording();
  const { t } = wording;
  const confirm = useConfirm();
  const toast = useToaster();
  const { sheet, run } = useLongTask({
    working: t("backup.restore.reading"),
    failed: t("backup.restore.failed"),
  });
  return {
    sheet,
    start: () =>
      run(async (effort) => {
        await recovery.restore({
          ...effort,
          confirm: (preview) => confirm(restoreQuestion(preview, wording)),
        });
        toast(t("backup.restore.done"));
      }),
  };
}

export function useRepair(recovery: Recovery): Flow {
  const wording = useWording();
  const { t } = wording;
  const confirm = useConfirm();
  const { sheet, run } = useLongTask({
    working: t("backup.repair.working"),
    failed: t("backup.repair.failed"),
  });
  const question = {
    title: t("backup.repair.title"),
    message: t("backup.repair.body"),
    confirmLabel: t("backup.repair.confirm"),
    cancelLabel: t("common.cancel"),
  };
  return {
    sheet,
    start: async () =>
      (await confirm(question)) &&
      run(async (effort) => {
        const report = await recovery.repair(effort);
        await confirm({ ...repairNotice(report, wording), confirmLabel: t("common.done") });
      }),
  };
}
