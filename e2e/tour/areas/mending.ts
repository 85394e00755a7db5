import { NAMES, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap, back }) {
    const setAll = async (switches) => {
      for (const name of [NAMES.gun, NAMES.twin, "A3", "A4"]) await app.gun(name).set(switches);
    };
    await app.tab("Groups");
    await tap(starting(NAMES.group));
    await app.rig.fastForward(70_000);
    await look("board-not-recording");
    await tap(/^Start from/);
    await setAll({ trigger: "off" });
    await app.rig.fastForward(360_000);
    await setAll({ silent: true });
    await app.rig.play(20_000);
    await tap("Next rack");
    await look("next-rack-silent-guns");
    await app.dismiss();
    await tap("Stop session");
    await app.see(/^No powder for/);
    await look("summary-endings");
    await tap(/^End at/);
    await app.see("Afterwards");
    await look("mend-result");
    await tap("End it there");
    await app.see("Undo");
    await look("summary-mended");
    await back();

    await app.tab("History");
    await app.see(/unassigned$/);
    await look("history-unassigned");
    await app.tab("Analysis");
    await app.see(/unassigned$/);
    await look("usage-unassigned");
    await tap(/unassigned/);
    await look("unassigned-days");
    await tap(/unassigned/);
    await look("unassigned");
    await tap(/^\d\d:\d\d/);
    await app.see("Make it a run");
    await look("stretch");
    await tap(/^Make it a run/);
    await app.see("Afterwards");
    await look("stretch-as-run");
    await tap("Make the run");
    await app.see("Undo");
    await look("unassigned-none");
    await back();
    await back();
    await app.tab("Devices");
    await tap(starting(NAMES.manual));
    await app.rig.play(10_000);
    await look("live-not-recording");
  },
};
