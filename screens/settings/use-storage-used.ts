import type { UseQueryResult } from "@tanstack/react-query";
import { useServices, useStoredQuery } from "@/composition/react";

/** The database's bytes, real and demo records together. */
export function useStorageUsed(): UseQueryResult<number> {
  return useStoredQuery(["storage"], useServices().storageBytes, { followSamples: true });
}
