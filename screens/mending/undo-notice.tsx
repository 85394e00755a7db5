import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import { Banner, useToaster } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { type DoneMend, useMendLog } from "@/screens/mending/mend-log";
import { useAppNavigation } from "@/screens/routes";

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
  const navigation = useAppNavigation();
  const log = useMendLog();
  const last = useSignal(log.done).find((one) => (run ? isAsLeft(one, run) : one.place === place));
  if (!last) return null;

  const undo = async (): Promise<void> => {
    const restored = await log.undo(last);
    toast(t("mending.undone"));
    onUndone?.(restored);
  };
  const opening = (run ? [] : last.undo.before).map(({ id }) => ({
    label: t("mending.open"),
    onPress: () => navigation.navigate("Run", { runId: id }),
  }));

  return (
    <Banner
      testID="undo-notice"
      icon="check-circle"
      title={last.text}
      actions={[
        ...opening,
        { label: t("mending.undo"), icon: "undo", busy, onPress: () => attempt(undo) },
      ]}
    />
  );
}
