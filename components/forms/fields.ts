import { numberRefusalText, textRefusalText, typeable } from "@/components/forms/refusal-view";
import type { Wording } from "@/components/wording";
import type { Currency } from "@/domain/costs/prices";
import {
  checkNumber,
  type NumberRule,
  type NumberVerdict,
  readNumber,
} from "@/domain/input/number-rule";
import type { Verdict } from "@/domain/input/parse-number";
import { checkText, type TextRule } from "@/domain/input/text-rule";
import type { Units } from "@/domain/preferences";
import { isPriceKind, scaleOf } from "@/domain/units/quantities";
import { denoised, roundHalfUp } from "@/domain/units/rounding";

export type Keypad = "text" | "decimal" | "numeric";

/** One input of a form. It holds a `Live` value while it is typed, and submits a `Valid` one. */
export type FormField<Live, Valid extends Live = Live> = {
  stored: Live;
  /** Stands in while the text is refused. */
  blank: Live;
  keypad: Keypad;
  unit(wording: Wording): string | undefined;
  show(value: Live, wording: Wording): string;
  read(text: string, wording: Wording): Verdict<Valid, string>;
  check(value: Live, wording: Wording): Verdict<Valid, string>;
};

const TYPED_DECIMALS = 6;

/** A number as it was typed, or rounded where it comes from another unit. */
function entryText(stored: number, rule: NumberRule, wording: Wording): string {
  const { perStored, finest } = scaleOf(rule.kind, wording.format);
  const shown = denoised(stored * perStored);
  const asTyped = roundHalfUp(shown, perStored === 1 ? TYPED_DECIMALS : finest + 1) === shown;
  const value = asTyped ? shown : roundHalfUp(shown, finest);
  const inCents = isPriceKind(rule.kind) && roundHalfUp(value, 2) === value;
  return typeable(inCents ? value.toFixed(2) : value, wording);
}

type NumberField<Valid extends number | null> = FormField<number | null, Valid>;

/** `stored` and the result are metric. A price names its currency. */
export function numberField(
  rule: NumberRule<true>,
  stored: number | null,
  currency?: Currency,
): NumberField<number>;
export function numberField(
  rule: NumberRule,
  stored: number | null,
  currency?: Currency,
): NumberField<number | null>;
export function numberField(
  rule: NumberRule,
  stored: number | null,
  currency?: Currency,
): NumberField<number | null> {
  const { kind } = rule;

  const unit = ({ format }: Wording): string =>
    currency && isPriceKind(kind) ? format.priceUnit(kind, currency) : format.unit(kind);

  function readIn(units: Partial<Units>, text: string, { format }: Wording): NumberVerdict {
    const money = currency && isPriceKind(kind) ? [format.currencySign(currency), currency] : [];
    return readNumber(text, rule, { ...format, ...units, money });
  }

  /** A phone's keypad has no letters, so a bare current in the other unit is told how to be typed. */
  function currentAdvice(text: string, wording: Wording): string {
    const { t, format } = wording;
    const currentUnit = format.currentUnit === "mA" ? "uA" : "mA";
    const meant = readIn({ currentUnit }, text, wording);
    if (!meant.ok || meant.value === null) return "";
    return t("format.refusal.otherUnit", {
      meant: format.unbroken(`${text.trim()} ${t(`format.units.${currentUnit}`)}`),
      type: entryText(meant.value, rule, wording),
    });
  }

  function worded(verdict: NumberVerdict, wording: Wording): Verdict<number | null, string> {
    if (verdict.ok) return verdict;
    return { ok: false, refusal: numberRefusalText(verdict.refusal, rule, unit(wording), wording) };
  }

  return {
    stored,
    blank: null,
    keypad: rule.decimals === 0 ? "numeric" : "decimal",
    unit: (wording) => unit(wording) || undefined,
    show: (value, wording) => (value === null ? "" : entryText(value, rule, wording)),
    read(text, wording) {
      const verdict = worded(readIn({}, text, wording), wording);
      if (verdict.ok) return verdict;
      return { ok: false, refusal: `${verdict.refusal} ${currentAdvice(text, wording)}`.trim() };
    },
    check: (value, wording) => worded(checkNumber(value, rule), wording),
  };
}

export function textField(rule: TextRule, stored: string): FormField<string> {
  function read(text: string, wording: Wording): Verdict<string, string> {
    const verdict = checkText(text, rule);
    return verdict.ok ? verdict : { ok: false, refusal: textRefusalText(verdict.refusal, wording) };
  }
  return {
    stored,
    blank: "",
    keypad: "text",
    unit: () => undefined,
    show: (value) => value,
    read,
    check: read,
  };
}
