import { useMemo } from "react";
import type { NameOf } from "@/components/batch/preview-view";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { type GroupRuns, runsOfGroup } from "@/domain/batch/group-runs";
import type { GunGroup } from "@/domain/catalogue/entries";
import type { Gun } from "@/domain/guns/gun";

export function useGunNames(): NameOf {
  const devices = useSignal(useWorkspace().devices);
  return (deviceId) => devices.find((device) => device.id === deviceId)?.name ?? deviceId;
}

/** The same list for as long as the ids are the same. */
export function useGuns(deviceIds: readonly string[]): readonly Gun[] {
  const { fleet } = useWorkspace();
  const key = JSON.stringify(deviceIds);
  return useMemo(() => (JSON.parse(key) as string[]).map((id) => fleet.gun(id)), [fleet, key]);
}

export function useGroupRuns(group: GunGroup): GroupRuns {
  const openRuns = useSignal(useWorkspace().recorder.openRuns);
  return useMemo(() => runsOfGroup(group, openRuns), [group, openRuns]);
}
