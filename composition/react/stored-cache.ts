import { type Query, QueryClient } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { followWorkspace } from "@/composition/follow-workspace";
import type { Services } from "@/composition/services";

const SAMPLES_REFRESH_MS = 3000;

/** Asked of the read and not of its observers, since it stays cached after its screen has closed. */
const followsSamples = ({ meta }: Query): boolean => meta?.followSamples === true;

const isBehind = ({ state, meta }: Query): boolean =>
  state.isInvalidated || state.data === undefined || meta?.onEachShow === true;

/** For a screen that has come into view: makes the reads that it missed. */
export function readWhatWasMissed(cache: QueryClient): void {
  cache.refetchQueries({ type: "active", predicate: isBehind }, { cancelRefetch: false });
}

/** A cache of stored reads that stay fresh until storage says that they changed. */
export function createStoredCache(services: Services): QueryClient {
  const cache = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Number.POSITIVE_INFINITY, retry: false },
      mutations: { networkMode: "always" },
    },
  });

  followWorkspace(services, (workspace) => {
    const queryKey = [workspace.key];
    const refreshAll = (): void => {
      // A first read that is under way may predate the write, and invalidating alone would keep it.
      cache.cancelQueries({ queryKey });
      cache.invalidateQueries({ queryKey });
    };
    const refreshFollowers = debounce(
      () =>
        cache.invalidateQueries({ queryKey, predicate: followsSamples }, { cancelRefetch: false }),
      SAMPLES_REFRESH_MS,
      { leading: true, maxWait: SAMPLES_REFRESH_MS },
    );
    const stopListening = workspace.onStored((change) =>
      change === "runs" ? refreshAll() : refreshFollowers(),
    );
    return () => {
      stopListening();
      refreshFollowers.cancel();
      cache.removeQueries({ queryKey });
    };
  });

  return cache;
}
