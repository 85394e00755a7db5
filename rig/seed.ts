import type { Services } from "@/composition/services";
import type { SimulatedBooth } from "@/infrastructure/simulator/booth";
import { gunsOf } from "@/rig/rig-booth";
import type { RigSetup } from "@/rig/rig-types";

const USUAL_RECIPE = { kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };

export function named<Entry extends { name: string }>(all: readonly Entry[], name: string): Entry {
  const found = all.find((entry) => entry.name === name);
  if (!found) throw new Error(`The rig knows nothing named ${name}`);
  return found;
}

export async function seed(
  services: Services,
  booth: SimulatedBooth,
  setup: RigSetup,
): Promise<void> {
  const { pairedGuns, prices, recipes, powders, groups } = services.workspace.get();
  const { demoMode = false, ...preferences } = setup.preferences ?? {};
  const paired = gunsOf(setup)
    .filter((gun) => gun.paired !== false)
    .map((gun) => gun.name);

  await services.preferences.update({ safetyNoticeSeen: paired.length > 0, ...preferences });
  await prices.update(setup.prices ?? {});
  for (const name of paired) {
    const { serial: id, bleId } = named(booth.guns(), name);
    await pairedGuns.save({ id, bleId, name, firmware: "", favourite: false, lastSeenAt: null });
  }
  for (const recipe of setup.recipes ?? []) await recipes.save({ ...USUAL_RECIPE, ...recipe });
  for (const powder of setup.powders ?? []) {
    await powders.save({ pricePerKg: null, densityGcm3: null, ...powder });
  }
  for (const { name, guns = paired } of setup.groups ?? []) {
    await groups.save({ name, serials: guns.map((gun) => named(pairedGuns.get(), gun).id) });
  }
  await services.setDemoMode(demoMode);
}
