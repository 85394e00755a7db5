import type { FilterChoices } from "@/components/history/filter-view";
import type { Wording } from "@/components/wording";
import type { ExportCount, ExportRequest } from "@/domain/export/export-request";
import type { HistoryFilter } from "@/domain/history/history-filter";

/** Excel's rows, less the header. */
const SPREADSHEET_ROWS = 1_048_575;

/** The sheet opens on the runs that History lists. */
export function firstRequest(
  { serial, ...filter }: HistoryFilter,
  { format }: Wording,
): ExportRequest {
  return {
    content: "summaries",
    format: "csv",
    dialect: format.decimalMark === "," ? "semicolon" : "comma",
    ...filter,
    serials: serial === null ? null : [serial],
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
  const { openSessions, unrecordedSessions, atLeast } = count;
  const ofRuns = request.content === "runs";
  const mayOverflow = atLeast && request.content === "samples";
  const overflows = request.format === "csv" && (rows > SPREADSHEET_ROWS || mayOverflow);
  const counted = t(`exporting.rows.${request.content}`, { count: rows });
  return {
    rows,
    headline: atLeast ? t("exporting.atLeast", { rows: counted }) : counted,
    notes: [
      openSessions > 0 && t("exporting.open", { count: openSessions }),
      ofRuns && request.serials !== null && t("exporting.wholeRuns"),
      !ofRuns &&
        !atLeast &&
        unrecordedSessions > 0 &&
        t("exporting.unrecorded", { count: unrecordedSessions }),
      overflows && t("exporting.tooLong", { max: SPREADSHEET_ROWS }),
    ].filter((note) => note !== false),
  };
}

/** History's filters for which the sheet has no field, each with the change that removes it. */
export function carriedFilters(
  { search, groupId, needsWeight }: ExportRequest,
  groups: FilterChoices["groups"],
  { t }: Wording,
): { label: string; cleared: Partial<ExportRequest> }[] {
  const group = groups.find(({ value }) => value === groupId)?.label ?? t("history.filter.unknown");
  return [
    ...(search
      ? [{ label: t("history.filter.searched", { search }), cleared: { search: null } }]
      : []),
    ...(groupId ? [{ label: group, cleared: { groupId: null } }] : []),
    ...(needsWeight ? [{ label: t("history.needsWeight"), cleared: { needsWeight: false } }] : []),
  ];
}
