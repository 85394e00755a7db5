import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { FIRST_SLOT } from "@/infrastructure/sqlite/files/slots";
import { TABLES } from "@/infrastructure/sqlite/housekeeping/tables";
import { scratchDirectory } from "@/test-support/node-folder";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createSteadyShop } from "@/test-support/steady-shop";
import { createTestDevice } from "@/test-support/test-device";

export const scratchPath = (name = "file.db") => join(scratchDirectory(), name);

/** A device whose database is a file, as on a phone: new, or a copy of `from`. */
export function deviceOnDisk(from?: string) {
  const path = scratchPath(FIRST_SLOT);
  if (from) copyFileSync(from, path);
  const sql = connectNodeSqlite(path);
  return Object.assign(createTestDevice(sql), { path });
}

/** Two guns, one entry of each list, and weighed racks. */
export async function createStockedShop({ racks = 2, seconds = 30, ...options } = {}) {
  const shop = await createSteadyShop(["A", "B"], { device: deviceOnDisk(), ...options });
  const { prices, recipes, groups, powders, recorder, runs } = shop.workspace;
  await prices.update({ powderPerKg: 10 });
  await recipes.save({ name: "Matte", kV: 70, mA: 0.06, powderFlowPct: 40, airFlowM3h: 4 });
  await groups.save({ name: "Booth", serials: ["A", "B"] });
  await powders.save({ name: "Black", pricePerKg: 9, densityGcm3: null });
  for (let rack = 0; rack < racks; rack += 1) {
    const runId = shop.record();
    await shop.seconds(seconds);
    await recorder.stop(runId);
    await runs.edit(runId, { weighIn: { ...BLANK_WEIGH_IN, depositedKg: seconds / 500 } });
  }
  return shop;
}

/** Gives the file's path. */
export async function backUp(shop, kind = "full", effort = {}): Promise<string> {
  await shop.services.backups.backUp(kind, effort);
  const path = scratchPath();
  copyFileSync(shop.device.folder.shared.at(-1), path);
  return path;
}

/** Says yes, and gives the question that was asked. */
export async function restore(shop, path: string, effort = {}) {
  let asked = null;
  shop.device.folder.toPick = path;
  await shop.services.backups.restore({
    async confirm(preview) {
      asked = preview;
      return true;
    },
    ...effort,
  });
  return asked;
}

/** Every row of every table, but for the settings that a backup itself writes. */
export function rowsOf({ connection }) {
  const rows = (table) =>
    connection
      .prepare(`SELECT * FROM ${table}`)
      .all()
      .filter((row) => table !== "setting" || !["backup", "preferences"].includes(row.name));
  return Object.fromEntries(Object.keys(TABLES).map((table) => [table, rows(table)]));
}

export const schemaOf = ({ connection }) =>
  connection.prepare("SELECT sql FROM sqlite_master ORDER BY name").pluck().all();

/** A changed copy of a file, by its bytes or by a script. */
export function altered(path: string, change: string | ((bytes: Buffer) => Uint8Array)): string {
  const copy = scratchPath();
  const bytes = readFileSync(path);
  writeFileSync(copy, typeof change === "string" ? bytes : change(bytes));
  if (typeof change === "string") new Sqlite(copy).exec(change).close();
  return copy;
}

export const PAGE_BYTES = 4096;

/** Pages count from 1. */
export const withZeroedPage = (path: string, page: number) =>
  altered(path, (bytes) => bytes.fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES));
