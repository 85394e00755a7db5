import type { ReactNode } from "react";
import { radioTroubleView } from "@/components/guns/radio-view";
import { useWording } from "@/components/wording";
import { useDeviceFeatures, useServices, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { Banner } from "@/design-system";
import { LinkNotices } from "@/screens/devices/link-notices";
import { useAttempt } from "@/screens/hooks/use-attempt";

/** Why these guns, or any, cannot be reached. It draws nothing while all is well. */
export function RadioNotices({ serials }: { serials?: readonly string[] }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { fleet } = useWorkspace();
  const { setDemoMode } = useServices();
  const { openSystemSettings } = useDeviceFeatures();
  const { busy, attempt } = useAttempt();
  const trouble = radioTroubleView(useSignal(fleet.radioStatus), wording);
  const atLinkLimit = useSignal(fleet.atLinkLimit);

  if (trouble) {
    const { remedy, ...banner } = trouble;
    const { label, leadsTo } = remedy;
    const onPress = (): void => {
      if (leadsTo === "demo") void attempt(() => setDemoMode(true));
      else openSystemSettings(leadsTo);
    };
    return <Banner {...banner} actions={[{ label, busy, onPress }]} />;
  }
  return (
    <>
      {atLinkLimit && (
        <Banner
          icon="link-off"
          tone="powder"
          title={t("devices.radio.linkLimit.title")}
          message={t("devices.radio.linkLimit.body")}
        />
      )}
      <LinkNotices serials={serials} />
    </>
  );
}
