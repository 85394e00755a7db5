import type { ReactNode } from "react";
import { GunLines } from "@/components/batch/gun-lines";
import { resultsView } from "@/components/batch/results-view";
import { useGunStates } from "@/components/groups/use-gun-states";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, Row, Sheet } from "@/design-system";
import { canRetry, countResults } from "@/domain/batch/batch";
import type { BatchDesk } from "@/domain/batch/batch-desk";
import { heldNow } from "@/domain/batch/group-actions";
import { sameLinkAndSetpoints } from "@/domain/batch/gun-states";
import type { Setpoints } from "@/domain/guns/gun";
import { useGunNames, useGuns } from "@/screens/groups/use-members";

type Props = { desk: BatchDesk; onClose(): void };

/** Closing it only hides the results. They stay on the board until Done or Dismiss. */
export function ResultsSheet({ desk, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { fleet } = useWorkspace();
  const batch = useSignal(desk);
  const nameOf = useGunNames();
  useGunStates(useGuns(batch?.results.map((one) => one.deviceId) ?? []), sameLinkAndSetpoints);
  if (!batch) return null;

  const heldBy = (deviceId: string): Setpoints | null => heldNow(fleet.gun(deviceId));
  const { eyebrow, title, lines } = resultsView(batch, { nameOf, heldBy }, wording);
  const { applied, total, waiting } = countResults(batch);

  function dismiss(): void {
    desk.dismiss();
    onClose();
  }

  const footer = (
    <>
      {applied < total && (
        <ActionButton
          compact
          variant="quiet"
          label={t("batch.results.dismiss")}
          onPress={dismiss}
        />
      )}
      <Row gap="s">
        {!batch.restoring && (
          <ActionButton
            grow
            variant="outline"
            label={t("batch.action.restore")}
            disabled={!desk.canRestore()}
            onPress={desk.restorePrevious}
          />
        )}
        {applied === total ? (
          <ActionButton grow label={t("common.done")} onPress={dismiss} />
        ) : (
          <ActionButton
            grow
            label={t("batch.results.retry")}
            busy={waiting > 0 && !batch.results.some(canRetry)}
            disabled={!batch.results.some(canRetry)}
            onPress={desk.retryFailed}
          />
        )}
      </Row>
    </>
  );

  return (
    <Sheet
      open
      eyebrow={eyebrow}
      title={title}
      closeLabel={t("batch.results.hide")}
      onClose={onClose}
      footer={footer}
    >
      <GunLines lines={lines} />
    </Sheet>
  );
}
