import { type ReactNode, useState } from "react";
import { useWording } from "@/components/wording";
import type { BootFailure } from "@/composition/boot";
import { ActionButton, type IconId } from "@/design-system";
import type { Recovery } from "@/domain/backup/backups";
import { RescueActions } from "@/screens/backup/rescue-actions";
import { TroublePage } from "@/screens/frame/trouble-page";

const ICONS: Record<BootFailure["cause"], IconId> = {
  damaged: "report",
  newer: "system-update",
  otherTab: "tab",
  unknown: "error",
};

type Props = { failure: BootFailure; findRecovery(): Recovery | undefined; onRetry: () => void };

export function BootFailureScreen({
  failure: { cause, detail },
  findRecovery,
  onRetry,
}: Props): ReactNode {
  const { t } = useWording();
  const [recovery] = useState(findRecovery);
  const canRescue = cause === "damaged" && recovery !== undefined;
  return (
    <TroublePage
      icon={ICONS[cause]}
      title={t(`shell.boot.${cause}.title`)}
      body={t(`shell.boot.${cause}.body`)}
      detail={detail}
    >
      {canRescue && <RescueActions recovery={recovery} onRescued={onRetry} />}
      <ActionButton
        variant={canRescue ? "quiet" : "primary"}
        label={t("common.tryAgain")}
        onPress={onRetry}
      />
    </TroublePage>
  );
}
