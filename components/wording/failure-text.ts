import { causeOf } from "@/core/errors";
import { FAVOURITES_MAX } from "@/domain/catalogue/entries";
import { Refusal } from "@/domain/refusal";
import type { Translate } from "@/i18n/translator";

/** Why an action did not happen: the rule that refused it, or the error that it met. */
export function failureText(error: unknown, t: Translate): string {
  return error instanceof Refusal
    ? t(`common.refused.${error.reason}`, { max: FAVOURITES_MAX })
    : t("common.saveFailed", { cause: causeOf(error) });
}
