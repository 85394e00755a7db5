import { useState } from "react";
import { useStoredQuery, useToday, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import type { UnassignedDay } from "@/domain/held/unassigned";
import { ALL_DATES, type HistoryFilter, isFiltered } from "@/domain/history/history-filter";

const PAGE_DAYS = 14;

export type UnassignedDays = {
  read: UnassignedDay[];
  serials?: readonly string[];
  more: boolean;
  readMore(): void;
};

/** The days of unassigned powder that a filter admits. It has guns and dates, and no job or weight. */
export function useUnassignedDays(filter: HistoryFilter): UnassignedDays {
  const [limit, setLimit] = useState(PAGE_DAYS);
  const group = useSignal(useWorkspace().groups).find(({ id }) => id === filter.groupId);
  const members = filter.groupId === null ? undefined : (group?.serials ?? []);
  const { serial } = filter;
  const serials = serial ? (members ?? [serial]).filter((id) => id === serial) : members;
  const enabled = !isFiltered({ ...filter, ...ALL_DATES, serial: null, groupId: null });
  const [fromMs, toMs] = [filter.fromMs ?? 0, filter.toMs ?? Number.MAX_SAFE_INTEGER];
  // Only today's powder grows as guns report, so only that is read again every few seconds.
  const todayMs = useToday();
  const recent = { fromMs: Math.max(fromMs, todayMs), toMs };
  const former = { fromMs, toMs: Math.min(toMs, todayMs) };
  const today = useStoredQuery(
    ["unassigned", "days", recent, serials],
    ({ unassigned }) => unassigned.days(recent, serials),
    { enabled, followSamples: true },
  );
  const { data } = useStoredQuery(
    ["unassigned", "page", former, serials, limit],
    async ({ unassigned }) => ({ limit, days: await unassigned.days(former, serials, limit) }),
    { enabled, keepPrevious: true },
  );
  const more = enabled && data !== undefined && data.days.length === data.limit;
  return {
    read: enabled ? [...(today.data ?? []), ...(data?.days ?? [])] : [],
    serials,
    more,
    readMore: () => more && setLimit(data.limit + PAGE_DAYS),
  };
}
