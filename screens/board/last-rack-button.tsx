import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { Chip, IconButton } from "@/design-system";

type Props = { iconOnly: boolean; onPress(): void };

/** It stands outside the chips, where exceptions would push it out of sight. */
export function LastRackButton({ iconOnly, onPress }: Props): ReactNode {
  const label = useWording().t("groups.board.lastRack");
  return iconOnly ? (
    <IconButton booth variant="outline" icon="scale" label={label} onPress={onPress} />
  ) : (
    <Chip icon="scale" label={label} onPress={onPress} />
  );
}
