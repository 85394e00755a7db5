import { type Exception, exceptionsView } from "@/components/board/exceptions-view";
import { useGunStates } from "@/components/guns/use-gun-states";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { sameLinkAndSetpoints } from "@/domain/batch/gun-states";
import type { Gun } from "@/domain/guns/gun";
import { useGunNames } from "@/screens/groups/use-members";

export function useExceptions(guns: readonly Gun[]): Exception[] {
  const { flow, presets } = useWorkspace();
  const flags = useSignal(flow.warnings);
  const nameOf = useGunNames();
  const states = useGunStates(guns, sameLinkAndSetpoints);
  const members = guns.flatMap(({ id }, place) => {
    const state = states[place];
    return state ? { ...state, id, name: nameOf(id), flag: flags[id] } : [];
  });
  return exceptionsView(members, useSignal(presets), useWording());
}
