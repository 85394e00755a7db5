import { commandRefusalText } from "@/components/guns/outcome-view";
import { setpointsText } from "@/components/guns/setpoints-text";
import type { Miss } from "@/components/live/tuner";
import type { Wording } from "@/components/wording";
import type { IconId, Tone } from "@/design-system";
import { type GunState, hasLink, SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import { holdsAllOf } from "@/domain/guns/setpoint-rules";

type MissView = {
  banner: { title: string; message: string; icon: IconId; tone: Tone };
  canRetry: boolean;
};

function sameFieldsOf(held: Setpoints, change: Partial<Setpoints>): Partial<Setpoints> {
  const fields = SETPOINT_FIELDS.filter((field) => change[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, held[field]]));
}

function reasonText(cause: Miss["cause"], wording: Wording): string {
  if (cause.reason === "tooLate") return wording.t("live.miss.tooLate");
  if (cause.reason !== "aboveMaximum") return commandRefusalText(cause, wording);
  // After a recipe's name, "its maximum" would read as the recipe's.
  const maximum = setpointsText({ [cause.field]: cause.maximum }, wording);
  return wording.t("live.miss.aboveMaximum", { maximum });
}

/** What was asked, why it failed, and what the gun holds now. */
export function missView(
  { change, recipeName, cause }: Miss,
  { link, setpoints }: Pick<GunState, "link" | "setpoints">,
  wording: Wording,
): MissView {
  const { t } = wording;
  const linked = hasLink(link);
  const held = setpoints ? setpointsText(sameFieldsOf(setpoints, change), wording) : "";

  // Only the echo may have been lost, which the read-back then shows.
  if (linked && setpoints && holdsAllOf(setpoints, change)) {
    const words = { title: t("live.miss.landed"), message: t("live.miss.landedBody", { held }) };
    return { banner: { ...words, icon: "history", tone: "powder" }, canRetry: false };
  }

  const sentence = t("live.miss.sentence", {
    asked: recipeName ?? setpointsText(change, wording),
    reason: reasonText(cause, wording),
  });
  const holding = held && t(linked ? "live.miss.holds" : "live.miss.lastHeld", { held });
  return {
    banner: {
      title: t("devices.outcome.notApplied"),
      message: `${sentence} ${holding}`.trim(),
      icon: "error",
      tone: "loss",
    },
    canRetry: linked && cause.reason !== "aboveMaximum",
  };
}
