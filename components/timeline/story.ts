import type { Stretch } from "@/components/timeline/viewport";
import type { NamedRef } from "@/domain/catalogue/entries";
import { sameSetpoints } from "@/domain/catalogue/presets";
import type { Setpoints } from "@/domain/guns/gun";
import { lastInstantOf } from "@/domain/runs/figures";
import { type FlaggedSpan, flaggedSpans } from "@/domain/runs/flagged-spans";
import type { Mark, RunRecord, SessionRecord } from "@/domain/runs/run";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";

/** Setpoints that a gun held from `at` on. */
export type Setting = { at: number; setpoints: Setpoints; recipe: NamedRef | null };

/** What happened to a session, in instants. Its first setting is its starting state, not a change. */
export type SessionStory = {
  /** The whole run, so that it stays the same from gun to gun. */
  whole: Stretch;
  gun: string;
  /** From its first sample to its last; blank without any. */
  sampled: Stretch | null;
  settings: Setting[];
  gaps: Stretch[];
  resumes: number[];
  flagged: FlaggedSpan[];
};

function wholeOf(run: RunRecord): Stretch {
  const from = Math.min(run.startedAt, ...run.sessions.map((one) => one.startedAt));
  const to = Math.max(lastInstantOf(run), ...run.sessions.map((one) => one.lastSampleAt ?? 0));
  return { from, to: Math.max(to, from + 1000) };
}

export function sessionStory(
  run: RunRecord,
  { gun, startedAt, firstSampleAt, lastSampleAt }: SessionRecord,
  marks: readonly Mark[],
): SessionStory {
  const whole = wholeOf(run);
  const story: SessionStory = {
    whole,
    gun: gun.name,
    sampled: null,
    settings: [],
    gaps: [],
    resumes: [],
    flagged: [],
  };
  if (firstSampleAt === null || lastSampleAt === null) return { ...story, gaps: [whole] };

  const gaps = [{ from: run.startedAt, to: firstSampleAt }];
  for (const mark of marks) {
    const at = startedAt + mark.offsetMs;
    if (mark.kind === "dropout") gaps.push({ from: at, to: startedAt + mark.untilMs });
    if (mark.kind === "resume") story.resumes.push(at);
    if (mark.kind !== "setpoints") continue;
    const held = story.settings.at(-1);
    if (held && sameSetpoints(held.setpoints, mark.setpoints)) held.recipe = mark.recipe;
    else story.settings.push({ at, setpoints: mark.setpoints, recipe: mark.recipe });
  }
  gaps.push({ from: lastSampleAt, to: whole.to });
  return {
    ...story,
    flagged: flaggedSpans({ startedAt, lastSampleAt }, marks),
    sampled: { from: firstSampleAt, to: lastSampleAt },
    gaps: gaps.filter(({ from, to }) => to - from > INTERVAL_CAP_MS),
  };
}
