import { createInterface } from "node:readline";
import { causeOf } from "@/core/errors";
import { PANEL_HELP, press } from "./panel";

async function main(): Promise<void> {
  // The Bluetooth library opens its driver as it loads, and that can fail.
  const { startGun } = await import("./start");
  const gun = await startGun(process.argv.slice(2), console.log);
  console.log(`${gun.name} is advertising. ${PANEL_HELP}`);
  for await (const line of createInterface({ input: process.stdin })) {
    if (!press(gun, line)) console.log(PANEL_HELP);
  }
}

main().catch((error: unknown) => {
  console.error(`The gun did not start: ${causeOf(error)}`);
  console.error("docs/phone-builds.md says how to prepare the radio.");
  process.exit(1);
});
