import { readFile } from "node:fs/promises";
import { expect, it } from "vitest";
import { type App, launchApp } from "@/e2e/support/app";
import { breaking } from "@/test-support/broken-table";

const STEADY = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 4, powerW: 30 };
const GUNS = [
  { name: "Left", steady: STEADY },
  { name: "Right", steady: STEADY },
];

async function choose(app: App, button: string, buffer: Buffer) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.press(button);
  await (await chooser).setFiles({
    name: "backup.db",
    mimeType: "application/octet-stream",
    buffer,
  });
}

const confirm = (app: App) =>
  app.page.getByTestId("question").getByRole("button", { name: "Restore" }).click();

async function backUp(app: App, kind: string) {
  await app.press(/^Back up/);
  await app.page.getByRole("radio", { name: kind }).click();
  const offered = app.page.waitForEvent("download");
  await app.press("Back up and share");
  const file = await offered;
  await app.miss("Back up and share");
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

it("carries a history from one browser profile to another, where work goes on", async () => {
  const old = await launchApp({ guns: GUNS, prices: { powderPerKg: 10 } });
  await old.rig.recordRun({ seconds: 250, job: "Gates" });
  await old.tab("Settings");
  const { name, bytes } = await backUp(old, "Everything");
  expect(name).toMatch(/^coating-backup-[\d-]+\.db$/);
  const setup = await backUp(old, "Set-up only");

  const fresh = await launchApp({ guns: GUNS.map((gun) => ({ ...gun, paired: false })) });
  await choose(fresh, "Restore a backup", Buffer.from(bytes).fill(7, 30_000, 30_001));
  await fresh.see("The file is damaged");
  await fresh.press("Close");
  await choose(fresh, "Restore a backup", bytes);
  await fresh.see(/holds 1 run, 2 guns/);
  await fresh.shot("restore-question");
  await confirm(fresh);
  await fresh.see("Right");

  await fresh.reload();
  await fresh.rig.recordRun({ seconds: 100, job: "Frames" });
  await fresh.tab("Settings");
  await choose(fresh, "Restore", setup.bytes);
  await fresh.see(/prices and 2\sguns\. The history stays/);
  await confirm(fresh);
  await fresh.see("Restored");
  await fresh.tab("History");
  await fresh.see("Frames");
  await fresh.see("1.00 kg");

  await fresh.tab("Settings");
  await fresh.press("Delete all data");
  await fresh.press("Delete everything");
  await fresh.see("All data deleted");
  await fresh.reload();
  await fresh.see("No guns yet");
});

it("restores the last release's database file", async () => {
  const app = await launchApp();
  const released = await readFile("infrastructure/sqlite/__tests__/released/format-3.db");
  await choose(app, "Restore a backup", released);
  await app.see(/The file holds \d+ runs/);
  await confirm(app);
  await app.see("Restored");
  await app.reload();
  await app.tab("History");
  await app.see("Still open");
});

it("hears of damage through expo-sqlite, repairs it, and records again", async () => {
  const app = await launchApp({ guns: GUNS });
  await app.rig.recordRun({ seconds: 30, job: "Gates" });
  await app.rig.sql(breaking("session"));
  // History may have read the runs already, and hears only of the app's own writes.
  await app.reload();
  await app.tab("History");
  await app.press("Repair");
  await app.press("Save and go on");
  await app.see(/Lost: 1\srun/);
  await app.press("Done");
  await app.reload();
  await app.rig.recordRun({ seconds: 30, job: "Frames" });
  await app.tab("History");
  await app.see("Frames");
});
