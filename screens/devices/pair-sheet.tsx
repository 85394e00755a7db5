import { type ReactNode, useRef, useState } from "react";
import { nearbyGunView } from "@/components/devices/nearby-view";
import { useWording } from "@/components/wording";
import { useDeviceFeatures, useServices, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, AppText, Banner, Sheet, TextField, useToaster } from "@/design-system";
import type { NearbyGun, PairFailure } from "@/domain/guns/fleet";
import { RadioNotices } from "@/screens/devices/radio-notices";
import { useNameForm } from "@/screens/devices/use-name-form";
import { useAttempt } from "@/screens/hooks/use-attempt";

type Props = { nearby: NearbyGun; onPaired: () => void; onClose: () => void };

/** Names a scanned gun and pairs it, after the safety notice if that has not been read. */
export function PairSheet({ nearby, onPaired, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { fleet, isDemo } = useWorkspace();
  const { preferences } = useServices();
  const { haptics } = useDeviceFeatures();
  const { safetyNoticeSeen } = useSignal(preferences);
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  const underway = useRef<AbortController>(null);
  const form = useNameForm(null, () => {
    underway.current?.abort();
    onClose();
  });
  const [failure, setFailure] = useState<PairFailure | null>(null);
  const sheet = { open: true, onClose: form.close, closeLabel: t("common.close") };

  async function pair(): Promise<void> {
    const name = form.submit();
    if (name === null) return;
    const mine = new AbortController();
    setFailure(null);
    underway.current = mine;
    const outcome = await fleet.pair(nearby.bleId, name, mine.signal);
    if (!("gun" in outcome)) {
      if (!mine.signal.aborted) haptics.fail();
      return setFailure(outcome.status);
    }
    haptics.confirm();
    toast(t(`devices.pair.${outcome.status}`, { name: outcome.gun.name }));
    if (!mine.signal.aborted) onPaired();
  }

  if (!isDemo && !safetyNoticeSeen) {
    const accept = (): Promise<void> => preferences.update({ safetyNoticeSeen: true });
    return (
      <Sheet
        {...sheet}
        title={t("devices.safety.title")}
        footer={<ActionButton label={t("devices.safety.accept")} onPress={() => attempt(accept)} />}
      >
        <AppText>{t("devices.safety.body")}</AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      eyebrow={nearbyGunView(nearby, wording).title}
      title={t("devices.pair.title")}
      footer={
        <ActionButton label={t("devices.pair.confirm")} busy={busy} onPress={() => attempt(pair)} />
      }
    >
      <TextField
        {...form.input}
        autoFocus
        hint={t(busy ? "devices.pair.waiting" : "devices.name.hint")}
        onSubmit={() => attempt(pair)}
      />
      {failure && failure !== "noRadio" && (
        <Banner
          icon="error"
          tone="loss"
          title={t(`devices.unlinked.${failure}.title`)}
          message={t(`devices.unlinked.${failure}.body`)}
        />
      )}
      {failure && <RadioNotices serials={[]} />}
    </Sheet>
  );
}
