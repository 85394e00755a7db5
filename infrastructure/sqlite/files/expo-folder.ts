import { Directory, File, FileMode } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";
import { sumOf } from "@/core/numbers";
import { newOutgoingFolder, shareFrom } from "@/infrastructure/device/outgoing-files";
import { connectExpoDriver } from "@/infrastructure/sqlite/connection/expo-driver";
import {
  DATABASE_MIME_TYPE,
  type DatabaseFolder,
  FILE_ENDINGS,
  type PickedFile,
  type ReadableFile,
} from "@/infrastructure/sqlite/files/database-folder";

// expo-sqlite gives a bare path, and expo-file-system takes a URI.
const fileOf = (name: string): File =>
  new File(new Directory(`file://${defaultDatabaseDirectory}`), name);

const filesOf = (name: string): File[] =>
  FILE_ENDINGS.map((ending) => fileOf(name + ending)).filter((file) => file.exists);

function readable(file: File): ReadableFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(at, length) {
      // Reading is synchronous, so readings and taps get their turn first.
      await new Promise((resolve) => setTimeout(resolve));
      handle.offset = at;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

function picked(original: File): PickedFile {
  // Among the outgoing files, so that what a kill leaves is cleared with them.
  const folder = newOutgoingFolder();
  const copy = (): File => new File(folder, "picked.db");
  return {
    async read() {
      // iOS hands over a copy of its own. Android lends the user's file, which may not be seekable.
      const take = original.uri.startsWith("file:") ? "move" : "copy";
      folder.create({ intermediates: true });
      await original[take](copy());
      return readable(copy());
    },
    placeAs: (name) => copy().move(fileOf(name)),
    release() {
      if (folder.exists) folder.delete();
    },
  };
}

export const expoFolder: DatabaseFolder = {
  connect: connectExpoDriver,
  pathOf: (name) => `${defaultDatabaseDirectory}/${name}`,
  bytesOf: async (name) => sumOf(filesOf(name), (file) => file.size),
  read: async (name) => readable(fileOf(name)),
  async remove(name) {
    for (const file of filesOf(name)) file.delete();
  },
  async share(name, { fileName, anchor, keep }) {
    const folder = newOutgoingFolder();
    folder.create({ intermediates: true });
    const outgoing = new File(folder, fileName);
    await fileOf(name)[keep ? "copy" : "move"](outgoing);
    await shareFrom(folder, outgoing, { mimeType: DATABASE_MIME_TYPE, UTI: "public.data", anchor });
  },
  async pick() {
    const { result } = await File.pickFileAsync({ mimeTypes: "*/*" });
    return result && picked(result);
  },
};
