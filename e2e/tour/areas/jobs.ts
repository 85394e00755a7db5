import { NAMES, recordRacks, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

const POWDERS = Array.from({ length: 8 }, (_, at) => ({ name: `RAL ${9001 + at} smooth gloss` }));

export const area: Area = {
  setup: { ...SHOP, powders: [...(SHOP.powders ?? []), ...POWDERS] },
  async walk({ app, look, tap, back, peek, visit, dismiss }) {
    await recordRacks(app);
    await app.gun("A4").changeAtGun({ kV: 35 });
    for (const job of [NAMES.job, "Doors"]) {
      await app.rig.recordRun({ seconds: 30, group: NAMES.group, job });
    }
    await app.tab("Groups");
    await tap(starting(NAMES.group));
    await visit(/^Weigh 2 racks/, "weighing");
    await tap(/^Job and powder/);
    await tap(/^Use the job Balcony/);
    await tap("Lot and operator");
    await look("rack-plan");
    await tap(/^Powder:/);
    await look("powder-search");
    await app.dismiss();
    await tap(/^Job details/);
    await app.type("Order number", "PO-2027-000481");
    await look("job-form");
    await tap("Save");
    await tap("Done");
    await app.see("Run again");
    await look("run-again");
    await dismiss();
    await tap("Colour change");
    await app.rig.fastForward(90_000);
    await look("colour-change");
    await tap(/^Stop session/);
    await app.see("application cost");
    await look("colour-change-summary");
    await peek(/^Job and powder/, "colour-change-labels");
    await back();
    await app.rig.recordRun({ seconds: 30, guns: [NAMES.manual], job: NAMES.job });
    await app.gun(NAMES.manual).changeAtGun({ kV: 35 });
    await app.rig.play(3000);
    await app.tab("Devices");
    await tap(starting(NAMES.manual));
    await look("live-job");
    await peek(/^Run again/, "live-run-again");
    await tap("Colour change");
    await look("live-colour-change");
  },
};
