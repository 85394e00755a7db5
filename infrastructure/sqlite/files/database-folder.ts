import type { ShareAnchor } from "@/domain/ports/device-features";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

export type ReadableFile = {
  size: number;
  /** The bytes start on a word's edge, and may be overwritten by the next read. */
  read(at: number, length: number): Promise<Uint8Array>;
  close(): void;
};

/** A file that the user chose. The original is never changed. */
export type PickedFile = {
  read(): Promise<ReadableFile>;
  /** Makes it a database of the folder. Call it after `read`. */
  placeAs(name: string): Promise<void>;
  release(): void;
};

/** Where the database files lie: all that differs between a phone, a browser and Node. */
export type DatabaseFolder = {
  /** Creates the file if there is none. */
  connect(name: string): Promise<SqlDriver>;
  /** For ATTACH. */
  pathOf(name: string): string;
  /** On disk, with its log; 0 if there is no such file. */
  bytesOf(name: string): Promise<number>;
  read(name: string): Promise<ReadableFile>;
  /** With its log. A missing file is no fault. */
  remove(name: string): Promise<void>;
  /** Hands a closed file to the user. Without `keep`, the folder may no longer have it afterwards. */
  share(
    name: string,
    as: { fileName: string; anchor?: ShareAnchor; keep?: boolean },
  ): Promise<void>;
  /** Blank if the user chose none. */
  pick(): Promise<PickedFile | null>;
};

/** The endings of a database's own file and of those that SQLite keeps beside it, log first. */
export const FILE_ENDINGS = ["-wal", "-shm", "-journal", ""] as const;

export const DATABASE_MIME_TYPE = "application/octet-stream";
