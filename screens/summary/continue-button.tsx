import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useDeviceFeatures, useWorkspace } from "@/composition/react";
import { ActionButton } from "@/design-system";
import { useAttempt } from "@/screens/hooks/use-attempt";

type Props = {
  runId: number;
  /** Resolves to whether what was typed on the summary is stored. */
  keepTyping(): Promise<boolean>;
  onContinued(): void;
};

/** Takes back a mistaken Stop. */
export function ContinueButton({ runId, keepTyping, onContinued }: Props): ReactNode {
  const { t } = useWording();
  const { recorder, key } = useWorkspace();
  const cache = useQueryClient();
  const { haptics } = useDeviceFeatures();
  const { busy, attempt } = useAttempt();

  async function goOn(): Promise<void> {
    if (!(await keepTyping())) return;
    await recorder.reopen(runId);
    // Or the next Stop would show this summary until its own is stored.
    cache.resetQueries({ queryKey: [key, "run", runId] });
    haptics.confirm();
    onContinued();
  }

  return (
    <ActionButton
      compact
      variant="outline"
      label={t("mending.continue")}
      busy={busy}
      onPress={() => attempt(goOn)}
    />
  );
}
