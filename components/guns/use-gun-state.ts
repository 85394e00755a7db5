import { useEffect, useReducer } from "react";
import { type LinkView, linkView } from "@/components/guns/link-view";
import { useWording } from "@/components/wording";
import { repeatEvery, type TimeSource } from "@/core/clock";
import { useSignal } from "@/core/react/use-signal";
import type { Gun, GunState } from "@/domain/guns/gun";

/** The time. While `ticking`, the caller redraws once a second. */
export function useNow(clock: TimeSource, ticking: boolean): number {
  const [, redraw] = useReducer((draws: number) => draws + 1, 0);
  useEffect(() => (ticking ? repeatEvery(clock, 1000, redraw) : undefined), [clock, ticking]);
  return clock.now();
}

type WatchedGun = { state: GunState; link: LinkView; now: number };

/** Redraws with each reading, and by the clock only while none comes. */
export function useGunState(gun: Gun, clock: TimeSource): WatchedGun {
  const state = useSignal(gun.state);
  const now = useNow(clock, state.link !== "live" && state.lastSeenAt !== null);
  return { state, link: linkView(state, now, useWording()), now };
}
