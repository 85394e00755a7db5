import { causeOf } from "@/core/errors";
import { FAVOURITES_MAX } from "@/domain/catalogue/entries";
import { Refusal } from "@/domain/refusal";
import type { Translate } from "@/i18n/translator";

/** Why an action did not happen: the rule that refused it, or the error that it met. */
export function failureText(error: unknown, t: Translate, of: "save" | "delete" = "save"): string {
  if (!(error instanceof Refusal)) return t(`common.${of}Failed`, { cause: causeOf(error) });
  return error.reason === "favouritesFull"
    ? t("common.refused.favouritesFull", { max: String(FAVOURITES_MAX) })
    : t(`common.refused.${error.reason}`);
}
