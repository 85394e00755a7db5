import { expect, it } from "vitest";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { createSteadyShop, STEADY } from "@/test-support/steady-shop";

async function recorded(guns, seconds) {
  const shop = await createSteadyShop(guns);
  const runId = shop.record();
  await shop.seconds(seconds);
  await shop.workspace.recorder.stop(runId);
  const { runs } = shop.workspace;
  return { shop, runs, run: await runs.get(runId) };
}

it("takes a deleted session out of the roll-ups and the weight, and leaves the others' shares", async () => {
  const { shop, runs, run } = await recorded(["A", "B"], 6001);
  const [kept, deleted] = run.sessions;
  await runs.edit(run.id, { weighIn: { ...run.weighIn, depositedKg: 12, parts: 10 } });
  await runs.deleteSession(run.id, deleted.id);
  const after = runEfficiency(await runs.get(run.id));
  expect(after).toMatchObject({ depositedKg: 6, efficiencyPct: 50, costPerPart: null });
  expect(after.sessions[kept.id].depositedKg).toBe(6);
  shop.expectSumsAgree();

  await runs.deleteSession(run.id, kept.id);
  expect(await runs.get(run.id)).toBeNull();
  const left = "SELECT (SELECT count(*) FROM block) + (SELECT count(*) FROM quarterUsage)";
  expect(shop.sql.connection.prepare(left).pluck().get()).toBe(0);
  expect(shop.sql.connection.pragma("freelist_count", { simple: true })).toBe(0);
  await expect(runs.edit(run.id, { note: "late" })).rejects.toMatchObject({ reason: "runDeleted" });
});

it("deletes a session whose samples were removed, and leaves the roll-ups to the others", async () => {
  async function quartersLeft(isFreed) {
    const { shop, runs, run } = await recorded(["A", "B", "C"], 2000);
    await shop.seconds(10);
    if (isFreed) await runs.removeSamples(shop.clock.now() + 1, {});
    const { id } = run.sessions[1];
    expect((await runs.sampleAt(id, 1000)) === null).toBe(isFreed);
    await runs.deleteSession(run.id, id);
    expect((await runs.get(run.id)).sessions.map(({ gun }) => gun.id)).toEqual(["A", "C"]);
    return shop.sql.rows("SELECT * FROM quarterUsage", []);
  }
  const counted = await quartersLeft(false);
  expect(counted.length).toBeGreaterThan(2);
  expect(await quartersLeft(true)).toEqual(counted);
});

it("edits an open run through the recorder, and refuses to delete it", async () => {
  const shop = await createSteadyShop();
  const { runs, recorder } = shop.workspace;
  const runId = shop.record();
  const note = `Düse "A"; DROP TABLE run; -- 粉体`;
  await runs.edit(runId, { note });
  await expect(runs.deleteRun(runId)).rejects.toMatchObject({ reason: "openSession" });
  await recorder.stop(runId);
  expect((await runs.get(runId)).note).toBe(note);
});

it("reduces a trace by minimum and maximum, so that no spike vanishes", async () => {
  const shop = await createSteadyShop();
  const runId = shop.record();
  await shop.seconds(1000);
  shop.booth.gun("A").set({ steady: { ...STEADY, powderGs: 9.87 } });
  await shop.seconds(1);
  shop.booth.gun("A").set({ steady: STEADY });
  await shop.seconds(999);
  const { runs, recorder } = shop.workspace;
  await recorder.stop(runId);
  const sessionId = (await runs.get(runId)).sessions[0].id;
  const trace = (fromMs, toMs) =>
    runs.trace({ sessionId, measure: "powderGs", fromMs, toMs, points: 50 });

  const whole = await trace(0, 2_000_000);
  expect(whole).toHaveLength(50);
  expect(whole.filter((point) => point.max > 2)).toMatchObject([{ min: 2, max: 9.87 }]);
  expect(await trace(1_000_500, 1_002_000)).toEqual([
    { fromMs: 1_001_000, toMs: 1_001_000, min: 9.87, max: 9.87 },
    { fromMs: 1_002_000, toMs: 1_002_000, min: 2, max: 2 },
  ]);
  expect(await runs.sampleAt(sessionId, 1_001_900)).toEqual({
    ...STEADY,
    offsetMs: 1_001_000,
    powderGs: 9.87,
  });
});

it("gives each gun's own flow within its run, as samples or as means, and nothing in a gap", async () => {
  const shop = await createSteadyShop(["A", "B"]);
  await shop.seconds(40);
  const runId = shop.record();
  await shop.seconds(600);
  shop.booth.gun("A").set({ steady: { ...STEADY, powderGs: 4 } });
  shop.booth.gun("B").set({ silent: true });
  await shop.seconds(12);
  shop.booth.gun("B").set({ silent: false });
  await shop.seconds(600);
  const { runs, recorder } = shop.workspace;
  await recorder.stop(runId);
  await shop.seconds(40);
  const { sessions, startedAt } = await runs.get(runId);
  const [a, b] = sessions;

  for (const slotMs of [128, 2048, 4096, 65_536]) {
    const { bySession } = await runs.flows({ runId, fromMs: 0, toMs: startedAt + 1e7, slotMs });
    const [ofA, ofB] = [bySession[a.id], bySession[b.id]];
    expect(ofA[0]).toMatchObject({ fromMs: a.firstSampleAt, powderGs: 2 });
    expect(ofA.at(-1)).toMatchObject({ toMs: a.lastSampleAt, powderGs: 4 });
    const breaks = ofB.slice(1).map((point, at) => point.fromMs - ofB[at].toMs);
    expect(breaks.filter((ms) => ms > 5000)).toEqual([13_000]);
    expect(ofA.length).toBeLessThanOrEqual(Math.min(a.samples, 1_212_000 / slotMs + 2));
  }
});
