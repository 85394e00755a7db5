import { statSync } from "node:fs";
import { expect, it } from "vitest";
import { ALL_DATES } from "@/domain/history/history-filter";
import { backUp, deviceOnDisk, PAGE_BYTES, withZeroedPage } from "@/test-support/backup-shop";
import { createFullShop } from "@/test-support/full-shop";
import { createKeptFiles } from "@/test-support/kept-files";
import { createSteadyShop } from "@/test-support/steady-shop";

const SAMPLES = {
  ...ALL_DATES,
  serials: null,
  content: "samples",
  format: "csv",
  dialect: "comma",
};

async function recordExportAndBackUp(shop) {
  const { recorder, runs, exports } = shop.workspace;
  await shop.seconds(10);
  for (const { record } of recorder.openRuns.get()) await recorder.stop(record.id);
  const runId = shop.record({ serials: ["A", "B"], job: "Gates" });
  await shop.seconds(10);
  await recorder.stop(runId);
  await exports.share(SAMPLES);
  await backUp(shop);
  return (await runs.get(runId)).sessions[1].samples;
}

it("names a zeroed page as damage wherever a day's work meets it, and works again after Repair", async () => {
  const sound = await createFullShop();
  await sound.services.close();
  const { path } = sound.device;
  let repairs = 0;
  for (let page = 1; page <= statSync(path).size / PAGE_BYTES; page += 1) {
    const shop = await createSteadyShop([], {
      device: deviceOnDisk(withZeroedPage(path, page)),
      startsAt: sound.clock.now() + 60_000,
      files: createKeptFiles(),
    }).catch((error) => void expect(error.reason, `page ${page}`).toBe("damaged"));
    if (!shop) continue;
    for (const serial of ["A", "B"]) shop.booth.addGun({ serial });
    const samples = await recordExportAndBackUp(shop).catch(async () => {
      expect(shop.services.damaged.get(), `page ${page}`).toBe(true);
      await shop.services.backups.repair();
      repairs += 1;
      return recordExportAndBackUp(shop);
    });
    expect(samples, `page ${page}`).toBeGreaterThanOrEqual(10);
    await shop.services.close();
  }
  expect(repairs).toBeGreaterThan(10);
});
