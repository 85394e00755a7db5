import { describe, expect, it } from "vitest";
import { encodeGunFrame } from "@/infrastructure/profile/codec";
import { createGunBench, STEADY_SPRAY } from "@/test-support/gun-bench";

async function scripted() {
  const bench = await createGunBench({ guns: [{ serial: "A", autoReport: false }] });
  const heard = [];
  bench.fleet.gun("A").onReading(({ boot, tickMs }) => heard.push([boot, tickMs]));
  const real = bench.booth.gun("A");
  const arrive = (boot, tickMs) =>
    real.inject(encodeGunFrame({ kind: "reading", reading: { ...STEADY_SPRAY, boot, tickMs } }));
  return { ...bench, real, heard, arrive };
}

describe("a gun's live state", () => {
  it("turns silent 3 s after its last reading, and keeps its last values without a link", async () => {
    const { clock, real, stateOf } = await scripted();
    real.report(STEADY_SPRAY);
    const lastSeenAt = clock.now();
    await clock.play(2999);
    expect(stateOf("A").link).toBe("live");
    await clock.play(1);
    expect(stateOf("A").link).toBe("silent");
    real.set({ powered: false });
    await clock.play(60_000);
    expect(stateOf("A")).toMatchObject({ link: "offline", reading: STEADY_SPRAY, lastSeenAt });
  });

  it("counts a silence from the last reading, however often the gun reconnects", async () => {
    const { clock, real, stateOf } = await scripted();
    await clock.play(5000);
    real.report();
    const lastSeenAt = clock.now();
    for (let drops = 0; drops < 3; drops += 1) {
      await clock.play(10_000);
      real.dropLink();
      await clock.play(0);
      expect(stateOf("A")).toMatchObject({ link: "silent", lastSeenAt });
    }
  });

  it("counts the silence of a gun that never reported from its first link", async () => {
    const { clock, real, stateOf } = await scripted();
    const lastSeenAt = clock.now();
    await clock.play(10_000);
    real.dropLink();
    await clock.play(0);
    expect(stateOf("A")).toMatchObject({ link: "silent", lastSeenAt });
  });

  it("misses no reading after a silence of any length", async () => {
    const { clock, real, heard } = await scripted();
    for (let seconds = 1; seconds <= 40; seconds += 1) {
      await clock.play(seconds * 1000);
      real.report();
    }
    expect(heard).toHaveLength(40);
  });

  it("is not moved back by doubled or stale readings, from this boot or the last", async () => {
    const { arrive, heard } = await scripted();
    const sent = [
      [1, 5000],
      [1, 5000],
      [1, 3000],
      [1, 4000],
      [2, 0],
      [1, 6000],
      [2, 1000],
    ];
    for (const [boot, tickMs] of sent) arrive(boot, tickMs);
    expect(heard).toEqual([
      [1, 5000],
      [2, 0],
      [2, 1000],
    ]);
  });

  it("recovers from one reading with a tick far in the future", async () => {
    const { clock, arrive, stateOf } = await scripted();
    arrive(1, 4e9);
    for (let second = 1; second <= 5; second += 1) {
      await clock.play(1000);
      arrive(1, second * 1000);
    }
    expect(stateOf("A")).toMatchObject({ link: "live", reading: { tickMs: 5000 } });
  });

  it("keeps the same setpoints object until one is changed at the gun", async () => {
    const { clock, real, stateOf } = await scripted();
    const before = stateOf("A").setpoints;
    real.dropLink();
    await clock.play(30_000);
    expect(stateOf("A").setpoints).toBe(before);
    real.changeAtGun({ mA: 0.015 });
    expect(stateOf("A").setpoints).toEqual({ ...before, mA: 0.015 });
  });

  it("holds the last minute of readings, also when the wall clock moves", async () => {
    const { clock, fleet } = await createGunBench();
    await clock.play(200_000);
    clock.shiftWall(-3_600_000);
    const ages = fleet
      .gun("A")
      .recentReadings()
      .map(({ at }) => clock.now() - at);
    expect([ages.length, ages[0], ages.at(-1)]).toEqual([61, 60_000, 0]);
  });

  it("runs overdue timers from arriving frames", async () => {
    const { clock, booth, stateOf } = await createGunBench({
      guns: ["A", "B"].map((serial) => ({ serial, autoReport: false })),
    });
    booth.gun("A").report();
    clock.skip(4000);
    booth.gun("B").report();
    expect(stateOf("A").link).toBe("silent");
  });
});
