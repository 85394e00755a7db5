import { cancelAll, type Signal } from "@/core/signal";
import { type Gun, type GunState, isSpraying } from "@/domain/guns/gun";

export type SameState = (a: GunState, b: GunState) => boolean;

export const seenSpraying = ({ link, reading }: GunState): boolean =>
  link === "live" && reading !== null && isSpraying(reading);

export const sameLinkAndSetpoints: SameState = (a, b) =>
  a.link === b.link && a.setpoints === b.setpoints;

export const sameForPlanning: SameState = (a, b) =>
  sameLinkAndSetpoints(a, b) &&
  a.unconfirmed === b.unconfirmed &&
  seenSpraying(a) === seenSpraying(b);

/** Several guns' states as one signal, which stays quiet through changes that `same` overlooks. */
export function statesOf(guns: readonly Gun[], same: SameState): Signal<readonly GunState[]> {
  const read = (): GunState[] => guns.map((gun) => gun.state.get());
  let kept = read();
  const differs = (gun: Gun, index: number): boolean => {
    const known = kept[index];
    return !known || !same(known, gun.state.get());
  };
  function get(): readonly GunState[] {
    if (guns.some(differs)) kept = read();
    return kept;
  }
  return {
    get,
    watch(listener) {
      let told = get();
      const watches = guns.map((gun) =>
        gun.state.watch(() => {
          if (get() === told) return;
          told = kept;
          listener(told);
        }),
      );
      return () => cancelAll(watches);
    },
  };
}
