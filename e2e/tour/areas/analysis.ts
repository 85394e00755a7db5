import { NAMES, recordRacks, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap, choose, visit }) {
    await recordRacks(app);
    await app.tab("Analysis");
    await look("usage");
    await choose(/^Costs/);
    await look("costs");
    await choose(/^Compare/);
    await tap(/^Show the values of Cost/);
    await look("compare");
    await choose(/^Efficiency/);
    await choose(/^Job/);
    await look("efficiency");
    await visit(starting(NAMES.job), "run-list");
  },
};
