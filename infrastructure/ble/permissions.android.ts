import { type Permission, PermissionsAndroid, Platform } from "react-native";
import type { BlePermissions, Grant } from "@/infrastructure/ble/ble-access";

const ANDROID_12 = 31;

function neededPermissions(): Permission[] {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= ANDROID_12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function held(): Promise<boolean> {
  const checks = await Promise.all(neededPermissions().map((one) => PermissionsAndroid.check(one)));
  return checks.every(Boolean);
}

async function ask(): Promise<Grant> {
  const needed = neededPermissions();
  const results = await PermissionsAndroid.requestMultiple(needed);
  const answers = needed.map((permission) => results[permission]);
  if (answers.includes("never_ask_again")) return "blocked";
  return answers.every((answer) => answer === "granted") ? "granted" : "denied";
}

export const blePermissions: BlePermissions = { held, ask };
