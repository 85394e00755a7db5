import type { Area } from "@/e2e/tour/tour";

export const area: Area = {
  setup: {},
  async walk({ app, look, tap, choose }) {
    await tap(/demo/i);
    await app.see(/^Demo ·/);
    await look("demo");
    await app.tab("Groups");
    await look("demo-groups");
    await app.tab("History");
    await app.see("Garden gates");
    await look("demo-history");
    await app.tab("Analysis");
    await look("demo-usage");
    await choose(/^Efficiency/);
    await look("demo-efficiency");
  },
};
