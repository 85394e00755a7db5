import type { TimeSource } from "@/core/clock";
import { createEmitter, createSignal } from "@/core/signal";
import type { RadioStatus } from "@/domain/guns/fleet";
import { canConnect, type Radio } from "@/domain/ports/gun-link";
import {
  createSimulatedGun,
  type SimulatedGun,
  type SimulatedGunOptions,
} from "@/infrastructure/simulator/simulated-gun";
import { createSimulatedLink } from "@/infrastructure/simulator/simulated-link";

/** `ask` is not granted yet, and will be when the app asks. */
export type SimulatedPermission = "granted" | "ask" | "denied" | "blocked";

export type SimulatedBooth = {
  radio: Radio;
  addGun(options: SimulatedGunOptions): SimulatedGun;
  /** Throws for a serial that was never added. */
  gun(serial: string): SimulatedGun;
  guns(): readonly SimulatedGun[];
  setRadioStatus(status: RadioStatus): void;
  setPermission(permission: SimulatedPermission): void;
  close(): void;
};

export type BoothOptions = {
  clock: TimeSource;
  seed: number;
  connectMs?: number;
  echoMs?: number;
  linkLimit?: number;
};

/** Simulated guns behind a simulated radio, which carries the same bytes as the real one. */
export function createSimulatedBooth(options: BoothOptions): SimulatedBooth {
  const { clock, seed, connectMs = 150, echoMs = 120 } = options;
  const status = createSignal<RadioStatus>("unknown");
  const changes = createEmitter();
  let guns: readonly SimulatedGun[] = [];
  let hardware: RadioStatus = "ready";
  let permission: SimulatedPermission = "granted";

  function actualStatus(): RadioStatus {
    if (permission === "granted") return hardware;
    return permission === "ask" ? "denied" : permission;
  }

  async function check(): Promise<RadioStatus> {
    status.set(actualStatus());
    return status.get();
  }

  function onRadioChange(): void {
    if (status.get() !== "unknown") status.set(actualStatus());
    if (!canConnect(actualStatus())) for (const gun of guns) gun.dropLink();
    changes.emit();
  }

  const link = createSimulatedLink({
    clock,
    connectMs,
    linkLimit: options.linkLimit ?? Number.POSITIVE_INFINITY,
    guns: () => guns,
    canScan: () => actualStatus() === "ready",
    canConnect: () => canConnect(actualStatus()),
    changes,
  });

  function request(): Promise<RadioStatus> {
    if (permission === "ask") permission = "granted";
    return check();
  }

  return {
    radio: { link, access: { status, check, request } },
    addGun(gunOptions) {
      const gun = createSimulatedGun(gunOptions, { clock, seed, echoMs });
      guns = [...guns, gun];
      gun.switches.watch(() => changes.emit());
      changes.emit();
      return gun;
    },
    gun(serial) {
      const gun = guns.find((one) => one.serial === serial);
      if (!gun) throw new Error(`The booth has no gun ${serial}`);
      return gun;
    },
    guns: () => guns,
    setRadioStatus(next) {
      hardware = next;
      onRadioChange();
    },
    setPermission(next) {
      permission = next;
      onRadioChange();
    },
    close() {
      for (const gun of guns) void link.disconnect(gun.bleId);
    },
  };
}
