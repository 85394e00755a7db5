import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { chmodSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { expect, it } from "vitest";
import { EXPORT_CONTENTS } from "@/domain/export/export-request";
import { ALL_DATES } from "@/domain/history/history-filter";
import {
  altered,
  backUp,
  createStockedShop,
  deviceOnDisk,
  scratchPath,
} from "@/test-support/backup-shop";
import { createKeptFiles } from "@/test-support/kept-files";
import { scratchDirectory } from "@/test-support/node-folder";
import { createVirtualShop } from "@/test-support/virtual-shop";

const COMMAND = ["--import", "tsx", "cli/export.ts"];

const exportCommand = (...args) =>
  new Promise((resolve) => {
    execFile(process.execPath, [...COMMAND, ...args], { maxBuffer: 1e8 }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

async function appsOwn({ workspace }, files, content) {
  const request = { ...ALL_DATES, serials: null, content, format: "csv", dialect: "comma" };
  await workspace.exports.share(request);
  return { code: 0, stdout: files.kept[0].chunks.join(""), stderr: "" };
}

it.each(EXPORT_CONTENTS)("prints the app's own CSV of %s from a backup", async (content) => {
  const files = createKeptFiles();
  const shop = await createStockedShop({ files });
  const printed = await exportCommand(await backUp(shop), "--content", content);
  expect(printed).toEqual(await appsOwn(shop, files, content));
});

it("reads the first release's database, and leaves the file and its folder as they were", async () => {
  const released = "infrastructure/sqlite/__tests__/released/format-1.db";
  const files = createKeptFiles();
  const shop = await createVirtualShop({ files, device: deviceOnDisk(released) });
  await shop.services.setDemoMode(false);
  const path = altered(released, (bytes) => bytes);
  chmodSync(path, 0o400);
  expect(await exportCommand(path)).toEqual(await appsOwn(shop, files, "summaries"));
  expect(readFileSync(path).equals(readFileSync(released))).toBe(true);
  expect(readdirSync(dirname(path))).toHaveLength(1);
});

it("takes in the log that lies beside a database in use, also through a link", async () => {
  const files = createKeptFiles();
  const shop = await createStockedShop({ files });
  const link = scratchPath("Düse #1 100%.db");
  symlinkSync(shop.device.path, link);
  expect(await exportCommand(link)).toEqual(await appsOwn(shop, files, "summaries"));
});

it("leaves no copy of the records behind after Ctrl-C", async () => {
  const path = await backUp(await createStockedShop({ racks: 1, seconds: 3000 }));
  const env = { ...process.env, TMPDIR: scratchDirectory() };
  const child = spawn(process.execPath, [...COMMAND, path, "--content", "samples"], { env });
  await once(child.stdout, "readable");
  child.kill("SIGINT");
  child.stdout.resume();
  expect(await once(child, "exit")).toEqual([130, null]);
  expect(readdirSync(env.TMPDIR).filter((name) => name.startsWith("coating-"))).toEqual([]);
});

it.each([
  ["package.json", "The file is not a backup of this app."],
  ["cli", `There is no file at ${resolve("cli")}.`],
])("prints nothing but the cause for %s", async (path, cause) => {
  expect(await exportCommand(path)).toEqual({
    code: 1,
    stdout: "",
    stderr: `The export failed. ${cause}\n`,
  });
});
