import type { ReactNode } from "react";
import { GunLines } from "@/components/batch/gun-lines";
import { startedView } from "@/components/board/started-view";
import { useWording } from "@/components/wording";
import { ActionButton, Row, Sheet } from "@/design-system";
import type { OpenRun, StartReport } from "@/domain/recording/recorder";
import { useGunNames } from "@/screens/groups/use-members";
import { useRunControls } from "@/screens/recording/use-run-controls";

type Props = { report: StartReport; run: OpenRun | null; onClose(): void };

export function StartedSheet({ report, run, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const controls = useRunControls();
  const { title, lines, canJoin } = startedView(report.guns, run, useGunNames(), wording);
  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={
        <Row gap="s">
          <ActionButton
            grow
            variant={canJoin ? "outline" : "primary"}
            label={t("common.done")}
            onPress={onClose}
          />
          {run && canJoin && (
            <ActionButton
              grow
              label={t("runs.resume")}
              onPress={() => controls.resume(run.record.id)}
            />
          )}
        </Row>
      }
    >
      <GunLines lines={lines} />
    </Sheet>
  );
}
