import {
  type NumberSpelling,
  type ParseRefusal,
  parseNumber,
  type Verdict,
} from "@/domain/input/parse-number";
import type { Units } from "@/domain/preferences";
import { type QuantityKind, scaleOf } from "@/domain/units/quantities";
import { denoised, roundHalfUp } from "@/domain/units/rounding";
import { perStoredOf, unitKey } from "@/domain/units/typed-units";

/** What one field accepts, in stored units. */
export type NumberRule<Required extends boolean = boolean> = {
  kind: QuantityKind;
  min: number;
  max: number;
  required: Required;
  /** The finest step that can be kept; 0 for a whole number. Any, if absent. */
  decimals?: number;
  /** The maximum is one gun's, below the usual one. */
  limitedByGun?: boolean;
};

export type NumberRefusal =
  | ParseRefusal
  | { cause: "required" | "outOfRange" | "notWhole" }
  | { cause: "wrongUnit"; typed: string }
  | { cause: "tooFine"; step: number };

export type NumberVerdict = Verdict<number | null, NumberRefusal>;

function faultOf(value: number | null, rule: NumberRule): NumberRefusal | null {
  if (value === null) return rule.required ? { cause: "required" } : null;
  const exact = denoised(value);
  if (exact < rule.min || exact > rule.max) return { cause: "outOfRange" };
  const { decimals } = rule;
  if (decimals === undefined || roundHalfUp(exact, decimals) === exact) return null;
  return decimals === 0 ? { cause: "notWhole" } : { cause: "tooFine", step: 10 ** -decimals };
}

export function checkNumber(stored: number | null, rule: NumberRule): NumberVerdict {
  const refusal = faultOf(stored, rule);
  return refusal ? { ok: false, refusal } : { ok: true, value: stored };
}

/** `money` is how a price's own currency may be written. */
type Entry = Units & Pick<NumberSpelling, "decimalMark"> & { money?: readonly string[] };

function perStoredOfTyped(unit: string, kind: QuantityKind, entry: Entry): number | null {
  const key = (entry.money ?? []).reduce(
    (rest, sign) => rest.replace(unitKey(sign), ""),
    unitKey(unit),
  );
  return key === "" ? scaleOf(kind, entry).perStored : perStoredOf(kind, key);
}

/** From text in the displayed unit, or in another of its kind that it names, to a checked stored value. */
export function readNumber(text: string, rule: NumberRule, entry: Entry): NumberVerdict {
  const { kind, decimals } = rule;
  const parsed = parseNumber(text, { decimalMark: entry.decimalMark, isCount: kind === "count" });
  if (!parsed.ok) return parsed;
  if (parsed.value === null) return checkNumber(null, rule);
  const { number, unit } = parsed.value;
  const perStored = perStoredOfTyped(unit, kind, entry);
  if (perStored === null) return { ok: false, refusal: { cause: "wrongUnit", typed: unit } };
  const stored = perStored === 1 ? number : denoised(number / perStored);
  // Hardly any imperial figure falls on a metric step, so it takes the nearest instead of a refusal.
  const offTheSteps = !Number.isInteger(denoised(Math.log10(perStored)));
  const snaps = offTheSteps && stored > 0 && decimals !== undefined;
  return checkNumber(snaps ? roundHalfUp(stored, decimals) : stored, rule);
}
