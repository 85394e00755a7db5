import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useToaster } from "@/design-system";

/** Says at once that an open session forbids an action, rather than after its question. */
export function useWhileIdle(): (action: () => void) => void {
  const { recorder } = useWorkspace();
  const { t } = useWording();
  const toast = useToaster();
  return (action) =>
    recorder.openRuns.get().length > 0
      ? toast(t("common.refused.openSession"), "failed")
      : action();
}
