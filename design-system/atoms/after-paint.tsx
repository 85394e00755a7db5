import { type ReactNode, useEffect, useState } from "react";

/**
 * The value, one frame late, so that a tap is answered before what follows from it is drawn.
 * It must be the same value until it changes, or each frame would redraw.
 * React's own deferring starts over at each reading, and sixteen guns leave it no time to finish.
 */
export function useAfterPaint<Value>(value: Value, first: Value = value): Value {
  const [painted, setPainted] = useState(first);
  useEffect(() => {
    if (painted === value) return;
    const frame = requestAnimationFrame(() => setPainted(value));
    return () => cancelAnimationFrame(frame);
  }, [painted, value]);
  return painted;
}

/** Mounts a frame late. Nothing may lie under it, or that would move. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint(true, false) ? children : null;
}

const ROWS_A_FRAME = 4;

/** For many rows that start out of view: a few in each frame, so that no tap waits for all. */
export function RowsAfterPaint({ children }: { children: readonly ReactNode[] }): ReactNode {
  const [wanted, setWanted] = useState(ROWS_A_FRAME);
  const count = useAfterPaint(wanted, 0);
  if (count === wanted && count < children.length) setWanted(count + ROWS_A_FRAME);
  return children.slice(0, count);
}
