import { useStoredQuery } from "@/composition/react";
import type { Offers } from "@/domain/mending/mender";
import type { RunRecord } from "@/domain/runs/run";

/** What can be done with a completed run; blank until that is known. */
export function useOffers({ id, endedAt, cutOff }: RunRecord): Offers | undefined {
  // A mend moves the end, and the offers for the former end must not be shown meanwhile.
  const key = ["summaryOffers", id, endedAt, cutOff];
  return useStoredQuery(key, ({ mender }) => mender.offers(id)).data;
}
