import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { Chip, IconButton } from "@/design-system";
import type { Place } from "@/domain/ports/rack-source";
import { useAppNavigation } from "@/screens/routes";
import { useWaitingRacks } from "@/screens/weighing/use-waiting-racks";

type Props = { place: Place; iconOnly: boolean };

/** Shows while racks wait. It stands outside the chips, where exceptions would push it out of sight. */
export function WeighButton({ place, iconOnly }: Props): ReactNode {
  const navigation = useAppNavigation();
  const count = useWaitingRacks(place).data?.length ?? 0;
  const label = useWording().t("jobs.queue.open", { count });
  const onPress = (): void => navigation.navigate("Weighing", place);
  if (count === 0) return null;
  return iconOnly ? (
    <IconButton booth variant="outline" icon="scale" label={label} onPress={onPress} />
  ) : (
    <Chip icon="scale" label={label} onPress={onPress} />
  );
}
