import { useCallback, useEffect, useReducer, useSyncExternalStore } from "react";
import { repeatEvery, type TimeSource } from "@/core/clock";
import { useGated } from "@/core/react/redraw-gate";

const MINUTE_MS = 60_000;

/** The time at each redraw of the caller, who redraws once a second while `ticking`. */
export function useNow(clock: TimeSource, ticking: boolean): number {
  "use no memo";
  const [, redraw] = useReducer((draws: number) => draws + 1, 0);
  const eachSecond = useGated(useCallback((tick) => repeatEvery(clock, 1000, tick), [clock]));
  useEffect(() => (ticking ? eachSecond(redraw) : undefined), [eachSecond, ticking]);
  return clock.now();
}

/** What changes seldom, such as the date. It is polled, since the user can move the clock or the zone. */
export function useClockPart(clock: TimeSource, pick: (now: number) => number): number {
  return useSyncExternalStore(
    (check) => repeatEvery(clock, MINUTE_MS, check),
    () => pick(clock.now()),
  );
}
