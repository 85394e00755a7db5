import { type ReactNode, useEffect, useRef, useState } from "react";
import { faultText } from "@/components/backup/backup-view";
import { useWording } from "@/components/wording";
import { ActionButton, ProgressMeter, Sheet, useConfirm } from "@/design-system";
import { Cancelled, type Effort } from "@/domain/backup/effort";

export type LongTask = {
  /** Shows from the first word of progress to the end. */
  sheet: ReactNode;
  /** Resolves to whether it was done, and shows why if it failed. A second tap is ignored. */
  run(work: (effort: Effort) => Promise<unknown>): Promise<boolean>;
};

export function useLongTask(words: { working: string; failed: string }): LongTask {
  const wording = useWording();
  const { t } = wording;
  const confirm = useConfirm();
  const [percent, setPercent] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(work: (effort: Effort) => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = new AbortController();
    const done = await work({
      signal: running.current.signal,
      onProgress: (share) => setPercent(Math.floor(share * 100)),
    }).then(
      () => true,
      async (error: unknown) => {
        if (error instanceof Cancelled) return false;
        const message = faultText(error, wording);
        await confirm({ title: words.failed, message, confirmLabel: t("common.close") });
        return false;
      },
    );
    running.current = null;
    setPercent(null);
    return done;
  }

  const cancel = (): void => running.current?.abort();
  const sheet = (
    <Sheet
      open={percent !== null}
      persistent
      onClose={cancel}
      title={words.working}
      footer={<ActionButton variant="outline" label={t("common.cancel")} onPress={cancel} />}
    >
      <ProgressMeter ratio={(percent ?? 0) / 100} label={words.working} />
    </Sheet>
  );
  return { sheet, run };
}
