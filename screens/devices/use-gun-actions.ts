import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useToaster } from "@/design-system";
import type { PairedGun } from "@/domain/guns/paired-gun";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";

type GunMoves = {
  toggleFavourite(gun: PairedGun): void;
  forget(gun: PairedGun): Promise<void>;
};

/** What a swipe and the gun's sheet both offer. */
export function useGunActions(): GunMoves {
  const { t } = useWording();
  const { setFavourite, forgetGun, recorder } = useWorkspace();
  const { askAndDelete } = useDeletion();
  const toast = useToaster();
  const { attempt } = useAttempt();

  return {
    toggleFavourite: ({ id, favourite }) => void attempt(() => setFavourite(id, !favourite)),
    async forget({ id, name }) {
      if (recorder.runOf(id)) return toast(t("common.refused.openSession"), "failed");
      const question = {
        title: t("devices.forget.title", { name }),
        message: t("devices.forget.body"),
        confirmLabel: t("devices.actions.forget"),
      };
      const forgotten = await askAndDelete(question, () => forgetGun(id));
      if (forgotten) toast(t("devices.forget.done", { name }));
    },
  };
}
