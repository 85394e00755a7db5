import type { ReactNode } from "react";
import { runSubtitle, runTitle } from "@/components/runs/run-title-view";
import { useWording } from "@/components/wording";
import { ActionButton, AppText, Sheet } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";

type Props = { run: RunRecord; onDelete: () => void; onClose: () => void };

export function RunMenu({ run, onDelete, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  return (
    <Sheet
      open
      onClose={onClose}
      title={runTitle(run, wording)}
      closeLabel={t("common.close")}
      footer={
        <ActionButton
          variant="danger"
          icon="delete-outline"
          label={t("runs.remove.run")}
          onPress={onDelete}
        />
      }
    >
      <AppText tone="muted">{runSubtitle(run, wording, { dated: true })}</AppText>
    </Sheet>
  );
}
