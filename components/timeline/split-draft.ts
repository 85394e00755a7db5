import type { Span } from "@/core/span";
import type { PartKind, Pause } from "@/domain/mending/mender";
import { lastInstantOf } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

const SHORTEST_PART_MS = 2000;
const PAUSE_STEPS_MS = [30, 60, 120, 300, 900].map((seconds) => seconds * 1000);

/** What the user has said about a split, each by its instant. */
export type SplitDraft = {
  /** Pauses from this length on are split, unless `ticked` says otherwise. */
  leastPauseMs: number;
  ticked: Readonly<Record<number, boolean>>;
  /** By the start of each part. */
  colourChanges: Readonly<Record<number, boolean>>;
};

export const AT_EVERY_PAUSE: SplitDraft = { leastPauseMs: 0, ticked: {}, colourChanges: {} };

/** A place to split: a pause, or without `pauseMs` a chosen second. */
export type SplitPlace = { at: number; pauseMs: number | null; ticked: boolean };

export type SplitPart = Span & { number: number; colourChange: boolean };

export type SplitPlan = { places: SplitPlace[]; parts: SplitPart[] };

const lengthOfPause = ({ fromAt, toAt }: Pause): number => toAt - fromAt;

export function splitPlan(run: RunRecord, pauses: readonly Pause[], draft: SplitDraft): SplitPlan {
  const lengths = new Map(pauses.map((pause) => [pause.splitAt, lengthOfPause(pause)]));
  const instants = new Set([...lengths.keys(), ...Object.keys(draft.ticked).map(Number)]);
  const places = [...instants]
    .sort((a, b) => a - b)
    .map((at) => {
      const pauseMs = lengths.get(at) ?? null;
      return { at, pauseMs, ticked: draft.ticked[at] ?? (pauseMs ?? 0) >= draft.leastPauseMs };
    });
  const starts = [run.startedAt, ...places.filter((one) => one.ticked).map((one) => one.at)];
  const parts = starts.map((fromMs, index) => ({
    number: index + 1,
    fromMs,
    toMs: starts[index + 1] ?? lastInstantOf(run),
    colourChange: draft.colourChanges[fromMs] ?? run.colourChange,
  }));
  return { places, parts };
}

export const canSplitAt = ({ parts }: SplitPlan, at: number): boolean =>
  parts.some(({ fromMs, toMs }) => Math.min(at - fromMs, toMs - at) >= SHORTEST_PART_MS);

/** It replaces what was ticked among the pauses, and keeps the chosen seconds. */
export function fromPausesOf(leastPauseMs: number, draft: SplitDraft, plan: SplitPlan): SplitDraft {
  const chosen = plan.places.filter(({ pauseMs }) => pauseMs === null);
  const ticked = Object.fromEntries(chosen.map((place) => [place.at, place.ticked]));
  return { ...draft, leastPauseMs, ticked };
}

/** Least lengths that each leave out more of the pauses than the one before, and not all. */
export function pauseSteps(pauses: readonly Pause[]): number[] {
  const countFrom = (leastMs = 0): number =>
    pauses.filter((pause) => lengthOfPause(pause) >= leastMs).length;
  return PAUSE_STEPS_MS.filter(
    (ms, index) => countFrom(ms) > 0 && countFrom(ms) < countFrom(PAUSE_STEPS_MS[index - 1]),
  );
}

/** A new colour change is charged to the job that follows it; one that is split stays as it was. */
export function kindOf(run: RunRecord, { colourChange }: SplitPart): PartKind {
  const chargedToNext = !run.colourChange || run.chargedToNext;
  return { colourChange, chargedToNext: colourChange && chargedToNext };
}
