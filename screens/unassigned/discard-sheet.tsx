import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { sumOf } from "@/core/numbers";
import { AppText } from "@/design-system";
import type { Stretch } from "@/domain/held/unassigned";
import { MendSheet } from "@/screens/mending/mend-sheet";

type Props = { stretches: readonly Stretch[]; place: string; onClose(): void };

export function DiscardSheet({ stretches, ...sheet }: Props): ReactNode {
  const { t, format } = useWording();
  const powder = format.amount(
    "mass",
    sumOf(stretches, (stretch) => stretch.powderKg),
  );
  return (
    <MendSheet
      {...sheet}
      destructive
      title={t("unassigned.discard.title", { powder })}
      confirmLabel={t("unassigned.discard.action")}
      doneText={t("unassigned.discard.done", { powder })}
      workKey={["discard", stretches]}
      work={(mender) => mender.discard(stretches)}
    >
      <AppText>{t("unassigned.discard.message")}</AppText>
    </MendSheet>
  );
}
