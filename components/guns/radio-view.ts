import type { Wording } from "@/components/wording";
import type { IconId, Tone } from "@/design-system";
import type { RadioStatus } from "@/domain/guns/fleet";
import type { SettingsPage } from "@/domain/ports/device-features";

type RadioTrouble = {
  title: string;
  message: string;
  icon: IconId;
  tone: Tone;
  /** Where there is no Bluetooth at all no setting helps, so the demo is offered. */
  remedy: { label: string; leadsTo: SettingsPage | "demo" };
};

const TROUBLES = {
  denied: { icon: "block", tone: "loss", leadsTo: "app" },
  blocked: { icon: "block", tone: "loss", leadsTo: "app" },
  off: { icon: "bluetooth-disabled", tone: "loss", leadsTo: "bluetooth" },
  locationOff: { icon: "location-off", tone: "powder", leadsTo: "location" },
  unsupported: { icon: "bluetooth-disabled", tone: "powder", leadsTo: "demo" },
} as const;

export function radioTroubleView(status: RadioStatus, { t }: Wording): RadioTrouble | null {
  if (status === "ready" || status === "unknown") return null;
  const { leadsTo, ...look } = TROUBLES[status];
  const label = status === "unsupported" ? t("demo.offer") : t(`devices.radio.${status}.link`);
  return {
    ...look,
    title: t(`devices.radio.${status}.title`),
    message: t(`devices.radio.${status}.body`),
    remedy: { label, leadsTo },
  };
}
