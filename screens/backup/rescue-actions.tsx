import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { ActionButton } from "@/design-system";
import type { Recovery } from "@/domain/backup/backups";
import { useRepair, useRestore } from "@/screens/backup/use-recovery";

type Props = { recovery: Recovery; onRescued: () => void };

/** The ways out of a launch that met a damaged database. */
export function RescueActions({ recovery, onRescued }: Props): ReactNode {
  const { t } = useWording();
  const repair = useRepair(recovery);
  const restore = useRestore(recovery);

  async function rescue(start: () => Promise<boolean>): Promise<void> {
    if (await start()) onRescued();
  }

  return (
    <>
      <ActionButton label={t("backup.repair.action")} onPress={() => rescue(repair.start)} />
      <ActionButton
        variant="outline"
        label={t("backup.restore.action")}
        onPress={() => rescue(restore.start)}
      />
      {repair.sheet}
      {restore.sheet}
    </>
  );
}
