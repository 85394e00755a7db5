import type { ShareAnchor } from "@/domain/ports/device-features";

export type SpaceUsed = {
  /** The database on disk with its log: real and demo records together. */
  bytes: number;
  /** Of the file that a repair or a restore has kept. 0 if there is none. */
  damagedBytes: number;
  /** Of the backups and exports that were shared in the last hour. */
  sharedBytes: number;
};

export type Space = {
  read(): Promise<SpaceUsed>;
  /** At the pace of the last month's real runs. 0 if there were none. */
  bytesAMonth(): Promise<number>;
  shareDamagedFile(anchor?: ShareAnchor): Promise<void>;
  deleteDamagedFile(): Promise<void>;
};
