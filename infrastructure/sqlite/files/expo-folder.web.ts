import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from "expo-sqlite";
import { download } from "@/infrastructure/device/download";
import { connectExpoDriver } from "@/infrastructure/sqlite/connection/expo-driver";
import { claimDatabase } from "@/infrastructure/sqlite/connection/tab-lock";
import {
  DATABASE_MIME_TYPE,
  type DatabaseFolder,
  FILE_ENDINGS,
  type PickedFile,
  type ReadableFile,
} from "@/infrastructure/sqlite/files/database-folder";

/** expo-sqlite keeps each file under a random name, behind a header that starts with its path. */
const POOL_HEADER_BYTES = 4096;
const PIECE_BYTES = 8 * 1024 * 1024;

type Pool = { values(): AsyncIterable<FileSystemFileHandle> };

async function contentOf(name: string): Promise<Blob> {
  await claimDatabase();
  const root = await navigator.storage.getDirectory();
  const pool = (await root.getDirectoryHandle("expo-sqlite", { create: true })) as unknown as Pool;
  const path = `/${name}\0`;
  for await (const handle of pool.values()) {
    const file = await handle.getFile();
    // A file cannot be read while it is written to, and the one that is asked for is at rest.
    const start = await file
      .slice(0, path.length)
      .text()
      .catch(() => "");
    if (start === path) return file.slice(POOL_HEADER_BYTES);
  }
  return new Blob();
}

const readable = (content: Blob): ReadableFile => ({
  size: content.size,
  read: async (at, length) => new Uint8Array(await content.slice(at, at + length).arrayBuffer()),
  close() {},
});

/** expo-sqlite takes a file in only through memory. */
async function place(content: Blob, name: string): Promise<void> {
  const bytes = new Uint8Array(await content.arrayBuffer());
  // These two bytes ask for a write-ahead log, which a browser's SQLite does not have.
  const sourceDatabase = await deserializeDatabaseAsync(bytes.fill(1, 18, 20));
  const destDatabase = await openDatabaseAsync(name, { useNewConnection: true });
  await backupDatabaseAsync({ sourceDatabase, destDatabase }).finally(async () => {
    await destDatabase.closeAsync();
    await sourceDatabase.closeAsync();
  });
}

const picked = (file: File): PickedFile => ({
  read: async () => readable(file),
  placeAs: (name) => place(file, name),
  release() {},
});

export const expoFolder: DatabaseFolder = {
  connect: connectExpoDriver,
  pathOf: (name) => name,
  bytesOf: async (name) => (await contentOf(name)).size,
  read: async (name) => readable(await contentOf(name)),
  async remove(name) {
    for (const ending of FILE_ENDINGS) await deleteDatabaseAsync(name + ending);
  },
  async share(name, { fileName }) {
    // A download reads its bytes later, when the file is gone, so they are copied out.
    const content = await contentOf(name);
    const pieces: Blob[] = [];
    for (let at = 0; at < content.size; at += PIECE_BYTES) {
      pieces.push(new Blob([await content.slice(at, at + PIECE_BYTES).arrayBuffer()]));
    }
    download(new Blob(pieces, { type: DATABASE_MIME_TYPE }), fileName);
  },
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      const answer = (): void => {
        input.remove();
        resolve(input.files?.[0] ? picked(input.files[0]) : null);
      };
      Object.assign(input, { type: "file", hidden: true, onchange: answer, oncancel: answer });
      document.body.append(input);
      input.click();
    }),
};
