import { useServices } from "@/composition/react/services-context";
import { useClockPart } from "@/core/react/use-clock";
import { periodAt } from "@/domain/analysis/periods";

/** When today began. The caller redraws when the date changes. */
export function useToday(): number {
  return useClockPart(useServices().clock, (now) => periodAt("day", now).fromMs);
}
