import type { Area } from "@/e2e/tour/tour";

/** A fresh install with no permission yet, and the screen of a start that fails. */
export const area: Area = {
  setup: { permission: "blocked" },
  async walk({ app, look, tap }) {
    for (const tab of ["Groups", "Analysis", "History", "Devices"]) {
      await app.tab(tab);
      await look(`empty-${tab.toLowerCase()}`);
    }
    await tap(/^Scan/);
    await look("no-permission");
    await app.rig.sql("PRAGMA user_version = 999");
    await app.reload();
    await look("boot-failure");
  },
};
