import noble from "@stoprocent/noble";
import { decodeAdvert, GUN_GATT } from "@/infrastructure/profile/codec";
import { createFrameListeners } from "@/infrastructure/profile/frame-listeners";
import { plainUuid } from "../advert";

const [SERVICE, COMMANDS, REPORTS] = [GUN_GATT.service, GUN_GATT.commands, GUN_GATT.reports].map(
  plainUuid,
);

/** The app's `GunLink` on a second, independent GATT stack, in the phone's place. */
export async function connectNobleLink() {
  await noble.waitForPoweredOnAsync();
  const framesOf = createFrameListeners();
  let connection = null;
  return {
    scan(onFound) {
      noble.on("discover", ({ id, rssi, advertisement: { localName, manufacturerData } }) => {
        const serial = manufacturerData && decodeAdvert(manufacturerData);
        if (serial) onFound({ bleId: id, name: localName, rssi, serial });
      });
      noble.startScanning([SERVICE], true);
      return () => noble.removeAllListeners("discover");
    },
    async connect(bleId, onLost) {
      const peripheral = await noble.connectAsync(bleId);
      peripheral.once("disconnect", onLost);
      const { characteristics } = await peripheral.discoverSomeServicesAndCharacteristicsAsync(
        [SERVICE],
        [COMMANDS, REPORTS],
      );
      const [commands, reports] = [COMMANDS, REPORTS].map((uuid) =>
        characteristics.find((one) => one.uuid === uuid),
      );
      reports.on("data", framesOf(bleId).emit);
      await reports.subscribeAsync();
      connection = { peripheral, commands };
    },
    write: (_, frame) => connection.commands.writeAsync(Buffer.from(frame), false),
    onNotify: (bleId, listener) => framesOf(bleId).on(listener),
    disconnect: () => connection.peripheral.disconnectAsync(),
  };
}
