import type { Effort } from "@/domain/backup/effort";
import type { ShareAnchor } from "@/domain/ports/device-features";

export type BackupKind = "full" | "setup";

export type BackupLabel = { kind: BackupKind; madeAt: number };

/** What users count their records in. */
export type Countable = "runs" | "guns" | "groups" | "recipes" | "setups" | "powders" | "jobs";

/** What is told only as damaged or whole. */
export type Uncounted =
  "settings" | "samples" | "marks" | "charts" | "unassigned" | "bagTests" | "jobDetails";

/** The real records of a file. */
export type Holdings = { counts: Partial<Record<Countable, number>>; lastRunAt: number | null };

export type RestorePreview = {
  /** Blank for a database file that is no backup. */
  label: BackupLabel | null;
  incoming: Holdings;
  /** Blank if this device's records cannot be read. */
  replaced: Holdings | null;
};

export type RepairReport = {
  saved: Holdings;
  /** Only what there are losses of. Blank is an amount that cannot be told. */
  lost: Partial<Record<Countable | Uncounted, number | null>>;
};

export type FileFault = "cutShort" | "damaged" | "foreign" | "newer";

const FAULTS: Record<FileFault, string> = {
  cutShort: "The file is cut short.",
  damaged: "The file is damaged.",
  foreign: "The file is not a backup of this app.",
  newer: "A newer release wrote the file.",
};

export class UnusableBackup extends Error {
  readonly fault: FileFault;

  constructor(fault: FileFault) {
    super(FAULTS[fault]);
    this.fault = fault;
  }
}

export type RestoreControls = Effort & { confirm(preview: RestorePreview): Promise<boolean> };

/** These need no workspace. Unless one resolves, the records are as they were. */
export type Recovery = {
  /** Asks for a file. Rejects with `UnusableBackup`, or `Cancelled` if the user backs out. */
  restore(controls: RestoreControls): Promise<void>;
  /** Goes on in a fresh file with all that can be read, and keeps the damaged one. */
  repair(effort?: Effort): Promise<RepairReport>;
};

export type BackupStatus = {
  /** Of the last full backup. */
  madeAt: number | null;
  /** When the oldest run that is in no backup ended. */
  unsavedSince: number | null;
  /** That was a month ago or more. */
  isDue: boolean;
};

export type Backups = Recovery & {
  /** Writes a file, reads it back, and offers it. Recording goes on meanwhile. */
  backUp(kind: BackupKind, effort?: Effort & { anchor?: ShareAnchor }): Promise<void>;
  status(): Promise<BackupStatus>;
};

export const MONTH_MS = 30 * 24 * 3_600_000;
