import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { IconId, InkTone } from "@/design-system";
import type { GunState } from "@/domain/guns/gun";
import { SILENT_AFTER_MS } from "@/domain/guns/linked-gun";

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export type LinkView = {
  /** Ready to spread on a `StatusMark`. */
  mark: { label: string; icon: IconId; tone: InkTone };
  /** Its values are the last known ones, to be greyed. */
  stale: boolean;
  /** "No data for 12 s" */
  silence: string | null;
  /** "may still be on" */
  caution: string | null;
  /** What may keep a gun that is not connected away. */
  hint: string | null;
};

const LOOKS = {
  live: { icon: "bluetooth-connected", tone: "efficiency" },
  waiting: { icon: "hourglass-empty", tone: "muted" },
  silent: { icon: "sensors-off", tone: "powder" },
  connecting: { icon: "bluetooth-searching", tone: "muted" },
  offline: { icon: "bluetooth-disabled", tone: "loss" },
} as const satisfies Record<string, { icon: IconId; tone: InkTone }>;

function silenceText(since: number, now: number, { t, format }: Wording): string {
  const ageMs = now - since;
  if (ageMs < 1000) return t("devices.link.silent");
  if (ageMs >= DAY_MS) {
    return t("devices.link.noDataSince", { date: format.instant("date", since) });
  }
  const stepMs = ageMs >= MINUTE_MS ? MINUTE_MS : 1000;
  return t("devices.link.noDataFor", { time: format.duration(ageMs - (ageMs % stepMs)) });
}

export function linkView(
  { link, lastSeenAt }: Pick<GunState, "link" | "lastSeenAt">,
  now: number,
  wording: Wording,
): LinkView {
  const { t } = wording;
  const justLinked = link === "silent" && now - (lastSeenAt ?? now) < SILENT_AFTER_MS;
  const look = justLinked ? "waiting" : link;
  const missing = link !== "live" && !justLinked;
  return {
    mark: { label: t(`devices.link.${look}`), ...LOOKS[look] },
    stale: link !== "live",
    silence: missing && lastSeenAt !== null ? silenceText(lastSeenAt, now, wording) : null,
    caution: missing ? t("devices.link.mayBeOn") : null,
    hint: link === "offline" ? t("devices.link.whyOffline") : null,
  };
}

/** "No data for 12 s · may still be on"; blank while data flows. */
export const linkWarning = ({ silence, caution }: LinkView): string => dotted(silence, caution);
