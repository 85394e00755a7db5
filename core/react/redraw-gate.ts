import { createContext, useCallback, useContext } from "react";
import type { Cancel } from "@/core/signal";

type Redraw = () => void;
export type Watch = (redraw: Redraw) => Cancel;

/** Holds back the redraws of a screen that cannot be seen. Its views stay as they are, ready to show. */
type RedrawGate = {
  watch(source: Watch, redraw: Redraw): Cancel;
  /** Lets each redraw that was held back through, once. */
  catchUp(): void;
};

export function createRedrawGate(isOpen: () => boolean): RedrawGate {
  const held = new Set<Redraw>();
  return {
    watch(source, redraw) {
      const cancel = source(() => (isOpen() ? redraw() : held.add(redraw)));
      return () => {
        cancel();
        held.delete(redraw);
      };
    },
    catchUp() {
      for (const redraw of [...held]) if (held.delete(redraw)) redraw();
    },
  };
}

export const RedrawGateContext = createContext(createRedrawGate(() => true));

export function useGated(source: Watch): Watch {
  const gate = useContext(RedrawGateContext);
  return useCallback((redraw) => gate.watch(source, redraw), [gate, source]);
}
