import { lightFormat } from "date-fns/lightFormat";

const NAMES = { full: "backup", setup: "setup", damaged: "damaged" };

/** "coating-backup-2027-01-11-090007.db" */
export const backupFileName = (kind: keyof typeof NAMES, now: number): string =>
  `coating-${NAMES[kind]}-${lightFormat(now, "yyyy-MM-dd-HHmmss")}.db`;
