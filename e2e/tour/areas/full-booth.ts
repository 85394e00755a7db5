import { FULL_BOOTH, NAMES } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

/** The smallest tiles and the longest lists. */
export const area: Area = {
  setup: FULL_BOOTH,
  async walk({ app, look, tap }) {
    await app.tab("Groups");
    await tap(starting(NAMES.group));
    await tap("Start session");
    await app.gun("A7").set({ powered: false });
    await app.rig.play(8000);
    await look("sixteen-board");
    await tap(/^Apply recipe/);
    await tap(starting(NAMES.recipe));
    await look("sixteen-preview");
  },
};
