import { encodeAdvert, GUN_GATT } from "@/infrastructure/profile/codec";

const FIELD = { flags: 0x01, services: 0x07, name: 0x09, manufacturer: 0xff };
const DISCOVERABLE_LE_ONLY = 0x06;

export const plainUuid = (uuid: string): string => uuid.replaceAll("-", "");

const field = (type: number, data: Uint8Array): Buffer => Buffer.of(data.length + 1, type, ...data);

/** The advertisement and the scan response. */
export function advertOf(gun: { name: string; serial: string }): [Buffer, Buffer] {
  const service = Buffer.from(plainUuid(GUN_GATT.service), "hex").reverse();
  return [
    Buffer.concat([
      field(FIELD.flags, Buffer.of(DISCOVERABLE_LE_ONLY)),
      field(FIELD.services, service),
    ]),
    Buffer.concat([
      field(FIELD.name, Buffer.from(gun.name)),
      field(FIELD.manufacturer, encodeAdvert(gun.serial)),
    ]),
  ];
}
