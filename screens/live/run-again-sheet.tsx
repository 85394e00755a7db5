import type { ReactNode } from "react";
import { actionText } from "@/components/batch/change-text";
import { GunLines } from "@/components/batch/gun-lines";
import { useWording } from "@/components/wording";
import { ActionButton, Sheet } from "@/design-system";
import type { BatchAction } from "@/domain/batch/plan";
import type { Setpoints } from "@/domain/guns/gun";
import { SendFooter } from "@/screens/batch/send-footer";
import { usePreview } from "@/screens/batch/use-preview";

type Props = {
  serial: string;
  action: BatchAction;
  onApply(change: Partial<Setpoints>): void;
  onClose(): void;
};

/** A batch's preview for one gun. It has no results, since Live Control shows what the gun took. */
export function RunAgainSheet({ serial, action, onApply, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const preview = usePreview(action, [serial]);

  function apply(): void {
    for (const { change } of preview.plan.orders) onApply(change);
    onClose();
  }

  return (
    <Sheet
      open
      title={actionText(action, wording)}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <SendFooter preview={preview} onSend={apply}>
          <ActionButton variant="outline" label={t("common.cancel")} onPress={onClose} />
        </SendFooter>
      }
    >
      <GunLines lines={preview.lines} />
    </Sheet>
  );
}
