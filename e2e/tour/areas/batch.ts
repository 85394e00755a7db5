import { NAMES, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap, choose, visit, dismiss }) {
    await app.tab("Groups");
    await look("groups");
    await visit(starting(`Edit ${NAMES.group}`), "group-form");
    await tap(starting(NAMES.group));
    await look("board");
    await tap(/^Apply recipe/);
    await tap(/setups/i);
    await app.type("Name", NAMES.setup);
    await tap(/^Save/);
    await app.find("button", `Delete ${NAMES.setup}`);
    await look("setups");
    await dismiss();
    await tap(/^Set kV/);
    await look("adjust");
    await choose(/nudge/i);
    await look("nudge");
    await dismiss();
    await tap(/^Apply recipe/);
    await look("presets");
    await tap(starting(NAMES.recipe));
    await look("preview");
    await app.gun(NAMES.twin).set({ echo: "never" });
    await tap(/^Apply to/);
    await app.rig.play(6000);
    await look("results");
    await dismiss();
    await tap(/^Select/);
    await tap(/^A3/);
    await look("board-selecting");
  },
};
