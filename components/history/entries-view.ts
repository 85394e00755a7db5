import type { Wording } from "@/components/wording";
import type { UnassignedDay } from "@/domain/held/unassigned";
import type { RunRecord } from "@/domain/runs/run";

/** A line of a list of runs. */
export type Entry = { run: RunRecord; justSaved?: true } | { unassigned: UnassignedDay };

/** Newest first. With `more`, what is older than the last of them has not been read. */
type Read<One> = { read: readonly One[]; more: boolean };

type Sources = {
  /** Stands above all else, whatever the filter, unless it is in view anyway. */
  saved?: RunRecord | null;
  /** The open ones first. */
  runs: Read<RunRecord>;
  days?: Read<UnassignedDay>;
};

/** The lines that the smallest screen shows. */
const IN_VIEW = 2;

/** A day's line stands above that day's runs, and an open run above every day. */
const placeOf = (entry: Entry): number =>
  "run" in entry ? (entry.run.endedAt ?? Number.MAX_SAFE_INTEGER) : entry.unassigned.day.toMs - 0.5;

export const keyOf = (entry: Entry): string =>
  "run" in entry ? `${entry.run.id} ${entry.run.endedAt === null}` : `day ${placeOf(entry)}`;

/** Runs and unassigned days in one order, as far back as both have been read. */
export function entriesOf({ saved, runs, days }: Sources): Entry[] {
  const readFrom = Math.max(
    runs.more ? (runs.read.at(-1)?.endedAt ?? 0) : 0,
    days?.more ? (days.read.at(-1)?.day.fromMs ?? 0) : 0,
  );
  const entries: Entry[] = [
    ...runs.read.map((run) => ({ run })),
    ...(days?.read ?? []).map((unassigned) => ({ unassigned })),
  ]
    .filter((entry) => placeOf(entry) >= readFrom)
    .sort((a, b) => placeOf(b) - placeOf(a));
  const isSaved = (entry: Entry): boolean => "run" in entry && entry.run.id === saved?.id;
  if (!saved || entries.slice(0, IN_VIEW).some(isSaved)) return entries;
  return [{ run: saved, justSaved: true }, ...entries.filter((entry) => !isSaved(entry))];
}

function headingOf(entry: Entry, { t, format }: Wording): string {
  if ("unassigned" in entry) return format.instant("weekdayDate", entry.unassigned.day.fromMs);
  if (entry.justSaved) return t("history.justSaved");
  const { endedAt } = entry.run;
  return endedAt === null ? t("history.stillOpen") : format.instant("weekdayDate", endedAt);
}

/** The day on which a run ended, where the line above it is of another day. */
export function headingAbove(
  entry: Entry,
  above: Entry | undefined,
  wording: Wording,
): string | null {
  const heading = headingOf(entry, wording);
  return above && headingOf(above, wording) === heading ? null : heading;
}
