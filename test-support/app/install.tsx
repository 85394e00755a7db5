import { Root } from "@/app/root";
import { bootApp } from "@/composition/react/app-boot";
import { createSignal } from "@/core/signal";
import { createRig } from "@/rig/create-rig";
import type { World } from "@/rig/rig-booth";
import type { Rig, RigSetup } from "@/rig/rig-types";
import { createKeptFiles } from "@/test-support/kept-files";
import { createTestDevice } from "@/test-support/test-device";

/** The app on Node, with a database, files and guns that outlast each launch. */
export function installApp(setup: RigSetup, disk = createTestDevice()) {
  const files = createKeptFiles();
  let world: World | undefined;
  let end = () => {};

  const install = {
    files,
    disk,
    rig: undefined as Rig,
    inFront: createSignal(true),
    /** Kills the app, as the system would. */
    kill: () => end(),
    /** Gives the root to render, once the app has started or failed to. */
    async launch() {
      const inFront = createSignal(true);
      const device = {
        files,
        sharePdf: files.sharePdf,
        foreground: { isInFront: inFront.get, onChange: inFront.watch },
      };
      const onReady = (rig: Rig) => Object.assign(install, { rig, inFront });
      const adapters = createRig({ setup, device, world, onReady });
      end = () => {
        world = adapters.end();
        disk.kill();
      };
      const appBoot = bootApp(adapters, disk.load);
      await new Promise((resolve) => appBoot.state.watch(resolve));
      return <Root appBoot={appBoot} />;
    },
  };
  return install;
}
