import { type Miss, missesBeside, missGiven } from "@/components/live/misses";
import { type Cancel, createEmitter, createSignal, type Emitter, type Signal } from "@/core/signal";
import type { Gun, GunState, Setpoints } from "@/domain/guns/gun";

/** The requests that one gun has missed, kept true as it reports and as newer commands go out. */
export type MissLog = Signal<readonly Miss[]> & {
  add(miss: Miss): void;
  supersede(newer: Partial<Setpoints>): void;
  clear(): void;
  /** When a request is missed, and again if it turns out to have landed. */
  onNews: Emitter<Miss>["on"];
};

export function createMissLog(gun: Gun): MissLog {
  const misses = createSignal<readonly Miss[]>([]);
  const news = createEmitter<Miss>();
  let stopFollowing: Cancel | null = null;
  let seen = gun.state.get();

  // It follows the gun only while there is something to correct, since it outlives its screen.
  function keep(next: readonly Miss[]): void {
    misses.set(next);
    if (next.length > 0) {
      seen = gun.state.get();
      stopFollowing ??= gun.state.watch(follow);
    } else {
      stopFollowing?.();
      stopFollowing = null;
    }
  }

  function follow({ unconfirmed, setpoints }: GunState): void {
    const sent = unconfirmed !== seen.unconfirmed && unconfirmed;
    if (!setpoints || (!sent && setpoints === seen.setpoints)) return;
    const standing = sent ? missesBeside(misses.get(), sent) : misses.get();
    const next = standing.flatMap((miss) => missGiven(miss, setpoints) ?? []);
    keep(next);
    for (const miss of next)
      if (miss.fate === "landed" && !standing.includes(miss)) news.emit(miss);
  }

  return {
    get: misses.get,
    watch: misses.watch,
    add(missed) {
      const { setpoints } = gun.state.get();
      const miss = (setpoints && missGiven(missed, setpoints)) ?? missed;
      keep([...missesBeside(misses.get(), miss.change), miss]);
      news.emit(miss);
    },
    supersede: (newer) => keep(missesBeside(misses.get(), newer)),
    clear: () => keep([]),
    onNews: news.on,
  };
}
