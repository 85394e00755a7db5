import type { DateRange } from "@/domain/history/history-filter";

/** Which sessions go into the file. */
export type ExportScope = DateRange & {
  /** Blank takes every gun. */
  deviceIds: readonly string[] | null;
};

export type ExportContent = "summaries" | "samples";
type ExportFormat = "csv" | "json";
/** Named for the separator. Semicolons go with decimal commas. */
export type CsvDialect = "comma" | "semicolon";

export type ExportRequest = ExportScope & {
  content: ExportContent;
  format: ExportFormat;
  dialect: CsvDialect;
};

export type ExportCount = {
  /** The rows of each kind of file. A session without samples takes one row in both. */
  rows: Record<ExportContent, number>;
  openSessions: number;
  unrecordedSessions: number;
};

export const takesDevice = ({ deviceIds }: ExportScope, deviceId: string): boolean =>
  deviceIds?.includes(deviceId) ?? true;
