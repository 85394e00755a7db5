import { NAMES, recordRacks, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

const CHEAPER = { name: "RAL 9016 smooth gloss", pricePerKg: 7.4, recoveryPct: 85 };

/** The dialogs that explain at length, and the sheet of a long task. */
export const area: Area = {
  setup: { ...SHOP, powders: [...(SHOP.powders ?? []), CHEAPER] },
  async walk({ app, look, tap, dismiss }) {
    await recordRacks(app);
    await app.tab("History");
    await tap(starting(NAMES.job));
    await tap(/^Job and powder/);
    await app.select("Powder", CHEAPER.name);
    await tap("Done");
    await app.see("The price has not changed");
    await look("price-kept");
    await tap("Keep the price");
    await app.type("Deposited", "90");
    await tap("Save");
    await app.see("These figures do not add up");
    await look("doubtful-weight");
    await tap("Save anyway");

    await app.tab("Settings");
    await tap(/^Free space/);
    await tap(/^Remove samples$/);
    await app.see(/^Remove the samples from before/);
    await look("free-space-question");
    await dismiss();
    await app.rig.stallBackupSharing();
    await tap(/^Back up/);
    await tap("Back up and share");
    await app.see("Writing and checking the backup");
    await look("backup-progress");
  },
};
