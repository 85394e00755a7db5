import { useSyncExternalStore } from "react";
import type { Signal } from "@/core/signal";

export function useSignal<T>(signal: Signal<T>): T {
  return useSyncExternalStore(signal.watch, signal.get);
}

/** Redraws only when the picked part changes, so `pick` must return a primitive or a stable object. */
export function useSignalPart<T, Part>(signal: Signal<T>, pick: (value: T) => Part): Part {
  return useSyncExternalStore(signal.watch, () => pick(signal.get()));
}
