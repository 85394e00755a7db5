import type { TimeSource } from "@/core/clock";
import { type Cancel, cancelAll } from "@/core/signal";
import { isRecording, type LinkSlot } from "@/domain/guns/links/link-slot";
import type { GunPort } from "@/domain/ports/gun-port";

const SEARCH_MS = 3000;
// After the first gun, the others that are in range advertise within this long.
const GATHER_MS = 500;

/** Bluetooth ids by serial; null when the radio cannot scan. */
export type Sightings = ReadonlyMap<string, string> | null;

type Search = { done: Promise<Sightings>; abandon(): void };

/** Listens for known guns, so that no time goes into dialling one that is not there. */
export function searchFor(
  sought: readonly { id: string; bleId: string }[],
  port: GunPort,
  clock: TimeSource,
): Search {
  const seen = new Map<string, string>();
  const cancels: Cancel[] = [];
  let finish: (sightings: Sightings) => void;
  const done = new Promise<Sightings>((resolve) => {
    finish = (sightings) => {
      cancelAll(cancels.splice(0));
      resolve(sightings);
    };
  });
  const abandon = (): void => finish(seen);

  cancels.push(
    clock.after(SEARCH_MS, abandon),
    port.scan(
      ({ bleId, serial }) => {
        const gun = sought.find((one) => (serial ? one.id === serial : one.bleId === bleId));
        if (!gun) return;
        if (seen.size === 0) cancels.push(clock.after(GATHER_MS, abandon));
        seen.set(gun.id, bleId);
        if (seen.size === sought.length) abandon();
      },
      () => finish(null),
    ),
  );
  return { done, abandon };
}

const ignore = (): void => {};

/** Out of sight an iPhone sleeps until its radio hears something, so it listens for a recording gun. */
export function waitForNextTry(
  waiting: readonly LinkSlot[],
  port: GunPort,
  clock: TimeSource,
  onDue: () => void,
): Cancel {
  const dueAt = Math.min(...waiting.map((slot) => slot.dueAt));
  if (!Number.isFinite(dueAt)) return ignore;
  const stopTimer = clock.after(dueAt - clock.elapsed(), onDue);
  const stopListening = waiting.some(isRecording) ? port.scan(ignore, ignore) : ignore;
  return () => {
    stopTimer();
    stopListening();
  };
}
