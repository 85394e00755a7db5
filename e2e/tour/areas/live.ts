import { NAMES, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap, peek, visit }) {
    await tap(starting(NAMES.manual));
    await look("live");
    await peek(/^Job and powder/, "rack-sheet");
    await visit(/^Recipes/, "recipes", () =>
      visit(starting(NAMES.recipe), "recipe-form", () => peek(/^Delete/, "question")),
    );
    await app.select("Recipe", NAMES.recipe);
    await app.rig.play(1000);
    await app.type(/^Current/, "0.125");
    await look("live-typed");
  },
};
