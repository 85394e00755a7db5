import { type ReactNode, useState } from "react";
import { lastBackupText, storageDetail, storageSize } from "@/components/backup/backup-view";
import { useWording } from "@/components/wording";
import { useServices, useStoredQuery, useWorkspace } from "@/composition/react";
import { ActionButton, AppText, ListRow, Panel, useToaster } from "@/design-system";
import { BackupSheet } from "@/screens/backup/backup-sheet";
import { DamagedFileRow } from "@/screens/backup/damaged-file-row";
import { FreeSpaceSheet } from "@/screens/backup/free-space-sheet";
import { useBackupStatus } from "@/screens/backup/use-back-up";
import { useRestore } from "@/screens/backup/use-recovery";
import { useStorageUsed } from "@/screens/backup/use-storage-used";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";

export function DataSection(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const services = useServices();
  const { isDemo } = useWorkspace();
  const toast = useToaster();
  const { attempt } = useAttempt();
  const { busy, askAndDelete } = useDeletion();
  const { data: used, refetch } = useStorageUsed();
  const growth = useStoredQuery(["growth"], services.space.bytesAMonth).data;
  const status = useBackupStatus().data;
  const restore = useRestore(services.backups);
  const [sheet, setSheet] = useState<"backup" | "space" | null>(null);
  const close = (): void => setSheet(null);

  async function erase(): Promise<void> {
    if (!(await attempt(services.checkDeleteAll))) return;
    const question = {
      title: t("settings.data.eraseTitle"),
      message: t("settings.data.eraseBody"),
      confirmLabel: t("settings.data.eraseConfirm"),
    };
    if (await askAndDelete(question, services.deleteAllData)) toast(t("settings.data.erased"));
  }

  return (
    <Panel label={t("settings.data.label")}>
      <AppText variant="caption">{t("settings.data.onlyHere")}</AppText>
      <ListRow
        icon="save-alt"
        title={t("backup.backUp")}
        detail={status && lastBackupText(status, wording)}
        onPress={() => setSheet("backup")}
      />
      <ListRow
        icon="settings-backup-restore"
        title={t("backup.restore.row")}
        onPress={restore.start}
      />
      <ListRow
        icon="storage"
        title={t("backup.space.used")}
        detail={storageDetail(growth, used?.sharedBytes, wording)}
        value={used && storageSize(used.bytes + used.sharedBytes, wording)}
      />
      {!isDemo && (
        <ListRow
          icon="cleaning-services"
          title={t("backup.space.free")}
          onPress={() => setSheet("space")}
        />
      )}
      {used?.damagedBytes ? <DamagedFileRow bytes={used.damagedBytes} onDeleted={refetch} /> : null}
      <ActionButton variant="danger" label={t("settings.data.erase")} busy={busy} onPress={erase} />
      {sheet === "backup" && <BackupSheet onClose={close} />}
      {sheet === "space" && <FreeSpaceSheet onClose={close} />}
      {restore.sheet}
    </Panel>
  );
}
