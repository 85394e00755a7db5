import { type LinkView, linkView } from "@/components/guns/link-view";
import { useWording } from "@/components/wording";
import type { TimeSource } from "@/core/clock";
import { useNow } from "@/core/react/use-clock";
import { useSignal } from "@/core/react/use-signal";
import type { Gun, GunState } from "@/domain/guns/gun";

type WatchedGun = { state: GunState; link: LinkView; now: number };

/** Redraws with each reading, and by the clock only while none comes. */
export function useGunState(gun: Gun, clock: TimeSource): WatchedGun {
  const state = useSignal(gun.state);
  const now = useNow(clock, state.link !== "live" && state.lastSeenAt !== null);
  return { state, link: linkView(state, now, useWording()), now };
}
