import {
  type NumberSpelling,
  type ParseRefusal,
  parseNumber,
  type Verdict,
} from "@/domain/input/parse-number";
import type { UnitSystem } from "@/domain/preferences";
import { type QuantityKind, scaleOf, toStored } from "@/domain/units/quantities";
import { denoised, roundHalfUp } from "@/domain/units/rounding";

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

/** From text in the displayed unit to a checked value in the stored one. */
export function readNumber(
  text: string,
  rule: NumberRule,
  entry: NumberSpelling & { unitSystem: UnitSystem },
): NumberVerdict {
  const parsed = parseNumber(text, entry);
  if (!parsed.ok) return parsed;
  if (parsed.value === null) return checkNumber(null, rule);
  const stored = toStored(rule.kind, parsed.value, entry.unitSystem);
  // Hardly any imperial figure falls on a metric step, so it takes the nearest instead of a refusal.
  const converted = scaleOf(rule.kind, entry.unitSystem).perStored !== 1;
  const snaps = converted && stored > 0 && rule.decimals !== undefined;
  return checkNumber(snaps ? roundHalfUp(stored, rule.decimals ?? 0) : stored, rule);
}
