import type { ReactNode } from "react";
import { missesView } from "@/components/live/miss-view";
import { requestToRetry } from "@/components/live/misses";
import type { Tuner } from "@/components/live/tuner";
import { useWording } from "@/components/wording";
import { useSignal, useSignalPart } from "@/core/react/use-signal";
import { Banner } from "@/design-system";
import type { Recipe } from "@/domain/catalogue/entries";
import { type Gun, hasLink } from "@/domain/guns/gun";

type Props = { gun: Gun; tuner: Tuner; recipes: readonly Recipe[] };

export function MissBanner({ gun, tuner, recipes }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const misses = useSignal(tuner.misses);
  const linked = useSignalPart(gun.state, (state) => hasLink(state.link));
  const held = useSignalPart(gun.state, (state) => state.setpoints);
  if (misses.length === 0) return null;
  const dismiss = { label: t("live.miss.dismiss"), onPress: tuner.misses.clear };
  const retry = { label: t("common.tryAgain"), onPress: tuner.retry };
  return (
    <Banner
      {...missesView(misses, { linked, held }, wording)}
      actions={linked && requestToRetry(misses, recipes) ? [dismiss, retry] : [dismiss]}
    />
  );
}
