import { setpointsText } from "@/components/guns/setpoints-text";
import type { Wording } from "@/components/wording";
import type { IconId, Tone } from "@/design-system";
import type { CommandOutcome, CommandRefusal } from "@/domain/guns/gun";

type CommandOutcomeView = {
  /** "Applied", "Not applied" or "Replaced". */
  label: string;
  /** Why, without a full stop: "No echo after one retry". */
  reason: string;
  icon: IconId;
  tone: Tone;
};

const LOOKS = {
  applied: { icon: "check-circle", tone: "efficiency" },
  notApplied: { icon: "error", tone: "loss" },
  replaced: { icon: "swap-horiz", tone: "neutral" },
} as const;

/** `linked` is whether the gun has a link by now. */
export function commandRefusalText(
  refusal: CommandRefusal,
  wording: Wording,
  linked = false,
): string {
  const { t } = wording;
  switch (refusal.reason) {
    case "aboveMaximum":
      return t("devices.outcome.aboveMaximum", {
        maximum: setpointsText({ [refusal.field]: refusal.maximum }, wording),
      });
    case "belowZero":
      return t("devices.outcome.belowZero", { setpoint: t(`devices.setpoint.${refusal.field}`) });
    case "notConnected":
      return t(linked ? "batch.results.backAgain" : "devices.outcome.notConnected");
    default:
      return t(`devices.outcome.${refusal.reason}`);
  }
}

export function commandOutcomeView(
  outcome: CommandOutcome,
  wording: Wording,
  linked = false,
): CommandOutcomeView {
  const { t } = wording;
  const reason =
    outcome.status === "notApplied"
      ? commandRefusalText(outcome, wording, linked)
      : t(`devices.outcome.${outcome.status === "applied" ? "confirmed" : "overtaken"}`);
  return { label: t(`devices.outcome.${outcome.status}`), reason, ...LOOKS[outcome.status] };
}
