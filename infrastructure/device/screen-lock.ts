import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createQueue } from "@/core/queue";
import type { Foreground, Wakefulness } from "@/domain/ports/device-features";
import { bestEffort } from "@/infrastructure/device/best-effort";

const TAG = "recording";

export function createScreenLock(foreground: Foreground): Wakefulness["keepScreenOn"] {
  let wanted = false;
  let everWanted = false;
  const inTurn = createQueue();

  function apply(): void {
    void inTurn(async () => {
      // Android sets the window's flag only for the first holder, so a new activity needs both calls.
      await bestEffort(deactivateKeepAwake(TAG));
      if (wanted) await bestEffort(activateKeepAwakeAsync(TAG));
    });
  }

  // A browser drops the lock when hidden, and Android refuses either call without an activity.
  foreground.onChange((inFront) => {
    if (inFront && everWanted) apply();
  });

  return (on) => {
    if (on === wanted) return;
    wanted = on;
    everWanted = true;
    apply();
  };
}
