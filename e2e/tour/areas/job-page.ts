import { NAMES, recordRacks, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

const LABELS = {
  customer: "Harbour View Developments and Partners",
  orderNumber: "PO-2027-004711-B, second call-off of six",
  note: "Thin in the lower corners of the second row, touched up by hand before the oven",
};

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, peek, tap, visit }) {
    const rack = { seconds: 60, group: NAMES.group, job: NAMES.job, powder: NAMES.powder };
    await app.rig.recordRun({ ...rack, edit: { colourChange: true } });
    await recordRacks(app);
    await app.rig.recordRun({ ...rack, edit: LABELS });
    await app.tab("History");
    await look("history-of-a-job");
    await tap("Jobs");
    await look("jobs");
    await tap("Quote a new part");
    await app.type("Area of one part", "1.25");
    await look("quote-new-part");
    await tap("Back");
    await tap(starting(NAMES.job));
    await look("job");
    await peek(/^Process record/, "job-record");
    await visit(/^Quote this job/, "quote-job");
  },
};
