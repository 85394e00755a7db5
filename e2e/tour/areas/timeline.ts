import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { FULL_BOOTH, NAMES } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

const LONGEST_FIGURES = { kV: 100, mA: 0.088, powderGs: 9.8, airM3h: 10.4, powerW: 120 };

export const area: Area = {
  setup: FULL_BOOTH,
  async walk({ app, look, tap, peek }) {
    await app.gun("A3").set({ steady: LONGEST_FIGURES });
    const edit = { weighIn: { ...BLANK_WEIGH_IN, depositedKg: 0.6 } };
    for (let racks = 0; racks < 2; racks += 1) {
      await app.rig.recordRun({ seconds: 40, group: NAMES.group, job: NAMES.job, edit });
    }
    await app.tab("History");
    await tap(starting(NAMES.job));
    await tap("Open the timeline");
    await look("timeline-all-guns");
    await app.select("Gun", "A3");
    await look("timeline-one-gun");
    await peek("Join two runs", "timeline-join");
    await tap("Split this run");
    for (let taps = 0; taps < 4; taps += 1) await tap("One second back");
    await tap(/^Split here/);
    await look("timeline-split");
    await tap("Preview");
    await app.see("Afterwards");
    await look("timeline-split-result");
    await tap("Split into 2");
    await app.see(/^Split into 2 runs/);
    await look("timeline-undo");
  },
};
