import { copyFileSync } from "node:fs";
import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";
import { altered, scratchPath } from "@/test-support/backup-shop";
import { breaking } from "@/test-support/broken-table";

const SHOP = { guns: 2, prices: { powderPerKg: 9 }, now: "2027-01-11T08:00:00Z", holdClock: true };

async function backUp(app) {
  const { shared } = app.disk.folder;
  const before = shared.length;
  await app.press("Back up and share");
  await expect.poll(() => shared.length, { timeout: 15_000 }).toBe(before + 1);
  const path = scratchPath();
  copyFileSync(shared.at(-1), path);
  return path;
}

it("backs up from Settings, and shows what a restore holds and replaces before it does so", async () => {
  const app = await renderApp(SHOP);
  await app.rig.recordRun({ seconds: 30, job: "Gates" });
  await app.tab("Settings");
  await app.see("No backup yet");
  await app.see("Grows by about 0.1 MB a month");
  await app.press(/^Back up/);
  const path = await backUp(app);
  await app.see("Last backup 11 Jan 2027");
  await app.rig.recordRun({ seconds: 30, job: "Frames" });

  app.disk.folder.toPick = altered(path, (bytes) => bytes.subarray(0, 9000));
  await app.press("Restore");
  await app.see("The file is cut short");
  await app.press("Close");
  await app.miss("Checking the file");

  app.disk.folder.toPick = path;
  await app.press("Restore");
  await app.see("Replace all records?");
  expect(app.text("question")).toMatch(/later runs.*holds 1 run, 2 guns, 1 job.*2 runs, 2 guns/s);
  await app.press("Restore");
  await app.see("Restored");
  await app.tab("History");
  await app.see("Gates");
  await app.miss("Frames");
});

it("counts shared files in Storage used for as long as they stay", async () => {
  const app = await renderApp(SHOP);
  app.files.create("samples.csv", "text/csv").append("x".repeat(20e6));
  await app.tab("Settings");
  await app.see("Includes 20 MB of shared files");
  await app.see(/^20.MB$/);
  app.files.removeAll();
  // For a moment after launch a tab counts as shown even when it is left.
  async function onComingBack() {
    await app.tab("History");
    await app.tab("Settings");
    return document.body.textContent;
  }
  await expect.poll(onComingBack, { timeout: 15_000 }).toMatch(/Storage used0\.\d.MB/);
});

it("reminds History of a month's runs that are in no backup, until one is made", async () => {
  const app = await renderApp(SHOP);
  await app.rig.recordRun({ seconds: 30, job: "Gates" });
  await app.tab("History");
  await app.see("Gates");
  await app.miss("in no backup");
  await app.rig.sql(`UPDATE run SET endedAt = endedAt - ${31 * 86_400_000}`);
  await app.reload();
  await app.tab("History");
  await app.see("Runs since 11 Dec 2026 are in no backup");
  await app.press("Back up");
  await backUp(app);
  await app.miss("in no backup");
});

it("says that the database is damaged when a screen meets it, and what a repair lost", async () => {
  const app = await renderApp(SHOP);
  await app.rig.recordRun({ seconds: 30, job: "Gates" });
  await app.rig.sql(breaking("session"));
  await app.tab("History");
  await app.see("The database is damaged");
  await app.press("Repair");
  await app.press("Save and go on");
  await app.see(/Saved: 2 guns, 1 job\.\s+Lost: 1 run\./);
  await app.press("Done");
  await app.miss("The database is damaged");
  await app.see("No runs yet");
});

it("offers a repair when the damage stops the app from starting", async () => {
  const app = await renderApp({ ...SHOP, recipes: [{ name: "Matte" }] });
  await app.rig.sql(breaking("recipe"));
  await app.reload();
  await app.see("The records cannot be read");
  await app.find("button", "Restore a backup");
  await app.press("Repair");
  await app.press("Save and go on");
  await app.see("Lost: 1 recipe.");
  await app.press("Done");
  await app.see("A2");
});

it("frees space after offering a backup, and keeps the run's figures", async () => {
  const app = await renderApp({ ...SHOP, now: "2027-01-10T21:00:00Z" });
  const runId = await app.rig.recordRun({ seconds: 3600, job: "Gates" });
  const run = await app.rig.workspace().runs.get(runId);
  await app.rig.recordRun({ seconds: 3700, job: "Over midnight" });
  await app.tab("Settings");
  await app.see(/Grows by about 0\.\d MB a month/);
  await app.press("Free space");
  await app.pickDate("Remove samples from before", "2027-01-11");
  await app.press("Remove samples");
  await app.see("may go for good");
  await app.press("Cancel");
  await app.press("Back up first");
  await app.see("Last backup 11 Jan 2027");
  await app.miss("Writing and checking");
  await app.press("Remove samples");
  await app.see("The backup of 11 Jan 2027 has them");
  await app.press("Remove");
  await app.see(/MB freed/);
  expect(await app.rig.workspace().runs.get(runId)).toEqual(run);
  expect(await app.rig.workspace().runs.sampleAt(run.sessions[0].id, 1_000_000)).toBeNull();
});
