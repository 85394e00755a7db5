import { commandRefusalText } from "@/components/guns/outcome-view";
import { setpointsText } from "@/components/guns/setpoints-text";
import { changeOf, type Miss } from "@/components/live/misses";
import type { Wording } from "@/components/wording";
import type { IconId, Tone } from "@/design-system";
import type { Setpoints } from "@/domain/guns/gun";
import { sameFieldsOf } from "@/domain/guns/setpoint-rules";

type MissesView = { title: string; message: string; icon: IconId; tone: Tone };

/** Leave `held` blank for words that cannot follow the gun, since its read-back may still be on its way. */
type GunNow = { linked: boolean; held: Setpoints | null };

function reasonText(cause: Miss["cause"], linked: boolean, wording: Wording): string {
  if (cause.reason === "tooLate") return wording.t("live.miss.tooLate");
  if (cause.reason !== "aboveMaximum") return commandRefusalText(cause, wording, linked);
  // After a recipe's name, "its maximum" would read as the recipe's.
  const maximum = setpointsText({ [cause.field]: cause.maximum }, wording);
  return wording.t("live.miss.aboveMaximum", { maximum });
}

/** What was asked, why it failed, and what the gun holds now. */
export function missesView(
  misses: readonly Miss[],
  { linked, held }: GunNow,
  wording: Wording,
): MissesView {
  const { t } = wording;
  const standing = misses.filter(({ fate }) => fate !== "landed");
  if (standing.length === 0) {
    const message = t("live.miss.landedBody", { held: setpointsText(changeOf(misses), wording) });
    return { title: t("live.miss.landed"), message, icon: "history", tone: "powder" };
  }

  const sentences = standing.map(({ change, recipe, cause }) =>
    t("live.miss.sentence", {
      asked: recipe?.name ?? setpointsText(change, wording),
      reason: reasonText(cause, linked, wording),
    }),
  );
  const holding = held
    ? t(linked ? "live.miss.holds" : "live.miss.lastHeld", {
        held: setpointsText(sameFieldsOf(held, changeOf(standing)), wording),
      })
    : [];
  const moot = standing.every(({ fate }) => fate === "moot");
  return {
    title: t(moot ? "live.miss.unanswered" : "devices.outcome.notApplied"),
    message: [...sentences, holding].flat().join(" "),
    icon: "error",
    tone: "loss",
  };
}
