import { type ReactNode, useState } from "react";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { ActionButton, AppText, Pinned, Row } from "@/design-system";
import { BackupSheet } from "@/screens/backup/backup-sheet";
import { useBackupStatus } from "@/screens/backup/use-back-up";

/** One quiet line, once a month's runs are in no backup. */
export function BackupReminder(): ReactNode {
  const { t, format } = useWording();
  const { isDemo } = useWorkspace();
  const status = useBackupStatus().data;
  const [backingUp, setBackingUp] = useState(false);
  const since = !isDemo && status?.isDue ? status.unsavedSince : null;
  return (
    <>
      {since !== null && (
        <Pinned>
          <Row>
            <AppText grow variant="caption" tone="muted">
              {t("backup.reminder", { date: format.instant("date", since) })}
            </AppText>
            <ActionButton
              compact
              variant="quiet"
              label={t("backup.backUp")}
              onPress={() => setBackingUp(true)}
            />
          </Row>
        </Pinned>
      )}
      {backingUp && <BackupSheet onClose={() => setBackingUp(false)} />}
    </>
  );
}
