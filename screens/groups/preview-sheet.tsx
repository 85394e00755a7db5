import type { ReactNode } from "react";
import { GunLines } from "@/components/batch/gun-lines";
import { useWording } from "@/components/wording";
import { ActionButton, Sheet } from "@/design-system";
import { type BatchAction, type BatchPlan, presetOf } from "@/domain/batch/plan";
import { SendFooter } from "@/screens/groups/send-footer";
import { usePreview } from "@/screens/groups/use-preview";

type Props = {
  action: BatchAction;
  deviceIds: readonly string[];
  onSend(plan: BatchPlan): void;
  onBack(): void;
  onClose(): void;
};

/** Old → new for each gun, before a recipe or a booth setup is sent. */
export function PreviewSheet({ action, deviceIds, onSend, onBack, onClose }: Props): ReactNode {
  const { t } = useWording();
  const preview = usePreview(action, deviceIds);
  return (
    <Sheet
      open
      eyebrow={t(action.kind === "setup" ? "batch.setups.one" : "groups.board.recipe")}
      title={presetOf(action)?.name ?? ""}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <SendFooter preview={preview} onSend={() => onSend(preview.plan)}>
          <ActionButton variant="outline" label={t("common.back")} onPress={onBack} />
        </SendFooter>
      }
    >
      <GunLines lines={preview.lines} />
    </Sheet>
  );
}
