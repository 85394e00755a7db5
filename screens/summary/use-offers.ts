import { useStoredQuery } from "@/composition/react";
import type { Offers } from "@/domain/mending/mender";

/** What can be done with a completed run; blank until that is known. */
export function useOffers(runId: number): Offers | undefined {
  return useStoredQuery(["summaryOffers", runId], ({ mender }) => mender.offers(runId)).data;
}
