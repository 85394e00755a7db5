import type { UseQueryResult } from "@tanstack/react-query";
import { useServices, useStoredQuery } from "@/composition/react";
import { QUEUE_REACH_MS, type WaitingRack } from "@/domain/jobs/weighing-queue";

/** A group's racks that need a weight, the oldest first. */
export function useWaitingRacks(groupId: string): UseQueryResult<WaitingRack[]> {
  const { clock } = useServices();
  return useStoredQuery(["waitingRacks", groupId], ({ racks }) =>
    racks.awaitingWeight(groupId, clock.now() - QUEUE_REACH_MS),
  );
}
