import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { missesView } from "@/components/live/miss-view";
import { requestToRetry } from "@/components/live/misses";
import { createTuner } from "@/components/live/tuner";
import { createWording } from "@/components/wording";
import { hasLink } from "@/domain/guns/gun";
import { createVirtualShop } from "@/test-support/virtual-shop";

const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const RECIPE = { kV: 70, mA: 0.08, powderFlowPct: 35, airFlowM3h: 3 };

// The debounce runs on the platform's timers, and the guns on the shop's clock.
beforeEach(() => vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] }));
afterEach(() => vi.useRealTimers());

async function bench() {
  const shop = await createVirtualShop({ guns: ["A", { serial: "B", maxKV: 65 }], echoMs: 100 });
  function rig(serial) {
    const gun = shop.workspace.fleet.gun(serial);
    const tuner = createTuner(gun, shop.clock, shop.workspace.presets);
    const real = shop.booth.gun(serial);
    return {
      tuner,
      real,
      sent: () => real.commands().map(({ change }) => change),
      gun,
      told() {
        const { link, setpoints: held } = gun.state.get();
        const misses = tuner.misses.get();
        return {
          banner: missesView(misses, { linked: hasLink(link), held }, wording),
          canRetry: hasLink(link) && requestToRetry(misses, []) !== null,
        };
      },
    };
  }
  async function pass(ms) {
    vi.advanceTimersByTime(ms);
    await shop.clock.play(ms);
  }
  return { clock: shop.clock, pass, ...rig("A"), other: rig("B") };
}

it("sends only the last value, 300 ms after it was set", async () => {
  const { tuner, sent, pass } = await bench();
  tuner.set("kV", 61);
  await pass(299);
  tuner.set("kV", 62);
  await pass(299);
  expect(sent()).toEqual([]);
  await pass(1);
  expect(sent()).toEqual([{ kV: 62 }]);
});

it("waits for each gun and each field apart", async () => {
  const { tuner, real, other, pass } = await bench();
  tuner.set("kV", 80);
  await pass(200);
  tuner.set("mA", 0.015);
  other.tuner.set("kV", 20);
  await pass(100);
  expect(real.setpoints()).toMatchObject({ kV: 80, mA: 0.06 });
  await pass(400);
  expect(real.setpoints()).toMatchObject({ kV: 80, mA: 0.015 });
  expect(other.sent()).toEqual([{ kV: 20 }]);
});

it("never falls back to the old value between the tap and the echo", async () => {
  const { tuner, pass } = await bench();
  const targets = new Set();
  tuner.waiting.watch(() => targets.add(tuner.target("kV")));
  tuner.set("kV", 80);
  for (let ms = 0; ms < 600; ms += 50) {
    await pass(50);
    targets.add(tuner.target("kV"));
  }
  expect([...targets]).toEqual([80]);
});

it("sends nothing whose timer stood still, and says so", async () => {
  const { tuner, sent, told, clock, pass } = await bench();
  tuner.set("kV", 80);
  tuner.set("mA", 0.1);
  clock.skip(60_000);
  await pass(300);
  tuner.flush();
  expect(sent()).toEqual([]);
  expect(tuner.target("kV")).toBe(60);
  expect(told().banner.message).toMatch(
    /^80 kV: The app was paused.* 0.100 mA: The app was paused/,
  );
});

it("sends once, at once, when flushed", async () => {
  const { tuner, sent, pass } = await bench();
  tuner.set("kV", 80);
  tuner.flush();
  await pass(0);
  expect(sent()).toEqual([{ kV: 80 }]);
  await pass(1000);
  expect(sent()).toHaveLength(1);
});

it("lets no earlier step undo a recipe", async () => {
  const { tuner, sent, pass } = await bench();
  tuner.set("kV", 10);
  tuner.applyRecipe({ ...RECIPE, id: "matte", name: "Matte" });
  await pass(1000);
  expect(sent()).toEqual([RECIPE]);
});

it("names both fields when a command that took over another fails", async () => {
  const { tuner, real, told, pass } = await bench();
  real.set({ echo: "never" });
  tuner.set("kV", 80);
  await pass(300);
  tuner.set("mA", 0.015);
  await pass(4300);
  expect(told().banner.message).toBe(
    "80 kV · 0.015 mA: No echo after one retry. The gun holds 60 kV · 0.060 mA.",
  );
});

it("stops calling a change not applied once the gun reports it", async () => {
  const { tuner, real, told, pass } = await bench();
  real.set({ echo: "lost" });
  tuner.set("kV", 80);
  await pass(4400);
  expect(told()).toMatchObject({ banner: { title: "Applied, but not in time" }, canRetry: false });
});

it("offers no retry of what a gun can never take, or cannot hear", async () => {
  const { tuner, real, told, other, pass } = await bench();
  other.tuner.applyRecipe({ ...RECIPE, id: "matte", name: "Matte" });
  tuner.set("kV", 80);
  real.set({ powered: false });
  await pass(300);
  expect(other.told().banner.message).toMatch(/^Matte: This gun’s maximum is 65 kV\./);
  expect(told().banner.message).toBe("80 kV: The gun is not connected. It last held 60 kV.");
  expect([told().canRetry, other.told().canRetry]).toEqual([false, false]);
});

it("claims no late success for + and then − on a gun that ignores both", async () => {
  const { tuner, real, told, pass } = await bench();
  real.set({ echo: "never" });
  tuner.set("kV", 61);
  await pass(300);
  tuner.set("kV", 60);
  await pass(5000);
  expect(told().banner).toMatchObject({
    title: "The gun did not answer",
    message: "60 kV: No echo after one retry. The gun holds 60 kV.",
  });
});

it("keeps one field's miss through a step on another, and drops it for a newer value", async () => {
  const { tuner, real, gun, told, pass } = await bench();
  real.set({ echo: "never" });
  tuner.set("kV", 80);
  await pass(5000);
  real.set({ echo: "always" });
  tuner.set("mA", 0.015);
  await pass(1000);
  expect(told().banner.message).toBe("80 kV: No echo after one retry. The gun holds 60 kV.");
  void gun.send({ kV: 30 });
  expect(tuner.misses.get()).toEqual([]);
});

it("takes no credit for a value that it never sent, and stops saying not connected", async () => {
  const { tuner, real, told, pass } = await bench();
  real.set({ powered: false });
  tuner.set("kV", 80);
  await pass(300);
  real.set({ powered: true });
  await pass(60_000);
  expect(told().banner.message).toMatch(/^80 kV: It had no link then, and is back now/);
  real.changeAtGun({ kV: 80 });
  expect(tuner.misses.get()).toEqual([]);
});

it("asks again when the read-back is lost as well as the echo", async () => {
  const { tuner, real, told, pass } = await bench();
  real.set({ echo: "lost" });
  tuner.set("kV", 80);
  await pass(300);
  await pass(3000);
  const deaf = vi.spyOn(real, "receive").mockImplementation(() => {});
  await pass(1500);
  expect(told().banner.title).toBe("Not applied");
  deaf.mockRestore();
  await pass(2000);
  expect(told().banner.title).toBe("Applied, but not in time");
});
