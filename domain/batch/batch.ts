import type { BatchAction, GunOrder } from "@/domain/batch/plan";
import { type CommandOutcome, SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import { holdsAllOf } from "@/domain/guns/setpoint-rules";

export type GunResult = GunOrder & {
  /** Blank while the echo is awaited, and with an omission. */
  outcome: CommandOutcome | null;
  /** It went out and was not turned down, so the gun may hold it even without an echo. */
  mayHaveLanded: boolean;
  /** The gun has since been sent another value for one of these fields, or a nudge has lost its base. */
  overtaken: boolean;
  presetBefore: string | null;
};

export type Batch = {
  action: BatchAction;
  /** It takes the action back. */
  restoring: boolean;
  results: readonly GunResult[];
};

type BatchCount = { total: number; applied: number; waiting: number; failed: number };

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

/** The batch failed on this gun, which has neither taken the values after all nor been sent others. */
export function missedChange(batch: Batch | null, serial: string, held: Setpoints | null): boolean {
  const result = batch?.results.find((one) => one.serial === serial);
  if (!result || isApplied(result) || isWaiting(result) || result.overtaken) return false;
  return result.omission !== null || held === null || !holdsAllOf(held, result.change);
}

/** What `held` has for the fields of `change`. */
export function sameFieldsOf(held: Setpoints, change: Partial<Setpoints>): Partial<Setpoints> {
  const fields = SETPOINT_FIELDS.filter((field) => change[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, held[field]]));
}

/** Both name a field, with different values. */
export function contradicts(a: Partial<Setpoints>, b: Partial<Setpoints>): boolean {
  return SETPOINT_FIELDS.some(
    (field) => a[field] !== undefined && b[field] !== undefined && a[field] !== b[field],
  );
}

/** It holds neither what the order asks for nor what it held before. */
export function turnedAtGun({ before, change }: GunOrder, held: Setpoints | null): boolean {
  if (!before || !held) return false;
  return !holdsAllOf(held, change) && !holdsAllOf(held, sameFieldsOf(before, change));
}

/** Puts back the fields that the batch changed; null for a gun that it cannot have changed. */
export function restoringOrder(result: GunResult, held: Setpoints | null): GunOrder | null {
  const { serial, before, change } = result;
  if (!before || !result.mayHaveLanded || holdsAllOf(before, change)) return null;
  const previous = sameFieldsOf(before, change);
  const order = { serial, before: held, presetId: result.presetBefore };
  return result.overtaken || turnedAtGun(result, held)
    ? { ...order, change: {}, omission: "changedSince" }
    : { ...order, change: previous, omission: null };
}
