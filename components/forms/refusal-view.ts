import { joinFigure, type Wording } from "@/components/wording";
import type { NumberRefusal, NumberRule } from "@/domain/input/number-rule";
import type { TextRefusal } from "@/domain/input/text-rule";
import { scaleOf } from "@/domain/units/quantities";
import { denoised, roundHalfUp } from "@/domain/units/rounding";

const STEP_DECIMALS = 4;

/** Ungrouped, so that it can be typed back. */
export const typeable = (digits: string | number, { format }: Wording): string =>
  String(digits).replace(".", format.decimalMark);

/** Rounded inwards, so that both ends are accepted. */
function shownRange(rule: NumberRule, wording: Wording): { min: string; max: string } {
  const { perStored, finest } = scaleOf(rule.kind, wording.format);
  function end(stored: number, inwards: (value: number) => number): string {
    const shown = stored * perStored;
    const scale = shown >= 1000 ? 1 : 10 ** finest;
    return typeable(inwards(denoised(shown * scale)) / scale, wording);
  }
  return { min: end(rule.min, Math.ceil), max: end(rule.max, Math.floor) };
}

export function numberRefusalText(
  refusal: NumberRefusal,
  rule: NumberRule,
  unit: string,
  wording: Wording,
): string {
  const { t, format } = wording;
  const withUnit = (value: string): string => format.unbroken(joinFigure({ value, unit }));
  switch (refusal.cause) {
    case "notANumber":
      return t("format.refusal.notANumber", {
        example: typeable(rule.decimals === 0 ? 12 : 0.1, wording),
      });
    case "ambiguous":
      return t(`format.refusal.${rule.decimals === 0 ? "ambiguousWhole" : "ambiguous"}`, refusal);
    case "wrongUnit":
      return unit === ""
        ? t("format.refusal.noUnit", { typed: refusal.typed })
        : t("format.refusal.wrongUnit", { unit, typed: refusal.typed });
    case "outOfRange": {
      const { min, max } = shownRange(rule, wording);
      const range = { min, max: withUnit(max) };
      return t(`format.refusal.${rule.limitedByGun ? "aboveGunMaximum" : "outOfRange"}`, range);
    }
    case "tooFine": {
      const step = roundHalfUp(format.toShown(rule.kind, refusal.step), STEP_DECIMALS);
      return t("format.refusal.tooFine", { step: withUnit(typeable(step, wording)) });
    }
    default:
      return t(`format.refusal.${refusal.cause}`);
  }
}

export function textRefusalText(refusal: TextRefusal, { t }: Wording): string {
  return refusal.cause === "textTooLong"
    ? t("format.refusal.textTooLong", { max: refusal.max })
    : t(`format.refusal.${refusal.cause}`);
}
