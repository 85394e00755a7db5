import { createNumberFormat, type NumberFormat } from "@/components/wording/number-format";
import { createTimeFormat, type TimeFormat } from "@/components/wording/time-format";
import type { Unbroken } from "@/components/wording/unbroken";
import type { Units } from "@/domain/preferences";
import { type Translate, translate as t } from "@/i18n/translator";

/** The one place where stored values become text. */
type Format = NumberFormat & TimeFormat & { unbroken: Unbroken };

/** What a view function needs to put state into words. */
export type Wording = { t: Translate; format: Format };

export type WordingOptions = { locale: string } & Partial<Units>;

/** Text that is laid out needs `unbroken`; without it, every space stays a plain one. */
export function createWording(
  { locale, unitSystem = "metric", currentUnit = "mA" }: WordingOptions,
  unbroken: Unbroken = (text) => text,
): Wording {
  return {
    t,
    format: {
      ...createNumberFormat(t, locale, { unitSystem, currentUnit }, unbroken),
      ...createTimeFormat(t, locale, unbroken),
      unbroken,
    },
  };
}
