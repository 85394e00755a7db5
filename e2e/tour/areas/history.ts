import { recordRacks, SHOP } from "@/e2e/tour/shop";
import type { Area } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, peek, tap }) {
    await recordRacks(app);
    await app.tab("History");
    await look("history");
    if (await app.has("button", /^Filter/)) await peek(/^Filter/, "filters");
    await peek(/^Export/, "export");
    await tap(/^More for/);
    await look("run-menu");
    await tap("Delete run");
    await look("run-deleted");
  },
};
