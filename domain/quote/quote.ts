import { type Costs, costsOf } from "@/domain/costs/costs";
import type { Prices } from "@/domain/costs/prices";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import type { Quantities } from "@/domain/samples/tally";

export type QuoteLine = Quantities & { costs: Costs };

export type Quote = {
  withoutReclaim: QuoteLine;
  /** Blank when no reclaim was weighed, or more than can be true. */
  withReclaim: QuoteLine | null;
};

/** Scales a run to a number of good parts, at its own reject rate. Blank if it has no good parts. */
export function quoteFromRun(run: RunRecord, parts: number, prices: Prices): Quote | null {
  const { goodParts, reclaimedKg, problems } = runEfficiency(run);
  if (goodParts === null) return null;
  const usage = runUsage(run);
  const scale = parts / goodParts;

  function line(runPowderKg: number): QuoteLine {
    const used = {
      powderKg: runPowderKg * scale,
      airM3: usage.airM3 * scale,
      energyKWh: usage.energyKWh * scale,
    };
    return { ...used, costs: costsOf(used, prices) };
  }

  const reclaimHolds = reclaimedKg !== null && problems.length === 0;
  return {
    withoutReclaim: line(usage.powderKg),
    withReclaim: reclaimHolds ? line(Math.max(0, usage.powderKg - reclaimedKg)) : null,
  };
}
