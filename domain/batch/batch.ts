import type { BatchAction, GunOrder } from "@/domain/batch/plan";
import { type CommandOutcome, SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import { holdsAllOf, sameFieldsOf } from "@/domain/guns/setpoint-rules";

export type GunResult = GunOrder & {
  /** Blank while the echo is awaited, and with an omission. */
  outcome: CommandOutcome | null;
  /** It went out and was not turned down, so the gun may hold it even without an echo. */
  mayHaveLanded: boolean;
  /** The gun has since been sent another value for one of these fields, or the order has lost its basis. */
  overtaken: boolean;
  presetBefore: string | null;
};

export type Batch = {
  action: BatchAction;
  /** It takes the action back. */
  restoring: boolean;
  results: readonly GunResult[];
  /** Where it asked for nothing new, the results before it, which Restore previous still takes back. */
  earlier: readonly GunResult[];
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

/** Both name a field, with different values. */
export function contradicts(a: Partial<Setpoints>, b: Partial<Setpoints>): boolean {
  return SETPOINT_FIELDS.some(
    (field) => a[field] !== undefined && b[field] !== undefined && a[field] !== b[field],
  );
}

/** It holds neither what the order asks for, nor what it held or was heading for before. */
export function turnedAtGun({ before, basis, change }: GunOrder, held: Setpoints | null): boolean {
  if (!before || !held) return false;
  const explained = [change, before, basis ?? before];
  return !explained.some((values) => holdsAllOf(held, sameFieldsOf(values, change)));
}

export const asksNothingNew = ({ before, change }: GunOrder): boolean =>
  before !== null && holdsAllOf(before, change);

const mayHaveChanged = (result: GunResult): boolean =>
  result.mayHaveLanded && !asksNothingNew(result);

/** The results that Restore previous takes back, one for each gun that may have changed. */
export function restorable(batch: Batch | null): GunResult[] {
  if (!batch || batch.restoring) return [];
  const own = batch.results.filter(mayHaveChanged);
  const unchanged = ({ serial }: GunResult): boolean => !own.some((one) => one.serial === serial);
  return [...batch.earlier.filter(unchanged), ...own];
}

/** They put back the fields that the batch changed. */
export function restoringOrders(
  batch: Batch | null,
  heldBy: (serial: string) => Setpoints | null,
): GunOrder[] {
  return restorable(batch).flatMap((result): GunOrder | [] => {
    const { serial, before, change } = result;
    if (!before) return [];
    const held = heldBy(serial);
    const order = { serial, before: held, basis: change, presetId: result.presetBefore };
    return result.overtaken || turnedAtGun(result, held)
      ? { ...order, change: {}, omission: "changedSince" }
      : { ...order, change: sameFieldsOf(before, change), omission: null };
  });
}

export const canRestore = (
  batch: Batch | null,
  heldBy: (serial: string) => Setpoints | null,
): boolean => restoringOrders(batch, heldBy).some((order) => !order.omission);
