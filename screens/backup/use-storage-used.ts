import { type UseQueryResult, useQueryClient } from "@tanstack/react-query";
import { useServices, useStoredQuery } from "@/composition/react";
import type { SpaceUsed } from "@/domain/backup/space";

const STORAGE = "storage";

export function useStorageUsed(): UseQueryResult<SpaceUsed> {
  return useStoredQuery([STORAGE], useServices().space.read, {
    followSamples: true,
    onEachShow: true,
  });
}

/** For a change that no run tells of. It reaches whichever workspace is open by then. */
export function useRemeasure(): () => Promise<void> {
  const cache = useQueryClient();
  return () => cache.resetQueries({ predicate: ({ queryKey }) => queryKey[1] === STORAGE });
}
