import type { Area } from "@/e2e/tour/tour";

export const area: Area = {
  setup: { now: "2027-09-22T12:00:00Z" },
  async walk({ app, look, tap, choose, visit }) {
    await tap(/demo/i);
    await app.see(/^Demo ·/);
    await look("demo");
    await app.tab("History");
    await app.rig.holdClock();
    // After a pause, the history fills in as the clock is played. Its latest forty runs hold both trials.
    await app.rig.play(500);
    for (const listed of [/^\d\d+ runs/, /^([4-9]|1\d)\d runs/]) {
      await app.rig.play(100);
      await app.see(listed);
    }
    await look("demo-history");
    await app.tab("Devices");
    await visit(/^Gun 2/, "demo-live");
    await app.tab("Groups");
    await look("demo-groups");
    await tap(/^Demo booth/);
    await app.find("button", "Weigh 2 racks");
    await look("demo-board");
    await app.tab("Analysis");
    await look("demo-usage");
    await choose(/^Costs/);
    await app.see("Colour changes");
    await look("demo-costs");
    await choose(/^Efficiency/);
    await app.see(/less powder/);
    await look("demo-efficiency");
    await app.select("Within the job", "Cabinet doors");
    await app.see(/Not clear yet/);
    await look("demo-trial-unclear");
  },
};
