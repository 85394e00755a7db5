import { parseArgs } from "node:util";
import { createDeviceClock } from "@/core/clock";
import { createSimulatedGun, type SimulatedGun } from "@/infrastructure/simulator/simulated-gun";
import { type Log, putOnRadio } from "./peripheral";

/** With the longest serial, this fills the scan response's 31 bytes. */
const LONGEST_NAME = 13;

/** Resolves once the gun advertises. */
export async function startGun(args: string[], log: Log): Promise<SimulatedGun> {
  const { values } = parseArgs({
    args,
    options: { serial: { type: "string", default: "REF-0001" } },
  });
  const { serial } = values;
  const gun = createSimulatedGun(
    { serial, name: `Gun ${serial}`.slice(0, LONGEST_NAME) },
    // A new seed gives a new boot number, as each start of a gun must.
    { clock: createDeviceClock(), seed: Date.now(), echoMs: 0 },
  );
  await putOnRadio(gun, log);
  return gun;
}
