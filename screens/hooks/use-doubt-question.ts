import { useWording } from "@/components/wording";
import { useConfirm } from "@/design-system";

/** Resolves to whether a weigh-in may be saved. It asks only if there are problems to name. */
export function useDoubtQuestion(): (problems: readonly string[]) => Promise<boolean> {
  const { t } = useWording();
  const confirm = useConfirm();
  return async (problems) =>
    problems.length === 0 ||
    confirm({
      title: t("efficiency.weighIn.doubtTitle"),
      message: problems.join("\n\n"),
      confirmLabel: t("efficiency.weighIn.saveAnyway"),
      cancelLabel: t("format.leave.stay"),
    });
}
