import { describe, expect, it } from "vitest";
import { periodAt } from "@/domain/analysis/periods";
import { readUsage } from "@/domain/analysis/usage";
import { runUsage, sessionUsage } from "@/domain/runs/figures";
import { createSteadyShop, STEADY } from "@/test-support/steady-shop";

const MATTE = { name: "Matte", kV: 70, mA: 0.08, powderFlowPct: 50, airFlowM3h: 4 };

async function stopped(shop, runId) {
  await shop.workspace.recorder.stop(runId);
  return shop.workspace.runs.get(runId);
}

async function scripted() {
  const shop = await createSteadyShop(["A"], { autoReport: false });
  const reportAt = async (ms, powderGs = 2) => {
    await shop.clock.play(ms - shop.clock.elapsed());
    shop.booth.gun("A").report({ ...STEADY, powderGs });
  };
  return { shop, reportAt };
}

describe("sampling", () => {
  it("keeps the first reading in each second of a fast gun", async () => {
    const { shop, reportAt } = await scripted();
    const runId = shop.record();
    for (let ms = 0; ms <= 3000; ms += 250) await reportAt(ms, ms % 1000 === 0 ? 2 : 9);
    const run = await stopped(shop, runId);
    expect(run.sessions[0].samples).toBe(4);
    expect(runUsage(run).powderKg).toBe(0.006);
  });

  it.each([
    [30_000, "recording"],
    [30_001, "interrupted"],
  ])("is, after %i ms of silence, %s", async (silenceMs, state) => {
    const { shop, reportAt } = await scripted();
    shop.record();
    await reportAt(500);
    await reportAt(500 + silenceMs);
    expect(shop.states()).toEqual([state]);
  });

  it("bridges a gun's restart with the time that passed", async () => {
    const { shop, reportAt } = await scripted();
    const runId = shop.record();
    await reportAt(0);
    shop.booth.gun("A").set({ powered: false });
    shop.booth.gun("A").set({ powered: true });
    await reportAt(20_000);
    expect(runUsage(await stopped(shop, runId))).toMatchObject({
      countedMs: 5000,
      missingMs: 15_000,
    });
  });

  it("loses nothing to a restart, also after the clock was set back", async () => {
    const shop = await createSteadyShop();
    const runId = shop.record();
    await shop.seconds(5);
    shop.clock.shiftWall(-3_600_000);
    await shop.seconds(5);
    await shop.workspace.recorder.flush();
    await shop.restart();
    await shop.seconds(100);
    shop.workspace.recorder.resume(runId);
    await shop.seconds(10);
    const usage = runUsage(await stopped(shop, runId));
    expect(usage).toMatchObject({ spanMs: 120_000, countedMs: 119_000, missingMs: 0 });
  });

  it("stores the last sample within 5 s when no frame follows", async () => {
    const { shop, reportAt } = await scripted();
    const runId = shop.record();
    await reportAt(100);
    await shop.seconds(4);
    expect((await shop.workspace.runs.get(runId)).sessions[0].samples).toBe(1);
  });
});

describe("a run's life", () => {
  it("says when an interrupted gun is back, and marks the gap and the resume", async () => {
    const shop = await createSteadyShop(["A", "B"]);
    const { recorder, runs } = shop.workspace;
    const runId = shop.record();
    await shop.seconds(10);
    shop.booth.gun("B").set({ silent: true });
    await shop.seconds(40);
    expect(shop.states()).toEqual(["recording", "interrupted"]);
    expect(recorder.openRuns.get()[0].gunsBack).toEqual([]);
    shop.booth.gun("B").set({ silent: false });
    await shop.seconds(10);
    expect(recorder.openRuns.get()[0].gunsBack).toEqual(["B"]);

    expect(recorder.resume(runId)).toEqual({ B: { status: "recording" } });
    await shop.seconds(10);
    const run = await stopped(shop, runId);
    expect((await runs.marks(run.sessions[1].id)).slice(1)).toEqual([
      { kind: "dropout", offsetMs: 10_000, untilMs: 51_000 },
      { kind: "resume", offsetMs: 61_000 },
    ]);
    const ofEach = await runs.marksOfEach([run.sessions[1].id, 999, run.sessions[0].id]);
    expect(ofEach.map((marks) => marks.map(({ kind }) => kind))).toEqual([
      ["setpoints", "dropout", "resume"],
      [],
      ["setpoints"],
    ]);
    expect(runUsage(run).incomplete).toBe(true);
  });

  it("bounds the charts while a short dropout is over 2 % of an open run, and no longer", async () => {
    const shop = await createSteadyShop();
    const charted = async () =>
      (await readUsage(shop.workspace.analysis, periodAt("day", shop.clock.now()))).total;
    shop.record();
    await shop.seconds(10);
    shop.booth.gun("A").set({ silent: true });
    await shop.seconds(14);
    shop.booth.gun("A").set({ silent: false });
    await shop.seconds(10);
    expect(shop.states()).toEqual(["recording"]);
    expect((await charted()).incomplete).toBe(true);
    await shop.seconds(480);
    expect((await charted()).incomplete).toBe(false);
  });

  it("lists a gun that could not start, until the user says that it did not spray", async () => {
    const shop = await createSteadyShop(["A", "B", "C"]);
    const { recorder, runs } = shop.workspace;
    await shop.seconds(1);
    const elsewhere = recorder.start({ serials: ["C"] }).runId;
    shop.booth.gun("B").set({ powered: false });
    const { runId, guns } = recorder.start({ serials: ["A", "B", "C"] });
    expect(guns).toMatchObject({
      A: { status: "recording" },
      B: { status: "notConnected" },
      C: { status: "recordingElsewhere", run: { id: elsewhere } },
    });
    expect(recorder.start({ serials: ["B"] }).runId).toBeNull();
    await shop.seconds(60);
    expect(runUsage(await stopped(shop, runId)).incomplete).toBe(true);
    await runs.edit(runId, { didNotSpray: { B: true, C: true } });
    expect(runUsage(await runs.get(runId))).toMatchObject({ incomplete: false, missingMs: 0 });
  });

  it("counts the time before a late gun first reported as missing", async () => {
    const shop = await createSteadyShop(["A", "B"]);
    shop.booth.gun("B").set({ powered: false });
    const runId = shop.record();
    await shop.seconds(60);
    shop.booth.gun("B").set({ powered: true });
    await shop.seconds(20);
    shop.workspace.recorder.resume(runId);
    await shop.seconds(40);
    const run = await stopped(shop, runId);
    const { missingMs, countedMs } = sessionUsage(run, run.sessions[1]);
    expect(missingMs + countedMs).toBe(120_000);
    expect(countedMs).toBeGreaterThan(45_000);
    expect(countedMs).toBeLessThan(60_000);
  });

  it("takes an interrupted gun into the next rack, and says that it records only once it does", async () => {
    const shop = await createSteadyShop(["A", "B"]);
    const { recorder } = shop.workspace;
    const first = shop.record({ job: "Gates" });
    shop.booth.gun("B").set({ silent: true });
    await shop.seconds(40);
    const next = recorder.nextRack(first, { job: undefined });
    expect(next.guns).toEqual({ A: { status: "recording" }, B: { status: "waiting" } });
    expect(recorder.openRuns.get()[0].record.job.name).toBe("Gates");
    expect(shop.states()).toEqual(["recording", "interrupted"]);
    shop.booth.gun("B").set({ silent: false });
    await shop.seconds(1);
    expect(shop.states()).toEqual(["recording", "recording"]);
  });

  it("starts a new gun with the next rack, and leaves one behind", async () => {
    const shop = await createSteadyShop(["A", "B", "C", "D"]);
    const first = shop.record({ serials: ["A", "B"] });
    shop.booth.gun("D").set({ powered: false });
    await shop.seconds(20);
    const next = shop.workspace.recorder.nextRack(first, { serials: ["A", "C", "D"] });
    expect(next.guns).toEqual({
      A: { status: "recording" },
      C: { status: "recording" },
      D: { status: "notConnected" },
    });
    await shop.seconds(20);
    const { sessions } = await stopped(shop, next.runId);
    expect(sessions.map(({ gun, tally }) => [gun.id, tally.countedMs])).toEqual([
      ["A", 20_000],
      ["C", 19_000],
      ["D", 0],
    ]);
  });

  it("follows Settings while open, with the powder's own price, and freezes at Stop", async () => {
    const shop = await createSteadyShop();
    const { powders, prices, runs } = shop.workspace;
    const powder = await powders.save({ name: "RAL 9005", pricePerKg: 9, densityGcm3: 1.5 });
    const runId = shop.record({ powderId: powder.id });
    await prices.update({ powderPerKg: 5, airPerM3: 0.04 });
    await powders.update(powder.id, { pricePerKg: 12 });
    await powders.remove(powder.id);
    await shop.workspace.recorder.stop(runId);
    await prices.update({ airPerM3: 1 });
    expect(await runs.get(runId)).toMatchObject({
      prices: { powderPerKg: 12, airPerM3: 0.04, energyPerKWh: null },
      powder: { name: "RAL 9005" },
      weighIn: { densityGcm3: 1.5 },
    });
  });

  it("recalls a job's area and target film", async () => {
    const shop = await createSteadyShop();
    const first = await stopped(shop, shop.record({ job: "Gates" }));
    const weighIn = { ...first.weighIn, areaM2: 1.1, targetFilmUm: 70, parts: 24 };
    await shop.workspace.runs.edit(first.id, { weighIn });
    const runId = shop.record({ job: " Gates " });
    await shop.seconds(1);
    const recalled = { areaM2: 1.1, targetFilmUm: 70, parts: null };
    expect((await stopped(shop, runId)).weighIn).toMatchObject(recalled);
  });

  it.each([
    [90, { name: "Matte" }],
    [89, "mixed"],
  ])("with %i of 100 s on one recipe counts as %o", async (onRecipeS, recipe) => {
    const shop = await createSteadyShop();
    const { recipes, fleet } = shop.workspace;
    const { id, name, ...setpoints } = await recipes.save(MATTE);
    await fleet.gun("A").send(setpoints);
    const runId = shop.record();
    await shop.seconds(30);
    await recipes.update(id, { name: "Renamed", kV: 20 });
    await shop.seconds(onRecipeS - 30);
    await fleet.gun("A").send({ kV: 40 });
    await shop.seconds(101 - onRecipeS);
    expect((await stopped(shop, runId)).sessions[0]).toMatchObject({ recipe });
  });
});

it("interrupts a silent gun as its 30 s pass, whenever in a second it was last heard", async () => {
  const shop = await createSteadyShop(["A"], { autoReport: false });
  shop.record();
  await shop.clock.play(400);
  shop.booth.gun("A").report(STEADY);
  await shop.seconds(30);
  expect(shop.states()).toEqual(["recording"]);
  await shop.clock.play(1);
  expect(shop.states()).toEqual(["interrupted"]);
});

it("gives the true cost per hour from the first reading after Next rack", async () => {
  const shop = await createSteadyShop(["A"], { autoReport: false });
  const { prices, recorder } = shop.workspace;
  await prices.update({ powderPerKg: 10 });
  const first = shop.record();
  shop.booth.gun("A").report(STEADY);
  await shop.clock.play(900);
  const { runId } = recorder.nextRack(first);
  await shop.clock.play(100);
  shop.booth.gun("A").report(STEADY);
  await recorder.stop(runId);
  expect(runUsage(await shop.workspace.runs.get(runId)).costPerHour).toBeCloseTo(72);
});
