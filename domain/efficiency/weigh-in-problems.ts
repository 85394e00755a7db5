import { rackDepositKg } from "@/domain/efficiency/deposit";
import type { WeighIn } from "@/domain/runs/weigh-in";

/** Figures that cannot all be true. They are kept as typed, and explained. */
export type WeighInProblem =
  | { kind: "afterBelowBefore" }
  | { kind: "moreRejectsThanParts" }
  | { kind: "nothingSprayed" }
  | { kind: "depositAboveSprayed"; depositedKg: number; sprayedKg: number }
  | { kind: "reclaimAboveOverspray"; depositedKg: number; reclaimedKg: number; sprayedKg: number };

/** 151.35 − 148.2 is not quite 3.15 in binary, and that is no reason for a warning. */
const NOISE_KG = 1e-9;

/** Where there is one, the typed reclaim cannot be true. */
export function balanceProblem(weighIn: WeighIn, sprayedKg: number): WeighInProblem | null {
  const deposit = rackDepositKg(weighIn);
  if (deposit === null && weighIn.reclaimedKg === null) return null;
  if (sprayedKg <= 0) return { kind: "nothingSprayed" };
  const depositedKg = deposit ?? 0;
  const reclaimedKg = weighIn.reclaimedKg ?? 0;
  if (depositedKg > sprayedKg + NOISE_KG) {
    return { kind: "depositAboveSprayed", depositedKg, sprayedKg };
  }
  if (depositedKg + reclaimedKg > sprayedKg + NOISE_KG) {
    return { kind: "reclaimAboveOverspray", depositedKg, reclaimedKg, sprayedKg };
  }
  return null;
}

/** `sprayedKg` is all the powder aimed at the rack, that of deleted sessions too. */
export function weighInProblems(weighIn: WeighIn, sprayedKg: number): WeighInProblem[] {
  const { method, beforeKg, afterKg, parts, rejects } = weighIn;
  const problems: WeighInProblem[] = [];
  if (method === "beforeAfter" && beforeKg !== null && afterKg !== null && afterKg < beforeKg) {
    problems.push({ kind: "afterBelowBefore" });
  }
  if (parts !== null && rejects !== null && rejects > parts) {
    problems.push({ kind: "moreRejectsThanParts" });
  }
  const balance = balanceProblem(weighIn, sprayedKg);
  return balance ? [...problems, balance] : problems;
}
