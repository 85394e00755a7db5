import { useEffect } from "react";
import { type Lane, samplesKept } from "@/components/timeline/flow-bands";
import {
  CURSOR_REACH_MS,
  type CursorReading,
  cursorReading,
  type Measure,
} from "@/components/timeline/readout-view";
import { type SessionStory, sessionStory, wholeOf } from "@/components/timeline/story";
import type { Band } from "@/components/timeline/trace-shapes";
import { readingPlan } from "@/components/timeline/viewport";
import { useWording } from "@/components/wording";
import { type StoredRead, useReadAhead, useStoredQuery } from "@/composition/react";
import type { Span } from "@/core/span";
import type { RunFlows } from "@/domain/ports/run-archive";
import type { Mark, RunRecord, SessionRecord } from "@/domain/runs/run";

/** A read that may have failed, with what can be drawn meanwhile. */
export type Read<Value> = { value: Value; error: Error | null; retry(): void };

export const FIRST_MEASURE: Measure = "powderGs";
const NO_BANDS: readonly Band[] = [];

const stillGrows = (one?: RunRecord | SessionRecord): boolean => one?.endedAt === null;

/** Not under the summary's key: a mend would take the run from the covered summary, and its typing. */
export function storedRunRead(runId: number): StoredRead<RunRecord | null> {
  return [["runAsStored", runId], ({ runs }) => runs.get(runId)];
}

function marksRead(run: RunRecord): StoredRead<Mark[][]> {
  const sessionIds = run.sessions.map((session) => session.id);
  return [["runMarks", sessionIds], ({ runs }) => runs.marksOfEach(sessionIds)];
}

function flowsRead(run: RunRecord, shown: Span): StoredRead<RunFlows> {
  const originAt = wholeOf(run).fromMs;
  const { fromMs, toMs, slotMs } = readingPlan(shown, originAt);
  const request = { runId: run.id, fromMs: originAt + fromMs, toMs: originAt + toMs, slotMs };
  return [["flows", request], ({ runs }) => runs.flows(request)];
}

type SessionBands = { sessionId: number; measure: Measure; bands: Band[] };

function bandsRead(
  session: SessionRecord,
  measure: Measure,
  shown: Span,
): StoredRead<SessionBands> {
  const { id: sessionId, startedAt } = session;
  const request = { sessionId, measure, ...readingPlan(shown, startedAt) };
  return [
    ["trace", request],
    async ({ runs }) => {
      const bands = (await runs.trace(request)).map((point) => ({
        ...point,
        fromMs: startedAt + point.fromMs,
        toMs: startedAt + point.toMs,
      }));
      return { sessionId, measure, bands };
    },
  ];
}

/** Reads what a completed run's timeline opens on: the run, and a lone gun's own trace. */
export function useTimelineAhead(run: RunRecord): void {
  const readAhead = useReadAhead();
  useEffect(() => {
    if (stillGrows(run)) return;
    readAhead(...storedRunRead(run.id));
    const [only, second] = run.sessions;
    if (only && !second) readAhead(...bandsRead(only, FIRST_MEASURE, wholeOf(run)));
  }, [run, readAhead]);
}

/** Reads all that `useRunTrace` will ask for. */
export function useTraceAhead(): (run: RunRecord) => Promise<unknown> {
  const readAhead = useReadAhead();
  return (run) =>
    Promise.all([readAhead(...marksRead(run)), readAhead(...flowsRead(run, wholeOf(run)))]);
}

export function useStories(run: RunRecord): Read<SessionStory[]> {
  const [key, read] = marksRead(run);
  const { data, error, refetch } = useStoredQuery(key, read, { followSamples: stillGrows(run) });
  const value = run.sessions.map((session, index) =>
    sessionStory(run, session, data?.[index] ?? []),
  );
  return { value, error, retry: refetch };
}

type Lanes = Read<Lane[]> & { meanOverMs: number; settled: boolean };

/** While a new part loads, the last one is drawn where it belongs. */
export function useLanes(run: RunRecord, stories: readonly SessionStory[], shown: Span): Lanes {
  const [key, read] = flowsRead(run, shown);
  const { data, error, refetch, isFetching, isSuccess } = useStoredQuery(key, read, {
    followSamples: stillGrows(run),
    keepPrevious: true,
  });
  const value = stories.map((story) => ({
    story,
    points: data?.bySession[story.session.id] ?? [],
  }));
  const settled = isSuccess && !isFetching;
  return { value, error, retry: refetch, meanOverMs: data?.meanOverMs ?? 0, settled };
}

export type RunTrace = {
  whole: Span;
  stories: SessionStory[];
  /** Over the whole run. */
  lanes: Lane[];
  kept: ReturnType<typeof samplesKept>;
  reads: Read<unknown>[];
};

export function useRunTrace(run: RunRecord): RunTrace {
  const whole = wholeOf(run);
  const stories = useStories(run);
  const lanes = useLanes(run, stories.value, whole);
  const kept = lanes.settled && !stillGrows(run) ? samplesKept(lanes.value) : "all";
  return { whole, stories: stories.value, lanes: lanes.value, kept, reads: [stories, lanes] };
}

/** The same for one measure of one gun; it never draws another gun's or measure's meanwhile. */
export function useBands(
  session: SessionRecord,
  measure: Measure,
  shown: Span,
): Read<readonly Band[]> {
  const [key, read] = bandsRead(session, measure, shown);
  const { data, error, refetch } = useStoredQuery(key, read, {
    followSamples: stillGrows(session),
    keepPrevious: true,
  });
  const own = data?.sessionId === session.id && data.measure === measure;
  return { value: own ? data.bands : NO_BANDS, error, retry: refetch };
}

/** Blank while no gun is chosen. */
export function useReadout(
  story: SessionStory | undefined,
  cursor: number,
): Read<CursorReading | null> {
  const wording = useWording();
  const { id: sessionId = 0, startedAt = cursor } = story?.session ?? {};
  const offsetMs = Math.round(cursor - startedAt) + CURSOR_REACH_MS;
  const { data, error, refetch } = useStoredQuery(
    ["sampleAt", sessionId, offsetMs],
    async ({ runs }) => {
      const sample = await runs.sampleAt(sessionId, offsetMs);
      return sample && { ...sample, sessionId, at: startedAt + sample.offsetMs };
    },
    { enabled: story !== undefined, followSamples: stillGrows(story?.session), keepPrevious: true },
  );
  const found = data?.sessionId === sessionId ? data : null;
  const value = story ? cursorReading(story, cursor, found, wording) : null;
  return { value, error, retry: refetch };
}
