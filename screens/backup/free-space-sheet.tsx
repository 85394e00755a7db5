import { startOfDay } from "date-fns/startOfDay";
import { subYears } from "date-fns/subYears";
import { type ReactNode, useState } from "react";
import { freeSpaceQuestion, lastBackupText, storageSize } from "@/components/backup/backup-view";
import { useWording } from "@/components/wording";
import { useServices, useWorkspace } from "@/composition/react";
import { ActionButton, AppText, DateField, Sheet, useConfirm, useToaster } from "@/design-system";
import { useBackUp, useBackupStatus } from "@/screens/backup/use-back-up";
import { useLongTask } from "@/screens/backup/use-long-task";

export function FreeSpaceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { clock, space } = useServices();
  const { runs } = useWorkspace();
  const confirm = useConfirm();
  const toast = useToaster();
  const [today] = useState(clock.now);
  const [before, setBefore] = useState(() => startOfDay(subYears(today, 1)).getTime());
  const status = useBackupStatus().data;
  const backUp = useBackUp();
  const removal = useLongTask({
    working: t("backup.space.working"),
    failed: t("backup.space.failed"),
  });

  async function remove(): Promise<void> {
    if (!status || !(await confirm(freeSpaceQuestion(before, status, wording)))) return;
    const done = await removal.run(async (effort) => {
      const { bytes } = await space.read();
      await runs.removeSamples(before, effort);
      const freed = Math.max(0, bytes - (await space.read()).bytes);
      toast(t("backup.space.done", { size: storageSize(freed, wording) }));
    });
    if (done) onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t("backup.space.free")}
      closeLabel={t("common.close")}
      footer={
        <>
          <ActionButton
            label={t("backup.space.backUpFirst")}
            onPress={() => backUp.start("full")}
          />
          <ActionButton variant="danger" label={t("backup.space.remove")} onPress={remove} />
        </>
      }
    >
      <DateField
        label={t("backup.space.before")}
        value={before}
        max={today}
        text={format.instant("date", before)}
        confirmLabel={t("common.done")}
        cancelLabel={t("common.cancel")}
        onChange={setBefore}
      />
      <AppText>{t("backup.space.body")}</AppText>
      {status && <AppText tone="muted">{lastBackupText(status, wording)}</AppText>}
      {backUp.sheet}
      {removal.sheet}
    </Sheet>
  );
}
