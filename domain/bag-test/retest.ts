import { groupBy } from "@/domain/analysis/grouping";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { coatersOf } from "@/domain/runs/run-settings";

/** A smaller change of a factor moves a first pass by about a point or less. */
const NOTICEABLE = 1.02;

/**
 * A session of each gun whose factor changed between these runs. That moves a first pass although
 * nothing changed in the booth.
 */
export const retestedBetween = (runs: readonly RunRecord[]): SessionRecord[] =>
  groupBy(runs.flatMap(coatersOf), ({ gun }) => gun.id).flatMap((own) => {
    const factors = own.map(({ flowFactor }) => flowFactor);
    return Math.max(...factors) / Math.min(...factors) > NOTICEABLE ? own[0] : [];
  });
