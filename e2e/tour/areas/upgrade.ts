import type { Area } from "@/e2e/tour/tour";

const MANY_STALE_RUNS = `
  WITH RECURSIVE ids(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids WHERE id < 500)
  INSERT INTO staleRun SELECT id FROM ids`;

export const area: Area = {
  setup: {},
  async walk({ app, look }) {
    await app.rig.sql(MANY_STALE_RUNS);
    await app.rig.stallNextLaunch();
    await app.reload();
    await app.see("Updating the records");
    await look("upgrade");
  },
};
