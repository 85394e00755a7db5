import { NAMES, recordRacks, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap, choose, visit }) {
    await recordRacks(app);
    await app.tab("History");
    await tap(starting(NAMES.job));
    await look("summary");
    await visit(/timeline/i, "timeline");
    await visit(/^Correct prices/, "correct-prices");
    await tap("Delete run");
    await tap("Delete");
    await look("summary-deleted");
    await tap("Undo");
    await tap(/efficiency/i);
    await look("weigh-in");
    await choose(/^Before/);
    await look("weigh-in-before-after");
    await choose(/^Film/);
    await look("weigh-in-film");
    await choose(/^Deposit/);
    await tap(/quote/i);
    await app.type(/parts to deliver/i, "12500");
    await look("quote");
  },
};
