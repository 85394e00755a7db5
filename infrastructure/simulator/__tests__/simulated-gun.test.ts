import { describe, expect, it } from "vitest";
import { sumOf } from "@/core/numbers";
import { isSpraying } from "@/domain/guns/gun";
import { createGunBench, STEADY_SPRAY } from "@/test-support/gun-bench";

async function readingsOf({ seconds = 600, seed = 1, switches = {}, setpoints = {} } = {}) {
  const { clock, booth, fleet } = await createGunBench({
    seed,
    guns: [{ serial: "A", setpoints }],
  });
  const readings = [];
  booth.gun("A").set(switches);
  fleet.gun("A").onReading((reading) => readings.push(reading));
  await clock.play(seconds * 1000);
  return readings;
}

const meanOf = (readings, field) => sumOf(readings, (reading) => reading[field]) / readings.length;

describe("a simulated gun", () => {
  it("repeats itself for one seed, and not for another", async () => {
    expect(await readingsOf()).toEqual(await readingsOf());
    expect(await readingsOf({ seed: 2 })).not.toEqual(await readingsOf());
  });

  it("sprays 30 to 90 % of the time, at a gun's usual flow and power", async () => {
    const readings = await readingsOf({ setpoints: { powderFlowPct: 50 } });
    const spraying = readings.filter(isSpraying);
    expect(Math.abs(spraying.length / readings.length - 0.6)).toBeLessThan(0.3);
    expect(Math.abs(meanOf(spraying, "powderGs") * 60 - 165)).toBeLessThan(8);
    expect(spraying.filter(({ powerW }) => powerW < 25 || powerW > 40)).toEqual([]);
    expect(
      meanOf(
        readings.filter((one) => !isSpraying(one)),
        "powerW",
      ),
    ).toBeCloseTo(10, 0);
  });

  it("keeps within its limits, and loses voltage at the current limit", async () => {
    const switches = { trigger: "on" };
    const free = await readingsOf({ switches, setpoints: { kV: 80, mA: 0.2 } });
    const limited = await readingsOf({ switches, setpoints: { kV: 80, mA: 0.015 } });
    expect([...free, ...limited].filter(({ kV }) => kV > 80)).toEqual([]);
    expect(Math.max(...limited.map(({ mA }) => mA))).toBe(0.015);
    expect(meanOf(limited, "kV")).toBeLessThan(meanOf(free, "kV") - 20);
  });

  it("sprays far less when clogged", async () => {
    const clear = await readingsOf({ switches: { trigger: "on" } });
    const clogged = await readingsOf({ switches: { trigger: "on", clogged: true } });
    expect(meanOf(clogged, "powderGs") / meanOf(clear, "powderGs")).toBeCloseTo(0.55);
  });

  it("reports steady measures on each whole second of its tick", async () => {
    const readings = await readingsOf({ seconds: 3, switches: { steady: STEADY_SPRAY } });
    const first = Math.round(readings[0].tickMs / 1000);
    expect(readings).toMatchObject(
      [0, 1, 2].map((at) => ({ ...STEADY_SPRAY, tickMs: (first + at) * 1000 })),
    );
  });

  it("starts a new boot at power-on and when its tick wraps, and keeps its setpoints", async () => {
    const { clock, booth, stateOf } = await createGunBench();
    const gun = booth.gun("A");
    gun.changeAtGun({ kV: 42 });
    await clock.play(5000);
    const { boot } = stateOf("A").reading;
    gun.set({ powered: false });
    gun.set({ powered: true });
    await clock.play(1000);
    expect(stateOf("A")).toMatchObject({
      reading: { boot: boot + 1, tickMs: 1000 },
      setpoints: { kV: 42 },
    });
    clock.skip(2 ** 32);
    await clock.play(1000);
    expect(stateOf("A").reading).toMatchObject({ boot: boot + 2, tickMs: 1000 });
  });
});
