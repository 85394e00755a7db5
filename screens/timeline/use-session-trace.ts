import { useMemo } from "react";
import {
  CURSOR_REACH_MS,
  type Measure,
  type TimedSample,
} from "@/components/timeline/readout-view";
import { type SessionStory, sessionStory } from "@/components/timeline/story";
import type { Band } from "@/components/timeline/trace-shapes";
import { readingPlan, type Stretch } from "@/components/timeline/viewport";
import { useStoredQuery } from "@/composition/react";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";

/** A read that may have failed, with what can be drawn meanwhile. */
type Read<Value> = { value: Value; error: Error | null; retry(): void };

const NO_BANDS: readonly Band[] = [];

const stillGrows = (session: SessionRecord): boolean => session.endedAt === null;

export function useSessionStory(run: RunRecord, session: SessionRecord): Read<SessionStory> {
  const { data, error, refetch } = useStoredQuery(
    ["marks", session.id],
    ({ runs }) => runs.marks(session.id),
    {
      followSamples: stillGrows(session),
    },
  );
  const value = useMemo(() => sessionStory(run, session, data ?? []), [run, session, data]);
  return { value, error, retry: refetch };
}

/** While a new part loads, the last one is drawn where it belongs; never another gun's or measure's. */
export function useBands(
  session: SessionRecord,
  measure: Measure,
  shown: Stretch,
): Read<readonly Band[]> {
  const { id: sessionId, startedAt } = session;
  const request = { sessionId, measure, ...readingPlan(shown, startedAt) };
  const { data, error, refetch } = useStoredQuery(
    ["trace", request],
    async ({ runs }) => {
      const points = await runs.trace(request);
      const bands = points.map(({ fromMs, toMs, min, max }) => ({
        from: startedAt + fromMs,
        to: startedAt + toMs,
        min,
        max,
      }));
      return { sessionId, measure, bands };
    },
    { followSamples: stillGrows(session), keepPrevious: true },
  );
  const own = data?.sessionId === sessionId && data.measure === measure;
  return { value: own ? data.bands : NO_BANDS, error, retry: refetch };
}

export function useSampleUnder(session: SessionRecord, cursor: number): Read<TimedSample | null> {
  const { id: sessionId, startedAt } = session;
  const offsetMs = Math.round(cursor - startedAt) + CURSOR_REACH_MS;
  const { data, error, refetch } = useStoredQuery(
    ["sampleAt", sessionId, offsetMs],
    async ({ runs }) => {
      const sample = await runs.sampleAt(sessionId, offsetMs);
      return sample && { ...sample, sessionId, at: startedAt + sample.offsetMs };
    },
    { followSamples: stillGrows(session), keepPrevious: true },
  );
  return { value: data?.sessionId === sessionId ? data : null, error, retry: refetch };
}
