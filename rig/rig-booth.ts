import type { RadioStatus } from "@/domain/guns/fleet";
import {
  createSimulatedBooth,
  type SimulatedBooth,
  type SimulatedPermission,
} from "@/infrastructure/simulator/booth";
import { createRigClock, type RigClock } from "@/rig/rig-clock";
import type { RigGun, RigSetup } from "@/rig/rig-types";

const SEED = 7;

type RadioSwitches = { permission: SimulatedPermission; radioStatus: RadioStatus };

/** What outlasts a restart of the app, as real guns and real time do. */
export type World = RadioSwitches & {
  origin: number;
  elapsed: number;
  held: boolean;
  savedAt: number;
  guns: readonly RigGun[];
  stalls?: boolean;
};

type RigBooth = {
  clock: RigClock;
  booth: SimulatedBooth;
  setRadio(change: Partial<RadioSwitches>): void;
  save(): World;
};

export function gunsOf({ guns = 0 }: RigSetup): readonly RigGun[] {
  if (typeof guns !== "number") return guns;
  return Array.from({ length: guns }, (_, index) => ({ name: `A${index + 1}` }));
}

function freshWorld(setup: RigSetup): World {
  return {
    origin: setup.now ? Date.parse(setup.now) : Date.now(),
    elapsed: 0,
    held: setup.holdClock ?? false,
    savedAt: Date.now(),
    guns: gunsOf(setup),
    permission: setup.permission ?? "granted",
    radioStatus: setup.radioStatus ?? "ready",
  };
}

export function createRigBooth(setup: RigSetup, world = freshWorld(setup)): RigBooth {
  const clock = createRigClock(world.origin, world.held);
  // A gun's tick follows the clock, so carrying the clock on carries the ticks on.
  clock.skip(world.elapsed + (world.held ? 0 : Date.now() - world.savedAt));

  const { connectMs = 0, echoMs, linkLimit } = setup;
  const booth = createSimulatedBooth({ clock, seed: SEED, connectMs, echoMs, linkLimit });
  for (const [index, gun] of world.guns.entries()) {
    // Each call reads only the fields that it knows.
    booth.addGun({ serial: `RIG-${index + 1}`, ...gun }).set(gun);
  }

  function setRadio(change: Partial<RadioSwitches>): void {
    Object.assign(world, change);
    if (change.permission) booth.setPermission(change.permission);
    if (change.radioStatus) booth.setRadioStatus(change.radioStatus);
  }
  setRadio(world);
  booth.radio.access.status.watch((status) => {
    if (status === "ready") world.permission = "granted";
  });

  function save(): World {
    const guns = booth.guns().map((gun, index) => ({
      name: gun.name,
      ...world.guns[index],
      ...gun.switches.get(),
      setpoints: gun.setpoints(),
    }));
    const now = { elapsed: clock.elapsed(), held: clock.held, savedAt: Date.now() };
    return { ...world, ...now, guns };
  }

  return { clock, booth, setRadio, save };
}
