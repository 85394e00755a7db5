import { UnusableBackup } from "@/domain/backup/backups";
import type { Pace } from "@/domain/backup/effort";
import type { ReadableFile } from "@/infrastructure/sqlite/files/database-folder";

// A backup is a SQLite file that carries its own checksum, as the header's application id.
// SQLite's checks cover the order of its pages, but not the values in them.

const MAGIC = "SQLite format 3\0";
const HEADER = { bytes: 100, pageSize: 16, changes: 24, pages: 28, seal: 68, written: 92 };
const PIECE_BYTES = 256 * 1024;

/** The header's words that setting the seal changes. */
const UNSEALED_WORDS = [HEADER.changes, HEADER.seal, HEADER.written, HEADER.written + 4];

/** The file's seal, or 0 if it has none. Rejects a file that is not a whole SQLite database. */
export async function readSeal(file: ReadableFile): Promise<number> {
  const bytes = await file.read(0, HEADER.bytes);
  if (!MAGIC.startsWith(String.fromCharCode(...bytes.subarray(0, MAGIC.length)))) {
    throw new UnusableBackup("foreign");
  }
  if (bytes.length < HEADER.bytes) throw new UnusableBackup("cutShort");
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  if (file.size < header.getUint16(HEADER.pageSize) * header.getUint32(HEADER.pages)) {
    throw new UnusableBackup("cutShort");
  }
  return header.getInt32(HEADER.seal);
}

/** Each step can be undone, so no change to a single word leaves the sum as it was. */
function mix(sum: number, words: Int32Array): number {
  // A phone has no JIT to move these look-ups out of the loop.
  const { imul } = Math;
  const { length } = words;
  let mixed = sum;
  for (let index = 0; index < length; index += 1) {
    mixed = imul(mixed ^ (words[index] as number), 0x9e3779b1 | 0);
    mixed ^= mixed >>> 15;
  }
  return mixed;
}

/** Never 0. */
export async function checksumOf(file: ReadableFile, pace: Pace): Promise<number> {
  let sum = file.size | 0;
  for (let at = 0; at < file.size; at += PIECE_BYTES) {
    pace(at / file.size);
    const bytes = await file.read(at, PIECE_BYTES);
    const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
    if (at === 0) for (const offset of UNSEALED_WORDS) words[offset >> 2] = 0;
    sum = mix(sum, words);
  }
  return sum || 1;
}

export async function whileOpen<T>(
  opening: Promise<ReadableFile>,
  work: (file: ReadableFile) => Promise<T>,
): Promise<T> {
  const file = await opening;
  return work(file).finally(() => file.close());
}
