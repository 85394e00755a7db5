import type { SpanBounds } from "@/core/span";
import { lastInstantOf } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

export type HistoryFilter = SpanBounds & {
  serial: string | null;
  groupId: string | null;
  needsWeight: boolean;
};

export const ALL_DATES: SpanBounds = { fromMs: null, toMs: null };

export const NO_FILTER: HistoryFilter = {
  ...ALL_DATES,
  serial: null,
  groupId: null,
  needsWeight: false,
};

export const isFiltered = (filter: HistoryFilter): boolean =>
  Object.values(filter).some((value) => value !== null && value !== false);

export const boundsOf = ({ fromMs, toMs }: SpanBounds): [fromMs: number, toMs: number] => [
  fromMs ?? Number.MIN_SAFE_INTEGER,
  toMs ?? Number.MAX_SAFE_INTEGER,
];

/** A run belongs to the period in which it ended; an open one, to where it has got. */
export function fallsIn(run: RunRecord, range: SpanBounds): boolean {
  const [fromMs, toMs] = boundsOf(range);
  const at = lastInstantOf(run);
  return at >= fromMs && at < toMs;
}

/** An open run needs no weight yet. */
export function admitsOpenRun(filter: HistoryFilter, run: RunRecord): boolean {
  const { serial, groupId, needsWeight } = filter;
  return (
    !needsWeight &&
    fallsIn(run, filter) &&
    (groupId === null || run.group?.id === groupId) &&
    (serial === null || run.sessions.some((session) => session.gun.id === serial))
  );
}
