import { NAMES, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap, peek }) {
    await tap(/^Scan/);
    await app.rig.play(30_000);
    await look("devices");
    await peek(starting(NAMES.stranger), "pair");
    await peek(`More for ${NAMES.gun}`, "gun-sheet");
  },
};
