import { lastInstantOf } from "@/domain/recording/figures";
import type { RunRecord } from "@/domain/recording/run";

/** From `fromMs` up to, but without, `toMs`. A blank side is open. */
export type DateRange = { fromMs: number | null; toMs: number | null };

export type HistoryFilter = DateRange & {
  deviceId: string | null;
  groupId: string | null;
  needsWeight: boolean;
};

export const ALL_DATES: DateRange = { fromMs: null, toMs: null };

export const NO_FILTER: HistoryFilter = {
  ...ALL_DATES,
  deviceId: null,
  groupId: null,
  needsWeight: false,
};

export const isFiltered = (filter: HistoryFilter): boolean =>
  Object.values(filter).some((value) => value !== null && value !== false);

export const boundsOf = ({ fromMs, toMs }: DateRange): [fromMs: number, toMs: number] => [
  fromMs ?? Number.MIN_SAFE_INTEGER,
  toMs ?? Number.MAX_SAFE_INTEGER,
];

/** A run belongs to the period in which it ended; an open one, to where it has got. */
export function fallsIn(run: RunRecord, range: DateRange): boolean {
  const [fromMs, toMs] = boundsOf(range);
  const at = lastInstantOf(run);
  return at >= fromMs && at < toMs;
}

/** An open run needs no weight yet. */
export function admitsOpenRun(filter: HistoryFilter, run: RunRecord): boolean {
  const { deviceId, groupId, needsWeight } = filter;
  return (
    !needsWeight &&
    fallsIn(run, filter) &&
    (groupId === null || run.group?.id === groupId) &&
    (deviceId === null || run.sessions.some((session) => session.device.id === deviceId))
  );
}
