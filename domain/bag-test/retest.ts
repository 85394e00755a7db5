import { sumOf } from "@/core/numbers";
import { groupBy } from "@/domain/analysis/grouping";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { coatersOf } from "@/domain/runs/run-settings";

/** A session of each gun whose factor changed, and the share by which that alone moves a first pass. */
type Retest = { sessions: SessionRecord[]; shift: number };

export function retestBetween(runs: readonly RunRecord[]): Retest {
  const coaters = runs.flatMap(coatersOf);
  const powderOf = (sessions: SessionRecord[]): number =>
    sumOf(sessions, (one) => one.tally.powder);
  const changed = groupBy(coaters, ({ gun }) => gun.id).flatMap((own) => {
    const factors = own.map(({ flowFactor }) => flowFactor);
    const change = Math.max(...factors) / Math.min(...factors) - 1;
    return change > 0 ? { own, shift: (change * powderOf(own)) / powderOf(coaters) } : [];
  });
  return { sessions: changed.map(({ own }) => own[0]), shift: sumOf(changed, (one) => one.shift) };
}

/** A retest is worth a word where it could make up this much of the gap between two first passes. */
const TELLING_PART = 1 / 3;

export const couldExplain = ({ shift }: Retest, onePct: number, otherPct: number): boolean =>
  shift * Math.min(onePct, otherPct) > Math.abs(onePct - otherPct) * TELLING_PART;
