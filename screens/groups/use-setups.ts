import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import type { BoothSetup } from "@/domain/catalogue/entries";

export function useSetupsOf(groupId: string | undefined): BoothSetup[] {
  return useSignal(useWorkspace().setups).filter((setup) => setup.groupId === groupId);
}
