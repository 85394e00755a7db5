import { type ReactNode, useState } from "react";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { ActionButton, AppText, Segments, Sheet } from "@/design-system";
import type { BackupKind } from "@/domain/backup/backups";
import { useBackUp } from "@/screens/backup/use-back-up";

const KINDS: BackupKind[] = ["full", "setup"];

export function BackupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const { isDemo } = useWorkspace();
  const [kind, setKind] = useState<BackupKind>("full");
  const backUp = useBackUp();

  async function share(): Promise<void> {
    if (await backUp.start(kind)) onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t("backup.backUp")}
      closeLabel={t("common.close")}
      footer={<ActionButton icon="ios-share" label={t("backup.share")} onPress={share} />}
    >
      <Segments
        label={t("backup.kind")}
        options={KINDS.map((value) => ({ value, label: t(`backup.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <AppText>{t(`backup.holds.${kind}`)}</AppText>
      {isDemo && <Footnotes notes={[t("backup.noDemo")]} />}
      {backUp.sheet}
    </Sheet>
  );
}
