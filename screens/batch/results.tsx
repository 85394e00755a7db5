import type { ReactNode } from "react";
import { ButtonRow } from "@/components/batch/button-row";
import { type ResultsView, resultsView } from "@/components/batch/results-view";
import { useGunStates } from "@/components/guns/use-gun-states";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignalPart } from "@/core/react/use-signal";
import type { ActionButtonProps } from "@/design-system";
import { type Batch, canRetry, countResults } from "@/domain/batch/batch";
import type { BatchSender } from "@/domain/batch/batch-sender";
import { heldNow } from "@/domain/batch/group-actions";
import { sameLinkAndSetpoints } from "@/domain/batch/gun-states";
import type { Setpoints } from "@/domain/guns/gun";
import { useGunNames, useGuns } from "@/screens/groups/use-members";

/** Follows the desk and its guns while `shown`. */
export function useResults(
  sender: BatchSender,
  shown: boolean,
): (ResultsView & { batch: Batch }) | null {
  const wording = useWording();
  const { fleet } = useWorkspace();
  const batch = useSignalPart(sender, (latest) => (shown ? latest : null));
  const nameOf = useGunNames();
  useGunStates(useGuns(batch?.results.map((one) => one.serial) ?? []), sameLinkAndSetpoints);
  const heldBy = (serial: string): Setpoints | null => heldNow(fleet.gun(serial));
  return batch && { batch, ...resultsView(batch, { nameOf, heldBy }, wording) };
}

type Props = { sender: BatchSender; batch: Batch; onDone(): void };

/** Closing the sheet only hides the results. They stay on the board until Done or Dismiss. */
export function ResultsFooter({ sender, batch, onDone }: Props): ReactNode {
  const { t } = useWording();
  const { failed, waiting } = countResults(batch);

  const button = (label: string, possible: boolean, act: () => void): ActionButtonProps => ({
    label,
    variant: "outline",
    disabled: !possible,
    onPress: () => act(),
  });
  // Not while an answer is awaited, or a failure would never be told.
  const dismiss = button(
    t(failed > 0 ? "batch.results.dismiss" : "common.done"),
    waiting === 0,
    () => {
      sender.dismiss();
      onDone();
    },
  );
  const restore = button(t("batch.action.restore"), sender.canRestore(), sender.restorePrevious);
  const retry = button(t("batch.results.retry"), batch.results.some(canRetry), sender.retryFailed);
  const main = failed > 0 ? retry : dismiss;
  return (
    <ButtonRow
      buttons={[
        ...(batch.restoring ? [] : [restore]),
        ...(failed > 0 ? [dismiss] : []),
        { ...main, variant: "primary" },
      ]}
    />
  );
}
