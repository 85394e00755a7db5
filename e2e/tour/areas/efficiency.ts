import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { NAMES, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

const steady = { kV: 70, mA: 0.06, powderGs: 20, airM3h: 4, powerW: 30 };
/** By powder setpoint: two settings that differ, and one rack that fell. */
const FIRST_PASSES = [
  [45, [54, 57, 55]],
  [40, [64, 66, 63]],
  [42, [31]],
] as const;

export const area: Area = {
  setup: {
    ...SHOP,
    guns: [{ name: NAMES.gun, steady }],
    groups: [{ name: NAMES.group }],
    prices: { ...SHOP.prices, recoveryPct: 85 },
  },
  async walk({ app, look, tap, back, choose }) {
    const rack = { seconds: 10, group: NAMES.group, job: NAMES.job, powder: NAMES.powder };
    for (const [powderFlowPct, passes] of FIRST_PASSES) {
      await app.gun(NAMES.gun).changeAtGun({ kV: 70, mA: 0.08, airFlowM3h: 4, powderFlowPct });
      for (const pct of passes) {
        const weighIn = { ...BLANK_WEIGH_IN, depositedKg: pct / 500, parts: 2, areaM2: 0.6 };
        await app.rig.recordRun({ ...rack, edit: { weighIn } });
      }
    }
    await app.tab("Analysis");
    await choose(/^Efficiency/);
    await app.see(/less powder/);
    await tap(/^Show the values/);
    await look("settings-compared");
    await tap(/^42% powder/);
    await tap(starting(NAMES.job));
    await app.see("What differed");
    await look("unusual-rack");
    await back();
    await back();
    await app.tab("Groups");
    await tap(starting(NAMES.group));
    await tap("Start session");
    await app.rig.fastForward(6000);
    await look("usual-powder");
  },
};
