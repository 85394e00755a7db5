import type { Wording } from "@/components/wording";
import type { ExportCount, ExportRequest } from "@/domain/export/export-request";
import type { HistoryFilter } from "@/domain/history/history-filter";

/** Excel's rows, less the header. */
const SPREADSHEET_ROWS = 1_048_575;

/** The sheet opens on the dates and the gun that History shows. */
export function firstRequest(filter: HistoryFilter, { format }: Wording): ExportRequest {
  return {
    content: "summaries",
    format: "csv",
    dialect: format.decimalMark === "," ? "semicolon" : "comma",
    fromMs: filter.fromMs,
    toMs: filter.toMs,
    serials: filter.serial === null ? null : [filter.serial],
  };
}

export function withGunToggled(chosen: readonly string[] | null, id: string): string[] | null {
  const next = chosen?.includes(id)
    ? chosen.filter((other) => other !== id)
    : [...(chosen ?? []), id];
  return next.length === 0 ? null : next;
}

type CountView = { rows: number; headline: string; notes: string[] };

/** What the file will hold, said before it is written. */
export function countView(
  request: ExportRequest,
  count: ExportCount | undefined,
  { t }: Wording,
): CountView {
  if (!count) return { rows: 0, headline: t("exporting.counting"), notes: [] };
  const rows = count.rows[request.content];
  if (rows === 0) return { rows, headline: t("exporting.nothing"), notes: [] };
  const { openSessions, unrecordedSessions } = count;
  const ofRuns = request.content === "runs";
  const overflows = request.format === "csv" && rows > SPREADSHEET_ROWS;
  return {
    rows,
    headline: t(`exporting.rows.${request.content}`, { count: rows }),
    notes: [
      openSessions > 0 && t("exporting.open", { count: openSessions }),
      ofRuns && request.serials !== null && t("exporting.wholeRuns"),
      !ofRuns && unrecordedSessions > 0 && t("exporting.unrecorded", { count: unrecordedSessions }),
      overflows && t("exporting.tooLong", { max: SPREADSHEET_ROWS }),
    ].filter((note) => note !== false),
  };
}

/** An export has no choice of group or weight, so its file can hold more than History lists. */
export const outgrowsList = ({ groupId, needsWeight }: HistoryFilter): boolean =>
  groupId !== null || needsWeight;
