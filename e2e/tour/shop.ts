import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import type { Driver } from "@/e2e/tour/tour";
import type { RigSetup } from "@/rig/rig-types";

/** Each is as long as a name may be, or nearly. */
export const NAMES = {
  gun: "Reciprocator left upper, north wall 01",
  twin: "Reciprocator left upper, north wall 02",
  manual: "Manual touch-up gun at the exit door",
  stranger: "Spare from the old line, not yet paired",
  group: "Automatic booth by the curing oven west",
  recipe: "Anthracite fine texture, deep recesses",
  otherRecipe: "Recoat over zinc primer, low current",
  powder: "RAL 7016 polyester fine texture outdoor",
  job: "Balcony railings for Harbour View phase",
  setup: "Railings and gates on the long hangers",
};

export const SHOP: RigSetup = {
  now: "2027-09-22T08:00:00Z",
  holdClock: true,
  guns: [
    { name: NAMES.gun, trigger: "on" },
    { name: NAMES.twin, trigger: "on" },
    { name: "A3", trigger: "on", maxKV: 60 },
    { name: "A4", trigger: "on" },
    { name: NAMES.manual, trigger: "on" },
    { name: NAMES.stranger, paired: false },
  ],
  groups: [{ name: NAMES.group, guns: [NAMES.gun, NAMES.twin, "A3", "A4"] }],
  recipes: [{ name: NAMES.recipe }, { name: NAMES.otherRecipe, kV: 45, mA: 0.015 }],
  powders: [{ name: NAMES.powder, pricePerKg: 412.5, densityGcm3: 1.55 }],
  prices: { powderPerKg: 9.2, airPerM3: 0.025, energyPerKWh: 0.19 },
};

export const FULL_BOOTH: RigSetup = { ...SHOP, guns: 16, groups: [{ name: NAMES.group }] };

/** Two weighed racks and one that is not, with costs in the thousands. */
export async function recordRacks(app: Driver) {
  const rack = { seconds: 300, group: NAMES.group, job: NAMES.job, powder: NAMES.powder };
  const counts = { ...BLANK_WEIGH_IN, parts: 24, areaM2: 0.6, reclaimedKg: 0.5, targetFilmUm: 70 };
  await app.rig.recordRun({ seconds: 60, guns: [NAMES.manual] });
  for (const depositedKg of [1.6, 1.9]) {
    await app.rig.recordRun({ ...rack, edit: { weighIn: { ...counts, depositedKg } } });
  }
}
