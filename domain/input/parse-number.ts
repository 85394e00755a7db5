type DecimalMark = "." | ",";

export type NumberSpelling = {
  decimalMark: DecimalMark;
  /** What may stand beside the digits, such as "kg" or "€/kg". */
  units?: readonly string[];
};

export type ParseRefusal =
  | { cause: "notANumber" | "tooLong" | "exponent" | "badGrouping" }
  | { cause: "wrongUnit"; typed: string }
  /** Each reading is spelt so that it can be typed back. */
  | { cause: "ambiguous"; typed: string; whole: string; fraction: string };

export type Verdict<Value, Refusal> = { ok: true; value: Value } | { ok: false; refusal: Refusal };

const NUMBER_MAX_LENGTH = 40;

/** Arabic, Persian, Devanagari, Bengali and Thai. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const FULL_WIDTH_SHIFT = 0xfee0;
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Text before, a sign, digits with their marks, and text after. */
const AROUND_DIGITS = /^(\D*?)([+-]?) ?([.,]?\d(?:[\d., ]*\d)?[.,]?)(.*)$/;
/** No grouping, threes with one mark throughout, or the Indian 12,34,567. */
const GROUPED = /^(\d*|[1-9]\d{0,2}([., ])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;
const UNIT_LIKE = /^[^\d.,+*=():;~<>-]+$/;

/** Not NFKC, which would read "5²" as 52. */
function plainCharacter(character: string): string {
  const code = character.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - FULL_WIDTH_SHIFT);
  const zero = DIGIT_ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

function plainSpelling(text: string, decimalMark: DecimalMark): string {
  return text
    .replace(/[^ -~]/g, plainCharacter)
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/٫/g, decimalMark)
    .replace(/[\s'’٬]+/g, " ")
    .trim();
}

function unitKey(unit: string): string {
  return unit
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\bper\b/, "/")
    .replace(/μ/g, "u")
    .replace(/ |s?\.?$/g, "");
}

const refuse = (refusal: ParseRefusal): Verdict<never, ParseRefusal> => ({ ok: false, refusal });

function readDigits(digits: string, decimalMark: DecimalMark): Verdict<number, ParseRefusal> {
  const at = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","));
  const mark = digits.charAt(at);
  const groupsOnly = at < 0 || (mark !== decimalMark && digits.indexOf(mark) < at);
  const whole = groupsOnly ? digits : digits.slice(0, at);
  const fraction = groupsOnly ? "" : digits.slice(at + 1);
  if (!GROUPED.test(whole) || fraction.includes(" ") || (!groupsOnly && whole.includes(mark))) {
    return refuse({ cause: "badGrouping" });
  }
  if (mark !== decimalMark && fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) {
    return refuse({
      cause: "ambiguous",
      typed: digits,
      whole: whole + fraction,
      fraction: whole + decimalMark + fraction,
    });
  }
  return { ok: true, value: Number(`0${whole.replace(/\D/g, "")}.${fraction}`) };
}

/** The one reader of typed numbers. Nothing typed is blank, not 0; what is unclear is refused. */
export function parseNumber(
  text: string,
  { decimalMark, units = [] }: NumberSpelling,
): Verdict<number | null, ParseRefusal> {
  const visible = text.replace(INVISIBLE, "").trim();
  if (visible === "") return { ok: true, value: null };
  if (visible.length > NUMBER_MAX_LENGTH) return refuse({ cause: "tooLong" });

  const match = AROUND_DIGITS.exec(plainSpelling(visible, decimalMark));
  if (!match) return refuse({ cause: "notANumber" });
  const [, before = "", sign, digits = "", after = ""] = match;
  if (/^e[+-]?\d/i.test(after)) return refuse({ cause: "exponent" });

  const typed = (before + after).trim();
  if (typed !== "" && !units.some((unit) => unit !== "" && unitKey(unit) === unitKey(typed))) {
    return refuse(UNIT_LIKE.test(typed) ? { cause: "wrongUnit", typed } : { cause: "notANumber" });
  }
  const read = readDigits(digits, decimalMark);
  return read.ok && sign === "-" && read.value > 0 ? { ok: true, value: -read.value } : read;
}
