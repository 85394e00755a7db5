import type { Foreground, Wakefulness } from "@/domain/ports/device-features";

/** iOS wakes the app for each frame through its Bluetooth background mode; a browser has no guns. */
export function createRecordingService(_foreground: Foreground): Wakefulness["keepRunning"] {
  return () => undefined;
}
