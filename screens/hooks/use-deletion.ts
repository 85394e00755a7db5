import { useWording } from "@/components/wording";
import { type Question, useConfirm } from "@/design-system";
import { useAttempt } from "@/screens/hooks/use-attempt";

type Deletion = {
  busy: boolean;
  /** Asks first. Resolves to whether it was deleted, and shows why if that failed. */
  askAndDelete(
    question: Pick<Question, "title" | "message"> & { confirmLabel?: string },
    remove: () => Promise<unknown>,
  ): Promise<boolean>;
};

export function useDeletion(): Deletion {
  const { t } = useWording();
  const confirm = useConfirm();
  const { busy, attempt } = useAttempt("delete");
  const usual = { confirmLabel: t("common.delete"), cancelLabel: t("common.cancel") };
  return {
    busy,
    askAndDelete: async (question, remove) =>
      (await confirm({ ...usual, destructive: true, ...question })) && attempt(remove),
  };
}
