import { NAMES, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, visit }) {
    await app.tab("Settings");
    await look("settings");
    await visit(/^Prices/, "prices");
    await visit(/^Powders/, "powders", () => visit(starting(NAMES.powder), "powder-form"));
  },
};
