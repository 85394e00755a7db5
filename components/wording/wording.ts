import { createNumberFormat, type NumberFormat } from "@/components/wording/number-format";
import { createTimeFormat, type TimeFormat } from "@/components/wording/time-format";
import type { UnitSystem } from "@/domain/preferences";
import { type Translate, translator } from "@/i18n/translator";

/** The one place where stored values become text. */
type Format = NumberFormat & TimeFormat;

/** What a view function needs to put state into words. */
export type Wording = { t: Translate; format: Format };

export type WordingOptions = { locale: string; unitSystem: UnitSystem };

export function createWording({ locale, unitSystem }: WordingOptions): Wording {
  const t = translator.getFixedT(null, "translation");
  return {
    t,
    format: { ...createNumberFormat(t, locale, unitSystem), ...createTimeFormat(t, locale) },
  };
}
