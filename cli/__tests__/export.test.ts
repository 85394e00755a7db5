import { execFile } from "node:child_process";
import { chmodSync, readdirSync, readFileSync } from "node:fs";
import { dirname } from "node:path";
import { expect, it } from "vitest";
import { EXPORT_CONTENTS } from "@/domain/export/export-request";
import { ALL_DATES } from "@/domain/history/history-filter";
import { altered, backUp, createStockedShop, deviceOnDisk } from "@/test-support/backup-shop";
import { createKeptFiles } from "@/test-support/kept-files";
import { createVirtualShop } from "@/test-support/virtual-shop";

const exportCommand = (...args) =>
  new Promise((resolve) => {
    const command = ["--import", "tsx", "cli/export.ts", ...args];
    execFile(process.execPath, command, { maxBuffer: 1e8 }, (error, stdout, stderr) =>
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

it("takes in the log that lies beside a database in use", async () => {
  const files = createKeptFiles();
  const shop = await createStockedShop({ files });
  expect(await exportCommand(shop.device.path)).toEqual(await appsOwn(shop, files, "summaries"));
});

it("prints nothing but the cause for a file that is no backup", async () => {
  expect(await exportCommand("package.json")).toEqual({
    code: 1,
    stdout: "",
    stderr: "The export failed. The file is not a backup of this app.\n",
  });
});
