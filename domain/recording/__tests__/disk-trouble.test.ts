import { expect, it } from "vitest";
import { BACKLOG_MAX_SAMPLES } from "@/domain/recording/recording-writer";
import { createSteadyShop } from "@/test-support/steady-shop";
import { storedSamples } from "@/test-support/stored-sums";

const liveSamples = (shop) =>
  shop.workspace.recorder.openRuns
    .get()[0]
    .live.get()
    .record.sessions.reduce((sum, session) => sum + session.samples, 0);

/** SQLite's own limit gives the very error of a full disk. Returns a way to make room. */
function fillDisk({ sql: { connection }, booth }) {
  // Steady readings would pack into the room that is left in the last page.
  for (const gun of booth.guns()) gun.set({ steady: null, trigger: "on" });
  connection.pragma(`max_page_count = ${connection.pragma("page_count", { simple: true })}`);
  return () => connection.pragma("max_page_count = 1000000");
}

function stallDisk({ sql }) {
  const { script } = sql;
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  sql.script = (text) => released.then(() => script(text));
  return release;
}

it("interrupts on a full disk, keeps the batch, and stores it once there is room", async () => {
  const shop = await createSteadyShop(["A", "B"]);
  const { recorder } = shop.workspace;
  const runId = shop.record();
  await shop.seconds(5);
  const makeRoom = fillDisk(shop);
  await shop.seconds(600);
  expect(recorder.fault.get()).toEqual({
    kind: "writeFailed",
    message: "database or disk is full",
  });
  expect(shop.states()).toEqual(["interrupted", "interrupted"]);
  expect(recorder.resume(runId).A).toEqual({ status: "storageFault" });
  expect(storedSamples(shop.sql)).toBeLessThan(liveSamples(shop));
  shop.expectSumsAgree();

  makeRoom();
  await shop.seconds(6);
  expect(recorder.fault.get()).toBeNull();
  expect(storedSamples(shop.sql)).toBe(liveSamples(shop));
  expect(recorder.openRuns.get()[0].gunsBack).toEqual(["A", "B"]);
  shop.expectSumsAgree();
});

it("keeps a run that was stopped on a full disk until it can be stored", async () => {
  const shop = await createSteadyShop();
  const { recorder, runs } = shop.workspace;
  const runId = shop.record();
  await shop.seconds(5);
  const makeRoom = fillDisk(shop);
  await shop.seconds(1200);
  await expect(recorder.stop(runId)).rejects.toThrow("disk is full");
  await expect(shop.services.setDemoMode(true)).rejects.toThrow("disk is full");
  makeRoom();
  await recorder.flush();
  expect((await runs.get(runId)).sessions[0]).toMatchObject({ state: "completed", samples: 1205 });
  shop.expectSumsAgree();
});

it("delays only the writes on a slow disk", async () => {
  const shop = await createSteadyShop();
  shop.record();
  await shop.seconds(1);
  const release = stallDisk(shop);
  await shop.seconds(120);
  expect(liveSamples(shop)).toBeGreaterThanOrEqual(120);
  expect([storedSamples(shop.sql), ...shop.states()]).toEqual([0, "recording"]);
  release();
  await shop.workspace.recorder.flush();
  expect(storedSamples(shop.sql)).toBe(121);
  shop.expectSumsAgree();
});

it("interrupts when the backlog is full, and loses none of it", async () => {
  const shop = await createSteadyShop(Array.from({ length: 16 }, (_, n) => `G${n}`));
  shop.record();
  await shop.seconds(1);
  const release = stallDisk(shop);
  await shop.seconds(700);
  expect(shop.workspace.recorder.fault.get()).toEqual({ kind: "backlog" });
  expect(liveSamples(shop)).toBe(BACKLOG_MAX_SAMPLES);
  release();
  await shop.workspace.recorder.flush();
  expect(storedSamples(shop.sql)).toBe(BACKLOG_MAX_SAMPLES);
  expect(shop.workspace.recorder.fault.get()).toBeNull();
});
