type DecimalMark = "." | ",";

export type NumberSpelling = {
  decimalMark: DecimalMark;
  /** A count has no decimals, so either mark may group its thousands. */
  isCount?: boolean;
};

/** `unit` is whatever stood beside the digits, such as "kg" or "€/kg". */
type TypedNumber = { number: number; unit: string };

export type ParseRefusal =
  | { cause: "notANumber" | "tooLong" | "badGrouping" }
  /** Each reading is spelt so that it can be typed back. */
  | { cause: "ambiguous"; typed: string; whole: string; fraction: string };

export type Verdict<Value, Refusal> = { ok: true; value: Value } | { ok: false; refusal: Refusal };

const NUMBER_MAX_LENGTH = 40;

/** Arabic, Persian, Devanagari, Bengali and Thai. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const FULL_WIDTH_SHIFT = 0xfee0;
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Text before, a sign, digits with their marks, a spreadsheet's exponent, and text after. */
const AROUND_DIGITS = /^(\D*?)([+-]?) ?([.,]?\d(?:[\d., ]*\d)?[.,]?)(?:e([+-]?\d{1,3}))?(.*)$/i;
/** No grouping, threes with one mark throughout, or the Indian 12,34,567. */
const GROUPED = /^(\d*|[1-9]\d{0,2}([., ])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;
/** Digits belong to a unit only as a power, as in "m3/h", or in "per 1,000 ft³". */
const UNIT_LIKE = /^(?:[a-z][.]|[a-z]\^?[23](?!\d)|1[., ]?000 ?(?=[a-z])|[^\d.,+*=():;~<>-])*$/i;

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

const refuse = (refusal: ParseRefusal): Verdict<never, ParseRefusal> => ({ ok: false, refusal });

function readDigits(
  digits: string,
  { decimalMark, isCount }: NumberSpelling,
): Verdict<string, ParseRefusal> {
  const at = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","));
  const mark = digits.charAt(at);
  const groupsOnly =
    at < 0 ||
    (isCount && GROUPED.test(digits)) ||
    (mark !== decimalMark && digits.indexOf(mark) < at);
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
  return { ok: true, value: `0${whole.replace(/\D/g, "")}.${fraction}` };
}

/** The one reader of typed numbers. Nothing typed is blank, not 0; what is unclear is refused. */
export function parseNumber(
  text: string,
  spelling: NumberSpelling,
): Verdict<TypedNumber | null, ParseRefusal> {
  const visible = text.replace(INVISIBLE, "").trim();
  if (visible === "") return { ok: true, value: null };
  if (visible.length > NUMBER_MAX_LENGTH) return refuse({ cause: "tooLong" });

  const match = AROUND_DIGITS.exec(plainSpelling(visible, spelling.decimalMark));
  if (!match) return refuse({ cause: "notANumber" });
  const [, before = "", sign, digits = "", exponent = "0", after = ""] = match;
  const unit = (before + after).trim();
  if (!UNIT_LIKE.test(unit)) return refuse({ cause: "notANumber" });
  const read = readDigits(digits, spelling);
  if (!read.ok) return read;
  const size = Number(`${read.value}e${exponent}`);
  const number = sign === "-" && size > 0 ? -size : size;
  return { ok: true, value: { number, unit } };
}
