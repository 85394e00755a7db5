import { createQueue } from "@/core/queue";
import { FAVOURITES_MAX } from "@/domain/catalogue/entries";
import type { Catalogues } from "@/domain/ports/catalogue";
import type { Recorder } from "@/domain/recording/recorder";
import { Refusal } from "@/domain/refusal";

/** Both reject with a `Refusal` where the rules forbid them. */
export type DeviceActions = {
  setFavourite(deviceId: string, favourite: boolean): Promise<void>;
  /** Takes the gun out of its groups. Its history stays, and is found again by its serial. */
  forgetGun(deviceId: string): Promise<void>;
};

export function createDeviceActions(
  { devices, groups }: Catalogues,
  recorder: Pick<Recorder, "runOf">,
): DeviceActions {
  const inTurn = createQueue();
  return {
    setFavourite: (deviceId, favourite) =>
      inTurn(async () => {
        const others = devices.get().filter((device) => device.favourite && device.id !== deviceId);
        if (favourite && others.length >= FAVOURITES_MAX) throw new Refusal("favouritesFull");
        await devices.update(deviceId, { favourite });
      }),
    forgetGun: (deviceId) =>
      inTurn(async () => {
        if (recorder.runOf(deviceId)) throw new Refusal("openSession");
        for (const { id, deviceIds } of groups.get()) {
          if (!deviceIds.includes(deviceId)) continue;
          await groups.update(id, { deviceIds: deviceIds.filter((other) => other !== deviceId) });
        }
        await devices.remove(deviceId);
      }),
  };
}
