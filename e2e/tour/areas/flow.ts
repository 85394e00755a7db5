import { NAMES, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

const WARNING = /low flow: show$/;

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap, peek, visit }) {
    await app.tab("Groups");
    await tap(starting(NAMES.group));
    await tap("Start session");
    await app.rig.play(15_000);
    await app.gun(NAMES.twin).set({ clogged: true });
    await app.rig.fastForward(90_000);
    await look("board-flagged");
    await app.tab("Devices");
    await look("flow-warning");
    await peek(WARNING, "flow-advice");
    await visit(starting(NAMES.gun), "live-flagged", () => app.find("button", WARNING));
    await app.tab("Groups");
    await tap(/^Stop/);
    await look("summary-flagged");
    await visit(/low flow, /, "timeline-flagged");
  },
};
