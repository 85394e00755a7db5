import { periodText } from "@/components/analysis/period-view";
import type { Wording } from "@/components/wording";
import type { SpanBounds } from "@/core/span";
import type { Choice } from "@/design-system";
import { type Period, periodAt } from "@/domain/analysis/periods";
import type { NamedRef } from "@/domain/catalogue/entries";
import { byName } from "@/domain/catalogue/name-order";
import { lastDayOf } from "@/domain/history/day-bounds";
import { ALL_DATES, type HistoryFilter } from "@/domain/history/history-filter";
import type { RecordedNames } from "@/domain/ports/run-history";

export type FilterChoices = Record<"guns" | "groups" | "jobs", Choice<string>[]>;

type Known = Record<keyof FilterChoices, readonly NamedRef[]>;

/** Today's names first, then what only the history remembers. */
function merged(
  known: readonly NamedRef[],
  recorded: readonly NamedRef[],
  gone: (name: string) => string,
): NamedRef[] {
  const former = recorded.filter(({ id }) => !known.some((entry) => entry.id === id));
  return [...known, ...former.sort(byName).map(({ id, name }) => ({ id, name: gone(name) }))];
}

export function filterChoices(
  known: Known,
  recorded: RecordedNames | undefined,
  { t }: Wording,
): FilterChoices {
  const guns = merged(known.guns, recorded?.guns ?? [], (name) =>
    t("history.filter.forgotten", { name }),
  );
  const groups = merged(known.groups, recorded?.groups ?? [], (name) =>
    t("history.filter.deleted", { name }),
  );
  return {
    guns: guns.map(({ id, name }) => ({
      value: id,
      label: guns.some((other) => other.name === name && other.id !== id)
        ? t("history.filter.withSerial", { name, serial: id })
        : name,
    })),
    groups: groups.map(({ id, name }) => ({ value: id, label: name })),
    jobs: known.jobs.map(({ id, name }) => ({ value: id, label: name })),
  };
}

/** A whole month or year, as Analysis hands over, goes by its name. */
function wholePeriod({ fromMs, toMs }: SpanBounds): Period | undefined {
  if (fromMs === null) return undefined;
  return [periodAt("month", fromMs), periodAt("year", fromMs)].find(
    (period) => period.fromMs === fromMs && period.toMs === toMs,
  );
}

function rangeText(range: SpanBounds, wording: Wording): string | null {
  const { t, format } = wording;
  const period = wholePeriod(range);
  if (period) return periodText(period, true, wording);
  const [from, to] = [range.fromMs, lastDayOf(range)].map((day) =>
    day === null ? null : format.instant("date", day),
  );
  if (from && to) return from === to ? from : t("history.between", { from, to });
  if (from) return t("history.filter.since", { date: from });
  return to ? t("history.filter.until", { date: to }) : null;
}

/** A shop without jobs has little to search for, so a narrow window keeps its search in the sheet. */
export const searchesInView = ({ jobs }: FilterChoices): boolean => jobs.length > 0;

type FilterTag = { key: string; label: string; without: HistoryFilter };

/** The filters that are set in the sheet, each with the filter that is left without it. */
export function filterTags(
  filter: HistoryFilter,
  choices: FilterChoices,
  wording: Wording,
): FilterTag[] {
  const nameOf = (among: Choice<string>[], id: string | null): string | null =>
    id && (among.find(({ value }) => value === id)?.label ?? wording.t("history.filter.unknown"));
  const search = searchesInView(choices) ? null : filter.search;
  const tags: [string, string | null, Partial<HistoryFilter>][] = [
    ["search", search && wording.t("history.filter.searched", { search }), { search: null }],
    ["job", nameOf(choices.jobs, filter.jobId), { jobId: null }],
    ["device", nameOf(choices.guns, filter.serial), { serial: null }],
    ["group", nameOf(choices.groups, filter.groupId), { groupId: null }],
    ["dates", rangeText(filter, wording), ALL_DATES],
  ];
  return tags.flatMap(([key, label, cleared]) =>
    label ? { key, label, without: { ...filter, ...cleared } } : [],
  );
}
