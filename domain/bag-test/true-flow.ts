import { cancelAll, type Signal } from "@/core/signal";
import { type BagTest, factorAt } from "@/domain/bag-test/bag-test";
import type { Fleet } from "@/domain/guns/fleet";
import type { Gun, GunState, Reading } from "@/domain/guns/gun";

const times = (reading: Reading, factor: number): Reading => ({
  ...reading,
  powderGs: reading.powderGs * factor,
});

function corrected(gun: Gun, tests: Signal<readonly BagTest[]>): Gun {
  let known = { tests: tests.get(), factor: factorAt(tests.get(), gun.id) };
  let last: { state: GunState; factor: number; shown: GunState } | null = null;

  function currentFactor(): number {
    const all = tests.get();
    if (all !== known.tests) known = { tests: all, factor: factorAt(all, gun.id) };
    return known.factor;
  }

  function get(): GunState {
    const [state, factor] = [gun.state.get(), currentFactor()];
    if (factor === 1 || !state.reading) return state;
    if (last?.state !== state || last.factor !== factor) {
      last = { state, factor, shown: { ...state, reading: times(state.reading, factor) } };
    }
    return last.shown;
  }

  return {
    id: gun.id,
    state: {
      get,
      watch(listener) {
        const watches = [gun.state, tests].map((source) => source.watch(() => listener(get())));
        return () => cancelAll(watches);
      },
    },
    onReading: (listener) => gun.onReading(listener),
    recentReadings: () =>
      gun.recentReadings().map((one) => ({ ...one, reading: times(one.reading, currentFactor()) })),
    send: (change) => gun.send(change),
  };
}

/** The guns as screens show them. `onReading` still gives what a gun reports. */
export function withTrueFlow(fleet: Fleet, tests: Signal<readonly BagTest[]>): Fleet {
  const shown = new WeakMap<Gun, Gun>();
  return {
    ...fleet,
    gun(serial) {
      const reporting = fleet.gun(serial);
      const gun = shown.get(reporting) ?? corrected(reporting, tests);
      shown.set(reporting, gun);
      return gun;
    },
  };
}
