import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import type { BootFailure } from "@/composition/boot";
import { ActionButton, type IconId } from "@/design-system";
import { TroublePage } from "@/screens/frame/trouble-page";

const ICONS: Record<BootFailure["cause"], IconId> = {
  damaged: "report",
  newer: "system-update",
  otherTab: "tab",
  unknown: "error",
};

type Props = { failure: BootFailure; onRetry: () => void };

export function BootFailureScreen({ failure: { cause, detail }, onRetry }: Props): ReactNode {
  const { t } = useWording();
  return (
    <TroublePage
      icon={ICONS[cause]}
      title={t(`shell.boot.${cause}.title`)}
      body={t(`shell.boot.${cause}.body`)}
      detail={detail}
    >
      <ActionButton label={t("common.tryAgain")} onPress={onRetry} />
    </TroublePage>
  );
}
