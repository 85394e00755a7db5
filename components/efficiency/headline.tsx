import type { ReactNode } from "react";
import type { HeadlineView } from "@/components/efficiency/headline-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { Banner, LevelHero } from "@/design-system";

export function FirstPassHero({ headline }: { headline: HeadlineView }): ReactNode {
  const { t } = useWording();
  return (
    <LevelHero
      testID="first-pass"
      label={dotted(t("efficiency.firstPass"), ...headline.markers)}
      tone={headline.tone}
      ratio={headline.level}
      hatched={headline.level === null}
      prefix={headline.bound}
      detail={headline.aside}
      {...headline.figure}
    />
  );
}

/** A caution and not a fault: these come and go while a weight is half typed. */
export function WeighInCautions({ problems }: Pick<HeadlineView, "problems">): ReactNode {
  const { t } = useWording();
  if (problems.length === 0) return null;
  return (
    <Banner
      icon="warning-amber"
      tone="powder"
      title={t("efficiency.weighIn.doubtTitle")}
      message={problems.join("\n")}
    />
  );
}
