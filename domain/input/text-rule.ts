import { NAME_MAX_LENGTH } from "@/domain/catalogue/entries";
import type { Verdict } from "@/domain/input/parse-number";
import { NOTE_MAX_LENGTH } from "@/domain/runs/run";

export type TextRule = {
  maxLength: number;
  required: boolean;
  multiline: boolean;
  /** Names that it may not repeat. */
  taken: readonly string[];
};

export type TextRefusal =
  { cause: "nameRequired" | "nameTaken" } | { cause: "textTooLong"; max: number };

export function nameRule(taken: readonly string[] = []): TextRule {
  return { maxLength: NAME_MAX_LENGTH, required: true, multiline: false, taken };
}

export const JOB_RULE: TextRule = { ...nameRule(), required: false };
export const NOTE_RULE: TextRule = { ...JOB_RULE, maxLength: NOTE_MAX_LENGTH, multiline: true };

/** Joiners shape Persian and emoji, so they stay inside a name; alone they are no name. */
const NOTHING_VISIBLE = /^[\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

function tidy(text: string, multiline: boolean): string {
  // SQLite ends a string at a NUL.
  const whole = text.replaceAll("\0", "").normalize("NFC");
  if (NOTHING_VISIBLE.test(whole)) return "";
  return (multiline ? whole : whole.replace(/[\s\u200b]+/g, " ")).trim();
}

/** Two names are the same when a reader would take them to be. */
export const nameKey = (name: string): string => tidy(name, false).normalize("NFKC").toLowerCase();

export function checkText(text: string, rule: TextRule): Verdict<string, TextRefusal> {
  const value = tidy(text, rule.multiline);
  if (value === "" && rule.required) return { ok: false, refusal: { cause: "nameRequired" } };
  // By code point, so that an emoji or a rare Han character counts once.
  if (value.length > rule.maxLength * 2 || [...value].length > rule.maxLength) {
    return { ok: false, refusal: { cause: "textTooLong", max: rule.maxLength } };
  }
  const key = nameKey(value);
  if (rule.taken.some((name) => nameKey(name) === key)) {
    return { ok: false, refusal: { cause: "nameTaken" } };
  }
  return { ok: true, value };
}
