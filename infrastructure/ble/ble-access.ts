import { type BleError, BleErrorCode, type BleManager, type State } from "react-native-ble-plx";
import { createSignal } from "@/core/signal";
import type { RadioStatus } from "@/domain/guns/fleet";
import type { RadioAccess } from "@/domain/ports/gun-link";

export type Grant = "granted" | "denied" | "blocked";

export type BlePermissions = { held(): Promise<boolean>; ask(): Promise<Grant> };

const STATUS_OF: Record<`${State}`, RadioStatus> = {
  Unknown: "unknown",
  Resetting: "off",
  Unsupported: "unsupported",
  // iOS asks only once, so a refusal there can be undone only in Settings.
  Unauthorized: "blocked",
  PoweredOff: "off",
  PoweredOn: "ready",
};

type BleAccess = RadioAccess & {
  /** Takes what a failed scan says about the phone into the status. */
  explain(error: BleError): void;
};

export function createBleAccess(manager: () => BleManager, permissions: BlePermissions): BleAccess {
  const status = createSignal<RadioStatus>("unknown");
  let hardware: RadioStatus = "unknown";
  let grant: Grant = "granted";
  let locationOff = false;
  let firstState: Promise<void> | undefined;

  function publish(): RadioStatus {
    if (grant !== "granted" && hardware !== "unsupported") status.set(grant);
    else status.set(hardware === "ready" && locationOff ? "locationOff" : hardware);
    return status.get();
  }

  // iOS says Unknown until its radio has started and the user has answered the prompt.
  function watchState(): Promise<void> {
    firstState ??= new Promise((resolve) => {
      manager().onStateChange((state) => {
        if (state === "Unknown") return;
        hardware = STATUS_OF[state];
        publish();
        resolve();
      }, true);
    });
    return firstState;
  }

  async function look(ask: boolean): Promise<RadioStatus> {
    if (await permissions.held()) grant = "granted";
    else if (ask) grant = await permissions.ask();
    else if (grant === "granted") grant = "denied";
    // Only a scan can tell whether location is on, so the next one finds out again.
    locationOff = false;
    await watchState();
    return publish();
  }

  return {
    status,
    check: () => look(false),
    request: () => look(true),
    explain({ errorCode }) {
      if (errorCode === BleErrorCode.LocationServicesDisabled) locationOff = true;
      publish();
    },
  };
}
