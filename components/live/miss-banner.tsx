import type { ReactNode } from "react";
import { missView } from "@/components/live/miss-view";
import type { Tuner } from "@/components/live/tuner";
import { useWording } from "@/components/wording";
import { useSignal, useSignalPart } from "@/core/react/use-signal";
import { Banner } from "@/design-system";
import type { Gun } from "@/domain/guns/gun";

export function MissBanner({ gun, tuner }: { gun: Gun; tuner: Tuner }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const miss = useSignal(tuner.miss);
  const link = useSignalPart(gun.state, (state) => state.link);
  const setpoints = useSignalPart(gun.state, (state) => state.setpoints);
  if (!miss) return null;
  const { banner, canRetry } = missView(miss, { link, setpoints }, wording);
  const dismiss = { label: t("live.miss.dismiss"), onPress: tuner.dismissMiss };
  const retry = { label: t("common.tryAgain"), onPress: () => tuner.apply(miss) };
  return <Banner {...banner} actions={canRetry ? [dismiss, retry] : [dismiss]} />;
}
