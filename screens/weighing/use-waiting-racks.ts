import type { UseQueryResult } from "@tanstack/react-query";
import { useServices, useStoredQuery } from "@/composition/react";
import { QUEUE_REACH_MS, type WaitingRack } from "@/domain/jobs/weighing-queue";
import type { Place } from "@/domain/ports/rack-source";

/** The racks that need a weight, the oldest first. */
export function useWaitingRacks(place: Place): UseQueryResult<WaitingRack[]> {
  const { clock } = useServices();
  return useStoredQuery(["waitingRacks", place], ({ racks }) =>
    racks.awaitingWeight(place, clock.now() - QUEUE_REACH_MS),
  );
}
