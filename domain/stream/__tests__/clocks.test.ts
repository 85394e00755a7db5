import { expect, it } from "vitest";
import { runUsage } from "@/domain/runs/figures";
import { encodeGunFrame } from "@/infrastructure/profile/codec";
import { createSteadyShop, STEADY } from "@/test-support/steady-shop";

const HOUR_MS = 3_600_000;

/** A recording gun whose tick the test sets. It has sprayed 2 g/s for 100 s. */
async function recording() {
  const shop = await createSteadyShop(["A"], { autoReport: false });
  const gun = { boot: 7, tickMs: 500_000 };
  const send = () =>
    shop.booth.gun("A").inject(encodeGunFrame({ kind: "reading", reading: { ...STEADY, ...gun } }));
  async function spray(seconds, tickedMs = 1000) {
    for (let second = 0; second < seconds; second += 1) {
      await shop.seconds(1);
      gun.tickMs += tickedMs;
      send();
    }
  }
  const runId = shop.record();
  send();
  await spray(100);
  /** The app is dead for a while, and the gun's tick runs on. */
  async function dead(seconds, shiftMs) {
    await shop.workspace.recorder.flush();
    await shop.seconds(seconds);
    gun.tickMs += seconds * 1000;
    shop.clock.shiftWall(shiftMs);
    await shop.restart();
  }
  async function stop() {
    await shop.workspace.recorder.stop(runId);
    shop.expectSumsAgree();
    return runUsage(await shop.workspace.runs.get(runId));
  }
  return { shop, gun, spray, dead, stop };
}

it("has missing time where the tick stood still for 25 s", async () => {
  const { spray, stop } = await recording();
  await spray(25, 0);
  await spray(100);
  expect(await stop()).toMatchObject({
    spanMs: 225_000,
    missingMs: 21_000,
    incomplete: true,
  });
});

it.each([0, 490_000, 605_000])(
  "has missing time where the tick resets to %i under the same boot",
  async (tickMs) => {
    const { shop, gun, spray, stop } = await recording();
    await shop.seconds(20);
    gun.tickMs = tickMs;
    await spray(100);
    const usage = await stop();
    expect(usage).toMatchObject({ spanMs: 220_000, incomplete: true });
    expect(usage.missingMs).toBeGreaterThanOrEqual(11_000);
    expect(usage.countedMs + usage.missingMs).toBe(220_000);
  },
);

it.each([990, 1010])(
  "counts by a tick that runs at %i ms a second, and misses nothing",
  async (tickedMs) => {
    const { spray, stop } = await recording();
    await spray(1000, tickedMs);
    const countedMs = 100_000 + 1000 * tickedMs;
    expect(await stop()).toMatchObject({ spanMs: 1_100_000, countedMs, missingMs: 0 });
  },
);

it.each([-HOUR_MS, HOUR_MS])(
  "goes by the tick when the clock moves %i ms while the app is dead",
  async (shiftMs) => {
    const { spray, dead, stop } = await recording();
    await dead(59, shiftMs);
    await spray(41);
    expect(await stop()).toMatchObject({ spanMs: 200_000, countedMs: 145_000, missingMs: 55_000 });
  },
);

it("calls a gap missing that neither the tick nor the clock can measure, however long the run", async () => {
  const { gun, spray, dead, stop } = await recording();
  await dead(600, -HOUR_MS);
  Object.assign(gun, { boot: 8, tickMs: 0 });
  await spray(3000);
  const usage = await stop();
  expect(usage.missingMs).toBeGreaterThan(0);
  expect(usage.missingMs / usage.spanMs).toBeLessThan(0.02);
  expect(usage.incomplete).toBe(true);
});

it("cuts a run off when the clock went back and no gun tells for how long", async () => {
  const { dead, stop } = await recording();
  await dead(600, -HOUR_MS);
  expect(await stop()).toMatchObject({ spanMs: 100_000, powderKg: 0.2, incomplete: true });
});

it("changes nothing when the clock goes forward an hour while the app is hidden", async () => {
  const { shop, spray, stop } = await recording();
  // Out of sight, a device's clock takes the wall clock's lead for sleep.
  shop.clock.slept = () => HOUR_MS;
  shop.clock.skip(HOUR_MS);
  shop.clock.runOverdue();
  await spray(200);
  expect(shop.states()).toEqual(["recording"]);
  expect(await stop()).toMatchObject({ spanMs: 300_000, powderKg: 0.6, incomplete: false });
});

it.each([-HOUR_MS, HOUR_MS])(
  "still goes by the tick after a move of %i ms and a launch that heard no gun",
  async (shiftMs) => {
    const { spray, dead, stop } = await recording();
    await dead(30, shiftMs);
    await dead(29, 0);
    await spray(41);
    expect(await stop()).toMatchObject({ spanMs: 200_000, countedMs: 145_000, missingMs: 55_000 });
  },
);

it("dates a back-dated Start and a split by the clock as it stood then", async () => {
  const shop = await createSteadyShop();
  const { recorder, mender, runs } = shop.workspace;
  await shop.seconds(50);
  const { since, fromAt } = recorder.spellOf("A").get();
  shop.clock.shiftWall(-HOUR_MS);
  const runId = shop.record({ fromAt });
  await shop.seconds(100);
  await recorder.stop(runId);
  expect((await runs.get(runId)).startedAt).toBe(since);
  const { after } = await mender.split(runId, [{ at: since + 20_000 }, { at: since + 80_000 }]);
  expect(after.map((run) => run.startedAt - since)).toEqual([0, 20_000, 80_000 - HOUR_MS]);
  expect(after.map((run) => runUsage(run).spanMs)).toEqual([20_000, 60_000, 69_000]);
});
