import type { Span } from "@/core/span";
import type { NamedRef } from "@/domain/catalogue/entries";
import { sameSetpoints } from "@/domain/catalogue/presets";
import type { Setpoints } from "@/domain/guns/gun";
import { lastInstantOf } from "@/domain/runs/figures";
import { type FlaggedSpan, flaggedSpans } from "@/domain/runs/flagged-spans";
import type { Mark, RunRecord, SessionRecord } from "@/domain/runs/run";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";

/** Setpoints that a gun held from `at` on. */
export type Setting = { at: number; setpoints: Setpoints; recipe: NamedRef | null };

/** Between two samples, its start counts at the last rate. The rest is the summary's missing time. */
export type Gap = Span & { countedMs: number };

/** What happened to a session, in instants. Its first setting is its starting state, not a change. */
export type SessionStory = {
  session: SessionRecord;
  /** From its first sample to its last; blank without any. */
  sampled: Span | null;
  settings: Setting[];
  gaps: Gap[];
  resumes: number[];
  flagged: FlaggedSpan[];
};

/** The run with all its samples, and at least a second. */
export function wholeOf(run: RunRecord): Span {
  const fromMs = Math.min(run.startedAt, ...run.sessions.map((one) => one.startedAt));
  const toMs = Math.max(lastInstantOf(run), ...run.sessions.map((one) => one.lastSampleAt ?? 0));
  return { fromMs, toMs: Math.max(toMs, fromMs + 1000) };
}

function gapsOf(run: RunRecord, session: SessionRecord, marks: readonly Mark[]): Gap[] {
  const { startedAt, firstSampleAt, lastSampleAt } = session;
  const [fromMs, toMs] = [run.startedAt, session.endedAt ?? lastInstantOf(run)];
  if (firstSampleAt === null || lastSampleAt === null) {
    return session.didNotSpray ? [] : [{ fromMs, toMs, countedMs: 0 }];
  }
  const dropouts = marks
    .filter((mark) => mark.kind === "dropout")
    .map(({ offsetMs, untilMs }) => ({
      fromMs: startedAt + offsetMs,
      toMs: startedAt + untilMs,
      countedMs: INTERVAL_CAP_MS,
    }));
  return [
    { fromMs, toMs: firstSampleAt, countedMs: 0 },
    ...dropouts,
    { fromMs: lastSampleAt, toMs, countedMs: 0 },
  ];
}

export function sessionStory(
  run: RunRecord,
  session: SessionRecord,
  marks: readonly Mark[],
): SessionStory {
  const { startedAt, firstSampleAt: fromMs, lastSampleAt: toMs } = session;
  const settings: Setting[] = [];
  const resumes: number[] = [];
  for (const mark of marks) {
    const at = startedAt + mark.offsetMs;
    if (mark.kind === "resume") resumes.push(at);
    if (mark.kind !== "setpoints") continue;
    const held = settings.at(-1);
    if (held && sameSetpoints(held.setpoints, mark.setpoints)) held.recipe = mark.recipe;
    else settings.push({ at, setpoints: mark.setpoints, recipe: mark.recipe });
  }
  return {
    session,
    sampled: fromMs === null || toMs === null ? null : { fromMs, toMs },
    settings,
    gaps: gapsOf(run, session, marks).filter((gap) => gap.toMs - gap.fromMs > INTERVAL_CAP_MS),
    resumes,
    flagged: flaggedSpans(session, marks),
  };
}
