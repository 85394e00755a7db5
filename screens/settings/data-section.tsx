import type { ReactNode } from "react";
import { storageSize } from "@/components/settings/settings-view";
import { useWording } from "@/components/wording";
import { useServices } from "@/composition/react";
import { ActionButton, AppText, ListRow, Panel, useToaster } from "@/design-system";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";
import { showTab, useAppNavigation } from "@/screens/routes";
import { useStorageUsed } from "@/screens/settings/use-storage-used";

export function DataSection(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const services = useServices();
  const navigation = useAppNavigation();
  const toast = useToaster();
  const { attempt } = useAttempt();
  const { busy, askAndDelete } = useDeletion();
  const storage = useStorageUsed();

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
        icon="storage"
        title={t("settings.data.storage")}
        value={storage.data === undefined ? undefined : storageSize(storage.data, wording)}
      />
      <ListRow
        icon="ios-share"
        title={t("settings.data.export")}
        onPress={() => showTab(navigation, "History")}
      />
      <ActionButton variant="danger" label={t("settings.data.erase")} busy={busy} onPress={erase} />
    </Panel>
  );
}
