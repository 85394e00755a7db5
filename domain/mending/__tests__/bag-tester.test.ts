import { expect, it } from "vitest";
import { sumOf } from "@/core/numbers";
import { factorAt } from "@/domain/bag-test/bag-test";
import { quantitiesOf } from "@/domain/samples/tally";
import { backUp, deviceOnDisk, restore } from "@/test-support/backup-shop";
import { createExportShop } from "@/test-support/export-shop";
import { createSteadyShop, STEADY } from "@/test-support/steady-shop";

const ALL_TIME = { fromMs: 0, toMs: Number.MAX_SAFE_INTEGER };

const now = (shop) => shop.workspace.recorder.streamNow();
const unassignedKg = ({ workspace }) =>
  workspace.recorder.flush().then(() => workspace.unassigned.powderKg(ALL_TIME));
const factor = ({ workspace }) => factorAt(workspace.bagTests.get(), "A");
const sessionOf = async ({ workspace }, runId) => (await workspace.runs.get(runId)).sessions[0];
const kgOf = async (shop, runId) => quantitiesOf((await sessionOf(shop, runId)).tally).powderKg;
const flow = (shop, powderGs) => shop.booth.gun("A").set({ steady: { ...STEADY, powderGs } });

/** A minute of A's readings, which is 120 g at its steady flow. */
async function spray(shop) {
  const fromAt = now(shop);
  await shop.clock.play(61_000);
  return { serial: "A", fromAt: fromAt + 1, toAt: now(shop) };
}
const bagTest = async (shop, bagKg) => shop.workspace.bagTests.keep(await spray(shop), bagKg);

async function rack(shop, seconds) {
  const runId = shop.record();
  await shop.seconds(seconds + 1);
  await shop.workspace.recorder.stop(runId);
  return runId;
}

it("replaces the former factor, each against the uncorrected powder, and corrects the live flow", async () => {
  const shop = await createSteadyShop();
  await bagTest(shop, 0.108);
  const first = await rack(shop, 100);
  await bagTest(shop, 0.132);
  expect(factor(shop)).toBe(1.1);
  const gun = shop.workspace.fleet.gun("A");
  expect(gun.state.get().reading.powderGs).toBeCloseTo(2.2);
  expect(gun.recentReadings().at(-1).reading.powderGs).toBeCloseTo(2.2);
  expect(await kgOf(shop, await rack(shop, 100))).toBe(0.22);
  expect(await kgOf(shop, first)).toBe(0.18);
});

it("takes 0.5 and 1.5, and loses nothing by a refusal", async () => {
  const shop = await createSteadyShop();
  const span = await spray(shop);
  const { keep } = shop.workspace.bagTests;
  await expect(keep(span, 0.0599)).rejects.toThrow("bagTooLight");
  await expect(keep(span, 0.1801)).rejects.toThrow("bagTooHeavy");
  await expect(keep({ ...span, fromAt: span.toAt }, 0.1)).rejects.toThrow("bagNoPowder");
  expect([factor(shop), await unassignedKg(shop)]).toEqual([1, 0.12]);
  await keep(span, 0.06);
  await keep(span, 0.18);
  expect([factor(shop), await unassignedKg(shop)]).toEqual([1.5, 0]);
});

it("refuses a spraying with a dropout, which would give too high a factor", async () => {
  const shop = await createSteadyShop(["A"], { autoReport: false });
  const fromAt = now(shop);
  for (const seconds of [1, 1, 12, 1, 1]) {
    await shop.seconds(seconds);
    shop.booth.gun("A").report(STEADY);
  }
  const span = { serial: "A", fromAt, toAt: now(shop) };
  await expect(shop.workspace.bagTests.keep(span, 0.02)).rejects.toThrow("bagGap");
});

it.each(["open", "stopped", "restarted"])(
  "takes a test out of a run that is %s by the time it is kept",
  async (state) => {
    // The test lies in an earlier quarter-hour than its keeping.
    const shop = await createSteadyShop(["A"], { startsAt: Date.UTC(2027, 0, 11, 8, 12, 30) });
    const runId = shop.record();
    await shop.seconds(40);
    const span = await spray(shop);
    await shop.seconds(100);
    if (state === "stopped") await shop.workspace.recorder.stop(runId);
    if (state === "restarted") await shop.workspace.recorder.flush().then(shop.restart);
    await shop.workspace.bagTests.keep(span, 0.108);
    await shop.workspace.recorder.flush();
    expect(await kgOf(shop, runId)).toBe(0.28);
    if (state === "restarted") await shop.workspace.recorder.stop(runId);
    shop.expectSumsAgree();
    expect(await sessionOf(shop, runId)).toMatchObject({ flowFactor: 1 });
    expect((await shop.workspace.runs.get(runId)).mended).toBe(false);
    expect(await unassignedKg(shop)).toBe(0);
  },
);

it("does not undo a mend over a test that was kept since", async () => {
  const shop = await createSteadyShop();
  const runId = shop.record();
  await shop.seconds(20);
  const span = await spray(shop);
  const { recorder, mender, runs, bagTests } = shop.workspace;
  await recorder.stop(runId);
  const { startedAt } = await runs.get(runId);
  const undo = await (await mender.endAt(runId, startedAt + 20_000)).apply();
  await bagTests.keep(span, 0.108);
  await expect(undo.apply()).rejects.toThrow("changedMeanwhile");
});

it("gives samples, traces and a raw export that add up to the totals, at an odd factor", async () => {
  const shop = await createExportShop();
  flow(shop, 2);
  await bagTest(shop, 0.11);
  const runId = shop.start({ serials: ["A"] });
  await shop.clock.play(30_000);
  await bagTest(shop, 0.1);
  await shop.clock.play(30_000);
  await shop.workspace.recorder.stop(runId);

  const rows = await shop.csv({ content: "samples" });
  const grams = rows.slice(1).map((row, n) => {
    return (rows[n].powder_g_per_s * (row.offset_ms - rows[n].offset_ms)) / 1000;
  });
  expect(rows[0].powder_g_per_s).toBe("1.833333");
  expect(await kgOf(shop, runId)).toBeCloseTo(0.11, 6);
  expect(await kgOf(shop, runId)).toBeCloseTo(sumOf(grams, Number) / 1000, 6);
  const sessionId = (await sessionOf(shop, runId)).id;
  const request = { sessionId, measure: "powderGs", fromMs: 0, toMs: 121_000, points: 121 };
  const trace = await shop.workspace.runs.trace(request);
  expect([trace[10].max, trace[60].max]).toEqual([expect.closeTo(1.8333, 4), 0]);
  const { startedAt: fromMs } = await shop.workspace.runs.get(runId);
  const flows = await shop.workspace.runs.flows({
    runId,
    fromMs,
    toMs: fromMs + 121_000,
    slotMs: 1000,
  });
  const drawn = flows.bySession[sessionId];
  expect([drawn[10].powderGs, drawn[60].powderGs]).toEqual([expect.closeTo(1.8333, 4), 0]);
});

it("neither raises nor hides a flow flag", async () => {
  const shop = await createSteadyShop();
  const { warnings } = shop.workspace.flow;
  await bagTest(shop, 0.072);
  await shop.seconds(30);
  expect(warnings.get()).toEqual({});
  await bagTest(shop, 0.15);
  flow(shop, 1.6);
  await shop.seconds(30);
  expect(warnings.get()).toEqual({ A: "low" });
});

it("holds through a restart, Free space and both kinds of backup", async () => {
  const shop = await createSteadyShop(["A"], { device: deviceOnDisk() });
  const span = await spray(shop);
  await shop.workspace.bagTests.keep(span, 0.108);
  const [full, setup] = [await backUp(shop), await backUp(shop, "setup")];
  await shop.restart();
  await shop.workspace.runs.removeSamples(shop.clock.now() + 1, {});
  expect([factor(shop), await unassignedKg(shop)]).toEqual([0.9, 0]);

  // Its clock is behind that of the device that made the test.
  const other = { startsAt: span.fromAt - 3_600_000, device: deviceOnDisk() };
  const second = await createSteadyShop(["A"], other);
  await restore(second, setup);
  await second.seconds(5);
  expect(await kgOf(second, await rack(second, 100))).toBe(0.18);

  await restore(second, full);
  expect([factor(second), await unassignedKg(second)]).toEqual([0.9, 0]);
  const { after } = await second.workspace.mender.claim({ ...span, serials: ["A"] });
  expect(after[0].sessions[0].tally.powder).toBe(0);
});

it("finds the spraying by itself, and the last one before the test was begun", async () => {
  const shop = await createSteadyShop();
  await shop.seconds(10);
  flow(shop, 0);
  await shop.seconds(60);
  const sinceAt = now(shop);
  const found = () => shop.workspace.bagTests.sprayings("A", sinceAt);
  await shop.seconds(5);
  flow(shop, 2);
  await shop.seconds(45);
  expect((await found())[1]).toMatchObject({ released: false });
  flow(shop, 0);
  await shop.seconds(10);
  expect(await found()).toMatchObject([
    { reportedKg: 0.02, released: true },
    { reportedKg: 0.09, sprayingMs: 45_000, released: true },
  ]);
});
