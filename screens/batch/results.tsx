import type { ReactNode } from "react";
import { ButtonRow } from "@/components/batch/button-row";
import { type ResultsView, resultsView } from "@/components/batch/results-view";
import { useGunStates } from "@/components/guns/use-gun-states";
import { useWording } from "@/components/wording";
import { useSignalPart } from "@/core/react/use-signal";
import type { ActionButtonProps } from "@/design-system";
import { type Batch, canRestore, canRetry, countResults } from "@/domain/batch/batch";
import type { BatchSender } from "@/domain/batch/batch-sender";
import { heldNow } from "@/domain/batch/group-actions";
import { sameLinkAndSetpoints } from "@/domain/batch/gun-states";
import type { GunState, Setpoints } from "@/domain/guns/gun";
import { useGunNames, useGuns } from "@/screens/groups/use-members";

type Results = ResultsView & { batch: Batch; canRestore: boolean };

/** Follows the latest batch and its guns while `shown`. */
export function useResults(sender: BatchSender, shown: boolean): Results | null {
  const wording = useWording();
  const batch = useSignalPart(sender, (latest) => (shown ? latest : null));
  const nameOf = useGunNames();
  const serials = batch ? [...batch.results, ...batch.earlier].map((one) => one.serial) : [];
  const states = useGunStates(useGuns(serials), sameLinkAndSetpoints);
  if (!batch) return null;
  const stateOf = (serial: string): GunState | undefined => states[serials.indexOf(serial)];
  const heldBy = (serial: string): Setpoints | null => {
    const state = stateOf(serial);
    return state ? heldNow(state) : null;
  };
  return {
    batch,
    canRestore: canRestore(batch, (serial) => stateOf(serial)?.setpoints ?? null),
    ...resultsView(batch, { nameOf, heldBy }, wording),
  };
}

type Props = { sender: BatchSender; results: Results; onDone(): void };

/** Closing the sheet only hides the results. They stay on the board until Done or Dismiss. */
export function ResultsFooter({ sender, results, onDone }: Props): ReactNode {
  const { batch } = results;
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
  const restore = button(t("batch.action.restore"), results.canRestore, sender.restorePrevious);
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
