import { useSyncExternalStore } from "react";
import shallowEqual from "shallowequal";
import { useSyncExternalStoreWithSelector } from "use-sync-external-store/with-selector";
import { useGated } from "@/core/react/redraw-gate";
import type { Signal } from "@/core/signal";

export function useSignal<T>(signal: Signal<T>): T {
  return useSyncExternalStore(useGated(signal.watch), signal.get);
}

/** Redraws only when the picked part changes, so `pick` must return a primitive or a stable object. */
export function useSignalPart<T, Part>(signal: Signal<T>, pick: (value: T) => Part): Part {
  return useSyncExternalStore(useGated(signal.watch), () => pick(signal.get()));
}

/** For a part that `pick` builds anew: it redraws only when one of the part's fields changes. */
export function useSignalShape<T, Part>(signal: Signal<T>, pick: (value: T) => Part): Part {
  const watch = useGated(signal.watch);
  return useSyncExternalStoreWithSelector(watch, signal.get, null, pick, shallowEqual);
}
