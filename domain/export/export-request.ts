import type { SpanBounds } from "@/core/span";
import type { HistoryFilter } from "@/domain/history/history-filter";

/** Which sessions go into the file. */
export type ExportScope = SpanBounds &
  Partial<Omit<HistoryFilter, "serial">> & {
    /** Blank takes every gun. */
    serials: readonly string[] | null;
  };

export const EXPORT_CONTENTS = ["runs", "summaries", "samples"] as const;
export type ExportContent = (typeof EXPORT_CONTENTS)[number];
type ExportFormat = "csv" | "json";
/** Named for the separator. Semicolons go with decimal commas. */
export type CsvDialect = "comma" | "semicolon";

export type ExportRequest = ExportScope & {
  content: ExportContent;
  format: ExportFormat;
  dialect: CsvDialect;
};

export type ExportCount = {
  /** The rows of each kind of file. A session without samples takes a row among them too. */
  rows: Record<ExportContent, number>;
  openSessions: number;
  unrecordedSessions: number;
  /** Only the latest runs were counted. */
  atLeast: boolean;
};

export const takesGun = ({ serials }: ExportScope, serial: string): boolean =>
  serials?.includes(serial) ?? true;
