import "@/rig/aimed-presses";
import { deviceFeatures } from "@/infrastructure/device/device-features";
import { createRig } from "@/rig/create-rig";
import type { Rig, RigSetup } from "@/rig/rig-types";

const STORAGE_KEY = "gun-rig";

const page = globalThis as { gunRigSetup?: RigSetup; gunRig?: Rig };
const saved = sessionStorage.getItem(STORAGE_KEY);

export const appAdapters = createRig({
  setup: page.gunRigSetup ?? {},
  device: deviceFeatures,
  world: saved ? JSON.parse(saved) : undefined,
  onReady(rig) {
    page.gunRig = rig;
  },
});

window.addEventListener("pagehide", () => {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(appAdapters.end()));
});
