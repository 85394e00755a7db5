import { useSyncExternalStore } from "react";
import shallowEqual from "shallowequal";
import { useSyncExternalStoreWithSelector } from "use-sync-external-store/with-selector";
import type { Signal } from "@/core/signal";

export function useSignal<T>(signal: Signal<T>): T {
  return useSyncExternalStore(signal.watch, signal.get);
}

/** Redraws only when the picked part changes, so `pick` must return a primitive or a stable object. */
export function useSignalPart<T, Part>(signal: Signal<T>, pick: (value: T) => Part): Part {
  return useSyncExternalStore(signal.watch, () => pick(signal.get()));
}

/** For a part that `pick` builds anew: it redraws only when one of the part's fields changes. */
export function useSignalShape<T, Part>(signal: Signal<T>, pick: (value: T) => Part): Part {
  return useSyncExternalStoreWithSelector(signal.watch, signal.get, null, pick, shallowEqual);
}
