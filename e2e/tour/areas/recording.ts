import { NAMES, recordRacks, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap, back, peek, visit, dismiss }) {
    await recordRacks(app);
    await app.tab("Groups");
    await tap(starting(NAMES.group));
    await app.gun("A4").set({ powered: false });
    await app.rig.play(8000);
    await tap("Start session");
    await app.rig.play(3000);
    await look("started");
    await dismiss();
    await app.rig.fastForward(300_000);
    await app.gun(NAMES.twin).set({ powered: false });
    await app.rig.play(12_000);
    await look("board-recording");
    await peek(/^Next rack/, "next-rack");
    await app.tab("Devices");
    await visit(starting(NAMES.twin), "live-no-data");
    await tap(starting(NAMES.manual));
    await tap("Start session");
    await app.rig.play(20_000);
    await look("live-recording");
    await back();
    await app.tab("History");
    await look("open-runs");
    await visit(new RegExp(`^${NAMES.group}|^${NAMES.job}`, "i"), "open-run");
    if (await app.has("button", /^Show all \d/)) await peek(/^Show all \d/, "open-runs-sheet");
    await app.reload();
    await look("recovered");
  },
};
