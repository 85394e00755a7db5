import { realpathSync, statSync, writeSync } from "node:fs";
import { constants } from "node:os";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { withIdleWorkspace } from "@/composition/backup/idle-workspace";
import { causeOf } from "@/core/errors";
import { createVirtualClock } from "@/core/virtual-clock";
import { EXPORT_CONTENTS } from "@/domain/export/export-request";
import { ALL_DATES } from "@/domain/history/history-filter";
import type { OutgoingFiles } from "@/domain/ports/device-features";
import { admitFile } from "@/infrastructure/sqlite/backup/admit-file";
import { FIRST_SLOT } from "@/infrastructure/sqlite/files/slots";
import { createNodeFolder } from "@/test-support/node-folder";

const USAGE = `Usage: npm run -s export -- FILE [--content ${EXPORT_CONTENTS.join("|")}] [--semicolons]`;

/** Waits for a slow reader, so that a long export never piles up in memory. */
function print(text: string): void {
  for (let bytes = Buffer.from(text); bytes.length > 0; ) {
    try {
      bytes = bytes.subarray(writeSync(1, bytes));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "EAGAIN") throw error;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 2);
    }
  }
}

const STANDARD_OUTPUT: OutgoingFiles = {
  create: () => ({ append: print, async share() {}, discard() {} }),
  bytes: () => 0,
  expireLeftovers() {},
  removeAll() {},
};

function pathOf(typed: string): string {
  // npm runs scripts from the project's root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? "", typed);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`There is no file at ${path}.`);
  }
  // A database's log lies beside the file itself, and not beside a link to it.
  return realpathSync(path);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      content: { type: "string", default: "summaries" },
      semicolons: { type: "boolean" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return print(`${USAGE}\n`);
  const [file, ...more] = positionals;
  const content = EXPORT_CONTENTS.find((known) => known === values.content.toLowerCase());
  if (!file || more.length > 0 || !content) throw new Error(USAGE);

  // The work is done on a copy, which is checked and upgraded as for a restore.
  const folder = createNodeFolder();
  await admitFile(folder, folder.fileAt(pathOf(file)), FIRST_SLOT, {});
  const clock = createVirtualClock(Date.now());
  const dialect = values.semicolons ? "semicolon" : "comma";
  const { status } = await withIdleWorkspace(
    { folder, name: FIRST_SLOT, clock, files: STANDARD_OUTPUT },
    ({ exports }) =>
      exports.share({ ...ALL_DATES, serials: null, content, format: "csv", dialect }),
  );
  if (status === "empty") console.error("The file holds no runs.");
}

// Only an exit removes the working copy of the shop's records.
for (const signal of ["SIGHUP", "SIGINT", "SIGTERM"] as const) {
  process.once(signal, () => process.exit(128 + constants.signals[signal]));
}

main().catch((error: unknown) => {
  // A reader such as `head` has seen enough.
  if ((error as NodeJS.ErrnoException).code === "EPIPE") return;
  console.error(`The export failed. ${causeOf(error)}`);
  process.exitCode = 1;
});
