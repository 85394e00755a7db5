import { NAMES, SHOP } from "@/e2e/tour/shop";
import { type Area, starting } from "@/e2e/tour/tour";

const IDLE = { kV: 0, mA: 0, powderGs: 0, airM3h: 0, powerW: 10 };

export const area: Area = {
  setup: SHOP,
  async walk({ app, look, tap, peek }) {
    const flow = (name: string, powderGs: number) =>
      app.gun(name).set({ steady: { ...IDLE, powderGs } });

    async function test(name: string, grams: string) {
      for (const pullMs of [2000, 58_000]) {
        await app.rig.play(2000);
        await flow(name, 2);
        await app.rig.fastForward(pullMs);
        await flow(name, 0);
      }
      await app.rig.play(4000);
      await app.type("Full bag", grams);
      await app.find("button", /^Keep factor ×/);
    }

    for (const name of [NAMES.gun, NAMES.twin]) await flow(name, 0);
    for (const [name, grams] of [
      [NAMES.gun, "114"],
      [NAMES.twin, "126"],
      [NAMES.gun, "108"],
    ]) {
      await app.tab("Devices");
      await tap(starting(name));
      await tap(/^Bag test/);
      if (grams === "114") await look("bag-test");
      await test(name, grams);
      if (grams === "108") {
        await look("bag-test-factor");
        await peek(/^Delete the test/, "delete-bag-test");
      }
      await tap(/^Keep factor/);
      await app.find("button", /^Bag test.*Tested/);
      await tap("Back");
    }
    await app.tab("Groups");
    await tap(starting(NAMES.group));
    await tap("Bag test");
    await look("bag-tests");
    await tap("Equal flow");
    await look("equal-flow");
  },
};
