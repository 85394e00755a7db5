import type { ReactNode } from "react";
import { storageSize } from "@/components/backup/backup-view";
import { useWording } from "@/components/wording";
import { useServices } from "@/composition/react";
import { IconButton, ListRow } from "@/design-system";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";
import { useShareAnchor } from "@/screens/hooks/use-share-anchor";

type Props = { bytes: number; onDeleted: () => void };

export function DamagedFileRow({ bytes, onDeleted }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { space } = useServices();
  const anchor = useShareAnchor();
  const { attempt } = useAttempt();
  const { askAndDelete } = useDeletion();

  async function erase(): Promise<void> {
    const question = {
      title: t("backup.damagedFile.eraseTitle"),
      message: t("backup.damagedFile.eraseBody"),
    };
    if (await askAndDelete(question, space.deleteDamagedFile)) onDeleted();
  }

  return (
    <ListRow
      icon="report"
      title={t("backup.damagedFile.title")}
      detail={storageSize(bytes, wording)}
      actions={
        <>
          <IconButton
            icon="ios-share"
            label={t("backup.damagedFile.share")}
            onPress={() => attempt(() => space.shareDamagedFile(anchor))}
          />
          <IconButton icon="delete-outline" label={t("backup.damagedFile.erase")} onPress={erase} />
        </>
      }
    />
  );
}
