import type { Area } from "@/e2e/tour/tour";

const GUNS = ["A1", "A2"];

/** No job, powder or price, and taps that are forgotten. */
export const area: Area = {
  setup: {
    now: "2027-09-22T08:00:00Z",
    holdClock: true,
    guns: GUNS.map((name) => ({ name, trigger: "off" })),
    groups: [{ name: "Booth" }],
  },
  async walk({ app, look, tap, back, peek, dismiss }) {
    async function pass(switches, seconds: number) {
      for (const name of GUNS) await app.gun(name).set(switches);
      await app.rig.fastForward(seconds * 1000);
    }
    await app.tab("Groups");
    await tap(/^Booth/);
    await look("plain-board");
    await tap("Start session");
    await pass({ trigger: "on" }, 30);
    await look("plain-recording");
    await pass({ trigger: "off" }, 40);
    await tap("Stop session");
    await look("plain-summary");
    await back();

    for (const _ of ["one stretch", "another"]) {
      await pass({ trigger: "on", silent: false }, 20);
      await pass({ trigger: "off" }, 60);
    }
    await app.tab("History");
    await app.see(/unassigned$/);
    await look("plain-history");
    if (await app.has("button", /^Filter/)) await peek(/^Filter/, "filters-with-search");
    await tap(/unassigned/);
    await peek("Discard all", "discard");
    await tap(/^\d\d:\d\d/);
    await tap(/^Add to the run before/);
    await app.see("Afterwards");
    await look("stretch-added");
    await dismiss();
    await back();

    await app.tab("Groups");
    await tap("Start session");
    await pass({ trigger: "on" }, 30);
    await pass({ trigger: "off", silent: true }, 31 * 60);
    await tap("Stop session");
    await app.see(/^Cut off at/);
    await look("summary-cut-off");
    await tap("Spraying had ended");
    await app.see("Afterwards");
    await look("spraying-had-ended");
  },
};
