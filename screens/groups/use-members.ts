import { useMemo } from "react";
import type { NameOf } from "@/components/batch/preview-view";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { type GroupRuns, runsOfGroup } from "@/domain/batch/group-runs";
import type { GunGroup } from "@/domain/catalogue/entries";
import type { Gun } from "@/domain/guns/gun";

export function useGunNames(): NameOf {
  const pairedGuns = useSignal(useWorkspace().pairedGuns);
  return (serial) => pairedGuns.find((gun) => gun.id === serial)?.name ?? serial;
}

/** The same list for as long as the ids are the same. */
export function useGuns(serials: readonly string[]): readonly Gun[] {
  const { fleet } = useWorkspace();
  const key = JSON.stringify(serials);
  return useMemo(() => (JSON.parse(key) as string[]).map((id) => fleet.gun(id)), [fleet, key]);
}

export function useGroupRuns(group: GunGroup): GroupRuns {
  const openRuns = useSignal(useWorkspace().recorder.openRuns);
  return runsOfGroup(group, openRuns);
}
