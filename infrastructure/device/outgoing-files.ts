import { Directory, File, type FileHandle, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { OutgoingFile, OutgoingFiles } from "@/domain/ports/device-features";

const IOS_TYPES: Record<string, string> = {
  "text/csv": "public.comma-separated-values-text",
  "application/json": "public.json",
};

let filesCreated = 0;

/** In the cache, which neither platform backs up. */
const exportsFolder = (): Directory => new Directory(Paths.cache, "exports");

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** A folder each, since another app may still be reading an earlier file of the same name. */
export const newOutgoingFolder = (): Directory =>
  new Directory(exportsFolder(), `${Date.now()}-${filesCreated++}`);

function create(name: string, mimeType: string): OutgoingFile {
  const folder = newOutgoingFolder();
  const file = new File(folder, name.replace(/[/\\]/g, "-"));
  const encoder = new TextEncoder();
  let handle: FileHandle | null = null;

  function close(): void {
    const open = handle;
    handle = null;
    open?.close();
  }

  function discard(): void {
    try {
      close();
    } finally {
      remove(folder);
    }
  }

  function abandon(error: unknown): never {
    discard();
    throw error;
  }

  try {
    file.create({ intermediates: true });
    handle = file.open();
  } catch (error) {
    abandon(error);
  }

  return {
    append(text) {
      if (!handle) throw new Error(`${name} is closed`);
      try {
        handle.writeBytes(encoder.encode(text));
      } catch (error) {
        abandon(error);
      }
    },
    async share(anchor) {
      if (!handle) throw new Error(`${name} is closed`);
      try {
        close();
        // Android rejects this while another share is open. After a share the file has to stay:
        // the promise resolves before the chosen app has read it.
        await shareAsync(file.uri, { mimeType, UTI: IOS_TYPES[mimeType], anchor });
      } catch (error) {
        abandon(error);
      }
    },
    discard,
  };
}

export const outgoingFiles: OutgoingFiles = { create, removeAll: () => remove(exportsFolder()) };
