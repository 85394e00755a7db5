import type { FlowFlag } from "@/domain/flow/flow-flag";
import { SAMPLE_CHANNELS } from "@/domain/samples/sample";

const AWAY_SHARE = 0.15;
/** At 1 % a gun's flow is five or six steps of its resolution, so one step is no deviation. */
const ROUNDING_GS = 1.5 / SAMPLE_CHANNELS.powderGs.scale;
/** Keeps "exactly 15 %" on its side of the line through binary fractions. */
const HAIR = 1e-9;
/** So many healthy seconds teach a usual, and each as many more refine it. */
export const LESSON_S = 30;
/** A usual seen for this long is beyond doubt. */
const FIRM_S = 600;

/** What one gun gives with one powder, as the gun itself reports it: no bag test corrects it. */
export type UsualFlow = {
  gsPerPct: number;
  /** Seconds of the gun's own spraying that bear it out; 0 for a value that only stands in. */
  seenS: number;
};

export const standIn = (gsPerPct: number): UsualFlow => ({ gsPerPct, seenS: 0 });

export const isOwn = (usual: UsualFlow | undefined): usual is UsualFlow =>
  usual !== undefined && usual.seenS > 0;

export const isFirm = (usual: UsualFlow): boolean => usual.seenS >= FIRM_S;

export function sideOf(flowGs: number, expectedGs: number, share = AWAY_SHARE): FlowFlag | null {
  if (Math.abs(flowGs - expectedGs) < Math.max(expectedGs * share - HAIR, ROUNDING_GS)) return null;
  return flowGs < expectedGs ? "low" : "high";
}

/**
 * The usual after a lesson of unflagged spraying at this rate. It never sinks, or it would follow
 * a slow clog down. A far higher rate suggests that it was learned from a choked gun, and replaces
 * it by outlasting it.
 */
export function usualAfter(usual: UsualFlow | undefined, gsPerPct: number): UsualFlow {
  const fresh = { gsPerPct, seenS: LESSON_S };
  if (!isOwn(usual)) return fresh;
  if (gsPerPct >= usual.gsPerPct * (1 + AWAY_SHARE)) {
    return usual.seenS > LESSON_S ? { ...usual, seenS: usual.seenS - LESSON_S } : fresh;
  }
  const seenS = Math.min(usual.seenS + LESSON_S, FIRM_S);
  const rise = Math.max(0, gsPerPct - usual.gsPerPct);
  return { gsPerPct: usual.gsPerPct + (rise * LESSON_S) / seenS, seenS };
}
