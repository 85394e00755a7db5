import { useWorkspace } from "@/composition/react";
import { useSignalPart } from "@/core/react/use-signal";
import type { OpenRun } from "@/domain/recording/recorder";
import { isOpenSession } from "@/domain/runs/run";

/** The first open run that matches. It changes with the run's state, not with its totals. */
export function useOpenRun(matches: (run: OpenRun) => boolean): OpenRun | undefined {
  return useSignalPart(useWorkspace().recorder.openRuns, (runs) => runs.find(matches));
}

/** The run in which this gun records or is interrupted. */
export function useOpenRunOfGun(serial: string): OpenRun | undefined {
  return useOpenRun(({ record }) =>
    record.sessions.some((session) => session.gun.id === serial && isOpenSession(session)),
  );
}

/** The run that a group's board shows. */
export function useOpenRunOfGroup(groupId: string | undefined): OpenRun | undefined {
  return useOpenRun(({ record }) => groupId !== undefined && record.group?.id === groupId);
}
