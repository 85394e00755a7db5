import { type BleError, BleErrorCode } from "react-native-ble-plx";
import { BondFailure } from "@/domain/ports/gun-link";

const INSUFFICIENT_AUTHENTICATION = 5;
const INSUFFICIENT_ENCRYPTION = 15;
const ANDROID_AUTH_FAIL = 137;
// Android reports why a link ended in the same field, as the controller's code.
const AUTHENTICATION_FAILURE = 5;
const KEY_MISSING = 6;
/** CoreBluetooth's `peerRemovedPairingInformation`, which the library passes on unnamed. */
const IOS_PEER_REMOVED_PAIRING = 14;

/** Turns the library's error into a `BondFailure` where it is one. */
export function withBondFault(error: unknown): unknown {
  const { errorCode, ...codes } = (error ?? {}) as Partial<BleError>;
  const att = Number(codes.attErrorCode);
  const keysDiffer =
    errorCode === BleErrorCode.DeviceDisconnected &&
    [AUTHENTICATION_FAILURE, KEY_MISSING].includes(att);
  if (keysDiffer || Number(codes.iosErrorCode) === IOS_PEER_REMOVED_PAIRING) {
    return new BondFailure("bondLost");
  }
  const refused =
    [INSUFFICIENT_AUTHENTICATION, INSUFFICIENT_ENCRYPTION].includes(att) ||
    codes.androidErrorCode === ANDROID_AUTH_FAIL;
  return refused ? new BondFailure("bondRefused") : error;
}
