import type { TimeSource } from "@/core/clock";
import { type Cancel, cancelAll, createSignal, type Signal } from "@/core/signal";
import type { NearbyGun, ScanState } from "@/domain/guns/fleet";
import type { RadioAccess } from "@/domain/ports/gun-link";
import type { GunPort } from "@/domain/ports/gun-port";

const SCAN_MS = 30_000;
// Signal strength jitters with every advertisement, several times a second.
const RSSI_STEP = 4;

type NearbyScan = {
  state: Signal<ScanState>;
  start(): Cancel;
  stop(): void;
  unlist(bleId: string): void;
};

type ScanParts = {
  port: GunPort;
  access: RadioAccess;
  clock: TimeSource;
  isKnown(gun: NearbyGun): boolean;
};

/** The user's scan for guns that are not paired yet, listed in the order in which they appear. */
export function createNearbyScan({ port, access, clock, isKnown }: ScanParts): NearbyScan {
  const state = createSignal<ScanState>({ scanning: false, failed: false, nearby: [] });
  let running: Cancel[] | null = null;

  const list = (nearby: readonly NearbyGun[]): void => state.set({ ...state.get(), nearby });

  function onFound(gun: NearbyGun): void {
    if (isKnown(gun)) return;
    const { nearby } = state.get();
    const listed = nearby.find((other) => other.bleId === gun.bleId);
    if (!listed) list([...nearby, gun]);
    else if (Math.abs(listed.rssi - gun.rssi) >= RSSI_STEP || (gun.name && !listed.name)) {
      const fresh = { ...listed, ...gun, name: gun.name || listed.name };
      list(nearby.map((other) => (other === listed ? fresh : other)));
    }
  }

  function stop(failed = false): void {
    if (!running) return;
    cancelAll(running);
    running = null;
    state.set({ ...state.get(), scanning: false, failed });
  }

  async function run(mine: Cancel[]): Promise<void> {
    const status = await access.request();
    if (running !== mine) return;
    if (status !== "ready") return stop();
    mine.push(
      // A radio that is not ready explains itself through its status.
      port.scan(onFound, () => stop(access.status.get() === "ready")),
      access.status.watch(() => stop()),
      clock.after(SCAN_MS, () => stop()),
    );
  }

  return {
    state,
    start() {
      stop();
      const mine: Cancel[] = [];
      running = mine;
      state.set({ scanning: true, failed: false, nearby: [] });
      void run(mine);
      return () => {
        if (running === mine) stop();
      };
    },
    stop: () => stop(),
    unlist: (bleId) => list(state.get().nearby.filter((gun) => gun.bleId !== bleId)),
  };
}
