import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import { Banner, useToaster } from "@/design-system";
import { Refusal } from "@/domain/refusal";
import type { RunRecord } from "@/domain/runs/run";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { type DoneMend, useDoneMends } from "@/screens/mending/use-done-mends";

type Props = {
  /** Offers the mend that left this run as it is. Any later edit of the run ends the offer. */
  run?: RunRecord;
  /** Offers the last mend that was made with this `place`. */
  place?: string;
  /** Gets the runs that are back. The run on screen need not be one of them. */
  onUndone?(restored: readonly RunRecord[]): void;
};

const isAsLeft = ({ undo }: DoneMend, run: RunRecord): boolean =>
  undo.before.some((left) => left.id === run.id && JSON.stringify(left) === JSON.stringify(run));

/** Says what the last mend did, with Undo. After that, it offers the one before. */
export function UndoNotice({ run, place, onUndone }: Props): ReactNode {
  const { t } = useWording();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  const done = useDoneMends();
  const last = useSignal(done).find((one) => (run ? isAsLeft(one, run) : one.place === place));
  if (!last) return null;

  const forget = (): void => done.set(done.get().filter((one) => one !== last));
  const undo = async (): Promise<void> => {
    const redo = await last.undo.apply().catch((error: unknown) => {
      // A failed write may pass, but a refusal will not.
      if (error instanceof Refusal) forget();
      throw error;
    });
    forget();
    toast(t("mending.undone"));
    onUndone?.(redo.before);
  };

  return (
    <Banner
      testID="undo-notice"
      icon="check-circle"
      title={last.text}
      actions={[{ label: t("mending.undo"), icon: "undo", busy, onPress: () => attempt(undo) }]}
    />
  );
}
