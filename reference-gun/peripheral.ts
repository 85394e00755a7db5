import bleno, { type ConnectionHandle } from "@stoprocent/bleno";
import { GUN_GATT } from "@/infrastructure/profile/codec";
import type { SimulatedGun } from "@/infrastructure/simulator/simulated-gun";
import { advertOf, plainUuid } from "./advert";

export type Log = (line: string) => void;

const hex = (frame: Uint8Array): string =>
  Buffer.from(frame).toString("hex").toUpperCase().replace(/..\B/g, "$& ");

/** Serves the gun's GATT profile to one central at a time. It cannot bond, since bleno answers no pairing. */
export async function putOnRadio(gun: SimulatedGun, log: Log): Promise<void> {
  let central: ConnectionHandle | null = null;

  const commands = new bleno.Characteristic({
    uuid: plainUuid(GUN_GATT.commands),
    properties: ["write"],
    onWriteRequest(_handle, frame, _offset, _withoutResponse, acknowledge) {
      log(`app → gun  ${hex(frame)}`);
      acknowledge(bleno.Characteristic.RESULT_SUCCESS);
      gun.receive(frame);
    },
  });
  const reports = new bleno.Characteristic({
    uuid: plainUuid(GUN_GATT.reports),
    properties: ["notify"],
    onSubscribe(handle, _longest, send) {
      gun.connectTo({
        notify(frame) {
          log(`gun → app  ${hex(frame)}`);
          send(Buffer.from(frame));
        },
        onDropped: () => bleno.disconnect(handle),
      });
    },
    onUnsubscribe: () => gun.connectTo(null),
  });

  function advertiseIfFree(): void {
    const free = central === null && gun.switches.get().powered;
    if (free) bleno.startAdvertisingWithEIRData(...advertOf(gun));
    else bleno.stopAdvertising();
  }

  function onCentral(handle: ConnectionHandle | null, news: string): void {
    central = handle;
    gun.connectTo(null);
    log(news);
    advertiseIfFree();
  }

  await bleno.waitForPoweredOnAsync();
  const uuid = plainUuid(GUN_GATT.service);
  await bleno.setServicesAsync([
    new bleno.PrimaryService({ uuid, characteristics: [commands, reports] }),
  ]);
  await bleno.startAdvertisingWithEIRDataAsync(...advertOf(gun));
  bleno.on("accept", (address, handle) => onCentral(handle, `${address} connected`));
  bleno.on("disconnect", (address) => onCentral(null, `${address} disconnected`));
  gun.switches.watch(advertiseIfFree);
}
