import { useWording } from "@/components/wording";
import { useConfirm } from "@/design-system";

/** Asks whether unsaved typing may be dropped. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const { t } = useWording();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("format.leave.title"),
      message: t("format.leave.body"),
      confirmLabel: t("format.leave.discard"),
      cancelLabel: t("format.leave.stay"),
      destructive: true,
    });
}
