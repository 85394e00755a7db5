import type { BatchAction, GunOrder } from "@/domain/batch/plan";
import { type CommandOutcome, SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import { holdsAllOf } from "@/domain/guns/setpoint-rules";

export type GunResult = GunOrder & {
  /** Blank while the echo is awaited, and with an omission. */
  outcome: CommandOutcome | null;
  /** It went out and was not turned down, so the gun may hold it even without an echo. */
  mayHaveLanded: boolean;
  /** The gun has since been sent another value for one of these fields. */
  overtaken: boolean;
  presetBefore: string | null;
};

export type Batch = {
  action: BatchAction;
  /** It takes the action back. */
  restoring: boolean;
  results: readonly GunResult[];
};

export type BatchCount = { total: number; applied: number; waiting: number; failed: number };

export const isWaiting = (result: GunResult): boolean => !result.outcome && !result.omission;

export const isApplied = (result: GunResult): boolean => result.outcome?.status === "applied";

export function countResults({ results }: Batch): BatchCount {
  const applied = results.filter(isApplied).length;
  const waiting = results.filter(isWaiting).length;
  return { total: results.length, applied, waiting, failed: results.length - applied - waiting };
}

/** A value beyond a gun's limits would only be refused again, and an overtaken one is out of date. */
export function canRetry({ outcome, overtaken }: GunResult): boolean {
  if (outcome?.status !== "notApplied" || overtaken) return false;
  return outcome.reason !== "aboveMaximum" && outcome.reason !== "belowZero";
}

/** What `held` has for the fields of `change`. */
export function sameFieldsOf(held: Setpoints, change: Partial<Setpoints>): Partial<Setpoints> {
  const fields = SETPOINT_FIELDS.filter((field) => change[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, held[field]]));
}

export function contradicts(a: Partial<Setpoints>, b: Partial<Setpoints>): boolean {
  return SETPOINT_FIELDS.some((field) => (a[field] ?? b[field]) !== (b[field] ?? a[field]));
}

/** Puts back the fields that the batch changed; null for a gun that it cannot have changed. */
export function restoringOrder(result: GunResult, held: Setpoints | null): GunOrder | null {
  const { deviceId, before, change } = result;
  if (!before || !result.mayHaveLanded || holdsAllOf(before, change)) return null;
  const previous = sameFieldsOf(before, change);
  const turnedAtGun = held !== null && !holdsAllOf(held, change) && !holdsAllOf(held, previous);
  const order = { deviceId, before: held, presetId: result.presetBefore };
  return result.overtaken || turnedAtGun
    ? { ...order, change: {}, omission: "changedSince" }
    : { ...order, change: previous, omission: null };
}
