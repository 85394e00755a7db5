import type { ReactNode } from "react";
import { linkWarning } from "@/components/guns/link-view";
import { useGunState } from "@/components/guns/use-gun-state";
import { useWording } from "@/components/wording";
import type { TimeSource } from "@/core/clock";
import { Banner, StatusMark } from "@/design-system";
import type { Gun } from "@/domain/guns/gun";

type Props = { gun: Gun; clock: TimeSource };

export function LastSeen({ gun, clock }: Props): ReactNode {
  const { format } = useWording();
  const { state, link, now } = useGunState(gun, clock);
  return <StatusMark {...link.mark} label={format.seen(state.lastSeenAt, now)} />;
}

export function LostLinkBanner({ gun, clock }: Props): ReactNode {
  const { t } = useWording();
  const { state, link } = useGunState(gun, clock);
  if (!link.caution) return null;
  const lastValues = state.reading && t("live.lastValues");
  return (
    <Banner
      tone="powder"
      icon="warning"
      title={linkWarning(link)}
      message={[`${link.mark.label}.`, link.hint, lastValues].filter(Boolean).join(" ")}
    />
  );
}
