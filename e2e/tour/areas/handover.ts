import { NAMES, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap }) {
    await app.tab("Groups");
    await tap(starting(`Edit ${NAMES.group}`));
    await tap(/^Release to another device/);
    await app.find("button", "Take back");
    await look("group-released");
    await tap(/^Cancel/);
    await app.tab("Devices");
    await look("released");
    await tap(starting(NAMES.gun));
    await look("live-released");
  },
};
