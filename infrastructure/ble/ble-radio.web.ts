import type { TimeSource } from "@/core/clock";
import type { Radio } from "@/domain/ports/gun-link";
import { createSimulatedBooth } from "@/infrastructure/simulator/booth";

/** The Bluetooth library has no browser side, so the radio there is an empty, unsupported one. */
export function createBleRadio(clock: TimeSource): Radio {
  const booth = createSimulatedBooth({ clock, seed: 0 });
  booth.setRadioStatus("unsupported");
  return booth.radio;
}
