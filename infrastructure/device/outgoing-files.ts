import { Directory, File, type FileHandle, Paths } from "expo-file-system";
import { type SharingOptions, shareAsync } from "expo-sharing";
import { clamp } from "@/core/numbers";
import type { OutgoingFile, OutgoingFiles } from "@/domain/ports/device-features";

const IOS_TYPES: Record<string, string> = {
  "text/csv": "public.comma-separated-values-text",
  "application/json": "public.json",
};

/** A share resolves before the chosen app has read the file, and nothing tells when it has. */
const KEPT_MS = 3_600_000;

let filesCreated = 0;

/** In the cache, which neither platform backs up. */
const exportsFolder = (): Directory => new Directory(Paths.cache, "exports");

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** A folder each, since another app may still be reading an earlier file of the same name. */
export const newOutgoingFolder = (): Directory =>
  new Directory(exportsFolder(), `${Date.now()}-${filesCreated++}`);

function removeAfter(ms: number, folder: Directory): void {
  setTimeout(() => {
    try {
      remove(folder);
    } catch {
      // The next launch tries again.
    }
  }, ms);
}

function expireLeftovers(): void {
  const all = exportsFolder();
  for (const { name } of all.exists ? all.list() : []) {
    const ageMs = Date.now() - Number.parseInt(name, 10);
    removeAfter(clamp(KEPT_MS - ageMs, 0, KEPT_MS), new Directory(all, name));
  }
}

/** Offers a file of an outgoing folder in the share sheet, and removes the folder later. */
export const shareFrom = (folder: Directory, file: File, options: SharingOptions): Promise<void> =>
  shareAsync(file.uri, options).then(
    () => removeAfter(KEPT_MS, folder),
    (error: unknown) => {
      // Android refuses while another share is open.
      remove(folder);
      throw error;
    },
  );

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
        await shareFrom(folder, file, { mimeType, UTI: IOS_TYPES[mimeType], anchor });
      } catch (error) {
        abandon(error);
      }
    },
    discard,
  };
}

export const outgoingFiles: OutgoingFiles = {
  create,
  bytes: () => (exportsFolder().exists ? (exportsFolder().size ?? 0) : 0),
  expireLeftovers,
  removeAll: () => remove(exportsFolder()),
};
