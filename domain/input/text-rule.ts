import type { Verdict } from "@/domain/input/parse-number";
import { NOTE_MAX_LENGTH } from "@/domain/runs/run";

export const NAME_MAX_LENGTH = 40;

export type TextRule = {
  maxLength: number;
  required: boolean;
  multiline: boolean;
  isTaken(name: string): boolean;
};

export type TextRefusal =
  { cause: "nameRequired" | "nameTaken" } | { cause: "textTooLong"; max: number };

export function nameRule(taken: readonly string[] = []): TextRule {
  const isTaken = (name: string): boolean => taken.some((one) => nameKey(one) === nameKey(name));
  return { maxLength: NAME_MAX_LENGTH, required: true, multiline: false, isTaken };
}

/** A job, a customer, an order number, a lot or an operator. */
export const LABEL_RULE: TextRule = { ...nameRule(), required: false };
export const NOTE_RULE: TextRule = { ...LABEL_RULE, maxLength: NOTE_MAX_LENGTH, multiline: true };

/** Joiners shape Persian and emoji, so they stay inside a name; alone they are no name. */
const NOTHING_VISIBLE = /^[\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

function tidy(text: string, multiline: boolean): string {
  // SQLite ends a string at a NUL.
  const whole = text.replaceAll("\0", "").normalize("NFC");
  if (NOTHING_VISIBLE.test(whole)) return "";
  return (multiline ? whole : whole.replace(/[\s\u200b]+/g, " ")).trim();
}

/**
 * Two names are the same when a reader would take them to be. JavaScript has no case folding, so it
 * goes by way of capitals: ẞ, ß, SS, ss.
 */
export const nameKey = (name: string): string =>
  tidy(name, false)
    .normalize("NFKC")
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll("ς", "σ")
    .normalize("NFKC");

export function checkText(text: string, rule: TextRule): Verdict<string, TextRefusal> {
  const value = tidy(text, rule.multiline);
  if (value === "" && rule.required) return { ok: false, refusal: { cause: "nameRequired" } };
  // By code point, so that an emoji or a rare Han character counts once.
  if (value.length > rule.maxLength * 2 || [...value].length > rule.maxLength) {
    return { ok: false, refusal: { cause: "textTooLong", max: rule.maxLength } };
  }
  if (rule.isTaken(value)) return { ok: false, refusal: { cause: "nameTaken" } };
  return { ok: true, value };
}
