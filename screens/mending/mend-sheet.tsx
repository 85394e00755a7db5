import type { ReactNode } from "react";
import { MendResult } from "@/components/mending/mend-result";
import { useWording } from "@/components/wording";
import { failureText } from "@/components/wording/failure-text";
import { useStoredQuery } from "@/composition/react";
import { causeOf } from "@/core/errors";
import { ActionButton, Banner, LoadingState, Row, Sheet } from "@/design-system";
import type { Mend, Mender } from "@/domain/mending/mender";
import { Refusal } from "@/domain/refusal";
import type { RunRecord } from "@/domain/runs/run";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useMendLog } from "@/screens/mending/mend-log";

type Props = {
  title: string;
  confirmLabel: string;
  /** What `UndoNotice` says afterwards. */
  doneText: string;
  /** For an `UndoNotice` that belongs to no run. */
  place?: string;
  destructive?: boolean;
  /** Names all that `work` uses. The result is worked out again when it changes. */
  workKey: readonly unknown[];
  work(mender: Mender): Promise<Mend>;
  /** Gets the runs as they are stored now, just before `onClose`. */
  onMended?(runs: readonly RunRecord[]): void;
  onClose(): void;
  /** Above the result: a word on the mend, or its choices. */
  children?: ReactNode;
};

/** Shows a mend's result, and stores it once that is confirmed. Mount it to open it. */
export function MendSheet({ workKey, work, onMended, onClose, ...sheet }: Props): ReactNode {
  const { t } = useWording();
  const log = useMendLog();
  const { busy, attempt } = useAttempt();
  const result = useStoredQuery(["mend", ...workKey], ({ mender }) => work(mender), {
    enabled: !busy,
    keepPrevious: true,
  });
  const { data: mend, error, isFetching } = result;

  async function apply(): Promise<void> {
    if (!mend) return;
    const runs = await log.apply(mend, { text: sheet.doneText, place: sheet.place });
    onMended?.(runs);
    onClose();
  }

  return (
    <Sheet
      open
      title={sheet.title}
      onClose={onClose}
      footer={
        <Row wrap gap="s">
          <ActionButton grow variant="outline" label={t("common.cancel")} onPress={onClose} />
          <ActionButton
            grow
            variant={sheet.destructive ? "danger" : "primary"}
            label={sheet.confirmLabel}
            busy={busy || isFetching}
            disabled={!result.isSuccess}
            onPress={() => attempt(apply)}
          />
        </Row>
      }
    >
      {sheet.children}
      {error ? (
        <Banner
          tone="loss"
          icon="error"
          title={
            error instanceof Refusal
              ? failureText(error, t)
              : t("mending.unreadable", { cause: causeOf(error) })
          }
        />
      ) : mend ? (
        <MendResult mend={mend} />
      ) : (
        <LoadingState label={t("mending.working")} />
      )}
    </Sheet>
  );
}
