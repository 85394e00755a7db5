import { useSignal } from "@/core/react/use-signal";
import { type SameState, statesOf } from "@/domain/batch/gun-states";
import type { Gun, GunState } from "@/domain/guns/gun";

/** Redraws only for a change that `same` notices, and so not for each reading. */
export function useGunStates(guns: readonly Gun[], same: SameState): readonly GunState[] {
  return useSignal(statesOf(guns, same));
}
