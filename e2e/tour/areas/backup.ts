import { recordRacks, SHOP } from "@/e2e/tour/shop";
import type { Area } from "@/e2e/tour/tour";

const MONTH_MS = 31 * 86_400_000;
const MONTH_AGO = `UPDATE run SET startedAt = startedAt - ${MONTH_MS}, endedAt = endedAt - ${MONTH_MS}`;

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, peek, tap }) {
    await recordRacks(app);
    await app.rig.sql(MONTH_AGO);
    // History may have read the runs already, and hears only of the app's own writes.
    await app.reload();
    await app.tab("History");
    await app.see(/in no backup/);
    await look("backup-reminder");
    await app.tab("Settings");
    await tap(/^Back up/);
    await look("back-up");
    await tap("Back up and share");
    await app.see(/^Last backup/);
    await app.miss("Back up and share");
    await app.rig.recordRun({ seconds: 10 });
    app.pickLastShared();
    await tap("Restore");
    await app.see(/later runs/);
    await look("restore-question");
    await tap("Cancel");
    await app.miss("Checking the file");
    await peek(/^Free space/, "free-space");

    await app.rig.sql("UPDATE run SET weighIn = '{' WHERE id = 1");
    await app.reload();
    await app.tab("History");
    await app.see("The database is damaged");
    await look("damaged");
    await app.rig.sql("UPDATE gunGroup SET serials = '['");
    await app.reload();
    await look("boot-damaged");
    await tap("Repair");
    await tap("Save and go on");
    await app.see(/Lost: 1 run/);
    await look("repaired");
    await tap("Done");
    await app.tab("Settings");
    await app.see("Damaged file");
    await look("damaged-file");
    await peek("Delete the damaged file", "delete-damaged-file");
  },
};
