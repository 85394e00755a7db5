import { statSync } from "node:fs";
import { expect, it } from "vitest";
import { periodAt } from "@/domain/analysis/periods";
import { readUsage } from "@/domain/analysis/usage";
import { ALL_DATES, NO_FILTER } from "@/domain/history/history-filter";
import { deviceOnDisk } from "@/test-support/backup-shop";
import { createKeptFiles } from "@/test-support/kept-files";
import { createVirtualShop } from "@/test-support/virtual-shop";

const GUNS = ["A", "B", "C", "D"];
const HOUR_MS = 3_600_000;
const SAMPLES = {
  ...ALL_DATES,
  serials: null,
  content: "samples",
  format: "csv",
  dialect: "comma",
};

const createShop = () =>
  createVirtualShop({ guns: GUNS, device: deviceOnDisk(), files: createKeptFiles() });

async function record({ workspace: { recorder }, clock }, hours) {
  const { runId } = recorder.start({ serials: GUNS });
  for (let quarter = 0; quarter < hours * 4; quarter += 1) {
    clock.advance(HOUR_MS / 4);
    await recorder.flush();
  }
  await recorder.stop(runId);
  return runId;
}

const bytesOf = async ({ services }) => (await services.space.read()).bytes;

/** Of a session's first and last sample, those that can still be read. */
async function endsKept({ workspace: { runs } }, runId) {
  const [{ id, startedAt, firstSampleAt, lastSampleAt }] = (await runs.get(runId)).sessions;
  const ends = [firstSampleAt, lastSampleAt].map((at) => runs.sampleAt(id, at - startedAt));
  return (await Promise.all(ends)).filter(Boolean).length;
}

it("removes the samples before a date, and keeps every run, total and chart", async () => {
  const shop = await createShop();
  const old = await record(shop, 3);
  const before = shop.clock.now() + HOUR_MS / 2;
  const straddling = await record(shop, 1);
  const shown = async () => [
    await shop.workspace.history.page(NO_FILTER, null),
    await readUsage(shop.workspace.analysis, periodAt("day", before)),
  ];
  await shop.restart();
  const [figures, bytes] = [await shown(), await bytesOf(shop)];

  await shop.workspace.runs.removeSamples(before, {});
  expect(await shown()).toEqual(figures);
  expect([await endsKept(shop, old), await endsKept(shop, straddling)]).toEqual([1, 2]);
  expect(bytes - (await bytesOf(shop))).toBeGreaterThan(3 * 3600 * GUNS.length * 3);
  const { rows } = await shop.workspace.exports.share(SAMPLES);
  expect(rows / GUNS.length).toBeGreaterThanOrEqual(3600);
  expect(rows / GUNS.length).toBeLessThan(3600 + 600);
});

it("counts for an export only the samples that are left", async () => {
  const files = createKeptFiles();
  const shop = await createVirtualShop({ guns: GUNS, files });
  await record(shop, 0.25);
  const secondAt = shop.clock.now() + 1;
  await record(shop, 0.25);
  const before = shop.clock.now() + 1;
  await record(shop, 0.25);
  await shop.workspace.runs.removeSamples(before, {});

  for (const narrowed of [{}, { serials: ["B"] }, { fromMs: secondAt }, { toMs: secondAt }]) {
    const request = { ...SAMPLES, ...narrowed };
    const { rows } = await shop.workspace.exports.share(request);
    const lines = files.kept.at(-1).chunks.join("").trimEnd().split("\n").length - 1;
    expect([(await shop.workspace.exports.count(request)).rows.samples, rows]).toEqual([
      lines,
      lines,
    ]);
    expect(lines).toBeLessThan(2 * 900 * GUNS.length);
  }
});

it("deletes a long run with a log far smaller than the run, and gives the room back", async () => {
  const shop = await createShop();
  const empty = await bytesOf(shop);
  const runId = await record(shop, 24);
  await shop.restart();
  const full = await bytesOf(shop);
  let longestLog = 0;
  shop.device.beforeStep = () => {
    longestLog = Math.max(longestLog, statSync(`${shop.device.path}-wal`).size);
  };
  await shop.workspace.runs.deleteRun(runId);
  expect(longestLog).toBeLessThan((full - empty) / 3);
  expect((await bytesOf(shop)) - empty).toBeLessThan((full - empty) / 20);
});

it("counts the log, foretells the growth, and takes back at launch what a kill left", async () => {
  const shop = await createShop();
  const { path } = shop.device;
  const empty = statSync(path).size;
  await record(shop, 8);
  expect(await bytesOf(shop)).toBeGreaterThan(statSync(path).size + statSync(`${path}-wal`).size);

  await shop.restart();
  const grown = statSync(path).size - empty;
  // Less than a week's history is taken for a week's.
  expect((await shop.services.space.bytesAMonth()) / (4 * grown)).toBeCloseTo(1, 0.5);

  await shop.sql.script("DELETE FROM run; DELETE FROM block");
  await shop.restart();
  await expect.poll(() => statSync(path).size).toBeLessThan(empty + grown / 10);
});
