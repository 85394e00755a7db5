import {
  chmodSync,
  closeSync,
  copyFileSync,
  existsSync,
  fstatSync,
  mkdtempSync,
  openSync,
  readSync,
  renameSync,
  rmSync,
  statSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sumOf } from "@/core/numbers";
import {
  type DatabaseFolder,
  FILE_ENDINGS,
  type PickedFile,
  type ReadableFile,
} from "@/infrastructure/sqlite/files/database-folder";
import { connectNodeSqlite, type NodeSqlite } from "@/test-support/node-sqlite";

export type NodeFolder = Omit<DatabaseFolder, "connect"> & {
  connect(name: string): Promise<NodeSqlite>;
  fileAt(path: string): PickedFile;
  /** The paths of the files that were shared, in order. */
  shared: string[];
  /** The path of the file that the user picks next. */
  toPick: string | null;
};

const scratchDirectories: string[] = [];

export function removeScratchDirectories(): void {
  for (const path of scratchDirectories.splice(0)) rmSync(path, { recursive: true, force: true });
}
process.once("exit", removeScratchDirectories);

/** An empty directory that goes with the process. */
export function scratchDirectory(): string {
  const path = mkdtempSync(join(tmpdir(), "coating-"));
  scratchDirectories.push(path);
  return path;
}

function readable(path: string): ReadableFile {
  const descriptor = openSync(path, "r");
  let buffer = new Uint8Array();
  return {
    size: fstatSync(descriptor).size,
    async read(at, length) {
      if (buffer.length < length) buffer = new Uint8Array(length);
      return buffer.subarray(0, readSync(descriptor, buffer, 0, length, at));
    },
    close: () => closeSync(descriptor),
  };
}

/** Database files on a computer. `paths` puts some of them elsewhere than in `directory`. */
export function createNodeFolder(
  directory?: string,
  paths: Record<string, string> = {},
): NodeFolder {
  // Most tests never leave their database in memory, so the directory is made when first needed.
  let made = directory;
  function pathOf(name: string): string {
    made ??= scratchDirectory();
    return paths[name] ?? join(made, name);
  }
  const filesOf = (name: string): string[] =>
    made || paths[name]
      ? FILE_ENDINGS.map((ending) => pathOf(name) + ending).filter(existsSync)
      : [];

  const fileAt = (path: string): PickedFile => ({
    read: async () => readable(path),
    async placeAs(name) {
      // A database that was copied off a device may have its latest writes in the log beside it.
      for (const ending of ["", "-wal"].filter((one) => existsSync(path + one))) {
        copyFileSync(path + ending, pathOf(name) + ending);
        chmodSync(pathOf(name) + ending, 0o600);
      }
    },
    release() {},
  });

  const folder: NodeFolder = {
    shared: [],
    toPick: null,
    pathOf,
    fileAt,
    connect: async (name) => connectNodeSqlite(pathOf(name)),
    bytesOf: async (name) => sumOf(filesOf(name), (path) => statSync(path).size),
    read: async (name) => readable(pathOf(name)),
    async remove(name) {
      for (const path of filesOf(name)) rmSync(path);
    },
    async share(name, { fileName, keep }) {
      (keep ? copyFileSync : renameSync)(pathOf(name), pathOf(fileName));
      folder.shared.push(pathOf(fileName));
    },
    pick: async () => (folder.toPick === null ? null : fileAt(folder.toPick)),
  };
  return folder;
}
