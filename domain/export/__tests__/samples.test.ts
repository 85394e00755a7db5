import { expect, it } from "vitest";
import { createExportShop, EVERYTHING, numberIn } from "@/test-support/export-shop";

process.env.TZ = "Europe/Berlin";

const RAW = { ...EVERYTHING, content: "samples" };

/** The manual's formula, from the file alone. */
function integrate(samples) {
  const sums = { powder_kg: 0, air_m3: 0, energy_kWh: 0 };
  for (const [at, sample] of samples.slice(0, -1).entries()) {
    const seconds = Math.min(5, (samples[at + 1].offset_ms - sample.offset_ms) / 1000);
    sums.powder_kg += (numberIn(sample.powder_g_per_s) * seconds) / 1000;
    sums.air_m3 += (numberIn(sample.air_m3_per_h) * seconds) / 3600;
    sums.energy_kWh += (numberIn(sample.power_W) * seconds) / 3_600_000;
  }
  return sums;
}

function expectAgreement(summary, samples) {
  expect(samples).toHaveLength(Number(summary.samples_count));
  for (const [column, sum] of Object.entries(integrate(samples))) {
    expect(sum).toBeGreaterThan(0);
    expect(sum).toBeCloseTo(numberIn(summary[column]), 9);
  }
}

it("gives samples that integrate to the summaries, across pages and a dropout", async () => {
  const shop = await createExportShop();
  const runId = shop.start();
  await shop.clock.play(1_200_000);
  shop.booth.gun("B").set({ silent: true });
  await shop.clock.play(12_000);
  shop.booth.gun("B").set({ silent: false });
  await shop.clock.play(788_000);
  await shop.workspace.recorder.stop(runId);

  for (const dialect of ["comma", "semicolon"]) {
    const rows = await shop.csv({ ...RAW, dialect });
    const summaries = await shop.csv({ dialect });
    expect(summaries.map((one) => Number(one.missing_s) > 0)).toEqual([false, true, false]);
    for (const summary of summaries) {
      expectAgreement(
        summary,
        rows.filter((row) => row.session_id === summary.session_id),
      );
    }
  }
  const { sessions } = await shop.json(RAW);
  expect(sessions).toHaveLength(3);
  for (const session of sessions) expectAgreement(session, session.samples);
});

it.each([
  ["2026-10-25T00:59:57Z", ["2026-10-25 02:59:59", "2026-10-25 02:00:00"]],
  ["2027-03-28T00:59:57Z", ["2027-03-28 01:59:59", "2027-03-28 03:00:00"]],
])("follows the clocks as they change just after %s", async (instant, local) => {
  const shop = await createExportShop({ startsAt: Date.parse(instant) });
  await shop.rack(4, { serials: ["A"] });
  const rows = (await shop.csv(RAW)).slice(1, 3);
  expect(rows.map((row) => row.time_local)).toEqual(local);
  expect(rows.map((row) => row.time_utc.slice(11))).toEqual(["00:59:59.000Z", "01:00:00.000Z"]);
  const [summary] = await shop.csv();
  expect(summary.duration_s).toBe("4");
  expect(summary.start_local.slice(0, 16)).toBe(local[0].slice(0, 16));
  expect(summary.end_local.slice(0, 16)).toBe(local[1].slice(0, 16));
});

it("writes in bounded chunks, with rising progress and a turn for timers between", async () => {
  const shop = await createExportShop();
  await shop.rack(3000);
  const seen = [];
  let timers = 0;
  await shop.text(RAW, {
    onProgress({ rows, of }) {
      seen.push({ rows, of, timers });
      setTimeout(() => (timers += 1), 0);
    },
  });
  expect(seen).toEqual(
    Array.from({ length: 9 }, (_, at) => ({ rows: 1000 * (at + 1), of: 9000, timers: at })),
  );
  expect(Math.max(...shop.files.kept[0].chunks.map((text) => text.length))).toBeLessThan(200_000);
});

it("writes a run as it stood at the start, while it grows, stops and is followed", async () => {
  const shop = await createExportShop();
  await shop.rack(1000);
  const runId = shop.start();
  await shop.clock.play(1_500_000);
  shop.files.onAppend = () => {
    shop.files.onAppend = () => {};
    shop.clock.advance(30_000);
    const next = shop.workspace.recorder.nextRack(runId);
    shop.clock.advance(30_000);
    shop.workspace.recorder.stop(next.runId);
  };
  const { sessions } = await shop.json(RAW);
  expect(sessions.slice(3).map((one) => [one.state, one.samples.length])).toEqual(
    Array(3).fill(["recording", 1500]),
  );
  for (const session of sessions) expectAgreement(session, session.samples);
  expect((await shop.workspace.runs.get(runId)).sessions[0].samples).toBe(1530);
});

it("leaves out the whole of a run that is deleted while it is being written", async () => {
  const shop = await createExportShop();
  const doomed = await shop.rack(1500);
  const kept = await shop.rack(10);
  shop.files.onAppend = () => {
    shop.files.onAppend = () => {};
    shop.workspace.runs.deleteRun(doomed);
  };
  const rows = await shop.csv(RAW);
  expect(rows.map((row) => Number(row.run_id))).toEqual(Array(30).fill(kept));
});

it("leaves no file, not even the last one, when cancelled, failed or empty", async () => {
  const shop = await createExportShop();
  await shop.rack(1500);
  const { exports } = shop.workspace;
  await shop.text();

  const control = new AbortController();
  const controls = { signal: control.signal, onProgress: () => control.abort() };
  expect(await exports.share(RAW, controls)).toEqual({ status: "cancelled" });
  expect(shop.files.kept).toEqual([]);

  expect(await exports.share({ ...RAW, serials: ["unknown"] })).toEqual({ status: "empty" });
  expect(shop.files.kept).toEqual([]);

  shop.files.onAppend = () => {
    if (shop.files.kept[0].chunks.length === 2) throw new Error("No space left");
  };
  await expect(exports.share(RAW)).rejects.toThrow("No space left");
  expect(shop.files.kept).toEqual([]);
});

it("still saves what is stored when nothing more can be written", async () => {
  const shop = await createExportShop();
  const runId = shop.start({ serials: ["A"] });
  await shop.clock.play(10_000);
  await shop.workspace.recorder.flush();
  await shop.sql.script("PRAGMA query_only = ON");
  await shop.clock.play(2000);
  await expect(shop.workspace.recorder.stop(runId)).rejects.toThrow();
  expect(await shop.csv()).toMatchObject([{ incomplete: "1", samples_count: "10" }]);
});
